import { parseISO } from 'date-fns/parseISO'
import { sortBy, uniq } from 'es-toolkit'
import { z } from 'zod'

import { getCustomExerciseDefaults } from '@/mobile/domain/custom-exercise'
import { type Exercise, exerciseSchema } from '@/mobile/domain/exercise'
import { generatorSettingsSchema, SETTING_RANGES } from '@/mobile/domain/generator-settings'
import { nameSchema } from '@/mobile/domain/name'
import { isWorkStep, type Step, stepSchema } from '@/mobile/domain/routine'

// The parts that routine files and backups share. Each accepts what another writer may produce and outputs the model.

export const MAX_STEP_COUNT = 2000
/** A Pyramid step can exceed the limit of a custom time, but never the longest workout. */
const MAX_STEP_SEC = SETTING_RANGES.totalMinutes.max * 60
const DEFAULT_EXERCISE_SEC = 30

/** Any ISO 8601 form, converted to UTC. A value without an offset is local time. */
export const fileTimestampSchema = z
  .string()
  // `toJSON` returns null for an invalid date.
  .transform(timestamp => parseISO(timestamp.toUpperCase()).toJSON())
  .pipe(z.iso.datetime())

export const fileSettingsSchema = generatorSettingsSchema.extend({ noJumping: z.boolean().default(false) })

const fileStepSchema = stepSchema
  .extend({
    exerciseId: z.unknown().optional(),
    durationSec: stepSchema.shape.durationSec.max(MAX_STEP_SEC),
    customDurationSec: stepSchema.shape.customDurationSec.default(null),
  })
  .transform(({ exerciseId, ...step }, context): Step => {
    if (!isWorkStep(step)) return { ...step, exerciseId: null }
    if (typeof exerciseId === 'string') return { ...step, exerciseId }
    context.issues.push({ code: 'invalid_type', expected: 'string', input: exerciseId, path: ['exerciseId'] })
    return z.NEVER
  })

/** Sorted by `order`, then renumbered from 0. */
export const fileStepsSchema = z
  .array(fileStepSchema)
  .max(MAX_STEP_COUNT)
  .transform(steps => sortBy(steps, ['order']).map((step, order) => ({ ...step, order })))

export const fileExerciseSchema = exerciseSchema
  .omit({ isCustom: true, videoKey: true })
  .extend({
    name: nameSchema,
    createdAt: fileTimestampSchema,
    defaultSec: exerciseSchema.shape.defaultSec.default(DEFAULT_EXERCISE_SEC),
    stretchStyle: exerciseSchema.shape.stretchStyle.default(null),
    // The format allows any string, and only built-in stretches are listed by category.
    stretchCategory: exerciseSchema.shape.stretchCategory.catch(null),
  })
  .partial({
    isCardio: true,
    isHighImpact: true,
    isPerSide: true,
    movementPattern: true,
    posture: true,
    maxRecommendedSec: true,
  })
  .transform((exercise): Exercise => {
    const defaults = getCustomExerciseDefaults(
      exercise.kind === 'exercise' ? 'exercise' : (exercise.stretchStyle ?? 'hold'),
    )
    return {
      ...defaults,
      ...exercise,
      stretchStyle: exercise.stretchStyle ?? defaults.stretchStyle,
      focusAreas: uniq(exercise.focusAreas),
      equipment: uniq(exercise.equipment),
      isCustom: true,
      videoKey: null,
    }
  })
