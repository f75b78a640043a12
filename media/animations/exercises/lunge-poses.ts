import { near } from '@/media/renderer/authoring/pose'
import type { Pose } from '@/media/renderer/authoring/types'

/** From `standing`: the left foot has stepped back, and the right foot stays at z = 0. */
export const reverseLungeStride: Pose = {
  pelvis: { y: 79, pitch: 8 },
  leftLeg: { floor: [11, -92], pitch: 48, yaw: 0 },
}

export const reverseLungeBottom: Pose = {
  pelvis: { y: near(52), z: -40, pitch: 6 },
  leftLeg: { floor: [11, -92], pitch: 70, yaw: 0 },
  pins: { leftKnee: { y: 4 } },
}
