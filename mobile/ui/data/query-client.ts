import { MutationCache, QueryClient } from '@tanstack/react-query'

import { showErrorToast } from '@/mobile/ui/ds/feedback/toast'

export const WRITE_ERROR_MESSAGE = 'That could not be saved. Check that your phone has free storage, then try again.'

/** Pass as the `meta` of a mutation whose screen shows the error itself. Any other failure shows a toast. */
export const INLINE_ERROR_META = { hasInlineError: true }

/** All data is local: it needs no network, and it changes only through a mutation, which invalidates it. */
export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', staleTime: Infinity, gcTime: Infinity, retry: false },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
    mutationCache: new MutationCache({
      onError(_error, _variables, _context, mutation) {
        if (!mutation.meta?.hasInlineError) showErrorToast(WRITE_ERROR_MESSAGE)
      },
    }),
  })
}
