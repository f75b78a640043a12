import { extendPose, near } from '@/media/renderer/authoring/pose'
import type { ArmPose, Pose, Prop } from '@/media/renderer/authoring/types'
import { HAND } from '@/media/renderer/dimensions'

const WALL_POSITION = 80

export const wallInFront: Prop = { kind: 'wall', axis: 'z', position: WALL_POSITION }

/** Returns a straight arm with its palm on `wallInFront` and its wrist at `x` and `y`. */
export function createArmOnWall(x: number, y: number): ArmPose {
  const z = WALL_POSITION - HAND.plantedWristHeight
  return { target: [x, y, z], palm: [0, 0, 1], fingers: [0, 1, 0], shape: 'flat', bend: 0 }
}

/** The body is a straight line, at the angle that the arms determine. */
export const wallLean: Pose = {
  pelvis: { y: near(92), z: near(15), pitch: near(12) },
  hipFlex: 0,
  legs: { floor: [10, 0], bend: 0 },
}

/** Overrides a plank: the elbows bend until the chest is a fist above the floor. */
export const chestLowered: Pose = { arms: { bend: undefined }, pins: { chest: { y: 8 } } }

/** Overrides a plank: the chest and hips rest on the floor, with the elbows above the hands. */
export const chestOnFloor: Pose = extendPose(chestLowered, {
  pelvis: { y: near(11), z: near(6), pitch: 89 },
  neck: { flex: -14 },
  arms: { pole: [0.5, -0.6, -1] },
  pins: { chest: { y: 0 } },
})

export const handOnOppositeShoulder: ArmPose = {
  space: 'chest',
  target: [-5, 10, 17],
  pole: [0.4, -1, 0.6],
  palm: [0, 0, -1],
  fingers: [-0.85, 0.45, -0.4],
  shape: 'flat',
}

/** In a plank: the elbow is above the back and the fist beside the ribs. */
export const rowingArm: ArmPose = { upper: [0.18, 0.4, -0.9], lower: [0.05, -1, 0.2], shape: 'fist', protract: -2 }
