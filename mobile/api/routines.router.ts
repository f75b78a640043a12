import { z } from 'zod'

import { procedure, router } from '@/mobile/api/trpc'
import { deleteRoutine, renameRoutine, selectSavedRoutinePage, upsertRoutine } from '@/mobile/db/routine.dao'
import { nameSchema } from '@/mobile/domain/name'
import { type Routine, routineSchema } from '@/mobile/domain/routine'

export const routinesRouter = router({
  list: procedure
    .input(z.object({ cursor: z.int().nullish() }))
    .query(({ ctx, input }) => ctx.database.read(db => selectSavedRoutinePage(db, input.cursor ?? 0))),

  /** Saves a draft or the edits to a saved routine. Idempotent, because the routine keeps its id. */
  save: procedure.input(routineSchema.extend({ name: nameSchema })).mutation(async ({ ctx, input }) => {
    const routine: Routine = { ...input, saved: true }
    await ctx.database.write(db => upsertRoutine(db, routine))
    return routine
  }),

  rename: procedure
    .input(z.object({ routineId: z.string(), name: nameSchema }))
    .mutation(({ ctx, input }) => ctx.database.write(db => renameRoutine(db, input.routineId, input.name))),

  delete: procedure
    .input(z.object({ routineId: z.string() }))
    .mutation(({ ctx, input }) => ctx.database.write(db => deleteRoutine(db, input.routineId))),
})
