import { isEqual, range, uniq } from 'es-toolkit'

import type { Exercise } from '@/mobile/domain/exercise'

/** Exercise ids of earlier routines: the newest routine first, each in play order. */
export type RoutineHistory = readonly (readonly string[])[]

/** The number of routines that variety considers. */
export const HISTORY_LENGTH = 3

/** Splits `pool` into non-empty tiers: exercises outside the history first, those of the newest routine last. */
export function groupByRecency(pool: readonly Exercise[], history: RoutineHistory): Exercise[][] {
  const tierIndexById = new Map<string, number>()
  history.slice(0, HISTORY_LENGTH).forEach((exerciseIds, age) => {
    for (const id of exerciseIds) {
      if (!tierIndexById.has(id)) tierIndexById.set(id, HISTORY_LENGTH - age)
    }
  })

  return range(HISTORY_LENGTH + 1)
    .map(tierIndex => pool.filter(exercise => (tierIndexById.get(exercise.id) ?? 0) === tierIndex))
    .filter(tier => tier.length > 0)
}

/** True when the newest routine of `history` played all of `exercises`, in this order. */
export function repeatsPreviousOrder(exercises: readonly Exercise[], history: RoutineHistory): boolean {
  const exerciseIds = exercises.map(exercise => exercise.id)
  const idSet = new Set(exerciseIds)
  const previousIds = uniq(history[0] ?? []).filter(id => idSet.has(id))
  return isEqual(previousIds, exerciseIds)
}
