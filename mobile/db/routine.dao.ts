import { and, desc, eq, sql } from 'drizzle-orm'

import type { Queryable } from '@/mobile/db/database'
import { insertMissingRows } from '@/mobile/db/insert-missing-rows'
import { NEWEST_ROW_FIRST, type Page, selectPage } from '@/mobile/db/page'
import { routines } from '@/mobile/db/schema'
import type { Routine } from '@/mobile/domain/routine'

export async function upsertRoutine(db: Queryable, routine: Routine): Promise<void> {
  await db.insert(routines).values(routine).onConflictDoUpdate({ target: routines.id, set: routine })
}

export async function selectDraft(db: Queryable): Promise<Routine | null> {
  return (await db.select().from(routines).where(eq(routines.saved, false)).get()) ?? null
}

/** Keeps `draft` as the only draft: sessions and active workouts hold their own steps. Never changes a saved routine. */
export async function replaceDraft(db: Queryable, draft: Routine): Promise<void> {
  await db.delete(routines).where(eq(routines.saved, false))
  await db.insert(routines).values(draft).onConflictDoNothing()
}

export function selectSavedRoutines(db: Queryable): Promise<Routine[]> {
  return db.select().from(routines).where(eq(routines.saved, true))
}

/** Newest first. */
export function selectSavedRoutinePage(db: Queryable, offset: number): Promise<Page<Routine>> {
  const query = db
    .select()
    .from(routines)
    .where(eq(routines.saved, true))
    .orderBy(desc(routines.createdAt), NEWEST_ROW_FIRST)
  return selectPage(offset, limit => query.limit(limit).offset(offset))
}

/** Searches the JSON text of `steps`, which avoids parsing every routine. */
export function countSavedRoutinesUsing(db: Queryable, exerciseId: string): Promise<number> {
  const stepJson = `"exerciseId":${JSON.stringify(exerciseId)}`
  return db.$count(routines, and(eq(routines.saved, true), sql`instr(${routines.steps}, ${stepJson}) > 0`))
}

/** Skips each routine whose id exists. Returns the number inserted. */
export function insertMissingRoutines(db: Queryable, rows: readonly Routine[]): Promise<number> {
  return insertMissingRows(db, routines, rows)
}

export async function renameRoutine(db: Queryable, routineId: string, name: string): Promise<void> {
  await db.update(routines).set({ name }).where(eq(routines.id, routineId))
}

export async function deleteRoutine(db: Queryable, routineId: string): Promise<void> {
  await db.delete(routines).where(eq(routines.id, routineId))
}
