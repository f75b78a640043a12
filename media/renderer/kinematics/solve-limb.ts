import { Quaternion, Vector3 } from 'three'

import { HAND, LIMB_DIMENSIONS } from '@/media/renderer/dimensions'
import { getExtremitySpheres, getUndersideHeight, plantFoot } from '@/media/renderer/kinematics/extremities'
import type { LimbGoal } from '@/media/renderer/kinematics/goals'
import {
  aimUpperSegment,
  getDorsiflexion,
  getPole,
  getReach,
  type Limb,
  type LimbChain,
  type LimbKind,
  solveForwardKinematics,
  solveInverseKinematics,
} from '@/media/renderer/kinematics/limb-chain'
import {
  clamp,
  createBoneRotation,
  createRotation,
  createVector,
  lerp,
  RADIANS_PER_DEGREE,
  rotateVector,
  smoothStep,
  type Transform,
  transformPoint,
} from '@/media/renderer/math'

export interface LimbContext {
  kind: LimbKind
  sideSign: number
  goal: LimbGoal
  /** The chest for an arm and the pelvis for a leg. */
  parent: Transform
  /** The frame that `goal.space` names. */
  frame: Transform
}

/** A limb along `direction` has this `pole`, in the parent's frame. Other directions swing it by the shortest arc. */
const REFERENCE_POSES = {
  arm: { direction: [0.3, 0, 1], pole: [0.45, -1, -0.13] },
  leg: { direction: [0, -1, 0.4], pole: [0, 0.4, 1] },
} as const

const MAXIMUM_DORSIFLEXION = { planted: 44, lifted: 15 }
const RESTING_WRIST_HEIGHT = 4.3

function getRestRoot({ kind, parent, sideSign }: LimbContext): Vector3 {
  return transformPoint(parent, createVector(LIMB_DIMENSIONS[kind].rootOffset, sideSign))
}

/** The shoulder follows the arm. `extension` is the arm's world direction, with length 1 for a straight arm. */
function getRoot(context: LimbContext, extension: Vector3): Vector3 {
  const { kind, parent, sideSign, goal } = context
  if (kind === 'leg') return getRestRoot(context)
  const local = extension.clone().clampLength(0, 1).applyQuaternion(parent.rotation.clone().invert())
  const elevation = Math.max(0, local.y)
  const offset = new Vector3(
    -2.5 * sideSign * elevation,
    4.5 * elevation + goal.values.shrug,
    2.5 * local.z + goal.values.protract,
  )
  return getRestRoot(context).add(offset.applyQuaternion(parent.rotation))
}

function choosePole({ kind, parent, sideSign, goal }: LimbContext, direction: Vector3): Vector3 {
  if (goal.vectors.pole) return createVector(goal.vectors.pole, sideSign).applyQuaternion(parent.rotation)
  const reference = REFERENCE_POSES[kind]
  const referenceDirection = createVector(reference.direction, sideSign).normalize().applyQuaternion(parent.rotation)
  const swing = new Quaternion().setFromUnitVectors(referenceDirection, direction.clone().normalize())
  return createVector(reference.pole, sideSign).applyQuaternion(parent.rotation).applyQuaternion(swing)
}

function getFreeEndRotation({ kind, sideSign, goal, frame }: LimbContext, lowerRotation: Quaternion): Quaternion {
  const { values, vectors } = goal
  if (kind === 'leg')
    return lowerRotation
      .clone()
      .multiply(createRotation(['y', values.yaw * sideSign], ['x', values.ankle], ['z', -values.roll * sideSign]))
  const wristRotation = createRotation(['x', -values.wrist], ['z', -values.yaw * sideSign])
  if (!vectors.palm) {
    return lowerRotation
      .clone()
      .multiply(createRotation(['y', -sideSign * (90 + values.pronate)]))
      .multiply(wristRotation)
  }
  const fingers = vectors.fingers
    ? createVector(vectors.fingers, sideSign).applyQuaternion(frame.rotation)
    : rotateVector(lowerRotation, 0, -1, 0)
  const palm = createVector(vectors.palm, sideSign).applyQuaternion(frame.rotation)
  return createBoneRotation(fingers, palm).multiply(wristRotation)
}

function createLimb(context: LimbContext, chain: LimbChain, endRotation?: Quaternion): Limb {
  return {
    upper: chain.upper,
    lower: chain.lower,
    end: { position: chain.end.position, rotation: endRotation ?? getFreeEndRotation(context, chain.lower.rotation) },
    bend: chain.bend,
    kind: context.kind,
    sideSign: context.sideSign,
    shape: context.goal.shape,
    toeAngle: 0,
    declaredReachError: 0,
    maximumReachError: 0,
  }
}

function createRotatedLimb(context: LimbContext, rotation: Quaternion, bend: number): Limb {
  const position = getRoot(context, rotateVector(rotation, 0, -1, 0))
  return createLimb(context, solveForwardKinematics(context.kind, { position, rotation }, bend))
}

function solveAngles(context: LimbContext): Limb {
  const { flex, abduct, rotate, bend } = context.goal.values
  const rotation = createRotation(['x', -flex], ['z', abduct * context.sideSign], ['y', rotate * context.sideSign])
  return createRotatedLimb(context, rotation.premultiply(context.parent.rotation), bend)
}

function solveDirections(context: LimbContext): Limb {
  const { kind, sideSign, goal, frame } = context
  const { upper = [0, -1, 0], lower = upper } = goal.vectors
  const upperDirection = createVector(upper, sideSign).normalize().applyQuaternion(frame.rotation)
  const lowerDirection = createVector(lower, sideSign).normalize().applyQuaternion(frame.rotation)
  const bend = upperDirection.angleTo(lowerDirection) / RADIANS_PER_DEGREE
  const isStraight = bend < 1
  const pole = isStraight ? choosePole(context, upperDirection) : lowerDirection.negate()
  return createRotatedLimb(context, aimUpperSegment(kind, upperDirection, pole), isStraight ? goal.values.bend : bend)
}

