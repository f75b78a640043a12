import { eq, getTableColumns, sql } from 'drizzle-orm'
import { chunk, isEqual, mapValues } from 'es-toolkit'

import type { Queryable } from '@/mobile/db/database'
import { exclusions, exercises } from '@/mobile/db/schema'
import { createExerciseMap, type Exercise } from '@/mobile/domain/exercise'

/** Keeps a statement far below SQLite's limit of 32,766 parameters. */
const ROWS_PER_INSERT = 100

export function selectExercises(db: Queryable): Promise<Exercise[]> {
  return db
    .select()
    .from(exercises)
    .orderBy(sql`${exercises.name} COLLATE NOCASE`)
}

export async function upsertExercises(db: Queryable, rows: readonly Exercise[]): Promise<void> {
  const insertedValues = mapValues(getTableColumns(exercises), column => sql`excluded.${sql.identifier(column.name)}`)
  for (const rowChunk of chunk(rows, ROWS_PER_INSERT)) {
    await db.insert(exercises).values(rowChunk).onConflictDoUpdate({ target: exercises.id, set: insertedValues })
  }
}

/** Writes the catalog entries that are new or changed. Deletes nothing, so stored ids keep resolving. */
export async function syncCatalog(db: Queryable, catalog: readonly Exercise[]): Promise<void> {
  const storedExercises = createExerciseMap(await db.select().from(exercises).where(eq(exercises.isCustom, false)))
  await upsertExercises(
    db,
    catalog.filter(exercise => !isEqual(exercise, storedExercises.get(exercise.id))),
  )
}

export async function selectExcludedIds(db: Queryable): Promise<string[]> {
  const rows = await db.select().from(exclusions)
  return rows.map(row => row.exerciseId)
}

export async function insertExclusion(db: Queryable, exerciseId: string): Promise<void> {
  await db.insert(exclusions).values({ exerciseId }).onConflictDoNothing()
}

export async function deleteExclusion(db: Queryable, exerciseId: string): Promise<void> {
  await db.delete(exclusions).where(eq(exclusions.exerciseId, exerciseId))
}
