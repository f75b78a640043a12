import { sumBy } from 'es-toolkit'

import type { Exercise } from '@/mobile/domain/exercise'
import { getMinCoverSize, listUncoveredAreas } from '@/mobile/domain/generator/coverage'
import { filterPool } from '@/mobile/domain/generator/exercise-pool'
import type { FailedResult, GeneratorWarning } from '@/mobile/domain/generator/generator-issues'
import { createMainLayout, type Section } from '@/mobile/domain/generator/main-layout'
import { planStretchPhase, type StretchPhase } from '@/mobile/domain/generator/stretch-phase'
import { getTargetSec, getTotalRestSec } from '@/mobile/domain/generator/timing'
import type { GeneratorSettings } from '@/mobile/domain/generator-settings'

/** Everything about a routine that does not depend on the random source or the history. */
export type RoutineLayout = {
  ok: true
  pool: Exercise[]
  minCoverSize: number
  sections: Section[]
  mainStepCount: number
  mainSec: number
  warmup: StretchPhase
  cooldown: StretchPhase
  warnings: GeneratorWarning[]
}

export function createRoutineLayout(
  settings: GeneratorSettings,
  exercises: readonly Exercise[],
): RoutineLayout | FailedResult {
  const pool = filterPool(exercises, settings, 'main')
  const uncoveredAreas = listUncoveredAreas(settings.focusAreas, pool)
  if (uncoveredAreas.length > 0) return { ok: false, reason: 'area_without_exercises', uncoveredAreas }

  const { sections, requestedExerciseCount } = createMainLayout(settings, pool.length)
  const minCoverSize = getMinCoverSize(settings.focusAreas, pool)
  if (requestedExerciseCount < minCoverSize) return { ok: false, reason: 'too_few_steps', uncoveredAreas: [] }

  const workSteps = sections.flatMap(section => section.steps)
  const mainSec = sumBy(workSteps, step => step.durationSec) + getTotalRestSec(settings, workSteps.length)

  // totalMinutes does not apply to Repeating Blocks.
  const workoutSec = settings.timerStyle === 'blocks' ? mainSec : getTargetSec(settings)
  const warmup = planStretchPhase('warmup', settings, exercises, workoutSec)
  const cooldown = planStretchPhase('cooldown', settings, exercises, workoutSec)

  const warnings: GeneratorWarning[] = []
  if (pool.length < requestedExerciseCount) warnings.push('pool_too_small')
  if (warmup.isPoolTooSmall) warnings.push('warmup_too_small')
  if (cooldown.isPoolTooSmall) warnings.push('cooldown_too_small')

  const mainStepCount = workSteps.length
  return { ok: true, pool, minCoverSize, sections, mainStepCount, mainSec, warmup, cooldown, warnings }
}
