import * as Speech from 'expo-speech'

import type { SpeechPort } from '@/mobile/ports/cues'

export function createSpeechAdapter(): SpeechPort {
  return {
    speak(text) {
      // Without stop(), the engine queues the utterance behind the one in progress.
      void Speech.stop().then(() => Speech.speak(text, { language: 'en' }))
    },
    stop() {
      void Speech.stop()
    },
  }
}
