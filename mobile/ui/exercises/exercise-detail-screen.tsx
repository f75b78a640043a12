import type { ReactNode } from 'react'

export function ExerciseDetailScreen(): ReactNode {
  return null
}
