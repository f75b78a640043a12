import { handOnOppositeShoulder, rowingArm } from '@/media/animations/exercises/push-poses'
import { forearmPlank, highPlank, kneePlank, sidePlank } from '@/media/renderer/authoring/base-poses'
import { extendPose, near } from '@/media/renderer/authoring/pose'
import type { Animation, ArmPose, Keyframe, Pose } from '@/media/renderer/authoring/types'

const staticHold: Keyframe[] = [{ duration: 0.2, hold: 3.4 }]

const shoulderTap: Keyframe[] = [
  { duration: 0.6, hold: 0.15 },
  { duration: 0.6, hold: 0.15, leftArm: handOnOppositeShoulder },
]

const wideStancePlank = extendPose(highPlank, { arms: { floor: [19, 48] }, legs: { floor: [20, -95] } })

const reversePlank: Pose = {
  pelvis: { y: near(39), z: near(0), pitch: near(-69) },
  neck: { flex: 12 },
  legs: { floor: [8, 85], pitch: -42, bend: 0 },
  arms: { floor: [22, -48], yaw: 15, bend: 0, pole: [0.2, 0, -1] },
  hipFlex: 0,
}

const handUnderShoulder: ArmPose = { floor: [21, 50], yaw: 5, pole: [0.4, -1, -0.4] }

const reachThroughMidpoint: Keyframe = {
  duration: 0.7,
  pelvis: { x: 3, twist: 82, yaw: 2 },
  spine: { twist: -15 },
  leftArm: { space: 'chest', target: [30, 10, 52], pole: [0.8, -0.8, 0.3] },
  hipFlex: 8,
}

const walkoutSteps: Keyframe[] = [
  { duration: 0.5, leftArm: { floor: [22, 65] } },
  { duration: 0.5, leftArm: { floor: [22, 65] }, rightArm: { floor: [22, 78] } },
  { duration: 0.5, leftArm: { floor: [22, 87] }, rightArm: { floor: [22, 78] } },
]

