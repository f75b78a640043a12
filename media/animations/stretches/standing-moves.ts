import { handsBehindHead, handsOnHips, standing } from '@/media/renderer/authoring/base-poses'
import { createCycle, extendPose, near } from '@/media/renderer/authoring/pose'
import type { Animation, ArmPose, Pose } from '@/media/renderer/authoring/types'

const handAroundShin: ArmPose = {
  space: 'shin',
  target: [8, -8, 3],
  palm: [-0.7, 0, -0.7],
  fingers: [-0.65, -0.2, 0.7],
  pole: [1, -0.6, 0],
}

const leftHeelForward: Pose = { leftLeg: { floor: [11, 32], pitch: -32, bend: 0 } }

const upperBackRolled: Pose = { pelvis: { pitch: -4 }, spine: { flex: 32 }, neck: { flex: 42 } }
const lowerBackRolled: Pose = { pelvis: { pitch: 22 }, spine: { flex: 66 }, neck: { flex: 38 } }

export const animations: Animation[] = [
  {
    id: 'arm-circles',
    muscles: ['sideDeltoids', 'frontDeltoids', 'rearDeltoids'],
    camera: { azimuth: 32, elevation: 8 },
    base: standing,
    keyframes: createCycle(1.6, (sine, cosine) => ({
      arms: { upper: [1, 0.45 * sine, 0.1 + 0.45 * cosine], palm: [0, -1, 0], shape: 'flat' },
    })),
    posterIndex: 1,
  },
  {
    id: 'shoulder-rolls',
    muscles: ['trapezius', 'upperBack', 'sideDeltoids'],
    camera: { azimuth: 42, elevation: 10, closeUp: { center: [0, 140, 0], size: 110 } },
    base: standing,
    keyframes: createCycle(2, (sine, cosine) => ({
      spine: { flex: 3 * cosine },
      neck: { flex: -3 * cosine },
      arms: { shrug: 2.5 + 4.5 * sine, protract: 5 * cosine, bend: 14 + 6 * sine },
    })),
    posterIndex: 3,
  },
  {
    id: 'arm-hugs',
    muscles: ['chest', 'rearDeltoids', 'upperBack'],
    camera: { azimuth: 22, elevation: 12 },
    isAlternating: true,
    base: extendPose(standing, { legs: { floor: [15, 0] }, arms: { flex: 86, rotate: -88, pronate: -80 } }),
    keyframes: [
      { duration: 0.8, spine: { flex: -5 }, arms: { abduct: 98, protract: -3 } },
      {
        duration: 0.8,
        hold: 0.1,
        spine: { flex: 6 },
        arms: { abduct: -34, bend: 92, wrist: 30, protract: 4 },
        leftArm: { flex: 90 },
        rightArm: { flex: 62 },
      },
    ],
    posterIndex: 1,
  },
  {
    id: 'chest-opener',
    muscles: ['chest', 'frontDeltoids'],
    camera: { azimuth: 28, elevation: 8 },
    base: extendPose(standing, { arms: handsBehindHead }),
    keyframes: [
      {
        duration: 1.2,
        hold: 0.15,
        spine: { flex: 8 },
        arms: {
          space: 'head',
          target: [11.5, 5, -1],
          pole: [0.05, -0.1, 1],
          fingers: [-0.4, 0.3, -0.9],
          palm: [-1, 0, 0.4],
          protract: 3,
        },
      },
      { duration: 1.2, hold: 0.4, spine: { flex: -10 }, arms: { pole: [1, 0.1, -0.05], protract: -3 } },
    ],
  },
  {
    id: 'overhead-arm-swings',
    muscles: ['frontDeltoids', 'latissimus', 'chest'],
    camera: { azimuth: 58, elevation: 8 },
    isAlternating: true,
    base: extendPose(standing, { arms: { shape: 'flat' } }),
    keyframes: [{ duration: 1, leftArm: { flex: 174 }, rightArm: { flex: -28 } }],
  },
  {
    id: 'wrist-circles',
    muscles: ['forearms'],
    camera: { azimuth: 48, elevation: 12, closeUp: { center: [0, 143, 32], size: 108 } },
    base: extendPose(standing, { arms: { flex: 76, abduct: 4, bend: 14, pronate: 90, shape: 'fist' } }),
    keyframes: createCycle(2, (sine, cosine) => ({ arms: { wrist: 58 * sine, yaw: 32 * cosine } })),
    posterIndex: 3,
  },
  {
    id: 'elbow-circles',
    muscles: ['biceps', 'triceps', 'sideDeltoids'],
    camera: { azimuth: 16, elevation: 8 },
    base: standing,
    keyframes: createCycle(2, (sine, cosine) => ({
      arms: { upper: [1, -0.04, 0.15], lower: [0.1 - 0.8 * cosine, 0.9 * sine, 0.55], shape: 'fist' },
    })),
    posterIndex: 9,
  },
  {
    id: 'reach-and-pull',
    muscles: ['upperBack', 'rearDeltoids', 'chest'],
    camera: { azimuth: 105, elevation: 10 },
    base: extendPose(standing, { pelvis: { y: 92.5 }, legs: { floor: [14, 0] } }),
    keyframes: [
      {
        duration: 1.2,
        hold: 0.25,
        pelvis: { pitch: -8 },
        spine: { flex: 30 },
        neck: { flex: 16 },
        arms: { flex: 108, abduct: -5, pronate: 70, protract: 5 },
      },
      {
        duration: 1.2,
        hold: 0.25,
        spine: { flex: -9 },
        arms: { flex: -48, abduct: 18, bend: 118, protract: -4, shrug: -1, shape: 'fist' },
      },
    ],
  },
  {
    id: 'torso-twists',
    muscles: ['obliques', 'erectors'],
    camera: { azimuth: 10, elevation: 9 },
    isAlternating: true,
    base: extendPose(standing, { pelvis: { x: 0, y: 91 }, legs: { floor: [24, 0], yaw: 8, arc: 0 } }),
    keyframes: [
      { duration: 0.55, arms: { abduct: 32, rotate: -30, bend: 16 } },
      {
        duration: 0.55,
        pelvis: { x: 6, yaw: 32 },
        spine: { twist: 38 },
        neck: { twist: 14 },
        rightLeg: { floor: [33.6, 2.3], pitch: 35, yaw: -35 },
        leftArm: { flex: -36, abduct: 16, rotate: -75, bend: 55 },
        rightArm: { flex: 42, abduct: -6, rotate: -70, bend: 70 },
      },
    ],
    posterIndex: 1,
  },
  {
    id: 'side-reaches',
    muscles: ['obliques', 'latissimus'],
    camera: { azimuth: 8, elevation: 8 },
    isAlternating: true,
    base: extendPose(standing, { legs: { floor: [26, 0], yaw: 12 }, arms: { abduct: 24, rotate: 70, bend: 24 } }),
    keyframes: [
      { duration: 0.9 },
      {
        duration: 0.9,
        hold: 0.2,
        pelvis: { sideBend: -4 },
        spine: { sideBend: -26 },
        leftArm: { abduct: 182, rotate: 90, bend: 12, shrug: 2, shape: 'flat' },
        rightArm: { flex: 12, abduct: 26, rotate: 0, bend: 10 },
      },
    ],
    posterIndex: 1,
  },
  {
    id: 'hip-circles',
    muscles: ['glutes', 'obliques', 'hipFlexors'],
    camera: { azimuth: 28, elevation: 12 },
    base: extendPose(standing, { isBalanced: false, legs: { floor: [20, 0], yaw: 10 }, arms: handsOnHips }),
    keyframes: createCycle(2.8, (sine, cosine) => ({
      pelvis: { x: 12 * sine, y: 89.5, z: 1 + 11 * cosine, pitch: 3 - 11 * cosine, sideBend: -5 * sine },
      spine: { sideBend: -10 * sine },
      neck: { flex: 8 * cosine, sideBend: 12 * sine },
    })),
    posterIndex: 3,
  },
  {
    id: 'front-leg-swings',
    muscles: ['left.hamstrings', 'left.hipFlexors', 'left.glutes'],
    camera: { azimuth: 62, elevation: 8 },
    props: [{ kind: 'wall', axis: 'x', position: -66 }],
    base: extendPose(standing, {
      pelvis: { x: -5, z: 2, sideBend: -4 },
      spine: { sideBend: 5 },
      rightLeg: { floor: [8, 0] },
      leftArm: handsOnHips,
      rightArm: { target: [63.3, 134, 8], palm: [1, 0, 0], fingers: [0, 1, 0], shape: 'flat' },
    }),
    keyframes: [
      { duration: 0.7, pelvis: { pitch: 7 }, spine: { flex: -7 }, leftLeg: { flex: -24, bend: 28, ankle: -5 } },
      { duration: 0.7, pelvis: { pitch: -6 }, spine: { flex: 6 }, leftLeg: { flex: 66, bend: 6, ankle: -8 } },
    ],
  },
  {
    id: 'side-leg-swings',
    muscles: ['left.adductors', 'left.abductors', 'left.glutes'],
    camera: { azimuth: 172, elevation: 8 },
    props: [{ kind: 'wall', axis: 'z', position: 64 }],
    base: extendPose(standing, {
      pelvis: { x: -5, z: 5, pitch: 9 },
      rightLeg: { floor: [8, 0] },
      arms: { target: [24, 134, 61.3], palm: [0, 0, 1], fingers: [0, 1, 0], shape: 'flat' },
    }),
    keyframes: [
      { duration: 0.7, leftLeg: { flex: 38, abduct: -36, bend: 10, ankle: -5 } },
      {
        duration: 0.7,
        pelvis: { sideBend: -9 },
        spine: { sideBend: 9 },
        leftLeg: { flex: 22, abduct: 42, bend: 6, ankle: -5 },
      },
    ],
  },
  {
    id: 'hip-openers',
    muscles: ['hipFlexors', 'adductors', 'glutes'],
    camera: { azimuth: 16, elevation: 9 },
    isAlternating: true,
    base: extendPose(standing, { arms: handsOnHips }),
    keyframes: [
      { duration: 0.7, hold: 0.1 },
      { duration: 0.65, leftLeg: { flex: 92, abduct: -4, bend: 100, ankle: 15 } },
      { duration: 0.65, leftLeg: { upper: [1, -0.02, 0.3], lower: [-0.15, -1, -0.1], ankle: 15 } },
    ],
    posterIndex: 2,
  },
  {
    id: 'standing-knee-hugs',
    muscles: ['glutes', 'hamstrings'],
    camera: { azimuth: 62, elevation: 8 },
    isAlternating: true,
    base: standing,
    keyframes: [
      { duration: 0.9, hold: 0.1 },
      {
        duration: 0.9,
        hold: 0.6,
        pelvis: { pitch: -7 },
        spine: { flex: 7 },
        leftLeg: { flex: 122, bend: 132, ankle: 15 },
        leftArm: handAroundShin,
        rightArm: { ...handAroundShin, space: 'oppositeShin', target: [8, -12, 3] },
      },
    ],
    posterIndex: 1,
  },
  {
    id: 'hamstring-scoops',
    muscles: ['hamstrings', 'calves', 'glutes'],
    camera: { azimuth: 78, elevation: 8 },
    isAlternating: true,
    base: extendPose(standing, { isBalanced: false, pelvis: { x: 0, z: 2 } }),
    keyframes: [
      { duration: 0.6 },
      { ...leftHeelForward, duration: 0.6, pelvis: { y: near(87), z: -3, pitch: 24 }, arms: { flex: -18, abduct: 12 } },
      {
        ...leftHeelForward,
        duration: 0.7,
        pelvis: { y: near(80), z: -16, pitch: 72 },
        spine: { flex: 20 },
        neck: { flex: -15 },
        arms: { flex: 98, abduct: 2, pronate: -70 },
      },
      {
        ...leftHeelForward,
        duration: 0.8,
        pelvis: { y: near(88), z: 0, pitch: 10 },
        arms: { flex: 108, pronate: -70 },
      },
    ],
    posterIndex: 2,
  },
  {
    id: 'ankle-circles',
    muscles: ['left.calves', 'left.shins'],
    camera: { azimuth: 56, elevation: 12, closeUp: { center: [0, 38, 26], size: 108 } },
    base: extendPose(standing, {
      pelvis: { x: -8, z: 0 },
      leftLeg: { flex: 52, abduct: 4, bend: 36 },
      arms: handsOnHips,
    }),
    keyframes: createCycle(2, (sine, cosine) => ({
      leftLeg: { ankle: 16 + 32 * sine, yaw: 26 * cosine, roll: -14 * cosine },
    })),
    posterIndex: 3,
  },
  {
    id: 'standing-roll-down',
    muscles: ['erectors', 'hamstrings'],
    camera: { azimuth: 98, elevation: 8 },
    base: extendPose(standing, { pelvis: { y: 92 }, arms: { upper: [0.1, -1, 0.04] } }),
    keyframes: [
      { duration: 0.9, hold: 0.3 },
      { ...upperBackRolled, duration: 0.9 },
      { ...lowerBackRolled, duration: 0.9 },
      { duration: 1, hold: 0.4, pelvis: { y: 91, pitch: 66 }, spine: { flex: 68 }, neck: { flex: 28 } },
      { ...lowerBackRolled, duration: 1 },
      { ...upperBackRolled, duration: 0.9 },
    ],
    posterIndex: 2,
  },
  {
    id: 'windmill-toe-touches',
    muscles: ['hamstrings', 'obliques', 'erectors'],
    camera: { azimuth: 14, elevation: 10 },
    isAlternating: true,
    base: extendPose(standing, { legs: { floor: [40, 0], yaw: 10 }, arms: { abduct: 90, bend: 3, shape: 'flat' } }),
    keyframes: [
      { duration: 1, hold: 0.1 },
      {
        duration: 1,
        hold: 0.1,
        pelvis: { x: 0, y: 84, pitch: 88, yaw: 16, twist: 10 },
        spine: { flex: 14, twist: 58 },
        rightArm: { target: [-35, 21, 14], palm: [0, -0.4, -1], shape: 'flat' },
      },
    ],
    posterIndex: 1,
  },
  {
    id: 'squat-to-stand',
    muscles: ['hamstrings', 'glutes', 'adductors'],
    camera: { azimuth: 42, elevation: 9 },
    base: extendPose(standing, {
      legs: { floor: [23, 0], yaw: 28 },
      arms: { space: 'foot', target: [-7, 5, 16], bend: 0, palm: [0.6, 0, -1], fingers: [0.4, -1, 0.3], protract: 3 },
    }),
    keyframes: [
      { duration: 1.4, hold: 0.5, pelvis: { y: 90, pitch: near(100) }, spine: { flex: 40 }, neck: { flex: 15 } },
      { duration: 1.4, hold: 0.6, pelvis: { y: 30, pitch: near(42) }, spine: { flex: -4 }, neck: { flex: -28 } },
    ],
    posterIndex: 1,
  },
]
