import type { Exercise } from '@/mobile/domain/exercise'
import type { FailedResult, GeneratorWarning } from '@/mobile/domain/generator/generator-issues'
import { createRoutineLayout } from '@/mobile/domain/generator/routine-layout'
import { estimateStretchDuration } from '@/mobile/domain/generator/stretch-phase'
import { suggestWorkTime, type WorkTimeSuggestion } from '@/mobile/domain/generator/suggest-work-time'
import type { GeneratorSettings } from '@/mobile/domain/generator-settings'

type PlanInput = {
  settings: GeneratorSettings
  /** All candidates minus the user's exclusions, stretches included. */
  exercises: readonly Exercise[]
}

type SuccessfulPlan = {
  ok: true
  /** Work and rest of the main set. */
  mainSec: number
  /** Work steps of the main set. */
  mainStepCount: number
  warmupCount: number
  cooldownCount: number
  /** `mainSec` plus an estimate of the warm-up and cool-down. */
  totalSec: number
  /** False when the total depends on which stretches are drawn. */
  isTotalExact: boolean
  warnings: GeneratorWarning[]
  suggestion: WorkTimeSuggestion | null
}

export type RoutinePlan = SuccessfulPlan | FailedResult

/** Predicts the result of `generateRoutine` without drawing any exercise. */
export function planRoutine({ settings, exercises }: PlanInput): RoutinePlan {
  const layout = createRoutineLayout(settings, exercises)
  if (!layout.ok) return layout

  const warmupEstimate = estimateStretchDuration(layout.warmup)
  const cooldownEstimate = estimateStretchDuration(layout.cooldown)
  return {
    ok: true,
    mainSec: layout.mainSec,
    mainStepCount: layout.mainStepCount,
    warmupCount: layout.warmup.count,
    cooldownCount: layout.cooldown.count,
    totalSec: warmupEstimate.durationSec + layout.mainSec + cooldownEstimate.durationSec,
    isTotalExact: warmupEstimate.isExact && cooldownEstimate.isExact,
    warnings: layout.warnings,
    suggestion: suggestWorkTime(settings, layout),
  }
}
