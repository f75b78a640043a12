import { beforeEach, describe, expect, it, vi } from 'vitest'

import { createHealthKitAdapter } from '@/mobile/adapters/health-kit'
import { createHealthWorkout } from '@/mobile/domain/health/health-workout'
import { createEligibleSession } from '@/test/support/session'

const { healthKit, openURL } = vi.hoisted(() => ({
  openURL: vi.fn(),
  healthKit: {
    isHealthDataAvailable: vi.fn(() => true),
    authorizationStatusFor: vi.fn(() => 0),
    requestAuthorization: vi.fn(async () => true),
    saveWorkoutSample: vi.fn(),
    AuthorizationStatus: { notDetermined: 0, sharingDenied: 1, sharingAuthorized: 2 },
    WorkoutActivityType: {
      crossTraining: 11,
      functionalStrengthTraining: 20,
      flexibility: 62,
      highIntensityIntervalTraining: 63,
    },
  },
}))
vi.mock('@kingstinct/react-native-healthkit', () => healthKit)
vi.mock('react-native', () => ({ Linking: { openURL } }))

const adapter = createHealthKitAdapter()
const workout = createHealthWorkout(createEligibleSession())

beforeEach(() => {
  vi.resetAllMocks()
})

describe('getStatus', () => {
  it.each([
    [0, 'undetermined'],
    [1, 'denied'],
    [2, 'granted'],
  ])('maps the workout authorization status %i to %s', async (authorizationStatus, expectedStatus) => {
    healthKit.authorizationStatusFor.mockReturnValue(authorizationStatus)
    expect(await adapter.getStatus()).toBe(expectedStatus)
    expect(healthKit.authorizationStatusFor).toHaveBeenCalledExactlyOnceWith('HKWorkoutTypeIdentifier')
  })

  it('is unavailable without health data', async () => {
    healthKit.isHealthDataAvailable.mockReturnValue(false)
    expect(await adapter.getStatus()).toBe('unavailable')
    expect(healthKit.authorizationStatusFor).not.toHaveBeenCalled()
  })

  it('rejects when the library throws synchronously', async () => {
    healthKit.authorizationStatusFor.mockImplementation(() => {
      throw new Error('invalid type')
    })
    await expect(adapter.getStatus()).rejects.toThrow('invalid type')
  })
})

describe('requestPermission', () => {
  it('requests write access to workouts and no read access', async () => {
    await adapter.requestPermission()
    expect(healthKit.requestAuthorization).toHaveBeenCalledExactlyOnceWith({ toShare: ['HKWorkoutTypeIdentifier'] })
  })

  it.each([
    [1, 'denied'],
    [2, 'granted'],
  ])('reads the status %i after the prompt and returns %s', async (authorizationStatus, expectedStatus) => {
    healthKit.requestAuthorization.mockImplementation(async () => {
      healthKit.authorizationStatusFor.mockReturnValue(authorizationStatus)
      return true
    })
    expect(await adapter.requestPermission()).toBe(expectedStatus)
  })

  it('rejects when the request fails', async () => {
    healthKit.requestAuthorization.mockRejectedValue(new Error('missing entitlement'))
    await expect(adapter.requestPermission()).rejects.toThrow('missing entitlement')
  })
})

describe('saveWorkout', () => {
  it('saves one workout with the session id as its sync identifier, without samples or totals', async () => {
    await adapter.saveWorkout(workout)
    expect(healthKit.saveWorkoutSample).toHaveBeenCalledExactlyOnceWith(
      11,
      [],
      new Date('2027-01-04T07:00:00.000Z'),
      new Date('2027-01-04T07:10:00.000Z'),
      undefined,
      { HKMetadataKeySyncIdentifier: 'session', HKMetadataKeySyncVersion: 1 },
    )
  })

  it('stores measured calories and heart rate on the workout', async () => {
    await adapter.saveWorkout({ ...workout, kcal: 84.5, avgHr: 130.6 })
    expect(healthKit.saveWorkoutSample).toHaveBeenCalledExactlyOnceWith(
      11,
      [],
      workout.start,
      workout.end,
      { energyBurned: 84.5 },
      expect.objectContaining({ 'Average heart rate (bpm)': 131 }),
    )
  })

  it.each([
    ['intervals', 'highIntensityIntervalTraining'],
    ['strength', 'functionalStrengthTraining'],
    ['stretching', 'flexibility'],
  ] as const)('saves the activity %s as %s', async (activity, expectedType) => {
    await adapter.saveWorkout({ ...workout, activity })
    expect(healthKit.saveWorkoutSample.mock.lastCall?.[0]).toBe(healthKit.WorkoutActivityType[expectedType])
  })

  it('rejects when HealthKit rejects the write', async () => {
    healthKit.saveWorkoutSample.mockRejectedValue(new Error('Not authorized'))
    await expect(adapter.saveWorkout(workout)).rejects.toThrow('Not authorized')
  })
})

describe('openSettings', () => {
  it('opens the Health app', async () => {
    await adapter.openSettings()
    expect(openURL).toHaveBeenCalledExactlyOnceWith('x-apple-health://')
  })
})
