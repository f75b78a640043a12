import { beforeEach, describe, expect, it } from 'vitest'

import { routines } from '@/mobile/db/schema'
import { type CustomExerciseFields, getCustomExerciseFields } from '@/mobile/domain/custom-exercise'
import { createExercise, createRoutine, createSteps } from '@/test/support/factories'
import { createTestApi } from '@/test/support/test-api'

let testApi: Awaited<ReturnType<typeof createTestApi>>

beforeEach(async () => {
  testApi = await createTestApi()
})

function saveExercise(id: string, overrides: Partial<CustomExerciseFields> = {}) {
  const fields = { ...getCustomExerciseFields(createExercise({ name: 'Plié Hold' })), ...overrides }
  return testApi.api.customExercises.save({ id, fields })
}

function saveRoutine(id: string, steps: ReturnType<typeof createSteps>) {
  return testApi.api.routines.save({ ...createRoutine({ id, steps }), name: id })
}

async function listCustomExercises() {
  return (await testApi.api.exercises.list()).filter(exercise => exercise.isCustom)
}

describe('customExercises.save', () => {
  it('stores an exercise that survives a restart', async () => {
    await saveExercise('custom', { name: '  Plié Hold ' })
    testApi = await createTestApi(testApi.ports)
    expect(await listCustomExercises()).toMatchObject([{ id: 'custom', name: 'Plié Hold', videoKey: null }])
  })

  it('stores one exercise when the same save is sent twice', async () => {
    expect(await Promise.all([saveExercise('custom'), saveExercise('custom')])).toEqual([{ ok: true }, { ok: true }])
    expect(await listCustomExercises()).toHaveLength(1)
  })

  it('updates an exercise in place', async () => {
    await saveExercise('custom')
    const [original] = await listCustomExercises()
    await saveExercise('custom', { difficulty: 3 })
    expect(await listCustomExercises()).toEqual([{ ...original, difficulty: 3 }])
  })

  it.each(['Plié Hold', 'PLIÉ HOLD', ' plie\u0301 hold '])('refuses the duplicate name "%s"', async name => {
    await saveExercise('first')
    expect(await saveExercise('second', { name })).toEqual({ ok: false, reason: 'duplicate_name' })
    expect(await listCustomExercises()).toHaveLength(1)
  })

  it('allows the name of a built-in exercise', async () => {
    expect(await saveExercise('custom', { name: 'Squat' })).toEqual({ ok: true })
  })

  it('rejects invalid fields', async () => {
    await expect(saveExercise('custom', { focusAreas: [] })).rejects.toMatchObject({ code: 'BAD_REQUEST' })
  })

  it('rejects the id of a built-in exercise', async () => {
    await expect(saveExercise('squat')).rejects.toMatchObject({ code: 'FORBIDDEN' })
  })
})

describe('customExercises.countSavedRoutines', () => {
  it('counts each saved routine that uses the exercise once', async () => {
    await saveRoutine('twice', createSteps(['custom', 30], ['custom', 30]))
    await saveRoutine('once', createSteps(['squat', 30], ['custom', 30]))
    expect(await testApi.api.customExercises.countSavedRoutines({ id: 'custom' })).toBe(2)
  })

  it('ignores an id that only contains the id', async () => {
    await saveRoutine('other', createSteps(['custom-2', 30], ['my-custom', 30]))
    expect(await testApi.api.customExercises.countSavedRoutines({ id: 'custom' })).toBe(0)
  })

  it('ignores the draft', async () => {
    await testApi.api.generator.storeDraft({ ...createRoutine({ steps: createSteps(['custom', 30]) }), saved: false })
    expect(await testApi.api.customExercises.countSavedRoutines({ id: 'custom' })).toBe(0)
  })
})

describe('customExercises.delete', () => {
  const steps = createSteps(['custom', 30], [null, 20], ['squat', 40])

  beforeEach(async () => {
    await saveExercise('custom')
    await saveRoutine('legs', steps)
  })

  it('removes the exercise', async () => {
    await testApi.api.customExercises.delete({ id: 'custom' })
    expect(await listCustomExercises()).toEqual([])
  })

  it('removes its exclusion', async () => {
    await testApi.api.exercises.setExcluded({ exerciseId: 'custom', isExcluded: true })
    await testApi.api.customExercises.delete({ id: 'custom' })
    expect(await testApi.api.exercises.listExcludedIds()).toEqual([])
  })

  it('keeps its steps in a saved routine', async () => {
    await testApi.api.customExercises.delete({ id: 'custom' })
    expect(await testApi.database.read(db => db.select().from(routines))).toMatchObject([{ steps }])
  })

  it('leaves a built-in exercise alone', async () => {
    await testApi.api.customExercises.delete({ id: 'squat' })
    expect(await testApi.api.exercises.list()).toContainEqual(expect.objectContaining({ id: 'squat' }))
  })
})
