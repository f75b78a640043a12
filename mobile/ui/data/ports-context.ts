import { createContext, use } from 'react'

import type { Ports } from '@/mobile/ports/ports'

export const PortsContext = createContext<Ports | null>(null)

export function usePorts(): Ports {
  const ports = use(PortsContext)
  if (!ports) throw new Error('usePorts was called outside PortsContext.')
  return ports
}
