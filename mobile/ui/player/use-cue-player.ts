import type { Cue } from '@/mobile/domain/playback/cues'
import { usePorts } from '@/mobile/ui/data/ports-context'
import { useAppSettings } from '@/mobile/ui/data/use-app-settings'

/** Returns a function that plays a cue's tone and haptic, each as Settings allows. */
export function useCuePlayer(): (cue: Cue) => void {
  const { cues } = usePorts()
  const { sound, haptics } = useAppSettings()

  return cue => {
    if (sound) cues.playTone(cue)
    if (haptics) cues.playHaptic(cue)
  }
}
