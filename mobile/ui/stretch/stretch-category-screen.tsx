import type { ReactNode } from 'react'

export function StretchCategoryScreen(): ReactNode {
  return null
}
