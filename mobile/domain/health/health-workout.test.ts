import { describe, expect, it } from 'vitest'

import { createHealthWorkout } from '@/mobile/domain/health/health-workout'
import { createSettings } from '@/test/support/factories'
import { createEligibleSession } from '@/test/support/session'

describe('createHealthWorkout', () => {
  it('excludes a long pause from the interval', () => {
    const session = createEligibleSession({
      startedAt: '2027-01-04T07:00:00.000Z',
      endedAt: '2027-01-04T09:30:00.000Z',
      activeSec: 300,
    })
    expect(createHealthWorkout(session)).toMatchObject({
      start: new Date('2027-01-04T07:00:00.000Z'),
      end: new Date('2027-01-04T07:05:00.000Z'),
    })
  })

  it.each([
    ['general', 'bodyweight'],
    ['fatburn', 'intervals'],
    ['strength', 'strength'],
  ] as const)('maps the goal %s to the activity %s', (goal, expectedActivity) => {
    const session = createEligibleSession({ settings: createSettings({ goal }) })
    expect(createHealthWorkout(session).activity).toBe(expectedActivity)
  })

  it('maps a stretch session to stretching, regardless of the goal', () => {
    const session = createEligibleSession({ mode: 'stretch', settings: createSettings({ goal: 'fatburn' }) })
    expect(createHealthWorkout(session).activity).toBe('stretching')
  })

  it('does not estimate calories or heart rate', () => {
    expect(createHealthWorkout(createEligibleSession())).toMatchObject({ kcal: null, avgHr: null })
  })

  it('keeps the calories and heart rate that the watch measured', () => {
    expect(createHealthWorkout(createEligibleSession({ kcal: 84, avgHr: 131 }))).toMatchObject({ kcal: 84, avgHr: 131 })
  })
})
