import { useMutation } from '@tanstack/react-query'

import { useTRPC } from '@/mobile/ui/data/api'
import { INLINE_ERROR_META } from '@/mobile/ui/data/query-client'

/** The function resolves with whether the watch is the health writer. A failure is silent: the next heartbeat retries. */
export function useDelegateWorkout(): (input: { workoutId: string }) => Promise<boolean> {
  const { mutateAsync } = useMutation(useTRPC().watch.delegateWorkout.mutationOptions({ meta: INLINE_ERROR_META }))
  return input => mutateAsync(input).catch(() => false)
}
