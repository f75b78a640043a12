import { useMutation, useQueryClient } from '@tanstack/react-query'
import { createContext } from 'react'

import type { AppSettings } from '@/mobile/domain/app-settings'
import { useInvalidate, useTRPC } from '@/mobile/ui/data/api'
import { useRequiredContext } from '@/mobile/ui/data/use-required-context'

export const AppSettingsContext = createContext<AppSettings | null>(null)

export function useAppSettings(): AppSettings {
  return useRequiredContext(AppSettingsContext, 'StoredDataProvider')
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
