import { createSpeechAdapter } from '@/mobile/adapters/speech'
import type { SpeechPort } from '@/mobile/ports/cues'
import { Platform } from 'react-native'

/** The phone speaks. The browser writes each utterance to the console. */
export function createDevSpeech(): SpeechPort {
  if (Platform.OS !== 'web') return createSpeechAdapter()
  return {
    speak: text => console.info(`[speech] ${text}`),
    stop: () => console.info('[speech] stopped'),
  }
}
