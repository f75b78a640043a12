import { standing } from '@/media/renderer/authoring/base-poses'
import { extendPose, near } from '@/media/renderer/authoring/pose'
import type { Pose } from '@/media/renderer/authoring/types'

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
