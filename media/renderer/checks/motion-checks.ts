import type { BodyPart } from '@/media/renderer/authoring/types'
import type { CheckedFrame, Measurement } from '@/media/renderer/checks/frame-checks'
import { listTransforms, type Skeleton } from '@/media/renderer/kinematics/skeleton'
import { getCyclicItem } from '@/media/renderer/math'

/** Centimetres that each part may travel while it touches the floor. The torso rolls, so its limits are wider. */
const SLIDING_LIMITS: [BodyPart, number][] = [
  ['leftHand', 6],
  ['rightHand', 6],
  ['leftFoot', 6],
  ['rightFoot', 6],
  ['leftKnee', 6],
  ['rightKnee', 6],
  ['hips', 12],
  ['chest', 12],
]
const CONTACT_HEIGHT = 0.6

/** Centimetres a second. A faster joint has flipped, or its transition is too short. */
const SPEED_LIMIT = 1100
const SEAM_LIMIT = 0.5

/** Returns the largest distance between corresponding joints. */
export function getPoseDistance(first: Skeleton, second: Skeleton): number {
  const secondTransforms = listTransforms(second)
  return Math.max(
    ...listTransforms(first).map(({ position }, index) =>
      position.distanceTo(getCyclicItem(secondTransforms, index).position),
    ),
  )
}

/** Returns the travel of the part's most stationary contact, so that pivoting is not sliding. */
function getSlip(part: BodyPart, previous: CheckedFrame, current: CheckedFrame): number | undefined {
  const slips = current.spheres[part].flatMap(({ center, radius }, index) => {
    const previousCenter = getCyclicItem(previous.spheres[part], index).center
    const isInContact = Math.max(center.y, previousCenter.y) - radius < CONTACT_HEIGHT
    return isInContact ? [Math.hypot(center.x - previousCenter.x, center.z - previousCenter.z)] : []
  })
  return slips.length > 0 ? Math.min(...slips) : undefined
}

/** `frames` are those of one transition, up to the frame that is measured. */
export function measureSliding(frames: CheckedFrame[]): Measurement[] {
  return SLIDING_LIMITS.map(([part, limit]) => {
    let distance = 0
    for (let index = frames.length - 1; index > 0; index--) {
      const slip = getSlip(part, getCyclicItem(frames, index - 1), getCyclicItem(frames, index))
      if (slip === undefined) break
      distance += slip
    }
    return {
      subject: `sliding ${part}`,
      amount: distance,
      limit,
      describe: amount =>
        `${part} slides ${amount} cm over the floor. Plant or pin it at one point, lift it, or set isSliding if it should glide.`,
    }
  })
}

export function measureSpeed(previous: Skeleton, current: Skeleton, elapsedSec: number): Measurement {
  return {
    subject: 'speed',
    amount: getPoseDistance(previous, current) / elapsedSec,
    limit: SPEED_LIMIT,
    describe: amount =>
      `A joint moves at ${amount} cm/s, above the limit of ${SPEED_LIMIT}. Increase duration, or set pole if a limb flips.`,
  }
}

export function measureSeam(last: Skeleton, first: Skeleton): Measurement {
  return {
    subject: 'seam',
    amount: getPoseDistance(last, first),
    limit: SEAM_LIMIT,
    describe: amount =>
      `The pose jumps by ${amount} cm at the loop seam. Resolve the conflicting contacts of the first keyframe.`,
  }
}
