import { z } from 'zod'

import { procedure, router } from '@/mobile/api/trpc'
import { deleteActiveWorkout, hasActiveWorkout } from '@/mobile/db/active-workout.dao'
import type { Queryable } from '@/mobile/db/database'
import { selectSession, upsertSession } from '@/mobile/db/session.dao'
import { selectWatchWorkout, upsertWatchWorkout } from '@/mobile/db/watch-workout.dao'
import { isTerminalStatus } from '@/mobile/domain/playback/playback-state'
import { isEmptySession, type Session } from '@/mobile/domain/session'
import { type WatchResult, watchResultSchema } from '@/mobile/domain/watch/protocol'
import { createWatchSession, keepLongerProgress } from '@/mobile/domain/watch/watch-result'

async function delegateWorkout(db: Queryable, workoutId: string): Promise<boolean> {
  if (await selectSession(db, workoutId)) return false

  const watchWorkout = await selectWatchWorkout(db, workoutId)
  if (watchWorkout) return !watchWorkout.hasResult
  await upsertWatchWorkout(db, { id: workoutId, hasResult: false })
  return true
}

async function storeResult(db: Queryable, result: WatchResult): Promise<Session | null> {
  const { workoutId, healthWriter, status } = result.workout.snapshot
  const watchWorkout = await selectWatchWorkout(db, workoutId)
  if (watchWorkout?.hasResult) return null
  await upsertWatchWorkout(db, { id: workoutId, hasResult: true })

  const wasNeverDelegated = !watchWorkout && healthWriter === 'phone'
  const isContinuedOnPhone = !isTerminalStatus(status) && (await hasActiveWorkout(db, workoutId))
  if (wasNeverDelegated || isContinuedOnPhone) return null
  await deleteActiveWorkout(db, workoutId)

  const watchSession = createWatchSession(result)
  const phoneSession = await selectSession(db, workoutId)
  const session = phoneSession ? keepLongerProgress(watchSession, phoneSession) : watchSession
  if (isEmptySession(session)) return null
  await upsertSession(db, session)
  return session
}

export const watchRouter = router({
  /**
   * Delegates the health write of a workout to the watch. Returns false when the workout has ended on either device.
   * The watch is told only after this has returned true, so only one device is the health writer. Idempotent.
   */
  delegateWorkout: procedure
    .input(z.object({ workoutId: z.string() }))
    .mutation(({ ctx, input }) => ctx.database.write(db => delegateWorkout(db, input.workoutId))),

  /** Returns the session that the result created or changed. A repeated result changes nothing and returns null. */
  storeResult: procedure
    .input(watchResultSchema)
    .mutation(({ ctx, input }) => ctx.database.write(db => storeResult(db, input))),
})
