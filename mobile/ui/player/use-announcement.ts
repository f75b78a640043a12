import { useEffect } from 'react'

import { usePorts } from '@/mobile/ui/data/ports-context'
import { useAppSettings } from '@/mobile/ui/data/use-app-settings'
import { announceMessage } from '@/mobile/ui/ds/feedback/announcements'

/** Announces `text` to screen readers whenever it changes, and speaks it when the voice coach is on. */
export function useAnnouncement(text: string): void {
  const { speech } = usePorts()
  const { sound, voiceCoach } = useAppSettings()
  const shouldSpeak = sound && voiceCoach

  useEffect(() => announceMessage(text), [text])

  useEffect(() => {
    if (!shouldSpeak) return
    speech.speak(text)
    return () => speech.stop()
  }, [shouldSpeak, speech, text])
}
