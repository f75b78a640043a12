import { createArmOnWall, wallInFront, wallLean } from '@/media/animations/exercises/push-poses'
import { forearmPlank, highPlank, sideLying, standing } from '@/media/renderer/authoring/base-poses'
import { extendPose, near } from '@/media/renderer/authoring/pose'
import type { Animation, Pose } from '@/media/renderer/authoring/types'

const crab: Pose = {
  pelvis: { y: near(28), z: 12, pitch: -52 },
  neck: { flex: 25 },
  legs: { floor: [13, 60] },
  arms: { floor: [23, -30], yaw: 15, bend: 0, pole: [0.15, 0, -1] },
}

export const animations: Animation[] = [
  {
    id: 'wall-triceps-extension',
    muscles: ['triceps'],
    camera: { azimuth: 102, elevation: 8 },
    props: [wallInFront],
    base: extendPose(wallLean, { arms: { ...createArmOnWall(17, 153), pole: [0, -1, 0.2] } }),
    keyframes: [
      { duration: 1.2, hold: 0.3 },
      { duration: 1.2, hold: 0.15, arms: { bend: undefined }, pins: { leftElbow: { z: 76 } } },
    ],
  },
  {
    id: 'triceps-kickback',
    muscles: ['triceps', 'rearDeltoids'],
    camera: { azimuth: 96, elevation: 10 },
    base: extendPose(standing, {
      pelvis: { y: 87, pitch: 58 },
      neck: { flex: -10 },
      arms: { flex: -24, abduct: 9, shape: 'fist' },
    }),
    keyframes: [
      { duration: 0.9, hold: 0.15, arms: { bend: 90 } },
      { duration: 0.9, hold: 0.45, arms: { bend: 2 } },
    ],
  },
  {
    id: 'floor-triceps-dip',
    muscles: ['triceps', 'frontDeltoids'],
    camera: { azimuth: 92, elevation: 10 },
    base: crab,
    keyframes: [
      { duration: 1, hold: 0.3 },
      { duration: 1, hold: 0.1, pelvis: { z: 10 }, arms: { bend: 76 } },
    ],
  },
  {
    id: 'self-resisted-curl',
    muscles: ['left.biceps', 'left.forearms'],
    camera: { azimuth: 52, elevation: 9 },
    base: extendPose(standing, {
      leftArm: { flex: 12, abduct: 2, rotate: -22, pronate: -85, shape: 'fist' },
      rightArm: {
        space: 'oppositeHand',
        target: [7, 4, 5.5],
        pole: [0.8, -1, 0.3],
        palm: [0, 0, -1],
        fingers: [-1, -0.35, 0],
      },
    }),
    keyframes: [
      { duration: 1.6, hold: 0.2, leftArm: { bend: 40 } },
      { duration: 1.6, hold: 0.3, leftArm: { bend: 122 } },
    ],
  },
  {
    id: 'standing-shoulder-press',
    muscles: ['frontDeltoids', 'sideDeltoids', 'triceps'],
    camera: { azimuth: 22, elevation: 8 },
    base: extendPose(standing, {
      arms: { upper: [0.7, -0.65, 0.3], lower: [0.05, 1, 0.05], palm: [0, 0, 1], shape: 'fist' },
    }),
    keyframes: [
      { duration: 0.6, hold: 0.2 },
      { duration: 0.6, arms: { upper: [0.95, 0.05, 0.3], lower: [0, 1, 0] } },
      { duration: 0.6, hold: 0.3, arms: { upper: [0.2, 1, 0.08], lower: [0.02, 1, 0.02] } },
      { duration: 0.6, arms: { upper: [0.95, 0.05, 0.3], lower: [0, 1, 0] } },
    ],
    posterIndex: 2,
  },
  {
    id: 'arm-scissors',
    muscles: ['frontDeltoids', 'chest'],
    camera: { azimuth: 10, elevation: 16 },
    isAlternating: true,
    base: extendPose(standing, { arms: { flex: 87, abduct: 28, bend: 2, pronate: 90, shape: 'flat' } }),
    keyframes: [
      { duration: 0.4 },
      { duration: 0.4, arms: { abduct: -32, protract: 2 }, leftArm: { flex: 95 }, rightArm: { flex: 79 } },
    ],
    posterIndex: 1,
  },
  {
    id: 'pike-push-up',
    muscles: ['frontDeltoids', 'sideDeltoids', 'triceps'],
    camera: { azimuth: 76, elevation: 10 },
    base: {
      pelvis: { y: near(90), z: near(-10), pitch: 141 },
      legs: { floor: [10, -52], pitch: 45, bend: 0 },
      arms: { floor: [25, 46], yaw: 5, bend: 0, pole: [0.55, -0.6, 0.7] },
    },
    keyframes: [
      { duration: 1.2, hold: 0.25 },
      {
        duration: 1.2,
        hold: 0.1,
        pelvis: { y: near(76), z: near(22), pitch: 145 },
        neck: { flex: -8 },
        legs: { pitch: 62 },
        arms: { bend: undefined, pole: [0.25, -1, 0.5] },
        pins: { head: { y: 4 } },
      },
    ],
  },
  {
    id: 'side-lying-triceps-press',
    muscles: ['left.triceps', 'left.chest'],
    camera: { azimuth: 72, elevation: 16 },
    base: extendPose(sideLying, {
      pelvis: { pitch: 82 },
      neck: { sideBend: 0 },
      spine: { twist: -12 },
      rightLeg: { upper: [-0.5, -0.04, -0.85], lower: [0.5, 0, -0.85] },
      leftLeg: { upper: [0.5, -0.16, -0.85], lower: [-0.5, -0.03, -0.85] },
      rightArm: {
        space: 'chest',
        target: [-2, -19, 14.5],
        pole: [-0.08, -0.5, 1],
        palm: [0, 0, -1],
        fingers: [-1, -0.3, -0.25],
        protract: 2,
      },
      leftArm: { floor: [29, 47], yaw: -10, pole: [0.7, -0.8, 0.8] },
    }),
    keyframes: [
      { duration: 1.1, hold: 0.2 },
      { duration: 1.1, hold: 0.3, pelvis: { pitch: 74 }, spine: { sideBend: near(20) }, leftArm: { bend: 0 } },
    ],
  },
  {
    id: 'dolphin-push-up',
    muscles: ['frontDeltoids', 'sideDeltoids', 'triceps', 'abdominals'],
    camera: { azimuth: 78, elevation: 10 },
    base: extendPose(forearmPlank, { arms: { joint: [17, 42], yaw: -28 }, legs: { floor: [10, -90] } }),
    keyframes: [
      {
        duration: 1.2,
        hold: 0.3,
        pelvis: { y: near(68), z: near(-12), pitch: near(135) },
        legs: { pitch: 48 },
        hipFlex: 78,
      },
      { duration: 1.2, hold: 0.2, neck: { flex: -16 }, hipFlex: 14 },
    ],
    posterIndex: 0,
  },
  {
    id: 'crab-toe-touch',
    muscles: ['abdominals', 'obliques', 'triceps'],
    camera: { azimuth: 62, elevation: 11 },
    isAlternating: true,
    base: extendPose(crab, { arms: { yaw: 60 }, legs: { floor: [12, 56] } }),
    keyframes: [
      { duration: 0.8, hold: 0.15 },
      {
        duration: 0.8,
        hold: 0.15,
        spine: { flex: 12, twist: 28 },
        neck: { flex: 10, twist: -15 },
        leftLeg: { upper: [-0.05, 1, 0.33], lower: [-0.05, 1, 0.55] },
        rightArm: { space: 'oppositeFoot', target: [5, 13, 17], shape: 'flat' },
      },
    ],
    posterIndex: 1,
  },
  {
    id: 'sphinx-push-up',
    muscles: ['triceps', 'abdominals'],
    camera: { azimuth: 72, elevation: 11 },
    base: extendPose(highPlank, { arms: { floor: [18, 85], yaw: 0, pole: [0.05, -1, 0.6] } }),
    keyframes: [
      { duration: 1.2, hold: 0.25, arms: { bend: undefined }, pins: { leftElbow: { y: 0 } } },
      { duration: 1.2, hold: 0.3 },
    ],
  },
  {
    id: 'single-leg-crab-dip',
    muscles: ['triceps', 'frontDeltoids', 'abdominals'],
    camera: { azimuth: 82, elevation: 10 },
    base: extendPose(crab, {
      pelvis: { z: 14, pitch: -58 },
      rightLeg: { floor: [8, 58] },
      leftLeg: { upper: [0, 0.75, 0.65], ankle: 20 },
    }),
    keyframes: [
      { duration: 1.1, hold: 0.3 },
      { duration: 1.1, hold: 0.1, pelvis: { z: 12 }, arms: { bend: 86 } },
    ],
  },
  {
    id: 'wall-handstand-hold',
    muscles: ['frontDeltoids', 'sideDeltoids', 'triceps', 'trapezius'],
    camera: { azimuth: 72, elevation: 6 },
    props: [{ kind: 'wall', axis: 'z', position: -39 }],
    base: {
      pelvis: { y: near(112), z: -12, pitch: 172 },
      neck: { flex: -12 },
      arms: { floor: [21, 0], yaw: 8, bend: 0, shrug: 2 },
      legs: { flex: 0, abduct: -2, ankle: 38 },
    },
    keyframes: [{ duration: 0.2, hold: 3.4 }],
  },
]
