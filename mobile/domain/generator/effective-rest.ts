import type { GeneratorSettings, Goal } from '@/mobile/domain/generator-settings'

/** Percentages keep halves exact: in floating point, 45 × 0.7 is less than 31.5. */
const REST_PERCENT_BY_GOAL: Record<Goal, number> = { general: 100, fatburn: 70, strength: 130 }

/** `restSec` scaled for the goal and rounded half up. */
export function getEffectiveRestSec(settings: Pick<GeneratorSettings, 'restSec' | 'goal'>): number {
  return Math.round((settings.restSec * REST_PERCENT_BY_GOAL[settings.goal]) / 100)
}
