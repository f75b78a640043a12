import { createExerciseMap } from '@/mobile/domain/exercise'
import { createWorkout } from '@/mobile/domain/playback/workout'
import type { Snapshot, WatchResult } from '@/mobile/domain/watch/protocol'
import { createWatchRoutine } from '@/mobile/domain/watch/watch-routine'
import { createExercise, createRoutine, createSteps } from '@/test/support/factories'

const STARTED_AT_EPOCH_MS = Date.parse('2027-01-10T09:00:00.000Z')

export const watchExercises = createExerciseMap([
  createExercise({ id: 'squat', name: 'Squat' }),
  createExercise({ id: 'side-plank', name: 'Side Plank', isPerSide: true }),
])

/** Squat 40 s, rest 20 s, Side Plank with a custom 90 s, Squat 3 s. It is the routine of test/fixtures/watch. */
export const sampleWorkout = createWorkout({
  id: 'workout-1',
  title: 'Core + Legs',
  exercises: watchExercises,
  routine: createRoutine({
    steps: createSteps(['squat', 40], [null, 20], ['side-plank', 40], ['squat', 3]).map(step =>
      step.exerciseId === 'side-plank' ? { ...step, customDurationSec: 90 } : step,
    ),
  }),
})!

export const sampleWatchRoutine = createWatchRoutine(sampleWorkout, { getReadySec: 5, haptics: true })

/** By default, 10 seconds into Side Plank. */
export function createSnapshot(overrides: Partial<Snapshot> = {}): Snapshot {
  return {
    workoutId: sampleWorkout.id,
    revision: STARTED_AT_EPOCH_MS,
    status: 'running',
    position: { stepIndex: 2, stepElapsedMs: 10_000, activeMs: 70_000, completedIndexes: [0], skippedIndexes: [] },
    capturedAtEpochMs: STARTED_AT_EPOCH_MS + 75_000,
    healthWriter: 'watch',
    ...overrides,
  }
}

export function createWatchWorkout(snapshotOverrides: Partial<Snapshot> = {}) {
  const snapshot = createSnapshot(snapshotOverrides)
  return { routine: sampleWatchRoutine, startedAtEpochMs: STARTED_AT_EPOCH_MS, snapshot }
}

export function createWatchResult(snapshotOverrides: Partial<Snapshot> = {}, healthSaved = true): WatchResult {
  const workout = createWatchWorkout({ status: 'exited', ...snapshotOverrides })
  return { workout, metrics: { heartRate: 131, avgHr: 124.5, kcal: 9.75 }, healthSaved }
}
