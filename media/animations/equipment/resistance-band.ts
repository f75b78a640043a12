import { highPlank, seated, standing } from '@/media/renderer/authoring/base-poses'
import { extendPose } from '@/media/renderer/authoring/pose'
import type { Animation, ArmPose, Pose, Prop } from '@/media/renderer/authoring/types'

const bandUnderFeet: Prop = { kind: 'band', path: ['leftHand', 'leftFoot', 'rightFoot', 'rightHand'] }
const bandBetweenHands: Prop = { kind: 'band', path: ['leftHand', 'rightHand'] }

const standingWithFists = extendPose(standing, { arms: { shape: 'fist' } })

const uprightFists: ArmPose = { space: 'chest', palm: [0, 0, 1], fingers: [0, 1, 0], shape: 'fist' }

const woodChopMidpoint: Pose = {
  pelvis: { y: 86, pitch: 10 },
  arms: { space: 'chest', target: [4, 4, 53] },
}

export const animations: Animation[] = [
  {
    id: 'band-biceps-curl',
    muscles: ['biceps', 'forearms'],
    camera: { azimuth: 45, elevation: 8 },
    props: [bandUnderFeet],
    base: extendPose(standingWithFists, { arms: { flex: 6, pronate: -85 } }),
    keyframes: [
      { duration: 1.3, hold: 0.2, arms: { bend: 14 } },
      { duration: 1.3, hold: 0.3, arms: { flex: 12, bend: 132 } },
    ],
  },
  {
    id: 'band-seated-row',
    muscles: ['latissimus', 'upperBack', 'rearDeltoids', 'biceps'],
    camera: { azimuth: 104, elevation: 16 },
    props: [bandUnderFeet],
    base: extendPose(seated, {
      legs: { ankle: -5 },
      arms: { target: [17, 33, 50.5], pole: [0.25, -1, -0.8], palm: [-1, 0, 0], shape: 'fist' },
    }),
    keyframes: [
      { duration: 1.2, hold: 0.2, arms: { protract: 2 } },
      { duration: 1.2, hold: 0.45, arms: { target: [22, 34, 4], protract: -3 } },
    ],
  },
  {
    id: 'band-low-fly',
    muscles: ['chest', 'frontDeltoids', 'biceps'],
    camera: { azimuth: 24, elevation: 10 },
    props: [bandUnderFeet],
    base: extendPose(standingWithFists, { legs: { floor: [16, 0] }, arms: { bend: 20, pronate: -80 } }),
    keyframes: [
      { duration: 1.3, hold: 0.2, arms: { flex: 4, abduct: 28 } },
      { duration: 1.3, hold: 0.4, arms: { flex: 66, abduct: -9, rotate: -20 } },
    ],
  },
  {
    id: 'band-squat',
    muscles: ['quadriceps', 'glutes'],
    camera: { azimuth: 35, elevation: 9 },
    props: [bandUnderFeet],
    base: extendPose(standing, {
      legs: { floor: [22, 0], yaw: 34 },
      arms: { ...uprightFists, target: [6, 10, 23], palm: [-1, 0, 0], pole: [0.5, -1, 0.2] },
    }),
    keyframes: [
      { duration: 1.2, hold: 0.3 },
      { duration: 1.2, hold: 0.2, pelvis: { y: 48, pitch: 28 }, neck: { flex: -18 } },
    ],
  },
  {
    id: 'band-front-raise',
    muscles: ['frontDeltoids', 'sideDeltoids'],
    camera: { azimuth: 55, elevation: 8 },
    props: [bandUnderFeet],
    base: extendPose(standingWithFists, { arms: { abduct: 2, bend: 5, pronate: 85 } }),
    keyframes: [
      { duration: 1.3, hold: 0.2, arms: { flex: 12 } },
      { duration: 1.3, hold: 0.3, arms: { flex: 88 } },
    ],
  },
  {
    id: 'band-lat-pulldown',
    muscles: ['latissimus', 'upperBack', 'rearDeltoids'],
    camera: { azimuth: 152, elevation: 8 },
    props: [bandBetweenHands],
    base: extendPose(standing, { arms: { ...uprightFists, target: [29, 72, 15], pole: [0.7, -1, -0.2] } }),
    keyframes: [
      { duration: 1.3, hold: 0.2 },
      { duration: 1.3, hold: 0.4, spine: { flex: -4 }, arms: { space: 'chest', target: [47, 11, 13], protract: -2 } },
    ],
  },
  {
    id: 'band-overhead-press',
    muscles: ['frontDeltoids', 'sideDeltoids', 'triceps'],
    camera: { azimuth: 32, elevation: 8 },
    props: [bandUnderFeet],
    base: extendPose(standing, {
      legs: { floor: [15, 0] },
      arms: { ...uprightFists, target: [31, 18, 15], pole: [0.5, -1, 0.4] },
    }),
    keyframes: [
      { duration: 1.2, hold: 0.2 },
      { duration: 1.2, hold: 0.3, arms: { space: 'chest', target: [24, 74.2, 10] } },
    ],
  },
  {
    id: 'band-deadlift',
    muscles: ['glutes', 'hamstrings', 'erectors'],
    camera: { azimuth: 102, elevation: 9 },
    props: [bandUnderFeet],
    base: extendPose(standing, {
      legs: { floor: [13, 0], yaw: 2 },
      arms: { upper: [0.12, -1, 0.1], palm: [-1, 0, 0], shape: 'fist' },
    }),
    keyframes: [
      {
        duration: 1.3,
        hold: 0.2,
        pelvis: { y: 73, pitch: 62 },
        neck: { flex: -12 },
        arms: { upper: [0.12, -1, -0.05] },
      },
      { duration: 1.3, hold: 0.4 },
    ],
    posterIndex: 0,
  },
  {
    id: 'band-triceps-kickback',
    muscles: ['triceps', 'rearDeltoids'],
    camera: { azimuth: 84, elevation: 10 },
    props: [bandUnderFeet],
    base: extendPose(standingWithFists, {
      pelvis: { y: 87, pitch: 62 },
      neck: { flex: -8 },
      arms: { flex: -20, abduct: 13 },
    }),
    keyframes: [
      { duration: 1, hold: 0.2, arms: { bend: 90 } },
      { duration: 1, hold: 0.4, arms: { bend: 2 } },
    ],
  },
  {
    id: 'band-wood-chop',
    muscles: ['obliques', 'abdominals', 'frontDeltoids'],
    camera: { azimuth: 6, elevation: 8 },
    props: [{ kind: 'band', path: ['leftFoot', 'leftHand', 'rightHand'] }],
    base: extendPose(standing, {
      legs: { floor: [25, 0], yaw: 14 },
      arms: { space: 'chest', target: [4, -16, 44], palm: [-1, 0, 0], shape: 'fist' },
    }),
    keyframes: [
      { duration: 0.65, hold: 0.15, pelvis: { y: 75, pitch: 32, yaw: 22 }, spine: { twist: 26 } },
      { ...woodChopMidpoint, duration: 0.55 },
      {
        duration: 0.55,
        hold: 0.3,
        pelvis: { yaw: -24 },
        spine: { twist: -38 },
        neck: { flex: -12 },
        arms: { space: 'chest', target: [4, 50, 46] },
      },
      { ...woodChopMidpoint, duration: 0.65 },
    ],
    posterIndex: 2,
  },
  {
    id: 'band-push-up-row',
    muscles: ['chest', 'triceps', 'latissimus', 'obliques'],
    camera: { azimuth: 38, elevation: 15 },
    props: [bandBetweenHands],
    isAlternating: true,
    base: extendPose(highPlank, { legs: { floor: [22, -93] }, arms: { floor: [26, 42] } }),
    keyframes: [
      { duration: 0.7, hold: 0.1 },
      { duration: 0.8, arms: { bend: 124 } },
      { duration: 0.8, hold: 0.1 },
      {
        duration: 0.7,
        hold: 0.2,
        leftArm: { target: [26, 44, 20], pole: [0.2, -0.5, -1], palm: [-1, 0, 0], shape: 'fist', protract: -3 },
      },
    ],
    posterIndex: 3,
  },
]
