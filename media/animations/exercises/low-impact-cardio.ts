import { burpeeCrouch, burpeePlank, burpeeStance } from '@/media/animations/exercises/burpee-poses'
import { handsBehindHead, standing } from '@/media/renderer/authoring/base-poses'
import { createCycle, extendPose, near } from '@/media/renderer/authoring/pose'
import type { Animation, ArmPose, Keyframe, LegPose, Pose } from '@/media/renderer/authoring/types'

const guard: ArmPose = { flex: 38, abduct: -2, rotate: -16, bend: 130, shape: 'fist' }
const straightPunch: ArmPose = { flex: 100, rotate: -40, bend: 14, pronate: 50 }
const guardStance = extendPose(standing, { legs: { floor: [13, 0] }, arms: guard })
const boxingStance = extendPose(standing, {
  pelvis: { x: 0, y: 87, z: 0, pitch: 8 },
  legs: { floor: [23, 0], yaw: 10 },
  arms: guard,
})

/** The left foot of `boxingStance`, turned inward about its ball. */
const pivotedFoot: LegPose = { floor: [31, 1], yaw: -25, pitch: 32, arc: 0 }

const kickChamber: Pose = { pelvis: { x: -9 }, rightLeg: { bend: 12 }, leftLeg: { flex: 95, bend: 112, ankle: 10 } }
const kickExtension: Pose = { ...kickChamber, leftLeg: { flex: 88, bend: 18, ankle: 0 } }
const frontKick: Keyframe[] = [
  { ...kickChamber, duration: 0.35 },
  { ...kickExtension, duration: 0.25, hold: 0.07 },
  { ...kickChamber, duration: 0.25 },
]

const sideKickChamber: Pose = {
  pelvis: { sideBend: -14 },
  rightLeg: { bend: 15 },
  leftLeg: { flex: 102, abduct: 22, rotate: -22, bend: 125, ankle: -5 },
}

const burpeeDescent: Pose = { pelvis: { y: 68, pitch: 36 }, arms: { flex: 55, bend: 10 } }
const burpeeSplit: Pose = {
  ...burpeeCrouch,
  pelvis: { y: 58, z: near(-11), pitch: near(80) },
  spine: { flex: 14 },
  neck: { flex: -15 },
  leftLeg: { floor: [10, -102], pitch: 75, yaw: 0, bend: 12 },
}

/** The parameters are the z of each hand. The heels rise and the hips drop as the hands move away from the feet. */
function createInchwormStep(leftZ: number, rightZ: number): Keyframe {
  const progress = ((leftZ + rightZ) / 2 - 42) / 100
  return {
    duration: 0.36,
    isBalanced: false,
    pelvis: { y: near(92 - 42 * progress ** 2), z: near(10 + 85 * progress), pitch: near(130 - 50 * progress ** 2) },
    spine: { flex: 24 * (1 - progress) },
    legs: { pitch: 72 * progress, bend: 8 },
    leftArm: { floor: [21, leftZ], bend: 0 },
    rightArm: { floor: [21, rightZ], bend: 0 },
  }
}

const inchwormSteps = [
  createInchwormStep(67, 42),
  createInchwormStep(67, 92),
  createInchwormStep(117, 92),
  createInchwormStep(117, 142),
]
const inchwormHinge: Pose = { pelvis: { pitch: 62 }, spine: { flex: 12 }, legs: { bend: 14 }, arms: { flex: 78 } }
const inchwormFold: Pose = {
  isBalanced: false,
  pelvis: { y: near(88), z: near(-2), pitch: near(115) },
  spine: { flex: 30 },
  legs: { bend: 24 },
  arms: { floor: [21, 42], bend: 0 },
}

/** Start positions along z, and the foot's distance from the midline. */
interface CrawlLayout {
  pelvisZ: number
  handZ: number
  footX: number
  footZ: number
}

