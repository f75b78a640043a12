import {
  handsBehindHead,
  handsOnHips,
  hookLying,
  quadruped,
  sideLying,
  standing,
} from '@/media/renderer/authoring/base-poses'
import { extendPose, near } from '@/media/renderer/authoring/pose'
import type { Animation, Keyframe, LegPose, Pins, Pose } from '@/media/renderer/authoring/types'

const upperBackPins: Pins = { chest: { y: 0, z: -44 }, head: { y: 0 } }

const bridgeBottom: Pose = extendPose(hookLying, {
  pelvis: { z: near(0) },
  legs: { floor: [11, 44] },
  pins: { ...upperBackPins, hips: { y: 0 } },
})

/** Raises the hips of `bridgeBottom`. */
const bridgeLift: Pose = {
  pelvis: { y: near(35), pitch: near(-120) },
  neck: { flex: near(45) },
  hipFlex: 0,
  pins: upperBackPins,
}

const bridgeTop = extendPose(bridgeBottom, bridgeLift)

/** The free leg before a one-legged hinge: the thigh is in line with the trunk, and the foot clears the floor. */
const trailingLeg: LegPose = { flex: -8, bend: 42 }

function createHeelStep(leftHeelZ: number, rightHeelZ: number): Keyframe {
  return { duration: 0.5, leftLeg: { floor: [11, leftHeelZ] }, rightLeg: { floor: [11, rightHeelZ] } }
}

