import { useFocusEffect } from '@react-navigation/native'
import { useCallback, useRef } from 'react'

import type { GeneratorSettings } from '@/mobile/domain/generator-settings'
import type { Routine } from '@/mobile/domain/routine'
import type { DraftGenerator } from '@/mobile/ui/generate/use-generator'
import { useStackNavigation } from '@/mobile/ui/root/routes'

/** About one screen transition, and restarted by each change of the settings. */
const DRAFT_PRELOAD_DELAY_MS = 400

/**
 * Draws the next draft ahead of the tap and preloads Preview with it. Returns a function that gets that draft, or null
 * while there is none for the current inputs. The draft is not stored, so it is in no history until it is used.
 */
export function useNextDraft(
  settings: GeneratorSettings,
  createDraft: DraftGenerator['createDraft'],
): () => Routine | null {
  const navigation = useStackNavigation()
  const nextDraft = useRef<Routine | null>(null)

  useFocusEffect(
    useCallback(() => {
      const timeout = setTimeout(() => {
        const result = createDraft(settings)
        if (!result.ok) return
        nextDraft.current = result.routine
        navigation.preload('Preview', { routine: result.routine })
      }, DRAFT_PRELOAD_DELAY_MS)
      return () => {
        clearTimeout(timeout)
        nextDraft.current = null
      }
    }, [createDraft, navigation, settings]),
  )

  return () => nextDraft.current
}
