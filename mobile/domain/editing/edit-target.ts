import type { WorkPhase } from '@/mobile/domain/generator/exercise-pool'
import type { GeneratorSettings, TimerStyle } from '@/mobile/domain/generator-settings'
import type { Step } from '@/mobile/domain/routine'

type WorkStep = Step & { exerciseId: string; phase: WorkPhase }

const REPEATING_STYLES: readonly TimerStyle[] = ['blocks', 'addon', 'addon_takeaway']

function hasExercise(step: Step): step is WorkStep {
  return step.phase !== 'rest' && step.exerciseId !== null
}

/** Throws a RangeError when `stepOrder` is a rest or is not in `steps`. */
export function getWorkStep(steps: readonly Step[], stepOrder: number): WorkStep {
  const workStep = steps.filter(hasExercise).find(step => step.order === stepOrder)
  if (workStep === undefined) throw new RangeError(`stepOrder ${stepOrder} is not the order of a work step`)
  return workStep
}

/** The steps that play the exercise of `stepOrder` in the same phase, that step included. */
export function listOccurrences(steps: readonly Step[], stepOrder: number): Step[] {
  const { exerciseId, phase } = getWorkStep(steps, stepOrder)
  return steps.filter(step => step.exerciseId === exerciseId && step.phase === phase)
}

/** The steps that a replacement changes: every round of a block or ladder, and otherwise only `stepOrder`. */
export function listReplacedSteps(steps: readonly Step[], settings: GeneratorSettings, stepOrder: number): Step[] {
  return REPEATING_STYLES.includes(settings.timerStyle)
    ? listOccurrences(steps, stepOrder)
    : [getWorkStep(steps, stepOrder)]
}

/** The work steps that play just before or after one of `replacedSteps` in its phase, and are not replaced. */
export function listNeighborSteps(steps: readonly Step[], replacedSteps: readonly Step[]): Step[] {
  const phaseSteps = steps.filter(step => step.phase === replacedSteps[0]?.phase)
  const isReplaced = phaseSteps.map(step => replacedSteps.includes(step))
  return phaseSteps.filter((_, index) => !isReplaced[index] && (isReplaced[index - 1] || isReplaced[index + 1]))
}
