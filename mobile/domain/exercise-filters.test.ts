import { describe, expect, it } from 'vitest'

import { EMPTY_EXERCISE_FILTERS, type ExerciseFilters, filterExercises } from '@/mobile/domain/exercise-filters'
import { createExercise } from '@/test/support/factories'

const exercises = [
  createExercise({ id: 'squat', focusAreas: ['legs', 'glutes'], difficulty: 1 }),
  createExercise({ id: 'v-up', focusAreas: ['core'], difficulty: 3 }),
  createExercise({ id: 'goblet-squat', focusAreas: ['legs'], difficulty: 2, equipment: ['dumbbells'] }),
  createExercise({ id: 'bench-press', focusAreas: ['chest'], difficulty: 2, equipment: ['dumbbells', 'bench'] }),
]

function filterIds(filters: Partial<ExerciseFilters>) {
  return filterExercises(exercises, { ...EMPTY_EXERCISE_FILTERS, ...filters }).map(exercise => exercise.id)
}

describe('filterExercises', () => {
  it('passes every exercise when no filter is set', () => {
    expect(filterIds({})).toHaveLength(exercises.length)
  })

  it('passes an exercise that trains any selected area', () => {
    expect(filterIds({ focusAreas: ['glutes', 'core'] })).toEqual(['squat', 'v-up'])
  })

  it('passes only the selected levels', () => {
    expect(filterIds({ difficulties: [2] })).toEqual(['goblet-squat', 'bench-press'])
  })

  it('passes only bodyweight exercises for "none"', () => {
    expect(filterIds({ equipment: ['none'] })).toEqual(['squat', 'v-up'])
  })

  it('passes an exercise only when all of its equipment is selected', () => {
    expect(filterIds({ equipment: ['dumbbells'] })).toEqual(['goblet-squat'])
  })

  it('combines the filters', () => {
    expect(filterIds({ focusAreas: ['legs'], difficulties: [1, 3], equipment: ['none', 'dumbbells'] })).toEqual([
      'squat',
    ])
  })
})
