import { addSeconds } from 'date-fns/addSeconds'

import type { Goal } from '@/mobile/domain/generator-settings'
import type { Session } from '@/mobile/domain/session'

export const HEALTH_ACTIVITIES = ['bodyweight', 'intervals', 'strength', 'stretching'] as const
export type HealthActivity = (typeof HEALTH_ACTIVITIES)[number]

/** The entry that a Session becomes in the health store. */
export type HealthWorkout = {
  /** The id of the Session. */
  id: string
  title: string
  activity: HealthActivity
  start: Date
  end: Date
  /** Measured by the watch, or null. Never estimated. */
  kcal: number | null
  /** Measured by the watch, or null. Never estimated. */
  avgHr: number | null
}

const GOAL_ACTIVITIES: Record<Goal, HealthActivity> = {
  general: 'bodyweight',
  fatburn: 'intervals',
  strength: 'strength',
}

export function getHealthActivity({ mode, settings }: Pick<Session, 'mode' | 'settings'>): HealthActivity {
  return mode === 'stretch' ? 'stretching' : GOAL_ACTIVITIES[settings.goal]
}

/** The interval lasts `activeSec`, because the stores derive the duration from it and receive no pause events. */
export function createHealthWorkout(session: Session): HealthWorkout {
  const start = new Date(session.startedAt)
  return {
    id: session.id,
    title: session.title,
    activity: getHealthActivity(session),
    start,
    end: addSeconds(start, session.activeSec),
    kcal: session.kcal,
    avgHr: session.avgHr,
  }
}
