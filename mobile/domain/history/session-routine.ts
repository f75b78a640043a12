import { type Routine, sumStepDurations } from '@/mobile/domain/routine'
import type { Session } from '@/mobile/domain/session'

/** A new, unsaved routine with the steps of `session`. It is independent of the routine that was played. */
export function createRoutineFromSession(session: Session, identity: Pick<Routine, 'id' | 'createdAt'>): Routine {
  const { title, settings, steps } = session
  return { ...identity, name: title, settings, steps, totalSec: sumStepDurations(steps), saved: false }
}
