import { z } from 'zod'

import { type ExerciseMap, exerciseSchema } from '@/mobile/domain/exercise'
import { generatorSettingsSchema } from '@/mobile/domain/generator-settings'
import { findStepExercise, getPlayableSteps, isStretchRoutine, type Routine, stepSchema } from '@/mobile/domain/routine'

export const workoutModeSchema = z.enum(['workout', 'stretch'])

const workoutStepSchema = stepSchema.extend({ exercise: exerciseSchema.nullable() })

/** One performance of a routine. It is a snapshot: later changes to the routine or its exercises do not affect it. */
export const workoutSchema = z.object({
  /** Also the id of the resulting Session. */
  id: z.string(),
  routineId: z.string(),
  title: z.string(),
  mode: workoutModeSchema,
  settings: generatorSettingsSchema,
  /** The playable steps only. The first and the last are work steps. */
  steps: z.array(workoutStepSchema).min(1),
})

export type Workout = z.infer<typeof workoutSchema>
export type WorkoutStep = z.infer<typeof workoutStepSchema>

/** Returns null when `routine` has no playable step. A routine of stretches alone plays in stretch mode. */
export function createWorkout(input: {
  id: string
  title: string
  routine: Routine
  exercises: ExerciseMap
}): Workout | null {
  const { id, title, routine, exercises } = input
  const steps = getPlayableSteps(routine.steps, exercises).map((step, order) => ({
    ...step,
    order,
    exercise: findStepExercise(step, exercises),
  }))
  if (steps.length === 0) return null

  return {
    id,
    routineId: routine.id,
    title,
    mode: isStretchRoutine(steps, exercises) ? 'stretch' : 'workout',
    settings: routine.settings,
    steps,
  }
}
