import { useMutation, useSuspenseQuery } from '@tanstack/react-query'
import { useCallback } from 'react'
import { v4 as createId } from 'uuid'

import { generateRoutine } from '@/mobile/domain/generator/generate-routine'
import type { FailedResult } from '@/mobile/domain/generator/generator-issues'
import type { GeneratorSettings } from '@/mobile/domain/generator-settings'
import type { Routine } from '@/mobile/domain/routine'
import { useInvalidate, useTRPC } from '@/mobile/ui/data/api'
import { useCandidateExercises } from '@/mobile/ui/data/use-exercises'
import { showErrorToast } from '@/mobile/ui/ds/feedback/toast'
import { describeFailure } from '@/mobile/ui/generate/generator-messages'

export type DraftGenerator = {
  lastSettings: GeneratorSettings
  lastDraft: Routine | null
  recentRoutineExerciseIds: string[][]
  /** Draws a random draft and does not store it. The function changes whenever the candidates or the variety history do. */
  createDraft: (settings: GeneratorSettings) => { ok: true; routine: Routine } | FailedResult
  /** Does not wait for the write. Returns null, and shows an error toast, when `settings` allow no routine. */
  createAndStoreDraft: (settings: GeneratorSettings) => Routine | null
  storeDraft: (draft: Routine) => void
}

export function useGenerator(): DraftGenerator {
  const trpc = useTRPC()
  const exercises = useCandidateExercises()
  const { lastSettings, draft, recentRoutineExerciseIds } = useSuspenseQuery(
    trpc.generator.getState.queryOptions(),
  ).data
  const { mutate } = useMutation(trpc.generator.storeDraft.mutationOptions({ onSuccess: useInvalidate('generator') }))

  const createDraft = useCallback<DraftGenerator['createDraft']>(
    settings => {
      const result = generateRoutine({ settings, exercises, recentRoutineExerciseIds, random: Math.random })
      if (!result.ok) return result
      const { steps, totalSec } = result
      const createdAt = new Date().toISOString()
      return { ok: true, routine: { id: createId(), name: null, settings, steps, totalSec, saved: false, createdAt } }
    },
    [exercises, recentRoutineExerciseIds],
  )

  function storeDraft(routine: Routine): void {
    // The procedure validates its input synchronously. The timeout keeps that out of the tap's first frame.
    setTimeout(() => mutate({ ...routine, saved: false }))
  }

  function createAndStoreDraft(settings: GeneratorSettings): Routine | null {
    const result = createDraft(settings)
    if (!result.ok) {
      showErrorToast(describeFailure(result, settings))
      return null
    }
    storeDraft(result.routine)
    return result.routine
  }

  return { lastSettings, lastDraft: draft, recentRoutineExerciseIds, createDraft, createAndStoreDraft, storeDraft }
}
