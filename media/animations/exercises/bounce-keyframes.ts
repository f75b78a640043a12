import { standing } from '@/media/renderer/authoring/base-poses'
import { extendPose } from '@/media/renderer/authoring/pose'
import type { ArmPose, Keyframe, Pose } from '@/media/renderer/authoring/types'

/** The base pose that the keyframes of `createBounce` override. */
export const onToes: Pose = extendPose(standing, {
  pelvis: { x: 0, z: 4 },
  legs: { floor: [8, 0], yaw: 3, pitch: 28, arc: 0 },
})

/**
 * A hop into `pose`, a dip of the pelvis by `depth` from `height`, and the push-off for the next hop.
 * `dipArms` overrides the arms at the bottom of the dip, so that a wide swing continues through the floor contact.
 */
export function createBounce(pose: Pose, height: number, depth: number, dipArms?: ArmPose): Keyframe[] {
  const extended = extendPose(pose, { pelvis: { y: height } })
  const compressed = extendPose(pose, { pelvis: { y: height - depth }, legs: { pitch: 10 }, arms: dipArms })
  return [
    { ...extended, duration: 0.3, hop: 8 },
    { ...compressed, duration: 0.1 },
    { ...extended, duration: 0.1 },
  ]
}
