import { expect, test } from 'vitest'

import { DEFAULT_APP_SETTINGS } from '@/mobile/domain/app-settings'
import { createTestApi } from '@/test/support/test-api'

test('silent-mode sound and the voice coach are off by default', async () => {
  const { api } = await createTestApi()
  expect(await api.settings.get()).toMatchObject({ playInSilentMode: false, voiceCoach: false, getReadySec: 5 })
})

test('settings survive a restart', async () => {
  const { api, ports } = await createTestApi()
  await api.settings.set({ ...DEFAULT_APP_SETTINGS, videoMode: 'off' })
  const restarted = await createTestApi(ports)
  expect((await restarted.api.settings.get()).videoMode).toBe('off')
})

test('a setting that the stored value lacks takes its default', async () => {
  const { api, ports } = await createTestApi()
  await ports.settingsStorage.setItem('app-settings', '{"sound":false}')
  expect(await api.settings.get()).toEqual({ ...DEFAULT_APP_SETTINGS, sound: false })
})
