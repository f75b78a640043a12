import { v4 as createId } from 'uuid'

import type { Exercise } from '@/mobile/domain/exercise'
import { createFixedRoutine } from '@/mobile/domain/fixed-routine'
import { useStartWorkout } from '@/mobile/ui/player/use-start-workout'

/** Returns a function that opens the Player on `exercises`, in order, under the title `name`. */
export function useStartExercises(): (name: string, exercises: readonly Exercise[]) => void {
  const startWorkout = useStartWorkout()
  return (name, exercises) =>
    startWorkout(createFixedRoutine({ id: createId(), name, exercises, createdAt: new Date().toISOString() }))
}
