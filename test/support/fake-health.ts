import type { HealthStatus } from '@/mobile/domain/health/health-status'
import type { HealthWorkout } from '@/mobile/domain/health/health-workout'
import type { HealthPort } from '@/mobile/ports/health'

/** A health store that is undetermined and grants the permission on request. Tests assign its fields. */
export function createFakeHealth() {
  const health = {
    status: 'undetermined' as HealthStatus,
    /** The user's answer to the permission prompt. */
    promptAnswer: 'granted' as HealthStatus,
    /** Runs before each write. Reject to fail the write, or stay pending to hang it. */
    beforeWrite: async (): Promise<void> => undefined,
    promptCount: 0,
    openSettingsCount: 0,
    /** The number of `saveWorkout` calls. Assert it to detect a repeated write, which `savedWorkouts` hides. */
    writeCount: 0,
    /** One entry for each workout id, as in the real stores. */
    savedWorkouts: [] as HealthWorkout[],

    storeName: 'Apple Health',
    permissionInstructions: 'Allow Freshreps to write workouts.',
    getStatus: async (): Promise<HealthStatus> => health.status,
    async requestPermission(): Promise<HealthStatus> {
      health.promptCount += 1
      health.status = health.promptAnswer
      return health.status
    },
    async saveWorkout(workout: HealthWorkout): Promise<void> {
      health.writeCount += 1
      await health.beforeWrite()
      if (!health.savedWorkouts.some(({ id }) => id === workout.id)) health.savedWorkouts.push(workout)
    },
    async openSettings(): Promise<void> {
      health.openSettingsCount += 1
    },
  }
  return health satisfies HealthPort
}
