import { benchAcross, hanging, pullUpBar, standing } from '@/media/renderer/authoring/base-poses'
import { extendPose, near } from '@/media/renderer/authoring/pose'
import type { Animation } from '@/media/renderer/authoring/types'
import { BENCH } from '@/media/renderer/dimensions'

export const animations: Animation[] = [
  {
    id: 'pull-up',
    muscles: ['latissimus', 'upperBack', 'biceps'],
    camera: { azimuth: 145, elevation: 6 },
    props: [pullUpBar],
    base: hanging,
    keyframes: [
      { duration: 1.2, hold: 0.3 },
      { duration: 1.2, hold: 0.3, pelvis: { y: 169, z: -6, pitch: -10 }, spine: { flex: -8 }, legs: { flex: 0 } },
    ],
  },
  {
    id: 'dumbbell-biceps-curl',
    muscles: ['biceps', 'forearms'],
    camera: { azimuth: 40, elevation: 8 },
    props: [{ kind: 'dumbbells', hands: 'both' }],
    base: extendPose(standing, { arms: { flex: 6, abduct: 10, pronate: -85, shape: 'fist' } }),
    keyframes: [
      { duration: 1.2, hold: 0.2, arms: { bend: 12 } },
      { duration: 1.2, hold: 0.3, arms: { flex: 12, bend: 130 } },
    ],
  },
  {
    id: 'band-pull-apart',
    muscles: ['rearDeltoids', 'sideDeltoids', 'upperBack'],
    camera: { azimuth: 35, elevation: 20 },
    props: [{ kind: 'band', path: ['leftHand', 'rightHand'] }],
    base: extendPose(standing, { arms: { flex: 80, abduct: 2, rotate: -60, bend: 5, pronate: 30, shape: 'fist' } }),
    keyframes: [
      { duration: 1.2, hold: 0.2, arms: { protract: 1 } },
      { duration: 1.2, hold: 0.4, arms: { abduct: 77, protract: -2 } },
    ],
  },
  {
    id: 'bench-dip',
    muscles: ['triceps', 'frontDeltoids', 'chest'],
    camera: { azimuth: 68, elevation: 10 },
    props: [benchAcross],
    base: {
      pelvis: { y: near(50), z: 24, pitch: -4 },
      legs: { floor: [12, 76] },
      arms: { floor: [23, 1], height: BENCH.height, pole: [0.15, 0, -1] },
    },
    keyframes: [
      { duration: 1.2, hold: 0.25, arms: { bend: 0 } },
      { duration: 1.2, hold: 0.1, pelvis: { pitch: 4 }, arms: { bend: 92 } },
    ],
  },
]
