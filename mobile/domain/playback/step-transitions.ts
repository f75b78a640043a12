import { union } from 'es-toolkit'

import {
  GET_READY_INDEX,
  getCurrentDurationMs,
  getCurrentStep,
  getRemainingMs,
  type PlaybackPosition,
  type PlaybackState,
} from '@/mobile/domain/playback/playback-state'
import { isWorkStep } from '@/mobile/domain/routine'

/** Within this time of a step's start, Previous goes back instead of restarting the step. */
const PREVIOUS_STEP_WINDOW_MS = 3000

function updatePosition(state: PlaybackState, changes: Partial<PlaybackPosition>): PlaybackState {
  return { ...state, position: { ...state.position, ...changes } }
}

function isInWorkStep(state: PlaybackState): boolean {
  const step = getCurrentStep(state)
  return step !== undefined && isWorkStep(step)
}

/** Finishes the workout when no step has `stepIndex`. */
function enterStep(state: PlaybackState, stepIndex: number): PlaybackState {
  if (state.steps[stepIndex]) return updatePosition(state, { stepIndex, stepElapsedMs: 0 })
  return { ...updatePosition(state, { stepElapsedMs: getCurrentDurationMs(state) }), status: 'finished' }
}

function markCompleted(state: PlaybackState): PlaybackState {
  const { stepIndex, completedIndexes, skippedIndexes } = state.position
  if (!isInWorkStep(state)) return state
  return updatePosition(state, {
    completedIndexes: union(completedIndexes, [stepIndex]),
    skippedIndexes: skippedIndexes.filter(index => index !== stepIndex),
  })
}

function markSkipped(state: PlaybackState): PlaybackState {
  const { stepIndex, completedIndexes, skippedIndexes } = state.position
  if (!isInWorkStep(state) || completedIndexes.includes(stepIndex)) return state
  return updatePosition(state, { skippedIndexes: union(skippedIndexes, [stepIndex]) })
}

function addStepTime(state: PlaybackState, durationMs: number): PlaybackState {
  const { stepIndex, stepElapsedMs, activeMs } = state.position
  return updatePosition(state, {
    stepElapsedMs: stepElapsedMs + durationMs,
    activeMs: stepIndex === GET_READY_INDEX ? activeMs : activeMs + durationMs,
  })
}

/** Plays `durationMs` of the workout, across as many steps as that time covers. */
export function advanceTime(initialState: PlaybackState, durationMs: number): PlaybackState {
  let state = initialState
  let pendingMs = durationMs
  while (pendingMs >= getRemainingMs(state)) {
    const remainingMs = getRemainingMs(state)
    state = enterStep(markCompleted(addStepTime(state, remainingMs)), state.position.stepIndex + 1)
    if (state.status === 'finished') return state
    pendingMs -= remainingMs
  }
  return addStepTime(state, pendingMs)
}

export function skipStep(state: PlaybackState): PlaybackState {
  const nextWorkIndex = state.steps.findIndex((step, index) => index > state.position.stepIndex && isWorkStep(step))
  return enterStep(markSkipped(state), nextWorkIndex === -1 ? state.steps.length : nextWorkIndex)
}

export function returnToPreviousStep(state: PlaybackState): PlaybackState {
  const { stepIndex, stepElapsedMs } = state.position
  const previousWorkIndex = state.steps.findLastIndex((step, index) => index < stepIndex && isWorkStep(step))
  const shouldGoBack = previousWorkIndex !== -1 && stepElapsedMs < PREVIOUS_STEP_WINDOW_MS
  return updatePosition(state, { stepIndex: shouldGoBack ? previousWorkIndex : stepIndex, stepElapsedMs: 0 })
}
