import { sumBy } from 'es-toolkit'

import { getWorkStep, listNeighborSteps, listReplacedSteps } from '@/mobile/domain/editing/edit-target'
import { listReplacements, type ReplacementQuery } from '@/mobile/domain/editing/replace-exercise'
import type { Exercise } from '@/mobile/domain/exercise'
import { filterLowestCost } from '@/mobile/domain/generator/arrays'
import { getConflictCost } from '@/mobile/domain/generator/neighbor-cost'
import { pickWeighted, type RandomSource } from '@/mobile/domain/generator/sampling'
import { groupByRecency, type RoutineHistory } from '@/mobile/domain/generator/variety'
import { getAreaWeight, getDurationWeight, getSettingsWeight } from '@/mobile/domain/generator/weights'
import { getStepDurationSec, listStepExercises } from '@/mobile/domain/routine'

/** Applied once for each neighboring exercise in the other posture. */
const POSTURE_CHANGE_WEIGHT = 0.2

type RerollInput = ReplacementQuery & { recentRoutineExerciseIds: RoutineHistory; random: RandomSource }

/** Draws a replacement for the exercise at `stepOrder`, or returns null when there is none. */
export function pickRerollExercise(input: RerollInput): Exercise | null {
  const { steps, settings, stepOrder, exerciseMap, recentRoutineExerciseIds, random } = input
  const routineIds = new Set(steps.map(step => step.exerciseId))
  const replacements = filterLowestCost(listReplacements(input), exercise => Number(routineIds.has(exercise.id)))
  const [leastRecentTier] = groupByRecency(replacements, recentRoutineExerciseIds)
  if (leastRecentTier === undefined) return null

  const step = getWorkStep(steps, stepOrder)
  const neighborSteps = listNeighborSteps(steps, listReplacedSteps(steps, settings, stepOrder))
  const neighbors = listStepExercises(neighborSteps, exerciseMap)
  const currentArea = exerciseMap.get(step.exerciseId)?.focusAreas.find(area => settings.focusAreas.includes(area))

  const candidates = filterLowestCost(leastRecentTier, exercise =>
    sumBy(neighbors, neighbor => getConflictCost(exercise, neighbor, settings)),
  )
  const getWeight = (exercise: Exercise): number =>
    getSettingsWeight(exercise, settings) *
    (currentArea === undefined ? 1 : getAreaWeight(exercise, currentArea)) *
    (step.phase === 'main' ? getDurationWeight(exercise, getStepDurationSec(step)) : 1) *
    POSTURE_CHANGE_WEIGHT ** neighbors.filter(neighbor => neighbor.posture !== exercise.posture).length
  return pickWeighted(candidates, getWeight, random)
}
