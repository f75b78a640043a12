import { createStore } from 'zustand'

import { createSimulatedWatch } from '@/dev/stand-ins/simulated-watch/simulated-watch'
import { INITIAL_WATCH_STATE } from '@/dev/stand-ins/simulated-watch/state'
import { createWatchClient } from '@/mobile/adapters/watch-client'

/** The real client over a simulated watch, which is not paired until a test calls `setConnection`. */
export function createFakeWatch() {
  const store = createStore(() => INITIAL_WATCH_STATE)
  const simulatedWatch = createSimulatedWatch(store)
  return { ...createWatchClient(simulatedWatch.transport), ...simulatedWatch, store }
}
