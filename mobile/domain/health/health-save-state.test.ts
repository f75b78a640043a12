import { describe, expect, it } from 'vitest'

import { getHealthSaveState } from '@/mobile/domain/health/health-save-state'
import { createEligibleSession } from '@/test/support/session'

describe('getHealthSaveState', () => {
  it.each([
    { isFinished: false, completedSteps: 1, activeSec: 59, expected: 'too_short' },
    { isFinished: false, completedSteps: 0, activeSec: 60, expected: 'eligible' },
    { isFinished: true, completedSteps: 1, activeSec: 10, expected: 'eligible' },
    { isFinished: true, completedSteps: 0, activeSec: 59, expected: 'too_short' },
    { isFinished: true, completedSteps: 0, activeSec: 60, expected: 'eligible' },
  ])(
    'is $expected for isFinished $isFinished, completedSteps $completedSteps and activeSec $activeSec',
    ({ expected, ...overrides }) => {
      expect(getHealthSaveState(createEligibleSession(overrides), 'granted')).toBe(expected)
    },
  )

  it('is eligible before the permission is requested', () => {
    expect(getHealthSaveState(createEligibleSession(), 'undetermined')).toBe('eligible')
  })

  it('reports a denial even for a session that is too short', () => {
    expect(getHealthSaveState(createEligibleSession({ activeSec: 2, completedSteps: 0 }), 'denied')).toBe('denied')
  })

  it('reports a denial even when the watch is the writer', () => {
    expect(getHealthSaveState(createEligibleSession({ healthWriter: 'watch' }), 'denied')).toBe('denied')
  })

  it('stays saved after the permission is revoked', () => {
    expect(getHealthSaveState(createEligibleSession({ healthSaved: true }), 'denied')).toBe('saved')
  })

  it('is not eligible when the watch is the writer', () => {
    expect(getHealthSaveState(createEligibleSession({ healthWriter: 'watch' }), 'granted')).toBe('delegated_to_watch')
  })

  it('is unavailable without a health store', () => {
    expect(getHealthSaveState(createEligibleSession(), 'unavailable')).toBe('unavailable')
  })
})
