import { useFocusEffect } from '@react-navigation/native'
import { useSuspenseQuery } from '@tanstack/react-query'
import { useCallback, useDeferredValue, useEffect } from 'react'
import { create } from 'zustand'

import { createWorkout } from '@/mobile/domain/playback/workout'
import type { Routine } from '@/mobile/domain/routine'
import { createWatchRoutine } from '@/mobile/domain/watch/watch-routine'
import { useTRPC } from '@/mobile/ui/data/api'
import { usePorts } from '@/mobile/ui/data/ports-context'
import { useAppSettings } from '@/mobile/ui/data/use-app-settings'
import { useExerciseMap } from '@/mobile/ui/data/use-exercises'
import { getRoutineTitle } from '@/mobile/ui/text/labels'

const useOpenedRoutine = create<{ routine: Routine | null }>(() => ({ routine: null }))

/** Makes `routine` the watch's current routine once the calling screen is focused. It stays so after an unmount. */
export function useWatchRoutine(routine: Routine): void {
  useFocusEffect(useCallback(() => useOpenedRoutine.setState({ routine }), [routine]))
}

/** Returns the watch to the last draft when it holds a copy of `routineId`, which is out of date. */
export function clearWatchRoutine(routineId: string): void {
  if (useOpenedRoutine.getState().routine?.id === routineId) useOpenedRoutine.setState({ routine: null })
}

/** Sends the current routine again whenever it, its exercises or the settings change. At launch it is the last draft. */
export function useWatchRoutineSync(): void {
  const { watch } = usePorts()
  const { draft } = useSuspenseQuery(useTRPC().generator.getState.queryOptions()).data
  const routine = useDeferredValue(useOpenedRoutine(state => state.routine) ?? draft)
  const exercises = useExerciseMap()
  const { getReadySec, haptics } = useAppSettings()

  useEffect(() => {
    const workout = routine && createWorkout({ id: routine.id, title: getRoutineTitle(routine), routine, exercises })
    watch.setRoutine(workout && createWatchRoutine(workout, { getReadySec, haptics }))
  }, [watch, routine, exercises, getReadySec, haptics])

  useEffect(() => () => useOpenedRoutine.setState({ routine: null }), [])
}
