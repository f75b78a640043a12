import { fingertipsAtTemples, supineWithWideArms } from '@/media/animations/floor-poses'
import { handsBehindHead, hookLying, seated, standing, supine } from '@/media/renderer/authoring/base-poses'
import { extendPose, near } from '@/media/renderer/authoring/pose'
import type { Animation, ArmPose, Pose } from '@/media/renderer/authoring/types'

/** Lifts the shoulder blades of a supine pose, with the lower back on the floor. */
const curlUp: Pose = { pelvis: { pitch: -96 }, spine: { flex: 42 }, neck: { flex: 10 }, pins: { hips: { y: 0 } } }

const kneesOverHips: Pose = extendPose(supine, { legs: { flex: 89, bend: 90, ankle: 15 } })

const joinedHands: ArmPose = { space: 'chest', target: [3.5, -4, 32], palm: [-1, 0, 0], shape: 'fist' }

const sitUpCurl: Pose = { ...curlUp, pelvis: { pitch: -84 }, spine: { flex: 50 } }

/** Both feet are flat between the two pivots, and the arms stay long. */
const woodChopCenter: Pose = { pelvis: { y: 85, pitch: 12 }, arms: { space: 'chest', target: [3.5, 18, 52] } }

export const animations: Animation[] = [
  {
    id: 'crunch',
    muscles: ['abdominals', 'obliques'],
    camera: { azimuth: 74, elevation: 20 },
    base: extendPose(hookLying, { arms: fingertipsAtTemples }),
    keyframes: [
      { duration: 0.9, hold: 0.2 },
      { ...curlUp, duration: 0.9, hold: 0.3 },
    ],
  },
  {
    id: 'reverse-crunch',
    muscles: ['abdominals', 'hipFlexors'],
    camera: { azimuth: 84, elevation: 16 },
    base: extendPose(kneesOverHips, {
      pelvis: { z: near(0) },
      pins: { chest: { y: 0, z: -44 }, head: { y: 0 } },
    }),
    keyframes: [
      { duration: 1.2, hold: 0.2, pins: { hips: { y: 0 }, chest: { y: 0, z: -44 }, head: { y: 0 } } },
      {
        duration: 1.2,
        hold: 0.2,
        pelvis: { y: near(28), z: near(-8), pitch: -142 },
        spine: { flex: 52 },
        neck: { flex: near(10) },
        legs: { flex: 92, bend: 100 },
      },
    ],
  },
  {
    id: 'dead-bug',
    muscles: ['abdominals', 'hipFlexors'],
    camera: { azimuth: 76, elevation: 20 },
    isAlternating: true,
    base: extendPose(kneesOverHips, { arms: { flex: 90, shape: 'flat' } }),
    keyframes: [
      { duration: 1.1, hold: 0.1 },
      { duration: 1.1, hold: 0.3, rightArm: { flex: 170 }, leftLeg: { flex: 10, bend: 2 } },
    ],
  },
  {
    id: 'heel-touch',
    muscles: ['obliques', 'abdominals'],
    camera: { azimuth: 68, elevation: 36 },
    isAlternating: true,
    base: extendPose(hookLying, { ...curlUp, legs: { floor: [15, 38] } }),
    keyframes: [
      {
        duration: 0.8,
        hold: 0.15,
        spine: { flex: 36, sideBend: 32 },
        leftArm: { upper: [-0.2, -0.27, 1], palm: [-1, 0, 0], fingers: [-0.3, -0.27, 1] },
        rightArm: { upper: [0.36, -0.22, 1], palm: [-1, 0, 0], fingers: [0.36, -0.22, 1] },
      },
    ],
  },
  {
    id: 'lying-toe-tap',
    muscles: ['abdominals', 'hipFlexors'],
    camera: { azimuth: 78, elevation: 16 },
    isAlternating: true,
    base: kneesOverHips,
    keyframes: [
      { duration: 0.8, hold: 0.1 },
      { duration: 0.8, hold: 0.1, leftLeg: { flex: 47, ankle: 58 } },
    ],
  },
  {
    id: 'cross-body-crunch',
    muscles: ['obliques', 'abdominals'],
    camera: { azimuth: 66, elevation: 28 },
    isAlternating: true,
    base: extendPose(hookLying, { arms: fingertipsAtTemples }),
    keyframes: [
      { duration: 0.8, hold: 0.15 },
      { ...curlUp, duration: 0.8, hold: 0.25, pelvis: { pitch: -92 }, spine: { flex: 52, twist: 40 } },
    ],
  },
  {
    id: 'standing-side-crunch',
    muscles: ['obliques', 'hipFlexors'],
    camera: { azimuth: 8, elevation: 8 },
    isAlternating: true,
    base: extendPose(standing, { legs: { floor: [20, 0], yaw: 18 }, arms: handsBehindHead }),
    keyframes: [
      { duration: 0.7, hold: 0.1 },
      {
        duration: 0.7,
        hold: 0.15,
        pelvis: { sideBend: -6 },
        spine: { sideBend: 46 },
        leftLeg: { upper: [0.8, 0.55, 0.35], lower: [-0.1, -1, -0.1], ankle: 25 },
        leftArm: { pole: [1, -0.5, 0.45] },
      },
    ],
  },
  {
    id: 'standing-wood-chop',
    muscles: ['obliques', 'abdominals', 'frontDeltoids'],
    camera: { azimuth: 8, elevation: 8 },
    base: extendPose(standing, { legs: { floor: [26, 0], yaw: 12, arc: 0 }, arms: joinedHands }),
    keyframes: [
      {
        duration: 0.55,
        hold: 0.2,
        pelvis: { x: -5, y: 90, yaw: -26 },
        spine: { twist: -32, flex: -4 },
        neck: { flex: -14 },
        leftLeg: { floor: [35.5, 1.5], yaw: -30, pitch: 34 },
        arms: { space: 'chest', target: [3.5, 58, 35] },
      },
      { ...woodChopCenter, duration: 0.55 },
      {
        duration: 0.55,
        hold: 0.15,
        pelvis: { x: 4, y: 72, pitch: 30, yaw: 26 },
        spine: { twist: 28, flex: 10 },
        rightLeg: { floor: [35.5, 1.5], yaw: -30, pitch: 34 },
        arms: { space: 'chest', target: [3.5, -20, 40] },
      },
      { ...woodChopCenter, duration: 0.55 },
    ],
    posterIndex: 0,
  },
  {
    id: 'sit-up',
    muscles: ['abdominals', 'obliques', 'hipFlexors'],
    camera: { azimuth: 76, elevation: 16 },
    base: extendPose(hookLying, {
      legs: { floor: [11, 56] },
      leftArm: {
        space: 'chest',
        target: [-2, 9, 18],
        pole: [0.6, -1, 0.5],
        palm: [0, 0, -1],
        fingers: [-1, 0.6, -0.4],
      },
      rightArm: {
        space: 'chest',
        target: [-2, 8, 23],
        pole: [0.6, -1, 0.6],
        palm: [0, 0, -1],
        fingers: [-1, 0.6, -0.7],
      },
    }),
    keyframes: [
      { duration: 0.65, hold: 0.2 },
      { ...sitUpCurl, duration: 0.65 },
      { ...curlUp, duration: 0.65, hold: 0.2, pelvis: { pitch: -28 }, spine: { flex: 32 } },
      { ...sitUpCurl, duration: 0.65 },
    ],
  },
  {
    id: 'lying-leg-raise',
    muscles: ['abdominals', 'hipFlexors'],
    camera: { azimuth: 78, elevation: 18 },
    base: supine,
    keyframes: [
      { duration: 1.4, hold: 0.15, legs: { flex: 12, ankle: 25 } },
      { duration: 1.4, hold: 0.2, legs: { flex: 88, ankle: 25 } },
    ],
  },
  {
    id: 'flutter-kick',
    muscles: ['abdominals', 'hipFlexors'],
    camera: { azimuth: 78, elevation: 18 },
    isAlternating: true,
    base: supine,
    keyframes: [{ duration: 0.33, leftLeg: { flex: 10, ankle: 40 }, rightLeg: { flex: 28, ankle: 40 } }],
  },
  {
    id: 'russian-twist',
    muscles: ['obliques', 'abdominals'],
    camera: { azimuth: 56, elevation: 20 },
    isAlternating: true,
    base: extendPose(seated, {
      pelvis: { pitch: -42 },
      neck: { flex: 16 },
      legs: { upper: [0, 0.7, 0.72], lower: [0, -0.3, 1], ankle: 20 },
      arms: joinedHands,
    }),
    keyframes: [{ duration: 0.8, hold: 0.1, spine: { flex: 8, twist: 60 } }],
  },
  {
    id: 'toe-touch-crunch',
    muscles: ['abdominals', 'obliques'],
    camera: { azimuth: 86, elevation: 16 },
    base: {
      ...supine,
      legs: { upper: [0, 1, -0.04] },
      arms: { upper: [-0.05, 1, 0.15], palm: [0, 0, 1], shape: 'flat' },
    },
    keyframes: [
      { duration: 0.9, hold: 0.15 },
      {
        ...curlUp,
        duration: 0.9,
        hold: 0.25,
        pelvis: { pitch: -92 },
        spine: { flex: 58 },
        neck: { flex: 0 },
        arms: { upper: [-0.1, 1, 0.2] },
      },
    ],
  },
  {
    id: 'seated-knee-tuck',
    muscles: ['abdominals', 'hipFlexors'],
    camera: { azimuth: 74, elevation: 14 },
    base: extendPose(seated, { arms: { floor: [25, -30], yaw: 10, pole: [0.2, -0.3, -1] } }),
    keyframes: [
      {
        duration: 1,
        hold: 0.15,
        pelvis: { pitch: -54 },
        spine: { flex: 14 },
        neck: { flex: 20 },
        legs: { flex: 52, bend: 4, ankle: 25 },
      },
      {
        duration: 1,
        hold: 0.2,
        pelvis: { pitch: -42 },
        spine: { flex: 20 },
        neck: { flex: 10 },
        legs: { flex: 128, bend: 115, ankle: 25 },
      },
    ],
  },
  {
    id: 'boat-hold',
    muscles: ['abdominals', 'hipFlexors'],
    camera: { azimuth: 76, elevation: 12 },
    base: extendPose(seated, {
      pelvis: { pitch: -36 },
      neck: { flex: 18 },
      legs: { upper: [0, 0.8, 0.6], lower: [0, 0, 1], ankle: 30 },
      arms: { upper: [0.04, -0.04, 1], palm: [-1, 0, 0], shape: 'flat' },
    }),
    keyframes: [{ duration: 0.2, hold: 3.4 }],
  },
  {
    id: 'v-up',
    muscles: ['abdominals', 'hipFlexors'],
    camera: { azimuth: 80, elevation: 14 },
    base: extendPose(supine, { arms: { flex: 176, pronate: 80, shape: 'flat' }, legs: { flex: 0, ankle: 30 } }),
    keyframes: [
      { duration: 1, hold: 0.2 },
      {
        ...curlUp,
        duration: 1,
        hold: 0.15,
        pelvis: { pitch: -52 },
        spine: { flex: 24 },
        arms: { flex: 92, abduct: -4 },
        legs: { flex: 102 },
      },
    ],
  },
  {
    id: 'hollow-hold',
    muscles: ['abdominals', 'hipFlexors'],
    camera: { azimuth: 82, elevation: 14 },
    base: extendPose(supine, {
      ...curlUp,
      pelvis: { pitch: -99 },
      spine: { flex: 36 },
      arms: { flex: 176, shape: 'flat' },
      legs: { flex: 8, abduct: -1, ankle: 45 },
    }),
    keyframes: [{ duration: 0.2, hold: 3.4 }],
  },
  {
    id: 'windshield-wiper',
    muscles: ['obliques', 'abdominals'],
    camera: { azimuth: 168, elevation: 32 },
    isAlternating: true,
    base: extendPose(supineWithWideArms, { legs: { flex: 86, abduct: -2, ankle: 20 } }),
    keyframes: [{ duration: 2, hold: 0.2, pelvis: { twist: 58 }, spine: { twist: -58 } }],
  },
  {
    id: 'l-sit',
    muscles: ['abdominals', 'hipFlexors', 'triceps'],
    camera: { azimuth: 78, elevation: 6 },
    base: extendPose(seated, { arms: { floor: [23, 8], yaw: 10, pole: [0.2, 0, -1] } }),
    keyframes: [
      { duration: 0.8, hold: 0.3, spine: { flex: 12 } },
      {
        duration: 0.8,
        hold: 3,
        pelvis: { y: 17.5, z: -2, pitch: -14 },
        spine: { flex: 46 },
        neck: { flex: -24 },
        pins: {},
        arms: { shrug: -3, bend: 0 },
        legs: { upper: [0, 0.07, 1], ankle: 40 },
      },
    ],
  },
]