/** Three steps forward and three back. Each hand moves with the opposite foot. */
function createCrawl({ pelvisZ, handZ, footX, footZ }: CrawlLayout): Keyframe[] {
  const createStep = (leftHandOffset: number, rightHandOffset: number): Keyframe => ({
    duration: 0.55,
    pelvis: { z: near(pelvisZ + (leftHandOffset + rightHandOffset) / 2) },
    leftArm: { floor: [21, handZ + leftHandOffset] },
    rightArm: { floor: [21, handZ + rightHandOffset] },
    leftLeg: { floor: [footX, footZ + rightHandOffset] },
    rightLeg: { floor: [footX, footZ + leftHandOffset] },
  })
  return [
    { ...createStep(0, 0), hold: 0.15 },
    createStep(18, 0),
    createStep(18, 36),
    { ...createStep(36, 36), hold: 0.15 },
    createStep(18, 36),
    createStep(18, 0),
  ]
}

export const animations: Animation[] = [
  {
    id: 'march-in-place',
    muscles: ['hipFlexors', 'quadriceps', 'calves'],
    camera: { azimuth: 58, elevation: 8 },
    isAlternating: true,
    base: extendPose(standing, { pelvis: { x: 0, z: 2 }, legs: { floor: [9, 0] }, arms: { bend: 88, shape: 'fist' } }),
    keyframes: [
      { duration: 0.33 },
      {
        duration: 0.33,
        pelvis: { x: -3 },
        leftLeg: { flex: 74, bend: 85, ankle: 12 },
        leftArm: { flex: -32 },
        rightArm: { flex: 36 },
      },
    ],
  },
  {
    id: 'step-jack',
    muscles: ['sideDeltoids', 'abductors', 'quadriceps'],
    camera: { azimuth: 12, elevation: 8 },
    isAlternating: true,
    base: extendPose(standing, { pelvis: { x: 0, y: 92 }, legs: { floor: [8, 0] }, arms: { shape: 'flat' } }),
    keyframes: [
      { duration: 0.55 },
      {
        duration: 0.55,
        pelvis: { x: -1, y: near(86), pitch: 4 },
        leftLeg: { floor: [57, 0], pitch: 35, yaw: 18, bend: 0 },
        arms: { abduct: 164, rotate: 80, bend: 18 },
      },
    ],
  },
  {
    id: 'step-touch-chest-fly',
    muscles: ['chest', 'frontDeltoids', 'abductors'],
    camera: { azimuth: 24, elevation: 12 },
    isAlternating: true,
    base: extendPose(standing, { arms: { flex: 86, rotate: -60, bend: 18, pronate: -60, shape: 'flat' } }),
    keyframes: [
      {
        duration: 0.55,
        hold: 0.07,
        pelvis: { x: -24, y: 91 },
        rightLeg: { floor: [30, 0] },
        leftLeg: { floor: [-13, 0], pitch: 36 },
        arms: { abduct: -2 },
      },
      { duration: 0.55, pelvis: { x: 0, y: 85, pitch: 5 }, legs: { floor: [30, 0] }, arms: { abduct: 86 } },
    ],
  },
  {
    id: 'standing-hamstring-curl',
    muscles: ['hamstrings', 'glutes', 'upperBack'],
    camera: { azimuth: 112, elevation: 8 },
    isAlternating: true,
    base: extendPose(standing, { legs: { floor: [22, 0] }, arms: { flex: 88, abduct: 2, shape: 'fist' } }),
    keyframes: [
      { duration: 0.45, pelvis: { y: 87, pitch: 6 } },
      {
        duration: 0.45,
        pelvis: { x: -13, pitch: 5 },
        rightLeg: { bend: 12 },
        leftLeg: { flex: 0, abduct: 8, bend: 136, ankle: 25 },
        arms: { flex: -38, abduct: 14, bend: 112, protract: -2 },
      },
    ],
  },
  {
    id: 'skater-step',
    muscles: ['glutes', 'quadriceps', 'abductors'],
    camera: { azimuth: 20, elevation: 10 },
    isAlternating: true,
    base: extendPose(standing, {
      pelvis: { y: 76, z: -12, pitch: 26 },
      neck: { flex: -18 },
      legs: { floor: [34, 0], yaw: 10 },
      arms: { flex: 30, bend: 35 },
    }),
    keyframes: [
      { duration: 0.55, pelvis: { x: 0 } },
      {
        duration: 0.55,
        hold: 0.1,
        pelvis: { x: 30, y: 73, pitch: 30, yaw: 10 },
        spine: { twist: 14 },
        rightLeg: { floor: [-58, -58], pitch: 52, yaw: 15 },
        leftArm: { flex: -30, abduct: 35, bend: 20 },
        rightArm: { flex: 58, abduct: -22, rotate: -35, bend: 50 },
      },
    ],
  },
  {
    id: 'standing-cross-crunch',
    muscles: ['obliques', 'abdominals', 'hipFlexors'],
    camera: { azimuth: 34, elevation: 8 },
    isAlternating: true,
    base: extendPose(standing, { legs: { floor: [13, 0] }, arms: handsBehindHead }),
    keyframes: [
      { duration: 0.55, hold: 0.07 },
      {
        duration: 0.55,
        hold: 0.1,
        pelvis: { pitch: 2 },
        spine: { flex: 26, twist: 44, sideBend: -4 },
        neck: { flex: -8 },
        rightLeg: { bend: 12 },
        leftLeg: { flex: 122, abduct: -12, bend: 112, ankle: 25 },
        rightArm: { pole: [0.8, -0.6, 1] },
      },
    ],
  },
  {
    id: 'knee-drive',
    muscles: ['abdominals', 'left.hipFlexors', 'right.quadriceps', 'right.glutes'],
    camera: { azimuth: 66, elevation: 8 },
    base: {
      pelvis: { x: -5, y: 83, z: -8, pitch: 22 },
      rightLeg: { floor: [10, 6], yaw: 4 },
      leftLeg: { floor: [10, -66], pitch: 48 },
      arms: { flex: 165, abduct: -6, bend: 15, shape: 'fist' },
    },
    keyframes: [
      { duration: 0.5, hold: 0.1 },
      {
        duration: 0.5,
        hold: 0.07,
        pelvis: { y: 87, z: -3, pitch: 6 },
        spine: { flex: 14 },
        neck: { flex: -10 },
        leftLeg: { floor: [9, 24], lift: 42 },
        arms: { flex: 30, abduct: 9, rotate: -10, bend: 68 },
      },
    ],
  },
  {
    id: 'jab-cross',
    muscles: ['frontDeltoids', 'triceps', 'obliques'],
    camera: { azimuth: -58, elevation: 8 },
    base: {
      pelvis: { y: 87, z: 2, pitch: 6, yaw: -28 },
      neck: { twist: 26 },
      leftLeg: { floor: [13, 22], yaw: -12 },
      rightLeg: { floor: [17, -24], yaw: 32, pitch: 14, arc: 0 },
      arms: guard,
    },
    keyframes: [
      { duration: 0.33, hold: 0.35 },
      {
        duration: 0.23,
        hold: 0.04,
        pelvis: { z: 5, yaw: -34 },
        spine: { twist: -16 },
        neck: { twist: 48 },
        leftArm: { ...straightPunch, abduct: 40 },
      },
      { duration: 0.23 },
      {
        duration: 0.27,
        hold: 0.07,
        pelvis: { z: 9, yaw: 8 },
        spine: { twist: 24 },
        neck: { twist: -30 },
        rightLeg: { floor: [23, -26], yaw: 4, pitch: 42 },
        rightArm: { ...straightPunch, abduct: 22 },
      },
    ],
    posterIndex: 3,
  },
  {
    id: 'hook-punch',
    muscles: ['frontDeltoids', 'chest', 'obliques'],
    camera: { azimuth: 8, elevation: 16 },
    isAlternating: true,
    base: boxingStance,
    keyframes: [
      { duration: 0.37, hold: 0.1 },
      {
        duration: 0.23,
        pelvis: { yaw: 6 },
        spine: { twist: 8 },
        neck: { twist: -14 },
        leftArm: { flex: 84, abduct: 66, rotate: -62, bend: 95 },
      },
      {
        duration: 0.23,
        hold: 0.1,
        pelvis: { x: -4, yaw: -26 },
        spine: { twist: -10 },
        neck: { twist: 32 },
        leftLeg: pivotedFoot,
        leftArm: { flex: 98, abduct: 56, rotate: -82, bend: 88, pronate: 70 },
      },
    ],
    posterIndex: 2,
  },
  {
    id: 'uppercut',
    muscles: ['biceps', 'frontDeltoids', 'obliques'],
    camera: { azimuth: 38, elevation: 8 },
    isAlternating: true,
    base: boxingStance,
    keyframes: [
      { duration: 0.27, hold: 0.07 },
      {
        duration: 0.3,
        pelvis: { x: 4, y: 78, z: -7, pitch: 18, yaw: 10 },
        spine: { twist: 10, sideBend: 6 },
        neck: { flex: -10, twist: -18 },
        leftArm: { flex: 8, abduct: 8, bend: 102, pronate: -70 },
      },
      {
        duration: 0.27,
        hold: 0.1,
        pelvis: { x: -3, y: 90, pitch: 2, yaw: -22 },
        spine: { twist: -14 },
        neck: { twist: 32 },
        leftLeg: pivotedFoot,
        leftArm: { flex: 66, abduct: 14, rotate: -4, bend: 88, pronate: -85 },
      },
    ],
    posterIndex: 2,
  },
  {
    id: 'speed-bag',
    muscles: ['frontDeltoids', 'sideDeltoids', 'forearms'],
    camera: { azimuth: 32, elevation: 8 },
    base: extendPose(boxingStance, {
      pelvis: { y: 90, pitch: 2 },
      legs: { floor: [18, 0] },
      arms: { space: 'chest', target: [7, 32, 31], pole: [1, -0.1, 0.2], pronate: 70, shape: 'fist' },
    }),
    keyframes: createCycle(0.8, (sine, cosine) => ({
      leftArm: { space: 'chest', target: [7, 32 + 7 * cosine, 31 + 7 * sine] },
      rightArm: { space: 'chest', target: [7, 32 - 7 * cosine, 31 - 7 * sine] },
    })),
    posterIndex: 0,
  },
  {
    id: 'front-kick',
    muscles: ['quadriceps', 'hipFlexors', 'abdominals'],
    camera: { azimuth: 62, elevation: 8 },
    isAlternating: true,
    base: guardStance,
    keyframes: [{ duration: 0.35, hold: 0.15, pelvis: { y: 91 } }, ...frontKick],
    posterIndex: 2,
  },
  {
    id: 'side-kick',
    muscles: ['left.abductors', 'left.glutes', 'left.quadriceps', 'obliques'],
    camera: { azimuth: 38, elevation: 16 },
    base: extendPose(guardStance, { neck: { twist: 45 }, rightLeg: { yaw: 35 } }),
    keyframes: [
      { duration: 0.45, hold: 0.3, pelvis: { y: 90 } },
      { ...sideKickChamber, duration: 0.45 },
      {
        ...sideKickChamber,
        duration: 0.3,
        hold: 0.15,
        pelvis: { sideBend: -40, pitch: 8 },
        spine: { sideBend: 10 },
        leftLeg: { flex: 16, abduct: 44, rotate: -8, bend: 8, ankle: -15 },
      },
      { ...sideKickChamber, duration: 0.3 },
    ],
    posterIndex: 2,
  },
  {
    id: 'squat-to-front-kick',
    muscles: ['quadriceps', 'glutes', 'hipFlexors'],
    camera: { azimuth: 50, elevation: 8 },
    isAlternating: true,
    base: extendPose(guardStance, { legs: { floor: [16, 0], yaw: 12 } }),
    keyframes: [
      { duration: 0.6, hold: 0.1, pelvis: { y: 51, pitch: 33 }, neck: { flex: -20 }, arms: { flex: 52 } },
      { duration: 0.55, pelvis: { x: -5, y: 87, pitch: 7 } },
      ...frontKick,
      { duration: 0.35, pelvis: { x: -5, y: 87, pitch: 7 } },
    ],
    posterIndex: 0,
  },
  {
    id: 'bob-and-weave',
    muscles: ['quadriceps', 'glutes', 'obliques'],
    camera: { azimuth: 16, elevation: 8 },
    isAlternating: true,
    base: extendPose(boxingStance, { legs: { floor: [30, 0], yaw: 18 }, arms: { flex: 48 } }),
    keyframes: [
      { duration: 0.37, hold: 0.1, pelvis: { x: -16, y: 83, sideBend: -6 } },
      { duration: 0.37, pelvis: { x: -10, y: 62, z: -14, pitch: 24, sideBend: -6 }, neck: { flex: -16 } },
      { duration: 0.33, pelvis: { x: 10, y: 62, z: -14, pitch: 24, sideBend: 6 }, neck: { flex: -16 } },
    ],
    posterIndex: 2,
  },
  {
    id: 'step-back-burpee',
    muscles: ['quadriceps', 'glutes', 'abdominals', 'frontDeltoids'],
    camera: { azimuth: 68, elevation: 10 },
    base: burpeeStance,
    keyframes: [
      { duration: 0.5, hold: 0.3 },
      { ...burpeeDescent, duration: 0.5 },
      { ...burpeeCrouch, duration: 0.5 },
      { ...burpeeSplit, duration: 0.55 },
      { ...burpeePlank, duration: 0.55, hold: 0.4 },
      { ...burpeeSplit, duration: 0.55 },
      { ...burpeeCrouch, duration: 0.55 },
      { ...burpeeDescent, duration: 0.5 },
    ],
    posterIndex: 3,
  },
  {
    id: 'inchworm',
    muscles: ['abdominals', 'frontDeltoids', 'hamstrings'],
    camera: { azimuth: 74, elevation: 10 },
    base: extendPose(standing, { legs: { yaw: 0 } }),
    keyframes: [
      { duration: 0.65, hold: 0.2 },
      { ...inchwormHinge, duration: 0.65 },
      { ...inchwormFold, duration: 0.6 },
      ...inchwormSteps,
      {
        ...burpeePlank,
        duration: 0.36,
        hold: 0.4,
        pelvis: { y: near(42), z: near(96), pitch: near(72) },
        legs: { pitch: 75, bend: 0 },
        arms: { floor: [21, 142], bend: 0 },
      },
      ...inchwormSteps.toReversed(),
      { ...inchwormFold, duration: 0.36 },
      { ...inchwormHinge, duration: 0.6 },
    ],
    posterIndex: 5,
  },
  {
    id: 'bear-crawl',
    muscles: ['frontDeltoids', 'abdominals', 'quadriceps'],
    camera: { azimuth: 76, elevation: 7 },
    base: {
      pelvis: { y: 56, pitch: near(86) },
      neck: { flex: -12 },
      legs: { floor: [12, -74], pitch: 68 },
      arms: { floor: [21, 25], bend: 0 },
    },
    keyframes: createCrawl({ pelvisZ: -25, handZ: 25, footX: 12, footZ: -74 }),
    posterIndex: 1,
  },
  {
    id: 'crab-walk',
    muscles: ['triceps', 'rearDeltoids', 'glutes'],
    camera: { azimuth: 70, elevation: 14 },
    base: {
      pelvis: { y: 33, pitch: near(-62) },
      neck: { flex: 36 },
      legs: { floor: [14, 48], yaw: 6 },
      arms: { floor: [21, -45], yaw: 95, bend: 0, pole: [0.3, 0.5, -1] },
    },
    keyframes: createCrawl({ pelvisZ: 0, handZ: -45, footX: 14, footZ: 48 }),
    posterIndex: 1,
  },
]
