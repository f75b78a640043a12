import { eq } from 'drizzle-orm'

import type { Queryable } from '@/mobile/db/database'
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
