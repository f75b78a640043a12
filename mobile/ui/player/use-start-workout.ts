import { v4 as createId } from 'uuid'

import { createInitialPosition } from '@/mobile/domain/playback/playback-state'
import { createWorkout } from '@/mobile/domain/playback/workout'
import type { Routine } from '@/mobile/domain/routine'
import { useAppSettings } from '@/mobile/ui/data/use-app-settings'
import { useExerciseMap } from '@/mobile/ui/data/use-exercises'
import { showErrorToast } from '@/mobile/ui/ds/feedback/toast'
import { useStackNavigation } from '@/mobile/ui/root/routes'
import { getRoutineTitle } from '@/mobile/ui/text/labels'

export const NO_PLAYABLE_STEP_MESSAGE = 'Every exercise in this routine has been deleted, so there is nothing to play.'

/** Returns a function that opens the Player on a routine. The routine need not be stored. */
export function useStartWorkout(): (routine: Routine) => void {
  const navigation = useStackNavigation()
  const exercises = useExerciseMap()
  const { getReadySec } = useAppSettings()

  return routine => {
    const workout = createWorkout({ id: createId(), title: getRoutineTitle(routine), routine, exercises })
    if (!workout) return showErrorToast(NO_PLAYABLE_STEP_MESSAGE)

    const startedAt = new Date().toISOString()
    const position = createInitialPosition(getReadySec)
    navigation.navigate('Player', {
      activeWorkout: { workout, position, getReadySec, startedAt, updatedAt: startedAt },
    })
  }
}
