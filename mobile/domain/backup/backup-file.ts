import { format } from 'date-fns/format'
import { z } from 'zod'

import { type AppSettings, appSettingsSchema, DEFAULT_APP_SETTINGS } from '@/mobile/domain/app-settings'
import type { Exercise } from '@/mobile/domain/exercise'
import { type Routine, routineSchema, sumStepDurations } from '@/mobile/domain/routine'
import {
  fileExerciseSchema,
  fileSettingsSchema,
  fileStepsSchema,
  fileTimestampSchema,
} from '@/mobile/domain/routine-file/file-schemas'
import { exceedsByteCount, type FileFormat } from '@/mobile/domain/routine-file/parse-document'
import { fileRoutineSchema } from '@/mobile/domain/routine-file/routine-format'
import { type Session, sessionSchema } from '@/mobile/domain/session'

export type Backup = {
  settings: AppSettings
  customExercises: Exercise[]
  excludedExerciseIds: string[]
  /** Unlike those of a routine file, these keep their ids and their removed steps. */
  routines: Routine[]
  sessions: Session[]
}

/** The `format` key of a backup is within this many bytes of its start. */
export const BACKUP_PREFIX_BYTE_COUNT = 1024

const backupRoutineSchema = fileRoutineSchema
  .extend({ id: routineSchema.shape.id })
  .transform((routine): Routine => ({ ...routine, totalSec: sumStepDurations(routine.steps), saved: true }))

const backupSessionSchema = sessionSchema.extend({
  startedAt: fileTimestampSchema,
  endedAt: fileTimestampSchema,
  avgHr: sessionSchema.shape.avgHr.default(null),
  kcal: sessionSchema.shape.kcal.default(null),
  settings: fileSettingsSchema,
  steps: fileStepsSchema,
})

export const BACKUP_FORMAT: FileFormat<Backup> = {
  name: 'backup',
  version: 1,
  maxByteCount: 100 * 1024 * 1024,
  schema: z.object({
    // A setting that was added after the backup was made takes its default.
    settings: appSettingsSchema.partial().transform(settings => ({ ...DEFAULT_APP_SETTINGS, ...settings })),
    customExercises: z.array(fileExerciseSchema),
    excludedExerciseIds: z.array(z.string()),
    routines: z.array(backupRoutineSchema),
    sessions: z.array(backupSessionSchema),
  }),
}

/** Identifies a backup without parsing it. `text` can be a prefix of the file. */
export function hasBackupHeader(text: string): boolean {
  return /"format"\s*:\s*"backup"/.test(text)
}

/** Returns null when the file would be too large to restore. */
export function serializeBackup(backup: Backup): string | null {
  const text = JSON.stringify({ format: BACKUP_FORMAT.name, version: BACKUP_FORMAT.version, ...backup })
  return exceedsByteCount(text, BACKUP_FORMAT.maxByteCount) ? null : text
}

export function getBackupFileName(now: Date): string {
  return `freshreps-backup-${format(now, 'yyyy-MM-dd')}.json`
}
