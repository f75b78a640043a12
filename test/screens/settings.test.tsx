import { expect, test } from '@jest/globals'
import { screen, waitFor } from '@testing-library/react-native'

import { builtInVideos } from '@/mobile/catalog/videos'
import { readAppSettings } from '@/mobile/db/settings.dao'
import { selectVideoDownloads } from '@/mobile/db/video-download.dao'
import { DEFAULT_APP_SETTINGS } from '@/mobile/domain/app-settings'
import { pressButton, pressControl, renderApp } from '@/test/support/render-app'
import { createTestApi } from '@/test/support/test-api'
import type { TestPorts } from '@/test/support/test-ports'

async function openSettings(existingPorts?: TestPorts) {
  const ports = await renderApp(existingPorts)
  await pressButton('Settings')
  return ports
}

async function openSettingsWithTwoDownloads() {
  const { api, database, ports } = await createTestApi()
  await api.downloads.start({ exerciseIds: ['squat', 'push-up'] })
  await waitFor(async () =>
    expect(await database.read(selectVideoDownloads)).toMatchObject([{ status: 'ready' }, { status: 'ready' }]),
  )
  return openSettings(ports)
}

test.each([
  ['switch', 'Sound', { sound: false }],
  ['switch', 'Haptics', { haptics: false }],
  ['switch', 'Play sounds in silent mode', { playInSilentMode: true }],
  ['switch', 'Voice coach', { voiceCoach: true }],
  ['radio', '15 s', { getReadySec: 15 }],
  ['radio', 'Downloaded only', { videoMode: 'offline' }],
])('the %s "%s" stores its setting', async (role, name, expectedChange) => {
  const ports = await openSettings()
  await pressControl(role, name)
  expect(await readAppSettings(ports.settingsStorage)).toEqual({ ...DEFAULT_APP_SETTINGS, ...expectedChange })
})

test('the options that need sound are disabled without it', async () => {
  await openSettings()
  await pressControl('switch', 'Sound')
  expect(await screen.findAllByRole('switch', { name: /^(Voice coach|Play sounds)/, disabled: true })).toHaveLength(2)
})

test('Download all states its size before any request', async () => {
  const ports = await openSettings()
  expect(await screen.findByText(new RegExp(`^${builtInVideos.length} videos · [\\d.]+ [KM]B$`))).toBeOnTheScreen()
  expect(ports.videoStorage.requestedUrls).toEqual([])
})

test('Download all can be cancelled', async () => {
  const ports = await openSettings()
  ports.videoStorage.state.fault = 'stall'
  await pressButton('Download all')
  await pressButton('Cancel download')
  await screen.findByRole('button', { name: 'Download all' })
  expect(ports.videoStorage.stalledDownloads.size).toBe(0)
})

test('storage used adds up the downloaded files', async () => {
  await openSettingsWithTwoDownloads()
  expect(await screen.findByText('2 videos · 200 KB')).toBeOnTheScreen()
})

test('deleting all downloads frees the storage', async () => {
  const ports = await openSettingsWithTwoDownloads()
  await pressButton('Delete all downloads')
  await pressButton('Delete all')
  await screen.findByText('No downloads')
  expect(ports.videoStorage.files.size).toBe(0)
})

test('declining the confirmation keeps the downloads', async () => {
  const ports = await openSettingsWithTwoDownloads()
  await pressButton('Delete all downloads')
  await pressButton('Keep them')
  expect(ports.videoStorage.files.size).toBe(2)
})

test('an excluded exercise can be included again', async () => {
  const { api, ports } = await createTestApi()
  await api.exercises.setExcluded({ exerciseId: 'squat', isExcluded: true })
  await openSettings(ports)
  await pressButton('Excluded exercises')
  await pressButton('Include Squat')
  expect(await screen.findByText('Nothing excluded')).toBeOnTheScreen()
})

test('the privacy page says that the app is not medical advice', async () => {
  await openSettings()
  await pressButton('Privacy and licences')
  expect(await screen.findByText(/is not medical advice/)).toBeOnTheScreen()
})
