import { AppState, type AppStateStatus } from 'react-native'
import { createStore, type StoreApi } from 'zustand'

import { type ActiveWorkout, isTerminalStatus } from '@/mobile/domain/playback/playback-state'
import type { PlaybackEvent } from '@/mobile/domain/playback/reduce-playback'
import type { Snapshot, WatchMessage, WatchMetrics, WatchWorkout } from '@/mobile/domain/watch/protocol'
import { getNextRevision, resolveWatchSnapshot } from '@/mobile/domain/watch/snapshot'
import { createWatchRoutine } from '@/mobile/domain/watch/watch-routine'
import type { WatchPort } from '@/mobile/ports/watch'
import type { Playback } from '@/mobile/ui/player/use-playback'

/** The watch sends a heartbeat every 2 seconds. */
const HEARTBEAT_TIMEOUT_MS = 6000

type WatchLinkState =
  /** No watch is paired, or it has not answered yet. */
  | { status: 'none' }
  /** The watch did not answer in time. It can still join. */
  | { status: 'unreachable' }
  | { status: 'connected'; metrics: WatchMetrics }
  /** The watch continues the workout out of reach. */
  | { status: 'disconnected' }
  /** The watch has reported its result and takes no further part. */
  | { status: 'ended' }

export type WatchLink = {
  store: StoreApi<WatchLinkState>
  /** The playback for the user's actions: its `dispatch` also sends the outcome to the watch. */
  playback: Playback
  isWatchPlaying(): boolean
  /** Starts the workout on the watch without waiting for it. Returns the function that stops listening. */
  connect(): () => void
}

type WatchLinkOptions = {
  watch: WatchPort
  activeWorkout: ActiveWorkout
  playback: Playback
  haptics: boolean
  /** Records that the watch is the health writer. Resolves with false when it is not. */
  delegateWorkout(): Promise<boolean>
}

/** Keeps one workout of the Player in step with the watch. See docs/watch.md. */
export function createWatchLink(options: WatchLinkOptions): WatchLink {
  const { watch, activeWorkout, playback, haptics } = options
  const workoutId = activeWorkout.workout.id
  const store = createStore<WatchLinkState>(() => ({ status: 'none' }))
  let revision = 0
  let healthWriter: Snapshot['healthWriter'] = 'phone'
  let backgroundSnapshot: Snapshot | null = null
  let heartbeatTimeout: ReturnType<typeof setTimeout> | undefined

  function setState(state: WatchLinkState): void {
    store.setState(state, true)
  }

  function isWatchPlaying(): boolean {
    return ['connected', 'disconnected'].includes(store.getState().status)
  }

  function captureSnapshot(): Snapshot {
    if (playback.store.getState().status === 'running') playback.dispatch({ type: 'tick' })
    const { status, position } = playback.store.getState()
    return { workoutId, revision, status, position, capturedAtEpochMs: Date.now(), healthWriter }
  }

  function captureWorkout(): WatchWorkout {
    const { workout, getReadySec, startedAt } = activeWorkout
    const routine = createWatchRoutine(workout, { getReadySec, haptics })
    return { routine, startedAtEpochMs: Date.parse(startedAt), snapshot: captureSnapshot() }
  }

  function applySnapshot(snapshot: Snapshot): void {
    playback.dispatch({ type: 'tick' })
    const progress = resolveWatchSnapshot({ state: playback.store.getState(), revision }, snapshot, Date.now())
    revision = Math.max(revision, snapshot.revision)
    if (progress) playback.dispatch({ type: 'sync', progress })
  }

  /** An end is sent by the subscription in `connect`, which also sees the last step run out. */
  function dispatchUserAction(event: PlaybackEvent): void {
    revision = getNextRevision(revision, Date.now())
    playback.dispatch(event)
    if (!isTerminalStatus(playback.store.getState().status)) watch.update(captureSnapshot())
  }

  async function delegateHealthWrite(): Promise<void> {
    if (!(await options.delegateWorkout())) return
    healthWriter = 'watch'
    watch.update(captureSnapshot())
  }

  function handleHeartbeat(snapshot: Snapshot, metrics: WatchMetrics): void {
    setState({ status: 'connected', metrics })
    clearTimeout(heartbeatTimeout)
    heartbeatTimeout = setTimeout(() => setState({ status: 'disconnected' }), HEARTBEAT_TIMEOUT_MS)
    applySnapshot(snapshot)

    const isWatchBehind = snapshot.revision < revision || snapshot.healthWriter !== healthWriter
    if (healthWriter === 'phone') void delegateHealthWrite()
    else if (isWatchBehind) watch.update(captureSnapshot())
  }

  /** A watch that never joined the workout, or that was interrupted, does not end it on the phone. */
  function handleWatchEnd(snapshot: Snapshot): void {
    const hasJoined = isWatchPlaying() || snapshot.healthWriter === 'watch'
    clearTimeout(heartbeatTimeout)
    setState({ status: 'ended' })
    if (hasJoined && isTerminalStatus(snapshot.status)) applySnapshot(snapshot)
  }

  function handleMessage(message: WatchMessage): void {
    if (store.getState().status === 'ended') return

    if (message.type === 'request') {
      watch.sendWorkout(captureWorkout())
    } else if (message.type === 'result' && message.result.workout.snapshot.workoutId === workoutId) {
      handleWatchEnd(message.result.workout.snapshot)
    } else if (message.type === 'heartbeat' && message.snapshot.workoutId === workoutId) {
      if (isTerminalStatus(message.snapshot.status)) handleWatchEnd(message.snapshot)
      else handleHeartbeat(message.snapshot, message.metrics)
    }
  }

  /** The monotonic clock can stop while the phone sleeps. Until the next heartbeat, the wall clock fills the gap. */
  function handleAppStateChange(appState: AppStateStatus): void {
    if (appState === 'background' && isWatchPlaying()) backgroundSnapshot = captureSnapshot()
    if (appState === 'active' && backgroundSnapshot) {
      applySnapshot(backgroundSnapshot)
      backgroundSnapshot = null
    }
  }

  async function startWatch(): Promise<void> {
    if (!(await watch.isAvailable())) return
    try {
      await watch.start(captureWorkout())
    } catch {
      if (store.getState().status === 'none') setState({ status: 'unreachable' })
    }
  }

  return {
    store,
    isWatchPlaying,
    playback: { store: playback.store, dispatch: dispatchUserAction },
    connect() {
      const unsubscribeFromWatch = watch.onMessage(handleMessage)
      const unsubscribeFromPlayback = playback.store.subscribe(({ status }, previous) => {
        if (isTerminalStatus(status) && status !== previous.status) watch.update(captureSnapshot())
      })
      const appStateSubscription = AppState.addEventListener('change', handleAppStateChange)
      void startWatch()

      return () => {
        unsubscribeFromWatch()
        unsubscribeFromPlayback()
        appStateSubscription.remove()
        clearTimeout(heartbeatTimeout)
      }
    },
  }
}
