import { getWorkStep, listOccurrences } from '@/mobile/domain/editing/edit-target'
import { customDurationSchema } from '@/mobile/domain/exercise'
import type { Step } from '@/mobile/domain/routine'

type CustomDurationInput = {
  steps: readonly Step[]
  stepOrder: number
  /** Null resets the step to its generated duration. */
  customDurationSec: number | null
  scope: 'step' | 'every_round'
}

/** Throws a ZodError when `customDurationSec` is not an integer within `CUSTOM_DURATION_RANGE`. */
export function setCustomDuration({ steps, stepOrder, customDurationSec, scope }: CustomDurationInput): Step[] {
  customDurationSchema.nullable().parse(customDurationSec)
  const editedSteps: Step[] = scope === 'step' ? [getWorkStep(steps, stepOrder)] : listOccurrences(steps, stepOrder)
  return steps.map(step => (editedSteps.includes(step) ? { ...step, customDurationSec } : step))
}

/** The number of steps that the scope `every_round` changes. */
export function countExerciseOccurrences(steps: readonly Step[], stepOrder: number): number {
  return listOccurrences(steps, stepOrder).length
}
