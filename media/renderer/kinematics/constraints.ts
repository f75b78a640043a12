import { sumBy, zipObject } from 'es-toolkit'
import { Vector3 } from 'three'

import { FOOT, LIMB_DIMENSIONS } from '@/media/renderer/dimensions'
import { getCenterOfMass, getCentroid, getPartSpheres, TORSO_PARTS } from '@/media/renderer/kinematics/body-spheres'
import { getUndersideHeight } from '@/media/renderer/kinematics/extremities'
import {
  hasTarget,
  type KeyframeGoal,
  LIMB_NAMES,
  type LimbName,
  type TorsoChannel,
  type TorsoValues,
} from '@/media/renderer/kinematics/goals'
import { solveLeastSquares } from '@/media/renderer/kinematics/least-squares'
import { type LimbSample, type Skeleton, solveSkeleton } from '@/media/renderer/kinematics/skeleton'
import { createRotation, lerp, RADIANS_PER_DEGREE, rotateVector, smoothStep } from '@/media/renderer/math'

export interface Constraint {
  /** Constraints with equal names in adjacent keyframes also hold during the transition. */
  name: string
  kind: 'reach' | 'bend' | 'joint' | 'pin' | 'floor' | 'balance' | 'hip'
  limb?: LimbName
  /** Returns the signed error in centimetres. */
  measureError: (skeleton: Skeleton) => number
  /** The largest error that is invisible in the result. */
  tolerance: number
}

const BALANCE_WEIGHT = 0.2
const HIP_FLEX_WEIGHT = 0.15
const LEG_NAMES = ['leftLeg', 'rightLeg'] as const
const PIN_TOLERANCE = 2

export function isOneSided({ kind }: Constraint): boolean {
  return kind === 'reach' || kind === 'floor'
}

function createLimbConstraints(goal: KeyframeGoal, limb: LimbName): Constraint[] {
  const { mode, space, values } = goal.limbs[limb]
  const isLeg = limb.endsWith('Leg')
  if (!hasTarget(goal.limbs[limb]) || (isLeg && goal.isAirborne)) return []
  const shared = { limb, tolerance: LIMB_DIMENSIONS[isLeg ? 'leg' : 'arm'].rootTolerance + 0.5 }
  const measureError = (skeleton: Skeleton): number => skeleton.limbs[limb].declaredReachError
  if (mode === 'joint') return [{ ...shared, name: `${limb}.joint`, kind: 'joint', measureError }]
  const name = mode === 'planted' ? `${limb}.floor` : `${limb}.target in ${space} space`
  const reach: Constraint = {
    ...shared,
    name,
    kind: 'reach',
    measureError: skeleton => skeleton.limbs[limb].maximumReachError,
  }
  if (values.bendWeight === 0) return [reach]
  return [reach, { ...shared, name: `${name} with bend ${values.bend}`, kind: 'bend', measureError }]
}

function createPinConstraints(goal: KeyframeGoal): Constraint[] {
  return goal.pins.map(({ part, axis, value }) => ({
    name: `pins.${part}.${axis} = ${value}`,
    kind: 'pin',
    tolerance: PIN_TOLERANCE,
    measureError: skeleton => {
      const spheres = getPartSpheres(skeleton, part)
      return (axis === 'y' ? getUndersideHeight(spheres) : getCentroid(spheres)[axis]) - value
    },
  }))
}

