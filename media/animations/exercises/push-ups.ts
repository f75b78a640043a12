import { chestLowered, chestOnFloor, handOnOppositeShoulder, rowingArm } from '@/media/animations/exercises/push-poses'
import { highPlank } from '@/media/renderer/authoring/base-poses'
import { extendPose, near } from '@/media/renderer/authoring/pose'
import type { Animation, ArmPose, Keyframe, Pose } from '@/media/renderer/authoring/types'
import { HAND } from '@/media/renderer/dimensions'

const pushUpPlank = extendPose(highPlank, { arms: { floor: [27, 42] } })
const wideStancePlank = extendPose(highPlank, { arms: { floor: [24, 44] }, legs: { floor: [20, -95] } })

/** Leaves room for the forearms when the chest is on the floor. */
const floorPressPlank = extendPose(highPlank, { arms: { floor: [30, 41], pole: [0.5, -0.8, -0.6] } })

const repetition: Keyframe[] = [
  { duration: 1.1, hold: 0.25 },
  { ...chestLowered, duration: 1.1, hold: 0.1 },
]

/** The push-up that precedes the second movement of a combination. */
const leadingRepetition: Keyframe[] = [
  { duration: 0.7, hold: 0.1 },
  { ...chestLowered, duration: 0.75 },
  { duration: 0.75 },
]

const handsReleased = extendPose(chestOnFloor, { arms: { lift: 10, protract: -3 } })

const handsBesideHead = extendPose(chestOnFloor, {
  arms: { floor: [42, 68], lift: 10, pole: [0.8, -0.8, -0.4], bend: undefined },
})

/** A target in place of a planted hand, so that the wrists travel in straight lines to the clap. */
const palmOnFloor: ArmPose = {
  target: [27, HAND.plantedWristHeight, 42],
  palm: [0, -1, 0],
  fingers: [0.1, 0, 1],
  shape: 'flat',
  bend: 0,
}

const hipsHigh: Pose = { pelvis: { y: near(80), z: near(-30), pitch: 133 }, neck: { flex: 0 }, legs: { pitch: 38 } }

const diveEntry: Pose = {
  pelvis: { y: near(58), z: near(-10), pitch: near(130) },
  hipFlex: 54,
  spine: { flex: -18 },
  neck: { flex: -30 },
  arms: { bend: undefined },
  legs: { pitch: 66 },
  pins: { chest: { y: 15 } },
}

const diveBottom = extendPose(chestLowered, {
  pelvis: { y: near(28), z: near(4), pitch: 108 },
  spine: { flex: -22 },
  neck: { flex: -22 },
})

