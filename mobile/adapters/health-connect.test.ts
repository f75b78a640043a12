import { beforeEach, describe, expect, it, vi } from 'vitest'

import { createHealthConnectAdapter } from '@/mobile/adapters/health-connect'
import { createHealthWorkout } from '@/mobile/domain/health/health-workout'
import { createEligibleSession } from '@/test/support/session'

const { healthConnect, storedItems } = vi.hoisted(() => ({
  storedItems: new Map<string, string>(),
  healthConnect: {
    getSdkStatus: vi.fn(async () => 3),
    initialize: vi.fn(async () => true),
    getGrantedPermissions: vi.fn(async (): Promise<object[]> => []),
    requestPermission: vi.fn(async (): Promise<object[]> => []),
    insertRecords: vi.fn(),
    openHealthConnectSettings: vi.fn(),
    SdkAvailabilityStatus: { SDK_AVAILABLE: 3 },
    RecordingMethod: { RECORDING_METHOD_ACTIVELY_RECORDED: 1 },
    ExerciseType: { CALISTHENICS: 13, HIGH_INTENSITY_INTERVAL_TRAINING: 36, STRENGTH_TRAINING: 70, STRETCHING: 71 },
  },
}))
vi.mock('react-native-health-connect', () => healthConnect)
vi.mock('@react-native-async-storage/async-storage', () => ({
  default: {
    getItem: async (key: string) => storedItems.get(key) ?? null,
    setItem: async (key: string, value: string) => void storedItems.set(key, value),
  },
}))

const WRITE_EXERCISE = { accessType: 'write', recordType: 'ExerciseSession' }
const adapter = createHealthConnectAdapter()
const workout = createHealthWorkout(createEligibleSession())

beforeEach(() => {
  vi.resetAllMocks()
  storedItems.clear()
})

describe('getStatus', () => {
  it.each([1, 2])('is unavailable for the SDK status %i, without initializing the client', async sdkStatus => {
    healthConnect.getSdkStatus.mockResolvedValue(sdkStatus)
    expect(await adapter.getStatus()).toBe('unavailable')
    expect(healthConnect.initialize).not.toHaveBeenCalled()
  })

  it('initializes the client before reading the permissions', async () => {
    await adapter.getStatus()
    expect(healthConnect.initialize).toHaveBeenCalledBefore(healthConnect.getGrantedPermissions)
  })

  it('is undetermined before the first request', async () => {
    expect(await adapter.getStatus()).toBe('undetermined')
  })

  it('is denied after a denied request, also after a restart', async () => {
    await adapter.requestPermission()
    expect(await createHealthConnectAdapter().getStatus()).toBe('denied')
  })

  it('is granted when the user allows writing in Health Connect after a denial', async () => {
    await adapter.requestPermission()
    healthConnect.getGrantedPermissions.mockResolvedValue([WRITE_EXERCISE])
    expect(await adapter.getStatus()).toBe('granted')
  })

  it('ignores other permissions', async () => {
    healthConnect.getGrantedPermissions.mockResolvedValue([
      { accessType: 'read', recordType: 'ExerciseSession' },
      { accessType: 'write', recordType: 'Steps' },
    ])
    expect(await adapter.getStatus()).toBe('undetermined')
  })

  it('rejects when initialization fails', async () => {
    healthConnect.initialize.mockRejectedValue(new Error('Service not available'))
    await expect(adapter.getStatus()).rejects.toThrow('Service not available')
  })
})

describe('requestPermission', () => {
  it('requests write access to exercise sessions and nothing else', async () => {
    await adapter.requestPermission()
    expect(healthConnect.requestPermission).toHaveBeenCalledExactlyOnceWith([WRITE_EXERCISE])
  })

  it('returns granted when the user allows writing', async () => {
    healthConnect.requestPermission.mockImplementation(async () => {
      healthConnect.getGrantedPermissions.mockResolvedValue([WRITE_EXERCISE])
      return [WRITE_EXERCISE]
    })
    expect(await adapter.requestPermission()).toBe('granted')
  })

  it('returns denied when the user cancels', async () => {
    expect(await adapter.requestPermission()).toBe('denied')
  })

  it('stays undetermined when the request fails', async () => {
    healthConnect.requestPermission.mockRejectedValue(new Error('request failed'))
    await expect(adapter.requestPermission()).rejects.toThrow('request failed')
    expect(await adapter.getStatus()).toBe('undetermined')
  })
})

describe('saveWorkout', () => {
  it('inserts one exercise session with the session id as its client record id', async () => {
    await adapter.saveWorkout(workout)
    expect(healthConnect.insertRecords).toHaveBeenCalledExactlyOnceWith([
      {
        recordType: 'ExerciseSession',
        exerciseType: 13,
        title: 'Core + Legs',
        startTime: '2027-01-04T07:00:00.000Z',
        endTime: '2027-01-04T07:10:00.000Z',
        metadata: { clientRecordId: 'session', recordingMethod: 1 },
      },
    ])
  })

  it.each([
    ['intervals', 'HIGH_INTENSITY_INTERVAL_TRAINING'],
    ['strength', 'STRENGTH_TRAINING'],
    ['stretching', 'STRETCHING'],
  ] as const)('saves the activity %s as %s', async (activity, expectedType) => {
    await adapter.saveWorkout({ ...workout, activity })
    expect(healthConnect.insertRecords).toHaveBeenCalledExactlyOnceWith([
      expect.objectContaining({ exerciseType: healthConnect.ExerciseType[expectedType] }),
    ])
  })

  it('rejects when Health Connect rejects the write', async () => {
    healthConnect.insertRecords.mockRejectedValue(new Error('SecurityException'))
    await expect(adapter.saveWorkout(workout)).rejects.toThrow('SecurityException')
  })
})

describe('openSettings', () => {
  it('opens the Health Connect settings', async () => {
    await adapter.openSettings()
    expect(healthConnect.openHealthConnectSettings).toHaveBeenCalledOnce()
  })
})
