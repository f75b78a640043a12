import { Vector3 } from 'three'

import type { BodyPart, Side } from '@/media/renderer/authoring/types'
import { LIMB_DIMENSIONS } from '@/media/renderer/dimensions'
import { getExtremitySpheres, type Sphere } from '@/media/renderer/kinematics/extremities'
import type { Skeleton } from '@/media/renderer/kinematics/skeleton'
import { type Transform, transformPoint } from '@/media/renderer/math'

// Spheres approximate the body for contacts, checks, shadows and the camera fit.

type SphereGetter = (skeleton: Skeleton) => Sphere[]

function createSphere(transform: Transform, x: number, y: number, z: number, radius: number): Sphere {
  return { center: transformPoint(transform, new Vector3(x, y, z)), radius }
}

function createPair(transform: Transform, x: number, y: number, z: number, radius: number): Sphere[] {
  return [createSphere(transform, x, y, z, radius), createSphere(transform, -x, y, z, radius)]
}

/** `rows` holds [distance along the segment, radius]. */
function createChain(transform: Transform, ...rows: [number, number][]): Sphere[] {
  return rows.map(([distance, radius]) => createSphere(transform, 0, -distance, 0, radius))
}

function createLimbGetters(side: Side): Record<string, SphereGetter> {
  const arm = `${side}Arm` as const
  const leg = `${side}Leg` as const
  return {
    [`${side}Shoulder`]: ({ limbs }) => createChain(limbs[arm].upper, [1, 5]),
    [`${side}UpperArm`]: ({ limbs }) => createChain(limbs[arm].upper, [10, 4.6], [20, 4.2]),
    [`${side}Elbow`]: ({ limbs }) => createChain(limbs[arm].lower, [0, LIMB_DIMENSIONS.arm.jointRadius]),
    [`${side}Forearm`]: ({ limbs }) => createChain(limbs[arm].lower, [8, 3.7], [17, 2.9]),
    [`${side}Hand`]: ({ limbs }) => getExtremitySpheres(limbs[arm]),
    [`${side}Thigh`]: ({ limbs }) => createChain(limbs[leg].upper, [11, 8.2], [22, 7.4], [33, 5.9]),
    [`${side}Knee`]: ({ limbs }) => createChain(limbs[leg].lower, [0, LIMB_DIMENSIONS.leg.jointRadius]),
    [`${side}Shin`]: ({ limbs }) => createChain(limbs[leg].lower, [12, 4.8], [22, 4.2], [33, 3]),
    [`${side}Foot`]: ({ limbs }) => getExtremitySpheres(limbs[leg]),
  }
}

const TORSO_GETTERS: Record<string, SphereGetter> = {
  hips: ({ spine }) => createPair(spine.pelvis, 6.5, 0.5, -1.3, 9.8),
  belly: ({ spine }) => createPair(spine.lumbar, 4.5, 9, 2.8, 9),
  chest: ({ spine }) => [...createPair(spine.chest, 6, 5, 2.8, 11), ...createPair(spine.chest, 8, 15, 0.5, 7.5)],
  head: ({ spine }) => [createSphere(spine.head, 0, 9.7, 0.6, 9.4), createSphere(spine.head, 0, 3, 5, 5.8)],
}

const GETTERS = { ...TORSO_GETTERS, ...createLimbGetters('left'), ...createLimbGetters('right') } as Record<
  BodyPart,
  SphereGetter
>

export const BODY_PARTS = Object.keys(GETTERS) as BodyPart[]
export const TORSO_PARTS = Object.keys(TORSO_GETTERS) as BodyPart[]

export function getPartSpheres(skeleton: Skeleton, part: BodyPart): Sphere[] {
  return GETTERS[part](skeleton)
}

export function getBodySpheres(skeleton: Skeleton): Sphere[] {
  return BODY_PARTS.flatMap(part => getPartSpheres(skeleton, part))
}

export function getCentroid(spheres: Sphere[]): Vector3 {
  return spheres.reduce((sum, { center }) => sum.add(center), new Vector3()).divideScalar(spheres.length)
}

/** Each segment's share of the body mass is assigned to its nearest joints. */
export function getCenterOfMass({ spine, limbs }: Skeleton): Vector3 {
  const center = new Vector3()
    .addScaledVector(spine.pelvis.position, 0.26)
    .addScaledVector(spine.thoracic.position, 0.13)
    .addScaledVector(spine.chest.position, 0.13)
    .addScaledVector(spine.neck.position, 0.1)
    .addScaledVector(spine.head.position, 0.08)
  for (const { kind, lower, end } of Object.values(limbs)) {
    center.addScaledVector(lower.position, kind === 'leg' ? 0.075 : 0.025)
    center.addScaledVector(end.position, kind === 'leg' ? 0.035 : 0.015)
  }
  return center
}
