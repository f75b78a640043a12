import { useMutation, useSuspenseQuery } from '@tanstack/react-query'
import { useMemo } from 'react'

import { createExerciseMap, type Exercise, type ExerciseMap } from '@/mobile/domain/exercise'
import { useInvalidate, useTRPC } from '@/mobile/ui/data/api'

// These queries are loaded at startup, so they never suspend.

/** Built-in and custom exercises, by name. */
export function useExercises(): Exercise[] {
  return useSuspenseQuery(useTRPC().exercises.list.queryOptions()).data
}

export function useExerciseMap(): ExerciseMap {
  const exercises = useExercises()
  return useMemo(() => createExerciseMap(exercises), [exercises])
}

export function useExcludedIds(): ReadonlySet<string> {
  const excludedIds = useSuspenseQuery(useTRPC().exercises.listExcludedIds.queryOptions()).data
  return useMemo(() => new Set(excludedIds), [excludedIds])
}

/** The exercises that the generator may draw. */
export function useCandidateExercises(): Exercise[] {
  const exercises = useExercises()
  const excludedIds = useExcludedIds()
  return useMemo(() => exercises.filter(exercise => !excludedIds.has(exercise.id)), [exercises, excludedIds])
}

/** The function resolves with whether the change was stored. A failure shows a toast. */
export function useSetExcluded(): (input: { exerciseId: string; isExcluded: boolean }) => Promise<boolean> {
  const { mutateAsync } = useMutation(
    useTRPC().exercises.setExcluded.mutationOptions({ onSuccess: useInvalidate('exercises') }),
  )
  return input =>
    mutateAsync(input).then(
      () => true,
      () => false,
    )
}
