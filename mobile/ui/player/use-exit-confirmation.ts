import { usePreventRemove } from '@react-navigation/native'
import { useState } from 'react'

import { isTerminalStatus, type PlaybackStatus } from '@/mobile/domain/playback/playback-state'
import type { Playback } from '@/mobile/ui/player/use-playback'

type ExitConfirmation = { isAsking: boolean; askToExit: () => void; cancelExit: () => void }

/** Pauses while the question is open. The Android back button asks it too. */
export function useExitConfirmation({ dispatch }: Playback, status: PlaybackStatus): ExitConfirmation {
  const [statusBeforeAsking, setStatusBeforeAsking] = useState<PlaybackStatus | null>(null)

  function askToExit(): void {
    setStatusBeforeAsking(status)
    dispatch({ type: 'pause' })
  }

  function cancelExit(): void {
    setStatusBeforeAsking(null)
    if (statusBeforeAsking === 'running') dispatch({ type: 'resume' })
  }

  usePreventRemove(!isTerminalStatus(status), askToExit)
  return { isAsking: statusBeforeAsking !== null && !isTerminalStatus(status), askToExit, cancelExit }
}
