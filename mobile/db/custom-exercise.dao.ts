import { and, eq } from 'drizzle-orm'

import type { Queryable } from '@/mobile/db/database'
import { exercises } from '@/mobile/db/schema'
import type { Exercise } from '@/mobile/domain/exercise'
import { getNameKey } from '@/mobile/domain/name'

/** True when a custom exercise other than `id` has `name`. Compared here, because SQLite folds only ASCII case. */
export async function hasDuplicateName(db: Queryable, { id, name }: Pick<Exercise, 'id' | 'name'>): Promise<boolean> {
  const rows = await db
    .select({ id: exercises.id, name: exercises.name })
    .from(exercises)
    .where(eq(exercises.isCustom, true))
  const nameKey = getNameKey(name)
  return rows.some(row => row.id !== id && getNameKey(row.name) === nameKey)
}

/** Routines are not changed: a step whose exercise is missing is a removed step. */
export async function deleteCustomExercise(db: Queryable, id: string): Promise<void> {
  await db.delete(exercises).where(and(eq(exercises.id, id), eq(exercises.isCustom, true)))
}
