import type { HealthStatus } from '@/mobile/domain/health/health-status'
import type { HealthPort } from '@/mobile/ports/health'
import { differenceInSeconds } from 'date-fns/differenceInSeconds'
import { Platform } from 'react-native'
import { match } from 'ts-pattern'

import { openSimulatorPanel } from '@/dev/simulator/panel-state'
import { createSimulatorStore } from '@/dev/simulator/simulator-store'

export type HealthWriteMode = 'succeeding' | 'failing' | 'hanging'

type SimulatedHealth = {
  status: HealthStatus
  writeMode: HealthWriteMode
  /** The saved workouts by id. */
  entries: Record<string, { title: string; durationSec: number }>
}

export const useSimulatedHealth = createSimulatorStore<SimulatedHealth>('health', {
  status: 'undetermined',
  writeMode: 'succeeding',
  entries: {},
})

/** Neither Expo Go nor the browser has a health store. This one is controlled from the simulator panel. */
export function createDevHealth(): HealthPort {
  return {
    storeName: Platform.OS === 'android' ? 'Health Connect' : 'Apple Health',
    permissionInstructions: 'Grant the permission in the device simulator.',
    getStatus: async () => useSimulatedHealth.getState().status,
    async requestPermission() {
      useSimulatedHealth.setState({ status: 'granted' })
      return 'granted'
    },
    saveWorkout: ({ id, title, start, end }) =>
      match(useSimulatedHealth.getState().writeMode)
        .with('failing', () => Promise.reject(new Error('Simulated health store failure.')))
        .with('hanging', () => new Promise<void>(() => undefined))
        .with('succeeding', async () => {
          const entry = { title, durationSec: differenceInSeconds(end, start) }
          useSimulatedHealth.setState(({ entries }) => ({ entries: { ...entries, [id]: entry } }))
        })
        .exhaustive(),
    openSettings: async () => openSimulatorPanel(),
  }
}
