import type { FocusArea } from '@/mobile/domain/exercise'

/** The routine exists, but a phase has fewer matching exercises than the settings ask for. */
export type GeneratorWarning = 'pool_too_small' | 'warmup_too_small' | 'cooldown_too_small'

/** No main set can cover every selected focus area. */
type GeneratorFailure = 'area_without_exercises' | 'too_few_steps'

export type FailedResult = {
  ok: false
  reason: GeneratorFailure
  /** The selected areas with no matching exercise. Empty for `too_few_steps`. */
  uncoveredAreas: FocusArea[]
}
