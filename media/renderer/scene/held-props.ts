import { windowed } from 'es-toolkit'
import { Vector3 } from 'three'

import type { BandPoint, Prop, Vector } from '@/media/renderer/authoring/types'
import { HAND } from '@/media/renderer/dimensions'
import type { Limb } from '@/media/renderer/kinematics/limb-chain'
import type { Skeleton } from '@/media/renderer/kinematics/skeleton'
import { createVector, getCyclicItem, rotateVector, type Transform, transformPoint } from '@/media/renderer/math'
import { COLORS, type Drawable } from '@/media/renderer/scene/drawable'
import { createCylinder } from '@/media/renderer/scene/primitives'

const DUMBBELL = { handleRadius: 1.4, handleHalfLength: 6.5, headRadius: 5.2, headLength: 6.5 }
const BAND_RADIUS = 1
const BAND_LOOP_HALF_WIDTH = 2

interface BandAttachment {
  position: Vector3
  /** The part of the band that encircles a leg. */
  loop?: Drawable
}

function getGripCenter(arm: Limb): Vector3 {
  return transformPoint(arm.end, createVector(HAND.gripCenter))
}

function createDumbbell(center: Vector3, axis: Vector3): Drawable[] {
  const { handleRadius, handleHalfLength, headRadius, headLength } = DUMBBELL
  const getPoint = (distance: number): Vector3 => center.clone().addScaledVector(axis, distance)
  const heads = [-1, 1].map(sign =>
    createCylinder(
      getPoint(sign * handleHalfLength),
      getPoint(sign * (handleHalfLength + headLength)),
      headRadius,
      COLORS.weight,
    ),
  )
  return [createCylinder(getPoint(-handleHalfLength), getPoint(handleHalfLength), handleRadius, COLORS.steel), ...heads]
}

function createDumbbells({ hands }: Extract<Prop, { kind: 'dumbbells' }>, { limbs }: Skeleton): Drawable[] {
  if (hands === 'shared') {
    const thumbDirection = rotateVector(limbs.leftArm.end.rotation, 1, 0, 0).add(
      rotateVector(limbs.rightArm.end.rotation, -1, 0, 0),
    )
    return createDumbbell(
      getGripCenter(limbs.leftArm).lerp(getGripCenter(limbs.rightArm), 0.5),
      thumbDirection.normalize(),
    )
  }
  const arms = hands === 'both' ? [limbs.leftArm, limbs.rightArm] : [limbs[`${hands}Arm`]]
  return arms.flatMap(arm => createDumbbell(getGripCenter(arm), rotateVector(arm.end.rotation, 1, 0, 0)))
}

function attachLoop(segment: Transform, center: Vector, axis: Vector, radius: number): BandAttachment {
  const getPoint = (distance: number): Vector3 =>
    transformPoint(segment, createVector(center).addScaledVector(createVector(axis), distance))
  const loop = createCylinder(getPoint(-BAND_LOOP_HALF_WIDTH), getPoint(BAND_LOOP_HALF_WIDTH), radius, COLORS.band)
  return { position: getPoint(0), loop }
}

function attachBand(point: BandPoint, { spine, limbs }: Skeleton): BandAttachment {
  if (typeof point !== 'string') return { position: createVector(point) }
  if (point === 'hips') return { position: transformPoint(spine.pelvis, new Vector3(0, 3, 9)) }
  const side = point.startsWith('left') ? 'left' : 'right'
  const leg = limbs[`${side}Leg`]
  if (point.endsWith('Hand')) return { position: getGripCenter(limbs[`${side}Arm`]) }
  if (point.endsWith('Knee')) return attachLoop(leg.upper, [0, -36, 0.4], [0, 1, 0], 6.9)
  if (point.endsWith('Ankle')) return attachLoop(leg.lower, [0, -36, 0], [0, 1, 0], 3.9)
  return attachLoop(leg.end, [0, -4.4, 7], [0, 0, 1], 5)
}

function createBand(path: readonly BandPoint[], skeleton: Skeleton): Drawable[] {
  const attachments = path.map(point => attachBand(point, skeleton))
  const strands = windowed(attachments, 2).map(pair =>
    createCylinder(getCyclicItem(pair, 0).position, getCyclicItem(pair, 1).position, BAND_RADIUS, COLORS.band),
  )
  return [...strands, ...attachments.flatMap(({ loop }) => loop ?? [])]
}

/** Returns the props that follow the body. */
export function createHeldProps(props: readonly Prop[], skeleton: Skeleton): Drawable[] {
  return props.flatMap(prop => {
    if (prop.kind === 'dumbbells') return createDumbbells(prop, skeleton)
    return prop.kind === 'band' ? createBand(prop.path, skeleton) : []
  })
}
