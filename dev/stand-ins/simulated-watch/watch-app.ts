import { getHealthSaveState } from '@/mobile/domain/health/health-save-state'
import {
  createInitialPosition,
  createPlaybackState,
  isTerminalStatus,
  type PlaybackState,
} from '@/mobile/domain/playback/playback-state'
import { type PlaybackControl, reducePlayback } from '@/mobile/domain/playback/reduce-playback'
import type { Snapshot, WatchMessage, WatchMetrics, WatchWorkout } from '@/mobile/domain/watch/protocol'
import { getNextRevision } from '@/mobile/domain/watch/snapshot'
import { createWatchSession, restoreActiveWorkout } from '@/mobile/domain/watch/watch-result'
import { mean, range } from 'es-toolkit'
import { v4 as createId } from 'uuid'

import type { SimulatedWatchStore } from '@/dev/stand-ins/simulated-watch/state'

/** One sample a second of active time, repeated. */
const CANNED_HEART_RATES = [112, 115, 119, 122, 126, 129, 133, 136, 138, 141, 139, 135, 131, 126, 121, 116]
const CANNED_KCAL_PER_SEC = 0.15

export type PhoneLink = { send(message: WatchMessage): void; enqueue(message: WatchMessage): void }

export type WatchApp = {
  receive(message: WatchMessage): void
  /** Asks the phone for its workout, as the app does when it is launched or the phone comes into reach. */
  requestWorkout(): void
  start(): void
  control(type: PlaybackControl): void
  /** Stops as when another app takes over the workout session. */
  interrupt(): void
  dismiss(): void
}

function getCannedMetrics(activeMs: number): WatchMetrics {
  const activeSec = Math.floor(activeMs / 1000)
  const samples = range(activeSec + 1).flatMap(second => CANNED_HEART_RATES[second % CANNED_HEART_RATES.length] ?? [])
  return { heartRate: samples.at(-1) ?? null, avgHr: mean(samples), kcal: activeSec * CANNED_KCAL_PER_SEC }
}

/** The simulated watch runs the phone's state machine on the wall clock. */
export function getWatchPlayback(workout: WatchWorkout): PlaybackState {
  const { status, capturedAtEpochMs } = workout.snapshot
  return { ...createPlaybackState(restoreActiveWorkout(workout, new Map())), status, positionAtMs: capturedAtEpochMs }
}

function applyControl(workout: WatchWorkout, type: PlaybackControl): WatchWorkout {
  const nowMs = Date.now()
  const { status, position } = reducePlayback(getWatchPlayback(workout), { type }, nowMs).state
  const revision = type === 'tick' ? workout.snapshot.revision : getNextRevision(workout.snapshot.revision, nowMs)
  return { ...workout, snapshot: { ...workout.snapshot, status, position, revision, capturedAtEpochMs: nowMs } }
}

function mergeSnapshots(own: Snapshot, phone: Snapshot): Snapshot {
  const isFinishedTie = phone.revision === own.revision && phone.status === 'finished'
  const shouldAdopt = phone.revision > own.revision || isFinishedTie || phone.status === 'exited'
  const healthWriter = phone.healthWriter === 'watch' ? 'watch' : own.healthWriter
  return { ...(shouldAdopt ? phone : own), healthWriter }
}

/** Follows the rules of targets/watch/Core/Companion.swift. */
export function createWatchApp(store: SimulatedWatchStore, phone: PhoneLink): WatchApp {
  function getPlayingWorkout(): WatchWorkout | null {
    const { screen } = store.getState()
    return screen.name === 'playing' ? screen.workout : null
  }

  function markEnded(workoutId: string): void {
    store.setState(({ endedWorkoutIds }) => ({ endedWorkoutIds: [...endedWorkoutIds, workoutId] }))
  }

  function endWorkout(workout: WatchWorkout): void {
    const { workoutId, status, position, healthWriter } = workout.snapshot
    const { healthMode, savedWorkoutIds } = store.getState()
    const unsavedResult = { workout, metrics: getCannedMetrics(position.activeMs), healthSaved: false }
    const isLongEnough = getHealthSaveState(createWatchSession(unsavedResult), 'granted') === 'eligible'
    const healthSaved = isTerminalStatus(status) && healthWriter === 'watch' && isLongEnough && healthMode === 'saving'
    const result = { ...unsavedResult, healthSaved }

    store.setState({
      screen: { name: 'summary', result },
      savedWorkoutIds: healthSaved ? [...savedWorkoutIds, workoutId] : savedWorkoutIds,
    })
    markEnded(workoutId)
    phone.enqueue({ type: 'result', result })
    phone.send({ type: 'result', result })
  }

  function playWorkout(previousWorkout: WatchWorkout, type: PlaybackControl): void {
    const workout = applyControl(previousWorkout, type)
    const { snapshot } = workout
    const metrics = getCannedMetrics(snapshot.position.activeMs)
    store.setState({ screen: { name: 'playing', workout, metrics } })
    phone.send({ type: 'heartbeat', snapshot, metrics })
    if (isTerminalStatus(snapshot.status)) endWorkout(workout)
  }

  function startWorkout(workout: WatchWorkout, type: PlaybackControl): void {
    if (store.getState().healthMode === 'denied') store.setState({ screen: { name: 'denied' } })
    else playWorkout(workout, type)
  }

  function receiveSnapshot(snapshot: Snapshot): void {
    const workout = getPlayingWorkout()
    if (workout?.snapshot.workoutId === snapshot.workoutId) {
      playWorkout({ ...workout, snapshot: mergeSnapshots(workout.snapshot, snapshot) }, 'tick')
    } else if (isTerminalStatus(snapshot.status)) {
      markEnded(snapshot.workoutId)
    }
  }

  function receiveWorkout(workout: WatchWorkout): void {
    if (getPlayingWorkout()) receiveSnapshot(workout.snapshot)
    else if (!store.getState().endedWorkoutIds.includes(workout.snapshot.workoutId)) startWorkout(workout, 'tick')
  }

  return {
    receive(message) {
      const workout = getPlayingWorkout()
      if (message.type === 'routine') store.setState({ routine: message.routine })
      if (message.type === 'request' && workout) phone.send({ type: 'workout', workout: applyControl(workout, 'tick') })
      if (message.type === 'workout') receiveWorkout(message.workout)
      if (message.type === 'snapshot') receiveSnapshot(message.snapshot)
    },
    requestWorkout() {
      if (!getPlayingWorkout()) phone.send({ type: 'request' })
    },
    start() {
      const { routine } = store.getState()
      if (!routine) throw new Error('start was called while routine is null.')
      const nowMs = Date.now()
      const snapshot: Snapshot = {
        workoutId: createId(),
        revision: 0,
        status: 'paused',
        position: createInitialPosition(routine.getReadySec),
        capturedAtEpochMs: nowMs,
        healthWriter: 'watch',
      }
      startWorkout({ routine, startedAtEpochMs: nowMs, snapshot }, 'resume')
    },
    control(type) {
      const workout = getPlayingWorkout()
      if (workout) playWorkout(workout, type)
    },
    interrupt() {
      const workout = getPlayingWorkout()
      if (workout) endWorkout(applyControl(workout, 'tick'))
    },
    dismiss: () => store.setState({ screen: { name: 'idle' } }),
  }
}
