import {
  chestLowered,
  chestOnFloor,
  createArmOnWall,
  wallInFront,
  wallLean,
} from '@/media/animations/exercises/push-poses'
import { highPlank, kneePlank, prone, quadruped, standing } from '@/media/renderer/authoring/base-poses'
import { extendPose, near } from '@/media/renderer/authoring/pose'
import type { Animation, Keyframe, LegPose } from '@/media/renderer/authoring/types'

const kneeRepetition: Keyframe[] = [
  { duration: 1.1, hold: 0.25 },
  { ...chestLowered, duration: 1.1, hold: 0.1, hipFlex: 5 },
]

/** The toes stay where `highPlank` has them. */
const kneesDropped: LegPose = { joint: [9, -38], pitch: 80 }

export const animations: Animation[] = [
  {
    id: 'wall-push-up',
    muscles: ['chest', 'triceps', 'frontDeltoids'],
    camera: { azimuth: 104, elevation: 8 },
    props: [wallInFront],
    base: extendPose(wallLean, { arms: { ...createArmOnWall(29, 126), pole: [0.8, -1, -0.2] } }),
    keyframes: [
      { duration: 1.1, hold: 0.25 },
      { duration: 1.1, hold: 0.1, arms: { bend: 112 } },
    ],
  },
  {
    id: 'close-grip-wall-push-up',
    muscles: ['triceps', 'chest'],
    camera: { azimuth: 112, elevation: 20 },
    props: [wallInFront],
    base: extendPose(wallLean, { arms: { ...createArmOnWall(8, 122), pole: [0.35, -1, -0.1] } }),
    keyframes: [
      { duration: 1.1, hold: 0.25 },
      { duration: 1.1, hold: 0.1, arms: { bend: 108 } },
    ],
  },
  {
    id: 'single-arm-wall-push-up',
    muscles: ['left.chest', 'left.triceps', 'obliques'],
    camera: { azimuth: 122, elevation: 9 },
    props: [wallInFront],
    base: extendPose(wallLean, {
      legs: { floor: [28, 0], yaw: 8 },
      leftArm: { ...createArmOnWall(17, 123), pole: [0.5, -1, -0.2] },
      rightArm: { space: 'pelvis', target: [7, 10, -16], pole: [1, 0, -0.4], palm: [0, 0, -1] },
    }),
    keyframes: [
      { duration: 1.4, hold: 0.25 },
      { duration: 1.4, hold: 0.1, leftArm: { bend: 106 } },
    ],
  },
  {
    id: 'tabletop-push-up',
    muscles: ['chest', 'triceps'],
    camera: { azimuth: 66, elevation: 12 },
    base: extendPose(quadruped, { pelvis: { z: -24 }, arms: { floor: [25, 21], yaw: 5, pole: [0.45, -1, -0.6] } }),
    keyframes: [
      { duration: 1.1, hold: 0.25, neck: { flex: -8 } },
      {
        ...chestLowered,
        duration: 1.1,
        hold: 0.1,
        pelvis: { z: -11, pitch: near(118) },
        spine: { flex: -22 },
        neck: { flex: -22 },
        pins: { chest: { y: 14 } },
      },
    ],
  },
  {
    id: 'knee-push-up',
    muscles: ['chest', 'triceps', 'frontDeltoids'],
    camera: { azimuth: 64, elevation: 12 },
    base: extendPose(kneePlank, { arms: { floor: [25, 36] } }),
    keyframes: kneeRepetition,
    posterIndex: 0,
  },
  {
    id: 'wide-knee-push-up',
    muscles: ['chest', 'frontDeltoids'],
    camera: { azimuth: 36, elevation: 15 },
    base: extendPose(kneePlank, { arms: { floor: [43, 39], yaw: 20, pole: [1, -0.7, -0.4] } }),
    keyframes: kneeRepetition,
    posterIndex: 0,
  },
  {
    id: 'negative-push-up',
    muscles: ['chest', 'triceps', 'abdominals'],
    camera: { azimuth: 70, elevation: 11 },
    base: extendPose(highPlank, { arms: { floor: [29, 41], pole: [0.5, -0.8, -0.6] } }),
    keyframes: [
      { duration: 0.7, hold: 0.3 },
      { duration: 1.5, arms: { bend: 95 } },
      { ...chestOnFloor, duration: 1.5, hold: 0.1 },
      { ...extendPose(chestOnFloor, { legs: kneesDropped }), duration: 0.4, hold: 0.1 },
      { duration: 1.1, hold: 0.15, pelvis: kneePlank.pelvis, legs: kneesDropped },
    ],
    posterIndex: 1,
  },
  {
    id: 'cobra-push-up',
    muscles: ['triceps', 'chest', 'erectors'],
    camera: { azimuth: 68, elevation: 13 },
    base: extendPose(prone, { arms: { floor: [26, 33], yaw: 5, pole: [0.3, -0.6, -1] } }),
    keyframes: [
      { duration: 1.2, hold: 0.25 },
      { duration: 1.2, hold: 0.4, pelvis: { pitch: 66 }, spine: { flex: -42 }, pins: { hips: { y: 0 } } },
    ],
  },
  {
    id: 'push-up-to-childs-pose',
    muscles: ['chest', 'triceps', 'frontDeltoids'],
    camera: { azimuth: 72, elevation: 13 },
    base: extendPose(kneePlank, { arms: { floor: [25, 33] } }),
    keyframes: [
      { duration: 1.2, hold: 0.2 },
      { ...chestLowered, duration: 0.9 },
      { duration: 0.9 },
      {
        duration: 1.2,
        hold: 0.5,
        pelvis: { y: near(31), z: near(-74), pitch: 82 },
        spine: { flex: 30 },
        neck: { flex: -10 },
      },
    ],
    posterIndex: 3,
  },
  {
    id: 'palm-press',
    muscles: ['chest', 'frontDeltoids', 'triceps'],
    camera: { azimuth: 42, elevation: 9 },
    base: extendPose(standing, {
      arms: {
        space: 'chest',
        target: [2.6, 2, 24],
        pole: [1, -0.6, 0],
        palm: [-1, 0, 0],
        fingers: [0, 1, 0.8],
        shape: 'flat',
      },
    }),
    keyframes: [
      { duration: 1.3, hold: 0.3 },
      { duration: 1.3, hold: 0.3, arms: { space: 'chest', target: [2.6, 10, 55], fingers: [0, 0.3, 1] } },
    ],
    posterIndex: 0,
  },
  {
    id: 'standing-chest-fly',
    muscles: ['chest', 'frontDeltoids'],
    camera: { azimuth: 22, elevation: 8 },
    base: extendPose(standing, { arms: { flex: 90, bend: 90, shape: 'fist' } }),
    keyframes: [
      { duration: 1, hold: 0.2, arms: { abduct: 88, protract: -1 } },
      { duration: 1, hold: 0.4, arms: { abduct: -27, protract: 2 } },
    ],
    posterIndex: 0,
  },
  {
    id: 'prayer-pulse',
    muscles: ['chest', 'frontDeltoids'],
    camera: { azimuth: 48, elevation: 8 },
    base: extendPose(standing, { arms: { flex: 74, abduct: -28, rotate: -4, bend: 90, protract: 2, shape: 'flat' } }),
    keyframes: [{ duration: 0.5 }, { duration: 0.5, arms: { flex: 96, bend: 84 } }],
    posterIndex: 0,
  },
]
