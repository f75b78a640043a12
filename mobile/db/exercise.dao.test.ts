import { expect, test } from 'vitest'

import { builtInExercises } from '@/mobile/catalog'
import { selectExercises, syncCatalog, upsertExercises } from '@/mobile/db/exercise.dao'
import { createExerciseMap } from '@/mobile/domain/exercise'
import { createExercise } from '@/test/support/factories'
import { createTestApi, failWrites } from '@/test/support/test-api'

const changedCatalog = builtInExercises.map(exercise => ({ ...exercise, cues: 'A new cue.' }))

test('the first start stores the whole catalog', async () => {
  const { api } = await createTestApi()
  expect(createExerciseMap(await api.exercises.list())).toEqual(createExerciseMap(builtInExercises))
})

test('an unchanged catalog is not written again', async () => {
  const { ports } = await createTestApi()
  failWrites(ports, 'exercises')
  await expect(createTestApi(ports)).resolves.toBeDefined()
})

test('a changed catalog replaces the built-in rows', async () => {
  const { database } = await createTestApi()
  await database.write(db => syncCatalog(db, changedCatalog))
  expect(createExerciseMap(await database.read(selectExercises))).toEqual(createExerciseMap(changedCatalog))
})

test('a changed catalog leaves custom exercises and exclusions alone', async () => {
  const { api, database } = await createTestApi()
  const customExercise = createExercise({ id: 'custom', isCustom: true })
  await database.write(db => upsertExercises(db, [customExercise]))
  await api.exercises.setExcluded({ exerciseId: 'squat', isExcluded: true })

  await database.write(db => syncCatalog(db, changedCatalog))

  expect(await api.exercises.list()).toContainEqual(customExercise)
  expect(await api.exercises.listExcludedIds()).toEqual(['squat'])
})

test('a new catalog entry does not replace a custom exercise that has its id', async () => {
  const { api, database } = await createTestApi()
  const customExercise = createExercise({ id: 'stair-climb', isCustom: true })
  await database.write(db => upsertExercises(db, [customExercise]))

  await database.write(db => syncCatalog(db, [createExercise({ id: 'stair-climb' })]))

  expect(await api.exercises.list()).toContainEqual(customExercise)
})

test('a catalog update that fails part-way changes nothing', async () => {
  const { database } = await createTestApi()
  await expect(
    database.write(db => syncCatalog(db, [...changedCatalog, createExercise({ name: null })])),
  ).rejects.toThrow()
  expect(createExerciseMap(await database.read(selectExercises))).toEqual(createExerciseMap(builtInExercises))
})
