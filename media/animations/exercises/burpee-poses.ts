import { standing } from '@/media/renderer/authoring/base-poses'
import { extendPose, near } from '@/media/renderer/authoring/pose'
import type { Keyframe, Pose } from '@/media/renderer/authoring/types'

/** The base pose that the other poses of this module override. */
export const burpeeStance: Pose = extendPose(standing, { legs: { floor: [17, 0], yaw: 10 } })

export const burpeeCrouch: Pose = {
  isBalanced: false,
  pelvis: { y: 43, z: -16, pitch: near(62) },
  spine: { flex: 28 },
  neck: { flex: -25 },
  legs: { pitch: 18 },
  arms: { floor: [26, 38], bend: 0 },
}

export const burpeePlank: Pose = {
  isBalanced: false,
  pelvis: { y: near(42), z: near(-8), pitch: near(72) },
  neck: { flex: -8 },
  legs: { floor: [10, -102], pitch: 75, yaw: 0, bend: 0 },
  arms: burpeeCrouch.arms,
  hipFlex: 0,
}

/** From the landing of `burpeeJump` to the hands on the floor. */
export const burpeeDrop: Keyframe[] = [
  { duration: 0.35, pelvis: { y: 74, pitch: 24 }, arms: { flex: 45, bend: 20 } },
  { ...burpeeCrouch, duration: 0.5 },
]

/** From `burpeePlank` to the apex of the jump. */
export const burpeeJump: Keyframe[] = [
  { ...burpeeCrouch, duration: 0.5, hop: 22, hold: 0.1 },
  { duration: 0.35, pelvis: { y: 62, pitch: 35 }, arms: { flex: 50, bend: 20 } },
  { duration: 0.4, jump: 26, legs: { pitch: 40 }, arms: { flex: 168, shape: 'flat' } },
]
