import { z } from 'zod'

import { difficultySchema, equipmentSchema, FOCUS_AREAS, focusAreaSchema } from '@/mobile/domain/exercise'

export const GOALS = ['general', 'fatburn', 'strength'] as const
export const TIMER_STYLES = ['standard', 'pyramid', 'blocks', 'addon', 'addon_takeaway'] as const

export const SETTING_RANGES = {
  totalMinutes: { min: 5, max: 90 },
  exerciseSec: { min: 10, max: 180 },
  restSec: { min: 0, max: 120 },
  restEvery: { min: 1, max: 10 },
  blockSize: { min: 2, max: 12 },
  rounds: { min: 1, max: 10 },
} as const

function createRangeSchema(setting: keyof typeof SETTING_RANGES): z.ZodInt {
  return z.int().min(SETTING_RANGES[setting].min).max(SETTING_RANGES[setting].max)
}

export const generatorSettingsSchema = z.object({
  focusAreas: z.array(focusAreaSchema).min(1),
  difficulty: difficultySchema,
  goal: z.enum(GOALS),
  equipment: z.array(equipmentSchema),
  timerStyle: z.enum(TIMER_STYLES),
  totalMinutes: createRangeSchema('totalMinutes'),
  exerciseSec: createRangeSchema('exerciseSec'),
  restSec: createRangeSchema('restSec'),
  restEvery: createRangeSchema('restEvery'),
  blockSize: createRangeSchema('blockSize'),
  rounds: createRangeSchema('rounds'),
  warmup: z.boolean(),
  cooldown: z.boolean(),
  noJumping: z.boolean(),
})

export type GeneratorSettings = z.infer<typeof generatorSettingsSchema>
export type Goal = GeneratorSettings['goal']
export type TimerStyle = GeneratorSettings['timerStyle']

export const DEFAULT_GENERATOR_SETTINGS: GeneratorSettings = {
  focusAreas: [...FOCUS_AREAS],
  difficulty: 1,
  goal: 'general',
  equipment: [],
  timerStyle: 'standard',
  totalMinutes: 15,
  exerciseSec: 40,
  restSec: 20,
  restEvery: 1,
  blockSize: 4,
  rounds: 3,
  warmup: false,
  cooldown: false,
  noJumping: false,
}
