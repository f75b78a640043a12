import { createAudioPlayer, setAudioModeAsync } from 'expo-audio'
import { impactAsync } from 'expo-haptics'
import { beforeEach, expect, test, vi } from 'vitest'

import { createCueAdapter } from '@/mobile/adapters/cues'

vi.mock('expo-audio', () => ({
  setAudioModeAsync: vi.fn(),
  createAudioPlayer: vi.fn(source => ({ source, seekTo: vi.fn(async () => undefined), play: vi.fn(), pause: vi.fn() })),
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

test('a tone plays from the start of its own preloaded player', async () => {
  createCueAdapter().playTone('rest')
  const restPlayer = findPlayer('rest.wav')
  await vi.waitFor(() => expect(restPlayer.play).toHaveBeenCalledOnce())
  expect(restPlayer.seekTo).toHaveBeenCalledExactlyOnceWith(0)
})

test('a player is paused before it seeks', () => {
  createCueAdapter().playTone('rest')
  const restPlayer = findPlayer('rest.wav')
  expect(restPlayer.pause).toHaveBeenCalledBefore(restPlayer.seekTo)
})

test('the countdown cue is a medium haptic pulse', () => {
  createCueAdapter().playHaptic('countdown')
  expect(impactAsync).toHaveBeenCalledExactlyOnceWith('medium')
})
