import type { CustomExerciseType } from '@/mobile/domain/custom-exercise'

export const EXERCISE_TYPE_LABELS: Record<CustomExerciseType, string> = {
  exercise: 'Exercise',
  hold: 'Hold stretch',
  move: 'Move stretch',
}
