import { prone, supine } from '@/media/renderer/authoring/base-poses'
import { extendPose, near } from '@/media/renderer/authoring/pose'
import type { ArmPose, Pose } from '@/media/renderer/authoring/types'

export const fingertipsAtTemples: ArmPose = {
  space: 'head',
  target: [22, 4, 5],
  pole: [1, 0, 0.2],
  palm: [-0.4, -0.5, 0.6],
  fingers: [-0.85, 0.5, -0.1],
}

/** Face up with the arms in a T. The chest stays in place while the pelvis rolls. */
export const supineWithWideArms: Pose = extendPose(supine, {
  pelvis: { x: near(0) },
  pins: { hips: { y: 0 }, chest: { x: 0, y: 0 } },
  arms: { upper: [1, -0.16, 0.08], palm: [0, -1, 0], fingers: [1, 0, 0.08] },
})

/** Face down with the chest off the floor. */
export const proneChestLift: Pose = extendPose(prone, {
  pelvis: { pitch: 90 },
  spine: { flex: -26 },
  neck: { flex: 4 },
  pins: { hips: { y: 0 } },
})
