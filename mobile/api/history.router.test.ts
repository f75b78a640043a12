import { expect, it } from 'vitest'

import { createRoutine } from '@/test/support/factories'
import { createPastSession } from '@/test/support/files'
import { createTestApi } from '@/test/support/test-api'

const monday = createPastSession('2027-01-04T07:00Z')
const tuesday = createPastSession('2027-01-05T07:00Z', { activeSec: 90 })

async function createApiWithSessions() {
  const { api } = await createTestApi()
  await api.playback.end(tuesday)
  await api.playback.end(monday)
  return api
}

it('lists sessions newest first', async () => {
  const api = await createApiWithSessions()
  expect((await api.history.list({})).rows.map(session => session.id)).toEqual([tuesday.id, monday.id])
})

it('lists the activity from the given instant on', async () => {
  const api = await createApiWithSessions()
  const activity = await api.history.listActivity({ since: tuesday.startedAt })
  expect(activity).toEqual([{ startedAt: tuesday.startedAt, activeSec: 90 }])
})

it('keeps the steps of a session when its routine is edited and deleted', async () => {
  const api = await createApiWithSessions()
  await api.routines.save({ ...createRoutine({ id: monday.routineId }), name: 'Edited' })
  await api.routines.delete({ routineId: monday.routineId })
  expect(await api.history.get({ sessionId: monday.id })).toEqual(monday)
})

it('deletes only the given session', async () => {
  const api = await createApiWithSessions()
  await api.history.delete({ sessionId: tuesday.id })
  expect((await api.history.list({})).rows.map(session => session.id)).toEqual([monday.id])
})
