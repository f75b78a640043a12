import { useMutation } from '@tanstack/react-query'
import { useCallback } from 'react'

import type { Routine } from '@/mobile/domain/routine'
import { useTRPC } from '@/mobile/ui/data/api'
import { INLINE_ERROR_META } from '@/mobile/ui/data/query-client'
import { showErrorToast } from '@/mobile/ui/ds/feedback/toast'
import { EXPORT_FAILURE_MESSAGES, SHARE_ERROR_MESSAGE } from '@/mobile/ui/files/file-messages'

/** `onSettled` is called when the share sheet has closed or has failed to open. */
export function useRoutineExport(onSettled: () => void): (routine: Routine) => void {
  const { mutate, isPending } = useMutation(
    useTRPC().files.exportRoutine.mutationOptions({
      meta: INLINE_ERROR_META,
      onSuccess: status => {
        if (status !== 'shared') showErrorToast(EXPORT_FAILURE_MESSAGES[status])
      },
      onError: () => showErrorToast(SHARE_ERROR_MESSAGE),
      onSettled,
    }),
  )
  return useCallback(
    routine => {
      if (!isPending) mutate(routine)
    },
    [isPending, mutate],
  )
}
