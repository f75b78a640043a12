import { dropRightWhile, uniq } from 'es-toolkit'
import { z } from 'zod'

import { customDurationSchema, type Exercise, type ExerciseMap } from '@/mobile/domain/exercise'
import { generatorSettingsSchema } from '@/mobile/domain/generator-settings'
import { nameSchema } from '@/mobile/domain/name'

export const stepSchema = z.object({
  /** Zero-based index in `Routine.steps`. */
  order: z.int().min(0),
  /** Null for a rest. The id of a deleted custom exercise remains here. */
  exerciseId: z.string().nullable(),
  phase: z.enum(['warmup', 'main', 'cooldown', 'rest']),
  durationSec: z.int().positive(),
  customDurationSec: customDurationSchema.nullable(),
  /** One-based. A rest has the round of the step before it. */
  round: z.int().min(1),
})

export const routineSchema = z.object({
  id: z.string().min(1),
  name: nameSchema.nullable(),
  settings: generatorSettingsSchema,
  steps: z.array(stepSchema),
  totalSec: z.int().min(0),
  saved: z.boolean(),
  createdAt: z.iso.datetime({ offset: true }),
})

export type Step = z.infer<typeof stepSchema>
export type Phase = Step['phase']
export type Routine = z.infer<typeof routineSchema>

export function isWorkStep(step: Pick<Step, 'phase'>): boolean {
  return step.phase !== 'rest'
}

export function getStepDurationSec(step: Step): number {
  return step.customDurationSec ?? step.durationSec
}

export function sumStepDurations(steps: readonly Step[]): number {
  return steps.reduce((totalSec, step) => totalSec + getStepDurationSec(step), 0)
}

/** Returns null for a rest and for a removed step. */
export function findStepExercise(step: Step, exercises: ExerciseMap): Exercise | null {
  return step.exerciseId === null ? null : (exercises.get(step.exerciseId) ?? null)
}

/** The distinct exercises of `steps`, in play order. Rests and removed steps have none. */
export function listStepExercises(steps: readonly Step[], exercises: ExerciseMap): Exercise[] {
  return listExerciseIds(steps).flatMap(exerciseId => exercises.get(exerciseId) ?? [])
}

/** True for a work step whose custom exercise was deleted. */
function isRemovedStep(step: Step, exercises: ExerciseMap): boolean {
  return step.exerciseId !== null && !exercises.has(step.exerciseId)
}

/**
 * Omits each removed step and the rest after it, and any rest that no work step precedes or follows.
 * The remaining steps keep their `order`.
 */
export function getPlayableSteps(steps: readonly Step[], exercises: ExerciseMap): Step[] {
  const playableSteps = steps.filter((step, index) => {
    const workStep = isWorkStep(step) ? step : steps[index - 1]
    return workStep !== undefined && isWorkStep(workStep) && !isRemovedStep(workStep, exercises)
  })
  return dropRightWhile(playableSteps, step => !isWorkStep(step))
}

/** The distinct exercise ids of `steps`, in play order. */
export function listExerciseIds(steps: readonly Step[]): string[] {
  return uniq(steps.flatMap(step => step.exerciseId ?? []))
}

/** True when `steps` has at least one stretch and no other exercise. */
export function isStretchRoutine(steps: readonly Step[], exercises: ExerciseMap): boolean {
  const stepExercises = listStepExercises(steps, exercises)
  return stepExercises.length > 0 && stepExercises.every(exercise => exercise.kind === 'stretch')
}
