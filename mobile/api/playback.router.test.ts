import { expect, test } from 'vitest'

import { selectSession } from '@/mobile/db/session.dao'
import { createSession } from '@/mobile/domain/session'
import { createSteps } from '@/test/support/factories'
import { createActiveWorkout } from '@/test/support/playback'
import { createTestApi, failWrites } from '@/test/support/test-api'

const activeWorkout = createActiveWorkout(createSteps(['a', 40], [null, 20], ['b', 40]))
const position = { stepIndex: 2, stepElapsedMs: 1500, activeMs: 61_500, completedIndexes: [0], skippedIndexes: [] }
const updatedAt = '2027-01-01T10:02:00.000Z'
const partialSession = createSession({ ...activeWorkout, position, updatedAt }, false)

test('the stored position survives a restart', async () => {
  const { api, ports } = await createTestApi()
  await api.playback.start(activeWorkout)
  await api.playback.storePosition({ workoutId: 'workout', position, updatedAt })
  const restarted = await createTestApi(ports)
  expect(await restarted.api.playback.getActiveWorkout()).toEqual({ ...activeWorkout, position, updatedAt })
})

test('ending replaces the active workout with its session', async () => {
  const { api, database } = await createTestApi()
  await api.playback.start(activeWorkout)
  await api.playback.end(partialSession)
  expect(await api.playback.getActiveWorkout()).toBeNull()
  expect(await database.read(db => selectSession(db, 'workout'))).toMatchObject({
    activeSec: 61,
    completedSteps: 1,
    endedAt: updatedAt,
    isFinished: false,
  })
})

test('ending twice stores one session', async () => {
  const { api, ports } = await createTestApi()
  await Promise.all([api.playback.end(partialSession), api.playback.end(partialSession)])
  expect(ports.sqlite.exec('SELECT count(*) FROM sessions')[0].values).toEqual([[1]])
})

test('exiting before anything was played stores no session', async () => {
  const { api, database } = await createTestApi()
  await api.playback.end(createSession(activeWorkout, false))
  expect(await database.read(db => selectSession(db, 'workout'))).toBeNull()
})

test('the active workout is kept when its session cannot be stored', async () => {
  const { api, ports } = await createTestApi()
  await api.playback.start(activeWorkout)
  failWrites(ports, 'sessions')
  await expect(api.playback.end(partialSession)).rejects.toThrow()
  expect(await api.playback.getActiveWorkout()).toEqual(activeWorkout)
})
