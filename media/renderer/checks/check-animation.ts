import { range, uniqBy } from 'es-toolkit'

import type { Animation } from '@/media/renderer/authoring/types'
import {
  type CheckedFrame,
  measureJointLimits,
  type Measurement,
  measurePenetration,
  measureSelfPenetration,
  measureSupport,
} from '@/media/renderer/checks/frame-checks'
import { measureConstraints, measureSpineLimits, measureWallOcclusion } from '@/media/renderer/checks/keyframe-checks'
import { measureSeam, measureSliding, measureSpeed } from '@/media/renderer/checks/motion-checks'
import { FRAME_RATE } from '@/media/renderer/dimensions'
import { BODY_PARTS, getPartSpheres } from '@/media/renderer/kinematics/body-spheres'
import { createMotion, type Motion, sampleMotion, type Segment } from '@/media/renderer/kinematics/motion'
import { isFixedProp } from '@/media/renderer/kinematics/prop-geometry'
import { getCyclicItem } from '@/media/renderer/math'

interface Fault extends Measurement {
  location: string
  isAtKeyframe: boolean
}

const MAXIMUM_SAMPLE_COUNT = 8

function sampleFrame(motion: Motion, frame: number): CheckedFrame {
  const sample = sampleMotion(motion, frame)
  const spheres = Object.fromEntries(BODY_PARTS.map(part => [part, getPartSpheres(sample.skeleton, part)]))
  return { ...sample, spheres: spheres as CheckedFrame['spheres'] }
}

function isFault({ amount, limit }: Measurement): boolean {
  return amount > limit || Number.isNaN(amount)
}

function findSegmentFaults(animation: Animation, motion: Motion, { index, span, startFrame }: Segment): Fault[] {
  const { start, finish } = span
  const props = (animation.props ?? []).filter(isFixedProp)
  const sampleCount = Math.min(MAXIMUM_SAMPLE_COUNT, Math.ceil(finish.goal.transitionFrameCount / 2))
  const frameInterval = finish.goal.transitionFrameCount / sampleCount
  const frames = range(sampleCount + 1).map(step =>
    sampleFrame(motion, startFrame + start.goal.holdFrameCount + step * frameInterval),
  )
  const sharedReach = start.constraints.filter(
    ({ kind, name }) => (kind === 'reach' || kind === 'joint') && finish.constraints.some(other => other.name === name),
  )

  return frames.flatMap((frame, step) => {
    const isAtKeyframe = step === 0
    const measurements = [
      ...measurePenetration(frame, props),
      ...measureSupport(frame, props),
      ...measureSelfPenetration(frame),
      ...measureJointLimits(frame),
      ...measureConstraints(isAtKeyframe ? start.constraints : sharedReach, frame.skeleton),
      ...(isAtKeyframe
        ? [...measureSpineLimits(start), ...measureWallOcclusion(animation, start)]
        : [measureSpeed(getCyclicItem(frames, step - 1).skeleton, frame.skeleton, frameInterval / FRAME_RATE)]),
      ...(animation.isSliding ? [] : measureSliding(frames.slice(0, step + 1))),
    ]
    const nextIndex = (index + 1) % motion.keyframes.length
    const location = isAtKeyframe
      ? `keyframe ${index}`
      : `keyframe ${index} to ${nextIndex}, at ${Math.round((100 * step) / sampleCount)}%`
    return measurements.filter(isFault).map(measurement => ({ ...measurement, location, isAtKeyframe }))
  })
}

/** Returns one message for each fault. A fault at a keyframe hides the same fault in a transition, which it causes. */
export function checkAnimation(animation: Animation): string[] {
  const motion = createMotion(animation)
  const seam = measureSeam(sampleMotion(motion, motion.frameCount).skeleton, sampleMotion(motion, 0).skeleton)
  // Without props, the mirrored half of an alternating animation has the same faults as the first half.
  const segments = motion.segments.slice(0, animation.props ? undefined : animation.keyframes.length)
  const faults = [
    ...segments.flatMap(segment => findSegmentFaults(animation, motion, segment)),
    ...(isFault(seam) ? [{ ...seam, location: 'keyframe 0', isAtKeyframe: true }] : []),
  ].sort((first, second) => Number(second.isAtKeyframe) - Number(first.isAtKeyframe) || second.amount - first.amount)
  return uniqBy(faults, ({ subject }) => subject).map(
    ({ location, amount, describe }) => `${location}: ${describe(amount.toFixed(1))}`,
  )
}
