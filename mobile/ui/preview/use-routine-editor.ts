import { useMutation } from '@tanstack/react-query'
import { isEqual } from 'es-toolkit'
import { useState } from 'react'

import { getPlayableSteps, type Routine, type Step, sumStepDurations } from '@/mobile/domain/routine'
import { useInvalidate, useTRPC } from '@/mobile/ui/data/api'
import { INLINE_ERROR_META } from '@/mobile/ui/data/query-client'
import { useExerciseMap } from '@/mobile/ui/data/use-exercises'
import { useGenerator } from '@/mobile/ui/generate/use-generator'

type RoutineEditor = {
  routine: Routine
  hasUnsavedEdits: boolean
  recentRoutineExerciseIds: string[][]
  updateSteps: (steps: Step[]) => void
  regenerateRoutine: () => void
  saveRoutine: (name: string) => Promise<void>
}

/** Edits to a draft are stored at once. Edits to a saved routine are stored by `saveRoutine`. */
export function useRoutineEditor(initialRoutine: Routine): RoutineEditor {
  const [routine, setRoutine] = useState(initialRoutine)
  const [savedSteps, setSavedSteps] = useState(initialRoutine.steps)
  const exercises = useExerciseMap()
  const { recentRoutineExerciseIds, createAndStoreDraft, storeDraft } = useGenerator()
  const { mutateAsync } = useMutation(
    useTRPC().routines.save.mutationOptions({
      meta: INLINE_ERROR_META,
      onSuccess: useInvalidate('routines', 'generator'),
    }),
  )

  return {
    routine,
    hasUnsavedEdits: routine.saved && !isEqual(routine.steps, savedSteps),
    recentRoutineExerciseIds,
    updateSteps(steps) {
      const editedRoutine = { ...routine, steps, totalSec: sumStepDurations(getPlayableSteps(steps, exercises)) }
      setRoutine(editedRoutine)
      if (!routine.saved) storeDraft(editedRoutine)
    },
    regenerateRoutine() {
      const draft = createAndStoreDraft(routine.settings)
      if (draft) setRoutine(draft)
    },
    async saveRoutine(name) {
      // A draft can be days old, and Saved lists the newest routine first.
      const createdAt = routine.saved ? routine.createdAt : new Date().toISOString()
      const savedRoutine = await mutateAsync({ ...routine, name, createdAt })
      setRoutine(savedRoutine)
      setSavedSteps(savedRoutine.steps)
    },
  }
}
