import { useMutation, useQueryClient, useSuspenseQuery } from '@tanstack/react-query'

import type { AppSettings } from '@/mobile/domain/app-settings'
import { useInvalidate, useTRPC } from '@/mobile/ui/data/api'

/** The query is loaded at startup, so this never suspends. */
export function useAppSettings(): AppSettings {
  return useSuspenseQuery(useTRPC().settings.get.queryOptions()).data
}

/** Applies the change at once, and restores the stored value when the write fails. */
export function useUpdateAppSettings(): (changes: Partial<AppSettings>) => void {
  const trpc = useTRPC()
  const queryClient = useQueryClient()
  const { mutate } = useMutation(trpc.settings.set.mutationOptions({ onError: useInvalidate('settings') }))
  return changes => {
    const settings = queryClient.setQueryData(
      trpc.settings.get.queryKey(),
      stored => stored && { ...stored, ...changes },
    )
    if (settings) mutate(settings)
  }
}
