import { createAudioPlayer, setAudioModeAsync } from 'expo-audio'
import { impactAsync } from 'expo-haptics'
import { beforeEach, expect, test, vi } from 'vitest'

import { createCueAdapter } from '@/mobile/adapters/cues'

vi.mock('expo-audio', () => ({
  setAudioModeAsync: vi.fn(),
  createAudioPlayer: vi.fn(source => ({
    source,
    currentTime: 0,
    addListener: vi.fn(),
    seekTo: vi.fn(async () => undefined),
    play: vi.fn(),
    pause: vi.fn(),
  })),
}))
vi.mock('expo-haptics', () => ({ impactAsync: vi.fn(), ImpactFeedbackStyle: { Medium: 'medium' } }))

beforeEach(() => vi.clearAllMocks())

function findPlayer(fileName) {
  const players = vi.mocked(createAudioPlayer).mock.results.map(result => result.value)
  return players.find(player => player.source.endsWith(`/${fileName}`))
}

test('the audio session mixes with music from launch', () => {
  createCueAdapter()
  expect(setAudioModeAsync).toHaveBeenCalledExactlyOnceWith(
    expect.objectContaining({ interruptionMode: 'mixWithOthers' }),
  )
})

test.each([false, true])('tones mix with music when playInSilentMode is %s', async playInSilentMode => {
  await createCueAdapter().configureAudio({ playInSilentMode })
  expect(setAudioModeAsync).toHaveBeenLastCalledWith({
    playsInSilentMode: playInSilentMode,
    interruptionMode: 'mixWithOthers',
    shouldPlayInBackground: false,
  })
})

function finishPlayback(player) {
  const [[, onStatusUpdate]] = player.addListener.mock.calls
  onStatusUpdate({ didJustFinish: true })
}

test('a tone plays on its own preloaded player without waiting for a seek', () => {
  createCueAdapter().playTone('rest')
  expect(findPlayer('rest.wav').play).toHaveBeenCalledOnce()
})

test('a player rewinds when its tone ends', () => {
  createCueAdapter()
  const restPlayer = findPlayer('rest.wav')
  finishPlayback(restPlayer)
  expect(restPlayer.seekTo).toHaveBeenCalledExactlyOnceWith(0)
})

test('a tone that is still playing starts again', async () => {
  const cues = createCueAdapter()
  const restPlayer = findPlayer('rest.wav')
  restPlayer.currentTime = 0.1
  cues.playTone('rest')
  await vi.waitFor(() => expect(restPlayer.play).toHaveBeenCalledOnce())
  expect(restPlayer.seekTo).toHaveBeenCalledExactlyOnceWith(0)
})

test('a player is paused before it seeks', () => {
  createCueAdapter()
  const restPlayer = findPlayer('rest.wav')
  finishPlayback(restPlayer)
  expect(restPlayer.pause).toHaveBeenCalledBefore(restPlayer.seekTo)
})

test('the countdown cue is a medium haptic pulse', () => {
  createCueAdapter().playHaptic('countdown')
  expect(impactAsync).toHaveBeenCalledExactlyOnceWith('medium')
})
