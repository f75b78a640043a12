import { createContext } from 'react'

import type { Ports } from '@/mobile/ports/ports'
import { useRequiredContext } from '@/mobile/ui/data/use-required-context'

export const PortsContext = createContext<Ports | null>(null)

export function usePorts(): Ports {
  return useRequiredContext(PortsContext, 'PortsContext')
}
