import { desc, eq } from 'drizzle-orm'
import { omit } from 'es-toolkit'

import type { Queryable } from '@/mobile/db/database'
import { activeWorkouts } from '@/mobile/db/schema'
import type { ActiveWorkout } from '@/mobile/domain/playback/playback-state'

export async function selectLatestActiveWorkout(db: Queryable): Promise<ActiveWorkout | null> {
  const row = await db.select().from(activeWorkouts).orderBy(desc(activeWorkouts.updatedAt)).get()
  return row ? omit(row, ['id']) : null
}

export async function hasActiveWorkout(db: Queryable, workoutId: string): Promise<boolean> {
  return (await db.$count(activeWorkouts, eq(activeWorkouts.id, workoutId))) > 0
}

export async function insertActiveWorkout(db: Queryable, activeWorkout: ActiveWorkout): Promise<void> {
  await db
    .insert(activeWorkouts)
    .values({ id: activeWorkout.workout.id, ...activeWorkout })
    .onConflictDoNothing()
}

export async function updateActiveWorkout(
  db: Queryable,
  workoutId: string,
  changes: Pick<ActiveWorkout, 'position' | 'updatedAt'>,
): Promise<void> {
  await db.update(activeWorkouts).set(changes).where(eq(activeWorkouts.id, workoutId))
}

export async function deleteActiveWorkout(db: Queryable, workoutId: string): Promise<void> {
  await db.delete(activeWorkouts).where(eq(activeWorkouts.id, workoutId))
}
