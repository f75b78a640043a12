import { useNavigation } from '@react-navigation/native'
import { useMutation, useQueryClient } from '@tanstack/react-query'
import { type ReactNode, useEffect, useEffectEvent, useRef } from 'react'

import { isTerminalStatus } from '@/mobile/domain/playback/playback-state'
import { isWorkStep } from '@/mobile/domain/routine'
import type { WatchResult, WatchWorkout } from '@/mobile/domain/watch/protocol'
import { restoreActiveWorkout } from '@/mobile/domain/watch/watch-result'
import { useInvalidate, useTRPC } from '@/mobile/ui/data/api'
import { usePorts } from '@/mobile/ui/data/ports-context'
import { INLINE_ERROR_META } from '@/mobile/ui/data/query-client'
import { useExerciseMap } from '@/mobile/ui/data/use-exercises'
import { type StackRoutes, useStackNavigation } from '@/mobile/ui/root/routes'
import { useDelegateWorkout } from '@/mobile/ui/watch/use-delegate-workout'
import { useWatchMessage } from '@/mobile/ui/watch/use-watch-message'
import { useWatchRoutineSync } from '@/mobile/ui/watch/use-watch-routine'

/** Serves the watch on every screen: gives it the current routine, follows a workout it starts, and stores results. */
export function WatchBridge(): ReactNode {
  useWatchRoutineSync()
  useWatchStartedWorkouts()
  useWatchResults()
  return null
}

function useIsScreenOpen(): (name: keyof StackRoutes) => boolean {
  const navigation = useNavigation()
  // Outside a screen, the state is undefined until the first navigation.
  return name => navigation.getState()?.routes.some(route => route.name === name) ?? false
}

/** Opens the Player, at most once, on a workout that the watch is playing without it. */
function useWatchStartedWorkouts(): void {
  const { watch } = usePorts()
  const navigation = useStackNavigation()
  const isScreenOpen = useIsScreenOpen()
  const exercises = useExerciseMap()
  const delegateWorkout = useDelegateWorkout()
  const seenWorkoutIds = useRef(new Set<string>())

  function canOpenPlayer(workoutId: string): boolean {
    return !isScreenOpen('Player') && !seenWorkoutIds.current.has(workoutId)
  }

  async function openPlayer(workout: WatchWorkout): Promise<void> {
    const { workoutId } = workout.snapshot
    if (!canOpenPlayer(workoutId)) return
    seenWorkoutIds.current.add(workoutId)
    if (!(await delegateWorkout({ workoutId }))) return

    // The Player cannot show a custom exercise that was deleted since. The result still reaches History.
    const activeWorkout = restoreActiveWorkout(workout, exercises)
    const hasEveryExercise = activeWorkout.workout.steps.filter(isWorkStep).every(step => step.exercise !== null)
    if (hasEveryExercise) navigation.navigate('Player', { activeWorkout })
  }

  useWatchMessage(message => {
    if (message.type === 'workout') void openPlayer(message.workout)
    if (message.type !== 'heartbeat') return

    const { workoutId, status } = message.snapshot
    if (!isTerminalStatus(status) && canOpenPlayer(workoutId)) watch.requestWorkout()
  })
}

function useWatchResults(): void {
  const { watch } = usePorts()
  const trpc = useTRPC()
  const queryClient = useQueryClient()
  const isScreenOpen = useIsScreenOpen()
  const onSuccess = useInvalidate('history')
  const { mutateAsync: storeResult } = useMutation(trpc.watch.storeResult.mutationOptions({ onSuccess }))
  // After a failure, History offers the write again.
  const { mutate: saveToHealth } = useMutation(
    trpc.health.saveSession.mutationOptions({ meta: INLINE_ERROR_META, onSuccess }),
  )

  /** A write that the watch hands back is made by the summary if one is open, and otherwise here, without a prompt. */
  const handleResult = useEffectEvent(async (result: WatchResult) => {
    const session = await storeResult(result)
    if (session?.healthWriter !== 'phone' || isScreenOpen('Player') || isScreenOpen('Summary')) return

    const status = await queryClient.fetchQuery(trpc.health.getStatus.queryOptions(undefined, { staleTime: 0 }))
    if (status === 'granted') saveToHealth({ sessionId: session.id })
  })
  useEffect(() => watch.onResult(result => handleResult(result)), [watch])
}
