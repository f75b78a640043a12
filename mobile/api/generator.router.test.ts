import { expect, test } from 'vitest'

import { DEFAULT_GENERATOR_SETTINGS } from '@/mobile/domain/generator-settings'
import { createRoutine, createSettings, createSteps } from '@/test/support/factories'
import { createTestApi } from '@/test/support/test-api'

function createDraft(id, exerciseId = id) {
  return createRoutine({ id, steps: createSteps([exerciseId, 40]) })
}

test('the first launch has the default settings, no history and no draft', async () => {
  const { api } = await createTestApi()
  expect(await api.generator.getState()).toEqual({
    lastSettings: DEFAULT_GENERATOR_SETTINGS,
    recentRoutineExerciseIds: [],
    draft: null,
  })
})

test('the last draft and its settings survive a restart', async () => {
  const { api, ports } = await createTestApi()
  const draft = createRoutine({ settings: createSettings({ totalMinutes: 33 }) })
  await api.generator.storeDraft(draft)
  const restarted = await createTestApi(ports)
  expect(await restarted.api.generator.getState()).toMatchObject({ draft, lastSettings: draft.settings })
})

test('history holds the last three routines, newest first, after a restart', async () => {
  const { api, ports } = await createTestApi()
  for (const id of ['a', 'b', 'c', 'd']) await api.generator.storeDraft(createDraft(id))
  const restarted = await createTestApi(ports)
  expect((await restarted.api.generator.getState()).recentRoutineExerciseIds).toEqual([['d'], ['c'], ['b']])
})

test('a reroll adds its exercise to the history of the same routine', async () => {
  const { api } = await createTestApi()
  await api.generator.storeDraft(createDraft('draft', 'squat'))
  await api.generator.storeDraft(createDraft('draft', 'burpee'))
  expect((await api.generator.getState()).recentRoutineExerciseIds).toEqual([['squat', 'burpee']])
})

test('a new draft prunes older drafts and keeps saved routines', async () => {
  const { api, ports } = await createTestApi()
  await api.routines.save({ ...createDraft('saved'), name: 'Saved' })
  await api.generator.storeDraft(createDraft('old'))
  await api.generator.storeDraft(createDraft('new'))
  expect(ports.sqlite.exec('SELECT id FROM routines ORDER BY id')[0].values).toEqual([['new'], ['saved']])
})
