import { useSuspenseQuery } from '@tanstack/react-query'
import { type PropsWithChildren, type ReactNode, useMemo } from 'react'

import { createExerciseMap } from '@/mobile/domain/exercise'
import { useTRPC } from '@/mobile/ui/data/api'
import { AppSettingsContext } from '@/mobile/ui/data/use-app-settings'
import { ExerciseDataContext } from '@/mobile/ui/data/use-exercises'

/**
 * Subscribes once to the queries that most components read, and derives their lookups once.
 * The queries are loaded at startup, so this never suspends.
 */
export function StoredDataProvider({ children }: PropsWithChildren): ReactNode {
  const trpc = useTRPC()
  const settings = useSuspenseQuery(trpc.settings.get.queryOptions()).data
  const exercises = useSuspenseQuery(trpc.exercises.list.queryOptions()).data
  const storedExcludedIds = useSuspenseQuery(trpc.exercises.listExcludedIds.queryOptions()).data

  const exerciseData = useMemo(() => {
    const excludedIds = new Set(storedExcludedIds)
    const candidates = exercises.filter(exercise => !excludedIds.has(exercise.id))
    return { exercises, exerciseMap: createExerciseMap(exercises), excludedIds, candidates }
  }, [exercises, storedExcludedIds])

  return (
    <AppSettingsContext value={settings}>
      <ExerciseDataContext value={exerciseData}>{children}</ExerciseDataContext>
    </AppSettingsContext>
  )
}
