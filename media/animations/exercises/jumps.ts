import { createBounce, onToes } from '@/media/animations/exercises/bounce-keyframes'
import { burpeeDrop, burpeeJump, burpeePlank, burpeeStance } from '@/media/animations/exercises/burpee-poses'
import { handsAtChest, highPlank, standing } from '@/media/renderer/authoring/base-poses'
import { extendPose, near } from '@/media/renderer/authoring/pose'
import type { Animation, Pose } from '@/media/renderer/authoring/types'

const squatJackContact: Pose = { pelvis: { y: 84, z: -2, pitch: 10 }, legs: { floor: [32, 0], yaw: 26, pitch: 15 } }
const singleLegKneeUp: Pose = {
  pelvis: { y: 85, pitch: 10 },
  leftLeg: { flex: 55, bend: 95, ankle: 20 },
  arms: { flex: 10, bend: 70 },
}

const BROAD_JUMP_START_Z = -60
const BROAD_JUMP_LANDING_Z = 60

export const animations: Animation[] = [
  {
    id: 'seal-jack',
    muscles: ['chest', 'rearDeltoids', 'calves', 'abductors'],
    camera: { azimuth: 26, elevation: 12 },
    base: extendPose(onToes, { arms: { flex: 86, bend: 4, shape: 'flat' } }),
    keyframes: [
      ...createBounce({ arms: { abduct: -2 } }, 97, 6, { abduct: -13 }),
      ...createBounce({ legs: { floor: [36, 0], yaw: 18 }, arms: { abduct: 78 } }, 92, 7, { abduct: 90 }),
    ],
    posterIndex: 4,
  },
  {
    id: 'invisible-jump-rope',
    muscles: ['calves', 'forearms'],
    camera: { azimuth: 36, elevation: 8 },
    base: extendPose(onToes, { arms: { flex: -6, abduct: 12, rotate: 42, pronate: -40, shape: 'fist' } }),
    keyframes: [
      { duration: 0.27, hop: 7, pelvis: { y: 98 }, arms: { rotate: 54, bend: 74, wrist: -20 } },
      { duration: 0.13, pelvis: { y: 91 }, legs: { pitch: 14 }, arms: { bend: 84, yaw: 20 } },
      { duration: 0.13, pelvis: { y: 98 }, arms: { rotate: 36, bend: 64, wrist: 20, yaw: -20 } },
    ],
    posterIndex: 0,
  },
  {
    id: 'scissor-jack',
    muscles: ['calves', 'quadriceps', 'frontDeltoids'],
    camera: { azimuth: 64, elevation: 8 },
    isAlternating: true,
    base: extendPose(onToes, { pelvis: { pitch: 4 }, arms: { bend: 12, shape: 'flat' } }),
    keyframes: createBounce(
      {
        leftLeg: { floor: [10, 20] },
        rightLeg: { floor: [10, -28] },
        leftArm: { flex: -35 },
        rightArm: { flex: 85 },
      },
      92,
      6,
    ),
    posterIndex: 1,
  },
  {
    id: 'ski-hop',
    muscles: ['quadriceps', 'calves', 'glutes'],
    camera: { azimuth: 24, elevation: 8 },
    isAlternating: true,
    base: extendPose(onToes, { neck: { flex: -12 }, arms: { flex: 15, abduct: 12, bend: 85, shape: 'fist' } }),
    keyframes: createBounce(
      { pelvis: { x: 15, z: -6, pitch: 20, sideBend: -4 }, leftLeg: { floor: [30, 0] }, rightLeg: { floor: [-15, 0] } },
      89,
      10,
    ),
    posterIndex: 1,
  },
  {
    id: 'twist-jump',
    muscles: ['obliques', 'calves'],
    camera: { azimuth: 10, elevation: 10 },
    isAlternating: true,
    base: extendPose(onToes, { arms: { flex: 80, abduct: 52, rotate: -65, bend: 105, shape: 'fist' } }),
    keyframes: createBounce(
      {
        pelvis: { x: 1, yaw: 42 },
        spine: { twist: -42 },
        leftLeg: { floor: [3, -4], yaw: 50 },
        rightLeg: { floor: [9, 7], yaw: -46 },
      },
      95,
      8,
    ),
    posterIndex: 1,
  },
  {
    id: 'jump-squat',
    muscles: ['quadriceps', 'glutes', 'calves'],
    camera: { azimuth: 55, elevation: 8 },
    base: extendPose(standing, { legs: { floor: [18, 0], yaw: 15 } }),
    keyframes: [
      {
        duration: 0.6,
        hold: 0.15,
        pelvis: { y: 53, pitch: 38 },
        neck: { flex: -24 },
        arms: { flex: -30, abduct: 12 },
      },
      { duration: 0.5, jump: 32, pelvis: { z: 3 }, legs: { pitch: 42 }, arms: { flex: 155, shape: 'flat' } },
    ],
  },
  {
    id: 'squat-jack',
    muscles: ['quadriceps', 'glutes', 'abductors'],
    camera: { azimuth: 22, elevation: 8 },
    base: extendPose(onToes, { arms: handsAtChest }),
    keyframes: [
      ...createBounce({}, 96, 7),
      { ...squatJackContact, duration: 0.3, hop: 8 },
      {
        duration: 0.33,
        pelvis: { y: 55, z: -16, pitch: 26 },
        neck: { flex: -18 },
        legs: { ...squatJackContact.legs, pitch: 0 },
      },
      { ...squatJackContact, duration: 0.33 },
    ],
    posterIndex: 4,
  },
  {
    id: 'skater-jump',
    muscles: ['glutes', 'quadriceps', 'abductors'],
    camera: { azimuth: 18, elevation: 9 },
    isAlternating: true,
    base: {
      pelvis: { z: -6, pitch: 22 },
      neck: { flex: -20 },
      leftLeg: { floor: [56, 0], yaw: 8 },
      rightLeg: { flex: 14, bend: 70, ankle: 25 },
      arms: { flex: 25, abduct: 15, bend: 35 },
    },
    keyframes: [
      { duration: 0.33, hop: 13, pelvis: { x: 34, y: 87 }, leftLeg: { pitch: 10 }, rightLeg: { abduct: 8 } },
      {
        duration: 0.3,
        hold: 0.2,
        pelvis: { x: 48, y: 71, z: -15, pitch: 42, yaw: 10 },
        spine: { twist: 14 },
        rightLeg: { flex: 4, abduct: -36, bend: 52 },
        leftArm: { flex: -30, abduct: 35, bend: 20 },
        rightArm: { flex: 62, abduct: -22, rotate: -35, bend: 45 },
      },
      {
        duration: 0.3,
        pelvis: { x: 20, y: 85 },
        leftLeg: { pitch: 20 },
        rightLeg: { flex: 48, abduct: 18, bend: 92 },
      },
    ],
    posterIndex: 1,
  },
  {
    id: 'plank-jack',
    muscles: ['abdominals', 'frontDeltoids', 'abductors'],
    camera: { azimuth: 142, elevation: 24 },
    base: extendPose(highPlank, { legs: { arc: 0 } }),
    keyframes: [
      { duration: 0.33, hold: 0.1, hop: 6, legs: { floor: [7, -95] } },
      { duration: 0.33, hold: 0.1, hop: 6, legs: { floor: [42, -89], yaw: -6 } },
    ],
  },
  {
    id: 'push-up-burpee',
    muscles: ['quadriceps', 'chest', 'triceps', 'abdominals'],
    camera: { azimuth: 58, elevation: 10 },
    base: extendPose(burpeeStance, { legs: { arc: 0 } }),
    keyframes: [
      ...burpeeDrop,
      { ...burpeePlank, duration: 0.5, hop: 22, hold: 0.1 },
      { ...extendPose(burpeePlank, { arms: { bend: 124 } }), duration: 0.65, hold: 0.07 },
      { ...burpeePlank, duration: 0.65, hold: 0.1 },
      ...burpeeJump,
    ],
    posterIndex: 3,
  },
  {
    id: 'jump-lunge',
    muscles: ['quadriceps', 'glutes', 'calves'],
    camera: { azimuth: 66, elevation: 8 },
    isAlternating: true,
    base: { legs: { floor: [11, -4], pitch: 35, arc: 0 }, arms: { flex: 5, abduct: 10, bend: 85, shape: 'fist' } },
    keyframes: [
      {
        duration: 0.53,
        hold: 0.1,
        pelvis: { y: 58, pitch: 8 },
        leftLeg: { floor: [11, 38], pitch: 0 },
        rightLeg: { floor: [11, -56], pitch: 68 },
        leftArm: { flex: -35 },
        rightArm: { flex: 48 },
      },
      { duration: 0.47, jump: 24, pelvis: { pitch: 4 }, legs: { lift: 22 } },
    ],
    posterIndex: 0,
  },
  {
    id: 'tuck-jump',
    muscles: ['quadriceps', 'hipFlexors', 'abdominals', 'calves'],
    camera: { azimuth: 60, elevation: 6 },
    base: extendPose(standing, {
      legs: { floor: [13, 0] },
      arms: { flex: 25, abduct: 6, rotate: -12, bend: 70, pronate: 85, shape: 'flat' },
    }),
    keyframes: [
      { duration: 0.35, hold: 0.15, pelvis: { y: 91 } },
      { duration: 0.35, pelvis: { y: 68, pitch: 28 }, neck: { flex: -18 }, arms: { flex: 42 } },
      {
        duration: 0.5,
        jump: 42,
        pelvis: { z: -6, pitch: 4 },
        spine: { flex: 6 },
        legs: { flex: 110, abduct: 5, bend: 122, ankle: 25 },
        arms: { flex: 30, bend: 72 },
      },
      { duration: 0.5, pelvis: { y: 70, pitch: 26 }, neck: { flex: -18 }, arms: { flex: 42 } },
    ],
    posterIndex: 2,
  },
  {
    id: 'star-jump',
    muscles: ['quadriceps', 'glutes', 'abductors', 'sideDeltoids'],
    camera: { azimuth: 16, elevation: 8 },
    base: extendPose(standing, { legs: { floor: [11, 0], arc: 0 }, arms: { shape: 'flat' } }),
    keyframes: [
      {
        duration: 0.63,
        hold: 0.25,
        pelvis: { y: 50, pitch: 50 },
        spine: { flex: 10 },
        neck: { flex: -30 },
        arms: { flex: 48, abduct: 8 },
      },
      {
        duration: 0.57,
        jump: 34,
        legs: { abduct: 34, ankle: 35 },
        arms: { abduct: 132, rotate: 80, bend: 2 },
      },
    ],
  },
  {
    id: 'broad-jump',
    muscles: ['glutes', 'quadriceps', 'hamstrings', 'calves'],
    camera: { azimuth: 76, elevation: 8 },
    base: extendPose(standing, { pelvis: { x: 0 }, legs: { floor: [15, BROAD_JUMP_START_Z] } }),
    keyframes: [
      { duration: 0.4, hold: 0.15 },
      { duration: 0.6, pelvis: { y: 68, pitch: 52 }, neck: { flex: -30 }, arms: { flex: -50 } },
      { duration: 0.33, pelvis: { y: 92, z: -20, pitch: 26 }, legs: { pitch: 48 }, arms: { flex: 145 } },
      {
        duration: 0.43,
        hop: 24,
        pelvis: { y: 78, z: 30, pitch: 24 },
        legs: { floor: [15, BROAD_JUMP_LANDING_Z], arc: 16 },
        arms: { flex: 85, bend: 20 },
      },
      {
        duration: 0.27,
        hold: 0.25,
        pelvis: { y: 55, pitch: 38 },
        neck: { flex: -24 },
        legs: { floor: [15, BROAD_JUMP_LANDING_Z] },
        arms: { flex: 110, bend: 15 },
      },
      { duration: 0.65, legs: { floor: [15, BROAD_JUMP_LANDING_Z] } },
      { duration: 0.45, leftLeg: { floor: [15, 20] }, rightLeg: { floor: [15, BROAD_JUMP_LANDING_Z] } },
      { duration: 0.5, leftLeg: { floor: [15, 20] }, rightLeg: { floor: [15, -20] } },
      { duration: 0.5, rightLeg: { floor: [15, -20] } },
    ],
    posterIndex: 2,
  },
  {
    id: 'plank-tuck-jump',
    muscles: ['abdominals', 'hipFlexors', 'frontDeltoids', 'quadriceps'],
    camera: { azimuth: 74, elevation: 12 },
    base: extendPose(highPlank, { legs: { arc: 0 } }),
    keyframes: [
      { duration: 0.43, hold: 0.25, hop: 16 },
      {
        duration: 0.43,
        hold: 0.2,
        hop: 16,
        pelvis: { y: 58, z: 0, pitch: near(84) },
        spine: { flex: 14 },
        neck: { flex: -14 },
        legs: { floor: [9, -40], pitch: 58, bend: undefined },
        hipFlex: 110,
      },
    ],
  },
  {
    id: 'push-up-jack',
    muscles: ['chest', 'triceps', 'abdominals', 'abductors'],
    camera: { azimuth: 28, elevation: 28 },
    base: extendPose(highPlank, { arms: { floor: [27, 42] }, legs: { arc: 0 } }),
    keyframes: [
      { duration: 0.5, hold: 0.25, hop: 7, legs: { floor: [7, -95] } },
      { duration: 0.5, hold: 0.15, hop: 7, legs: { floor: [40, -90], yaw: -6 }, arms: { bend: 116 } },
    ],
  },
  {
    id: 'deadlift-to-hop',
    muscles: ['right.glutes', 'right.hamstrings', 'right.calves', 'erectors'],
    camera: { azimuth: -96, elevation: 8 },
    base: extendPose(standing, { pelvis: { x: -4 }, rightLeg: { floor: [7, 0] } }),
    keyframes: [
      {
        duration: 1.1,
        hold: 0.15,
        pelvis: { pitch: 80 },
        neck: { flex: -12 },
        rightLeg: { bend: 30 },
        leftLeg: { flex: 2, bend: 8, ankle: 10 },
        arms: { flex: 82, abduct: 0, bend: 4 },
      },
      { ...singleLegKneeUp, duration: 0.65, pelvis: { y: 82, pitch: 20 } },
      {
        duration: 0.33,
        jump: 22,
        rightLeg: { pitch: 42 },
        leftLeg: { flex: 98, bend: 100, ankle: 15 },
        leftArm: { flex: -35, bend: 80 },
        rightArm: { flex: 70, bend: 85 },
      },
      { ...singleLegKneeUp, duration: 0.33, hold: 0.3 },
    ],
    posterIndex: 0,
  },
]
