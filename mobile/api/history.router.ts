import { z } from 'zod'

import { procedure, router } from '@/mobile/api/trpc'
import { deleteSession, selectSession, selectSessionActivity, selectSessionPage } from '@/mobile/db/session.dao'

const sessionIdInputSchema = z.object({ sessionId: z.string() })

export const historyRouter = router({
  list: procedure
    .input(z.object({ cursor: z.int().nullish() }))
    .query(({ ctx, input }) => ctx.database.read(db => selectSessionPage(db, input.cursor ?? 0))),

  listActivity: procedure
    .input(z.object({ since: z.iso.datetime() }))
    .query(({ ctx, input }) => ctx.database.read(db => selectSessionActivity(db, input.since))),

  get: procedure
    .input(sessionIdInputSchema)
    .query(({ ctx, input }) => ctx.database.read(db => selectSession(db, input.sessionId))),

  delete: procedure
    .input(sessionIdInputSchema)
    .mutation(({ ctx, input }) => ctx.database.write(db => deleteSession(db, input.sessionId))),
})
