import { createWatchClient } from '@/mobile/adapters/watch-client'
import type { WatchPort } from '@/mobile/ports/watch'

import { createSimulatorStore } from '@/dev/simulator/simulator-store'
import { createSimulatedWatch } from '@/dev/stand-ins/simulated-watch/simulated-watch'
import { INITIAL_WATCH_STATE } from '@/dev/stand-ins/simulated-watch/state'

export const useSimulatedWatch = createSimulatorStore('watch', INITIAL_WATCH_STATE)
export const simulatedWatch = createSimulatedWatch(useSimulatedWatch)

/** Neither Expo Go nor the browser can reach a watch. This one is shown and controlled in the simulator panel. */
export function createDevWatch(): WatchPort {
  return createWatchClient(simulatedWatch.transport)
}
