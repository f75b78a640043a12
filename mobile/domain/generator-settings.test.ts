import { expect, it } from 'vitest'

import { DEFAULT_GENERATOR_SETTINGS, generatorSettingsSchema } from '@/mobile/domain/generator-settings'
import { createSettings } from '@/test/support/factories'

function isValid(overrides) {
  return generatorSettingsSchema.safeParse(createSettings(overrides)).success
}

it('defaults to a 15-minute full-body Standard workout for a beginner', () => {
  expect(DEFAULT_GENERATOR_SETTINGS).toEqual({
    focusAreas: ['chest', 'back', 'shoulders', 'arms', 'core', 'glutes', 'legs'],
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
  })
})

it.each([
  ['totalMinutes', 5, 90],
  ['exerciseSec', 10, 180],
  ['restSec', 0, 120],
  ['restEvery', 1, 10],
  ['blockSize', 2, 12],
  ['rounds', 1, 10],
])('limits %s to the range from %i to %i', (setting, min, max) => {
  expect([min - 1, min, max, max + 1].filter(value => isValid({ [setting]: value }))).toEqual([min, max])
})

it('requires a focus area', () => {
  expect(isValid({ focusAreas: [] })).toBe(false)
})
