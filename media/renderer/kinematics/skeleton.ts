import { Quaternion, Vector3 } from 'three'

import type { Space } from '@/media/renderer/authoring/types'
import { SPINE_JOINTS } from '@/media/renderer/dimensions'
import {
  isOnSurface,
  type LimbGoal,
  type LimbName,
  mapLimbs,
  type TorsoValues,
} from '@/media/renderer/kinematics/goals'
import { blendLimbs, getPole, type Limb, solveInverseKinematics } from '@/media/renderer/kinematics/limb-chain'
import { raiseAboveFloor, solveLimb } from '@/media/renderer/kinematics/solve-limb'
import { createChildTransform, createRotation, createVector, smoothStep, type Transform } from '@/media/renderer/math'

export type SpineJoint = keyof typeof SPINE_JOINTS
type Spine = Record<SpineJoint, Transform>

export interface Skeleton {
  spine: Spine
  limbs: Record<LimbName, Limb>
}

/** The goal of a limb at one instant: `goal`, blended toward `blend.goal` if the two cannot be interpolated. */
export interface LimbSample {
  goal: LimbGoal
  blend?: { goal: LimbGoal; weight: number }
}

/** Height at which a hand or foot passes over the floor while it changes between planted and free. */
const SWING_CLEARANCE = 4

function solveSpine(torso: TorsoValues): Spine {
  const attachJoint = (parent: Transform, from: SpineJoint, to: SpineJoint, rotation: Quaternion): Transform =>
    createChildTransform(parent, createVector(SPINE_JOINTS[to]).sub(createVector(SPINE_JOINTS[from])), rotation)
  const spineRotation = createRotation(
    ['x', torso.spineFlex / 3],
    ['z', -torso.spineSideBend / 3],
    ['y', torso.spineTwist / 3],
  )
  const neckRotation = createRotation(
    ['x', torso.neckFlex / 2],
    ['z', -torso.neckSideBend / 2],
    ['y', torso.neckTwist / 2],
  )
  const pelvis = {
    position: new Vector3(torso.x, torso.y, torso.z),
    rotation: createRotation(['y', torso.yaw], ['x', torso.pitch], ['z', -torso.sideBend], ['y', torso.twist]),
  }
  const lumbar = attachJoint(pelvis, 'pelvis', 'lumbar', spineRotation)
  const thoracic = attachJoint(lumbar, 'lumbar', 'thoracic', spineRotation)
  const chest = attachJoint(thoracic, 'thoracic', 'chest', spineRotation)
  const neck = attachJoint(chest, 'chest', 'neck', neckRotation)
  return { pelvis, lumbar, thoracic, chest, neck, head: attachJoint(neck, 'neck', 'head', neckRotation) }
}

function getFrame(space: Space, isLeft: boolean, spine: Spine, getLimb: (name: LimbName) => Limb): Transform {
  const [side, opposite] = isLeft ? (['left', 'right'] as const) : (['right', 'left'] as const)
  switch (space) {
    case 'world':
      return { position: new Vector3(), rotation: new Quaternion() }
    case 'thigh':
      return getLimb(`${side}Leg`).upper
    case 'shin':
      return getLimb(`${side}Leg`).lower
    case 'foot':
      return getLimb(`${side}Leg`).end
    case 'oppositeThigh':
      return getLimb(`${opposite}Leg`).upper
    case 'oppositeShin':
      return getLimb(`${opposite}Leg`).lower
    case 'oppositeFoot':
      return getLimb(`${opposite}Leg`).end
    case 'oppositeUpperArm':
      return getLimb(`${opposite}Arm`).upper
    case 'oppositeHand':
      return getLimb(`${opposite}Arm`).end
    default:
      return spine[space]
  }
}

/** Keeps the hand or foot in place while its elbow or knee rises or lands, and lifts it if it has far to move. */
function blendOnSurface(start: Limb, finish: Limb, weight: number): Limb {
  const limb = blendLimbs(start, finish, weight)
  const target = start.end.position.clone().lerp(finish.end.position, weight)
  target.y +=
    SWING_CLEARANCE * smoothStep(5, 15, start.end.position.distanceTo(finish.end.position)) * Math.sin(Math.PI * weight)
  const chain = solveInverseKinematics(limb.kind, limb.upper.position, target, getPole(limb))
  chain.end.rotation.slerpQuaternions(start.end.rotation, finish.end.rotation, weight)
  return raiseAboveFloor({ ...limb, ...chain }, 0)
}

function solveLimbSample({ goal, blend }: LimbSample, solveGoal: (goal: LimbGoal) => Limb): Limb {
  const start = solveGoal(goal)
  if (!blend) return isOnSurface(goal) ? start : raiseAboveFloor(start, 0)
  const finish = solveGoal(blend.goal)
  if (isOnSurface(goal) && isOnSurface(blend.goal)) return blendOnSurface(start, finish, blend.weight)
  const limb = blendLimbs(start, finish, blend.weight)
  const isSwinging = isOnSurface(goal) || isOnSurface(blend.goal)
  return raiseAboveFloor(limb, isSwinging ? SWING_CLEARANCE * Math.sin(Math.PI * blend.weight) : 0)
}

/** A limb whose space is another limb is solved after that limb. */
export function solveSkeleton(torso: TorsoValues, samples: Record<LimbName, LimbSample>): Skeleton {
  const spine = solveSpine(torso)
  const solvedLimbs: Partial<Record<LimbName, Limb>> = {}
  const getLimb = (name: LimbName): Limb => {
    const isLeft = name.startsWith('left')
    const isArm = name.endsWith('Arm')
    return (solvedLimbs[name] ??= solveLimbSample(samples[name], goal =>
      solveLimb({
        kind: isArm ? 'arm' : 'leg',
        sideSign: isLeft ? 1 : -1,
        goal,
        parent: isArm ? spine.chest : spine.pelvis,
        frame: getFrame(goal.space, isLeft, spine, getLimb),
      }),
    ))
  }
  return { spine, limbs: mapLimbs(getLimb) }
}

export function listTransforms({ spine, limbs }: Skeleton): Transform[] {
  return [...Object.values(spine), ...Object.values(limbs).flatMap(limb => [limb.upper, limb.lower, limb.end])]
}
