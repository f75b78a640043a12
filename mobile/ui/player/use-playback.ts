import { useCallback, useEffect, useRef, useState } from 'react'
import { createStore, type StoreApi, useStore } from 'zustand'

import type { Cue } from '@/mobile/domain/playback/cues'
import {
  type ActiveWorkout,
  createPlaybackState,
  type PlaybackState,
  type PlaybackStatus,
} from '@/mobile/domain/playback/playback-state'
import { getNextTickMs, type PlaybackEvent, reducePlayback } from '@/mobile/domain/playback/reduce-playback'

/** Components subscribe with `useStore` and a selector, so a tick renders only what it changes. */
export type PlaybackStore = StoreApi<PlaybackState>

export type Playback = {
  store: PlaybackStore
  /** The same function in every render. */
  dispatch: (event: PlaybackEvent) => void
}

/** Whole milliseconds keep the state machine's arithmetic exact. */
function readMonotonicClock(): number {
  return Math.round(performance.now())
}

/** Runs the playback state machine on the clock, from mount until unmount. `onCue` is called before any render. */
export function usePlayback(activeWorkout: ActiveWorkout, onCue: (cue: Cue) => void): Playback {
  const [store] = useState(() => createStore(() => createPlaybackState(activeWorkout)))
  const onCueRef = useRef(onCue)
  useEffect(() => {
    onCueRef.current = onCue
  })

  const dispatch = useCallback(
    (event: PlaybackEvent) => {
      const { state, cues } = reducePlayback(store.getState(), event, readMonotonicClock())
      cues.forEach(cue => onCueRef.current(cue))
      store.setState(state)
    },
    [store],
  )

  useEffect(() => {
    let tickTimeout: ReturnType<typeof setTimeout> | undefined
    const unsubscribe = store.subscribe(state => {
      clearTimeout(tickTimeout)
      if (state.status !== 'running') return
      tickTimeout = setTimeout(() => dispatch({ type: 'tick' }), getNextTickMs(state) - readMonotonicClock())
    })
    dispatch({ type: 'resume' })

    return () => {
      unsubscribe()
      clearTimeout(tickTimeout)
    }
  }, [store, dispatch])

  return { store, dispatch }
}

/** The store is created paused and `usePlayback` resumes it after the first frame, which must not show a pause. */
export function useDisplayedStatus(store: PlaybackStore): PlaybackStatus {
  return useStore(store, state => (state === store.getInitialState() ? 'running' : state.status))
}
