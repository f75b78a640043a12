import { highPlank, standing } from '@/media/renderer/authoring/base-poses'
import { extendPose } from '@/media/renderer/authoring/pose'
import type { Animation, Keyframe, Pose } from '@/media/renderer/authoring/types'

const runningStance = extendPose(standing, {
  pelvis: { x: 0, z: 5, pitch: 4 },
  legs: { floor: [8, 0], yaw: 3, pitch: 26 },
  arms: { abduct: 12, bend: 90, rotate: -8, shape: 'fist' },
})

const athleticStance: Pose = {
  pelvis: { y: 76, z: -10, pitch: 28 },
  neck: { flex: -20 },
  arms: { flex: 22, abduct: 14, bend: 85 },
}

/** Peak angles of the free hip, the free knee and the shoulders. */
interface Stride {
  hipFlex: number
  kneeBend: number
  armSwing: number
}

/** Touchdown, mid-stance and toe-off on the right foot. The free limbs peak at mid-stance. */
function createStride({ hipFlex, kneeBend, armSwing }: Stride): Keyframe[] {
  const createSwing = (fraction: number): Pose => ({
    leftLeg: { flex: hipFlex * fraction, bend: kneeBend * fraction, ankle: 20 },
    leftArm: { flex: -armSwing * fraction },
    rightArm: { flex: armSwing * fraction },
  })
  return [
    { ...createSwing(0.7), duration: 0.17, hop: 3, pelvis: { y: 97 } },
    { ...createSwing(1), duration: 0.1, pelvis: { y: 92 }, rightLeg: { pitch: 14 } },
    { ...createSwing(0.7), duration: 0.1, pelvis: { y: 97 } },
  ]
}

/** `leftX` and `rightX` are the world x of each foot. */
function createShuffleStep(leftX: number, rightX: number): Keyframe {
  return {
    duration: 0.23,
    pelvis: { x: (leftX + rightX) / 2 },
    leftLeg: { floor: [leftX, 0] },
    rightLeg: { floor: [-rightX, 0] },
  }
}

export const animations: Animation[] = [
  {
    id: 'jog-in-place',
    muscles: ['calves', 'quadriceps'],
    camera: { azimuth: 56, elevation: 8 },
    isAlternating: true,
    base: runningStance,
    keyframes: createStride({ hipFlex: 52, kneeBend: 100, armSwing: 26 }),
    posterIndex: 1,
  },
  {
    id: 'butt-kick',
    muscles: ['hamstrings', 'calves'],
    camera: { azimuth: 100, elevation: 8 },
    isAlternating: true,
    base: runningStance,
    keyframes: createStride({ hipFlex: 4, kneeBend: 148, armSwing: 28 }),
    posterIndex: 1,
  },
  {
    id: 'fast-feet',
    muscles: ['calves', 'quadriceps'],
    camera: { azimuth: 36, elevation: 8 },
    isAlternating: true,
    base: extendPose(athleticStance, { pelvis: { y: 80, z: -5 }, legs: { floor: [24, 0], yaw: 22, pitch: 22 } }),
    keyframes: [
      { duration: 0.1 },
      { duration: 0.07, pelvis: { x: -1, y: 81 }, leftLeg: { lift: 8 }, leftArm: { flex: 16 }, rightArm: { flex: 28 } },
    ],
  },
  {
    id: 'side-shuffle',
    muscles: ['quadriceps', 'glutes', 'abductors'],
    camera: { azimuth: 16, elevation: 8 },
    isAlternating: true,
    base: extendPose(athleticStance, { pelvis: { y: 73 }, legs: { floor: [14, 0], yaw: 10, pitch: 8 } }),
    keyframes: [
      { ...createShuffleStep(-24, -54), hold: 0.1 },
      createShuffleStep(15, -54),
      { ...createShuffleStep(15, -15), hop: 3 },
      createShuffleStep(54, -15),
    ],
    posterIndex: 1,
  },
  {
    id: 'high-knees',
    muscles: ['hipFlexors', 'quadriceps', 'abdominals', 'calves'],
    camera: { azimuth: 64, elevation: 8 },
    isAlternating: true,
    base: runningStance,
    keyframes: createStride({ hipFlex: 100, kneeBend: 108, armSwing: 46 }),
    posterIndex: 1,
  },
  {
    id: 'power-skip',
    muscles: ['glutes', 'calves', 'hipFlexors'],
    camera: { azimuth: 64, elevation: 8 },
    isAlternating: true,
    base: runningStance,
    keyframes: [
      { duration: 0.2, pelvis: { y: 85, z: 0, pitch: 10 }, legs: { pitch: 12 } },
      {
        duration: 0.17,
        pelvis: { y: 97 },
        leftLeg: { flex: 65, bend: 90, ankle: 10 },
        leftArm: { flex: -28 },
        rightArm: { flex: 55 },
      },
      {
        duration: 0.23,
        jump: 26,
        pelvis: { pitch: 0 },
        leftLeg: { flex: 100, bend: 100 },
        rightLeg: { pitch: 45 },
        leftArm: { flex: -45 },
        rightArm: { flex: 105, bend: 75 },
      },
      {
        duration: 0.3,
        pelvis: { y: 90 },
        leftLeg: { flex: 42, bend: 70, ankle: 10 },
        rightLeg: { pitch: 14 },
        leftArm: { flex: -18 },
        rightArm: { flex: 35 },
      },
    ],
    posterIndex: 2,
  },
  {
    id: 'mountain-climber',
    muscles: ['abdominals', 'hipFlexors', 'frontDeltoids', 'quadriceps'],
    camera: { azimuth: 74, elevation: 12 },
    isAlternating: true,
    base: extendPose(highPlank, { hipFlex: 20 }),
    keyframes: [
      { duration: 0.33, hold: 0.04, hop: 5, leftLeg: { floor: [10, -32], pitch: 70, lift: 7, bend: undefined } },
    ],
  },
  {
    id: 'cross-body-climber',
    muscles: ['obliques', 'abdominals', 'frontDeltoids'],
    camera: { azimuth: 38, elevation: 8 },
    isAlternating: true,
    base: extendPose(highPlank, { hipFlex: 8 }),
    keyframes: [
      { duration: 0.45 },
      {
        duration: 0.45,
        hold: 0.1,
        pelvis: { twist: -22 },
        spine: { flex: 10, twist: 22 },
        hipFlex: 20,
        leftLeg: { floor: [2, -34], lift: 12, yaw: -28, bend: undefined },
      },
    ],
  },
]
