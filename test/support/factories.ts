import type { Exercise } from '@/mobile/domain/exercise'
import { DEFAULT_GENERATOR_SETTINGS, type GeneratorSettings } from '@/mobile/domain/generator-settings'
import { type Routine, type Step, sumStepDurations } from '@/mobile/domain/routine'

export function createExercise(overrides: Partial<Exercise> = {}): Exercise {
  return {
    id: 'exercise',
    name: 'Exercise',
    focusAreas: ['legs'],
    difficulty: 1,
    equipment: [],
    kind: 'exercise',
    stretchStyle: null,
    stretchCategory: null,
    isWarmupEligible: false,
    isCooldownEligible: false,
    videoKey: null,
    cues: '',
    isCustom: false,
    createdAt: '2027-01-01T00:00:00.000Z',
    defaultSec: 30,
    isCardio: false,
    isHighImpact: false,
    isPerSide: false,
    movementPattern: 'other',
    posture: 'standing',
    maxRecommendedSec: 600,
    ...overrides,
  }
}

export function createSettings(overrides: Partial<GeneratorSettings> = {}): GeneratorSettings {
  return { ...DEFAULT_GENERATOR_SETTINGS, ...overrides }
}

/** Creates steps from `[exerciseId, durationSec]` pairs. A null `exerciseId` is a rest. */
export function createSteps(...entries: [string | null, number][]): Step[] {
  return entries.map(([exerciseId, durationSec], order) => ({
    order,
    exerciseId,
    phase: exerciseId === null ? 'rest' : 'main',
    durationSec,
    customDurationSec: null,
    round: 1,
  }))
}

export function createRoutine(overrides: Partial<Routine> = {}): Routine {
  const steps = overrides.steps ?? createSteps(['squat', 40], [null, 20], ['push-up', 40])
  return {
    id: 'routine',
    name: null,
    settings: createSettings(),
    steps,
    totalSec: sumStepDurations(steps),
    saved: false,
    createdAt: '2027-01-01T00:00:00.000Z',
    ...overrides,
  }
}
