import type { VideoPlayerStatus } from 'expo-video'
import { useCallback, useEffect, useState } from 'react'

/** A server that hangs raises no player error for a minute or more. */
export const LOAD_TIMEOUT_MS = 3000
export const RETRY_INTERVAL_MS = 10_000

/** `buffering` is a wait for data after the first frame. */
type ClipPhase = 'loading' | 'ready' | 'buffering' | 'unavailable'

type ClipLoading = {
  phase: ClipPhase
  /** Increases when the player must be created again. */
  attempt: number
  onStatusChange(status: VideoPlayerStatus): void
}

/** Tracks whether a clip can be shown, with a timeout and retries while it is visible. */
export function useClipLoading(isVisible: boolean): ClipLoading {
  const [phase, setPhase] = useState<ClipPhase>('loading')
  const [attempt, setAttempt] = useState(0)
  const [wasVisible, setWasVisible] = useState(isVisible)

  if (isVisible !== wasVisible) {
    setWasVisible(isVisible)
    // The network may have returned since the preload failed or hung.
    if (isVisible && phase !== 'ready') {
      setPhase('loading')
      setAttempt(attempt + 1)
    }
  }

  useEffect(() => {
    if (!isVisible || phase === 'ready') return
    const timeout =
      phase === 'unavailable'
        ? setTimeout(() => setAttempt(attempt + 1), RETRY_INTERVAL_MS)
        : setTimeout(() => setPhase('unavailable'), LOAD_TIMEOUT_MS)
    return () => clearTimeout(timeout)
  }, [isVisible, phase, attempt])

  const onStatusChange = useCallback(
    (status: VideoPlayerStatus) => setPhase(current => getNextPhase(current, status)),
    [],
  )

  return { phase, attempt, onStatusChange }
}

function getNextPhase(phase: ClipPhase, status: VideoPlayerStatus): ClipPhase {
  if (status === 'readyToPlay') return 'ready'
  if (status === 'error') return 'unavailable'
  return status === 'loading' && phase === 'ready' ? 'buffering' : phase
}
