import type { ImportFailureReason, RestoredCounts } from '@/mobile/api/files/import-file'
import { BACKUP_FORMAT } from '@/mobile/domain/backup/backup-file'
import { MAX_STEP_COUNT } from '@/mobile/domain/routine-file/file-schemas'
import { MAX_CUSTOM_EXERCISE_COUNT, ROUTINE_FORMAT } from '@/mobile/domain/routine-file/routine-format'
import { formatCount } from '@/mobile/ui/text/format'

const BYTES_PER_MEGABYTE = 1024 * 1024
const ROUTINE_LIMIT = `${ROUTINE_FORMAT.maxByteCount / BYTES_PER_MEGABYTE}\u00a0MB`
const BACKUP_LIMIT = `${BACKUP_FORMAT.maxByteCount / BYTES_PER_MEGABYTE}\u00a0MB`

export const SHARE_ERROR_MESSAGE =
  'The file could not be shared. Check that your phone has free storage, then try again.'
export const BACKUP_TOO_LARGE_MESSAGE = `A backup can be up to ${BACKUP_LIMIT}. Delete some routines or history, then try again.`

export const EXPORT_FAILURE_MESSAGES = {
  no_playable_step: 'Every exercise in this routine has been deleted, so there is nothing to export.',
  too_large: `A routine file can be up to ${ROUTINE_LIMIT}. Shorten the notes of its custom exercises, then try again.`,
}

export const REJECTION_MESSAGES: Record<ImportFailureReason, string> = {
  not_routine_file: 'This is not a routine file or a backup. Choose a file that was exported from Freshreps.',
  newer_version: 'This file was made by a newer version of Freshreps. Update the app, then try again.',
  damaged: 'This file is damaged or incomplete. Export it again from the phone that made it.',
  unknown_exercise: 'This routine uses an unknown exercise. It may need a newer version of Freshreps.',
  out_of_range: 'A value in this file is out of range, such as a time, a level or the length of a name.',
  too_large: `This file is too large. A routine can be up to ${ROUTINE_LIMIT}, ${MAX_STEP_COUNT} steps and ${MAX_CUSTOM_EXERCISE_COUNT} custom exercises, and a backup up to ${BACKUP_LIMIT}.`,
  unreadable: 'This file could not be read as text. Choose a file that was exported from Freshreps.',
}

export function describeRestore({ routineCount, customExerciseCount, sessionCount }: RestoredCounts): string {
  if (routineCount + customExerciseCount + sessionCount === 0) {
    return 'This phone already has every routine, custom exercise and workout in the backup.'
  }
  const routines = formatCount(routineCount, 'routine')
  const customExercises = formatCount(customExerciseCount, 'custom exercise')
  const sessions = formatCount(sessionCount, 'past workout')
  return `Added ${routines}, ${customExercises} and ${sessions}. Nothing on this phone was deleted.`
}
