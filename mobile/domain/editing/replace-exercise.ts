import { difference, intersection } from 'es-toolkit'

import { getWorkStep, listNeighborSteps, listReplacedSteps } from '@/mobile/domain/editing/edit-target'
import type { Exercise, ExerciseMap } from '@/mobile/domain/exercise'
import { filterLowestCost } from '@/mobile/domain/generator/arrays'
import { listUncoveredAreas } from '@/mobile/domain/generator/coverage'
import { filterPool, type WorkPhase } from '@/mobile/domain/generator/exercise-pool'
import type { GeneratorSettings } from '@/mobile/domain/generator-settings'
import { findStepExercise, isStretchRoutine, listStepExercises, type Step } from '@/mobile/domain/routine'

type StepTarget = { steps: readonly Step[]; settings: GeneratorSettings; stepOrder: number }

export type ReplacementQuery = StepTarget & {
  /** All candidates minus the user's exclusions. */
  exercises: readonly Exercise[]
  /** Every exercise on the device, excluded ones included. */
  exerciseMap: ExerciseMap
}

/** The phase whose pool supplies the replacement. A stretch routine has only main steps, and stays all stretches. */
function getPoolPhase({ steps, stepOrder, exerciseMap }: ReplacementQuery): WorkPhase {
  const step = getWorkStep(steps, stepOrder)
  const mainSteps = steps.filter(({ phase }) => phase === 'main')
  if (step.phase !== 'main' || !isStretchRoutine(mainSteps, exerciseMap)) return step.phase
  return findStepExercise(step, exerciseMap)?.stretchStyle === 'move' ? 'warmup' : 'cooldown'
}

function filterByCoverage(
  candidates: readonly Exercise[],
  replacedSteps: readonly Step[],
  { steps, settings, exerciseMap }: ReplacementQuery,
): Exercise[] {
  const keptSteps = difference(steps, replacedSteps).filter(step => step.phase === 'main')
  const missingAreas = listUncoveredAreas(settings.focusAreas, listStepExercises(keptSteps, exerciseMap))
  const [currentExercise] = listStepExercises(replacedSteps, exerciseMap)

  // The areas of a deleted exercise are unknown, so its replacement restores as many missing areas as one exercise can.
  if (currentExercise === undefined) {
    return filterLowestCost(candidates, candidate => listUncoveredAreas(missingAreas, [candidate]).length)
  }
  const requiredAreas = intersection(missingAreas, currentExercise.focusAreas)
  return candidates.filter(candidate => listUncoveredAreas(requiredAreas, [candidate]).length === 0)
}

/** The exercises that can replace the one at `stepOrder` with no filter broken, no area lost and no repeat. */
export function listReplacements(query: ReplacementQuery): Exercise[] {
  const { steps, settings, stepOrder, exercises } = query
  const { phase } = getWorkStep(steps, stepOrder)
  const replacedSteps = listReplacedSteps(steps, settings, stepOrder)

  const affectedRounds = new Set(replacedSteps.map(step => step.round))
  const roundSteps = steps.filter(step => step.phase === phase && affectedRounds.has(step.round))
  const usedIds = new Set([...roundSteps, ...listNeighborSteps(steps, replacedSteps)].map(step => step.exerciseId))

  const poolPhase = getPoolPhase(query)
  const candidates = filterPool(exercises, settings, poolPhase).filter(exercise => !usedIds.has(exercise.id))
  return poolPhase === 'main' ? filterByCoverage(candidates, replacedSteps, query) : candidates
}

/** Puts `exercise` at `stepOrder`, and in the other rounds of a block or ladder. Custom durations are kept. */
export function replaceExercise({ steps, settings, stepOrder, exercise }: StepTarget & { exercise: Exercise }): Step[] {
  const replacedSteps = listReplacedSteps(steps, settings, stepOrder)
  return steps.map(step => {
    if (!replacedSteps.includes(step)) return step
    const isTimedByStyle = step.phase === 'main' && exercise.kind === 'exercise'
    const durationSec = isTimedByStyle ? step.durationSec : exercise.defaultSec
    return { ...step, exerciseId: exercise.id, durationSec }
  })
}
