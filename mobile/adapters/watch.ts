import { noop } from 'es-toolkit'
import { requireOptionalNativeModule } from 'expo'

import { createWatchClient } from '@/mobile/adapters/watch-client'
import type { WatchTransport } from '@/mobile/adapters/watch-transport'
import type { WatchPort } from '@/mobile/ports/watch'

const UNAVAILABLE_WATCH: WatchPort = {
  isAvailable: async () => false,
  setRoutine: noop,
  start: () => Promise.reject(new Error('The WatchConnectivity module is not in this build.')),
  update: noop,
  sendWorkout: noop,
  requestWorkout: noop,
  onMessage: () => noop,
  onResult: () => noop,
}

/** The native module is absent on Android and in Expo Go. */
export function createWatchAdapter(): WatchPort {
  const transport = requireOptionalNativeModule<WatchTransport>('WatchConnectivity')
  return transport ? createWatchClient(transport) : UNAVAILABLE_WATCH
}
