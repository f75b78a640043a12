import type { InboxEntry } from '@/mobile/adapters/watch-transport'
import type { WatchMetrics, WatchResult, WatchWorkout } from '@/mobile/domain/watch/protocol'
import type { WatchRoutine } from '@/mobile/domain/watch/watch-routine'
import type { StoreApi } from 'zustand'

/** `unreachable` drops live frames. `silent` delays them until the connection is `reachable` again. */
export const WATCH_CONNECTIONS = ['absent', 'reachable', 'unreachable', 'silent'] as const
export const WATCH_HEALTH_MODES = ['saving', 'failing', 'denied'] as const

export type WatchConnection = (typeof WATCH_CONNECTIONS)[number]
type WatchHealthMode = (typeof WATCH_HEALTH_MODES)[number]

type WatchScreen =
  | { name: 'idle' }
  | { name: 'denied' }
  | { name: 'playing'; workout: WatchWorkout; metrics: WatchMetrics }
  | { name: 'summary'; result: WatchResult }

export type Packet = { route: 'context' | 'to_watch' | 'to_phone' | 'to_inbox'; text: string }

/** All of it is JSON, so the simulated watch keeps running through a reload of the phone app. */
export type SimulatedWatchState = {
  connection: WatchConnection
  healthMode: WatchHealthMode
  screen: WatchScreen
  routine: WatchRoutine | null
  endedWorkoutIds: string[]
  /** One element for each write to the health store. */
  savedWorkoutIds: string[]
  pendingPackets: Packet[]
  phoneInbox: InboxEntry[]
}

export type SimulatedWatchStore = StoreApi<SimulatedWatchState>

export const INITIAL_WATCH_STATE: SimulatedWatchState = {
  connection: 'absent',
  healthMode: 'saving',
  screen: { name: 'idle' },
  routine: null,
  endedWorkoutIds: [],
  savedWorkoutIds: [],
  pendingPackets: [],
  phoneInbox: [],
}
