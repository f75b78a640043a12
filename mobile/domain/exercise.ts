import { z } from 'zod'

export const FOCUS_AREAS = ['chest', 'back', 'shoulders', 'arms', 'core', 'glutes', 'legs'] as const
export const EQUIPMENT = ['dumbbells', 'pullup_bar', 'resistance_band', 'bench'] as const
export const DIFFICULTIES = [1, 2, 3] as const
export const STRETCH_CATEGORIES = ['quick_cooldown', 'upper_body', 'lower_body', 'back_hips', 'full_body'] as const

export const MOVEMENT_PATTERNS = [
  'squat',
  'hinge',
  'lunge',
  'bridge',
  'leg_lift',
  'calf_raise',
  'push',
  'overhead_push',
  'pull',
  'arm_raise',
  'curl',
  'arm_extension',
  'plank',
  'trunk_flexion',
  'trunk_extension',
  'rotation',
  'jump',
  'locomotion',
  'strike',
  'mobility',
  'other',
] as const

/** Bounds of every duration that a user can type: `Exercise.defaultSec` and `Step.customDurationSec`. */
export const CUSTOM_DURATION_RANGE = { min: 5, max: 600 } as const

export const focusAreaSchema = z.enum(FOCUS_AREAS)
export const equipmentSchema = z.enum(EQUIPMENT)
export const difficultySchema = z.literal(DIFFICULTIES)
export const customDurationSchema = z.int().min(CUSTOM_DURATION_RANGE.min).max(CUSTOM_DURATION_RANGE.max)

const DURATION_ERROR = `Enter a whole number of seconds from ${CUSTOM_DURATION_RANGE.min} to ${CUSTOM_DURATION_RANGE.max}.`

/** `customDurationSchema` for a form field, whose value is text. */
export const customDurationInputSchema = z.coerce
  .number<string | number>(DURATION_ERROR)
  .refine(seconds => customDurationSchema.safeParse(seconds).success, DURATION_ERROR)

export const exerciseSchema = z.object({
  id: z.string().min(1),
  name: z.string().min(1),
  /** Ordered by emphasis: the first area is the primary one. */
  focusAreas: z.array(focusAreaSchema).min(1),
  difficulty: difficultySchema,
  /** Every item is required. An empty list means a floor and a wall. */
  equipment: z.array(equipmentSchema),
  kind: z.enum(['exercise', 'stretch']),
  stretchStyle: z.enum(['hold', 'move']).nullable(),
  stretchCategory: z.enum(STRETCH_CATEGORIES).nullable(),
  isWarmupEligible: z.boolean(),
  isCooldownEligible: z.boolean(),
  videoKey: z.string().nullable(),
  /** One form cue a line. */
  cues: z.string(),
  isCustom: z.boolean(),
  createdAt: z.iso.datetime({ offset: true }),
  /** Duration in a warm-up or cool-down. It includes both sides of a per-side exercise. */
  defaultSec: customDurationSchema,
  isCardio: z.boolean(),
  isHighImpact: z.boolean(),
  /** The first half of a step works one side and the second half the other. */
  isPerSide: z.boolean(),
  movementPattern: z.enum(MOVEMENT_PATTERNS),
  posture: z.enum(['standing', 'floor']),
  /** The longest step that a person at `difficulty` can perform with good form. */
  maxRecommendedSec: z.int().positive(),
})

export type FocusArea = z.infer<typeof focusAreaSchema>
export type Equipment = z.infer<typeof equipmentSchema>
export type Difficulty = z.infer<typeof difficultySchema>
export type StretchCategory = (typeof STRETCH_CATEGORIES)[number]
export type Exercise = z.infer<typeof exerciseSchema>
export type ExerciseMap = ReadonlyMap<string, Exercise>

export function createExerciseMap(exercises: readonly Exercise[]): ExerciseMap {
  return new Map(exercises.map(exercise => [exercise.id, exercise]))
}

export function splitCues(exercise: Exercise): string[] {
  return exercise.cues
    .split('\n')
    .map(cue => cue.trim())
    .filter(cue => cue !== '')
}
