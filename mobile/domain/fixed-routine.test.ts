import { describe, expect, it } from 'vitest'

import type { Exercise } from '@/mobile/domain/exercise'
import { createFixedRoutine } from '@/mobile/domain/fixed-routine'
import { routineSchema } from '@/mobile/domain/routine'
import { createExercise, createSteps } from '@/test/support/factories'

const catCow = createExercise({ id: 'cat-cow', defaultSec: 40, focusAreas: ['back', 'core'] })
const pigeon = createExercise({ id: 'pigeon', defaultSec: 60, focusAreas: ['glutes', 'back'], difficulty: 2 })

function createRoutineOf(...exercises: Exercise[]) {
  return createFixedRoutine({ id: 'routine', name: 'Hips', exercises, createdAt: '2027-01-01T00:00:00.000Z' })
}

describe('createFixedRoutine', () => {
  it('puts a position change between each two exercises', () => {
    expect(createRoutineOf(catCow, pigeon).steps).toEqual(createSteps(['cat-cow', 40], [null, 5], ['pigeon', 60]))
  })

  it('plays a single exercise with no rest', () => {
    expect(createRoutineOf(pigeon).steps).toEqual(createSteps(['pigeon', 60]))
  })

  it('counts position changes in the total', () => {
    expect(createRoutineOf(catCow, pigeon).totalSec).toBe(105)
  })

  it('has settings that admit all of its exercises', () => {
    expect(createRoutineOf(catCow, pigeon).settings).toMatchObject({
      focusAreas: ['back', 'core', 'glutes'],
      difficulty: 2,
    })
  })

  it('is a valid unsaved routine', () => {
    expect(routineSchema.parse(createRoutineOf(catCow, pigeon)).saved).toBe(false)
  })
})
