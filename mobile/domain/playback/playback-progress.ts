import type { Exercise } from '@/mobile/domain/exercise'
import {
  getCurrentDurationMs,
  getCurrentStep,
  getRemainingMs,
  type PlaybackState,
} from '@/mobile/domain/playback/playback-state'
import type { WorkoutStep } from '@/mobile/domain/playback/workout'
import { isWorkStep, sumStepDurations } from '@/mobile/domain/routine'

export type StepContext = {
  /** The exercise in progress or, during a rest or the get-ready countdown, the coming one. */
  exercise: Exercise
  /** The work step of `exercise`. */
  workStep: WorkoutStep
  /** One-based number of `workStep` among the work steps. */
  workStepNumber: number
  workStepCount: number
  followingExercise: Exercise | null
}

export function getStepContext(steps: readonly WorkoutStep[], stepIndex: number): StepContext {
  const workSteps = steps.filter(isWorkStep)
  const workIndex = workSteps.findIndex(step => step.order >= stepIndex)
  const workStep = workSteps[workIndex]
  if (!workStep?.exercise) throw new Error(`No work step exists at or after stepIndex ${stepIndex}.`)
  return {
    exercise: workStep.exercise,
    workStep,
    workStepNumber: workIndex + 1,
    workStepCount: workSteps.length,
    followingExercise: workSteps[workIndex + 1]?.exercise ?? null,
  }
}

/** Whole seconds left in the current step, rounded up as a countdown shows them. */
export function getRemainingSec(state: PlaybackState): number {
  return Math.ceil(getRemainingMs(state) / 1000)
}

/** Whole seconds left in the workout. The get-ready countdown is not part of it. */
export function getTotalRemainingSec(state: PlaybackState): number {
  const laterStepsSec = sumStepDurations(state.steps.slice(state.position.stepIndex + 1))
  return getCurrentStep(state) ? laterStepsSec + getRemainingSec(state) : laterStepsSec
}

export function isOnSecondSide(state: PlaybackState): boolean {
  const isPerSide = getCurrentStep(state)?.exercise?.isPerSide === true
  return isPerSide && state.position.stepElapsedMs >= getCurrentDurationMs(state) / 2
}
