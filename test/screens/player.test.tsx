import { afterEach, expect, jest, test } from '@jest/globals'
import { act, screen } from '@testing-library/react-native'
import { useKeepAwake } from 'expo-keep-awake'
import { AccessibilityInfo, Platform, BackHandler } from 'react-native'
import { ScreenStackItem } from 'react-native-screens'

import { DEFAULT_APP_SETTINGS } from '@/mobile/domain/app-settings'
import { setAppState } from '@/test/support/app-state'
import { createRoutine, createSteps } from '@/test/support/factories'
import { advanceSeconds, installFakeTimers } from '@/test/support/fake-timers'
import { pressButton, renderApp } from '@/test/support/render-app'
import { createTestApi, failWrites } from '@/test/support/test-api'

const steps = createSteps(['squat', 10], [null, 5], ['side-plank', 10])

async function startWorkout(settings = {}) {
  const { api, ports } = await createTestApi()
  await api.settings.set({ ...DEFAULT_APP_SETTINGS, getReadySec: 0, videoMode: 'off', ...settings })
  await api.generator.storeDraft(createRoutine({ steps }))
  await renderApp(ports)
  await pressButton('Open last workout')
  installFakeTimers()
  await pressButton('Start')
  return ports
}

function selectSessions(ports) {
  return (
    ports.sqlite.exec('SELECT active_sec, completed_steps, skipped_steps, is_finished FROM sessions')[0]?.values ?? []
  )
}

afterEach(() => {
  jest.useRealTimers()
  jest.clearAllMocks()
})

test('a get-ready countdown shows the first exercise', async () => {
  await startWorkout({ getReadySec: 10 })
  expect(screen.getByText('Get ready for')).toBeOnTheScreen()
  expect(screen.getByLabelText('Step 1 of 2, 25 seconds left in total')).toBeOnTheScreen()
})

test('a rest shows the coming exercise', async () => {
  await startWorkout()
  await advanceSeconds(11)
  expect(screen.getByText('Rest · Get ready for')).toBeOnTheScreen()
  expect(screen.getByRole('heading', { name: 'Side Plank' })).toBeOnTheScreen()
})

test('each cue plays a tone and a haptic', async () => {
  const { cues } = await startWorkout()
  await advanceSeconds(25)
  expect(cues.tones).toEqual(['work', 'countdown', 'rest', 'countdown', 'work', 'switch_sides', 'countdown', 'finish'])
  expect(cues.haptics).toEqual(cues.tones)
})

test('Mute silences the tones and keeps the haptics', async () => {
  const { cues } = await startWorkout()
  await pressButton('Mute')
  await advanceSeconds(10)
  expect([cues.tones, cues.haptics]).toEqual([['work'], ['work', 'countdown', 'rest']])
})

test('haptics follow Settings', async () => {
  const { cues } = await startWorkout({ haptics: false })
  await advanceSeconds(10)
  expect(cues.haptics).toEqual([])
})

test('tones respect the silent switch by default', async () => {
  const { cues } = await startWorkout()
  expect(cues.audioConfigurations).toEqual([{ playInSilentMode: false }])
})

test('the screen stays awake while paused', async () => {
  await startWorkout()
  jest.mocked(useKeepAwake).mockClear()
  await pressButton('Pause')
  expect(useKeepAwake).toHaveBeenCalled()
})

test('going to the background pauses', async () => {
  await startWorkout()
  await setAppState('background')
  await advanceSeconds(3)
  expect(screen.getByLabelText('10 seconds left')).toBeOnTheScreen()
})

test('an overlay such as Control Center does not pause', async () => {
  await startWorkout()
  await setAppState('inactive')
  await advanceSeconds(3)
  expect(screen.getByLabelText('7 seconds left')).toBeOnTheScreen()
})

const ANNOUNCEMENTS = [
  'Squat, 10 seconds.',
  'Rest. Next: Side Plank.',
  'Side Plank, 10 seconds.',
  'Switch sides.',
  'Workout complete.',
]

test('each step is announced to screen readers', async () => {
  await startWorkout()
  await advanceSeconds(25)
  const method = Platform.OS === 'ios' ? 'announceForAccessibilityWithOptions' : 'announceForAccessibility'
  const announcements = jest.mocked(AccessibilityInfo[method]).mock.calls.map(([message]) => message)
  expect(announcements.slice(0, ANNOUNCEMENTS.length)).toEqual(ANNOUNCEMENTS)
})

test.each([
  [true, ANNOUNCEMENTS],
  [false, []],
])('with voiceCoach %s the coach says %j', async (voiceCoach, expectedUtterances) => {
  const { speech } = await startWorkout({ voiceCoach })
  await advanceSeconds(25)
  expect(speech.utterances).toEqual(expectedUtterances)
})

test('the clock stops while Exit asks, and continues on "Keep going"', async () => {
  await startWorkout()
  await pressButton('Exit')
  await advanceSeconds(5)
  await pressButton('Keep going')
  await advanceSeconds(1)
  expect(screen.getByLabelText('9 seconds left')).toBeOnTheScreen()
})

test('the Android back button asks like Exit', async () => {
  const addBackListener = jest.spyOn(BackHandler, 'addEventListener')
  await startWorkout()
  await act(async () => addBackListener.mock.calls.findLast(([, handleBackPress]) => handleBackPress()))
  expect(screen.getByText('End workout?')).toBeOnTheScreen()
})

test('the iOS back swipe is off', async () => {
  await startWorkout()
  expect(screen.UNSAFE_getAllByType(ScreenStackItem).at(-1).props.gestureEnabled).toBe(false)
})

test('exiting stores a partial session', async () => {
  const ports = await startWorkout()
  await advanceSeconds(12)
  await pressButton('Exit')
  await pressButton('End workout')
  await screen.findByText('Workout ended')
  expect(selectSessions(ports)).toEqual([[12, 1, 0, 0]])
})

test('skipping the last step finishes and stores the skip', async () => {
  const ports = await startWorkout()
  await advanceSeconds(16)
  await pressButton('Skip')
  await screen.findByText('Workout complete')
  expect(selectSessions(ports)).toEqual([[16, 1, 1, 1]])
})

test('a session that failed to store can be stored again', async () => {
  const ports = await startWorkout()
  const endFault = failWrites(ports, 'sessions')
  await advanceSeconds(25)
  await screen.findByText(/could not be added to your history/)
  endFault()
  await pressButton('Try again')
  expect(selectSessions(ports)).toEqual([[25, 2, 0, 1]])
})

test('leaving the summary of a session that failed to store asks first', async () => {
  failWrites(await startWorkout(), 'sessions')
  await advanceSeconds(25)
  await screen.findByText(/could not be added to your history/)
  await pressButton('Done')
  expect(screen.getByText('Leave without saving?')).toBeOnTheScreen()
})

test('End after a kill stores the session up to the last transition', async () => {
  const ports = await startWorkout()
  await advanceSeconds(17)
  screen.unmount()
  jest.useRealTimers()
  await renderApp(ports)
  await pressButton('End')
  await screen.findByText('Workout ended')
  expect(selectSessions(ports)).toEqual([[15, 1, 0, 0]])
})

test('Resume after a kill continues from the last pause', async () => {
  const ports = await startWorkout()
  await advanceSeconds(4)
  await pressButton('Pause')
  screen.unmount()
  jest.useRealTimers()
  await renderApp(ports)
  installFakeTimers()
  await pressButton('Resume')
  expect(screen.getByLabelText('6 seconds left')).toBeOnTheScreen()
})
