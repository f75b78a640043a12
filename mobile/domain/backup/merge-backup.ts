import { pickBy, uniqBy } from 'es-toolkit'

import { type AppSettings, DEFAULT_APP_SETTINGS } from '@/mobile/domain/app-settings'
import type { Backup } from '@/mobile/domain/backup/backup-file'
import { createExerciseMap, type Exercise, type ExerciseMap } from '@/mobile/domain/exercise'
import { assignUniqueNames, remapExerciseIds } from '@/mobile/domain/routine-file/merge-exercises'
import type { Session } from '@/mobile/domain/session'

/**
 * An id and a creation time identify a custom exercise across devices. When a different exercise has the id, the
 * replacement is derived instead of random, so that a second restore finds the copy that the first one stored.
 */
function getFinalId({ id, createdAt }: Exercise, storedExercises: ExerciseMap): string {
  const storedExercise = storedExercises.get(id)
  const isConflict = storedExercise && (!storedExercise.isCustom || storedExercise.createdAt !== createdAt)
  return isConflict ? `${id}@${createdAt}` : id
}

/** The watch sends its result to the phone that made the backup, so an unsaved session would wait for it forever. */
function getRestoredHealthWriter({ healthSaved, healthWriter }: Session): Session['healthWriter'] {
  return healthSaved ? healthWriter : 'phone'
}

/**
 * Adapts `backup` to a device that has `exercises`: `customExercises` holds only those that the device lacks, with
 * unique names, and every reference uses the final ids. Exclusions of unknown exercises are dropped.
 */
export function resolveBackup(backup: Backup, exercises: readonly Exercise[]): Backup {
  const storedExercises = createExerciseMap(exercises)
  const finalIds = new Map<string, string>()
  const newExercises = uniqBy(backup.customExercises, exercise => exercise.id).flatMap(exercise => {
    const id = getFinalId(exercise, storedExercises)
    finalIds.set(exercise.id, id)
    return storedExercises.has(id) ? [] : [{ ...exercise, id }]
  })

  return {
    settings: backup.settings,
    customExercises: assignUniqueNames(newExercises, exercises),
    excludedExerciseIds: backup.excludedExerciseIds
      .filter(id => finalIds.has(id) || storedExercises.has(id))
      .map(id => finalIds.get(id) ?? id),
    routines: backup.routines.map(routine => ({ ...routine, steps: remapExerciseIds(routine.steps, finalIds) })),
    sessions: backup.sessions.map(session => ({
      ...session,
      healthWriter: getRestoredHealthWriter(session),
      steps: remapExerciseIds(session.steps, finalIds),
    })),
  }
}

/** A setting that differs from its default on the device is kept. Every other one comes from the backup. */
export function mergeSettings(storedSettings: AppSettings, backupSettings: AppSettings): AppSettings {
  return { ...backupSettings, ...pickBy(storedSettings, (value, key) => value !== DEFAULT_APP_SETTINGS[key]) }
}
