import type { ReactNode } from 'react'

export function StretchSessionScreen(): ReactNode {
  return null
}
