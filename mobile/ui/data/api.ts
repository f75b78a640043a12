import { useQueryClient } from '@tanstack/react-query'
import { createTRPCContext } from '@trpc/tanstack-react-query'

import type { AppRouter } from '@/mobile/api/app-router'

type RouterName = keyof AppRouter['_def']['record']

export const { TRPCProvider, useTRPC } = createTRPCContext<AppRouter>()

/** Returns a function that refetches every query of the named routers. Pass it as a mutation's `onSuccess`. */
export function useInvalidate(...routerNames: RouterName[]): () => Promise<unknown> {
  const queryClient = useQueryClient()
  // The first element of a tRPC query key is the procedure's path.
  return () => Promise.all(routerNames.map(name => queryClient.invalidateQueries({ queryKey: [[name]] })))
}
