import type { Exercise } from '@/mobile/domain/exercise'
import type { GeneratorSettings } from '@/mobile/domain/generator-settings'

/** Relative costs of the ordering rules. The generator minimizes their sum over the main set. */
export const ORDER_COSTS = {
  sameExercise: 1_000_000,
  bothHighImpact: 10_000,
  samePattern: 1000,
  durationMismatch: 100,
  postureChange: 3,
  samePrimaryArea: 1,
} as const

/** True when `exercise` must not have a high-impact neighbor. */
export function isImpactLimited(exercise: Exercise, settings: GeneratorSettings): boolean {
  return exercise.isHighImpact && settings.difficulty === 1
}

/** The cost of the rules that two neighbors break. The pattern `other` is unknown, so it matches nothing. */
export function getConflictCost(first: Exercise, second: Exercise, settings: GeneratorSettings): number {
  if (first === second) return ORDER_COSTS.sameExercise
  const areBothHighImpact = isImpactLimited(first, settings) && second.isHighImpact
  const isSamePattern = first.movementPattern === second.movementPattern && first.movementPattern !== 'other'
  return (areBothHighImpact ? ORDER_COSTS.bothHighImpact : 0) + (isSamePattern ? ORDER_COSTS.samePattern : 0)
}

/** The conflict cost, plus the small cost of working one area twice in a row. */
export function getMuscleLoadCost(first: Exercise, second: Exercise, settings: GeneratorSettings): number {
  const isSamePrimaryArea = first.focusAreas[0] === second.focusAreas[0]
  return getConflictCost(first, second, settings) + (isSamePrimaryArea ? ORDER_COSTS.samePrimaryArea : 0)
}

/** The whole cost of playing `first` and `second` next to each other. */
export function getNeighborCost(first: Exercise, second: Exercise, settings: GeneratorSettings): number {
  const isPostureChange = first.posture !== second.posture
  return getMuscleLoadCost(first, second, settings) + (isPostureChange ? ORDER_COSTS.postureChange : 0)
}
