import type { ExerciseMap } from '@/mobile/domain/exercise'
import { getPlayableSteps, listStepExercises, type Routine, sumStepDurations } from '@/mobile/domain/routine'
import { exceedsByteCount } from '@/mobile/domain/routine-file/parse-document'
import { ROUTINE_FORMAT } from '@/mobile/domain/routine-file/routine-format'

/** In code points. At 4 bytes each, the file name stays within the usual limit of 255 bytes. */
const MAX_SLUG_LENGTH = 40

type SerializedRoutine = { ok: true; text: string } | { ok: false; reason: 'no_playable_step' | 'too_large' }

/** Never returns a file that would not import: it omits removed steps, and fails above the size limit. */
export function serializeRoutineFile(routine: Routine, exercises: ExerciseMap): SerializedRoutine {
  const steps = getPlayableSteps(routine.steps, exercises).map((step, order) => ({ ...step, order }))
  if (steps.length === 0) return { ok: false, reason: 'no_playable_step' }

  const document = {
    format: ROUTINE_FORMAT.name,
    version: ROUTINE_FORMAT.version,
    routine: { ...routine, steps, totalSec: sumStepDurations(steps) },
    customExercises: listStepExercises(steps, exercises).filter(exercise => exercise.isCustom),
  }
  const text = JSON.stringify(document, null, 2)
  return exceedsByteCount(text, ROUTINE_FORMAT.maxByteCount) ? { ok: false, reason: 'too_large' } : { ok: true, text }
}

/** Keeps only letters and digits, of any script. The prefix rules out hidden files and Windows device names. */
export function getRoutineFileName(routineName: string | null): string {
  const nameWords = routineName?.normalize('NFC').match(/[\p{L}\p{N}][\p{L}\p{M}\p{N}]*/gu) ?? ['routine']
  const slug = [...nameWords.join('-').toLowerCase()].slice(0, MAX_SLUG_LENGTH).join('')
  return `freshreps-${slug}.json`
}
