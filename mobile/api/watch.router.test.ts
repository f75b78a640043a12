import fc from 'fast-check'
import { describe, expect, it } from 'vitest'

import { createSession } from '@/mobile/domain/session'
import { restoreActiveWorkout } from '@/mobile/domain/watch/watch-result'
import { createTestApi } from '@/test/support/test-api'
import { createWatchResult, createWatchWorkout, sampleWorkout, watchExercises } from '@/test/support/watch-workout'

const workoutId = sampleWorkout.id
const sessionId = workoutId
const activeWorkout = restoreActiveWorkout(createWatchWorkout(), watchExercises)
const phoneSession = createSession(activeWorkout, false)

async function createDelegatedApi() {
  const testApi = await createTestApi()
  await testApi.api.playback.start(activeWorkout)
  await testApi.api.watch.delegateWorkout({ workoutId })
  return testApi
}

describe('delegateWorkout', () => {
  it('makes the watch the writer, also after a restart', async () => {
    const { api } = await createTestApi((await createDelegatedApi()).ports)
    await api.playback.end(phoneSession)
    expect(await api.history.get({ sessionId })).toMatchObject({ healthWriter: 'watch', healthSaved: false })
  })

  it('refuses once the phone has stored the session', async () => {
    const { api } = await createTestApi()
    await api.playback.end(phoneSession)
    expect(await api.watch.delegateWorkout({ workoutId })).toBe(false)
  })

  it('refuses once the watch has reported its result', async () => {
    const { api } = await createDelegatedApi()
    await api.watch.storeResult(createWatchResult({ status: 'running' }, false))
    expect(await api.watch.delegateWorkout({ workoutId })).toBe(false)
  })

  it('refuses when the result arrived before the acknowledgement', async () => {
    const { api } = await createTestApi()
    await api.watch.storeResult(createWatchResult({ healthWriter: 'phone' }, false))
    expect(await api.watch.delegateWorkout({ workoutId })).toBe(false)
  })
})

describe('storeResult', () => {
  const measuredSession = { ...phoneSession, avgHr: 125, kcal: 10, healthSaved: true, healthWriter: 'watch' }

  it('adds the measurements to the phone’s session', async () => {
    const { api } = await createDelegatedApi()
    await api.playback.end(phoneSession)
    await api.watch.storeResult(createWatchResult())
    expect(await api.history.get({ sessionId })).toEqual(measuredSession)
  })

  it('keeps the measurements when the phone ends afterwards', async () => {
    const { api } = await createDelegatedApi()
    await api.watch.storeResult(createWatchResult())
    await api.playback.end(phoneSession)
    expect(await api.history.get({ sessionId })).toEqual(measuredSession)
  })

  it('creates the session of a workout that the phone never saw', async () => {
    const { api } = await createTestApi()
    await api.watch.storeResult(createWatchResult())
    expect(await api.history.get({ sessionId })).toEqual(measuredSession)
  })

  it('replaces the active workout of a killed app', async () => {
    const { api } = await createDelegatedApi()
    await api.watch.storeResult(createWatchResult())
    expect(await api.playback.getActiveWorkout()).toBeNull()
  })

  it('keeps the progress of the device that played longer', async () => {
    const { api } = await createDelegatedApi()
    await api.playback.end({ ...phoneSession, activeSec: 153, isFinished: true })
    await api.watch.storeResult(createWatchResult())
    expect(await api.history.get({ sessionId })).toMatchObject({ activeSec: 153, isFinished: true, avgHr: 125 })
  })

  it('makes the phone the writer when the watch did not save', async () => {
    const { api } = await createDelegatedApi()
    await api.playback.end(phoneSession)
    await api.watch.storeResult(createWatchResult({}, false))
    expect(await api.history.get({ sessionId })).toMatchObject({ healthWriter: 'phone', healthSaved: false })
  })

  it('leaves the workout to the phone when the watch was interrupted', async () => {
    const { api } = await createDelegatedApi()
    await api.watch.storeResult(createWatchResult({ status: 'running' }, false))
    await api.playback.end(phoneSession)
    expect(await api.history.get({ sessionId })).toEqual(phoneSession)
  })

  it('ignores a watch that was never the writer', async () => {
    const { api } = await createTestApi()
    await api.playback.end(phoneSession)
    await api.watch.storeResult(createWatchResult({ healthWriter: 'phone' }, false))
    expect(await api.history.get({ sessionId })).toEqual(phoneSession)
  })

  it('does not restore a deleted session when it is repeated', async () => {
    const { api } = await createTestApi()
    await api.watch.storeResult(createWatchResult())
    await api.history.delete({ sessionId })
    await api.watch.storeResult(createWatchResult())
    expect(await api.history.get({ sessionId })).toBeNull()
  })

  it('stores no session for a workout that ended during get-ready', async () => {
    const { api } = await createTestApi()
    const position = { stepIndex: -1, stepElapsedMs: 900, activeMs: 0, completedIndexes: [], skippedIndexes: [] }
    await api.watch.storeResult(createWatchResult({ position }, false))
    expect(await api.history.get({ sessionId })).toBeNull()
  })
})

it('writes exactly one health entry, whatever is late, repeated or lost', async () => {
  const { api, ports } = await createTestApi()
  ports.health.status = 'granted'
  const actions = fc.array(fc.constantFrom('acknowledge', 'lose_hand_over', 'end_phone', 'end_watch', 'deliver_result'))
  let runCount = 0

  await fc.assert(
    fc.asyncProperty(actions, fc.boolean(), async (randomActions, canWatchSave) => {
      const id = `workout-${runCount++}`
      const phoneWriteCount = ports.health.writeCount
      let healthWriter = 'phone'
      let result = null
      for (const action of [...randomActions, 'end_phone', 'end_watch', 'deliver_result']) {
        if (action === 'acknowledge' && (await api.watch.delegateWorkout({ workoutId: id }))) healthWriter = 'watch'
        if (action === 'lose_hand_over') await api.watch.delegateWorkout({ workoutId: id })
        if (action === 'end_phone') await api.playback.end({ ...phoneSession, id })
        if (action === 'end_watch') {
          result ??= createWatchResult({ workoutId: id, healthWriter }, canWatchSave && healthWriter === 'watch')
        }
        if (action === 'deliver_result' && result) await api.watch.storeResult(result)
        if (await api.history.get({ sessionId: id })) await api.health.saveSession({ sessionId: id })
      }
      expect(ports.health.writeCount - phoneWriteCount + Number(result.healthSaved)).toBe(1)
    }),
    { seed: 1, numRuns: 100 },
  )
})
