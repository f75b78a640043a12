import type { ReactNode } from 'react'

export function StretchScreen(): ReactNode {
  return null
}
