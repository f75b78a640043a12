import { z } from 'zod'

import { procedure, router } from '@/mobile/api/trpc'
import {
  deleteActiveWorkout,
  insertActiveWorkout,
  selectLatestActiveWorkout,
  updateActiveWorkout,
} from '@/mobile/db/active-workout.dao'
import type { Queryable } from '@/mobile/db/database'
import { selectSession, upsertSession } from '@/mobile/db/session.dao'
import { selectWatchWorkout } from '@/mobile/db/watch-workout.dao'
import { activeWorkoutSchema } from '@/mobile/domain/playback/playback-state'
import { isEmptySession, type Session, sessionSchema } from '@/mobile/domain/session'
import { keepLongerProgress } from '@/mobile/domain/watch/watch-result'

/** The health writer comes from the database, where the delegation to the watch is recorded, not from the caller. */
async function storeSession(db: Queryable, session: Session): Promise<void> {
  const storedSession = await selectSession(db, session.id)
  if (storedSession) return upsertSession(db, keepLongerProgress(storedSession, session))

  const watchWorkout = await selectWatchWorkout(db, session.id)
  await upsertSession(db, { ...session, healthWriter: watchWorkout && !watchWorkout.hasResult ? 'watch' : 'phone' })
}

export const playbackRouter = router({
  getActiveWorkout: procedure.query(({ ctx }) => ctx.database.read(selectLatestActiveWorkout)),

  start: procedure
    .input(activeWorkoutSchema)
    .mutation(({ ctx, input }) => ctx.database.write(db => insertActiveWorkout(db, input))),

  storePosition: procedure
    .input(activeWorkoutSchema.pick({ position: true, updatedAt: true }).extend({ workoutId: z.string() }))
    .mutation(({ ctx, input: { workoutId, ...changes } }) =>
      ctx.database.write(db => updateActiveWorkout(db, workoutId, changes)),
    ),

  /** Replaces the active workout with its session. Idempotent. */
  end: procedure.input(sessionSchema).mutation(({ ctx, input }) =>
    ctx.database.write(async db => {
      if (!isEmptySession(input)) await storeSession(db, input)
      await deleteActiveWorkout(db, input.id)
    }),
  ),
})
