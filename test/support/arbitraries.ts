import fc from 'fast-check'

import { DIFFICULTIES, EQUIPMENT, type Exercise, FOCUS_AREAS, MOVEMENT_PATTERNS } from '@/mobile/domain/exercise'
import { type GeneratorSettings, GOALS, SETTING_RANGES, TIMER_STYLES } from '@/mobile/domain/generator-settings'
import { createExercise } from '@/test/support/factories'

/** Every valid GeneratorSettings. */
export const settingsArbitrary: fc.Arbitrary<GeneratorSettings> = fc.record(
  {
    focusAreas: fc.shuffledSubarray([...FOCUS_AREAS], { minLength: 1 }),
    difficulty: fc.constantFrom(...DIFFICULTIES),
    goal: fc.constantFrom(...GOALS),
    equipment: fc.subarray([...EQUIPMENT]),
    timerStyle: fc.constantFrom(...TIMER_STYLES),
    totalMinutes: fc.integer(SETTING_RANGES.totalMinutes),
    exerciseSec: fc.integer(SETTING_RANGES.exerciseSec),
    restSec: fc.integer(SETTING_RANGES.restSec),
    restEvery: fc.integer(SETTING_RANGES.restEvery),
    blockSize: fc.integer(SETTING_RANGES.blockSize),
    rounds: fc.integer(SETTING_RANGES.rounds),
    warmup: fc.boolean(),
    cooldown: fc.boolean(),
    noJumping: fc.boolean(),
  },
  { noNullPrototype: true },
)

/** Beginner exercises that need no equipment, with ids `exercise-0`, `exercise-1` and so on. */
export function createPoolArbitrary(size: { minLength: number; maxLength: number }): fc.Arbitrary<Exercise[]> {
  const traits = fc.record({
    focusAreas: fc.shuffledSubarray([...FOCUS_AREAS], { minLength: 1, maxLength: 3 }),
    movementPattern: fc.constantFrom(...MOVEMENT_PATTERNS),
    posture: fc.constantFrom('standing', 'floor'),
    isHighImpact: fc.boolean(),
    isPerSide: fc.boolean(),
    maxRecommendedSec: fc.integer({ min: 20, max: 180 }),
  })
  return fc
    .array(traits, { ...size, size: 'max' })
    .map(pool => pool.map((overrides, index) => createExercise({ ...overrides, id: `exercise-${index}` })))
}
