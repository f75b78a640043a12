import { type Difficulty, EQUIPMENT, type Exercise, type FocusArea } from '@/mobile/domain/exercise'

export const EQUIPMENT_FILTER_OPTIONS = ['none', ...EQUIPMENT] as const

type EquipmentFilterOption = (typeof EQUIPMENT_FILTER_OPTIONS)[number]

/** An exercise must pass all three filters. An empty filter passes every exercise. */
export type ExerciseFilters = {
  /** Passes an exercise that trains any of these. */
  focusAreas: FocusArea[]
  difficulties: Difficulty[]
  /** Passes an exercise that needs only these. One that needs nothing passes when `none` is selected. */
  equipment: EquipmentFilterOption[]
}

export const EMPTY_EXERCISE_FILTERS: ExerciseFilters = { focusAreas: [], difficulties: [], equipment: [] }

function isAllowed<Option>(option: Option, selectedOptions: readonly Option[]): boolean {
  return selectedOptions.length === 0 || selectedOptions.includes(option)
}

export function filterExercises(exercises: readonly Exercise[], filters: ExerciseFilters): Exercise[] {
  return exercises.filter(exercise => {
    const requiredEquipment: EquipmentFilterOption[] = exercise.equipment.length === 0 ? ['none'] : exercise.equipment
    return (
      exercise.focusAreas.some(area => isAllowed(area, filters.focusAreas)) &&
      isAllowed(exercise.difficulty, filters.difficulties) &&
      requiredEquipment.every(item => isAllowed(item, filters.equipment))
    )
  })
}
