import { createBounce, onToes } from '@/media/animations/exercises/bounce-keyframes'
import { burpeeDrop, burpeeJump, burpeePlank, burpeeStance } from '@/media/animations/exercises/burpee-poses'
import { reverseLungeBottom, reverseLungeStride } from '@/media/animations/exercises/lunge-poses'
import { handsAtChest, standing } from '@/media/renderer/authoring/base-poses'
import { extendPose } from '@/media/renderer/authoring/pose'
import type { Animation } from '@/media/renderer/authoring/types'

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
      { ...reverseLungeStride, duration: 0.7 },
      { ...reverseLungeBottom, duration: 0.6, hold: 0.2 },
      { ...reverseLungeStride, duration: 0.6 },
    ],
    posterIndex: 2,
  },
  {
    id: 'jumping-jack',
    muscles: ['sideDeltoids', 'calves', 'abductors'],
    camera: { azimuth: 15, elevation: 8 },
    base: extendPose(onToes, { arms: { shape: 'flat' } }),
    keyframes: [
      ...createBounce({ arms: { abduct: 26, rotate: 10 } }, 97, 6, { abduct: 9, rotate: 0 }),
      ...createBounce({ legs: { floor: [36, 0], yaw: 24 }, arms: { abduct: 144, rotate: 72, bend: 20 } }, 92, 7, {
        abduct: 164,
        rotate: 80,
        bend: 26,
      }),
    ],
    posterIndex: 4,
  },
  {
    id: 'burpee',
    muscles: ['quadriceps', 'glutes', 'chest', 'abdominals'],
    camera: { azimuth: 65, elevation: 10 },
    base: extendPose(burpeeStance, { legs: { arc: 0 } }),
    keyframes: [...burpeeDrop, { ...burpeePlank, duration: 0.5, hop: 22, hold: 0.25 }, ...burpeeJump],
    posterIndex: 1,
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
