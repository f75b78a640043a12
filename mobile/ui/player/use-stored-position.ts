import { useMutation } from '@tanstack/react-query'
import { useEffect } from 'react'

import { type ActiveWorkout, isTerminalStatus } from '@/mobile/domain/playback/playback-state'
import { useTRPC } from '@/mobile/ui/data/api'
import type { PlaybackStore } from '@/mobile/ui/player/use-playback'

/** Stores the position at each transition, pause and resume, so that the workout survives the app being killed. */
export function useStoredPosition(activeWorkout: ActiveWorkout, store: PlaybackStore): void {
  const trpc = useTRPC()
  const { mutate: storeWorkout } = useMutation(trpc.playback.start.mutationOptions())
  const { mutate: storePosition } = useMutation(trpc.playback.storePosition.mutationOptions())

  useEffect(() => {
    storeWorkout(activeWorkout)
    return store.subscribe(({ position, status }, previous) => {
      const hasChanged = position.stepIndex !== previous.position.stepIndex || status !== previous.status
      if (!hasChanged || isTerminalStatus(status)) return
      storePosition({ workoutId: activeWorkout.workout.id, position, updatedAt: new Date().toISOString() })
    })
  }, [activeWorkout, store, storeWorkout, storePosition])
}
