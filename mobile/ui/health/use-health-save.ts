import { useMutation } from '@tanstack/react-query'
import { useEffect } from 'react'

import { getHealthSaveState, type HealthSaveState } from '@/mobile/domain/health/health-save-state'
import type { Session } from '@/mobile/domain/session'
import { useInvalidate, useTRPC } from '@/mobile/ui/data/api'
import { INLINE_ERROR_META } from '@/mobile/ui/data/query-client'
import { useHealthStatus } from '@/mobile/ui/health/use-health-status'

type HealthSave = {
  state: HealthSaveState | 'checking' | 'saving' | 'failed'
  save: () => void
}

/** With `shouldAutoSave`, the write starts whenever `session` becomes eligible, such as after a grant in Settings. */
export function useHealthSave(session: Session, shouldAutoSave: boolean): HealthSave {
  const statusQuery = useHealthStatus()
  const { mutate, ...mutation } = useMutation(
    useTRPC().health.saveSession.mutationOptions({
      meta: INLINE_ERROR_META,
      onSuccess: useInvalidate('health', 'history'),
    }),
  )

  const sessionId = session.id
  const saveState = statusQuery.data && getHealthSaveState(session, statusQuery.data)
  const isAutoSaveDue = shouldAutoSave && saveState === 'eligible' && !mutation.data?.isSaved
  useEffect(() => {
    if (isAutoSaveDue) mutate({ sessionId })
  }, [isAutoSaveDue, mutate, sessionId])

  function getState(): HealthSave['state'] {
    if (session.healthSaved || mutation.data?.isSaved) return 'saved'
    if (mutation.isPending) return 'saving'
    if (saveState === undefined) return statusQuery.isError ? 'failed' : 'checking'
    if (saveState !== 'eligible') return saveState
    if (mutation.isError) return 'failed'
    return isAutoSaveDue && mutation.isIdle ? 'saving' : 'eligible'
  }

  return { state: getState(), save: () => mutate({ sessionId }) }
}