export const animations: Animation[] = [
  {
    id: 'wide-push-up',
    muscles: ['chest', 'frontDeltoids'],
    camera: { azimuth: 28, elevation: 14 },
    base: extendPose(highPlank, { arms: { floor: [44, 46], yaw: 20, pole: [1, -0.7, -0.4] } }),
    keyframes: repetition,
  },
  {
    id: 'hand-release-push-up',
    muscles: ['chest', 'triceps', 'upperBack'],
    camera: { azimuth: 58, elevation: 13 },
    base: floorPressPlank,
    keyframes: [
      { duration: 1.1, hold: 0.25 },
      { ...chestOnFloor, duration: 1.1, hold: 0.1 },
      { ...handsReleased, duration: 0.35, hold: 0.3 },
      { ...chestOnFloor, duration: 0.35, hold: 0.1 },
    ],
    posterIndex: 2,
  },
  {
    id: 'staggered-push-up',
    muscles: ['chest', 'triceps', 'frontDeltoids'],
    camera: { azimuth: 72, elevation: 16 },
    base: extendPose(highPlank, {
      legs: { floor: [13, -95] },
      leftArm: { floor: [25, 33], pole: [0.3, -1, -0.5] },
      rightArm: { floor: [28, 68], pole: [1, -0.7, 0] },
    }),
    keyframes: repetition,
    posterIndex: 0,
  },
  {
    id: 't-push-up',
    muscles: ['chest', 'frontDeltoids', 'triceps', 'obliques'],
    camera: { azimuth: 42, elevation: 12 },
    isAlternating: true,
    base: extendPose(wideStancePlank, { legs: { floor: [14, -95] } }),
    keyframes: [
      ...leadingRepetition,
      {
        duration: 0.8,
        hold: 0.35,
        pelvis: { x: near(-18), twist: 85, yaw: near(-8) },
        neck: { flex: 0 },
        rightLeg: { floor: [20, -95], roll: 72, arc: 0 },
        leftLeg: { floor: [8, -95], roll: -72, arc: 0 },
        leftArm: { upper: [0, 1, 0], palm: [1, 0, 0], shape: 'flat' },
      },
    ],
    posterIndex: 3,
  },
  {
    id: 'shoulder-tap-push-up',
    muscles: ['chest', 'triceps', 'abdominals'],
    camera: { azimuth: 35, elevation: 9 },
    isAlternating: true,
    base: wideStancePlank,
    keyframes: [...leadingRepetition, { duration: 0.55, hold: 0.15, leftArm: handOnOppositeShoulder }],
    posterIndex: 3,
  },
  {
    id: 'push-up-to-down-dog',
    muscles: ['chest', 'frontDeltoids', 'triceps'],
    camera: { azimuth: 75, elevation: 11 },
    base: extendPose(pushUpPlank, { arms: { floor: [25, 42] } }),
    keyframes: [
      { duration: 1.1, hold: 0.2 },
      { ...chestLowered, duration: 0.9 },
      { duration: 0.9 },
      { ...hipsHigh, duration: 1.1, hold: 0.5 },
    ],
    posterIndex: 3,
  },
  {
    id: 'single-leg-push-up',
    muscles: ['chest', 'triceps', 'left.glutes'],
    camera: { azimuth: 72, elevation: 13 },
    base: extendPose(pushUpPlank, { leftLeg: { upper: [0, 0.02, -1], ankle: 20 } }),
    keyframes: [
      { duration: 1.1, hold: 0.25 },
      { ...chestLowered, duration: 1.1, hold: 0.1, leftLeg: { upper: [0, 0.2, -1] } },
    ],
    posterIndex: 0,
  },
  {
    id: 'diamond-push-up',
    muscles: ['triceps', 'chest'],
    camera: { azimuth: 32, elevation: 14 },
    base: extendPose(highPlank, { arms: { floor: [9, 38], yaw: -28, pole: [0.55, -1, -0.5] } }),
    keyframes: [
      { duration: 1.1, hold: 0.3 },
      { ...chestLowered, duration: 1.1, hold: 0.1, pins: { chest: { y: 11 } } },
    ],
    posterIndex: 0,
  },
  {
    id: 'archer-push-up',
    muscles: ['chest', 'triceps', 'frontDeltoids'],
    camera: { azimuth: 14, elevation: 18 },
    isAlternating: true,
    base: extendPose(highPlank, {
      arms: { floor: [54, 47], yaw: 65, pole: [0.4, -1, -0.6] },
      legs: { floor: [11, -95] },
    }),
    keyframes: [
      { duration: 1.1, hold: 0.15 },
      {
        duration: 1.1,
        hold: 0.15,
        pelvis: { x: near(11), yaw: near(7) },
        leftArm: { bend: undefined },
        pins: chestLowered.pins,
      },
    ],
    posterIndex: 1,
  },
  {
    id: 'spider-man-push-up',
    muscles: ['chest', 'triceps', 'obliques'],
    camera: { azimuth: 26, elevation: 34 },
    isAlternating: true,
    base: pushUpPlank,
    keyframes: [
      { duration: 1.1, hold: 0.2 },
      {
        ...chestLowered,
        duration: 1.1,
        hold: 0.15,
        leftLeg: { floor: [45, -26], lift: 7, arc: 2, roll: -75, pole: [1, 0.6, 0], bend: undefined },
        pins: { chest: { y: 11 } },
      },
    ],
    posterIndex: 1,
  },
  {
    id: 'clap-push-up',
    muscles: ['chest', 'triceps', 'frontDeltoids'],
    camera: { azimuth: 42, elevation: 10 },
    base: extendPose(highPlank, { arms: palmOnFloor }),
    keyframes: [
      { ...chestLowered, duration: 0.6, hold: 0.25 },
      { duration: 0.3, arms: { bend: 10 } },
      {
        duration: 0.23,
        arms: { target: [2.7, 28, 52], palm: [-1, 0, 0], fingers: [0, -0.7, 1], bend: undefined },
        pins: { chest: { y: 56 } },
      },
      { duration: 0.27, arms: { bend: 45 } },
    ],
    posterIndex: 2,
  },
  {
    id: 'pseudo-planche-push-up',
    muscles: ['frontDeltoids', 'chest', 'biceps'],
    camera: { azimuth: 80, elevation: 11 },
    base: extendPose(highPlank, { arms: { floor: [25, 25], yaw: 85, pole: [0.2, -0.5, -1] }, legs: { pitch: 85 } }),
    keyframes: [
      { duration: 1.2, hold: 0.35, arms: { protract: 2 } },
      { ...chestLowered, duration: 1.2, hold: 0.1 },
    ],
    posterIndex: 0,
  },
  {
    id: 'dive-bomber-push-up',
    muscles: ['frontDeltoids', 'chest', 'triceps'],
    camera: { azimuth: 70, elevation: 11 },
    base: extendPose(highPlank, { arms: { floor: [28, 39], pole: [0.6, -1, -0.3] }, legs: { floor: [24, -95] } }),
    keyframes: [
      { ...hipsHigh, duration: 0.8, hold: 0.3 },
      { ...diveEntry, duration: 0.8 },
      { ...diveBottom, duration: 0.5 },
      {
        duration: 0.8,
        hold: 0.3,
        pelvis: { y: near(22), z: near(5), pitch: 70 },
        spine: { flex: -45 },
        neck: { flex: -15 },
      },
      { ...diveBottom, duration: 0.8 },
      { ...diveEntry, duration: 0.5 },
    ],
    posterIndex: 1,
  },
  {
    id: 'push-up-to-row',
    muscles: ['chest', 'triceps', 'latissimus', 'upperBack'],
    camera: { azimuth: 52, elevation: 18 },
    base: wideStancePlank,
    keyframes: [
      ...leadingRepetition,
      { duration: 0.7, hold: 0.2, leftArm: rowingArm },
      { duration: 0.7, hold: 0.1 },
      { duration: 0.7, hold: 0.2, rightArm: rowingArm },
    ],
    posterIndex: 3,
  },
  {
    id: 'push-up-to-superman',
    muscles: ['chest', 'triceps', 'erectors', 'glutes'],
    camera: { azimuth: 68, elevation: 17 },
    base: floorPressPlank,
    keyframes: [
      { duration: 1.1, hold: 0.25 },
      { ...chestOnFloor, duration: 1.1, hold: 0.1 },
      { ...handsBesideHead, duration: 0.5 },
      {
        duration: 0.6,
        hold: 0.5,
        pelvis: { y: near(10), z: 6, pitch: 92 },
        spine: { flex: -26 },
        arms: { floor: [27, 110.5], lift: 33, pole: [1, -0.3, -0.2], bend: undefined },
        legs: { upper: [0.04, 0.26, -1], ankle: 45 },
        pins: { hips: { y: 0 } },
      },
      { ...handsBesideHead, duration: 0.6 },
      { ...chestOnFloor, duration: 0.5, hold: 0.1 },
    ],
    posterIndex: 3,
  },
]
