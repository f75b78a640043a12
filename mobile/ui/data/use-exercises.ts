import { useMutation, useQueryClient } from '@tanstack/react-query'
import { createContext } from 'react'

import type { Exercise, ExerciseMap } from '@/mobile/domain/exercise'
import { useTRPC } from '@/mobile/ui/data/api'
import { useRequiredContext } from '@/mobile/ui/data/use-required-context'

type ExerciseData = {
  exercises: Exercise[]
  exerciseMap: ExerciseMap
  excludedIds: ReadonlySet<string>
  candidates: Exercise[]
}

export const ExerciseDataContext = createContext<ExerciseData | null>(null)

function useExerciseData(): ExerciseData {
  return useRequiredContext(ExerciseDataContext, 'StoredDataProvider')
}

/** Built-in and custom exercises, by name. */
export function useExercises(): Exercise[] {
  return useExerciseData().exercises
}

export function useExerciseMap(): ExerciseMap {
  return useExerciseData().exerciseMap
}

export function useExcludedIds(): ReadonlySet<string> {
  return useExerciseData().excludedIds
}

/** The exercises that the generator may draw. */
export function useCandidateExercises(): Exercise[] {
  return useExerciseData().candidates
}

/** The function resolves with whether the change was stored. A failure shows a toast. */
export function useSetExcluded(): (input: { exerciseId: string; isExcluded: boolean }) => Promise<boolean> {
  const { exercises } = useTRPC()
  const queryClient = useQueryClient()
  const { mutateAsync } = useMutation(
    exercises.setExcluded.mutationOptions({
      onSuccess: () => queryClient.invalidateQueries(exercises.listExcludedIds.queryFilter()),
    }),
  )
  return input =>
    mutateAsync(input).then(
      () => true,
      () => false,
    )
}
