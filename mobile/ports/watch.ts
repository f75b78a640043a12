import type { Snapshot, WatchMessage, WatchResult, WatchWorkout } from '@/mobile/domain/watch/protocol'
import type { WatchRoutine } from '@/mobile/domain/watch/watch-routine'

type Unsubscribe = () => void

/** The watch companion. A method that returns nothing delivers if it can: the protocol recovers from a lost message. */
export type WatchPort = {
  /** True when a paired watch has the app, whether or not it is in reach. */
  isAvailable(): Promise<boolean>
  /** Sets the routine that the watch's Start button plays. */
  setRoutine(routine: WatchRoutine | null): void
  /** Launches the watch app and resolves when it plays `workout`. Rejects when it does not within a few seconds. */
  start(workout: WatchWorkout): Promise<void>
  /** Carries a pause, resume, skip, previous or end. An ended workout also reaches a watch that is out of reach. */
  update(snapshot: Snapshot): void
  /** Answers a `request` message. */
  sendWorkout(workout: WatchWorkout): void
  /** Asks for the workout that the watch is playing. The answer is a `workout` message. */
  requestWorkout(): void
  /** Each `heartbeat` message has the watch's position and its live metrics. */
  onMessage(listener: (message: WatchMessage) => void): Unsubscribe
  /**
   * Calls `storeResult` with each result, including those that arrived while the app was not running. A result can
   * repeat, and does until `storeResult` resolves for it.
   */
  onResult(storeResult: (result: WatchResult) => Promise<unknown>): Unsubscribe
}
