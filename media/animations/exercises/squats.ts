import { handsAtChest, handsOnHips, standing, tallKneeling } from '@/media/renderer/authoring/base-poses'
import { extendPose, near } from '@/media/renderer/authoring/pose'
import type { Animation, Pose } from '@/media/renderer/authoring/types'

const squatStance = extendPose(standing, { legs: { floor: [18, 0], yaw: 15 }, arms: handsAtChest })
const sumoStance = extendPose(standing, { legs: { floor: [37, 0], yaw: 42 }, arms: handsAtChest })
const parallelSquat: Pose = { pelvis: { y: 50, pitch: 34 }, neck: { flex: -22 } }
const halfwayToReach: Pose = { pelvis: { y: 84, pitch: 12 }, arms: { flex: 65, bend: 85 } }
const sideStep: Pose = { pelvis: { y: 80, pitch: 14 }, leftLeg: { floor: [42, 0], yaw: 16 } }
const weightOnRightLeg: Pose = { pelvis: { x: -9, y: 89, pitch: 5 }, leftLeg: { pitch: 14 } }

export const animations: Animation[] = [
  {
    id: 'sumo-squat',
    muscles: ['quadriceps', 'glutes', 'adductors'],
    camera: { azimuth: 20, elevation: 8 },
    base: sumoStance,
    keyframes: [
      { duration: 1.2, hold: 0.3 },
      { duration: 1.2, hold: 0.2, pelvis: { y: 51, pitch: 18 }, neck: { flex: -12 } },
    ],
  },
  {
    id: 'squat-to-reach',
    muscles: ['quadriceps', 'glutes', 'calves', 'frontDeltoids'],
    camera: { azimuth: 42, elevation: 8 },
    base: extendPose(standing, { legs: { floor: [21, 0], yaw: 22 }, arms: { shape: 'flat' } }),
    keyframes: [
      {
        duration: 0.6,
        hold: 0.15,
        pelvis: { y: 48, pitch: 36 },
        neck: { flex: -22 },
        arms: { flex: 44, abduct: -13, bend: 4 },
      },
      { ...halfwayToReach, duration: 0.6 },
      { duration: 0.55, hold: 0.25, pelvis: { y: near(115) }, legs: { pitch: 34 }, arms: { flex: 172, bend: 4 } },
      { ...halfwayToReach, duration: 0.55 },
    ],
    posterIndex: 0,
  },
  {
    id: 'side-step-squat',
    muscles: ['quadriceps', 'glutes', 'abductors'],
    camera: { azimuth: 22, elevation: 8 },
    isAlternating: true,
    base: extendPose(standing, { legs: { floor: [8, 0], yaw: 10 }, arms: handsAtChest }),
    keyframes: [
      { duration: 0.5, hold: 0.15 },
      { ...sideStep, duration: 0.5 },
      { ...sideStep, ...parallelSquat, duration: 0.6, hold: 0.1 },
      { ...sideStep, duration: 0.6 },
    ],
    posterIndex: 2,
  },
  {
    id: 'chair-pose',
    muscles: ['quadriceps', 'glutes', 'frontDeltoids'],
    camera: { azimuth: 72, elevation: 8 },
    base: extendPose(standing, {
      legs: { floor: [7, 0], yaw: 0 },
      arms: { flex: 168, abduct: 4, bend: 2, shape: 'flat' },
    }),
    keyframes: [
      { duration: 1.2, hold: 0.3 },
      { duration: 1.2, hold: 3.5, pelvis: { y: 66, z: -24, pitch: 36 }, spine: { flex: -8 }, neck: { flex: -6 } },
    ],
  },
  {
    id: 'calf-raise',
    muscles: ['calves'],
    camera: { azimuth: 112, elevation: 6 },
    base: extendPose(standing, { legs: { floor: [10, 0], yaw: 3, bend: 0 }, arms: handsOnHips }),
    keyframes: [
      { duration: 1.3, hold: 0.2 },
      { duration: 0.8, hold: 0.4, legs: { pitch: 42 } },
    ],
  },
  {
    id: 'wall-toe-raise',
    muscles: ['shins'],
    camera: { azimuth: 66, elevation: 7 },
    props: [{ kind: 'wall', axis: 'z', position: -33 }],
    base: {
      pelvis: { y: near(90), z: -21.5 },
      legs: { floor: [11, 10], yaw: 3, bend: 0 },
      arms: { flex: 6, abduct: 9, bend: 10 },
    },
    keyframes: [
      { duration: 0.8, hold: 0.2 },
      { duration: 0.8, hold: 0.4, legs: { pitch: -38 } },
    ],
  },
  {
    id: 'squat-pulse',
    muscles: ['quadriceps', 'glutes'],
    camera: { azimuth: 62, elevation: 8 },
    base: extendPose(squatStance, parallelSquat),
    keyframes: [
      { duration: 0.4, pelvis: { y: 60, pitch: 32 } },
      { duration: 0.4, pelvis: { y: 53 } },
    ],
  },
  {
    id: 'squat-to-side-leg-lift',
    muscles: ['glutes', 'abductors', 'quadriceps'],
    camera: { azimuth: 20, elevation: 8 },
    isAlternating: true,
    base: extendPose(squatStance, { legs: { floor: [16, 0], yaw: 12 } }),
    keyframes: [
      { ...parallelSquat, duration: 0.75, hold: 0.1 },
      { ...weightOnRightLeg, duration: 0.75 },
      {
        duration: 0.5,
        hold: 0.15,
        pelvis: { sideBend: -10 },
        spine: { sideBend: 6 },
        leftLeg: { abduct: 34, bend: 2 },
      },
      { ...weightOnRightLeg, duration: 0.5 },
    ],
    posterIndex: 2,
  },
  {
    id: 'sumo-calf-raise',
    muscles: ['calves', 'quadriceps', 'adductors'],
    camera: { azimuth: 14, elevation: 6 },
    base: extendPose(sumoStance, { pelvis: { y: 60, z: -8, pitch: 14 }, neck: { flex: -10 }, arms: handsOnHips }),
    keyframes: [
      { duration: 0.8, hold: 0.2 },
      { duration: 0.8, hold: 0.3, legs: { pitch: 46 } },
    ],
  },
  {
    id: 'single-leg-calf-raise',
    muscles: ['left.calves'],
    camera: { azimuth: 112, elevation: 6 },
    props: [{ kind: 'wall', axis: 'z', position: 54 }],
    base: {
      pelvis: { x: 5, y: near(95), z: 5, pitch: 3 },
      leftLeg: { floor: [8, 0], bend: 0 },
      rightLeg: { flex: 6, bend: 85, ankle: 20 },
      arms: { target: [22, 138, 51], palm: [0, 0, 1], fingers: [0, 1, 0], shape: 'flat' },
    },
    keyframes: [
      { duration: 1.1, hold: 0.2 },
      { duration: 1.1, hold: 0.4, pelvis: { z: 11 }, leftLeg: { pitch: 42 } },
    ],
  },
  {
    id: 'reverse-nordic-curl',
    muscles: ['quadriceps', 'hipFlexors', 'abdominals'],
    camera: { azimuth: 70, elevation: 10 },
    base: extendPose(tallKneeling, {
      pelvis: { z: near(0), pitch: near(0) },
      hipFlex: 0,
      leftArm: { space: 'chest', target: [-5, 9, 21], pole: [0.5, -1, 0.5], palm: [0, 0, -1] },
      rightArm: { space: 'chest', target: [-5, 9, 15], pole: [0.5, -1, 0.5], palm: [0, 0, -1] },
    }),
    keyframes: [
      { duration: 1.6, hold: 0.3, pelvis: { z: 0 } },
      { duration: 1.6, hold: 0.2, pelvis: { y: near(38), z: -28, pitch: near(-40) }, neck: { flex: 12 } },
    ],
  },
  {
    id: 'pistol-squat',
    muscles: ['left.quadriceps', 'left.glutes', 'right.hipFlexors'],
    camera: { azimuth: 66, elevation: 8 },
    base: extendPose(standing, {
      leftLeg: { floor: [6, 0] },
      rightLeg: { upper: [0.04, -0.72, 0.7] },
      arms: { upper: [0, -0.05, 1], palm: [0, -1, 0], shape: 'flat' },
    }),
    keyframes: [
      { duration: 1.6, hold: 0.3 },
      {
        duration: 1.6,
        hold: 0.2,
        pelvis: { y: 29, pitch: 28 },
        spine: { flex: 22 },
        neck: { flex: -30 },
        rightLeg: { upper: [0.04, -0.08, 1] },
      },
    ],
  },
  {
    id: 'skater-squat',
    muscles: ['left.quadriceps', 'left.glutes'],
    camera: { azimuth: 70, elevation: 8 },
    base: extendPose(standing, { leftLeg: { floor: [6, 0] }, rightLeg: { flex: 0, bend: 80, ankle: 30 } }),
    keyframes: [
      { duration: 1.4, hold: 0.3, arms: { flex: 15, bend: 20 } },
      {
        duration: 1.4,
        hold: 0.2,
        pelvis: { y: 52, pitch: 46 },
        neck: { flex: -28 },
        rightLeg: { flex: 32, bend: 100 },
        arms: { flex: 130, abduct: 0, bend: 4, pronate: 80 },
      },
    ],
  },
]
