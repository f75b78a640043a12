import { z } from 'zod'

import { type WorkoutStep, workoutSchema } from '@/mobile/domain/playback/workout'
import { getStepDurationSec } from '@/mobile/domain/routine'

/** The value of `stepIndex` during the get-ready countdown. */
export const GET_READY_INDEX = -1

export const playbackPositionSchema = z.object({
  stepIndex: z.int().min(GET_READY_INDEX),
  stepElapsedMs: z.number().min(0),
  /** Excludes pauses and the get-ready countdown. */
  activeMs: z.number().min(0),
  /** Indexes of work steps. No index is in both lists, or twice in one. */
  completedIndexes: z.array(z.int()),
  skippedIndexes: z.array(z.int()),
})

/** Everything that is needed to continue a workout after the process is killed. */
export const activeWorkoutSchema = z.object({
  workout: workoutSchema,
  position: playbackPositionSchema,
  getReadySec: z.int().min(0),
  startedAt: z.iso.datetime(),
  updatedAt: z.iso.datetime(),
})

export type PlaybackPosition = z.infer<typeof playbackPositionSchema>
export type ActiveWorkout = z.infer<typeof activeWorkoutSchema>

/** `finished`: the last step ended or was skipped. `exited`: the user left before that. */
export const playbackStatusSchema = z.enum(['running', 'paused', 'finished', 'exited'])
export type PlaybackStatus = z.infer<typeof playbackStatusSchema>

export type PlaybackState = {
  steps: readonly WorkoutStep[]
  getReadySec: number
  status: PlaybackStatus
  position: PlaybackPosition
  /** The reading of the monotonic clock at which `position` is exact. */
  positionAtMs: number
}

export function createInitialPosition(getReadySec: number): PlaybackPosition {
  return {
    stepIndex: getReadySec > 0 ? GET_READY_INDEX : 0,
    stepElapsedMs: 0,
    activeMs: 0,
    completedIndexes: [],
    skippedIndexes: [],
  }
}

/** The state is paused until it receives `resume`. */
export function createPlaybackState({ workout, getReadySec, position }: ActiveWorkout): PlaybackState {
  return { steps: workout.steps, getReadySec, status: 'paused', position, positionAtMs: 0 }
}

export function isTerminalStatus(status: PlaybackStatus): boolean {
  return status === 'finished' || status === 'exited'
}

/** Returns undefined during the get-ready countdown. */
export function getCurrentStep(state: PlaybackState): WorkoutStep | undefined {
  return state.steps[state.position.stepIndex]
}

export function getCurrentDurationMs(state: PlaybackState): number {
  const step = getCurrentStep(state)
  return (step ? getStepDurationSec(step) : state.getReadySec) * 1000
}

export function getRemainingMs(state: PlaybackState): number {
  return getCurrentDurationMs(state) - state.position.stepElapsedMs
}
