import { focusManager, useQuery, type UseQueryResult } from '@tanstack/react-query'
import { useEffect } from 'react'
import { AppState } from 'react-native'

import type { HealthStatus } from '@/mobile/domain/health/health-status'
import { useTRPC } from '@/mobile/ui/data/api'

/** The permission changes outside the app, so it is read again on mount and on each return to the foreground. */
export function useHealthStatus(): UseQueryResult<HealthStatus, unknown> {
  useEffect(() => {
    // React Native has no window focus event, on which TanStack Query refetches stale queries.
    const subscription = AppState.addEventListener('change', appState => {
      if (appState === 'active') focusManager.onFocus()
    })
    return () => subscription.remove()
  }, [])

  return useQuery(useTRPC().health.getStatus.queryOptions(undefined, { staleTime: 0 }))
}
