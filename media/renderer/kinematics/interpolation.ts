import { mapValues } from 'es-toolkit'

import type { Vector } from '@/media/renderer/authoring/types'
import type { LimbGoal, LimbValues } from '@/media/renderer/kinematics/goals'
import type { LimbSample } from '@/media/renderer/kinematics/skeleton'
import { createVector, lerp, RADIANS_PER_DEGREE, smoothStep } from '@/media/renderer/math'

/**
 * The values at both ends of a transition and at the adjacent keyframes. `previousScale` and `nextScale` are the
 * transition's duration divided by that of the adjacent one, or 0 where the motion stops.
 */
export interface Span<Value> {
  previous: Value
  start: Value
  finish: Value
  next: Value
  previousScale: number
  nextScale: number
}

/** A larger change of `flex` between keyframes wraps around, which closes the loop of a full arm circle. */
const MAXIMUM_FLEX_CHANGE = 270
const MINIMUM_STEP_LENGTH = 3

/** A foot that leaves the floor at full speed would make a straight knee snap forward. */
const STEP_EASING_EXPONENT = 1.7

/** Directions that differ by more than this are blended as rotations, because their components would pass near 0. */
const MAXIMUM_VECTOR_ANGLE = 50 * RADIANS_PER_DEGREE

export function mapSpan<Value, Result>(span: Span<Value>, select: (value: Value) => Result): Span<Result> {
  return {
    ...span,
    previous: select(span.previous),
    start: select(span.start),
    finish: select(span.finish),
    next: select(span.next),
  }
}

/** The harmonic mean of adjacent slopes, or 0 at an extremum, so that the curve never overshoots a keyframe. */
function getTangent(slope: number, adjacentSlope: number): number {
  return slope * adjacentSlope <= 0 ? 0 : (2 * slope * adjacentSlope) / (slope + adjacentSlope)
}

function getChange(channel: string, from: number, to: number): number {
  const change = to - from
  return channel === 'flex' && Math.abs(change) > MAXIMUM_FLEX_CHANGE ? change - 360 * Math.sign(change) : change
}

/** Monotone cubic interpolation of every channel. */
export function interpolateChannels<Channel extends string>(
  span: Span<Record<Channel, number>>,
  progress: number,
): Record<Channel, number> {
  const weight = smoothStep(0, 1, progress)
  return mapValues(span.start, (start: number, channel) => {
    const change = getChange(channel, start, span.finish[channel])
    if (change === 0) return start
    const startTangent = getTangent(change, getChange(channel, span.previous[channel], start) * span.previousScale)
    const finishTangent = getTangent(
      change,
      getChange(channel, span.finish[channel], span.next[channel]) * span.nextScale,
    )
    return start + change * weight + progress * (1 - progress) * lerp(startTangent, -finishTangent, progress)
  })
}

function isCompatible(first: LimbGoal, second: LimbGoal): boolean {
  return first.mode === second.mode && first.space === second.space
}

/** Returns the peak height of the step from `start` to `finish`, or 0 if the limb does not step. */
export function getStepHeight(start: LimbGoal, finish: LimbGoal): number {
  if (start.mode !== 'planted' || finish.mode !== 'planted') return 0
  const length = Math.hypot(finish.values.x - start.values.x, finish.values.z - start.values.z)
  if (length < MINIMUM_STEP_LENGTH) return 0
  const isLifted = start.values.lift > 0 || finish.values.lift > 0
  return finish.arc ?? (isLifted ? 0 : Math.min(9, 3 + length * 0.1) + 0.6 * Math.abs(finish.values.y - start.values.y))
}

/** A declared bend applies throughout if both keyframes agree on it, and otherwise only near its keyframe. */
function interpolateDeclaredBend(start: LimbValues, finish: LimbValues, progress: number): Partial<LimbValues> {
  if (start.bend === finish.bend && start.bendWeight === finish.bendWeight) return {}
  const { bend, bendWeight } = progress < 0.5 ? start : finish
  return { bend, bendWeight: bendWeight * smoothStep(0.1, 0.5, Math.abs(progress - 0.5)) }
}

/** Returns undefined if the two keyframes' vectors are too different to interpolate. */
function interpolateVectors(span: Span<LimbGoal['vectors']>, progress: number): LimbGoal['vectors'] | undefined {
  const vectors: LimbGoal['vectors'] = {}
  for (const name of ['upper', 'lower', 'pole', 'palm', 'fingers'] as const) {
    const start = span.start[name]
    const finish = span.finish[name]
    if (!start && !finish) continue
    if (!start || !finish || createVector(start).angleTo(createVector(finish)) > MAXIMUM_VECTOR_ANGLE) return undefined
    const vectorSpan: Span<Vector> = {
      ...span,
      start,
      finish,
      previous: span.previous[name] ?? start,
      next: span.next[name] ?? finish,
    }
    const { x, y, z } = interpolateChannels<'x' | 'y' | 'z'>(
      mapSpan(vectorSpan, vector => createVector(vector).normalize()),
      progress,
    )
    vectors[name] = [x, y, z]
  }
  return vectors
}

export function interpolateLimb(span: Span<LimbGoal>, progress: number): LimbSample {
  const { previous, start, finish, next } = span
  const weight = smoothStep(0, 1, progress)
  if (!isCompatible(start, finish)) return { goal: start, blend: { goal: finish, weight } }
  const goalSpan = {
    ...span,
    previousScale: isCompatible(previous, start) ? span.previousScale : 0,
    nextScale: isCompatible(finish, next) ? span.nextScale : 0,
  }
  const values = interpolateChannels(
    mapSpan(goalSpan, goal => goal.values),
    progress,
  )
  values.lift += getStepHeight(start, finish) * Math.sin(Math.PI * progress) ** STEP_EASING_EXPONENT
  if (start.mode === 'planted' || start.mode === 'target') {
    Object.assign(values, interpolateDeclaredBend(start.values, finish.values, progress))
  }
  const goal = { ...start, values, shape: progress < 0.5 ? start.shape : finish.shape }
  const vectors = interpolateVectors(
    mapSpan(goalSpan, ({ vectors }) => vectors),
    progress,
  )
  return vectors
    ? { goal: { ...goal, vectors } }
    : { goal, blend: { goal: { ...goal, vectors: finish.vectors }, weight } }
}
