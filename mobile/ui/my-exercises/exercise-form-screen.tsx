import type { ReactNode } from 'react'

export function ExerciseFormScreen(): ReactNode {
  return null
}
