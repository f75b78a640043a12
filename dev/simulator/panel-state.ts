import { create } from 'zustand'

export const useIsSimulatorPanelOpen = create(() => false)

export function openSimulatorPanel(): void {
  useIsSimulatorPanelOpen.setState(true)
}

export function closeSimulatorPanel(): void {
  useIsSimulatorPanelOpen.setState(false)
}
