import type { HealthStatus } from '@/mobile/domain/health/health-status'
import type { HealthWorkout } from '@/mobile/domain/health/health-workout'

/** Write-only access to the device's health store. */
export type HealthPort = {
  /** The name under which the user knows the store. */
  storeName: string
  /** Tells the user where to grant the permission after `openSettings`. */
  permissionInstructions: string
  getStatus(): Promise<HealthStatus>
  /** Shows the system prompt and resolves with the resulting status. Call it only while the status is `undetermined`. */
  requestPermission(): Promise<HealthStatus>
  /** Idempotent: the store holds at most one entry for `workout.id`, however often it is saved. */
  saveWorkout(workout: HealthWorkout): Promise<void>
  /** Opens the system screen from which the permission is changed. */
  openSettings(): Promise<void>
}
