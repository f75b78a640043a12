import { and, count, eq, type SQL, sql } from 'drizzle-orm'

import type { Queryable } from '@/mobile/db/database'
import { selectExercises } from '@/mobile/db/exercise.dao'
import { exercises, routines } from '@/mobile/db/schema'
import { createExerciseMap, type Exercise } from '@/mobile/domain/exercise'
import { getNameKey } from '@/mobile/domain/name'
import { getPlayableSteps, sumStepDurations } from '@/mobile/domain/routine'

/** Searches the JSON text of `steps`, which avoids parsing every routine. */
function createUsageCondition(exerciseId: string): SQL {
  return sql`instr(${routines.steps}, ${`"exerciseId":${JSON.stringify(exerciseId)}`}) > 0`
}

export function selectExercise(db: Queryable, id: string): Promise<Exercise | undefined> {
  return db.select().from(exercises).where(eq(exercises.id, id)).get()
}

/** True when a custom exercise other than `id` has `name`. Compared here, because SQLite folds only ASCII case. */
export async function hasDuplicateName(db: Queryable, { id, name }: Pick<Exercise, 'id' | 'name'>): Promise<boolean> {
  const rows = await db
    .select({ id: exercises.id, name: exercises.name })
    .from(exercises)
    .where(eq(exercises.isCustom, true))
  const nameKey = getNameKey(name)
  return rows.some(row => row.id !== id && getNameKey(row.name) === nameKey)
}

export async function countSavedRoutinesUsing(db: Queryable, exerciseId: string): Promise<number> {
  const [row] = await db
    .select({ routineCount: count() })
    .from(routines)
    .where(and(eq(routines.saved, true), createUsageCondition(exerciseId)))
  return row?.routineCount ?? 0
}

/** Routines keep the steps of the exercise as removed steps, which no longer count toward `totalSec`. */
export async function deleteCustomExercise(db: Queryable, id: string): Promise<void> {
  await db.delete(exercises).where(and(eq(exercises.id, id), eq(exercises.isCustom, true)))

  const remainingExercises = createExerciseMap(await selectExercises(db))
  const affectedRoutines = await db
    .select({ id: routines.id, steps: routines.steps })
    .from(routines)
    .where(createUsageCondition(id))
  for (const routine of affectedRoutines) {
    const totalSec = sumStepDurations(getPlayableSteps(routine.steps, remainingExercises))
    await db.update(routines).set({ totalSec }).where(eq(routines.id, routine.id))
  }
}
