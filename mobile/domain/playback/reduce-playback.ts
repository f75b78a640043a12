import { match } from 'ts-pattern'

import { type Cue, listStepCues } from '@/mobile/domain/playback/cues'
import { getRemainingMs, isTerminalStatus, type PlaybackState } from '@/mobile/domain/playback/playback-state'
import { advanceTime, returnToPreviousStep, skipStep } from '@/mobile/domain/playback/step-transitions'

export type PlaybackControl = 'tick' | 'pause' | 'resume' | 'skip' | 'previous' | 'exit'
export type PlaybackProgress = Pick<PlaybackState, 'status' | 'position'>
/** `sync` replaces the progress with that of another device. */
export type PlaybackEvent = { type: PlaybackControl } | { type: 'sync'; progress: PlaybackProgress }
export type PlaybackResult = { state: PlaybackState; cues: Cue[] }

/** A cue that is later than this is dropped: it would tell the user something that is no longer true. */
const MAX_CUE_DELAY_MS = 500

/** The latest cue of the current step whose offset is after `sinceOffsetMs` and has been reached. */
function listDueCues(state: PlaybackState, sinceOffsetMs: number): Cue[] {
  if (state.status === 'finished') return ['finish']
  if (state.status !== 'running') return []

  const { stepElapsedMs } = state.position
  const earliestOffsetMs = stepElapsedMs - MAX_CUE_DELAY_MS
  return listStepCues(state)
    .filter(({ offsetMs }) => offsetMs > sinceOffsetMs && offsetMs >= earliestOffsetMs && offsetMs <= stepElapsedMs)
    .slice(-1)
    .map(({ cue }) => cue)
}

function startStep(state: PlaybackState): PlaybackResult {
  return { state, cues: listDueCues(state, -Infinity) }
}

function advanceClock(previousState: PlaybackState, nowMs: number): PlaybackResult {
  const state = { ...previousState, positionAtMs: nowMs }
  if (state.status !== 'running') return { state, cues: [] }

  const nextState = advanceTime(state, nowMs - previousState.positionAtMs)
  if (nextState.position.stepIndex !== state.position.stepIndex) return startStep(nextState)
  return { state: nextState, cues: listDueCues(nextState, state.position.stepElapsedMs) }
}

function resumePlayback(state: PlaybackState): PlaybackResult {
  const runningState: PlaybackState = { ...state, status: 'running' }
  return state.position.stepElapsedMs === 0 ? startStep(runningState) : { state: runningState, cues: [] }
}

/** Moves `previousState` to `nowMs`, a monotonic clock reading, and then applies `event`. */
export function reducePlayback(previousState: PlaybackState, event: PlaybackEvent, nowMs: number): PlaybackResult {
  if (isTerminalStatus(previousState.status)) return { state: previousState, cues: [] }

  const current = advanceClock(previousState, nowMs)
  const { state } = current
  if (state.status === 'finished') return current

  return match(event)
    .returnType<PlaybackResult>()
    .with({ type: 'tick' }, () => current)
    .with({ type: 'pause' }, () => ({ ...current, state: { ...state, status: 'paused' } }))
    .with({ type: 'resume' }, () => (state.status === 'paused' ? resumePlayback(state) : current))
    .with({ type: 'skip' }, () => startStep(skipStep(state)))
    .with({ type: 'previous' }, () => startStep(returnToPreviousStep(state)))
    .with({ type: 'exit' }, () => ({ state: { ...state, status: 'exited' }, cues: [] }))
    .with({ type: 'sync' }, ({ progress }) => startStep({ ...state, ...progress }))
    .exhaustive()
}

/** The clock reading at which the countdown next changes or the next cue is due. */
export function getNextTickMs(state: PlaybackState): number {
  const untilNextSecondMs = getRemainingMs(state) % 1000 || 1000
  const untilCuesMs = listStepCues(state)
    .map(({ offsetMs }) => offsetMs - state.position.stepElapsedMs)
    .filter(delayMs => delayMs > 0)
  return state.positionAtMs + Math.min(untilNextSecondMs, ...untilCuesMs)
}
