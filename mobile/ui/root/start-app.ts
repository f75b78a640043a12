import type { QueryClient } from '@tanstack/react-query'
import { createTRPCClient, type TRPCClient, unstable_localLink } from '@trpc/client'
import { createTRPCOptionsProxy } from '@trpc/tanstack-react-query'

import { type AppRouter, appRouter } from '@/mobile/api/app-router'
import { createApiContext } from '@/mobile/api/context'
import type { ActiveWorkout } from '@/mobile/domain/playback/playback-state'
import type { Ports } from '@/mobile/ports/ports'
import { createQueryClient } from '@/mobile/ui/data/query-client'

export type AppRuntime = {
  queryClient: QueryClient
  trpcClient: TRPCClient<AppRouter>
  /** The workout that was playing when the process last ended. */
  interruptedWorkout: ActiveWorkout | null
}

/** Opens storage and loads the queries that screens read without a loading state. */
export async function startApp(ports: Ports): Promise<AppRuntime> {
  // The clients are created while the database opens.
  const pendingContext = createApiContext(ports)
  const queryClient = createQueryClient()
  const trpcClient = createTRPCClient<AppRouter>({
    links: [unstable_localLink({ router: appRouter, createContext: () => pendingContext })],
  })
  const trpc = createTRPCOptionsProxy({ client: trpcClient, queryClient })

  await pendingContext
  const [interruptedWorkout] = await Promise.all([
    trpcClient.playback.getActiveWorkout.query(),
    queryClient.fetchQuery(trpc.exercises.list.queryOptions()),
    queryClient.fetchQuery(trpc.exercises.listExcludedIds.queryOptions()),
    queryClient.fetchQuery(trpc.generator.getState.queryOptions()),
    queryClient.fetchQuery(trpc.settings.get.queryOptions()),
  ])
  return { queryClient, trpcClient, interruptedWorkout }
}
