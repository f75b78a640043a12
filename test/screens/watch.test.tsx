import { afterEach, describe, expect, jest, test } from '@jest/globals'
import { act, screen } from '@testing-library/react-native'

import type { WatchConnection } from '@/dev/stand-ins/simulated-watch/state'
import { DEFAULT_APP_SETTINGS } from '@/mobile/domain/app-settings'
import { setAppState } from '@/test/support/app-state'
import { createRoutine, createSteps } from '@/test/support/factories'
import { advanceSeconds, installFakeTimers } from '@/test/support/fake-timers'
import { openTab, pressButton, renderApp } from '@/test/support/render-app'
import { createTestApi } from '@/test/support/test-api'
import type { TestPorts } from '@/test/support/test-ports'

const WORKOUT_SEC = 25
const steps = createSteps(['squat', 10], [null, 5], ['side-plank', 10])

async function launchApp(connection: WatchConnection = 'reachable') {
  const { api, ports } = await createTestApi()
  await api.settings.set({ ...DEFAULT_APP_SETTINGS, getReadySec: 0, videoMode: 'off' })
  await api.generator.storeDraft(createRoutine({ steps }))
  ports.health.status = 'granted'
  ports.watch.setConnection(connection)
  await renderApp(ports)
  installFakeTimers()
  return ports
}

async function startOnPhone(connection?: WatchConnection) {
  const ports = await launchApp(connection)
  await pressButton('Open last workout')
  await pressButton('Start')
  await advanceSeconds(1)
  return ports
}

async function runOnWatch(action: () => void) {
  await act(async () => action())
}

function getWatchSnapshot({ watch }: TestPorts) {
  const { screen: watchScreen } = watch.store.getState()
  return watchScreen.name === 'playing' ? watchScreen.workout.snapshot : null
}

function countHealthWrites({ health, watch }: TestPorts) {
  return { phone: health.writeCount, watch: watch.store.getState().savedWorkoutIds.length }
}

function selectSessions({ sqlite }: TestPorts) {
  return sqlite.exec('SELECT active_sec, avg_hr, kcal, health_saved FROM sessions')[0]?.values ?? []
}

afterEach(() => {
  jest.useRealTimers()
  jest.clearAllMocks()
})

test('a deleted routine is no longer offered on the watch', async () => {
  const { api, ports } = await createTestApi()
  await api.routines.save(createRoutine({ name: 'Leg day', steps }))
  const setRoutine = jest.spyOn(ports.watch, 'setRoutine')
  await renderApp(ports)
  await openTab('Saved')
  await pressButton('Leg day')
  await pressButton('Back')
  await pressButton(/ for Leg day$/)
  await pressButton('Delete')
  await pressButton('Delete')
  await screen.findByText('No saved routines yet')
  expect(setRoutine.mock.calls.slice(-2)).toEqual([[expect.objectContaining({ title: 'Leg day' })], [null]])
})

