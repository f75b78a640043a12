import { MathUtils, Vector3 } from 'three'

import type { BodyPart } from '@/media/renderer/authoring/types'
import { BODY_PARTS, TORSO_PARTS } from '@/media/renderer/kinematics/body-spheres'
import { getUndersideHeight, type Sphere } from '@/media/renderer/kinematics/extremities'
import { LIMB_NAMES } from '@/media/renderer/kinematics/goals'
import { getDorsiflexion, getLocalEndRotation, type Limb } from '@/media/renderer/kinematics/limb-chain'
import type { MotionSample } from '@/media/renderer/kinematics/motion'
import { type FixedProp, getPropDistance } from '@/media/renderer/kinematics/prop-geometry'
import { RADIANS_PER_DEGREE, rotateVector } from '@/media/renderer/math'

/** A fault if `amount` exceeds `limit`. Of the faults with one `subject`, only the largest is reported. */
export interface Measurement {
  subject: string
  amount: number
  limit: number
  /** Receives the formatted amount, and says what to change. */
  describe: (amount: string) => string
}

export interface CheckedFrame extends MotionSample {
  spheres: Record<BodyPart, Sphere[]>
}

/** Centimetres by which soft tissue may flatten. */
const PENETRATION_LIMIT = 2.5
const SUPPORT_GAP_LIMIT = 2
const SELF_PENETRATION_LIMIT = 4
const DISTAL_PARTS = BODY_PARTS.filter(part => /Elbow|Forearm|Hand|Knee|Shin|Foot/.test(part))

function getPropClearance(prop: FixedProp, spheres: Sphere[]): number {
  return Math.min(...spheres.map(({ center, radius }) => getPropDistance(prop, center) - radius))
}

export function measurePenetration({ spheres }: CheckedFrame, props: FixedProp[]): Measurement[] {
  return BODY_PARTS.flatMap(part => [
    {
      subject: `floor ${part}`,
      amount: -getUndersideHeight(spheres[part]),
      limit: PENETRATION_LIMIT,
      describe: (amount: string) =>
        `${part} is ${amount} cm below the floor. Raise it, or pin it with a near() value free.`,
    },
    ...props
      .filter(prop => prop.kind !== 'bar' || !part.endsWith('Hand'))
      .map(prop => ({
        subject: `${prop.kind} ${part}`,
        amount: -getPropClearance(prop, spheres[part]),
        limit: PENETRATION_LIMIT,
        describe: (amount: string) =>
          `${part} is ${amount} cm inside the ${prop.kind}. Move it or the prop by that much.`,
      })),
  ])
}

export function measureSupport({ spheres, isAirborne }: CheckedFrame, props: FixedProp[]): Measurement[] {
  if (isAirborne) return []
  const body = Object.values(spheres).flat()
  const propGaps = props.filter(({ kind }) => kind !== 'wall').map(prop => getPropClearance(prop, body))
  return [
    {
      subject: 'support',
      amount: Math.min(getUndersideHeight(body), ...propGaps),
      limit: SUPPORT_GAP_LIMIT,
      describe: amount =>
        `The figure floats ${amount} cm above its support. Plant a limb, pin a part, or declare jump or hop.`,
    },
  ]
}

/** Measures how deep the axis of a forearm, hand, shin or foot is inside the torso or head. */
export function measureSelfPenetration({ spheres }: CheckedFrame): Measurement[] {
  const torso = TORSO_PARTS.flatMap(part => spheres[part])
  return DISTAL_PARTS.map(part => ({
    subject: `torso ${part}`,
    amount: Math.max(
      ...spheres[part].map(({ center }) =>
        Math.max(...torso.map(other => other.radius - other.center.distanceTo(center))),
      ),
    ),
    limit: SELF_PENETRATION_LIMIT,
    describe: amount =>
      `${part} passes ${amount} cm deep through the torso or head. Move it outward, or add a keyframe that leads around.`,
  }))
}

function getJointAngles(
  limb: Limb,
  { spine }: MotionSample['skeleton'],
): { joint: string; angle: number; limit: number; remedy: string }[] {
  const moveTarget = 'Move the target away from the torso, or reduce bend'
  if (limb.kind === 'arm') {
    const wristAngle =
      rotateVector(getLocalEndRotation(limb), 0, 1, 0).angleTo(new Vector3(0, 1, 0)) / RADIANS_PER_DEGREE
    return [
      { joint: 'elbow flexion', angle: limb.bend, limit: 158, remedy: moveTarget },
      {
        joint: 'wrist angle',
        angle: wristAngle,
        limit: 112,
        remedy: 'Move the hand toward its fingers, or change yaw, fingers or pole',
      },
    ]
  }
  const dorsiflexion = getDorsiflexion(limb)
  const thigh = rotateVector(limb.upper.rotation, 0, -1, 0).applyQuaternion(spine.pelvis.rotation.clone().invert())
  return [
    { joint: 'knee flexion', angle: limb.bend, limit: 163, remedy: moveTarget },
    {
      joint: 'ankle dorsiflexion',
      angle: dorsiflexion,
      limit: 52,
      remedy: "Increase the foot's pitch, or move the hips back",
    },
    { joint: 'ankle plantar flexion', angle: -dorsiflexion, limit: 82, remedy: "Reduce the foot's pitch or ankle" },
    {
      joint: 'hip extension',
      angle: Math.asin(MathUtils.clamp(-thigh.z, -1, 1)) / RADIANS_PER_DEGREE,
      limit: 48,
      remedy: 'Increase pelvis.pitch and arch the spine instead',
    },
  ]
}

export function measureJointLimits({ skeleton }: CheckedFrame): Measurement[] {
  return LIMB_NAMES.flatMap(name =>
    getJointAngles(skeleton.limbs[name], skeleton).map(({ joint, angle, limit, remedy }) => ({
      subject: `${name} ${joint}`,
      amount: angle,
      limit,
      describe: (amount: string) => `${name} ${joint} is ${amount}°, above the limit of ${limit}°. ${remedy}.`,
    })),
  )
}
