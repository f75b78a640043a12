import { desc, eq, notInArray } from 'drizzle-orm'
import { union } from 'es-toolkit'

import type { Queryable } from '@/mobile/db/database'
import { historyKeys } from '@/mobile/db/schema'
import { HISTORY_LENGTH } from '@/mobile/domain/generator/variety'
import { listExerciseIds, type Routine } from '@/mobile/domain/routine'

/** Newest first. */
export function selectHistoryKeys(db: Queryable): Promise<(typeof historyKeys.$inferSelect)[]> {
  return db.select().from(historyKeys).orderBy(desc(historyKeys.sequence))
}

/** Adds the exercises of `routine` to its history key, so an exercise that a reroll replaced stays in it. */
export async function recordHistoryKey(db: Queryable, routine: Routine): Promise<void> {
  const storedKey = await db.select().from(historyKeys).where(eq(historyKeys.routineId, routine.id)).get()
  const exerciseIds = union(storedKey?.exerciseIds ?? [], listExerciseIds(routine.steps))
  await db
    .insert(historyKeys)
    .values({ routineId: routine.id, exerciseIds, settings: routine.settings })
    .onConflictDoUpdate({ target: historyKeys.routineId, set: { exerciseIds } })

  const newestSequences = db
    .select({ sequence: historyKeys.sequence })
    .from(historyKeys)
    .orderBy(desc(historyKeys.sequence))
    .limit(HISTORY_LENGTH)
  await db.delete(historyKeys).where(notInArray(historyKeys.sequence, newestSequences))
}
