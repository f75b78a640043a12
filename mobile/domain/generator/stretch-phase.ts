import { meanBy, range, sortBy, sum } from 'es-toolkit'

import type { Exercise } from '@/mobile/domain/exercise'
import { drawExercises } from '@/mobile/domain/generator/draw-exercises'
import { filterPool } from '@/mobile/domain/generator/exercise-pool'
import type { UnorderedStep } from '@/mobile/domain/generator/main-steps'
import type { RandomSource } from '@/mobile/domain/generator/sampling'
import type { GeneratorSettings } from '@/mobile/domain/generator-settings'

type StretchPhaseName = 'warmup' | 'cooldown'

/** A warm-up or cool-down before the draw. `count` is 0 when the phase is switched off. */
export type StretchPhase = { name: StretchPhaseName; pool: Exercise[]; count: number; isPoolTooSmall: boolean }

/** A warm-up rises from the floor and ends with its most intense move. A cool-down ends on the floor. */
const SORT_CRITERIA: Record<StretchPhaseName, ((exercise: Exercise) => number)[]> = {
  warmup: [
    exercise => Number(exercise.posture === 'standing'),
    exercise => Number(exercise.isHighImpact),
    exercise => Number(exercise.isCardio),
    exercise => exercise.difficulty,
  ],
  cooldown: [exercise => Number(exercise.posture === 'floor')],
}

function getRequestedCount(workoutSec: number): number {
  if (workoutSec < 15 * 60) return 3
  return workoutSec < 30 * 60 ? 4 : 5
}

export function planStretchPhase(
  name: StretchPhaseName,
  settings: GeneratorSettings,
  exercises: readonly Exercise[],
  workoutSec: number,
): StretchPhase {
  if (!settings[name]) return { name, pool: [], count: 0, isPoolTooSmall: false }

  const pool = filterPool(exercises, settings, name)
  const requestedCount = getRequestedCount(workoutSec)
  return { name, pool, count: Math.min(requestedCount, pool.length), isPoolTooSmall: pool.length < requestedCount }
}

/** `isExact` is true when every possible draw lasts `durationSec`. */
export function estimateStretchDuration({ pool, count }: StretchPhase): { durationSec: number; isExact: boolean } {
  if (count === 0) return { durationSec: 0, isExact: true }

  const durationsSec = pool.map(exercise => exercise.defaultSec).sort((first, second) => first - second)
  return {
    durationSec: Math.round(count * meanBy(pool, exercise => exercise.defaultSec)),
    isExact: sum(durationsSec.slice(0, count)) === sum(durationsSec.slice(-count)),
  }
}

export function createStretchSteps(
  { name, pool, count }: StretchPhase,
  settings: GeneratorSettings,
  random: RandomSource,
): UnorderedStep[] {
  const drawn = drawExercises({ tiers: [pool], durationsSec: range(count).map(() => null), settings, random })
  return sortBy(drawn, SORT_CRITERIA[name]).map(exercise => ({
    exerciseId: exercise.id,
    phase: name,
    durationSec: exercise.defaultSec,
    round: 1,
  }))
}
