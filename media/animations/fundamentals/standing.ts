import { handsAtChest, standing } from '@/media/renderer/authoring/base-poses'
import { extendPose, near } from '@/media/renderer/authoring/pose'
import type { Animation, Pose } from '@/media/renderer/authoring/types'

const splitStance: Pose = { pelvis: { y: 79, pitch: 8 }, leftLeg: { floor: [11, -92], pitch: 48, yaw: 0 } }

const burpeeCrouch: Pose = {
  isBalanced: false,
  pelvis: { y: 43, z: -16, pitch: near(62) },
  spine: { flex: 28 },
  neck: { flex: -25 },
  legs: { pitch: 18, yaw: 18, arc: 0 },
  arms: { floor: [17, 38], bend: 0 },
}

const burpeePlank: Pose = {
  ...burpeeCrouch,
  pelvis: { y: near(42), z: near(-8), pitch: near(72) },
  spine: { flex: 0 },
  neck: { flex: -8 },
  legs: { floor: [10, -105], pitch: 75, yaw: 0, bend: 0, arc: 0 },
  hipFlex: 0,
}

export const animations: Animation[] = [
  {
    id: 'squat',
    muscles: ['quadriceps', 'glutes'],
    camera: { azimuth: 55, elevation: 9 },
    base: extendPose(standing, { legs: { floor: [18, 0], yaw: 15 } }),
    keyframes: [
      { duration: 1.2, hold: 0.3 },
      {
        duration: 1.2,
        hold: 0.2,
        pelvis: { y: 47, pitch: 36 },
        neck: { flex: -24 },
        arms: { flex: 122, abduct: 0, bend: 4, pronate: 80 },
      },
    ],
  },
  {
    id: 'reverse-lunge',
    muscles: ['quadriceps', 'glutes'],
    camera: { azimuth: 62, elevation: 9 },
    isAlternating: true,
    base: extendPose(standing, { pelvis: { x: 0 }, arms: handsAtChest }),
    keyframes: [
      { duration: 0.7, hold: 0.2 },
      { ...splitStance, duration: 0.7 },
      {
        duration: 0.6,
        hold: 0.2,
        pelvis: { y: near(52), z: -40, pitch: 6 },
        leftLeg: { floor: [11, -92], pitch: 70, yaw: 0 },
        pins: { leftKnee: { y: 4 } },
      },
      { ...splitStance, duration: 0.6 },
    ],
    posterIndex: 2,
  },
  {
    id: 'jumping-jack',
    muscles: ['sideDeltoids', 'calves', 'abductors'],
    camera: { azimuth: 15, elevation: 8 },
    base: extendPose(standing, { pelvis: { y: 92 }, legs: { pitch: 10 }, arms: { shape: 'flat' } }),
    keyframes: [
      { duration: 0.5, hop: 7, legs: { floor: [8, 0], arc: 2 } },
      {
        duration: 0.5,
        hop: 7,
        pelvis: { y: 86 },
        legs: { floor: [40, 0], yaw: 20, arc: 2 },
        arms: { abduct: 162, rotate: 80, bend: 22 },
      },
    ],
  },
  {
    id: 'burpee',
    muscles: ['quadriceps', 'glutes', 'chest', 'abdominals'],
    camera: { azimuth: 65, elevation: 10 },
    base: extendPose(standing, { legs: { floor: [17, 0], yaw: 10 } }),
    keyframes: [
      { duration: 0.35, pelvis: { y: 74, pitch: 24 }, arms: { flex: 45, bend: 20 } },
      { ...burpeeCrouch, duration: 0.5 },
      { ...burpeePlank, duration: 0.5, hop: 22, hold: 0.25 },
      { ...burpeeCrouch, duration: 0.5, hop: 22, hold: 0.1 },
      { duration: 0.35, pelvis: { y: 62, pitch: 35 }, arms: { flex: 50, bend: 20 } },
      { duration: 0.4, jump: 24, legs: { pitch: 40 }, arms: { flex: 168, shape: 'flat' } },
    ],
    posterIndex: 5,
  },
  {
    id: 'wall-sit',
    muscles: ['quadriceps', 'glutes'],
    camera: { azimuth: 58, elevation: 9 },
    props: [{ kind: 'wall', axis: 'z', position: -33 }],
    base: {
      pelvis: { y: 51, z: -21.5 },
      legs: { floor: [13, 22], yaw: 5 },
      arms: handsAtChest,
    },
    keyframes: [{ duration: 0.2, hold: 3.4 }],
  },
]
