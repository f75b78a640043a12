import type { ReactNode } from 'react'

export function ExcludedExercisesScreen(): ReactNode {
  return null
}
