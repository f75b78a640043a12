import { countBy } from 'es-toolkit'

import { type Exercise, MOVEMENT_PATTERNS } from '@/mobile/domain/exercise'
import { findCheapest } from '@/mobile/domain/generator/arrays'
import { getMuscleLoadCost, isImpactLimited, ORDER_COSTS } from '@/mobile/domain/generator/neighbor-cost'
import type { GeneratorSettings } from '@/mobile/domain/generator-settings'

/** Floor work loads mostly the upper body and standing work the legs, so a long run of either is interrupted. */
const MAX_POSTURE_RUN_LENGTH = 7
const MIN_POSTURE_RUN_LENGTH = 3

type Posture = Exercise['posture']

/** Counts of the exercises that are not yet ordered. A key with no exercise is absent or 0. */
type RemainingCounts = {
  total: number
  highImpact: number
  byPattern: Partial<Record<Exercise['movementPattern'], number>>
  byPosture: Partial<Record<Posture, number>>
}

function countRemaining(exercises: readonly Exercise[], settings: GeneratorSettings): RemainingCounts {
  return {
    total: exercises.length,
    highImpact: exercises.filter(exercise => isImpactLimited(exercise, settings)).length,
    byPattern: countBy(exercises, exercise => exercise.movementPattern),
    byPosture: countBy(exercises, exercise => exercise.posture),
  }
}

function subtractExercise(counts: RemainingCounts, exercise: Exercise, settings: GeneratorSettings): void {
  counts.total -= 1
  if (isImpactLimited(exercise, settings)) counts.highImpact -= 1
  counts.byPattern[exercise.movementPattern] = (counts.byPattern[exercise.movementPattern] ?? 0) - 1
  counts.byPosture[exercise.posture] = (counts.byPosture[exercise.posture] ?? 0) - 1
}

function getNextPosture(ordered: readonly Exercise[], posture: Posture, { byPosture }: RemainingCounts): Posture {
  const run = ordered.slice(-MAX_POSTURE_RUN_LENGTH)
  const isRunFull = run.length === MAX_POSTURE_RUN_LENGTH && run.every(exercise => exercise.posture === posture)
  const canFillBothRuns = Math.min(byPosture.floor ?? 0, byPosture.standing ?? 0) >= MIN_POSTURE_RUN_LENGTH
  if (!isRunFull || !canFillBothRuns) return posture
  return posture === 'floor' ? 'standing' : 'floor'
}

/**
 * A group that must be kept apart has to go next once it is more than half of the remaining exercises. Postponing it
 * costs half of the conflict that follows: more than the smaller rules, and less than a conflict now.
 */
function createPostponementCostGetter(counts: RemainingCounts): (exercise: Exercise) => number {
  const isMajority = (count = 0): boolean => count * 2 > counts.total
  const majorityPattern = MOVEMENT_PATTERNS.find(name => name !== 'other' && isMajority(counts.byPattern[name]))
  return exercise =>
    (isMajority(counts.highImpact) && !exercise.isHighImpact ? ORDER_COSTS.bothHighImpact / 2 : 0) +
    (majorityPattern !== undefined && exercise.movementPattern !== majorityPattern ? ORDER_COSTS.samePattern / 2 : 0)
}

/** Chains `exercises`, taking the cheapest next one each time. Without a `precedingExercise` it starts standing. */
export function orderGreedily(
  exercises: readonly Exercise[],
  precedingExercise: Exercise | undefined,
  settings: GeneratorSettings,
): Exercise[] {
  const remaining = [...exercises]
  const counts = countRemaining(exercises, settings)
  const ordered: Exercise[] = []

  while (remaining.length > 0) {
    const previous = ordered.at(-1) ?? precedingExercise
    const posture = getNextPosture(ordered, previous?.posture ?? 'standing', counts)
    const getPostponementCost = createPostponementCostGetter(counts)
    const getCost = (exercise: Exercise): number =>
      (previous === undefined ? 0 : getMuscleLoadCost(previous, exercise, settings)) +
      (exercise.posture === posture ? 0 : ORDER_COSTS.postureChange) +
      getPostponementCost(exercise)

    const next = findCheapest(remaining, getCost)
    remaining.splice(remaining.indexOf(next), 1)
    subtractExercise(counts, next, settings)
    ordered.push(next)
  }
  return ordered
}
