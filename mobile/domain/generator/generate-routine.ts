import type { Exercise } from '@/mobile/domain/exercise'
import type { FailedResult, GeneratorWarning } from '@/mobile/domain/generator/generator-issues'
import { createMainSteps } from '@/mobile/domain/generator/main-steps'
import { createRoutineLayout } from '@/mobile/domain/generator/routine-layout'
import type { RandomSource } from '@/mobile/domain/generator/sampling'
import { createStretchSteps } from '@/mobile/domain/generator/stretch-phase'
import type { RoutineHistory } from '@/mobile/domain/generator/variety'
import type { GeneratorSettings } from '@/mobile/domain/generator-settings'
import { type Step, sumStepDurations } from '@/mobile/domain/routine'

type GenerateInput = {
  settings: GeneratorSettings
  /** All candidates minus the user's exclusions, stretches included. */
  exercises: readonly Exercise[]
  recentRoutineExerciseIds: RoutineHistory
  random: RandomSource
}

type GeneratedRoutine = { ok: true; steps: Step[]; totalSec: number; warnings: GeneratorWarning[] }

export function generateRoutine({
  settings,
  exercises,
  recentRoutineExerciseIds,
  random,
}: GenerateInput): GeneratedRoutine | FailedResult {
  const layout = createRoutineLayout(settings, exercises)
  if (!layout.ok) return layout

  const { pool, sections, warmup, cooldown, warnings } = layout
  const steps = [
    ...createStretchSteps(warmup, settings, random),
    ...createMainSteps({ pool, sections, history: recentRoutineExerciseIds, settings, random }),
    ...createStretchSteps(cooldown, settings, random),
  ].map(({ exerciseId, phase, durationSec, round }, order) => ({
    order,
    exerciseId,
    phase,
    durationSec,
    customDurationSec: null,
    round,
  }))
  return { ok: true, steps, totalSec: sumStepDurations(steps), warnings }
}
