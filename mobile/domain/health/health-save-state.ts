import type { HealthStatus } from '@/mobile/domain/health/health-status'
import type { Session } from '@/mobile/domain/session'

/** `eligible` is the only state in which the phone may write the session. */
export type HealthSaveState = 'saved' | 'denied' | 'delegated_to_watch' | 'unavailable' | 'too_short' | 'eligible'

const MIN_ACTIVE_SEC = 60

/** A session needs one minute of active time, unless it was finished with at least one completed step. */
function isTooShort({ activeSec, isFinished, completedSteps }: Session): boolean {
  return activeSec < MIN_ACTIVE_SEC && !(isFinished && completedSteps > 0)
}

export function getHealthSaveState(session: Session, status: HealthStatus): HealthSaveState {
  if (session.healthSaved) return 'saved'
  // The phone and the watch share one HealthKit permission, so a denial applies to both.
  if (status === 'denied') return 'denied'
  if (session.healthWriter === 'watch') return 'delegated_to_watch'
  if (status === 'unavailable') return 'unavailable'
  return isTooShort(session) ? 'too_short' : 'eligible'
}
