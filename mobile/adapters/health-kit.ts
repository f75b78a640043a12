import {
  AuthorizationStatus,
  authorizationStatusFor,
  isHealthDataAvailable,
  requestAuthorization,
  saveWorkoutSample,
  WorkoutActivityType,
} from '@kingstinct/react-native-healthkit'
import { Linking } from 'react-native'

import type { HealthStatus } from '@/mobile/domain/health/health-status'
import type { HealthActivity, HealthWorkout } from '@/mobile/domain/health/health-workout'
import type { HealthPort } from '@/mobile/ports/health'

const WORKOUT_TYPE = 'HKWorkoutTypeIdentifier'
const HEALTH_APP_URL = 'x-apple-health://'

const STATUSES: Record<AuthorizationStatus, HealthStatus> = {
  [AuthorizationStatus.notDetermined]: 'undetermined',
  [AuthorizationStatus.sharingDenied]: 'denied',
  [AuthorizationStatus.sharingAuthorized]: 'granted',
}

const ACTIVITY_TYPES: Record<HealthActivity, WorkoutActivityType> = {
  bodyweight: WorkoutActivityType.crossTraining,
  intervals: WorkoutActivityType.highIntensityIntervalTraining,
  strength: WorkoutActivityType.functionalStrengthTraining,
  stretching: WorkoutActivityType.flexibility,
}

async function getStatus(): Promise<HealthStatus> {
  return isHealthDataAvailable() ? STATUSES[authorizationStatusFor(WORKOUT_TYPE)] : 'unavailable'
}

/**
 * Writes the workout without samples, so the write is atomic: the library adds samples in a second step, which can
 * fail after the workout exists. `kcal` and `avgHr` are stored on the workout itself.
 */
async function saveWorkout({ id, activity, start, end, kcal, avgHr }: HealthWorkout): Promise<void> {
  const totals = kcal === null ? undefined : { energyBurned: kcal }
  const metadata = {
    // HealthKit keeps one object for each sync identifier.
    HKMetadataKeySyncIdentifier: id,
    HKMetadataKeySyncVersion: 1,
    ...(avgHr !== null && { 'Average heart rate (bpm)': Math.round(avgHr) }),
  }
  await saveWorkoutSample(ACTIVITY_TYPES[activity], [], start, end, totals, metadata)
}

export function createHealthKitAdapter(): HealthPort {
  return {
    storeName: 'Apple Health',
    permissionInstructions: 'In the Health app, tap your picture, then Apps, then Freshreps, and turn on Workouts.',
    getStatus,
    async requestPermission() {
      // The result says that the prompt was answered, not what the answer was.
      await requestAuthorization({ toShare: [WORKOUT_TYPE] })
      return getStatus()
    },
    saveWorkout,
    // The app's own page in the iOS settings does not list HealthKit permissions.
    openSettings: () => Linking.openURL(HEALTH_APP_URL),
  }
}
