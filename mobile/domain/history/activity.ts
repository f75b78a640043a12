import { addDays } from 'date-fns/addDays'
import { addWeeks } from 'date-fns/addWeeks'
import { startOfDay } from 'date-fns/startOfDay'
import { startOfISOWeek } from 'date-fns/startOfISOWeek'
import { groupBy, range, sumBy } from 'es-toolkit'

import type { Session } from '@/mobile/domain/session'

// Days are local and weeks start on Monday. A session belongs to the day on which it started.

export const ACTIVITY_WEEK_COUNT = 16
const DAYS_PER_WEEK = 7

export type SessionActivity = Pick<Session, 'startedAt' | 'activeSec'>
export type ActivityDay = { date: Date; activeSec: number; sessionCount: number }
export type ActivityWeek = { startDate: Date; days: ActivityDay[] }
type ActivityTotals = { activeSec: number; sessionCount: number; activeDayCount: number }

/** The first instant of the oldest week that `listActivityWeeks` returns. */
export function getActivityStart(today: Date): Date {
  return startOfISOWeek(addWeeks(today, 1 - ACTIVITY_WEEK_COUNT))
}

/** Oldest first. The last week contains `today`. */
export function listActivityWeeks(sessions: readonly SessionActivity[], today: Date): ActivityWeek[] {
  const sessionsByDay = groupBy(sessions, session => startOfDay(session.startedAt).getTime())
  const activityStart = getActivityStart(today)

  return range(ACTIVITY_WEEK_COUNT).map(weekIndex => {
    const startDate = addWeeks(activityStart, weekIndex)
    const days = range(DAYS_PER_WEEK).map(dayIndex => {
      const date = startOfDay(addDays(startDate, dayIndex))
      const daySessions = sessionsByDay[date.getTime()] ?? []
      return { date, activeSec: sumBy(daySessions, session => session.activeSec), sessionCount: daySessions.length }
    })
    return { startDate, days }
  })
}

export function sumActivity(weeks: readonly ActivityWeek[]): ActivityTotals {
  const days = weeks.flatMap(week => week.days)
  return {
    activeSec: sumBy(days, day => day.activeSec),
    sessionCount: sumBy(days, day => day.sessionCount),
    activeDayCount: days.filter(day => day.sessionCount > 0).length,
  }
}
