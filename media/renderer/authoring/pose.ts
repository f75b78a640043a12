import { range } from 'es-toolkit'

import type { ArmPose, Keyframe, LegPose, Pose, Solvable } from '@/media/renderer/authoring/types'

export type LimbMode = 'angles' | 'direction' | 'target' | 'planted' | 'joint'

const CYCLE_KEYFRAME_COUNT = 12

export function near(value: number): Solvable {
  return { near: value }
}

/** Returns the mode that the fields of `limb` select, or undefined if it has only fields that modes share. */
export function getLimbMode(limb: ArmPose | LegPose): LimbMode | undefined {
  if (limb.floor) return 'planted'
  if (limb.joint) return 'joint'
  if (limb.target) return 'target'
  if (limb.upper) return 'direction'
  return (limb.flex ?? limb.abduct ?? limb.rotate) === undefined ? undefined : 'angles'
}

/** An override that selects another mode or space replaces the limb. Any other override merges with it. */
function extendLimb<Limb extends ArmPose | LegPose>(base?: Limb, override?: Limb): Limb | undefined {
  if (!base || !override) return override ?? base
  const mode = getLimbMode(override)
  const isSameMode = mode === getLimbMode(base) && (override.space ?? 'world') === (base.space ?? 'world')
  return mode === undefined || isSameMode ? { ...base, ...override } : override
}

/** Applies `override` to `base`. The result has `leftArm`, `rightArm`, `leftLeg` and `rightLeg` in place of pairs. */
export function extendPose(base: Pose, override: Pose): Pose {
  return {
    pelvis: { ...base.pelvis, ...override.pelvis },
    spine: { ...base.spine, ...override.spine },
    neck: { ...base.neck, ...override.neck },
    leftArm: [base.arms, base.leftArm, override.arms, override.leftArm].reduce(extendLimb),
    rightArm: [base.arms, base.rightArm, override.arms, override.rightArm].reduce(extendLimb),
    leftLeg: [base.legs, base.leftLeg, override.legs, override.leftLeg].reduce(extendLimb),
    rightLeg: [base.legs, base.rightLeg, override.legs, override.rightLeg].reduce(extendLimb),
    pins: override.pins ?? base.pins,
    hipFlex: override.hipFlex ?? base.hipFlex,
    isBalanced: override.isBalanced ?? base.isBalanced,
  }
}

/** Returns the keyframes of one continuous revolution. `getPose` receives the phase angle's sine, cosine and degrees. */
export function createCycle(
  duration: number,
  getPose: (sine: number, cosine: number, degrees: number) => Pose,
): Keyframe[] {
  return range(CYCLE_KEYFRAME_COUNT).map(index => {
    const phase = index / CYCLE_KEYFRAME_COUNT
    const pose = getPose(Math.sin(2 * Math.PI * phase), Math.cos(2 * Math.PI * phase), 360 * phase)
    return { ...pose, duration: duration / CYCLE_KEYFRAME_COUNT }
  })
}
