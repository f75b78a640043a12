import { GET_READY_INDEX, isTerminalStatus, type PlaybackState } from '@/mobile/domain/playback/playback-state'
import type { PlaybackProgress } from '@/mobile/domain/playback/reduce-playback'
import { advanceTime } from '@/mobile/domain/playback/step-transitions'
import { sumStepDurations } from '@/mobile/domain/routine'
import type { Snapshot } from '@/mobile/domain/watch/protocol'

/** A smaller difference between the devices is left alone: correcting it could repeat or drop a cue. */
const MAX_DRIFT_MS = 750

/** Revisions follow the wall clock, so that the later action wins after a disconnect or a restart. */
export function getNextRevision(revision: number, nowEpochMs: number): number {
  return Math.max(revision + 1, Math.floor(nowEpochMs))
}

/** The progress of `snapshot` at `nowEpochMs`. A late or repeated snapshot therefore never rewinds a workout. */
function projectSnapshot(state: PlaybackState, snapshot: Snapshot, nowEpochMs: number): PlaybackProgress {
  const { status, position } = snapshot
  if (status !== 'running') return { status, position }

  const projected = advanceTime({ ...state, status, position }, Math.max(0, nowEpochMs - snapshot.capturedAtEpochMs))
  return { status: projected.status, position: projected.position }
}

function getTimelineOffsetMs(state: PlaybackState, { position }: PlaybackProgress): number {
  const { stepIndex, stepElapsedMs } = position
  const stepStartSec =
    stepIndex === GET_READY_INDEX ? -state.getReadySec : sumStepDurations(state.steps.slice(0, stepIndex))
  return stepStartSec * 1000 + stepElapsedMs
}

/**
 * The progress that the phone takes from a snapshot of the watch, or null when it keeps its own.
 * The higher revision wins and the watch wins a tie. An ended workout always wins, because the watch has saved it.
 */
export function resolveWatchSnapshot(
  phone: { state: PlaybackState; revision: number },
  snapshot: Snapshot,
  nowEpochMs: number,
): PlaybackProgress | null {
  const { state, revision } = phone
  const watch = projectSnapshot(state, snapshot, nowEpochMs)

  if (snapshot.status === 'exited' && state.position.activeMs > watch.position.activeMs) {
    return { status: 'exited', position: state.position }
  }
  if (isTerminalStatus(snapshot.status) || snapshot.revision > revision) return watch
  if (snapshot.revision < revision) return null

  const driftMs = Math.abs(getTimelineOffsetMs(state, watch) - getTimelineOffsetMs(state, state))
  return watch.status !== state.status || driftMs > MAX_DRIFT_MS ? watch : null
}
