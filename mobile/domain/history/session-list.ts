import { isSameDay } from 'date-fns/isSameDay'

import type { Session } from '@/mobile/domain/session'

export type SessionSummary = Omit<Session, 'settings' | 'steps'>
export type SessionListItem = { session: SessionSummary; isFirstOfDay: boolean }

/** Marks where each local day begins in `sessions`, which is sorted by start time. */
export function createSessionListItems(sessions: readonly SessionSummary[]): SessionListItem[] {
  return sessions.map((session, index) => {
    const previousSession = sessions[index - 1]
    return { session, isFirstOfDay: !previousSession || !isSameDay(previousSession.startedAt, session.startedAt) }
  })
}
