import { type Quaternion, Vector3 } from 'three'

import type { HandShape, Vector } from '@/media/renderer/authoring/types'
import { FOOT } from '@/media/renderer/dimensions'
import type { LimbValues } from '@/media/renderer/kinematics/goals'
import type { Limb } from '@/media/renderer/kinematics/limb-chain'
import { createRotation, createVector, RADIANS_PER_DEGREE, smoothStep, transformPoint } from '@/media/renderer/math'

export interface Sphere {
  center: Vector3
  radius: number
}

type LocalSphere = readonly [center: Vector, radius: number]

const MAXIMUM_TOE_ANGLE = 70

const SHOE_SPHERES: LocalSphere[] = [
  [FOOT.heel, 3.5],
  [[0, -1.5, 0.5], 3.6],
  [[0, -4.4, 6], 3.6],
  [[2.8, -6.2, 13.5], 1.8],
  [[-2.8, -6.2, 13.5], 1.8],
  [[0, -6.1, 19], 1.9],
]

const PALM_SPHERES: LocalSphere[] = [
  [[0, 0, 0], 2.6],
  [[2.2, -7, 0.8], 1.9],
  [[-2.2, -7, 0.8], 1.9],
]

const HAND_SPHERES: Record<HandShape, LocalSphere[]> = {
  flat: [...PALM_SPHERES, [[0, -16.5, 1.6], 1.1]],
  relaxed: [...PALM_SPHERES, [[0, -15, 4], 1.4]],
  fist: [...PALM_SPHERES, [[0, -8.5, 2.8], 2.6]],
}

/** Returns the fraction of the toe angle that applies at the foot-local coordinate `z`. */
export function getToeWeight(z: number): number {
  return smoothStep(FOOT.ball[2] - 3, FOOT.ball[2] + 2, z)
}

function bendToes(point: Vector3, toeAngle: number): Vector3 {
  if (toeAngle === 0 || point.z <= FOOT.ball[2]) return point
  const ball = createVector(FOOT.ball)
  return point
    .sub(ball)
    .applyAxisAngle(new Vector3(1, 0, 0), -toeAngle * RADIANS_PER_DEGREE)
    .add(ball)
}

/** Returns the spheres that approximate the hand or shoe. */
export function getExtremitySpheres(limb: Pick<Limb, 'kind' | 'end' | 'shape' | 'toeAngle'>): Sphere[] {
  return (limb.kind === 'leg' ? SHOE_SPHERES : HAND_SPHERES[limb.shape]).map(([center, radius]) => ({
    center: transformPoint(limb.end, bendToes(createVector(center), limb.toeAngle)),
    radius,
  }))
}

export function getUndersideHeight(spheres: Sphere[]): number {
  return spheres.reduce((height, { center, radius }) => Math.min(height, center.y - radius), Infinity)
}

/** Places a shoe on its surface. Pitch pivots about the ball or the heel, so that the contact does not slide. */
export function plantFoot(
  values: LimbValues,
  sideSign: number,
): { ankle: Vector3; rotation: Quaternion; toeAngle: number } {
  const flatRotation = createRotation(['y', values.yaw * sideSign], ['z', -values.roll * sideSign])
  const rotation = flatRotation.clone().multiply(createRotation(['x', values.pitch]))
  const toeAngle =
    Math.min(Math.max(values.pitch, 0), MAXIMUM_TOE_ANGLE) *
    smoothStep(140, 100, values.pitch) *
    smoothStep(10, 0, values.lift)
  const pivot = createVector(values.pitch > 0 ? FOOT.ball : FOOT.heel)
  const ankle = new Vector3(values.x * sideSign, 0, values.z)
    .add(pivot.clone().applyQuaternion(flatRotation))
    .sub(pivot.applyQuaternion(rotation))
  const spheres = getExtremitySpheres({ kind: 'leg', end: { position: ankle, rotation }, shape: 'flat', toeAngle })
  ankle.y += values.y + values.lift - getUndersideHeight(spheres)
  return { ankle, rotation, toeAngle }
}
