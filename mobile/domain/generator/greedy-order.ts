import { countBy, minBy } from 'es-toolkit'

import type { Exercise } from '@/mobile/domain/exercise'
import { getNeighborCost, isImpactLimited, ORDER_COSTS } from '@/mobile/domain/generator/neighbor-cost'
import type { GeneratorSettings } from '@/mobile/domain/generator-settings'

/**
 * Chains `exercises`, taking the cheapest neighbor each time. A group that must be kept apart goes next as soon as it
 * is more than half of the remaining exercises, since any later start would leave two of them adjacent.
 */
export function orderGreedily(
  exercises: readonly Exercise[],
  precedingExercise: Exercise | undefined,
  settings: GeneratorSettings,
): Exercise[] {
  const remaining = [...exercises]
  const countByPattern = countBy(remaining, exercise => exercise.movementPattern)
  let highImpactCount = remaining.filter(exercise => exercise.isHighImpact).length
  const ordered: Exercise[] = []

  function getUrgency(exercise: Exercise): number {
    const isImpactUrgent = isImpactLimited(exercise, settings) && highImpactCount * 2 > remaining.length
    const isPatternUrgent =
      exercise.movementPattern !== 'other' && countByPattern[exercise.movementPattern] * 2 > remaining.length
    // Half of each cost: urgency outranks the smaller rules, and never pays for the conflict that it postpones.
    return ((isImpactUrgent ? ORDER_COSTS.bothHighImpact : 0) + (isPatternUrgent ? ORDER_COSTS.samePattern : 0)) / 2
  }

  function findNext(previous: Exercise | undefined): Exercise | undefined {
    return minBy(remaining, exercise => {
      const neighborCost = previous === undefined ? 0 : getNeighborCost(previous, exercise, settings)
      return neighborCost - getUrgency(exercise)
    })
  }

  for (let next = findNext(precedingExercise); next !== undefined; next = findNext(next)) {
    remaining.splice(remaining.indexOf(next), 1)
    countByPattern[next.movementPattern] -= 1
    if (next.isHighImpact) highImpactCount -= 1
    ordered.push(next)
  }
  return ordered
}
