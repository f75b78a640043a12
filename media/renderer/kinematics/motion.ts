import { range, sumBy, uniq } from 'es-toolkit'

import type { Animation } from '@/media/renderer/authoring/types'
import { FRAME_RATE } from '@/media/renderer/dimensions'
import { type Constraint, createConstraints, isOneSided, solveTorso } from '@/media/renderer/kinematics/constraints'
import {
  createKeyframeGoals,
  isOnSurface,
  type KeyframeGoal,
  type LimbName,
  mapLimbs,
  type TorsoChannel,
  type TorsoValues,
} from '@/media/renderer/kinematics/goals'
import {
  getStepHeight,
  interpolateChannels,
  interpolateLimb,
  mapSpan,
  type Span,
} from '@/media/renderer/kinematics/interpolation'
import { type LimbSample, listTransforms, type Skeleton, solveSkeleton } from '@/media/renderer/kinematics/skeleton'
import { clamp, getCyclicItem, lerp, smoothStep } from '@/media/renderer/math'

export interface SolvedKeyframe {
  goal: KeyframeGoal
  constraints: Constraint[]
  torso: TorsoValues
  skeleton: Skeleton
}

/** The hold of keyframe `index`, followed by the transition to the next keyframe. */
export interface Segment {
  index: number
  startFrame: number
  span: Span<SolvedKeyframe>
  /** The part of the transition during which the legs move. In a jump, they stay planted until they are straight. */
  legInterval: [start: number, end: number]
}

export interface Motion {
  keyframes: SolvedKeyframe[]
  segments: Segment[]
  frameCount: number
}

export interface MotionSample {
  skeleton: Skeleton
  /** From 0 (exhaled) to 1 (inhaled). */
  breath: number
  isAirborne: boolean
  keyframeIndex: number
  /** Progress of the transition that leaves `keyframeIndex`: 0 during its hold. */
  progress: number
}

const MINIMUM_BREATH_FRAME_COUNT = 1.5 * FRAME_RATE
const BREATH_FRAME_COUNT = 3.5 * FRAME_RATE
const BREATH_SPINE_EXTENSION = 1.5
const MAXIMUM_TAKEOFF_PROGRESS = 0.8
const TAKEOFF_SAMPLE_COUNT = 20

function getStaticLimbs(goal: KeyframeGoal): Record<LimbName, LimbSample> {
  return mapLimbs(name => ({ goal: goal.limbs[name] }))
}

function solveKeyframe(goal: KeyframeGoal): SolvedKeyframe {
  const constraints = createConstraints(goal)
  const limbs = getStaticLimbs(goal)
  const torso = solveTorso(goal.torso, goal.freeChannels, limbs, constraints)
  return { goal, constraints, torso, skeleton: solveSkeleton(torso, limbs) }
}

function createSpan(keyframes: SolvedKeyframe[], index: number): Span<SolvedKeyframe> {
  const start = getCyclicItem(keyframes, index)
  const finish = getCyclicItem(keyframes, index + 1)
  const next = getCyclicItem(keyframes, index + 2)
  const frameCount = finish.goal.transitionFrameCount
  return {
    previous: getCyclicItem(keyframes, index - 1),
    start,
    finish,
    next,
    previousScale: start.goal.holdFrameCount > 0 ? 0 : frameCount / start.goal.transitionFrameCount,
    nextScale: finish.goal.holdFrameCount > 0 ? 0 : frameCount / next.goal.transitionFrameCount,
  }
}

function findLegInterval(span: Span<SolvedKeyframe>): Segment['legInterval'] {
  const isTakeoff = span.finish.goal.isAirborne
  if (span.start.goal.isAirborne === isTakeoff) return [0, 1]
  const groundedLimbs = getStaticLimbs(isTakeoff ? span.start.goal : span.finish.goal)
  const torsoSpan = mapSpan(span, ({ torso }) => torso)
  const groundedProgress =
    range(TAKEOFF_SAMPLE_COUNT)
      .map(index => (index * MAXIMUM_TAKEOFF_PROGRESS) / TAKEOFF_SAMPLE_COUNT)
      .find(progress => {
        const { limbs } = solveSkeleton(
          interpolateChannels(torsoSpan, isTakeoff ? progress : 1 - progress),
          groundedLimbs,
        )
        return Math.max(limbs.leftLeg.maximumReachError, limbs.rightLeg.maximumReachError) > 0
      }) ?? MAXIMUM_TAKEOFF_PROGRESS
  return isTakeoff ? [groundedProgress, 1] : [0, 1 - groundedProgress]
}

