import type { Exercise, FocusArea } from '@/mobile/domain/exercise'
import type { GeneratorSettings, Goal } from '@/mobile/domain/generator-settings'

/** Applied once for each level that an exercise is below the chosen one. */
const LOWER_LEVEL_WEIGHT: Record<Goal, number> = { general: 0.35, fatburn: 0.35, strength: 0.12 }
const CARDIO_WEIGHT: Record<Goal, number> = { general: 1, fatburn: 8, strength: 0.2 }
/** Most of the catalog needs no equipment, so an unweighted draw would rarely use what the user selected. */
const EQUIPMENT_WEIGHT = 15
/** Standing moves raise the pulse, so they make up most of a warm-up. */
const STANDING_MOVE_WEIGHT = 4
const UNSELECTED_PRIMARY_AREA_WEIGHT = 0.15
const SECONDARY_AREA_WEIGHT = 0.25
const MIN_PER_SIDE_STEP_SEC = 30
const DURATION_MISMATCH_PENALTY = 4

function getIntensityWeight(exercise: Exercise, settings: GeneratorSettings): number {
  const levelWeight = LOWER_LEVEL_WEIGHT[settings.goal] ** (settings.difficulty - exercise.difficulty)
  return levelWeight * (exercise.isCardio ? CARDIO_WEIGHT[settings.goal] : 1)
}

function getStretchWeight(stretch: Exercise): number {
  return stretch.stretchStyle === 'move' && stretch.posture === 'standing' ? STANDING_MOVE_WEIGHT : 1
}

/** The relative chance of drawing `exercise`. The level and the goal do not bias a stretch. */
export function getSettingsWeight(exercise: Exercise, settings: GeneratorSettings): number {
  const kindWeight = exercise.kind === 'stretch' ? getStretchWeight(exercise) : getIntensityWeight(exercise, settings)
  const equipmentWeight = exercise.equipment.length > 0 ? EQUIPMENT_WEIGHT : 1
  const isPrimaryAreaSelected = settings.focusAreas.some(area => area === exercise.focusAreas[0])
  return kindWeight * equipmentWeight * (isPrimaryAreaSelected ? 1 : UNSELECTED_PRIMARY_AREA_WEIGHT)
}

/** Favors the exercises whose primary area is `area`. */
export function getAreaWeight(exercise: Exercise, area: FocusArea): number {
  return exercise.focusAreas[0] === area ? 1 : SECONDARY_AREA_WEIGHT
}

/** 0 when `durationSec` suits `exercise`, 1 when it is twice too long or half of what two sides need, and so on. */
export function getDurationMismatch(exercise: Exercise, durationSec: number): number {
  if (durationSec > exercise.maxRecommendedSec) return durationSec / exercise.maxRecommendedSec - 1
  if (exercise.isPerSide && durationSec < MIN_PER_SIDE_STEP_SEC) return MIN_PER_SIDE_STEP_SEC / durationSec - 1
  return 0
}

export function getDurationWeight(exercise: Exercise, durationSec: number): number {
  const mismatch = getDurationMismatch(exercise, durationSec)
  return mismatch === 0 ? 1 : (1 + DURATION_MISMATCH_PENALTY * mismatch) ** -3
}
