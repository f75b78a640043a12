import { useMutation, useSuspenseQuery } from '@tanstack/react-query'
import { v4 as createId } from 'uuid'

import { generateRoutine } from '@/mobile/domain/generator/generate-routine'
import type { GeneratorSettings } from '@/mobile/domain/generator-settings'
import type { Routine } from '@/mobile/domain/routine'
import { useInvalidate, useTRPC } from '@/mobile/ui/data/api'
import { useCandidateExercises } from '@/mobile/ui/data/use-exercises'
import { showErrorToast } from '@/mobile/ui/ds/feedback/toast'
import { describeFailure } from '@/mobile/ui/generate/generator-messages'

type Generator = {
  lastSettings: GeneratorSettings
  lastDraft: Routine | null
  recentRoutineExerciseIds: string[][]
  /** Returns the new draft without waiting for its write. Returns null, and shows why, when there is no routine. */
  generateDraft: (settings: GeneratorSettings) => Routine | null
  storeDraft: (draft: Routine) => void
}

export function useGenerator(): Generator {
  const trpc = useTRPC()
  const exercises = useCandidateExercises()
  const { lastSettings, draft, recentRoutineExerciseIds } = useSuspenseQuery(
    trpc.generator.getState.queryOptions(),
  ).data
  const { mutate } = useMutation(trpc.generator.storeDraft.mutationOptions({ onSuccess: useInvalidate('generator') }))

  function storeDraft(routine: Routine): void {
    mutate({ ...routine, saved: false })
  }

  function generateDraft(settings: GeneratorSettings): Routine | null {
    const result = generateRoutine({ settings, exercises, recentRoutineExerciseIds, random: Math.random })
    if (!result.ok) {
      showErrorToast(describeFailure(result, settings))
      return null
    }
    const { steps, totalSec } = result
    const createdAt = new Date().toISOString()
    const routine = { id: createId(), name: null, settings, steps, totalSec, saved: false, createdAt }
    storeDraft(routine)
    return routine
  }

  return { lastSettings, lastDraft: draft, recentRoutineExerciseIds, generateDraft, storeDraft }
}
