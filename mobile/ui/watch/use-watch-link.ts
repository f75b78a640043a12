import { useEffect, useState } from 'react'

import type { ActiveWorkout } from '@/mobile/domain/playback/playback-state'
import { usePorts } from '@/mobile/ui/data/ports-context'
import { useAppSettings } from '@/mobile/ui/data/use-app-settings'
import type { Playback } from '@/mobile/ui/player/use-playback'
import { useDelegateWorkout } from '@/mobile/ui/watch/use-delegate-workout'
import { createWatchLink, type WatchLink } from '@/mobile/ui/watch/watch-link'

/** Plays `activeWorkout` on the watch too, from mount until unmount. */
export function useWatchLink(activeWorkout: ActiveWorkout, playback: Playback): WatchLink {
  const { watch } = usePorts()
  const { haptics } = useAppSettings()
  const delegateWorkout = useDelegateWorkout()
  const [link] = useState(() =>
    createWatchLink({
      watch,
      activeWorkout,
      playback,
      haptics,
      delegateWorkout: () => delegateWorkout({ workoutId: activeWorkout.workout.id }),
    }),
  )
  useEffect(() => link.connect(), [link])
  return link
}
