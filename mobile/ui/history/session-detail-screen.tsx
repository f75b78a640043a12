import type { ReactNode } from 'react'

export function SessionDetailScreen(): ReactNode {
  return null
}
