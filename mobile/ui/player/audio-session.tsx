import { useEffect } from 'react'

import { usePorts } from '@/mobile/ui/data/ports-context'
import { useAppSettings } from '@/mobile/ui/data/use-app-settings'

/** Applies `playInSilentMode` from launch: `configureAudio` is asynchronous, and a tone can be due as the Player mounts. */
export function AudioSession(): null {
  const { cues } = usePorts()
  const { playInSilentMode } = useAppSettings()
  useEffect(() => void cues.configureAudio({ playInSilentMode }), [cues, playInSilentMode])
  return null
}
