import { afterEach, expect, jest, test } from '@jest/globals'
import { NavigationContainer } from '@react-navigation/native'
import { QueryClientProvider } from '@tanstack/react-query'
import { act, render, screen } from '@testing-library/react-native'
import { eq } from 'drizzle-orm'

import { sessions } from '@/mobile/db/schema'
import { upsertSession } from '@/mobile/db/session.dao'
import type { Session } from '@/mobile/domain/session'
import { TRPCProvider } from '@/mobile/ui/data/api'
import { PortsContext } from '@/mobile/ui/data/ports-context'
import { HealthSaveStatus } from '@/mobile/ui/health/health-save-status'
import { startApp } from '@/mobile/ui/root/start-app'
import { setAppState } from '@/test/support/app-state'
import { installFakeTimers } from '@/test/support/fake-timers'
import { pressButton } from '@/test/support/render-app'
import { createEligibleSession } from '@/test/support/session'
import { createTestApi } from '@/test/support/test-api'
import type { TestPorts } from '@/test/support/test-ports'

const DENIED_MESSAGE = 'Not saved — enable in Settings'

/** Stores a session and renders its status as the summary does. */
async function renderStatus(options: { session?: Partial<Session>; health?: Partial<TestPorts['health']> } = {}) {
  const { database, ports } = await createTestApi()
  const health = Object.assign(ports.health, options.health)
  const session = createEligibleSession(options.session)
  await database.write(db => upsertSession(db, session))

  const { queryClient, trpcClient } = await startApp(ports)
  render(<HealthSaveStatus session={session} shouldAutoSave />, {
    wrapper: ({ children }) => (
      <PortsContext value={ports}>
        <QueryClientProvider client={queryClient}>
          <TRPCProvider trpcClient={trpcClient} queryClient={queryClient}>
            <NavigationContainer>{children}</NavigationContainer>
          </TRPCProvider>
        </QueryClientProvider>
      </PortsContext>
    ),
  })

  async function updateSession(changes: Partial<Session>) {
    await database.write(db => db.update(sessions).set(changes).where(eq(sessions.id, session.id)))
    screen.rerender(<HealthSaveStatus session={{ ...session, ...changes }} shouldAutoSave />)
  }
  return { health, updateSession }
}

const neverResolve = () => new Promise<never>(() => undefined)

afterEach(() => {
  jest.useRealTimers()
})

test('the first summary requests the permission and saves the workout once', async () => {
  const { health } = await renderStatus()
  expect(await screen.findByText('Saved to health')).toBeOnTheScreen()
  expect(health).toMatchObject({ promptCount: 1, writeCount: 1 })
})

test('a pending write shows that it is saving', async () => {
  await renderStatus({ health: { beforeWrite: neverResolve } })
  expect(await screen.findByText('Saving to health…')).toBeOnTheScreen()
})

test('denying the prompt shows how to enable the permission', async () => {
  const { health } = await renderStatus({ health: { promptAnswer: 'denied' } })
  expect(await screen.findByText(DENIED_MESSAGE)).toBeOnTheScreen()
  await pressButton('Open settings')
  expect(health.openSettingsCount).toBe(1)
})

test('the workout is saved when the user returns with the permission granted', async () => {
  const { health } = await renderStatus({ health: { status: 'denied' } })
  await screen.findByText(DENIED_MESSAGE)
  health.status = 'granted'
  await setAppState('active')
  expect(await screen.findByText('Saved to health')).toBeOnTheScreen()
})

test('a session under one minute is reported as too short, without a prompt', async () => {
  const { health } = await renderStatus({ session: { isFinished: false, activeSec: 59 } })
  expect(await screen.findByText('Too short to save to health')).toBeOnTheScreen()
  expect(health.promptCount).toBe(0)
})

test('a device without a health store says so', async () => {
  await renderStatus({ health: { status: 'unavailable' } })
  expect(await screen.findByText('Health is not available on this device')).toBeOnTheScreen()
})

test('Retry saves the workout after a failed write', async () => {
  const { health } = await renderStatus({ health: { beforeWrite: () => Promise.reject(new Error('store error')) } })
  await screen.findByText('Couldn’t save to health')
  health.beforeWrite = async () => undefined
  await pressButton('Retry')
  expect(await screen.findByText('Saved to health')).toBeOnTheScreen()
})

test.each(['getStatus', 'saveWorkout'])('a hung %s call times out into the failed state', async method => {
  installFakeTimers()
  await renderStatus({ health: { [method]: neverResolve } })
  await act(() => jest.advanceTimersByTimeAsync(10_000))
  expect(await screen.findByText('Couldn’t save to health')).toBeOnTheScreen()
})

test('the phone does not write a workout that the watch saves', async () => {
  const { health, updateSession } = await renderStatus({ session: { healthWriter: 'watch' } })
  await screen.findByText('Your watch saves this workout')
  await updateSession({ healthSaved: true })
  expect(screen.getByText('Saved to health')).toBeOnTheScreen()
  expect(health).toMatchObject({ promptCount: 0, writeCount: 0 })
})

test('the phone writes the workout when it becomes the health writer again', async () => {
  const { health, updateSession } = await renderStatus({ session: { healthWriter: 'watch' } })
  await screen.findByText('Your watch saves this workout')
  await updateSession({ healthWriter: 'phone' })
  expect(await screen.findByText('Saved to health')).toBeOnTheScreen()
  expect(health.writeCount).toBe(1)
})
