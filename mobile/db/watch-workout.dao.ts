import { eq } from 'drizzle-orm'

import type { Queryable } from '@/mobile/db/database'
import { watchWorkouts } from '@/mobile/db/schema'

type WatchWorkoutRow = typeof watchWorkouts.$inferSelect

/** Returns null when `workoutId` has neither been delegated to the watch nor reported by it. */
export async function selectWatchWorkout(db: Queryable, workoutId: string): Promise<WatchWorkoutRow | null> {
  return (await db.select().from(watchWorkouts).where(eq(watchWorkouts.id, workoutId)).get()) ?? null
}

export async function upsertWatchWorkout(db: Queryable, row: WatchWorkoutRow): Promise<void> {
  await db.insert(watchWorkouts).values(row).onConflictDoUpdate({ target: watchWorkouts.id, set: row })
}
