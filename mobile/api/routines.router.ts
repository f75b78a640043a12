import { procedure, router } from '@/mobile/api/trpc'
import { upsertRoutine } from '@/mobile/db/routine.dao'
import { nameSchema } from '@/mobile/domain/name'
import { type Routine, routineSchema } from '@/mobile/domain/routine'

export const routinesRouter = router({
  /** Saves a draft or the edits to a saved routine. Idempotent, because the routine keeps its id. */
  save: procedure.input(routineSchema.extend({ name: nameSchema })).mutation(async ({ ctx, input }) => {
    const routine: Routine = { ...input, saved: true }
    await ctx.database.write(db => upsertRoutine(db, routine))
    return routine
  }),
})
