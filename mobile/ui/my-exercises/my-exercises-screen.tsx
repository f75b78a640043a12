import type { ReactNode } from 'react'

export function MyExercisesScreen(): ReactNode {
  return null
}
