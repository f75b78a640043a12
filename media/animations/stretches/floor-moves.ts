import { supineWithWideArms } from '@/media/animations/floor-poses'
import { handsBehindHead, quadruped, seated, sideLying } from '@/media/renderer/authoring/base-poses'
import { extendPose, near } from '@/media/renderer/authoring/pose'
import type { Animation, Pose } from '@/media/renderer/authoring/types'

const kneesHalfRolled: Pose = {
  pelvis: { yaw: 12 },
  spine: { twist: -8 },
  leftLeg: { pole: [0.7, 0.64, 0.3] },
  rightLeg: { pole: [-0.7, 0.64, 0.3] },
}

/** Leads the left arm between the floor and the ceiling, clear of the front knee. */
const lungeElbowLift: Pose = {
  spine: { twist: 20 },
  leftArm: { flex: 105, abduct: 60, rotate: -90, bend: 125, shape: 'flat' },
}

export const animations: Animation[] = [
  {
    id: 'cat-cow',
    muscles: ['erectors', 'abdominals'],
    camera: { azimuth: 84, elevation: 12 },
    base: quadruped,
    keyframes: [
      { duration: 1.8, hold: 0.5, pelvis: { pitch: near(104) }, spine: { flex: -40 }, neck: { flex: -26 } },
      {
        duration: 1.8,
        hold: 0.5,
        pelvis: { pitch: near(48) },
        spine: { flex: 58 },
        neck: { flex: 30 },
        arms: { protract: 3 },
      },
    ],
  },
  {
    id: 'open-book',
    muscles: ['left.chest', 'left.frontDeltoids', 'obliques'],
    camera: { azimuth: 30, elevation: 36 },
    base: extendPose(sideLying, {
      pelvis: { pitch: near(85), yaw: near(0) },
      pins: { hips: { y: 0 }, rightShoulder: { x: 2, y: 0 } },
      rightLeg: { upper: [-1, -0.04, 0], lower: [0, 0, -1] },
      leftLeg: { upper: [1, -0.22, 0], lower: [0, -0.04, -1] },
      rightArm: { upper: [-1, -0.03, 0], palm: [0, 1, 0] },
      leftArm: { flex: 90, shape: 'flat' },
    }),
    keyframes: [
      { duration: 2, hold: 0.3, spine: { twist: -10 }, neck: { sideBend: -30 }, leftArm: { abduct: -22, protract: 4 } },
      {
        duration: 2,
        hold: 0.9,
        spine: { twist: 72 },
        neck: { flex: -10, sideBend: -8, twist: 40 },
        leftArm: { abduct: 116 },
      },
    ],
  },
  {
    id: 'upper-back-rotations',
    muscles: ['upperBack', 'obliques'],
    camera: { azimuth: 48, elevation: 14 },
    base: extendPose(quadruped, { leftArm: handsBehindHead }),
    keyframes: [
      { duration: 1.6, hold: 0.3, spine: { flex: 10, twist: -42 }, leftArm: { pole: [0.6, 0, 1] } },
      { duration: 1.6, hold: 0.6, spine: { twist: 58 }, neck: { twist: 18 }, leftArm: { pole: [1, 0.1, 0.15] } },
    ],
  },
  {
    id: 'wrist-rocks',
    muscles: ['forearms'],
    camera: { azimuth: 72, elevation: 12, closeUp: { center: [0, 36, 20], size: 125 } },
    base: quadruped,
    keyframes: [
      { duration: 1.3, hold: 0.2, pelvis: { z: -36 } },
      { duration: 1.3, hold: 0.5, pelvis: { z: -12 } },
    ],
  },
  {
    id: 'lying-knee-rolls',
    muscles: ['obliques', 'erectors', 'glutes'],
    camera: { azimuth: 24, elevation: 34 },
    isAlternating: true,
    base: extendPose(supineWithWideArms, { legs: { floor: [8, 48], pole: [0, 0, 1] } }),
    keyframes: [
      { duration: 1 },
      {
        duration: 1,
        hold: 0.5,
        pelvis: { twist: 36 },
        spine: { twist: -36 },
        leftLeg: { roll: 42, pole: [0.45, 0, 1] },
        rightLeg: { roll: -42, pole: [-0.55, 0, 1] },
      },
    ],
  },
  {
    id: '90-90-hip-switches',
    muscles: ['glutes', 'abductors', 'adductors'],
    camera: { azimuth: 12, elevation: 28 },
    isAlternating: true,
    base: extendPose(seated, {
      pelvis: { pitch: -26 },
      spine: { flex: 6 },
      neck: { flex: 14 },
      arms: { floor: [27, -32], yaw: 110 },
      legs: { target: [32, 6, 50], pole: [0, 0.9, 0.42] },
    }),
    keyframes: [
      { duration: 0.45 },
      { ...kneesHalfRolled, duration: 0.45 },
      {
        duration: 0.7,
        hold: 0.6,
        pelvis: { yaw: 24 },
        spine: { twist: -16 },
        leftLeg: { pole: [1, 0.02, 0] },
        rightLeg: { pole: [-1, 0.04, 0] },
      },
      { ...kneesHalfRolled, duration: 0.7 },
    ],
    posterIndex: 2,
  },
  {
    id: 'down-dog-to-up-dog',
    muscles: ['hamstrings', 'calves', 'abdominals', 'latissimus'],
    camera: { azimuth: 80, elevation: 10 },
    base: { legs: { floor: [11, -66], bend: 0 }, arms: { floor: [22, 64], bend: 0 } },
    keyframes: [
      {
        duration: 2,
        hold: 0.8,
        pelvis: { y: near(80), z: near(-15), pitch: near(135) },
        legs: { pitch: 18 },
        pins: { head: { y: 19 } },
      },
      {
        duration: 2,
        hold: 0.8,
        pelvis: { y: 17, z: near(34), pitch: near(62) },
        spine: { flex: -46 },
        neck: { flex: -10 },
        legs: { pitch: 80 },
        arms: { shrug: -2 },
      },
    ],
  },
  {
    id: 'worlds-greatest-stretch',
    muscles: ['right.hipFlexors', 'left.hamstrings', 'left.glutes', 'obliques'],
    camera: { azimuth: 46, elevation: 12 },
    base: {
      pelvis: { y: 40, z: near(16), pitch: near(72) },
      leftLeg: { floor: [29, 52], yaw: 12 },
      rightLeg: { floor: [10, -78], pitch: 70, bend: 0 },
      leftArm: { floor: [13, 62] },
      rightArm: { floor: [16, 62], bend: 0 },
    },
    keyframes: [
      { duration: 0.8, hold: 0.3 },
      {
        duration: 1,
        hold: 0.6,
        pelvis: { pitch: 83 },
        spine: { flex: 8, twist: -24 },
        leftArm: { flex: 92, abduct: 18, rotate: -88, bend: 88, shape: 'flat' },
        rightArm: { bend: undefined },
      },
      { ...lungeElbowLift, duration: 0.8 },
      {
        duration: 0.8,
        hold: 0.9,
        pelvis: { twist: 8 },
        spine: { twist: 68 },
        neck: { twist: 36 },
        leftArm: { flex: 90, abduct: 98, rotate: -90, pronate: -90, shape: 'flat' },
      },
      { ...lungeElbowLift, duration: 0.8 },
    ],
    posterIndex: 3,
  },
]
