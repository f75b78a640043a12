import type { FailedResult, GeneratorWarning } from '@/mobile/domain/generator/generator-issues'
import type { GeneratorSettings } from '@/mobile/domain/generator-settings'
import { FOCUS_AREA_LABELS } from '@/mobile/ui/text/labels'

export const WARNING_MESSAGES: Record<GeneratorWarning, string> = {
  pool_too_small: 'Few exercises match, so some repeat. Add a focus area, a level or equipment for more variety.',
  warmup_too_small: 'Few warm-up moves match, so the warm-up is shorter than usual.',
  cooldown_too_small: 'Few stretches match, so the cool-down is shorter than usual.',
}

/** Says why there is no routine, and names the setting to change. */
export function describeFailure({ reason, uncoveredAreas }: FailedResult, settings: GeneratorSettings): string {
  if (reason === 'area_without_exercises') {
    const areas = uncoveredAreas.map(area => FOCUS_AREA_LABELS[area]).join(', ')
    return `No exercise matches for ${areas}. Change the focus, level or equipment, or include exercises again in Settings.`
  }
  const remedy = settings.timerStyle === 'blocks' ? 'Raise the block size' : 'Add time, shorten the work time'
  return `Too few exercises fit to cover every focus area. ${remedy} or pick fewer areas.`
}
