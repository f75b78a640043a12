import { range } from 'es-toolkit'

import type { Exercise } from '@/mobile/domain/exercise'
import { generateRoutine } from '@/mobile/domain/generator/generate-routine'
import type { GeneratorSettings } from '@/mobile/domain/generator-settings'
import type { Phase, Step } from '@/mobile/domain/routine'
import { createExercise, createSettings } from '@/test/support/factories'
import { createSeededRandom } from '@/test/support/random'

type GenerateOptions = { exercises?: Exercise[]; history?: string[][]; seed?: number }

/** Creates `count` exercises with the ids `<prefix>-0`, `<prefix>-1` and so on. */
export function createPool(prefix: string, count: number, overrides: Partial<Exercise> = {}): Exercise[] {
  return range(count).map(index => createExercise({ ...overrides, id: `${prefix}-${index}` }))
}

export function createWarmupMoves(prefix: string, count: number, overrides: Partial<Exercise> = {}): Exercise[] {
  return createPool(prefix, count, { kind: 'stretch', stretchStyle: 'move', isWarmupEligible: true, ...overrides })
}

export function createCooldownHolds(prefix: string, count: number, overrides: Partial<Exercise> = {}): Exercise[] {
  return createPool(prefix, count, { kind: 'stretch', stretchStyle: 'hold', isCooldownEligible: true, ...overrides })
}

/** Settings for legs only, the area of `createExercise`. */
export function createLegSettings(overrides: Partial<GeneratorSettings> = {}): GeneratorSettings {
  return createSettings({ focusAreas: ['legs'], ...overrides })
}

/** Generates a routine, by default for legs from 100 interchangeable exercises. Throws when there is none. */
export function generateOrThrow(settings: Partial<GeneratorSettings>, options: GenerateOptions = {}) {
  const { exercises = createPool('legs', 100), history = [], seed = 1 } = options
  const result = generateRoutine({
    settings: createLegSettings(settings),
    exercises,
    recentRoutineExerciseIds: history,
    random: createSeededRandom(seed),
  })
  if (!result.ok) throw new Error(`generateRoutine failed with reason=${result.reason}`)
  return result
}

export function listPhaseSteps(steps: Step[], phase: Phase = 'main'): Step[] {
  return steps.filter(step => step.phase === phase)
}

export function listPhaseIds(steps: Step[], phase: Phase = 'main'): string[] {
  return listPhaseSteps(steps, phase).flatMap(step => step.exerciseId ?? [])
}

/** The exercises of one phase of a generated routine, in play order. */
export function generateExercises(
  settings: Partial<GeneratorSettings>,
  options: GenerateOptions & { exercises: Exercise[] },
  phase: Phase = 'main',
): Exercise[] {
  const ids = listPhaseIds(generateOrThrow(settings, options).steps, phase)
  return ids.flatMap(id => options.exercises.find(exercise => exercise.id === id) ?? [])
}

/** The number of consecutive pairs of `items` that satisfy `isMatch`. */
export function countNeighbors<Item>(items: Item[], isMatch: (first: Item, second: Item) => boolean): number {
  return items.slice(1).filter((second, index) => isMatch(items[index], second)).length
}

/** Creates 40-second main steps without rests, from one list of exercise ids for each round. */
export function createRounds(...rounds: string[][]): Step[] {
  return rounds
    .flatMap((exerciseIds, roundIndex) => exerciseIds.map(exerciseId => ({ exerciseId, round: roundIndex + 1 })))
    .map((step, order) => ({ ...step, order, phase: 'main', durationSec: 40, customDurationSec: null }))
}
