import { eq } from 'drizzle-orm'

import type { Queryable } from '@/mobile/db/database'
import { activeWorkouts, sessions, watchWorkouts } from '@/mobile/db/schema'
import type { Session } from '@/mobile/domain/session'

type WatchWorkoutRow = typeof watchWorkouts.$inferSelect

/** Returns null when `workoutId` has neither been handed to the watch nor reported by it. */
export async function selectWatchWorkout(db: Queryable, workoutId: string): Promise<WatchWorkoutRow | null> {
  return (await db.select().from(watchWorkouts).where(eq(watchWorkouts.id, workoutId)).get()) ?? null
}

export async function upsertWatchWorkout(db: Queryable, row: WatchWorkoutRow): Promise<void> {
  await db.insert(watchWorkouts).values(row).onConflictDoUpdate({ target: watchWorkouts.id, set: row })
}

export async function hasActiveWorkout(db: Queryable, workoutId: string): Promise<boolean> {
  const rows = await db.select({ id: activeWorkouts.id }).from(activeWorkouts).where(eq(activeWorkouts.id, workoutId))
  return rows.length > 0
}

export async function upsertSession(db: Queryable, session: Session): Promise<void> {
  await db.insert(sessions).values(session).onConflictDoUpdate({ target: sessions.id, set: session })
}
