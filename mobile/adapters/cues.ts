import { mapValues } from 'es-toolkit'
import { createAudioPlayer, setAudioModeAsync } from 'expo-audio'
import { impactAsync, ImpactFeedbackStyle, notificationAsync, NotificationFeedbackType } from 'expo-haptics'

import countdownTone from '@/assets/tones/countdown.wav'
import finishTone from '@/assets/tones/finish.wav'
import restTone from '@/assets/tones/rest.wav'
import switchSidesTone from '@/assets/tones/switch_sides.wav'
import workTone from '@/assets/tones/work.wav'
import type { Cue } from '@/mobile/domain/playback/cues'
import type { CuePort } from '@/mobile/ports/cues'

const TONES: Record<Cue, number> = {
  countdown: countdownTone,
  work: workTone,
  rest: restTone,
  switch_sides: switchSidesTone,
  finish: finishTone,
}

const HAPTICS: Record<Cue, () => Promise<void>> = {
  countdown: () => impactAsync(ImpactFeedbackStyle.Medium),
  work: () => impactAsync(ImpactFeedbackStyle.Heavy),
  rest: () => impactAsync(ImpactFeedbackStyle.Soft),
  switch_sides: () => notificationAsync(NotificationFeedbackType.Warning),
  finish: () => notificationAsync(NotificationFeedbackType.Success),
}

/** Preloads one player per tone. The players live as long as the process. */
export function createCueAdapter(): CuePort {
  const players = mapValues(TONES, tone => createAudioPlayer(tone, { keepAudioSessionActive: true }))
  return {
    configureAudio: ({ playInSilentMode }) =>
      setAudioModeAsync({
        playsInSilentMode: playInSilentMode,
        interruptionMode: 'mixWithOthers',
        shouldPlayInBackground: false,
      }),
    playTone(cue) {
      void players[cue].seekTo(0).then(() => players[cue].play())
    },
    playHaptic(cue) {
      void HAPTICS[cue]()
    },
  }
}
