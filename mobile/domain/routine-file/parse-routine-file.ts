import type { Exercise } from '@/mobile/domain/exercise'
import { isWorkStep, listExerciseIds, type Routine, sumStepDurations } from '@/mobile/domain/routine'
import { assignUniqueNames, remapExerciseIds } from '@/mobile/domain/routine-file/merge-exercises'
import { parseDocument, rejectFile, type Rejection } from '@/mobile/domain/routine-file/parse-document'
import { ROUTINE_FORMAT } from '@/mobile/domain/routine-file/routine-format'

type ParseInput = {
  text: string
  /** Every exercise on the device, built-in and custom. */
  exercises: readonly Exercise[]
  createId: () => string
}

type ParsedRoutineFile = { ok: true; routine: Routine; customExercises: Exercise[] }

/** Returns a saved routine and its new custom exercises, with their final ids and names. Never throws. */
export function parseRoutineFile({ text, exercises, createId }: ParseInput): ParsedRoutineFile | Rejection {
  const document = parseDocument(text, ROUTINE_FORMAT)
  if (!document.ok) return document
  const { routine, customExercises } = document.content
  if (!routine.steps.some(isWorkStep)) return rejectFile('damaged')

  const knownIds = new Set(exercises.map(exercise => exercise.id))
  const finalIds = new Map<string, string>()
  const newExercises = customExercises.map(exercise => {
    const id = knownIds.has(exercise.id) ? createId() : exercise.id
    knownIds.add(id)
    // When the file repeats an id, its steps refer to the first exercise with that id.
    if (!finalIds.has(exercise.id)) finalIds.set(exercise.id, id)
    return { ...exercise, id }
  })

  const steps = remapExerciseIds(routine.steps, finalIds)
  if (!listExerciseIds(steps).every(id => knownIds.has(id))) return rejectFile('unknown_exercise')

  return {
    ok: true,
    routine: { ...routine, id: createId(), steps, totalSec: sumStepDurations(steps), saved: true },
    customExercises: assignUniqueNames(newExercises, exercises),
  }
}
