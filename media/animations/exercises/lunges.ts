import { reverseLungeBottom, reverseLungeStride } from '@/media/animations/exercises/lunge-poses'
import { handsAtChest, handsOnHips, standing } from '@/media/renderer/authoring/base-poses'
import { extendPose, near } from '@/media/renderer/authoring/pose'
import type { Animation, ArmPose, Pose } from '@/media/renderer/authoring/types'

const standingCentered = extendPose(standing, { pelvis: { x: 0 } })

const forwardLungeStride: Pose = {
  pelvis: { y: 79, z: 44, pitch: 3 },
  leftLeg: { floor: [11, 90], yaw: 2 },
  rightLeg: { pitch: 42 },
}

const forwardLungeBottom = extendPose(forwardLungeStride, {
  pelvis: { y: near(52), z: 50 },
  rightLeg: { pitch: 70 },
  pins: { rightKnee: { y: 5 } },
})

const sideLungeStride: Pose = {
  pelvis: { x: near(38), y: 83, z: -5, pitch: 10 },
  isBalanced: false,
  leftLeg: { floor: [76, 0] },
  rightLeg: { bend: 0 },
}

const curtsyStride: Pose = {
  pelvis: { x: -10, y: 79, z: -19, pitch: 8 },
  leftLeg: { floor: [-48, -58], pitch: 45, yaw: 8 },
}

/** Leads the left foot behind the right leg, not through it. */
const curtsySwing: Pose = {
  pelvis: { x: -6, y: 90, z: -6, pitch: 5 },
  leftLeg: { floor: [2, -42], lift: 6, pitch: 35 },
}

const armsReachingForward: ArmPose = { space: 'chest', target: [4, 12, 55], palm: [-1, 0, 0], shape: 'flat' }

const armsInStride: Pose = { leftArm: { flex: 35 }, rightArm: { flex: -30 } }

export const animations: Animation[] = [
  {
    id: 'split-squat',
    muscles: ['quadriceps', 'glutes'],
    camera: { azimuth: 68, elevation: 9 },
    base: {
      pelvis: { pitch: 5 },
      leftLeg: { floor: [12, 40] },
      rightLeg: { floor: [12, -52] },
      arms: handsOnHips,
    },
    keyframes: [
      { duration: 1.2, hold: 0.25, pelvis: { y: 82, z: 3 }, rightLeg: { pitch: 45 } },
      { duration: 1.2, hold: 0.15, pelvis: { y: near(52) }, rightLeg: { pitch: 70 }, pins: { rightKnee: { y: 4 } } },
    ],
  },
  {
    id: 'side-lunge',
    muscles: ['quadriceps', 'glutes', 'adductors'],
    camera: { azimuth: 14, elevation: 9 },
    isAlternating: true,
    base: extendPose(standingCentered, { legs: { yaw: 4 }, arms: handsAtChest }),
    keyframes: [
      { duration: 0.6, hold: 0.2 },
      { ...sideLungeStride, duration: 0.6 },
      {
        ...sideLungeStride,
        duration: 0.7,
        hold: 0.2,
        pelvis: { x: near(60), y: 59, z: -24, pitch: 38 },
        neck: { flex: -22 },
      },
      { ...sideLungeStride, duration: 0.6 },
    ],
    posterIndex: 2,
  },
  {
    id: 'forward-lunge',
    muscles: ['quadriceps', 'glutes'],
    camera: { azimuth: 62, elevation: 9 },
    isAlternating: true,
    base: extendPose(standingCentered, { arms: handsOnHips }),
    keyframes: [
      { duration: 0.7, hold: 0.2 },
      { ...forwardLungeStride, duration: 0.7 },
      { ...forwardLungeBottom, duration: 0.6, hold: 0.2 },
      { ...forwardLungeStride, duration: 0.5 },
    ],
    posterIndex: 2,
  },
  {
    id: 'curtsy-lunge',
    muscles: ['glutes', 'abductors', 'quadriceps'],
    camera: { azimuth: 10, elevation: 12 },
    isAlternating: true,
    base: extendPose(standingCentered, { arms: handsAtChest }),
    keyframes: [
      { duration: 0.4, hold: 0.2 },
      { ...curtsySwing, duration: 0.4 },
      { ...curtsyStride, duration: 0.35 },
      {
        duration: 0.6,
        hold: 0.2,
        pelvis: { x: -11, y: 58, z: -26, pitch: 16 },
        neck: { flex: -10 },
        leftLeg: { ...curtsyStride.leftLeg, pitch: 66 },
      },
      { ...curtsyStride, duration: 0.6 },
      { ...curtsySwing, duration: 0.35 },
    ],
    posterIndex: 3,
  },
  {
    id: 'lunge-with-twist',
    muscles: ['quadriceps', 'glutes', 'obliques'],
    camera: { azimuth: -30, elevation: 12 },
    isAlternating: true,
    base: extendPose(standingCentered, { arms: armsReachingForward }),
    keyframes: [
      { duration: 0.6, hold: 0.1 },
      { ...forwardLungeStride, duration: 0.6 },
      { ...forwardLungeBottom, duration: 0.45 },
      { ...forwardLungeBottom, duration: 0.6, hold: 0.1, spine: { twist: 52 }, neck: { twist: 12 } },
      { ...forwardLungeBottom, duration: 0.55 },
      { ...forwardLungeStride, duration: 0.45 },
    ],
    posterIndex: 3,
  },
  {
    id: 'lunge-to-knee-drive',
    muscles: ['quadriceps', 'glutes', 'left.hipFlexors'],
    camera: { azimuth: 68, elevation: 9 },
    base: extendPose(standing, { pelvis: { x: -3 }, arms: { bend: 90, shape: 'fist' } }),
    keyframes: [
      { ...reverseLungeStride, duration: 0.7 },
      { ...reverseLungeBottom, ...armsInStride, duration: 0.5, hold: 0.1 },
      { ...reverseLungeStride, duration: 0.4, leftArm: { flex: 15 }, rightArm: { flex: -10 } },
      {
        duration: 0.55,
        hold: 0.3,
        pelvis: { x: -7 },
        leftLeg: { floor: [10, 30], lift: 38, pitch: 25, yaw: 0 },
        leftArm: { flex: -35 },
        rightArm: { flex: 45 },
      },
    ],
    posterIndex: 3,
  },
  {
    id: 'lunge-hold',
    muscles: ['quadriceps', 'glutes'],
    camera: { azimuth: 66, elevation: 8 },
    base: extendPose(forwardLungeBottom, {
      pelvis: { pitch: 0 },
      rightLeg: { floor: [11, 0], pitch: 70 },
      pins: { rightKnee: { y: 7 } },
      arms: { flex: 172, abduct: 6, shape: 'flat' },
    }),
    keyframes: [{ duration: 0.2, hold: 3.4 }],
  },
  {
    id: 'cossack-squat',
    muscles: ['quadriceps', 'glutes', 'adductors'],
    camera: { azimuth: 10, elevation: 10 },
    isAlternating: true,
    base: { legs: { floor: [54, 0], yaw: 20 }, arms: handsAtChest },
    keyframes: [
      { duration: 1.3, hold: 0.1, pelvis: { y: near(90) }, legs: { bend: 0 } },
      {
        duration: 1.3,
        hold: 0.3,
        pelvis: { x: near(36), y: 36, z: -17, pitch: 32 },
        neck: { flex: -20 },
        rightLeg: { pitch: -62, yaw: 55, bend: 0 },
      },
    ],
  },
]
