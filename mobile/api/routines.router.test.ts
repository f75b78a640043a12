import { range } from 'es-toolkit'
import { expect, it } from 'vitest'

import { createRoutine } from '@/test/support/factories'
import { createTestApi } from '@/test/support/test-api'

async function createApiWithRoutine() {
  const { api } = await createTestApi()
  await api.routines.save({ ...createRoutine(), name: 'Legs' })
  return { api, listNames: async () => (await api.routines.list({})).rows.map(routine => routine.name) }
}

it('lists saved routines newest first, without the draft', async () => {
  const { api, listNames } = await createApiWithRoutine()
  await api.routines.save({ ...createRoutine({ id: 'older', createdAt: '2026-01-01T00:00:00.000Z' }), name: 'Older' })
  await api.generator.storeDraft({ ...createRoutine({ id: 'draft' }), saved: false })
  expect(await listNames()).toEqual(['Legs', 'Older'])
})

it('pages routines with equal dates without a gap or a repeat', async () => {
  const { api } = await createTestApi()
  const ids = range(31).map(String)
  for (const id of ids) await api.routines.save({ ...createRoutine({ id }), name: id })

  const firstPage = await api.routines.list({})
  const lastPage = await api.routines.list({ cursor: firstPage.nextOffset })
  expect([...firstPage.rows, ...lastPage.rows].map(routine => routine.id)).toEqual(ids.toReversed())
  expect(lastPage.nextOffset).toBeNull()
})

it('stores a routine that is saved twice once', async () => {
  const { api, listNames } = await createApiWithRoutine()
  await api.routines.save({ ...createRoutine(), name: 'Legs' })
  expect(await listNames()).toEqual(['Legs'])
})

it('renames to a trimmed name in any script', async () => {
  const { api, listNames } = await createApiWithRoutine()
  await api.routines.rename({ routineId: 'routine', name: ' تمرين الصباح 💪 ' })
  expect(await listNames()).toEqual(['تمرين الصباح 💪'])
})

it.each([' ', 'a'.repeat(61)])('refuses the name "%s"', async name => {
  const { api } = await createApiWithRoutine()
  await expect(api.routines.rename({ routineId: 'routine', name })).rejects.toMatchObject({ code: 'BAD_REQUEST' })
})

it('deletes only the given routine', async () => {
  const { api, listNames } = await createApiWithRoutine()
  await api.routines.save({ ...createRoutine({ id: 'other' }), name: 'Other' })
  await api.routines.delete({ routineId: 'routine' })
  expect(await listNames()).toEqual(['Other'])
})
