import type { Exercise } from '@/mobile/domain/exercise'
import { getNameKey, MAX_NAME_LENGTH } from '@/mobile/domain/name'
import type { Step } from '@/mobile/domain/routine'

function createUniqueName(name: string, usedNameKeys: ReadonlySet<string>): string {
  let uniqueName = name
  for (let copyNumber = 2; usedNameKeys.has(getNameKey(uniqueName)); copyNumber++) {
    const suffix = ` (${copyNumber})`
    const stem = [...name].slice(0, MAX_NAME_LENGTH - suffix.length).join('')
    uniqueName = stem.trimEnd() + suffix
  }
  return uniqueName
}

/** Appends " (2)", " (3)" and so on to each name that a custom exercise or an earlier item of `newExercises` has. */
export function assignUniqueNames(newExercises: readonly Exercise[], storedExercises: readonly Exercise[]): Exercise[] {
  const usedNameKeys = new Set(storedExercises.filter(({ isCustom }) => isCustom).map(({ name }) => getNameKey(name)))
  return newExercises.map(exercise => {
    const name = createUniqueName(exercise.name, usedNameKeys)
    usedNameKeys.add(getNameKey(name))
    return { ...exercise, name }
  })
}

/** `finalIds` maps an id in a file to the id on the device. An id that it lacks is unchanged. */
export function remapExerciseIds(steps: readonly Step[], finalIds: ReadonlyMap<string, string>): Step[] {
  return steps.map(step => {
    const finalId = step.exerciseId === null ? undefined : finalIds.get(step.exerciseId)
    return finalId === undefined ? step : { ...step, exerciseId: finalId }
  })
}
