import { type Routine, sumStepDurations } from '@/mobile/domain/routine'
import type { Session } from '@/mobile/domain/session'

/** A new, unsaved routine with the steps of `session`. It is independent of the routine that was played. */
export function createRoutineFromSession(session: Session, id: string, now: Date): Routine {
  const { title, settings, steps } = session
  return {
    id,
    name: title,
    settings,
    steps,
    totalSec: sumStepDurations(steps),
    saved: false,
    createdAt: now.toISOString(),
  }
}
