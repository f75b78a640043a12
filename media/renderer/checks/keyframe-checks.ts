import type { Animation } from '@/media/renderer/authoring/types'
import type { Measurement } from '@/media/renderer/checks/frame-checks'
import { getBodySpheres } from '@/media/renderer/kinematics/body-spheres'
import { type Constraint, isOneSided } from '@/media/renderer/kinematics/constraints'
import type { TorsoChannel } from '@/media/renderer/kinematics/goals'
import type { SolvedKeyframe } from '@/media/renderer/kinematics/motion'
import { getPropDistance } from '@/media/renderer/kinematics/prop-geometry'
import type { Skeleton } from '@/media/renderer/kinematics/skeleton'
import { getCameraPosition } from '@/media/renderer/scene/camera'

const SPINE_RANGES: [channel: TorsoChannel, minimum: number, maximum: number][] = [
  ['spineFlex', -65, 90],
  ['spineSideBend', -50, 50],
  ['spineTwist', -80, 80],
  ['neckFlex', -65, 70],
  ['neckSideBend', -48, 48],
  ['neckTwist', -85, 85],
]

function describeConstraintError(
  { name, kind, limb }: Constraint,
  error: number,
  amount: string,
  skeleton: Skeleton,
): string {
  if (limb === undefined) {
    return `${name} is missed: the part is ${amount} cm too ${error > 0 ? 'high' : 'low'} on that axis. Change the pin, or make a pelvis value near().`
  }
  const root = skeleton.limbs[limb].upper.position.toArray().map(Math.round).join(', ')
  const problem = kind === 'reach' ? 'out of reach' : `too ${error > 0 ? 'far from' : 'close to'} the torso`
  return `${name} is ${amount} cm ${problem} (the limb starts at world [${root}]). Move the target by that much, or make a pelvis value near().`
}

export function measureConstraints(constraints: Constraint[], skeleton: Skeleton): Measurement[] {
  return constraints.map(constraint => {
    const error = constraint.measureError(skeleton)
    return {
      subject: constraint.limb ?? constraint.name,
      amount: isOneSided(constraint) ? error : Math.abs(error),
      limit: constraint.tolerance,
      describe: amount => describeConstraintError(constraint, error, amount, skeleton),
    }
  })
}

export function measureSpineLimits({ torso }: SolvedKeyframe): Measurement[] {
  return SPINE_RANGES.map(([channel, minimum, maximum]) => ({
    subject: channel,
    amount: Math.max(minimum - torso[channel], torso[channel] - maximum),
    limit: 0,
    describe: amount =>
      `${channel} is ${amount}° outside its range of ${minimum}° to ${maximum}°. Rotate the pelvis instead.`,
  }))
}

export function measureWallOcclusion({ camera, props = [] }: Animation, { skeleton }: SolvedKeyframe): Measurement[] {
  const { position } = getCameraPosition(camera, getBodySpheres(skeleton))
  return props
    .filter(prop => prop.kind === 'wall')
    .map(wall => ({
      subject: 'camera',
      amount: -getPropDistance(wall, position),
      limit: 0,
      describe: amount =>
        `The camera is ${amount} cm behind the wall. Change camera.azimuth to view from the figure's side of it.`,
    }))
}
