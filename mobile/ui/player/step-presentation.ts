import type { Exercise } from '@/mobile/domain/exercise'
import { getStepContext, type StepContext } from '@/mobile/domain/playback/playback-progress'
import type { Workout, WorkoutStep } from '@/mobile/domain/playback/workout'
import { getStepDurationSec, isWorkStep } from '@/mobile/domain/routine'
import { formatSpokenDuration } from '@/mobile/ui/text/format'
import { STRETCH_STYLE_LABELS } from '@/mobile/ui/text/labels'

export type StepPresentation = StepContext & {
  isWork: boolean
  tone: 'accent' | 'rest'
  /** The line above the exercise name. */
  label: string
  /** For screen readers and the voice coach. */
  announcement: string
}

const PHASE_LABELS = { warmup: 'Warm-up', cooldown: 'Cool-down', main: null, rest: null }

function getWorkLabel(step: WorkoutStep, exercise: Exercise, mode: Workout['mode'], isSecondSide: boolean): string {
  return [
    mode === 'workout' && PHASE_LABELS[step.phase],
    exercise.stretchStyle ? STRETCH_STYLE_LABELS[exercise.stretchStyle] : 'Work',
    exercise.isPerSide && (isSecondSide ? 'Second side' : 'First side'),
  ]
    .filter(Boolean)
    .join(' · ')
}

export function createStepPresentation(workout: Workout, stepIndex: number, isSecondSide: boolean): StepPresentation {
  const context = getStepContext(workout.steps, stepIndex)
  const { exercise, workStep } = context
  const step = workout.steps[stepIndex]

  if (step && isWorkStep(step)) {
    const duration = formatSpokenDuration(getStepDurationSec(workStep))
    return {
      ...context,
      isWork: true,
      tone: 'accent',
      label: getWorkLabel(step, exercise, workout.mode, isSecondSide),
      announcement: isSecondSide ? 'Switch sides.' : `${exercise.name}, ${duration}.`,
    }
  }

  const waitingStep = { ...context, isWork: false, tone: 'rest' } as const
  if (!step) return { ...waitingStep, label: 'Get ready for', announcement: `Get ready for ${exercise.name}.` }
  if (workout.mode === 'stretch') {
    return { ...waitingStep, label: 'Change position', announcement: `Change position. Next: ${exercise.name}.` }
  }
  return { ...waitingStep, label: 'Rest · Get ready for', announcement: `Rest. Next: ${exercise.name}.` }
}
