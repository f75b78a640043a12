import type { PropsWithChildren, ReactNode } from 'react'

export function SimulatorPanel({ children }: PropsWithChildren): ReactNode {
  return children
}
