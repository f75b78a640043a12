import { uniqBy } from 'es-toolkit'
import { z } from 'zod'

import type { ExerciseMap } from '@/mobile/domain/exercise'
import { generatorSettingsSchema } from '@/mobile/domain/generator-settings'
import { getHealthActivity, HEALTH_ACTIVITIES } from '@/mobile/domain/health/health-workout'
import { type Workout, workoutModeSchema } from '@/mobile/domain/playback/workout'
import { findStepExercise, type Step, stepSchema } from '@/mobile/domain/routine'

/** The phase is its initial, and the step a tuple, so that the largest routine fits in an application context. */
const PHASE_CODES = { warmup: 'w', main: 'm', cooldown: 'c', rest: 'r' } as const
const PHASES_BY_CODE = { w: 'warmup', m: 'main', c: 'cooldown', r: 'rest' } as const

/** `[exerciseIndex, phaseCode, durationSec, customDurationSec, round]`. `exerciseIndex` is null for a rest. */
const watchStepSchema = z.tuple([
  z.int().min(0).nullable(),
  z.enum(PHASE_CODES),
  stepSchema.shape.durationSec,
  stepSchema.shape.customDurationSec,
  stepSchema.shape.round,
])

/** Everything that the watch needs to play a routine, and that the phone needs back to store its Session. */
export const watchRoutineSchema = z.object({
  routineId: z.string(),
  title: z.string(),
  mode: workoutModeSchema,
  activity: z.enum(HEALTH_ACTIVITIES),
  getReadySec: z.int().min(0),
  haptics: z.boolean(),
  /** The generator settings, which the watch returns without reading them. */
  settingsJson: z.string(),
  exercises: z.array(z.object({ id: z.string(), name: z.string(), isPerSide: z.boolean() })),
  steps: z.array(watchStepSchema).min(1),
})

export type WatchRoutine = z.infer<typeof watchRoutineSchema>

export function createWatchRoutine(workout: Workout, options: { getReadySec: number; haptics: boolean }): WatchRoutine {
  const exercises = uniqBy(
    workout.steps.flatMap(step => step.exercise ?? []),
    exercise => exercise.id,
  )
  return {
    routineId: workout.routineId,
    title: workout.title,
    mode: workout.mode,
    activity: getHealthActivity(workout),
    getReadySec: options.getReadySec,
    haptics: options.haptics,
    settingsJson: JSON.stringify(workout.settings),
    exercises: exercises.map(({ id, name, isPerSide }) => ({ id, name, isPerSide })),
    steps: workout.steps.map(({ exerciseId, phase, durationSec, customDurationSec, round }) => [
      exerciseId === null ? null : exercises.findIndex(exercise => exercise.id === exerciseId),
      PHASE_CODES[phase],
      durationSec,
      customDurationSec,
      round,
    ]),
  }
}

function getExerciseId(routine: WatchRoutine, exerciseIndex: number): string {
  const exercise = routine.exercises[exerciseIndex]
  if (!exercise) throw new Error(`routine.exercises has no element at exerciseIndex ${exerciseIndex}.`)
  return exercise.id
}

function listSteps(routine: WatchRoutine): Step[] {
  return routine.steps.map(([exerciseIndex, phaseCode, durationSec, customDurationSec, round], order) => ({
    order,
    exerciseId: exerciseIndex === null ? null : getExerciseId(routine, exerciseIndex),
    phase: PHASES_BY_CODE[phaseCode],
    durationSec,
    customDurationSec,
    round,
  }))
}

/** The inverse of `createWatchRoutine`. A work step whose exercise is not in `exercises` has a null `exercise`. */
export function restoreWorkout(workoutId: string, routine: WatchRoutine, exercises: ExerciseMap): Workout {
  return {
    id: workoutId,
    routineId: routine.routineId,
    title: routine.title,
    mode: routine.mode,
    settings: generatorSettingsSchema.parse(JSON.parse(routine.settingsJson)),
    steps: listSteps(routine).map(step => ({ ...step, exercise: findStepExercise(step, exercises) })),
  }
}
