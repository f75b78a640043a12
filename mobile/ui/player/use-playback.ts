import { useEffect, useEffectEvent, useState } from 'react'
import { AppState } from 'react-native'
import { createStore, type StoreApi } from 'zustand'

import type { Cue } from '@/mobile/domain/playback/cues'
import { type ActiveWorkout, createPlaybackState, type PlaybackState } from '@/mobile/domain/playback/playback-state'
import { getNextTickMs, type PlaybackEvent, reducePlayback } from '@/mobile/domain/playback/reduce-playback'

/** Components subscribe with `useStore` and a selector, so a tick renders only what it changes. */
export type PlaybackStore = StoreApi<PlaybackState>

export type Playback = {
  store: PlaybackStore
  dispatch: (event: PlaybackEvent) => void
}

/** Whole milliseconds keep the state machine's arithmetic exact. */
function readMonotonicClock(): number {
  return Math.round(performance.now())
}

/** Runs the playback state machine on the clock, from mount until unmount. `onCue` is called before any render. */
export function usePlayback(activeWorkout: ActiveWorkout, onCue: (cue: Cue) => void): Playback {
  const [store] = useState(() => createStore(() => createPlaybackState(activeWorkout)))

  function dispatch(event: PlaybackEvent): void {
    const { state, cues } = reducePlayback(store.getState(), event, readMonotonicClock())
    cues.forEach(cue => onCue(cue))
    store.setState(state)
  }
  const dispatchFromEffect = useEffectEvent(dispatch)

  useEffect(() => {
    let tickTimeout: ReturnType<typeof setTimeout> | undefined
    const unsubscribe = store.subscribe(state => {
      clearTimeout(tickTimeout)
      if (state.status !== 'running') return
      tickTimeout = setTimeout(() => dispatchFromEffect({ type: 'tick' }), getNextTickMs(state) - readMonotonicClock())
    })
    // `inactive` is only an overlay such as Control Center, under which the workout continues.
    const appStateSubscription = AppState.addEventListener('change', appState => {
      if (appState === 'background') dispatchFromEffect({ type: 'pause' })
    })
    dispatchFromEffect({ type: 'resume' })

    return () => {
      unsubscribe()
      clearTimeout(tickTimeout)
      appStateSubscription.remove()
    }
  }, [store])

  return { store, dispatch }
}
