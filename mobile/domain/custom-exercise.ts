import { pick } from 'es-toolkit'
import { z } from 'zod'

import {
  CUSTOM_DURATION_RANGE,
  customDurationInputSchema,
  difficultySchema,
  equipmentSchema,
  type Exercise,
  focusAreaSchema,
} from '@/mobile/domain/exercise'
import { nameSchema } from '@/mobile/domain/name'

export const CUSTOM_EXERCISE_TYPES = ['exercise', 'hold', 'move'] as const

const MAX_NOTES_LENGTH = 2000

/** What the user enters. The form and the procedure both validate with it. */
export const customExerciseFieldsSchema = z.object({
  name: nameSchema,
  type: z.enum(CUSTOM_EXERCISE_TYPES),
  focusAreas: z.array(focusAreaSchema).min(1, 'Choose at least one focus area.'),
  difficulty: difficultySchema,
  equipment: z.array(equipmentSchema),
  defaultSec: customDurationInputSchema,
  cues: z.string().trim().max(MAX_NOTES_LENGTH, `Use ${MAX_NOTES_LENGTH} characters or fewer.`),
  isPerSide: z.boolean(),
  isCardio: z.boolean(),
  isHighImpact: z.boolean(),
  isOnFloor: z.boolean(),
})

export type CustomExerciseType = (typeof CUSTOM_EXERCISE_TYPES)[number]
export type CustomExerciseFields = z.output<typeof customExerciseFieldsSchema>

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

function getExerciseType(exercise: Exercise): CustomExerciseType {
  return exercise.stretchStyle ?? 'exercise'
}

export function getCustomExerciseFields(exercise: Exercise): CustomExerciseFields {
  return {
    ...pick(exercise, ['name', 'focusAreas', 'difficulty', 'equipment', 'defaultSec', 'cues']),
    ...pick(exercise, ['isPerSide', 'isCardio', 'isHighImpact']),
    type: getExerciseType(exercise),
    isOnFloor: exercise.posture === 'floor',
  }
}

export function createCustomExercise(
  { type, isOnFloor, ...fields }: CustomExerciseFields,
  { id, createdAt }: Pick<Exercise, 'id' | 'createdAt'>,
): Exercise {
  return { ...getCustomExerciseDefaults(type), ...fields, posture: isOnFloor ? 'floor' : 'standing', id, createdAt }
}

/** While the type stays the same, keeps the values that an imported exercise can have and the form cannot show. */
export function updateCustomExercise(exercise: Exercise, fields: CustomExerciseFields): Exercise {
  const updatedExercise = createCustomExercise(fields, exercise)
  if (fields.type !== getExerciseType(exercise)) return updatedExercise
  return { ...updatedExercise, ...pick(exercise, ['stretchCategory', 'movementPattern', 'maxRecommendedSec']) }
}
