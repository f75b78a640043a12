import { TRPCError } from '@trpc/server'
import { withTimeout } from 'es-toolkit'
import { z } from 'zod'

import type { ApiContext } from '@/mobile/api/context'
import { procedure, router } from '@/mobile/api/trpc'
import { markSessionHealthSaved, selectSession } from '@/mobile/db/session.dao'
import { getHealthSaveState } from '@/mobile/domain/health/health-save-state'
import type { HealthStatus } from '@/mobile/domain/health/health-status'
import { createHealthWorkout } from '@/mobile/domain/health/health-workout'
import type { Session } from '@/mobile/domain/session'
import type { HealthPort } from '@/mobile/ports/health'

const STORE_TIMEOUT_MS = 8_000
/** Includes the time that the user takes to answer the system prompt. */
const PROMPT_TIMEOUT_MS = 120_000

function getStatus(health: HealthPort): Promise<HealthStatus> {
  return withTimeout(() => health.getStatus(), STORE_TIMEOUT_MS)
}

/** Prompts only when `status` is `undetermined`. Returns the resulting status. */
async function resolvePermission(health: HealthPort, status: HealthStatus): Promise<HealthStatus> {
  return status === 'undetermined' ? withTimeout(() => health.requestPermission(), PROMPT_TIMEOUT_MS) : status
}

/** Continues after its caller has timed out, so a late write is recorded too and is not repeated. */
async function writeSession({ database, ports }: ApiContext, session: Session): Promise<void> {
  await ports.health.saveWorkout(createHealthWorkout(session))
  await database.write(db => markSessionHealthSaved(db, session.id))
}

export const healthRouter = router({
  getStatus: procedure.query(({ ctx }) => getStatus(ctx.ports.health)),

  requestPermission: procedure.mutation(async ({ ctx }) =>
    resolvePermission(ctx.ports.health, await getStatus(ctx.ports.health)),
  ),

  /** Writes the stored session if it is eligible. Rejects when the health store fails or times out. */
  saveSession: procedure.input(z.object({ sessionId: z.string() })).mutation(async ({ ctx, input }) => {
    const session = await ctx.database.read(db => selectSession(db, input.sessionId))
    if (!session) throw new TRPCError({ code: 'NOT_FOUND', message: `No session has the id "${input.sessionId}".` })

    const status = await getStatus(ctx.ports.health)
    if (getHealthSaveState(session, status) !== 'eligible') return { isSaved: session.healthSaved }
    if ((await resolvePermission(ctx.ports.health, status)) !== 'granted') return { isSaved: false }

    await withTimeout(() => writeSession(ctx, session), STORE_TIMEOUT_MS)
    return { isSaved: true }
  }),
})
