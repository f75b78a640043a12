import { uniq } from 'es-toolkit'

import type { Difficulty, Exercise } from '@/mobile/domain/exercise'
import { DEFAULT_GENERATOR_SETTINGS } from '@/mobile/domain/generator-settings'
import { type Routine, type Step, sumStepDurations } from '@/mobile/domain/routine'

/** The rest between two exercises of a fixed routine. */
export const POSITION_CHANGE_SEC = 5

/** One step for each exercise, at its `defaultSec`, with a position change between each two. */
export function createFixedSteps(exercises: readonly Exercise[]): Step[] {
  const positionChange = { exerciseId: null, phase: 'rest', durationSec: POSITION_CHANGE_SEC } as const
  return exercises
    .flatMap((exercise, index) => {
      const workStep = { exerciseId: exercise.id, phase: 'main', durationSec: exercise.defaultSec } as const
      return index === 0 ? [workStep] : [positionChange, workStep]
    })
    .map((step, order) => ({ ...step, order, customDurationSec: null, round: 1 }))
}

/** An unsaved routine that plays exactly `exercises`: a stretch session, or a single exercise to try. */
export function createFixedRoutine(input: {
  id: string
  name: string
  exercises: readonly Exercise[]
  createdAt: string
}): Routine {
  const { id, name, exercises, createdAt } = input
  const steps = createFixedSteps(exercises)
  return {
    id,
    name,
    settings: {
      ...DEFAULT_GENERATOR_SETTINGS,
      focusAreas: uniq(exercises.flatMap(exercise => exercise.focusAreas)),
      equipment: uniq(exercises.flatMap(exercise => exercise.equipment)),
      difficulty: exercises.reduce<Difficulty>(
        (highest, { difficulty }) => (difficulty > highest ? difficulty : highest),
        1,
      ),
      restSec: POSITION_CHANGE_SEC,
    },
    steps,
    totalSec: sumStepDurations(steps),
    saved: false,
    createdAt,
  }
}