export function createMotion(animation: Animation): Motion {
  const keyframes = createKeyframeGoals(animation).map(solveKeyframe)
  const spans = keyframes.map((_, index) => createSpan(keyframes, index))
  const countFrames = (span: Span<SolvedKeyframe>): number =>
    span.start.goal.holdFrameCount + span.finish.goal.transitionFrameCount
  const segments = spans.map((span, index) => ({
    index,
    span,
    startFrame: sumBy(spans.slice(0, index), countFrames),
    legInterval: findLegInterval(span),
  }))
  return { keyframes, segments, frameCount: sumBy(spans, countFrames) }
}

/** Returns the constraints that both keyframes declare, offset by their remaining errors to keep the motion continuous. */
function getSharedConstraints(start: SolvedKeyframe, finish: SolvedKeyframe, progress: number): Constraint[] {
  return start.constraints.flatMap(constraint => {
    const { name, kind, limb, measureError } = constraint
    const isStepping = limb !== undefined && getStepHeight(start.goal.limbs[limb], finish.goal.limbs[limb]) > 0
    const isShared = finish.constraints.some(other => other.name === name)
    if (!isShared || kind === 'balance' || (kind === 'bend' && isStepping)) return []
    const error = lerp(measureError(start.skeleton), measureError(finish.skeleton), smoothStep(0, 1, progress))
    const offset = isOneSided(constraint) ? Math.max(0, error) : error
    return [{ ...constraint, measureError: (skeleton: Skeleton) => measureError(skeleton) - offset }]
  })
}

function getBreath(frame: number, holdFrameCount: number): number {
  if (holdFrameCount < MINIMUM_BREATH_FRAME_COUNT || frame >= holdFrameCount) return 0
  const breathCount = Math.max(1, Math.round(holdFrameCount / BREATH_FRAME_COUNT))
  return Math.sin((Math.PI * breathCount * frame) / holdFrameCount) ** 2
}

/** A hop raises the whole body or, if the hands are planted, the pelvis and feet alone. */
function solveTransition(
  { start, finish }: Span<SolvedKeyframe>,
  torso: TorsoValues,
  limbs: Record<LimbName, LimbSample>,
  constraints: Constraint[],
  hopHeight: number,
): Skeleton {
  const isOnHands = [start, finish].every(
    ({ goal }) => isOnSurface(goal.limbs.leftArm) && isOnSurface(goal.limbs.rightArm),
  )
  if (isOnHands && hopHeight > 0) {
    const raiseLeg = (leg: LimbSample): LimbSample =>
      leg.blend
        ? leg
        : { goal: { ...leg.goal, values: { ...leg.goal.values, lift: leg.goal.values.lift + hopHeight } } }
    const raisedLimbs = { ...limbs, leftLeg: raiseLeg(limbs.leftLeg), rightLeg: raiseLeg(limbs.rightLeg) }
    const contacts = constraints.filter(({ kind }) => kind !== 'hip')
    return solveSkeleton(
      solveTorso({ ...torso, y: torso.y + hopHeight }, ['z', 'pitch'], raisedLimbs, contacts),
      raisedLimbs,
    )
  }
  const freeChannels = uniq<TorsoChannel>([...start.goal.freeChannels, ...finish.goal.freeChannels, 'y', 'z'])
  const skeleton = solveSkeleton(solveTorso(torso, freeChannels, limbs, constraints), limbs)
  for (const { position } of listTransforms(skeleton)) position.y += hopHeight
  return skeleton
}

/** `frame` may be fractional, from 0 to `motion.frameCount`. */
export function sampleMotion(motion: Motion, frame: number): MotionSample {
  const segmentIndex = motion.segments.findLastIndex(({ startFrame }) => startFrame <= frame)
  const { index, span, startFrame, legInterval } = getCyclicItem(motion.segments, segmentIndex)
  const { start, finish } = span
  const progress = clamp((frame - startFrame - start.goal.holdFrameCount) / finish.goal.transitionFrameCount, 0, 1)
  const legProgress = clamp((progress - legInterval[0]) / (legInterval[1] - legInterval[0]), 0, 1)
  const breath = getBreath(frame - startFrame, start.goal.holdFrameCount)

  const limbs = mapLimbs(name =>
    interpolateLimb(
      mapSpan(span, ({ goal }) => goal.limbs[name]),
      name.endsWith('Leg') ? legProgress : progress,
    ),
  )
  const torso = interpolateChannels(
    mapSpan(span, keyframe => keyframe.torso),
    progress,
  )
  torso.spineFlex -= BREATH_SPINE_EXTENSION * breath
  const constraints = getSharedConstraints(start, progress === 0 ? start : finish, progress)
  const hopHeight = 4 * finish.goal.hop * progress * (1 - progress)
  const skeleton = solveTransition(span, torso, limbs, constraints, hopHeight)
  const isAirborne = hopHeight > 0 || start.goal.isAirborne || finish.goal.isAirborne
  return { skeleton, breath, isAirborne, keyframeIndex: index, progress }
}
