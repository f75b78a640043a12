import { useEffect, useEffectEvent } from 'react'

import { isTerminalStatus } from '@/mobile/domain/playback/playback-state'
import type { WatchMessage } from '@/mobile/domain/watch/protocol'
import { usePorts } from '@/mobile/ui/data/ports-context'

export function useWatchMessage(onMessage: (message: WatchMessage) => void): void {
  const { watch } = usePorts()
  const handleMessage = useEffectEvent(onMessage)
  useEffect(() => watch.onMessage(message => handleMessage(message)), [watch])
}

/** Calls `onTakeover` when the watch turns out to be playing `workoutId`, or to have played it to its end. */
export function useWatchTakeover(workoutId: string, onTakeover: () => void): void {
  useWatchMessage(message => {
    if (message.type === 'heartbeat' && message.snapshot.workoutId === workoutId) onTakeover()
    if (message.type !== 'result') return

    const { snapshot } = message.result.workout
    if (snapshot.workoutId === workoutId && snapshot.healthWriter === 'watch' && isTerminalStatus(snapshot.status)) {
      onTakeover()
    }
  })
}
