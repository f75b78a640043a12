import type { Cue } from '@/mobile/domain/playback/cues'

export type CuePort = {
  /** Sets up the audio session. Tones mix with other apps' audio and never stop it. */
  configureAudio(options: { playInSilentMode: boolean }): Promise<void>
  playTone(cue: Cue): void
  playHaptic(cue: Cue): void
}

export type SpeechPort = {
  /** Replaces any utterance in progress. */
  speak(text: string): void
  stop(): void
}