describe('a workout started on the phone', () => {
  test('shows the live heart rate and calories', async () => {
    await startOnPhone()
    await advanceSeconds(8)
    expect(screen.getByLabelText('Heart rate 141 bpm')).toBeOnTheScreen()
    expect(screen.getByLabelText('Active calories 1 kcal')).toBeOnTheScreen()
  })

  test('ends with the watch’s measurements and its one health entry', async () => {
    const ports = await startOnPhone()
    await advanceSeconds(WORKOUT_SEC)
    expect(await screen.findByText('Saved to health')).toBeOnTheScreen()
    expect(screen.getByLabelText('Average bpm 127')).toBeOnTheScreen()
    expect(screen.getByLabelText('Active kcal 4')).toBeOnTheScreen()
    expect(countHealthWrites(ports)).toEqual({ phone: 0, watch: 1 })
  })

  test('plays each cue once', async () => {
    const { cues } = await startOnPhone()
    await advanceSeconds(WORKOUT_SEC)
    expect(cues.tones).toEqual([
      'work',
      'countdown',
      'rest',
      'countdown',
      'work',
      'switch_sides',
      'countdown',
      'finish',
    ])
  })

  test('sends pause and skip to the watch', async () => {
    const ports = await startOnPhone()
    await pressButton('Pause')
    await pressButton('Skip')
    expect(getWatchSnapshot(ports)).toMatchObject({ status: 'paused', position: { stepIndex: 2, skippedIndexes: [0] } })
  })

  test('follows pause and skip on the watch', async () => {
    const { watch } = await startOnPhone()
    await runOnWatch(() => watch.app.control('pause'))
    await runOnWatch(() => watch.app.control('skip'))
    expect(screen.getByRole('button', { name: 'Resume' })).toBeOnTheScreen()
    expect(screen.getByLabelText(/^Step 2 of 2/)).toBeOnTheScreen()
  })

  test('ends on the watch when the phone exits', async () => {
    const ports = await startOnPhone()
    await pressButton('Exit')
    await pressButton('End workout')
    expect(ports.watch.store.getState().screen.name).toBe('summary')
  })

  test('ends on the phone when the watch exits', async () => {
    const { watch } = await startOnPhone()
    await runOnWatch(() => watch.app.control('exit'))
    expect(await screen.findByText('Too short to save to health')).toBeOnTheScreen()
  })

  test('keeps running in the background', async () => {
    const ports = await startOnPhone()
    await setAppState('background')
    await advanceSeconds(3)
    expect(getWatchSnapshot(ports)).toMatchObject({ status: 'running', position: { stepElapsedMs: 4000 } })
  })

  test('catches up after the phone has slept out of the watch’s reach', async () => {
    const { watch } = await startOnPhone()
    watch.setConnection('unreachable')
    await setAppState('background')
    jest.setSystemTime(Date.now() + 16_000)
    await setAppState('active')
    expect(screen.getByLabelText('Step 2 of 2, 8 seconds left in total')).toBeOnTheScreen()
  })

  test('is written by the phone when the watch fails to save it', async () => {
    const ports = await startOnPhone()
    ports.watch.store.setState({ healthMode: 'failing' })
    await advanceSeconds(WORKOUT_SEC)
    expect(await screen.findByText('Saved to health')).toBeOnTheScreen()
    expect(countHealthWrites(ports)).toEqual({ phone: 1, watch: 0 })
  })

  test('continues, and is written by the phone, when the watch is interrupted', async () => {
    const ports = await startOnPhone()
    await runOnWatch(ports.watch.app.interrupt)
    expect(screen.getByText('Watch stopped tracking')).toBeOnTheScreen()
    await advanceSeconds(WORKOUT_SEC)
    await screen.findByText('Saved to health')
    expect(countHealthWrites(ports)).toEqual({ phone: 1, watch: 0 })
  })
})

describe('a silent watch', () => {
  test('joins when it answers late', async () => {
    const ports = await startOnPhone('silent')
    await advanceSeconds(5)
    expect(screen.getByText('Watch not connected')).toBeOnTheScreen()
    await runOnWatch(() => ports.watch.setConnection('reachable'))
    expect(getWatchSnapshot(ports)).toMatchObject({ healthWriter: 'watch', position: { stepElapsedMs: 6000 } })
  })

  test('adds no health entry when it answers after the workout', async () => {
    const ports = await startOnPhone('silent')
    await advanceSeconds(WORKOUT_SEC)
    await screen.findByText('Saved to health')
    await runOnWatch(() => ports.watch.setConnection('reachable'))
    expect(countHealthWrites(ports)).toEqual({ phone: 1, watch: 0 })
    expect(selectSessions(ports)).toEqual([[WORKOUT_SEC, null, null, 1]])
  })
})

test('a pause made out of reach reaches the watch on reconnection', async () => {
  const ports = await startOnPhone()
  ports.watch.setConnection('unreachable')
  await pressButton('Pause')
  await runOnWatch(() => ports.watch.setConnection('reachable'))
  await advanceSeconds(1)
  expect(getWatchSnapshot(ports)).toMatchObject({ status: 'paused', position: { stepElapsedMs: 1000 } })
})

test('a workout that the watch played alone and failed to save is stored and written by the phone', async () => {
  const ports = await launchApp()
  ports.watch.store.setState({ connection: 'unreachable', healthMode: 'failing' })
  await runOnWatch(ports.watch.app.start)
  await advanceSeconds(WORKOUT_SEC)
  await runOnWatch(() => ports.watch.setConnection('reachable'))
  await advanceSeconds(1)
  expect(selectSessions(ports)).toEqual([[WORKOUT_SEC, 127, 4, 1]])
  expect(countHealthWrites(ports)).toEqual({ phone: 1, watch: 0 })
})

describe('after the app was killed', () => {
  test('the Player reopens at the watch’s position, without the resume prompt', async () => {
    const ports = await startOnPhone()
    screen.unmount()
    await advanceSeconds(15)
    await renderApp(ports)
    await advanceSeconds(1)
    expect(await screen.findByLabelText(/^Step 2 of 2/)).toBeOnTheScreen()
    expect(screen.queryByText('Pick up where you left off?')).toBeNull()
  })

  test('the result of a finished workout is stored once, without the resume prompt', async () => {
    const ports = await startOnPhone()
    screen.unmount()
    await advanceSeconds(WORKOUT_SEC)
    await renderApp(ports)
    await advanceSeconds(1)
    expect(selectSessions(ports)).toEqual([[WORKOUT_SEC, 127, 4, 1]])
    expect(screen.queryByText('Pick up where you left off?')).toBeNull()
  })
})
