import { z } from 'zod'

import { procedure, router } from '@/mobile/api/trpc'
import {
  deleteActiveWorkout,
  insertActiveWorkout,
  selectLatestActiveWorkout,
  updateActiveWorkout,
} from '@/mobile/db/active-workout.dao'
import { insertSession } from '@/mobile/db/session.dao'
import { activeWorkoutSchema } from '@/mobile/domain/playback/playback-state'
import { isEmptySession, sessionSchema } from '@/mobile/domain/session'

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
      if (!isEmptySession(input)) await insertSession(db, input)
      await deleteActiveWorkout(db, input.id)
    }),
  ),
})
