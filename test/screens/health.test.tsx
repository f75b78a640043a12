import { expect, jest, test } from '@jest/globals'
import { act, screen } from '@testing-library/react-native'
import { Linking } from 'react-native'

import { upsertSession } from '@/mobile/db/session.dao'
import { setAppState } from '@/test/support/app-state'
import { openTab, pressButton, pressControl, renderApp } from '@/test/support/render-app'
import { createEligibleSession } from '@/test/support/session'
import { createTestApi } from '@/test/support/test-api'
import { createTestPorts, type TestPorts } from '@/test/support/test-ports'

async function openSettings(healthOverrides: Partial<TestPorts['health']> = {}) {
  const ports = await createTestPorts()
  Object.assign(ports.health, healthOverrides)
  await renderApp(ports)
  await pressButton('Settings')
  return ports.health
}

async function openUnsavedSession() {
  const { database, ports } = await createTestApi()
  await database.write(db => upsertSession(db, createEligibleSession()))
  await renderApp(ports)
  await openTab('Saved')
  await pressControl('radio', 'History')
  await pressButton(/^Core \+ Legs,/)
  return ports.health
}

test('Settings requests the permission when the user connects', async () => {
  await openSettings()
  await pressButton('Allow access')
  expect(await screen.findByText('Permission granted')).toBeOnTheScreen()
})

test('Settings leads to the health store when the permission is denied', async () => {
  const health = await openSettings({ status: 'denied' })
  await pressButton('Open Apple Health')
  expect(health.openSettingsCount).toBe(1)
})

test('Settings refreshes the permission status on return to the app', async () => {
  const health = await openSettings({ status: 'granted' })
  await screen.findByText('Permission granted')
  health.status = 'denied'
  await setAppState('active')
  expect(await screen.findByText('Permission denied')).toBeOnTheScreen()
})

test('Settings reads the status again on Retry after a failure', async () => {
  const health = await openSettings({ getStatus: () => Promise.reject(new Error('store error')) })
  await screen.findByText('Couldn’t check the permission')
  health.getStatus = async () => 'granted'
  await pressButton('Retry')
  expect(await screen.findByText('Permission granted')).toBeOnTheScreen()
})

test('a failure to open the health store is shown', async () => {
  await openSettings({ status: 'denied', openSettings: () => Promise.reject(new Error('no handler')) })
  await pressButton('Open Apple Health')
  expect(await screen.findByText('Apple Health could not be opened.')).toBeOnTheScreen()
})

test('opening an unsaved session in History neither prompts nor writes', async () => {
  const health = await openUnsavedSession()
  await screen.findByRole('button', { name: 'Save to health' })
  expect(health).toMatchObject({ promptCount: 0, writeCount: 0 })
})

test('a session saved from History is shown as saved when it is opened again', async () => {
  await openUnsavedSession()
  await pressButton('Save to health')
  await screen.findByText('Saved to health')
  await pressButton('Back')
  await pressButton(/^Core \+ Legs,/)
  expect(await screen.findByText('Saved to health')).toBeOnTheScreen()
})

test('the privacy policy link of Health Connect launches the app on the Privacy screen', async () => {
  jest.mocked(Linking.getInitialURL).mockResolvedValueOnce('freshreps://privacy')
  await renderApp()
  expect(await screen.findByText('Health is your choice')).toBeOnTheScreen()
})

test('the privacy policy link of Health Connect opens the Privacy screen in the running app', async () => {
  const addEventListener = jest.mocked(Linking.addEventListener).mockClear()
  await renderApp()
  await act(async () => addEventListener.mock.calls.forEach(([, listener]) => listener({ url: 'freshreps://privacy' })))
  expect(await screen.findByText('Health is your choice')).toBeOnTheScreen()
})
