import type { Session } from '@/mobile/domain/session'
import { createSettings, createSteps } from '@/test/support/factories'

/** A finished ten-minute workout that the phone has not written to the health store yet. */
export function createEligibleSession(overrides: Partial<Session> = {}): Session {
  return {
    id: 'session',
    routineId: 'routine',
    title: 'Core + Legs',
    mode: 'workout',
    startedAt: '2027-01-04T07:00:00.000Z',
    endedAt: '2027-01-04T07:10:00.000Z',
    activeSec: 600,
    completedSteps: 1,
    skippedSteps: 0,
    isFinished: true,
    avgHr: null,
    kcal: null,
    healthSaved: false,
    healthWriter: 'phone',
    settings: createSettings(),
    steps: createSteps(['squat', 600]),
    ...overrides,
  }
}
