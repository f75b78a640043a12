import type { Exercise, FocusArea } from '@/mobile/domain/exercise'
import type { GeneratorSettings, Goal } from '@/mobile/domain/generator-settings'

/** Applied once for each level that an exercise is below the chosen one. */
const LOWER_LEVEL_WEIGHT: Record<Goal, number> = { general: 0.35, fatburn: 0.35, strength: 0.12 }
const CARDIO_WEIGHT: Record<Goal, number> = { general: 1, fatburn: 8, strength: 0.2 }
/** Most of the catalog needs no equipment, so an unweighted draw would rarely use what the user selected. */
const EQUIPMENT_WEIGHT = 6
const UNSELECTED_PRIMARY_AREA_WEIGHT = 0.3
const SECONDARY_AREA_WEIGHT = 0.25
const MIN_PER_SIDE_STEP_SEC = 30
const DURATION_MISMATCH_PENALTY = 100

/** The relative chance of drawing `exercise`, from the level, goal, equipment and focus areas of `settings`. */
export function getSettingsWeight(exercise: Exercise, settings: GeneratorSettings): number {
  const levelWeight = LOWER_LEVEL_WEIGHT[settings.goal] ** (settings.difficulty - exercise.difficulty)
  const cardioWeight = exercise.isCardio ? CARDIO_WEIGHT[settings.goal] : 1
  const equipmentWeight = exercise.equipment.length > 0 ? EQUIPMENT_WEIGHT : 1
  const isPrimaryAreaSelected = settings.focusAreas.some(area => area === exercise.focusAreas[0])
  return levelWeight * cardioWeight * equipmentWeight * (isPrimaryAreaSelected ? 1 : UNSELECTED_PRIMARY_AREA_WEIGHT)
}

/** Favours the exercises whose primary area is `area`. */
export function getAreaWeight(exercise: Exercise, area: FocusArea): number {
  return exercise.focusAreas[0] === area ? 1 : SECONDARY_AREA_WEIGHT
}

/** 0 when `durationSec` suits `exercise`. Approaches 1 as the step gets too long, or too short for two sides. */
export function getDurationMismatch(exercise: Exercise, durationSec: number): number {
  if (durationSec > exercise.maxRecommendedSec) return 1 - exercise.maxRecommendedSec / durationSec
  if (exercise.isPerSide && durationSec < MIN_PER_SIDE_STEP_SEC) return 1 - durationSec / MIN_PER_SIDE_STEP_SEC
  return 0
}

export function getDurationWeight(exercise: Exercise, durationSec: number): number {
  return 1 / (1 + DURATION_MISMATCH_PENALTY * getDurationMismatch(exercise, durationSec))
}
