import type { ReactNode } from 'react'

export function ExercisesScreen(): ReactNode {
  return null
}
