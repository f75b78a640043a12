import AsyncStorage from '@react-native-async-storage/async-storage'
import { create, type StoreApi, type UseBoundStore } from 'zustand'
import { createJSONStorage, persist } from 'zustand/middleware'

/** Creates a store whose JSON state survives a reload. A stand-in reads it, and the panel's controls write it. */
export function createSimulatorStore<State extends object>(
  name: string,
  initialState: State,
): UseBoundStore<StoreApi<State>> {
  return create<State>()(
    persist(() => initialState, { name: `simulator.${name}`, storage: createJSONStorage(() => AsyncStorage) }),
  )
}
