import { afterEach, describe, expect, it, vi } from 'vitest'

import { upsertSession, selectSession } from '@/mobile/db/session.dao'
import type { Session } from '@/mobile/domain/session'
import { createEligibleSession } from '@/test/support/session'
import { createTestApi, failWrites } from '@/test/support/test-api'

async function createApiWithSession(overrides: Partial<Session> = {}) {
  const { api, database, ports } = await createTestApi()
  const session = createEligibleSession(overrides)
  await database.write(db => upsertSession(db, session))
  return {
    api,
    ports,
    health: ports.health,
    saveSession: () => api.health.saveSession({ sessionId: session.id }),
    getStoredSession: () => database.read(db => selectSession(db, session.id)),
  }
}

async function expectTimeout(callProcedure: () => Promise<unknown>) {
  vi.useFakeTimers()
  await Promise.all([expect(callProcedure()).rejects.toThrow('timed out'), vi.advanceTimersByTimeAsync(120_000)])
  vi.useRealTimers()
}

const neverResolve = () => new Promise<never>(() => undefined)

afterEach(() => {
  vi.useRealTimers()
})

describe('health.saveSession', () => {
  it('requests an undetermined permission, then writes the workout', async () => {
    const { health, saveSession } = await createApiWithSession()
    expect(await saveSession()).toEqual({ isSaved: true })
    expect(health).toMatchObject({ promptCount: 1, savedWorkouts: [{ id: 'session', title: 'Core + Legs' }] })
  })

  it('marks the stored session as saved', async () => {
    const { saveSession, getStoredSession } = await createApiWithSession()
    await saveSession()
    expect(await getStoredSession()).toMatchObject({ healthSaved: true })
  })

  it('does not write a saved session again after a restart', async () => {
    const { health, ports, saveSession } = await createApiWithSession()
    await saveSession()
    const { api } = await createTestApi(ports)
    expect(await api.health.saveSession({ sessionId: 'session' })).toEqual({ isSaved: true })
    expect(health.writeCount).toBe(1)
  })

  it('writes nothing when the user denies the prompt', async () => {
    const { health, saveSession } = await createApiWithSession()
    health.promptAnswer = 'denied'
    expect(await saveSession()).toEqual({ isSaved: false })
    expect(health.writeCount).toBe(0)
  })

  it.each(['denied', 'unavailable'] as const)('neither prompts nor writes when the status is %s', async status => {
    const { health, saveSession } = await createApiWithSession()
    health.status = status
    expect(await saveSession()).toEqual({ isSaved: false })
    expect(health).toMatchObject({ promptCount: 0, writeCount: 0 })
  })

  it.each([
    ['that is too short', { isFinished: false, activeSec: 59 }],
    ['whose writer is the watch', { healthWriter: 'watch' }],
  ] as const)('neither prompts nor writes for a session %s', async (_description, overrides) => {
    const { health, saveSession } = await createApiWithSession(overrides)
    expect(await saveSession()).toEqual({ isSaved: false })
    expect(health).toMatchObject({ promptCount: 0, writeCount: 0 })
  })

  it('keeps the session unsaved when the write fails', async () => {
    const { health, saveSession, getStoredSession } = await createApiWithSession()
    health.beforeWrite = () => Promise.reject(new Error('store error'))
    await expect(saveSession()).rejects.toThrow('store error')
    expect(await getStoredSession()).toEqual(createEligibleSession())
  })

  it.each(['getStatus', 'requestPermission', 'saveWorkout'] as const)('times out when %s hangs', async method => {
    const { health, saveSession } = await createApiWithSession()
    health[method] = neverResolve
    await expectTimeout(saveSession)
  })

  it('does not repeat a write that completed after the timeout', async () => {
    const { health, saveSession, getStoredSession } = await createApiWithSession()
    let completeWrite = () => {}
    health.beforeWrite = () => new Promise(resolve => (completeWrite = resolve))
    await expectTimeout(saveSession)

    completeWrite()
    await expect.poll(getStoredSession).toMatchObject({ healthSaved: true })

    expect(await saveSession()).toEqual({ isSaved: true })
    expect(health.writeCount).toBe(1)
  })

  it('retries a pending write with the same id, so the store keeps one entry', async () => {
    const { health, saveSession } = await createApiWithSession()
    const saveWorkout = vi.spyOn(health, 'saveWorkout').mockImplementationOnce(neverResolve)
    await expectTimeout(saveSession)

    expect(await saveSession()).toEqual({ isSaved: true })
    expect(saveWorkout.mock.calls.map(([workout]) => workout.id)).toEqual(['session', 'session'])
  })

  it('keeps one entry when the database fails after the write and the user retries', async () => {
    const { health, ports, saveSession } = await createApiWithSession()
    const restoreWrites = failWrites(ports, 'sessions')
    await expect(saveSession()).rejects.toThrow()
    restoreWrites()

    expect(await saveSession()).toEqual({ isSaved: true })
    expect(health.savedWorkouts).toHaveLength(1)
  })

  it('rejects an unknown session id', async () => {
    const { api } = await createTestApi()
    await expect(api.health.saveSession({ sessionId: 'unknown' })).rejects.toThrow('No session has the id "unknown".')
  })
})

describe('health.getStatus', () => {
  it('reads the status without prompting', async () => {
    const { api, ports } = await createTestApi()
    expect(await api.health.getStatus()).toBe('undetermined')
    expect(ports.health.promptCount).toBe(0)
  })
})

describe('health.requestPermission', () => {
  it('returns the answer to the prompt', async () => {
    const { api, ports } = await createTestApi()
    ports.health.promptAnswer = 'denied'
    expect(await api.health.requestPermission()).toBe('denied')
  })

  it('does not prompt without a health store', async () => {
    const { api, ports } = await createTestApi()
    ports.health.status = 'unavailable'
    expect(await api.health.requestPermission()).toBe('unavailable')
    expect(ports.health.promptCount).toBe(0)
  })
})
