import { mapValues } from 'es-toolkit'
import { type AudioPlayer, createAudioPlayer, setAudioModeAsync } from 'expo-audio'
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

function configureAudio({ playInSilentMode }: { playInSilentMode: boolean }): Promise<void> {
  return setAudioModeAsync({
    playsInSilentMode: playInSilentMode,
    interruptionMode: 'mixWithOthers',
    shouldPlayInBackground: false,
  })
}

function rewindPlayer(player: AudioPlayer): Promise<void> {
  // On Android, seeking restarts an ended player that is not paused, and only `play` checks the ringer mode.
  player.pause()
  return player.seekTo(0)
}

/** The player rewinds as soon as it ends. A `play` that followed a seek would wait for the render of the next step. */
function createTonePlayer(tone: number): AudioPlayer {
  const player = createAudioPlayer(tone, { keepAudioSessionActive: true })
  player.addListener('playbackStatusUpdate', ({ didJustFinish }) => {
    if (didJustFinish) void rewindPlayer(player)
  })
  return player
}

/** Configures the audio session and preloads one player per tone. The players live as long as the process. */
export function createCueAdapter(): CuePort {
  // The default iOS category stops other apps' audio, and the stored setting is not loaded yet.
  void configureAudio({ playInSilentMode: false })
  const players = mapValues(TONES, createTonePlayer)
  return {
    configureAudio,
    playTone(cue) {
      const player = players[cue]
      if (player.currentTime === 0) player.play()
      else void rewindPlayer(player).then(() => player.play())
    },
    playHaptic(cue) {
      void HAPTICS[cue]()
    },
  }
}