/** The root absorbs a reach error of up to `rootTolerance`: an error of 1% would otherwise flex the limb by 16°. */
function reachTarget(context: LimbContext, target: Vector3, endRotation?: Quaternion): Limb {
  const { kind, goal } = context
  const { rootTolerance } = LIMB_DIMENSIONS[kind]
  const maximumReach = getReach(kind, 0)
  const root = getRoot(context, target.clone().sub(getRestRoot(context)).divideScalar(maximumReach))
  const direction = target.clone().sub(root)
  const maximumReachError = direction.length() - maximumReach
  const declaredReachError = direction.length() - getReach(kind, goal.values.bend)
  const rootShift = lerp(
    clamp(maximumReachError, 0, rootTolerance),
    clamp(declaredReachError, -rootTolerance, rootTolerance),
    goal.values.bendWeight,
  )
  root.addScaledVector(direction.normalize(), rootShift)
  const isKneeOverToes = kind === 'leg' && endRotation && !goal.vectors.pole
  const pole = isKneeOverToes
    ? direction.clone().cross(rotateVector(endRotation, 1, 0, 0))
    : choosePole(context, direction)
  const limb = createLimb(context, solveInverseKinematics(kind, root, target, pole), endRotation)
  return Object.assign(limb, { maximumReachError, declaredReachError })
}

/** The heel rises where the ankle would otherwise exceed its range. */
function solvePlantedLeg(context: LimbContext): Limb {
  const { values } = context.goal
  const solveWithPitch = (pitch: number): Limb => {
    const { ankle, rotation, toeAngle } = plantFoot({ ...values, pitch }, context.sideSign)
    return Object.assign(reachTarget(context, ankle, rotation), { toeAngle })
  }
  const leg = solveWithPitch(values.pitch)
  const excess =
    getDorsiflexion(leg) -
    lerp(MAXIMUM_DORSIFLEXION.planted, MAXIMUM_DORSIFLEXION.lifted, smoothStep(0, 10, values.lift))
  return excess > 0 ? solveWithPitch(values.pitch + excess) : leg
}

function solvePlanted(context: LimbContext): Limb {
  const { kind, sideSign, goal } = context
  if (kind === 'leg') return solvePlantedLeg(context)
  const { x, y, z, lift, yaw } = goal.values
  const fingers = rotateVector(createRotation(['y', yaw * sideSign]), 0, 0, 1)
  const wrist = new Vector3(x * sideSign, y + lift + HAND.plantedWristHeight, z)
  return reachTarget(context, wrist, createBoneRotation(fingers, new Vector3(0, -1, 0)))
}

/** Rests the elbow or knee on a surface, with the forearm toward +z or the shin toward -z. */
function solveJoint(context: LimbContext): Limb {
  const { kind, sideSign, goal } = context
  const { x, y, z, lift, yaw } = goal.values
  const { upperLength, lowerLength, jointRadius, rootTolerance } = LIMB_DIMENSIONS[kind]
  const joint = new Vector3(x * sideSign, y + jointRadius, z)
  const foot = kind === 'leg' ? plantFoot(goal.values, sideSign) : undefined
  const rise = clamp((foot ? foot.ankle.y : y + lift + RESTING_WRIST_HEIGHT) - joint.y, -lowerLength, lowerLength)
  const run = Math.sqrt(lowerLength ** 2 - rise ** 2) * (foot ? -1 : 1)
  const end = rotateVector(createRotation(['y', yaw * sideSign]), 0, rise, run).add(joint)
  const root = getRoot(context, joint.clone().sub(getRestRoot(context)).normalize())
  const direction = joint.clone().sub(root)
  const declaredReachError = direction.length() - upperLength
  root.addScaledVector(direction.normalize(), clamp(declaredReachError, -rootTolerance, rootTolerance))
  const pole = joint.clone().sub(root.clone().lerp(end, 0.5))
  const limb = createLimb(context, solveInverseKinematics(kind, root, end, pole), foot?.rotation)
  return Object.assign(limb, { declaredReachError, toeAngle: foot?.toeAngle ?? 0 })
}

function solveTarget(context: LimbContext): Limb {
  const { x, y, z } = context.goal.values
  return reachTarget(context, transformPoint(context.frame, new Vector3(x * context.sideSign, y, z)))
}

const SOLVERS = {
  angles: solveAngles,
  direction: solveDirections,
  target: solveTarget,
  planted: solvePlanted,
  joint: solveJoint,
}

export function solveLimb(context: LimbContext): Limb {
  return SOLVERS[context.goal.mode](context)
}

/** Raises a hand or foot that is below `minimumHeight`. A horizontal limb pivots, and a vertical one flexes. */
export function raiseAboveFloor(limb: Limb, minimumHeight: number): Limb {
  const depth = minimumHeight - getUndersideHeight(getExtremitySpheres(limb))
  if (depth <= 0) return limb
  const root = limb.upper.position
  const offset = limb.end.position.clone().sub(root)
  const reach = offset.length()
  const pivotWeight = smoothStep(0.8, 0.5, Math.abs(offset.y) / reach)
  offset.y += depth
  offset.setLength(lerp(offset.length(), reach, pivotWeight))
  const chain = solveInverseKinematics(limb.kind, root, offset.add(root), getPole(limb))
  return { ...limb, ...chain, end: { position: chain.end.position, rotation: limb.end.rotation } }
}
