import { createExerciseMap } from '@/mobile/domain/exercise'
import type { Cue } from '@/mobile/domain/playback/cues'
import { type ActiveWorkout, createInitialPosition, createPlaybackState } from '@/mobile/domain/playback/playback-state'
import { getNextTickMs, type PlaybackEvent, reducePlayback } from '@/mobile/domain/playback/reduce-playback'
import { createWorkout } from '@/mobile/domain/playback/workout'
import { listExerciseIds, type Step } from '@/mobile/domain/routine'
import { createExercise, createRoutine } from '@/test/support/factories'

/** An exercise whose id starts with `side` is per-side. */
export function createActiveWorkout(steps: Step[], getReadySec = 0): ActiveWorkout {
  const exercises = createExerciseMap(
    listExerciseIds(steps).map(id => createExercise({ id, name: id, isPerSide: id.startsWith('side') })),
  )
  return {
    workout: createWorkout({ id: 'workout', title: 'Legs', routine: createRoutine({ steps }), exercises })!,
    position: createInitialPosition(getReadySec),
    getReadySec,
    startedAt: '2027-01-01T10:00:00.000Z',
    updatedAt: '2027-01-01T10:00:00.000Z',
  }
}

/** Starts the state machine at clock reading 0 and records each cue with its time. */
export function startPlayback(steps: Step[], getReadySec = 0) {
  const playback = {
    state: createPlaybackState(createActiveWorkout(steps, getReadySec)),
    cues: [] as [Cue, number][],
    dispatch(event: PlaybackEvent, nowMs: number) {
      const result = reducePlayback(playback.state, event, nowMs)
      playback.state = result.state
      playback.cues.push(...result.cues.map((cue): [Cue, number] => [cue, nowMs]))
    },
    /** Delivers each tick on time, up to and including `endMs`. */
    runUntil(endMs: number) {
      while (playback.state.status === 'running' && getNextTickMs(playback.state) <= endMs) {
        playback.dispatch({ type: 'tick' }, getNextTickMs(playback.state))
      }
    },
  }
  playback.dispatch({ type: 'resume' }, 0)
  return playback
}
