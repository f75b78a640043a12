import { reverseLungeBottom, reverseLungeStride } from '@/media/animations/exercises/lunge-poses'
import { highPlank, hookLying, standing } from '@/media/renderer/authoring/base-poses'
import { extendPose } from '@/media/renderer/authoring/pose'
import type { Animation, ArmPose, Pose, Prop } from '@/media/renderer/authoring/types'

const dumbbellPair: Prop = { kind: 'dumbbells', hands: 'both' }
const sharedDumbbell: Prop = { kind: 'dumbbells', hands: 'shared' }

const squatStance = extendPose(standing, { legs: { floor: [21, 0], yaw: 26 } })
const squatBottom: Pose = { pelvis: { y: 43, pitch: 28 }, neck: { flex: -18 } }

const frontRack: ArmPose = {
  space: 'chest',
  target: [24, 17, 16],
  pole: [0.2, -1, 0.8],
  palm: [-1, 0, 0],
  fingers: [0, 1, 0],
  shape: 'fist',
}

export const animations: Animation[] = [
  {
    id: 'dumbbell-shoulder-press',
    muscles: ['frontDeltoids', 'sideDeltoids', 'triceps'],
    camera: { azimuth: 25, elevation: 8 },
    props: [dumbbellPair],
    base: extendPose(standing, {
      legs: { floor: [14, 0] },
      arms: { palm: [0, 0, 1], fingers: [0, 1, 0], shape: 'fist' },
    }),
    keyframes: [
      { duration: 1.2, hold: 0.2, arms: { flex: 18, abduct: 48, rotate: 62, bend: 130 } },
      { duration: 1.2, hold: 0.25, arms: { abduct: 172, rotate: 85, bend: 6 } },
    ],
    posterIndex: 0,
  },
  {
    id: 'dumbbell-lateral-raise',
    muscles: ['sideDeltoids', 'frontDeltoids'],
    camera: { azimuth: 18, elevation: 8 },
    props: [dumbbellPair],
    base: extendPose(standing, { arms: { bend: 18, shape: 'fist' } }),
    keyframes: [
      { duration: 1.3, hold: 0.2, arms: { abduct: 11 } },
      { duration: 1.3, hold: 0.3, arms: { abduct: 88, rotate: -8 } },
    ],
  },
  {
    id: 'dumbbell-bent-over-row',
    muscles: ['latissimus', 'upperBack', 'rearDeltoids', 'biceps'],
    camera: { azimuth: 98, elevation: 14 },
    props: [dumbbellPair],
    base: extendPose(standing, { pelvis: { y: 87, pitch: 60 }, neck: { flex: -8 }, arms: { shape: 'fist' } }),
    keyframes: [
      { duration: 1.1, hold: 0.2, arms: { flex: 57, abduct: 4, bend: 4, protract: 2 } },
      { duration: 1.1, hold: 0.35, arms: { flex: -32, abduct: 15, bend: 94, protract: -3 } },
    ],
  },
  {
    id: 'dumbbell-floor-press',
    muscles: ['chest', 'triceps', 'frontDeltoids'],
    camera: { azimuth: 42, elevation: 32 },
    props: [dumbbellPair],
    base: extendPose(hookLying, {
      arms: {
        space: 'chest',
        target: [41, -1, 21],
        pole: [0.8, -0.6, -0.6],
        palm: [-0.3, -1, 0],
        fingers: [0, 0, 1],
        shape: 'fist',
      },
    }),
    keyframes: [
      { duration: 1.2, hold: 0.25 },
      { duration: 1.2, hold: 0.25, arms: { space: 'chest', target: [18, 11, 58.7] } },
    ],
  },
  {
    id: 'dumbbell-goblet-squat',
    muscles: ['quadriceps', 'glutes'],
    camera: { azimuth: 42, elevation: 9 },
    props: [sharedDumbbell],
    base: extendPose(squatStance, {
      arms: {
        space: 'chest',
        target: [6, 3, 20],
        pole: [0.05, -1, 0.2],
        palm: [-1, 0, 0],
        fingers: [-0.2, 0.25, 1],
        shape: 'fist',
      },
    }),
    keyframes: [
      { duration: 1.3, hold: 0.3 },
      { ...squatBottom, duration: 1.3, hold: 0.25, pelvis: { y: 39, pitch: 30 } },
    ],
  },
  {
    id: 'dumbbell-romanian-deadlift',
    muscles: ['hamstrings', 'glutes', 'erectors'],
    camera: { azimuth: 105, elevation: 9 },
    props: [dumbbellPair],
    base: extendPose(standing, { arms: { upper: [0, -1, 0.28], palm: [0, 0, -1], shape: 'fist' } }),
    keyframes: [
      { duration: 1.5, hold: 0.3 },
      {
        duration: 1.5,
        hold: 0.2,
        pelvis: { y: 87, pitch: 78 },
        neck: { flex: -10 },
        arms: { upper: [0, -1, -0.2] },
      },
    ],
  },
  {
    id: 'dumbbell-triceps-extension',
    muscles: ['triceps'],
    camera: { azimuth: 72, elevation: 8 },
    props: [sharedDumbbell],
    base: extendPose(standing, { neck: { flex: 6 }, arms: { flex: 172, shape: 'fist' } }),
    keyframes: [
      { duration: 1.3, hold: 0.25, arms: { abduct: -11, rotate: -12, bend: 8 } },
      { duration: 1.3, hold: 0.15, arms: { abduct: -2, rotate: -20, bend: 112 } },
    ],
  },
  {
    id: 'dumbbell-floor-fly',
    muscles: ['chest', 'frontDeltoids'],
    camera: { azimuth: 150, elevation: 32 },
    props: [dumbbellPair],
    base: extendPose(hookLying, { arms: { flex: 86, rotate: -90, bend: 22, pronate: -90, shape: 'fist' } }),
    keyframes: [
      { duration: 1.5, hold: 0.25, arms: { abduct: 4 } },
      { duration: 1.5, hold: 0.15, arms: { abduct: 94 } },
    ],
  },
  {
    id: 'dumbbell-reverse-lunge',
    muscles: ['quadriceps', 'glutes'],
    camera: { azimuth: 56, elevation: 9 },
    props: [dumbbellPair],
    isAlternating: true,
    base: extendPose(standing, { pelvis: { x: 0 }, arms: { flex: 4, abduct: 11, bend: 4, shape: 'fist' } }),
    keyframes: [
      { duration: 0.7, hold: 0.2 },
      { ...reverseLungeStride, duration: 0.7 },
      { ...reverseLungeBottom, duration: 0.7, hold: 0.2 },
      { ...reverseLungeStride, duration: 0.7 },
    ],
    posterIndex: 2,
  },
  {
    id: 'dumbbell-thruster',
    muscles: ['quadriceps', 'glutes', 'frontDeltoids', 'triceps'],
    camera: { azimuth: 45, elevation: 8 },
    props: [dumbbellPair],
    base: extendPose(squatStance, { arms: frontRack }),
    keyframes: [
      { duration: 0.7, pelvis: { y: 91, pitch: 3 } },
      { ...squatBottom, duration: 0.8, hold: 0.1 },
      { duration: 0.55, pelvis: { y: 87, pitch: 6 } },
      { duration: 0.5, hold: 0.3, arms: { space: 'chest', target: [21, 75.4, 3] } },
    ],
    posterIndex: 1,
  },
  {
    id: 'dumbbell-renegade-row',
    muscles: ['latissimus', 'upperBack', 'obliques', 'biceps'],
    camera: { azimuth: 58, elevation: 18 },
    props: [dumbbellPair],
    isAlternating: true,
    base: extendPose(highPlank, {
      legs: { floor: [26, -87], pitch: 70 },
      arms: {
        target: [22, 13.4, 48],
        pole: [0.2, -0.5, -1],
        palm: [-1, 0, 0],
        fingers: [0, -1, 0],
        shape: 'fist',
        bend: 0,
      },
    }),
    keyframes: [
      { duration: 0.9, hold: 0.2 },
      { duration: 0.9, hold: 0.25, leftArm: { target: [26, 53, 25], bend: undefined, protract: -3 } },
    ],
  },
]
