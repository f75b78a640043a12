import { extendPose, near } from '@/media/renderer/authoring/pose'
import type { ArmPose, Pose, Prop } from '@/media/renderer/authoring/types'
import { BAR, BENCH } from '@/media/renderer/dimensions'

const armsAtSides: ArmPose = { flex: 0, abduct: 8, bend: 8 }
export const handsOnHips: ArmPose = {
  space: 'pelvis',
  target: [18.5, 14, -1],
  pole: [1, 0, -0.5],
  palm: [-1, -0.3, 0],
  fingers: [-0.35, -0.6, 0.75],
}
export const handsAtChest: ArmPose = { space: 'chest', target: [5.5, 4, 29], pole: [0.6, -1, 0], shape: 'fist' }
export const handsBehindHead: ArmPose = {
  space: 'head',
  target: [11, 5, -6],
  pole: [1, 0.1, 0.45],
  palm: [-0.5, 0, 1],
  fingers: [-0.8, 0.3, -0.5],
}
export const handsOnThighs: ArmPose = {
  space: 'thigh',
  target: [2, -16, 11.5],
  palm: [0, 0, -1],
  fingers: [0, -1, -0.1],
}
/** Lying face up: the arms rest on the floor beside the body, palms down. */
const armsOnFloor: ArmPose = { upper: [0.22, -0.17, 1], palm: [0, -1, 0], fingers: [0.2, 0, 1], shape: 'flat' }

/** The pelvis is as high as the legs allow, with the centre of mass over the planted feet. */
export const standing: Pose = {
  pelvis: { x: near(0), y: near(105), z: near(0) },
  isBalanced: true,
  legs: { floor: [11, 0], yaw: 6 },
  arms: armsAtSides,
}

/** The hands are at z = 48 and the balls of the feet at z = -82. */
export const highPlank: Pose = {
  pelvis: { y: near(42), z: near(2), pitch: near(72) },
  neck: { flex: -8 },
  legs: { floor: [9, -95], pitch: 75, bend: 0 },
  arms: { floor: [22, 48], yaw: 5, bend: 0 },
  hipFlex: 0,
}

export const forearmPlank: Pose = extendPose(highPlank, {
  pelvis: { y: near(26), z: near(8), pitch: near(83) },
  arms: { joint: [17, 56], yaw: -12, shape: 'fist' },
})

/** On the right forearm, facing +x. */
export const sidePlank: Pose = {
  pelvis: { y: near(34), z: near(0), pitch: near(74), twist: 90 },
  rightLeg: { floor: [0, -84], yaw: -90, roll: 74, bend: 0 },
  leftLeg: { space: 'oppositeFoot', target: [10.5, -1, 0], bend: 0 },
  rightArm: { joint: [0, 53], yaw: -80, shape: 'fist' },
  leftArm: handsOnHips,
  hipFlex: 0,
}

/** The hands are at z = 40 and the knees at z = -40. */
export const kneePlank: Pose = extendPose(highPlank, {
  pelvis: { y: near(28), z: near(-3), pitch: near(58) },
  legs: { joint: [9, -40] },
  arms: { floor: [22, 40] },
})

/** The knees are at z = -25 and the hands at z = 25. */
export const quadruped: Pose = {
  pelvis: { y: near(48), z: near(-25), pitch: near(80) },
  legs: { joint: [10, -25] },
  arms: { floor: [19, 25], bend: 0 },
}

export const supine: Pose = {
  pelvis: { y: near(11), pitch: near(-90) },
  neck: { flex: near(-8) },
  pins: { hips: { y: 0 }, chest: { y: 0 } },
  legs: { upper: [0.03, -0.06, 1], ankle: 20 },
  arms: armsOnFloor,
}

export const hookLying: Pose = extendPose(supine, { legs: { floor: [11, 48] } })

export const prone: Pose = {
  pelvis: { y: near(9), pitch: near(88) },
  neck: { flex: near(-5) },
  pins: { hips: { y: 0 }, chest: { y: 0 } },
  legs: { upper: [0.04, -0.04, -1], ankle: 60 },
  arms: { upper: [0.25, -0.15, -1], palm: [0, 1, 0] },
}

/** On the right side, facing +x, with the head over the extended right arm. */
export const sideLying: Pose = {
  pelvis: { y: near(16), pitch: 85, twist: 90 },
  neck: { sideBend: -12 },
  pins: { hips: { y: 0 } },
  rightLeg: { upper: [0, -0.04, -1], ankle: 10 },
  leftLeg: { upper: [0, -0.13, -1], ankle: 10 },
  rightArm: { upper: [0, -0.04, 1], palm: [0, -1, 0], shape: 'flat' },
  leftArm: { floor: [26, 36], yaw: -10 },
}

export const tallKneeling: Pose = { pelvis: { y: near(48) }, legs: { joint: [10, 0] }, arms: armsAtSides }

/** On the right knee, with the left foot in front. */
export const halfKneeling: Pose = extendPose(tallKneeling, { leftLeg: { floor: [11, 44] } })

/** On the floor, with straight legs. */
export const seated: Pose = {
  pelvis: { y: near(10) },
  pins: { hips: { y: 0 } },
  legs: { upper: [0.03, -0.04, 1], ankle: 5 },
  arms: handsOnThighs,
}

export const pullUpBar: Prop = { kind: 'bar' }

/** From `pullUpBar`, with an overhand grip. The pelvis is as low as the arms allow. */
export const hanging: Pose = {
  pelvis: { y: near(95), z: -3 },
  arms: {
    target: [30, BAR.height - 8.2, -3],
    palm: [0, 0, 1],
    fingers: [0, 1, 0],
    shape: 'fist',
    pole: [0.75, -0.6, 0.7],
  },
  legs: { flex: 4, abduct: -1, bend: 10, ankle: 30 },
}

/** Behind the figure and parallel to x, with its front edge at z = 10. */
export const benchAcross: Prop = { kind: 'bench', axis: 'x', x: 0, z: -6 }

/** On `benchAcross`. */
export const seatedOnBench: Pose = extendPose(seated, {
  pelvis: { y: near(53) },
  pins: { hips: { y: BENCH.height } },
  legs: { floor: [15, 44], yaw: 8 },
})

/** Parallel to z, from z = -103 to z = 12. */
export const benchLengthwise: Prop = { kind: 'bench', axis: 'z', x: 0, z: -45 }

/** Face up on `benchLengthwise`, with the arms vertical. */
export const lyingOnBench: Pose = {
  pelvis: { y: near(54), pitch: near(-90) },
  neck: { flex: near(0) },
  pins: { hips: { y: BENCH.height }, chest: { y: BENCH.height }, head: { y: BENCH.height } },
  legs: { floor: [22, 44], yaw: 12 },
  arms: { flex: 90 },
}