export const animations: Animation[] = [
  {
    id: 'frog-pump',
    muscles: ['glutes', 'abductors'],
    camera: { azimuth: 62, elevation: 15 },
    base: extendPose(bridgeBottom, { legs: { floor: [8, 44], yaw: 8, roll: 62, pole: [1, 0, 0.75] } }),
    keyframes: [
      { duration: 0.7, hold: 0.1 },
      { ...bridgeLift, duration: 0.7, hold: 0.3, legs: { pole: [1, 0, 0.6] } },
    ],
  },
  {
    id: 'donkey-kick',
    muscles: ['left.glutes', 'left.hamstrings'],
    camera: { azimuth: 100, elevation: 14 },
    base: quadruped,
    keyframes: [
      { duration: 0.9, hold: 0.1, leftLeg: { flex: 62, bend: 90, ankle: 25 } },
      { duration: 0.9, hold: 0.35, leftLeg: { flex: -10, bend: 90 } },
    ],
  },
  {
    id: 'fire-hydrant',
    muscles: ['left.glutes', 'left.abductors'],
    camera: { azimuth: 160, elevation: 20 },
    base: extendPose(quadruped, { leftLeg: { flex: 78, bend: 96, ankle: 55 } }),
    keyframes: [
      { duration: 1, hold: 0.15, leftLeg: { abduct: 10 } },
      { duration: 1, hold: 0.35, leftLeg: { abduct: 68, ankle: 30 } },
    ],
  },
  {
    id: 'clamshell',
    muscles: ['left.glutes', 'left.abductors'],
    camera: { azimuth: 136, elevation: 26 },
    base: extendPose(sideLying, {
      rightLeg: { flex: 45, abduct: 3, bend: 90 },
      leftLeg: { space: 'oppositeFoot', target: [10, 0, 0], pole: [-0.15, 0, 1] },
    }),
    keyframes: [
      { duration: 1, hold: 0.2 },
      { duration: 1, hold: 0.4, leftLeg: { pole: [1.6, 0, 1] } },
    ],
  },
  {
    id: 'side-lying-leg-raise',
    muscles: ['left.abductors', 'left.glutes'],
    camera: { azimuth: 98, elevation: 18 },
    base: sideLying,
    keyframes: [
      { duration: 1.2, hold: 0.15 },
      { duration: 1.2, hold: 0.3, leftLeg: { upper: [0, 0.72, -1], ankle: 0 } },
    ],
  },
  {
    id: 'inner-thigh-lift',
    muscles: ['right.adductors'],
    camera: { azimuth: 132, elevation: 18 },
    base: extendPose(sideLying, { leftLeg: { floor: [27, -32], yaw: 115, pole: [1, 0.1, 0.6] } }),
    keyframes: [
      { duration: 1, hold: 0.15 },
      { duration: 1, hold: 0.35, rightLeg: { upper: [0, 0.32, -1] } },
    ],
  },
  {
    id: 'standing-glute-kickback',
    muscles: ['left.glutes', 'left.hamstrings'],
    camera: { azimuth: 108, elevation: 8 },
    base: extendPose(standing, { arms: handsOnHips, rightLeg: { bend: 10 } }),
    keyframes: [
      { duration: 0.9, hold: 0.15, pelvis: { pitch: 4 }, leftLeg: { floor: [9, -8], pitch: 25, lift: 3 } },
      { duration: 0.9, hold: 0.4, pelvis: { pitch: 12 }, leftLeg: { flex: -22, abduct: 2, ankle: 5 } },
    ],
  },
  {
    id: 'standing-side-leg-raise',
    muscles: ['left.abductors', 'left.glutes'],
    camera: { azimuth: 18, elevation: 8 },
    base: extendPose(standing, { arms: handsOnHips }),
    keyframes: [
      { duration: 1, hold: 0.15, pelvis: { sideBend: -4 }, spine: { sideBend: 5 }, leftLeg: { abduct: 5, ankle: -4 } },
      { duration: 1, hold: 0.3, pelvis: { sideBend: -6 }, spine: { sideBend: 7 }, leftLeg: { abduct: 34 } },
    ],
  },
  {
    id: 'good-morning',
    muscles: ['hamstrings', 'glutes', 'erectors'],
    camera: { azimuth: 102, elevation: 9 },
    base: extendPose(standing, { legs: { floor: [13, 0] }, arms: handsBehindHead }),
    keyframes: [
      { duration: 1.4, hold: 0.3, legs: { bend: 10 } },
      { duration: 1.4, hold: 0.2, pelvis: { pitch: 76 }, neck: { flex: -6 }, legs: { bend: 24 } },
    ],
  },
  {
    id: 'kickstand-deadlift',
    muscles: ['left.hamstrings', 'left.glutes', 'erectors'],
    camera: { azimuth: 82, elevation: 9 },
    base: extendPose(standing, { pelvis: { x: 5 }, rightLeg: { floor: [11, -32], pitch: 50, yaw: 0 } }),
    keyframes: [
      { duration: 1.3, hold: 0.3, pelvis: { z: -2 }, leftLeg: { bend: 10 } },
      {
        duration: 1.3,
        hold: 0.2,
        pelvis: { z: -19, pitch: 74 },
        neck: { flex: -6 },
        leftLeg: { bend: 26 },
        arms: { flex: 60, abduct: -7, bend: 3, pronate: 70 },
      },
    ],
  },
  {
    id: 'glute-bridge-march',
    muscles: ['glutes', 'hamstrings', 'abdominals'],
    camera: { azimuth: 78, elevation: 12 },
    isAlternating: true,
    base: bridgeTop,
    keyframes: [
      { duration: 0.8, hold: 0.15 },
      { duration: 0.8, hold: 0.2, leftLeg: { flex: 68, bend: 90, ankle: 10 } },
    ],
  },
  {
    id: 'single-leg-glute-bridge',
    muscles: ['left.glutes', 'left.hamstrings'],
    camera: { azimuth: 80, elevation: 12 },
    base: bridgeBottom,
    keyframes: [
      { duration: 1.1, hold: 0.2, rightLeg: { flex: 50, ankle: 15 } },
      { ...bridgeLift, duration: 1.1, hold: 0.5, rightLeg: { flex: 2, ankle: 15 } },
    ],
  },
  {
    id: 'hamstring-walkout',
    muscles: ['hamstrings', 'glutes'],
    camera: { azimuth: 80, elevation: 12 },
    base: extendPose(bridgeTop, { legs: { pitch: -28 } }),
    keyframes: [
      { ...createHeelStep(44, 44), hold: 0.3 },
      createHeelStep(56, 44),
      createHeelStep(56, 66),
      createHeelStep(77, 66),
      { ...createHeelStep(77, 77), hold: 0.3 },
      createHeelStep(77, 66),
      createHeelStep(56, 66),
      createHeelStep(56, 44),
    ],
    posterIndex: 3,
  },
  {
    id: 'tabletop-hip-lift',
    muscles: ['glutes', 'hamstrings', 'rearDeltoids', 'triceps'],
    camera: { azimuth: 80, elevation: 10 },
    base: { legs: { floor: [12, 52] }, arms: { floor: [23, -36], yaw: 20, bend: 0, pole: [0.2, 0, -1] } },
    keyframes: [
      {
        duration: 1.2,
        hold: 0.2,
        pelvis: { y: near(11), z: -6, pitch: near(-26) },
        neck: { flex: 14 },
        pins: { hips: { y: 1 } },
      },
      { duration: 1.2, hold: 0.5, pelvis: { y: 51, z: 12, pitch: near(-82) }, neck: { flex: 8 } },
    ],
  },
  {
    id: 'single-leg-deadlift',
    muscles: ['left.hamstrings', 'left.glutes', 'erectors'],
    camera: { azimuth: 84, elevation: 9 },
    base: standing,
    keyframes: [
      { duration: 1.5, hold: 0.3, leftLeg: { bend: 10 }, rightLeg: trailingLeg },
      {
        duration: 1.5,
        hold: 0.3,
        pelvis: { pitch: 78 },
        leftLeg: { bend: 20 },
        rightLeg: { flex: 0 },
        arms: { flex: 76, abduct: 0, bend: 4 },
      },
    ],
  },
  {
    id: 'warrior-three',
    muscles: ['glutes', 'hamstrings', 'erectors'],
    camera: { azimuth: 80, elevation: 10 },
    base: extendPose(standing, { leftLeg: { bend: 12 }, arms: { flex: 172, abduct: 2, bend: 2, shape: 'flat' } }),
    keyframes: [
      { duration: 1.5, hold: 0.3, rightLeg: trailingLeg },
      { duration: 1.5, hold: 3, pelvis: { pitch: 88 }, spine: { flex: -4 }, rightLeg: { flex: -2, ankle: 20 } },
    ],
  },
]
