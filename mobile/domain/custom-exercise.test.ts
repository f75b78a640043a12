import { describe, expect, it } from 'vitest'

import {
  createCustomExercise,
  CUSTOM_EXERCISE_TYPES,
  customExerciseFieldsSchema,
  getCustomExerciseFields,
  updateCustomExercise,
} from '@/mobile/domain/custom-exercise'
import { filterPool } from '@/mobile/domain/generator/exercise-pool'
import { createExercise, createSettings } from '@/test/support/factories'

const identity = { id: 'custom', createdAt: '2027-01-01T00:00:00.000Z' }
const fields = getCustomExerciseFields(createExercise({ name: 'Wall Sit Hold' }))

function listErrorMessages(overrides: object) {
  return customExerciseFieldsSchema.safeParse({ ...fields, ...overrides }).error?.issues.map(issue => issue.message)
}

describe('customExerciseFieldsSchema', () => {
  it('requires a focus area', () => {
    expect(listErrorMessages({ focusAreas: [] })).toEqual(['Choose at least one focus area.'])
  })

  it.each(['', 'abc', '4', '601', '30.5', '-30'])('rejects "%s" as the default seconds', defaultSec => {
    expect(listErrorMessages({ defaultSec })).toEqual(['Enter a whole number of seconds from 5 to 600.'])
  })

  it.each([5, 600])('converts the text "%i" to a number of seconds', seconds => {
    expect(customExerciseFieldsSchema.parse({ ...fields, defaultSec: String(seconds) }).defaultSec).toBe(seconds)
  })
})

describe('createCustomExercise', () => {
  it.each([
    ['exercise', 'main'],
    ['hold', 'cooldown'],
    ['move', 'warmup'],
  ] as const)('makes the type %s eligible only for the %s phase', (type, expectedPhase) => {
    const exercise = createCustomExercise({ ...fields, type }, identity)
    const phases = (['warmup', 'main', 'cooldown'] as const).filter(
      phase => filterPool([exercise], createSettings(), phase).length > 0,
    )
    expect(phases).toEqual([expectedPhase])
  })

  it.each(CUSTOM_EXERCISE_TYPES)('keeps every entered field of the type %s', type => {
    const enteredFields = { ...fields, type, isPerSide: true, isCardio: true, isHighImpact: true, isOnFloor: true }
    expect(getCustomExerciseFields(createCustomExercise(enteredFields, identity))).toEqual(enteredFields)
  })
})

describe('updateCustomExercise', () => {
  const importedExercise = createExercise({ isCustom: true, movementPattern: 'squat', maxRecommendedSec: 45 })

  it('keeps the fields that the form does not show', () => {
    expect(updateCustomExercise(importedExercise, fields)).toEqual({ ...importedExercise, name: 'Wall Sit Hold' })
  })

  it('resets those fields when the type changes', () => {
    expect(updateCustomExercise(importedExercise, { ...fields, type: 'hold' }).movementPattern).toBe('mobility')
  })
})
