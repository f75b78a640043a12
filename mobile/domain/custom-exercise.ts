import { CUSTOM_DURATION_RANGE, type Exercise } from '@/mobile/domain/exercise'

export type CustomExerciseType = 'exercise' | 'hold' | 'move'

type CustomExerciseDefaults = Omit<
  Exercise,
  'id' | 'name' | 'focusAreas' | 'difficulty' | 'equipment' | 'cues' | 'createdAt' | 'defaultSec'
>

/** The fields that `type` implies, and the values of those that the user need not enter. */
export function getCustomExerciseDefaults(type: CustomExerciseType): CustomExerciseDefaults {
  const isStretch = type !== 'exercise'
  return {
    kind: isStretch ? 'stretch' : 'exercise',
    stretchStyle: isStretch ? type : null,
    stretchCategory: null,
    isWarmupEligible: type === 'move',
    isCooldownEligible: type === 'hold',
    videoKey: null,
    isCustom: true,
    isCardio: false,
    isHighImpact: false,
    isPerSide: false,
    movementPattern: isStretch ? 'mobility' : 'other',
    posture: 'standing',
    maxRecommendedSec: CUSTOM_DURATION_RANGE.max,
  }
}
