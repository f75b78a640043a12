import { omit } from 'es-toolkit'
import { z } from 'zod'

import { generatorSettingsSchema } from '@/mobile/domain/generator-settings'
import type { ActiveWorkout } from '@/mobile/domain/playback/playback-state'
import { workoutModeSchema } from '@/mobile/domain/playback/workout'
import { stepSchema } from '@/mobile/domain/routine'

export const sessionSchema = z.object({
  id: z.string().min(1),
  routineId: z.string(),
  title: z.string(),
  mode: workoutModeSchema,
  startedAt: z.iso.datetime(),
  endedAt: z.iso.datetime(),
  /** Excludes pauses and the get-ready countdown. */
  activeSec: z.int().min(0),
  completedSteps: z.int().min(0),
  skippedSteps: z.int().min(0),
  /** False when the user exited before the last step. */
  isFinished: z.boolean(),
  avgHr: z.number().nullable(),
  kcal: z.number().nullable(),
  healthSaved: z.boolean(),
  /** The one device that may write this session to the health store. */
  healthWriter: z.enum(['phone', 'watch']),
  settings: generatorSettingsSchema,
  /** A copy of the played steps, independent of the routine. */
  steps: z.array(stepSchema),
})

export type Session = z.infer<typeof sessionSchema>

/** The session ends at `activeWorkout.updatedAt`. */
export function createSession(activeWorkout: ActiveWorkout, isFinished: boolean): Session {
  const { workout, position, startedAt, updatedAt } = activeWorkout
  return {
    id: workout.id,
    routineId: workout.routineId,
    title: workout.title,
    mode: workout.mode,
    startedAt,
    endedAt: updatedAt,
    activeSec: Math.floor(position.activeMs / 1000),
    completedSteps: position.completedIndexes.length,
    skippedSteps: position.skippedIndexes.length,
    isFinished,
    avgHr: null,
    kcal: null,
    healthSaved: false,
    healthWriter: 'phone',
    settings: workout.settings,
    steps: workout.steps.map(step => omit(step, ['exercise'])),
  }
}

/** True when the user exited before anything was played or skipped. Such a session is not stored. */
export function isEmptySession(session: Session): boolean {
  return !session.isFinished && session.activeSec === 0 && session.skippedSteps === 0
}
