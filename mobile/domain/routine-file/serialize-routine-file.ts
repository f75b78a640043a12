import type { ExerciseMap } from '@/mobile/domain/exercise'
import { getPlayableSteps, listExerciseIds, type Routine, sumStepDurations } from '@/mobile/domain/routine'
import { ROUTINE_FORMAT } from '@/mobile/domain/routine-file/routine-format'

/** In code points. At 4 bytes each, the file name stays within the usual limit of 255 bytes. */
const MAX_SLUG_LENGTH = 40

/** Omits removed steps, so that the file always imports. Returns null when no playable step remains. */
export function serializeRoutineFile(routine: Routine, exercises: ExerciseMap): string | null {
  const steps = getPlayableSteps(routine.steps, exercises).map((step, order) => ({ ...step, order }))
  if (steps.length === 0) return null

  const document = {
    format: ROUTINE_FORMAT.name,
    version: ROUTINE_FORMAT.version,
    routine: { ...routine, steps, totalSec: sumStepDurations(steps) },
    customExercises: listExerciseIds(steps)
      .flatMap(id => exercises.get(id) ?? [])
      .filter(exercise => exercise.isCustom),
  }
  return JSON.stringify(document, null, 2)
}

/** Keeps only letters and digits, of any script. The prefix rules out hidden files and Windows device names. */
export function getRoutineFileName(routineName: string | null): string {
  const nameWords = routineName?.normalize('NFC').match(/[\p{L}\p{N}][\p{L}\p{M}\p{N}]*/gu) ?? ['routine']
  const slug = [...nameWords.join('-').toLowerCase()].slice(0, MAX_SLUG_LENGTH).join('')
  return `freshreps-${slug}.json`
}
