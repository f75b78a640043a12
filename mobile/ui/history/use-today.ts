import { endOfDay } from 'date-fns/endOfDay'
import { startOfToday } from 'date-fns/startOfToday'
import { useMemo, useSyncExternalStore } from 'react'
import { AppState } from 'react-native'

/** Timers do not run in the background, so a return to the foreground also counts as a possible change. */
function subscribeToDayChange(onChange: () => void): () => void {
  let timeout: ReturnType<typeof setTimeout> | undefined
  function refreshDay(): void {
    onChange()
    clearTimeout(timeout)
    const now = new Date()
    timeout = setTimeout(refreshDay, endOfDay(now).getTime() + 1 - now.getTime())
  }

  refreshDay()
  const subscription = AppState.addEventListener('change', refreshDay)
  return () => {
    clearTimeout(timeout)
    subscription.remove()
  }
}

/** The start of the current local day. The component renders again at midnight. */
export function useToday(): Date {
  const todayMs = useSyncExternalStore(subscribeToDayChange, () => startOfToday().getTime())
  return useMemo(() => new Date(todayMs), [todayMs])
}
