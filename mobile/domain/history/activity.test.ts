import { format } from 'date-fns/format'
import { afterEach, expect, it, vi } from 'vitest'

import { getActivityStart, listActivityWeeks, sumActivity } from '@/mobile/domain/history/activity'
import { createSessionListItems } from '@/mobile/domain/history/session-list'
import { createPastSession } from '@/test/support/files'

afterEach(() => vi.unstubAllEnvs())

function listActiveDates(timestamps: string[], today: string) {
  const sessions = timestamps.map(timestamp => createPastSession(timestamp))
  return listActivityWeeks(sessions, new Date(today))
    .flatMap(week => week.days)
    .filter(day => day.sessionCount > 0)
    .map(day => format(day.date, 'yyyy-MM-dd'))
}

it('sums this week from Monday', () => {
  const startTimes = ['2027-01-03T23:59', '2027-01-04T00:00', '2027-01-04T18:00', '2027-01-06T07:00']
  const sessions = startTimes.map(startTime => createPastSession(startTime, { activeSec: 600 }))
  const weeks = listActivityWeeks(sessions, new Date('2027-01-10T12:00'))
  expect(sumActivity(weeks.slice(-1))).toEqual({ activeSec: 1800, sessionCount: 3, activeDayCount: 2 })
})

it('starts on the Monday 15 weeks before this one', () => {
  expect(getActivityStart(new Date('2027-01-10T12:00'))).toEqual(new Date('2026-09-21T00:00'))
})

it.each([
  ['Pacific/Auckland', '2027-01-06'],
  ['Europe/London', '2027-01-05'],
  ['Pacific/Honolulu', '2027-01-05'],
  ['Asia/Kathmandu', '2027-01-06'],
])('counts a session on its local date in %s', (timeZone, expectedDate) => {
  vi.stubEnv('TZ', timeZone)
  expect(listActiveDates(['2027-01-05T18:20Z'], '2027-01-08T12:00')).toEqual([expectedDate])
})

it.each([
  ['a day of 23 hours', 'America/New_York', '2027-03-14', '2027-03-15'],
  ['a day of 25 hours', 'Europe/Berlin', '2026-10-25', '2026-10-26'],
  ['a day that starts at 01:00', 'America/Santiago', '2026-09-06', '2026-09-07'],
])('separates the days around the end of %s', (_description, timeZone, changeDate, nextDate) => {
  vi.stubEnv('TZ', timeZone)
  const timestamps = [`${changeDate}T23:30`, `${nextDate}T00:30`]
  expect(listActiveDates(timestamps, `${nextDate}T12:00`)).toEqual([changeDate, nextDate])
})

it('groups the session list by local date', () => {
  vi.stubEnv('TZ', 'America/Los_Angeles')
  const sessions = ['2027-01-06T09:00Z', '2027-01-06T07:00Z', '2027-01-05T20:00Z'].map(time => createPastSession(time))
  expect(createSessionListItems(sessions).map(item => item.isFirstOfDay)).toEqual([true, true, false])
})
