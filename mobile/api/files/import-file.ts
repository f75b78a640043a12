import { v4 as createId } from 'uuid'

import type { ApiContext } from '@/mobile/api/context'
import { insertExclusion, selectExercises, upsertExercises } from '@/mobile/db/exercise.dao'
import { insertMissingRoutines, upsertRoutine } from '@/mobile/db/routine.dao'
import { insertMissingSessions } from '@/mobile/db/session.dao'
import { readAppSettings, writeAppSettings } from '@/mobile/db/settings.dao'
import { BACKUP_FORMAT, BACKUP_PREFIX_BYTE_COUNT, hasBackupHeader } from '@/mobile/domain/backup/backup-file'
import { mergeSettings, resolveBackup } from '@/mobile/domain/backup/merge-backup'
import type { Routine } from '@/mobile/domain/routine'
import { parseDocument, type RejectionReason } from '@/mobile/domain/routine-file/parse-document'
import { parseRoutineFile } from '@/mobile/domain/routine-file/parse-routine-file'
import { ROUTINE_FORMAT } from '@/mobile/domain/routine-file/routine-format'
import type { PickedFile } from '@/mobile/ports/file-transfer'

/** What a restore added. Items that the device already had are not counted. */
export type RestoredCounts = { routineCount: number; customExerciseCount: number; sessionCount: number }

export type ImportFailureReason = RejectionReason | 'unreadable'

export type ImportResult =
  | { status: 'cancelled' }
  | { status: 'rejected'; reason: ImportFailureReason }
  | { status: 'imported'; routine: Routine }
  | { status: 'restored'; counts: RestoredCounts }

/** Only a backup may exceed the limit of a routine file, and its prefix identifies it. */
async function isWithinSizeLimit(file: PickedFile): Promise<boolean> {
  if (file.byteCount <= ROUTINE_FORMAT.maxByteCount) return true
  if (file.byteCount > BACKUP_FORMAT.maxByteCount) return false
  return hasBackupHeader(await file.readPrefix(BACKUP_PREFIX_BYTE_COUNT))
}

function importRoutine({ database }: ApiContext, text: string): Promise<ImportResult> {
  return database.write(async (db): Promise<ImportResult> => {
    const parsed = parseRoutineFile({ text, exercises: await selectExercises(db), createId })
    if (!parsed.ok) return { status: 'rejected', reason: parsed.reason }

    await upsertExercises(db, parsed.customExercises)
    await upsertRoutine(db, parsed.routine)
    return { status: 'imported', routine: parsed.routine }
  })
}

async function restoreBackup({ database, ports }: ApiContext, text: string): Promise<ImportResult> {
  const parsed = parseDocument(text, BACKUP_FORMAT)
  if (!parsed.ok) return { status: 'rejected', reason: parsed.reason }

  const counts = await database.write(async db => {
    const backup = resolveBackup(parsed.content, await selectExercises(db))
    await upsertExercises(db, backup.customExercises)
    for (const exerciseId of backup.excludedExerciseIds) await insertExclusion(db, exerciseId)
    return {
      customExerciseCount: backup.customExercises.length,
      routineCount: await insertMissingRoutines(db, backup.routines),
      sessionCount: await insertMissingSessions(db, backup.sessions),
    }
  })

  // Settings are outside SQLite. If this write fails, restoring again completes the restore.
  const storedSettings = await readAppSettings(ports.settingsStorage)
  await writeAppSettings(ports.settingsStorage, mergeSettings(storedSettings, parsed.content.settings))
  return { status: 'restored', counts }
}

/** Lets the user pick a routine file or a backup, and stores it. Rejects only when a write fails. */
export async function importPickedFile(context: ApiContext): Promise<ImportResult> {
  let text: string
  try {
    const file = await context.ports.fileTransfer.pickFile()
    if (!file) return { status: 'cancelled' }
    if (!(await isWithinSizeLimit(file))) return { status: 'rejected', reason: 'too_large' }
    text = await file.readText()
  } catch {
    // On iOS, `readText` also rejects for a file that is not text.
    return { status: 'rejected', reason: 'unreadable' }
  }
  return hasBackupHeader(text) ? restoreBackup(context, text) : importRoutine(context, text)
}
