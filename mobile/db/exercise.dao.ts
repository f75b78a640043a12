import { eq, getTableColumns, sql } from 'drizzle-orm'
import { chunk, differenceBy, mapValues } from 'es-toolkit'

import type { Queryable } from '@/mobile/db/database'
import { ROWS_PER_INSERT } from '@/mobile/db/insert-missing-rows'
import { catalogSnapshots, exclusions, exercises } from '@/mobile/db/schema'
import type { Exercise } from '@/mobile/domain/exercise'

export async function selectExercise(db: Queryable, id: string): Promise<Exercise | null> {
  return (await db.select().from(exercises).where(eq(exercises.id, id)).get()) ?? null
}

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

/**
 * Writes the catalog when it has changed. Deletes nothing, so stored ids keep resolving.
 * Skips an entry whose id an imported custom exercise already has.
 */
export async function syncCatalog(db: Queryable, catalog: readonly Exercise[]): Promise<void> {
  const json = JSON.stringify(catalog)
  const snapshot = await db.select().from(catalogSnapshots).get()
  if (snapshot?.json === json) return

  const customRows = await db.select({ id: exercises.id }).from(exercises).where(eq(exercises.isCustom, true))
  await upsertExercises(
    db,
    differenceBy(catalog, customRows, row => row.id),
  )
  await db.delete(catalogSnapshots)
  await db.insert(catalogSnapshots).values({ json })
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
