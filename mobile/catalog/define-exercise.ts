import type { Exercise, StretchCategory } from '@/mobile/domain/exercise'

const CATALOG_CREATED_AT = '2027-01-01T00:00:00.000Z'
const EXERCISE_DEFAULT_SEC = 40
const MOVE_STRETCH_MAX_SEC = 90
const HOLD_STRETCH_MAX_SEC = 120

type BaseDefinition = Pick<Exercise, 'id' | 'name' | 'focusAreas' | 'difficulty' | 'posture'> & {
  /** In order: the set-up, the movement, the common mistake. */
  cues: string[]
  isPerSide?: boolean
}

type ExerciseDefinition = BaseDefinition &
  Pick<Exercise, 'movementPattern' | 'maxRecommendedSec'> &
  Partial<Pick<Exercise, 'equipment' | 'isCardio' | 'isHighImpact'>>

type StretchDefinition = BaseDefinition & { stretchCategory: StretchCategory; defaultSec: number }

export function defineExercise({ cues, ...definition }: ExerciseDefinition): Exercise {
  return {
    kind: 'exercise',
    stretchStyle: null,
    stretchCategory: null,
    isWarmupEligible: false,
    isCooldownEligible: false,
    equipment: [],
    isCardio: false,
    isHighImpact: false,
    isPerSide: false,
    isCustom: false,
    createdAt: CATALOG_CREATED_AT,
    videoKey: definition.id,
    defaultSec: Math.min(EXERCISE_DEFAULT_SEC, definition.maxRecommendedSec),
    cues: cues.join('\n'),
    ...definition,
  }
}

export function defineMoveStretch(definition: StretchDefinition): Exercise {
  return { ...defineStretch(definition, MOVE_STRETCH_MAX_SEC), stretchStyle: 'move', isWarmupEligible: true }
}

export function defineHoldStretch(definition: StretchDefinition): Exercise {
  return { ...defineStretch(definition, HOLD_STRETCH_MAX_SEC), stretchStyle: 'hold', isCooldownEligible: true }
}

function defineStretch(
  { stretchCategory, defaultSec, ...definition }: StretchDefinition,
  maxRecommendedSec: number,
): Exercise {
  return {
    ...defineExercise({ ...definition, movementPattern: 'mobility', maxRecommendedSec }),
    kind: 'stretch',
    stretchCategory,
    defaultSec,
  }
}
