import { useEffect } from 'react'
import { AccessibilityInfo } from 'react-native'

import { usePorts } from '@/mobile/ui/data/ports-context'
import { useAppSettings } from '@/mobile/ui/data/use-app-settings'

/** Announces `text` to screen readers whenever it changes, and speaks it when the voice coach is on. */
export function useAnnouncement(text: string): void {
  const { speech } = usePorts()
  const { sound, voiceCoach } = useAppSettings()
  const shouldSpeak = sound && voiceCoach

  useEffect(() => AccessibilityInfo.announceForAccessibility(text), [text])

  useEffect(() => {
    if (!shouldSpeak) return
    speech.speak(text)
    return () => speech.stop()
  }, [shouldSpeak, speech, text])
}