export const animations: Animation[] = [
  {
    id: 'high-plank',
    muscles: ['abdominals', 'obliques', 'frontDeltoids'],
    camera: { azimuth: 72, elevation: 8 },
    base: extendPose(highPlank, { arms: { floor: [20, 50], protract: 1 } }),
    keyframes: staticHold,
  },
  {
    id: 'forearm-plank',
    muscles: ['abdominals', 'obliques', 'frontDeltoids'],
    camera: { azimuth: 72, elevation: 8 },
    base: forearmPlank,
    keyframes: staticHold,
  },
  {
    id: 'knee-plank',
    muscles: ['abdominals', 'obliques'],
    camera: { azimuth: 74, elevation: 8 },
    base: extendPose(kneePlank, {
      pelvis: { y: near(18), z: near(1), pitch: near(73) },
      arms: { joint: [17, 48], yaw: -12, shape: 'fist' },
    }),
    keyframes: staticHold,
  },
  {
    id: 'knee-side-plank',
    muscles: ['obliques', 'abductors'],
    camera: { azimuth: 104, elevation: 22 },
    base: extendPose(sidePlank, {
      pelvis: { y: near(29), pitch: near(68) },
      rightLeg: { flex: 0, bend: 90, ankle: 25 },
      leftLeg: { flex: 0, abduct: -7, bend: 90, ankle: 25 },
      pins: { rightKnee: { y: 0, z: -37 } },
    }),
    keyframes: staticHold,
  },
  {
    id: 'kneeling-shoulder-tap',
    muscles: ['abdominals', 'obliques', 'frontDeltoids'],
    camera: { azimuth: 42, elevation: 9 },
    isAlternating: true,
    base: extendPose(kneePlank, { arms: { floor: [19, 38] }, legs: { joint: [13, -40] } }),
    keyframes: shoulderTap,
    posterIndex: 1,
  },
  {
    id: 'plank-shoulder-tap',
    muscles: ['abdominals', 'obliques', 'frontDeltoids'],
    camera: { azimuth: 42, elevation: 9 },
    isAlternating: true,
    base: wideStancePlank,
    keyframes: shoulderTap,
    posterIndex: 1,
  },
  {
    id: 'plank-up-down',
    muscles: ['triceps', 'frontDeltoids', 'abdominals'],
    camera: { azimuth: 48, elevation: 12 },
    isAlternating: true,
    base: extendPose(forearmPlank, { arms: { joint: [18, 54] }, legs: { floor: [16, -95] } }),
    keyframes: [
      { duration: 0.6, hold: 0.15 },
      { duration: 0.6, spine: { twist: 12 }, leftArm: handUnderShoulder },
      { duration: 0.7, hold: 0.15, arms: { ...handUnderShoulder, bend: 0 } },
      { duration: 0.7, spine: { twist: -12 }, rightArm: handUnderShoulder },
    ],
    posterIndex: 1,
  },
  {
    id: 'plank-row',
    muscles: ['latissimus', 'upperBack', 'obliques'],
    camera: { azimuth: 62, elevation: 18 },
    isAlternating: true,
    base: wideStancePlank,
    keyframes: [
      { duration: 0.8, hold: 0.15 },
      { duration: 0.8, hold: 0.3, leftArm: rowingArm },
    ],
    posterIndex: 1,
  },
  {
    id: 'plank-hip-dip',
    muscles: ['obliques', 'abdominals'],
    camera: { azimuth: 50, elevation: 24 },
    isAlternating: true,
    base: extendPose(forearmPlank, { arms: { joint: [17, 54] }, legs: { floor: [6, -95] } }),
    keyframes: [
      { duration: 0.7, hipFlex: 8 },
      {
        duration: 0.7,
        hold: 0.1,
        pelvis: { x: -10, twist: 60, yaw: near(12) },
        spine: { twist: -56, sideBend: near(10), flex: near(0) },
        leftLeg: { roll: -45 },
        rightLeg: { roll: 45 },
        pins: { chest: { x: -2 }, hips: { y: 6 }, leftShoulder: { z: 52 } },
      },
    ],
    posterIndex: 1,
  },
  {
    id: 'plank-leg-lift',
    muscles: ['glutes', 'abdominals', 'obliques'],
    camera: { azimuth: 78, elevation: 13 },
    isAlternating: true,
    base: forearmPlank,
    keyframes: [
      { duration: 0.8, hold: 0.15 },
      { duration: 0.8, hold: 0.3, leftLeg: { upper: [0, 0.2, -1], ankle: 10 } },
    ],
    posterIndex: 1,
  },
  {
    id: 'bear-plank',
    muscles: ['abdominals', 'quadriceps', 'frontDeltoids'],
    camera: { azimuth: 78, elevation: 7 },
    base: {
      pelvis: { y: near(54), z: -25, pitch: near(86) },
      neck: { flex: -6 },
      legs: { floor: [11, -82], pitch: 72 },
      arms: { floor: [20, 25], bend: 0 },
      pins: { leftKnee: { y: 6 } },
    },
    keyframes: staticHold,
  },
  {
    id: 'reverse-plank',
    muscles: ['glutes', 'hamstrings', 'erectors', 'rearDeltoids'],
    camera: { azimuth: 86, elevation: 8 },
    base: reversePlank,
    keyframes: staticHold,
  },
  {
    id: 'side-plank-hip-dip',
    muscles: ['obliques', 'abductors'],
    camera: { azimuth: 82, elevation: 10 },
    base: extendPose(sidePlank, { rightArm: { joint: [0, 50] } }),
    keyframes: [
      { duration: 1, hold: 0.3, hipFlex: 3 },
      { duration: 1, hold: 0.1, hipFlex: -20, spine: { sideBend: 20 } },
    ],
  },
  {
    id: 'side-plank-reach-through',
    muscles: ['obliques', 'abdominals', 'right.sideDeltoids'],
    camera: { azimuth: 60, elevation: 13 },
    base: extendPose(sidePlank, {
      leftArm: { space: 'chest', target: [72, 28, 2], pole: [0.3, -1, 0], shape: 'flat' },
    }),
    keyframes: [
      { duration: 0.7, hold: 0.35, neck: { twist: 25 } },
      reachThroughMidpoint,
      {
        duration: 0.7,
        hold: 0.25,
        pelvis: { x: 6, twist: 72, yaw: near(6) },
        spine: { twist: -34 },
        neck: { flex: 15, twist: -15 },
        leftArm: { space: 'chest', target: [-23, -12, 15], pole: [0.6, -0.3, 1], protract: 4 },
        hipFlex: 16,
        pins: { rightShoulder: { x: 0 } },
      },
      reachThroughMidpoint,
    ],
    posterIndex: 2,
  },
  {
    id: 'star-side-plank',
    muscles: ['obliques', 'abductors', 'sideDeltoids'],
    camera: { azimuth: 82, elevation: 9 },
    base: extendPose(sidePlank, {
      pelvis: { y: near(52), z: near(-10), pitch: near(62) },
      rightLeg: { roll: 62 },
      leftLeg: { abduct: 42, ankle: 10 },
      rightArm: { floor: [0, 44], yaw: -30, bend: 0 },
      leftArm: { upper: [0, 1, -0.1], palm: [1, 0, 0], shape: 'flat' },
    }),
    keyframes: staticHold,
  },
  {
    id: 'two-point-plank',
    muscles: ['abdominals', 'erectors', 'glutes', 'frontDeltoids'],
    camera: { azimuth: 68, elevation: 14 },
    isAlternating: true,
    base: wideStancePlank,
    keyframes: [
      { duration: 0.9, hold: 0.2 },
      {
        duration: 0.9,
        hold: 0.7,
        leftArm: { upper: [0.05, 0.12, 1], shape: 'flat' },
        rightLeg: { upper: [0.08, 0, -1], ankle: 20 },
      },
    ],
    posterIndex: 1,
  },
  {
    id: 'reverse-plank-leg-lift',
    muscles: ['glutes', 'hamstrings', 'hipFlexors', 'abdominals'],
    camera: { azimuth: 74, elevation: 10 },
    isAlternating: true,
    base: reversePlank,
    keyframes: [
      { duration: 0.9, hold: 0.15 },
      { duration: 0.9, hold: 0.25, leftLeg: { flex: 55, ankle: 28 } },
    ],
    posterIndex: 1,
  },
  {
    id: 'plank-walkout',
    muscles: ['abdominals', 'latissimus', 'frontDeltoids'],
    camera: { azimuth: 72, elevation: 11 },
    base: extendPose(highPlank, { legs: { floor: [12, -95] } }),
    keyframes: [
      { duration: 0.5, hold: 0.3 },
      ...walkoutSteps,
      { duration: 0.5, hold: 0.7, arms: { floor: [22, 87] } },
      ...walkoutSteps.toReversed(),
    ],
    posterIndex: 4,
  },
]
