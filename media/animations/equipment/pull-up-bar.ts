import { hanging, pullUpBar } from '@/media/renderer/authoring/base-poses'
import { extendPose, near } from '@/media/renderer/authoring/pose'
import type { Animation, Keyframe, Pose } from '@/media/renderer/authoring/types'
import { BAR, HAND } from '@/media/renderer/dimensions'

const WRIST_HEIGHT = BAR.height + HAND.gripCenter[1]

/** The `jump` at which straight arms reach the bar. */
const BAR_JUMP_HEIGHT = 14

const shoulderWidthHang = extendPose(hanging, { arms: { target: [23, WRIST_HEIGHT, -3], bend: 0 } })
const activeHang = extendPose(shoulderWidthHang, { arms: { shrug: -2 }, legs: { abduct: -2 } })

const underhandHang = extendPose(hanging, {
  pelvis: { z: 0 },
  arms: { target: [21, WRIST_HEIGHT, 3], palm: [0, 0, -1], pole: [0.15, -1, 0.6] },
})

const chinOverBar: Pose = { pelvis: { y: 169, z: -6, pitch: -10 }, spine: { flex: -6 } }

const standingUnderBar: Pose = {
  pelvis: { y: 93, z: -5 },
  legs: { floor: [11, -6] },
  arms: { target: [30, 190, 6], shape: 'relaxed' },
}

const dipUnderBar = extendPose(standingUnderBar, {
  pelvis: { y: 72, z: -19, pitch: 20 },
  neck: { flex: -25 },
  arms: { target: [30, 155, 22] },
})

const jumpToBar: Keyframe[] = [
  { ...dipUnderBar, duration: 0.4 },
  { duration: 0.35, jump: BAR_JUMP_HEIGHT, pelvis: { z: -6 } },
  { ...chinOverBar, duration: 0.5, hold: 0.25 },
]

const landUnderBar: Keyframe[] = [
  { ...dipUnderBar, duration: 0.4, pelvis: { y: 78, z: -16, pitch: 15 } },
  { ...standingUnderBar, duration: 0.45, hold: 0.15 },
]

export const animations: Animation[] = [
  {
    id: 'dead-hang',
    muscles: ['forearms', 'latissimus'],
    camera: { azimuth: 28, elevation: 6 },
    props: [pullUpBar],
    base: extendPose(shoulderWidthHang, { arms: { shrug: 3 }, legs: { flex: 2, bend: 14, ankle: 20 } }),
    keyframes: [{ duration: 0.2, hold: 3.6 }],
  },
  {
    id: 'scapular-pull-up',
    muscles: ['latissimus', 'upperBack', 'trapezius'],
    camera: { azimuth: 158, elevation: 6 },
    props: [pullUpBar],
    base: extendPose(hanging, { arms: { bend: 0 }, legs: { bend: 30 } }),
    keyframes: [
      { duration: 0.9, hold: 0.3, arms: { shrug: 6 } },
      { duration: 0.9, hold: 0.6, pelvis: { pitch: -3 }, spine: { flex: -8 }, arms: { shrug: -3, protract: -2 } },
    ],
  },
  {
    id: 'hanging-march',
    muscles: ['abdominals', 'hipFlexors', 'forearms'],
    camera: { azimuth: 52, elevation: 6 },
    props: [pullUpBar],
    isAlternating: true,
    base: activeHang,
    keyframes: [
      { duration: 0.7, hold: 0.05 },
      { duration: 0.7, hold: 0.2, leftLeg: { flex: 92, bend: 95, ankle: 15 } },
    ],
  },
  {
    id: 'jumping-pull-up',
    muscles: ['latissimus', 'biceps', 'quadriceps', 'calves'],
    camera: { azimuth: 48, elevation: 6 },
    props: [pullUpBar],
    base: hanging,
    keyframes: [...jumpToBar, { duration: 0.8, jump: BAR_JUMP_HEIGHT, pelvis: { z: -6 } }, ...landUnderBar],
    posterIndex: 2,
  },
  {
    id: 'flexed-arm-hang',
    muscles: ['biceps', 'latissimus', 'forearms'],
    camera: { azimuth: 55, elevation: 6 },
    props: [pullUpBar],
    base: extendPose(underhandHang, { pelvis: { y: 170, z: -4, pitch: -8 }, legs: { bend: 55 } }),
    keyframes: [{ duration: 0.2, hold: 3.4 }],
  },
  {
    id: 'negative-pull-up',
    muscles: ['latissimus', 'upperBack', 'biceps'],
    camera: { azimuth: 128, elevation: 6 },
    props: [pullUpBar],
    base: hanging,
    keyframes: [
      ...jumpToBar,
      { duration: 2, pelvis: { y: 140, z: -10, pitch: -7 }, spine: { flex: -4 } },
      { duration: 2, hold: 0.1, jump: BAR_JUMP_HEIGHT, pelvis: { z: -6 } },
      ...landUnderBar,
    ],
    posterIndex: 3,
  },
  {
    id: 'chin-up',
    muscles: ['biceps', 'latissimus', 'upperBack'],
    camera: { azimuth: 42, elevation: 6 },
    props: [pullUpBar],
    base: underhandHang,
    keyframes: [
      { duration: 1.3, hold: 0.3 },
      { ...chinOverBar, duration: 1.3, hold: 0.3 },
    ],
  },
  {
    id: 'hanging-knee-raise',
    muscles: ['abdominals', 'hipFlexors', 'forearms'],
    camera: { azimuth: 58, elevation: 6 },
    props: [pullUpBar],
    base: activeHang,
    keyframes: [
      { duration: 1.2, hold: 0.25 },
      { duration: 1.2, hold: 0.3, pelvis: { z: 0, pitch: -24 }, spine: { flex: 24 }, legs: { flex: 110, bend: 120 } },
    ],
  },
  {
    id: 'hanging-oblique-raise',
    muscles: ['obliques', 'abdominals', 'forearms'],
    camera: { azimuth: 8, elevation: 6 },
    props: [pullUpBar],
    isAlternating: true,
    base: activeHang,
    keyframes: [
      { duration: 1, hold: 0.15 },
      {
        duration: 1,
        hold: 0.25,
        pelvis: { x: 4, z: 0, pitch: -20, twist: 36, sideBend: -10 },
        spine: { flex: 18, twist: -34, sideBend: 16 },
        legs: { flex: 102, abduct: -3, bend: 115 },
      },
    ],
  },
  {
    id: 'hanging-leg-raise',
    muscles: ['abdominals', 'hipFlexors', 'forearms'],
    camera: { azimuth: 62, elevation: 6 },
    props: [pullUpBar],
    base: extendPose(activeHang, { legs: { bend: 0 } }),
    keyframes: [
      { duration: 1.4, hold: 0.25 },
      { duration: 1.4, hold: 0.35, pelvis: { z: -6, pitch: -16 }, spine: { flex: 16 }, legs: { flex: 76 } },
    ],
  },
  {
    id: 'toes-to-bar',
    muscles: ['abdominals', 'hipFlexors', 'latissimus'],
    camera: { azimuth: 66, elevation: 6 },
    props: [pullUpBar],
    base: extendPose(activeHang, { arms: { target: [28, WRIST_HEIGHT, -3] }, legs: { bend: 3 } }),
    keyframes: [
      { duration: 1.5, hold: 0.25 },
      {
        duration: 1.5,
        hold: 0.15,
        pelvis: { y: near(128), z: 14, pitch: -68 },
        spine: { flex: 40 },
        neck: { flex: 5 },
        legs: { flex: 113, ankle: 20 },
      },
    ],
  },
]
