import { afterEach, beforeEach, describe, expect, jest, test } from '@jest/globals'
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native'
import type { VideoPlayerStatus } from 'expo-video'

import { builtInExercises } from '@/mobile/catalog'
import { writeAppSettings } from '@/mobile/db/settings.dao'
import { DEFAULT_APP_SETTINGS, type VideoMode } from '@/mobile/domain/app-settings'
import { splitCues } from '@/mobile/domain/exercise'
import { LOAD_TIMEOUT_MS, RETRY_INTERVAL_MS } from '@/mobile/ui/video/use-clip-loading'
import { setAppState } from '@/test/support/app-state'
import { videoPlayers } from '@/test/support/expo-video-mock'
import { openTab, pressButton, renderApp } from '@/test/support/render-app'
import { createTestPorts } from '@/test/support/test-ports'

const UNAVAILABLE_MESSAGE = 'Video unavailable offline'
const [SQUAT_CUE] = splitCues(builtInExercises.find(exercise => exercise.id === 'squat')!)

type Player = (typeof videoPlayers)[number]

async function renderAppInMode(videoMode: VideoMode) {
  const ports = await createTestPorts()
  await writeAppSettings(ports.settingsStorage, { ...DEFAULT_APP_SETTINGS, videoMode, getReadySec: 0 })
  return renderApp(ports)
}

async function openSquatDetail(videoMode: VideoMode) {
  const ports = await renderAppInMode(videoMode)
  await openTab('Exercises')
  await act(async () => fireEvent.changeText(screen.getByLabelText('Search exercises'), 'squat'))
  await pressButton('Squat')
  return ports
}

async function waitForPlayer(index: number) {
  await waitFor(() => expect(videoPlayers[index]).toBeDefined())
  return videoPlayers[index]
}

/** Starts a generated workout and returns the players of its first two exercises. */
async function startWorkout() {
  await renderAppInMode('stream')
  await pressButton('Generate')
  const firstStepLabel = (await screen.findByRole('button', { name: /^Step 1,/ })).props.accessibilityLabel
  const { videoKey } = builtInExercises.find(({ name }) => firstStepLabel.startsWith(`Step 1, ${name},`))!
  await pressButton('Start')
  await waitForPlayer(1)
  const current = videoPlayers.find(player => player.uri.endsWith(`/${videoKey}.mp4`))!
  return { current, next: videoPlayers.find(player => player !== current)! }
}

const setStatus = (player: Player, status: VideoPlayerStatus) => act(async () => player.setStatus(status))
const advanceTime = (durationMs: number) => act(() => jest.advanceTimersByTimeAsync(durationMs))

beforeEach(() => {
  videoPlayers.length = 0
  jest.useFakeTimers()
})
afterEach(() => void jest.useRealTimers())

describe('video modes', () => {
  test('stream plays the hosted clip muted, looping and mixed with other audio', async () => {
    await openSquatDetail('stream')
    await setStatus(await waitForPlayer(0), 'readyToPlay')
    expect(videoPlayers).toMatchObject([
      {
        uri: 'https://videos.example/squat.mp4',
        playing: true,
        muted: true,
        loop: true,
        audioMixingMode: 'mixWithOthers',
      },
    ])
  })

  test('stream prefers a downloaded file', async () => {
    await openSquatDetail('stream')
    await pressButton('Download video')
    expect((await waitForPlayer(1)).uri).toBe('file:///videos/squat.mp4')
  })

  test('downloaded only plays a clip as soon as it is downloaded', async () => {
    await openSquatDetail('offline')
    await pressButton('Download video')
    expect((await waitForPlayer(0)).uri).toBe('file:///videos/squat.mp4')
  })

  test.each(['offline', 'off'] as const)('%s shows the cues in the Player and loads no clip', async videoMode => {
    await openSquatDetail(videoMode)
    await pressButton('Try it')
    await waitFor(() => expect(screen.getAllByText(SQUAT_CUE)).not.toEqual([]))
    expect(videoPlayers).toEqual([])
  })

  test('off ignores a downloaded file', async () => {
    await openSquatDetail('off')
    await pressButton('Download video')
    await screen.findByText('Available offline')
    expect(videoPlayers).toEqual([])
  })
})

describe('an unavailable stream', () => {
  test('is reported on a player error', async () => {
    await openSquatDetail('stream')
    await setStatus(await waitForPlayer(0), 'error')
    expect(screen.getByText(UNAVAILABLE_MESSAGE)).toBeOnTheScreen()
  })

  test('is reported when it stalls after its first frame', async () => {
    await openSquatDetail('stream')
    const player = await waitForPlayer(0)
    await setStatus(player, 'readyToPlay')
    await setStatus(player, 'loading')
    await advanceTime(LOAD_TIMEOUT_MS)
    expect(screen.getByText(UNAVAILABLE_MESSAGE)).toBeOnTheScreen()
  })

  test('plays when it loads after the timeout', async () => {
    await openSquatDetail('stream')
    const player = await waitForPlayer(0)
    await advanceTime(LOAD_TIMEOUT_MS)
    await screen.findByText(UNAVAILABLE_MESSAGE)
    await setStatus(player, 'readyToPlay')
    expect(screen.queryByText(UNAVAILABLE_MESSAGE)).not.toBeOnTheScreen()
  })

  test('is retried while it is on screen', async () => {
    await openSquatDetail('stream')
    await setStatus(await waitForPlayer(0), 'error')
    await advanceTime(RETRY_INTERVAL_MS)
    expect(videoPlayers).toMatchObject([{ isReleased: true }, { isReleased: false }])
  })
})

describe('the Player', () => {
  test('preloads the next clip without playing it', async () => {
    const { next } = await startWorkout()
    await setStatus(next, 'readyToPlay')
    expect(next.playing).toBe(false)
  })

  test('plays the preloaded clip and releases the previous one at a transition', async () => {
    const { current, next } = await startWorkout()
    await setStatus(next, 'readyToPlay')
    await pressButton('Skip')
    expect([current, next]).toMatchObject([{ isReleased: true }, { playing: true }])
  })

  test('loads a clip again when its preload failed', async () => {
    const { next } = await startWorkout()
    await setStatus(next, 'error')
    await pressButton('Skip')
    expect(videoPlayers.filter(player => player.uri === next.uri)).toHaveLength(2)
  })

  test('pauses the clip with the workout', async () => {
    const { current } = await startWorkout()
    await setStatus(current, 'readyToPlay')
    await pressButton('Pause')
    expect(current.playing).toBe(false)
  })
})

describe('the detail', () => {
  test('pauses its clip while the Player covers it', async () => {
    await openSquatDetail('stream')
    const player = await waitForPlayer(0)
    await setStatus(player, 'readyToPlay')
    await pressButton('Try it')
    expect(player.playing).toBe(false)
  })

  test('resumes its clip after the background', async () => {
    await openSquatDetail('stream')
    const player = await waitForPlayer(0)
    await setStatus(player, 'readyToPlay')
    await setAppState('background')
    player.pause()
    await setAppState('active')
    expect(player.playing).toBe(true)
  })

  test('deletes a download', async () => {
    const ports = await openSquatDetail('stream')
    await pressButton('Download video')
    await pressButton('Delete download')
    await screen.findByRole('button', { name: 'Download video' })
    expect(ports.videoStorage.files.size).toBe(0)
  })
})
