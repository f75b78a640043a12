import { DEFAULT_APP_SETTINGS } from '@/mobile/domain/app-settings'
import type { Backup } from '@/mobile/domain/backup/backup-file'
import type { Exercise } from '@/mobile/domain/exercise'
import type { Routine } from '@/mobile/domain/routine'
import type { Session } from '@/mobile/domain/session'
import { createExercise, createRoutine } from '@/test/support/factories'
import { createEligibleSession } from '@/test/support/session'

export function createCustomExerciseFixture(id: string, overrides: Partial<Exercise> = {}): Exercise {
  return createExercise({ id, name: id, isCustom: true, ...overrides })
}

export function createSavedRoutine(name: string, overrides: Partial<Routine> = {}): Routine {
  return createRoutine({ id: name, name, saved: true, ...overrides })
}

/** `startedAt` is local time unless it has an offset. It is also the session's id. */
export function createPastSession(startedAt: string | Date, overrides: Partial<Session> = {}): Session {
  const timestamp = new Date(startedAt).toISOString()
  const endedAt = new Date(Date.parse(timestamp) + (overrides.activeSec ?? 600) * 1000).toISOString()
  return createEligibleSession({ id: timestamp, startedAt: timestamp, endedAt, ...overrides })
}

export function createBackup(overrides: Partial<Backup> = {}): Backup {
  return {
    settings: DEFAULT_APP_SETTINGS,
    customExercises: [],
    excludedExerciseIds: [],
    routines: [],
    sessions: [],
    ...overrides,
  }
}

export function createBackupText(overrides: Partial<Backup> = {}): string {
  return JSON.stringify({ format: 'backup', version: 1, ...createBackup(overrides) })
}

export function createRoutineFileText(routine: object, customExercises: object[] = []): string {
  return JSON.stringify({ format: 'routine', version: 1, routine, customExercises })
}
