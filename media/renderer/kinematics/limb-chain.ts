import { Quaternion, Vector3 } from 'three'

import type { HandShape } from '@/media/renderer/authoring/types'
import { LIMB_DIMENSIONS } from '@/media/renderer/dimensions'
import {
  clamp,
  createBoneRotation,
  createChildTransform,
  createRotation,
  lerp,
  RADIANS_PER_DEGREE,
  type Transform,
} from '@/media/renderer/math'

export type LimbKind = keyof typeof LIMB_DIMENSIONS

/** Each segment extends along its local -y, with +z anterior. `end.rotation` equals `lower.rotation` by default. */
export interface LimbChain {
  upper: Transform
  lower: Transform
  end: Transform
  bend: number
}

export interface Limb extends LimbChain {
  kind: LimbKind
  sideSign: number
  shape: HandShape
  toeAngle: number
  /** Distance from the root to the target, minus the declared or maximum reach. Both are 0 without a target. */
  declaredReachError: number
  maximumReachError: number
}

/** Elbows flex toward the anterior side and knees toward the posterior side. */
const BEND_SIGNS = { arm: -1, leg: 1 }
const MINIMUM_REACH = 5

/** Returns the distance from the root to the end of a limb that is flexed by `bend` degrees. */
export function getReach(kind: LimbKind, bend: number): number {
  const { upperLength, lowerLength } = LIMB_DIMENSIONS[kind]
  return Math.sqrt(
    upperLength ** 2 + lowerLength ** 2 + 2 * upperLength * lowerLength * Math.cos(bend * RADIANS_PER_DEGREE),
  )
}

export function solveForwardKinematics(kind: LimbKind, upper: Transform, bend: number): LimbChain {
  const { upperLength, lowerLength } = LIMB_DIMENSIONS[kind]
  const hingeRotation = createRotation(['x', bend * BEND_SIGNS[kind]])
  const lower = createChildTransform(upper, new Vector3(0, -upperLength, 0), hingeRotation)
  return { upper, lower, end: createChildTransform(lower, new Vector3(0, -lowerLength, 0), new Quaternion()), bend }
}

/** Returns the rotation of an upper segment along `direction` whose elbow or knee points toward `pole`. */
export function aimUpperSegment(kind: LimbKind, direction: Vector3, pole: Vector3): Quaternion {
  return createBoneRotation(direction, pole.clone().multiplyScalar(BEND_SIGNS[kind]))
}

/** Two-bone inverse kinematics. A `target` that is out of reach yields a straight limb that points at it. */
export function solveInverseKinematics(kind: LimbKind, root: Vector3, target: Vector3, pole: Vector3): LimbChain {
  const { upperLength, lowerLength } = LIMB_DIMENSIONS[kind]
  const direction = target.clone().sub(root)
  const distance = clamp(direction.length(), MINIMUM_REACH, upperLength + lowerLength)
  const rootAngle = getTriangleAngle(upperLength, distance, lowerLength)
  const rotation = aimUpperSegment(kind, direction, pole).multiply(createRotation(['x', -rootAngle * BEND_SIGNS[kind]]))
  return solveForwardKinematics(
    kind,
    { position: root, rotation },
    180 - getTriangleAngle(upperLength, lowerLength, distance),
  )
}

function getTriangleAngle(firstSide: number, secondSide: number, oppositeSide: number): number {
  const cosine = (firstSide ** 2 + secondSide ** 2 - oppositeSide ** 2) / (2 * firstSide * secondSide)
  return Math.acos(clamp(cosine, -1, 1)) / RADIANS_PER_DEGREE
}

export function getPole({ kind, upper, lower }: Limb): Vector3 {
  const bisector = upper.rotation.clone().slerp(lower.rotation, 0.5)
  return new Vector3(0, 0, BEND_SIGNS[kind]).applyQuaternion(bisector)
}

export function getLocalEndRotation(limb: LimbChain): Quaternion {
  return limb.lower.rotation.clone().invert().multiply(limb.end.rotation)
}

export function getDorsiflexion(leg: LimbChain): number {
  return Math.asin(new Vector3(0, 0, 1).applyQuaternion(getLocalEndRotation(leg)).y) / RADIANS_PER_DEGREE
}

/** Blends joint rotations, so that the limb swings in an arc. */
export function blendLimbs(start: Limb, finish: Limb, weight: number): Limb {
  const upper = {
    position: start.upper.position.clone().lerp(finish.upper.position, weight),
    rotation: start.upper.rotation.clone().slerp(finish.upper.rotation, weight),
  }
  const chain = solveForwardKinematics(start.kind, upper, lerp(start.bend, finish.bend, weight))
  chain.end.rotation.multiply(getLocalEndRotation(start).slerp(getLocalEndRotation(finish), weight))
  return { ...(weight < 0.5 ? start : finish), ...chain, toeAngle: lerp(start.toeAngle, finish.toeAngle, weight) }
}
