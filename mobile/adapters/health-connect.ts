import AsyncStorage from '@react-native-async-storage/async-storage'
import {
  ExerciseType,
  getGrantedPermissions,
  getSdkStatus,
  initialize,
  insertRecords,
  openHealthConnectSettings,
  type Permission,
  RecordingMethod,
  requestPermission,
  SdkAvailabilityStatus,
} from 'react-native-health-connect'

import type { HealthStatus } from '@/mobile/domain/health/health-status'
import type { HealthActivity, HealthWorkout } from '@/mobile/domain/health/health-workout'
import type { HealthPort } from '@/mobile/ports/health'

const WRITE_EXERCISE: Permission = { accessType: 'write', recordType: 'ExerciseSession' }

/** Health Connect reports only granted permissions. This flag distinguishes `denied` from `undetermined`. */
const WAS_REQUESTED_KEY = 'health-connect.was-permission-requested'

const EXERCISE_TYPES: Record<HealthActivity, number> = {
  bodyweight: ExerciseType.CALISTHENICS,
  intervals: ExerciseType.HIGH_INTENSITY_INTERVAL_TRAINING,
  strength: ExerciseType.STRENGTH_TRAINING,
  stretching: ExerciseType.STRETCHING,
}

async function getStatus(): Promise<HealthStatus> {
  if ((await getSdkStatus()) !== SdkAvailabilityStatus.SDK_AVAILABLE) return 'unavailable'

  await initialize()
  const isGranted = (await getGrantedPermissions()).some(
    ({ accessType, recordType }) =>
      accessType === WRITE_EXERCISE.accessType && recordType === WRITE_EXERCISE.recordType,
  )
  if (isGranted) return 'granted'
  return (await AsyncStorage.getItem(WAS_REQUESTED_KEY)) === null ? 'undetermined' : 'denied'
}

/** `kcal` and `avgHr` are not written: only the watch measures them, and Android has no watch companion. */
async function saveWorkout({ id, title, activity, start, end }: HealthWorkout): Promise<void> {
  await initialize()
  await insertRecords([
    {
      recordType: 'ExerciseSession',
      exerciseType: EXERCISE_TYPES[activity],
      title,
      startTime: start.toISOString(),
      endTime: end.toISOString(),
      // Health Connect keeps one record for each clientRecordId.
      metadata: { clientRecordId: id, recordingMethod: RecordingMethod.RECORDING_METHOD_ACTIVELY_RECORDED },
    },
  ])
}

export function createHealthConnectAdapter(): HealthPort {
  return {
    storeName: 'Health Connect',
    permissionInstructions: 'In Health Connect, open App permissions, then Freshreps, and allow Exercise.',
    getStatus,
    async requestPermission() {
      await initialize()
      await requestPermission([WRITE_EXERCISE])
      await AsyncStorage.setItem(WAS_REQUESTED_KEY, 'true')
      return getStatus()
    },
    saveWorkout,
    openSettings: async () => openHealthConnectSettings(),
  }
}