/** A foot that stands on its ball supports the body there, and carries less weight than a flat foot. */
function createBalanceConstraints(goal: KeyframeGoal): Constraint[] {
  const supports = LEG_NAMES.flatMap(limb => {
    const { mode, values } = goal.limbs[limb]
    if (mode !== 'planted' || values.lift > 0) return []
    const sideSign = limb === 'leftLeg' ? 1 : -1
    const heelRaise = smoothStep(0, 30, values.pitch)
    const offset = rotateVector(
      createRotation(['y', values.yaw * sideSign]),
      0,
      0,
      lerp(2, FOOT.ball[2] - 4, heelRaise),
    )
    return [{ point: new Vector3(values.x * sideSign, 0, values.z).add(offset), weight: lerp(1, 0.7, heelRaise) }]
  })
  if (!goal.isBalanced || supports.length === 0) return []
  return (['x', 'z'] as const)
    .filter(axis => goal.freeChannels.includes(axis))
    .map(axis => {
      const center =
        sumBy(supports, ({ point, weight }) => point[axis] * weight) / sumBy(supports, ({ weight }) => weight)
      return {
        name: `balance along ${axis}`,
        kind: 'balance',
        tolerance: Infinity,
        measureError: skeleton => BALANCE_WEIGHT * (getCenterOfMass(skeleton)[axis] - center),
      }
    })
}

/** The supporting legs are the straight or kneeling ones or, if there are none, those that have a target. */
function createHipConstraints({ hipFlex, freeChannels, limbs, torso }: KeyframeGoal): Constraint[] {
  const targetedLegs = LEG_NAMES.filter(name => hasTarget(limbs[name]))
  const rigidLegs = targetedLegs.filter(name => {
    const { mode, values } = limbs[name]
    return mode === 'joint' || (values.bendWeight === 1 && values.bend === 0)
  })
  const legs = rigidLegs.length > 0 ? rigidLegs : targetedLegs
  if (hipFlex === undefined || !freeChannels.includes('pitch') || legs.length === 0) return []
  const pitchAxis = rotateVector(createRotation(['y', torso.yaw]), 1, 0, 0)
  const measureError = (skeleton: Skeleton): number => {
    const trunk = rotateVector(skeleton.spine.pelvis.rotation, 0, -1, 0)
    const thighs = legs.reduce(
      (sum, name) => sum.add(rotateVector(skeleton.limbs[name].upper.rotation, 0, -1, 0)),
      new Vector3(),
    )
    const angle = Math.atan2(thighs.clone().cross(trunk).dot(pitchAxis), thighs.dot(trunk))
    return HIP_FLEX_WEIGHT * (angle / RADIANS_PER_DEGREE - hipFlex)
  }
  return [{ name: `hipFlex ${hipFlex} of ${legs.join(' and ')}`, kind: 'hip', tolerance: Infinity, measureError }]
}

export function createConstraints(goal: KeyframeGoal): Constraint[] {
  const plantedKnees = (['left', 'right'] as const)
    .filter(side => goal.limbs[`${side}Leg`].mode === 'planted')
    .map(side => `${side}Knee` as const)
  const floorConstraints = [...TORSO_PARTS, ...plantedKnees].map((part): Constraint => ({
    name: `${part} above the floor`,
    kind: 'floor',
    tolerance: Infinity,
    measureError: skeleton => -getUndersideHeight(getPartSpheres(skeleton, part)),
  }))
  return [
    ...LIMB_NAMES.flatMap(limb => createLimbConstraints(goal, limb)),
    ...createPinConstraints(goal),
    ...createBalanceConstraints(goal),
    ...createHipConstraints(goal),
    ...floorConstraints,
  ]
}

/** Changes the `freeChannels` of `torso` as little as possible to satisfy `constraints`. */
export function solveTorso(
  torso: TorsoValues,
  freeChannels: TorsoChannel[],
  limbs: Record<LimbName, LimbSample>,
  constraints: Constraint[],
): TorsoValues {
  const applyValues = (values: number[]): TorsoValues => ({ ...torso, ...zipObject(freeChannels, values) })
  const solution = solveLeastSquares(
    freeChannels.map(channel => torso[channel]),
    values => {
      const skeleton = solveSkeleton(applyValues(values), limbs)
      return constraints.map(constraint => ({
        error: constraint.measureError(skeleton),
        isOneSided: isOneSided(constraint),
      }))
    },
  )
  return applyValues(solution)
}
