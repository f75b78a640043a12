import type { ExerciseMap } from '@/mobile/domain/exercise'
import type { ActiveWorkout } from '@/mobile/domain/playback/playback-state'
import { createSession, type Session } from '@/mobile/domain/session'
import type { WatchResult, WatchWorkout } from '@/mobile/domain/watch/protocol'
import { restoreWorkout } from '@/mobile/domain/watch/watch-routine'

export function restoreActiveWorkout(workout: WatchWorkout, exercises: ExerciseMap): ActiveWorkout {
  const { routine, snapshot, startedAtEpochMs } = workout
  return {
    workout: restoreWorkout(snapshot.workoutId, routine, exercises),
    position: snapshot.position,
    getReadySec: routine.getReadySec,
    startedAt: new Date(startedAtEpochMs).toISOString(),
    updatedAt: new Date(snapshot.capturedAtEpochMs).toISOString(),
  }
}

function roundMeasurement(value: number | null): number | null {
  return value === null ? null : Math.round(value)
}

/** When `healthSaved` is false, the phone becomes the health writer. */
export function createWatchSession({ workout, metrics, healthSaved }: WatchResult): Session {
  // A Session holds exercise ids only, so no exercise needs to exist.
  const activeWorkout = restoreActiveWorkout(workout, new Map())
  return {
    ...createSession(activeWorkout, workout.snapshot.status === 'finished'),
    avgHr: roundMeasurement(metrics.avgHr),
    kcal: roundMeasurement(metrics.kcal),
    healthSaved,
    healthWriter: healthSaved ? 'watch' : 'phone',
  }
}

/** `session` with the progress of `other`, if that device played longer. Its measurements and health status stay. */
export function keepLongerProgress(session: Session, other: Session): Session {
  const { avgHr, kcal, healthSaved, healthWriter } = session
  return other.activeSec > session.activeSec ? { ...other, avgHr, kcal, healthSaved, healthWriter } : session
}
