import { expect, test } from 'vitest'

import { insertExclusion, selectExcludedIds } from '@/mobile/db/exercise.dao'
import { createTestApi } from '@/test/support/test-api'

test('a failed write does not roll back a write that overlaps it', async () => {
  const { database } = await createTestApi()
  await Promise.allSettled([
    database.write(async db => {
      await insertExclusion(db, 'squat')
      throw new Error('Simulated failure.')
    }),
    database.write(db => insertExclusion(db, 'burpee')),
  ])
  expect(await database.read(selectExcludedIds)).toEqual(['burpee'])
})

test('foreign keys are enforced', async () => {
  const { database } = await createTestApi()
  await expect(database.write(db => insertExclusion(db, 'unknown'))).rejects.toThrow()
})
