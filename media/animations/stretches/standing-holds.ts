import { createStretchKeyframes } from '@/media/animations/stretches/stretch-keyframes'
import { handsAtChest, handsOnHips, handsOnThighs, standing } from '@/media/renderer/authoring/base-poses'
import { extendPose, near } from '@/media/renderer/authoring/pose'
import type { Animation, ArmPose, Pose } from '@/media/renderer/authoring/types'

const palmOnFrontWall: ArmPose = { palm: [0, 0, 1], fingers: [0, 1, 0], shape: 'flat' }

/** The left arm is straight and palm down, and the right hand follows the left one. */
const wristStretch: Pose = extendPose(standing, {
  leftArm: { flex: 84, abduct: -17, bend: 0, pronate: 90, protract: -3, shape: 'flat' },
  rightArm: { space: 'oppositeHand', target: [-8, -8, 3.5], fingers: [1, 0, 0], protract: 5 },
})

export const animations: Animation[] = [
  {
    id: 'neck-side-stretch',
    muscles: ['right.neck', 'right.trapezius'],
    camera: { azimuth: -12, elevation: 8, closeUp: { center: [12, 144, 0], size: 104 } },
    base: extendPose(standing, {
      leftArm: {
        space: 'head',
        target: [5.5, 21.5, 1],
        palm: [0.15, -1, 0],
        fingers: [-1, -0.24, 0],
        pole: [1, 0.2, 0.2],
      },
    }),
    keyframes: createStretchKeyframes({ neck: { sideBend: 38 }, rightArm: { shrug: -2.5 } }),
  },
  {
    id: 'cross-body-shoulder-stretch',
    muscles: ['left.rearDeltoids', 'left.sideDeltoids', 'left.upperBack'],
    camera: { azimuth: 24, elevation: 12, closeUp: { center: [-10, 138, 14], size: 125 } },
    base: extendPose(standing, {
      leftArm: { flex: 86, abduct: -42, rotate: -70, bend: 0, protract: 2 },
      rightArm: { space: 'chest', target: [3, 22, 41], pole: [0.2, -1, 0.2], palm: [0, 0, -1], shape: 'fist' },
    }),
    keyframes: createStretchKeyframes({
      leftArm: { abduct: -68, protract: 5, shrug: -1 },
      rightArm: { space: 'chest', target: [11, 26, 31] },
    }),
  },
  {
    id: 'overhead-triceps-stretch',
    muscles: ['left.triceps', 'left.latissimus'],
    camera: { azimuth: 150, elevation: 8, closeUp: { center: [0, 146, 0], size: 120 } },
    base: extendPose(standing, {
      leftArm: {
        upper: [0.05, 1, 0.3],
        lower: [-0.4, -0.45, -0.8],
        palm: [0, 0, 1],
        fingers: [-0.2, -1, 0],
        shape: 'flat',
      },
      rightArm: { space: 'chest', target: [-7, 55, 8], pole: [1, 0.4, 0.2], palm: [0, -1, 0], fingers: [-1, -0.2, 0] },
    }),
    keyframes: createStretchKeyframes({
      leftArm: { upper: [-0.12, 1, -0.08], lower: [-0.38, -0.8, -0.45] },
      rightArm: { space: 'chest', target: [-3, 55.5, -1] },
    }),
  },
  {
    id: 'wall-chest-stretch',
    muscles: ['right.chest', 'right.frontDeltoids'],
    camera: { azimuth: 8, elevation: 10 },
    props: [{ kind: 'wall', axis: 'x', position: -48 }],
    base: extendPose(standing, {
      isBalanced: false,
      pelvis: { x: 1, z: 0 },
      leftLeg: { floor: [11, -12] },
      rightLeg: { floor: [11, 14] },
      rightArm: { target: [45, 168, -12], pole: [0.9, -1, -0.35], palm: [1, 0, 0], fingers: [0, 1, 0], shape: 'flat' },
    }),
    keyframes: createStretchKeyframes({
      pelvis: { x: -3, yaw: 10 },
      spine: { twist: 22 },
      neck: { twist: 22 },
      rightArm: { pole: [0.5, -1, -0.85], protract: -1 },
    }),
  },
  {
    id: 'wall-biceps-stretch',
    muscles: ['left.biceps', 'left.chest', 'left.frontDeltoids'],
    camera: { azimuth: 40, elevation: 8 },
    props: [{ kind: 'wall', axis: 'z', position: -39 }],
    base: extendPose(standing, {
      isBalanced: false,
      leftArm: { target: [59, 136, -36.3], bend: 0, palm: [0, 0, -1], fingers: [1, 0.2, 0], shape: 'flat' },
    }),
    keyframes: createStretchKeyframes(
      { pelvis: { yaw: -8 }, spine: { twist: -16 }, neck: { twist: -25 } },
      { spine: { twist: 8 }, neck: { twist: 20 } },
    ),
  },
  {
    id: 'clasped-hands-chest-stretch',
    muscles: ['chest', 'frontDeltoids', 'biceps'],
    camera: { azimuth: 76, elevation: 8 },
    base: extendPose(standing, {
      arms: { space: 'chest', target: [3.5, -30, -17], pole: [1, 0, -0.8], palm: [-1, 0, 0], shape: 'fist' },
    }),
    keyframes: createStretchKeyframes({
      spine: { flex: -8 },
      arms: { space: 'chest', target: [3.5, -23, -41], protract: -4 },
    }),
  },
  {
    id: 'cactus-chest-stretch',
    muscles: ['chest', 'frontDeltoids'],
    camera: { azimuth: 32, elevation: 8 },
    base: extendPose(standing, { arms: { palm: [0, 0, 1], shape: 'flat' } }),
    keyframes: createStretchKeyframes(
      {
        spine: { flex: -10 },
        neck: { flex: -8 },
        arms: { upper: [1, -0.1, -0.28], lower: [0, 1, -0.28], palm: [0, 0, 1], shape: 'flat', protract: -3 },
      },
      { arms: { upper: [0.9, 0, 0.45], lower: [0, 1, 0.1], palm: [-0.4, 0, 1], shape: 'flat' } },
    ),
  },
  {
    id: 'wrist-flexor-stretch',
    muscles: ['left.forearms'],
    camera: { azimuth: 56, elevation: 10, closeUp: { center: [0, 143, 26], size: 104 } },
    base: extendPose(wristStretch, { rightArm: { palm: [0, 0, -1] } }),
    keyframes: createStretchKeyframes({ leftArm: { wrist: -88 } }, { leftArm: { wrist: -50 } }),
  },
  {
    id: 'wrist-extensor-stretch',
    muscles: ['left.forearms'],
    camera: { azimuth: 56, elevation: 14, closeUp: { center: [0, 143, 26], size: 104 } },
    base: extendPose(wristStretch, { rightArm: { space: 'oppositeHand', target: [-8, -7.5, -3.5], palm: [0, 0, 1] } }),
    keyframes: createStretchKeyframes({ leftArm: { wrist: 85 } }, { leftArm: { wrist: 45 } }),
  },
  {
    id: 'upper-back-stretch',
    muscles: ['upperBack', 'trapezius', 'rearDeltoids'],
    camera: { azimuth: 112, elevation: 10 },
    base: extendPose(standing, {
      arms: { space: 'chest', target: [5, 10, 30], pole: [1, -0.5, 0], palm: [-1, 0, -0.4], fingers: [-0.4, 0.2, 1] },
    }),
    keyframes: createStretchKeyframes({
      pelvis: { y: 92, pitch: -10 },
      spine: { flex: 36 },
      neck: { flex: 28 },
      arms: { space: 'chest', target: [5, 34, 59], protract: 5 },
    }),
  },
  {
    id: 'overhead-reach',
    muscles: ['latissimus', 'abdominals', 'obliques'],
    camera: { azimuth: 26, elevation: 8 },
    base: extendPose(standing, {
      arms: {
        space: 'chest',
        target: [12, 55, 9],
        pole: [1, 0, 0],
        palm: [0, 1, 0],
        fingers: [-1, 0.2, 0],
        shape: 'flat',
      },
    }),
    keyframes: createStretchKeyframes({
      spine: { flex: -4 },
      neck: { flex: -8 },
      arms: { space: 'chest', target: [12, 78.5, 4], shrug: 3 },
    }),
  },
  {
    id: 'standing-side-bend',
    muscles: ['left.obliques', 'left.latissimus'],
    camera: { azimuth: 12, elevation: 8 },
    base: extendPose(standing, { leftArm: { abduct: 168, rotate: 90 }, rightArm: handsOnHips }),
    keyframes: createStretchKeyframes({
      pelvis: { sideBend: -3 },
      spine: { sideBend: -34 },
      neck: { sideBend: -6 },
      leftArm: { abduct: 182, bend: 24 },
    }),
  },
  {
    id: 'wall-lat-stretch',
    muscles: ['latissimus', 'chest', 'triceps'],
    camera: { azimuth: 104, elevation: 12 },
    props: [{ kind: 'wall', axis: 'z', position: 94 }],
    base: extendPose(standing, { isBalanced: false, arms: { ...palmOnFrontWall, target: [22, 118, 91.3], bend: 0 } }),
    keyframes: createStretchKeyframes(
      { pelvis: { y: 90, pitch: 86 }, spine: { flex: -10 } },
      { pelvis: { pitch: 48 }, neck: { flex: -10 } },
    ),
  },
  {
    id: 'standing-quad-stretch',
    muscles: ['left.quadriceps', 'left.hipFlexors'],
    camera: { azimuth: 70, elevation: 8 },
    base: extendPose(standing, {
      rightLeg: { floor: [6, 0] },
      leftLeg: { flex: 6, bend: 148, ankle: 45 },
      leftArm: { space: 'foot', target: [6.5, -6, 7], palm: [-1, 0, 0], fingers: [-0.2, 1, 0], protract: -3 },
      rightArm: handsOnHips,
    }),
    keyframes: createStretchKeyframes({ pelvis: { pitch: -5 }, spine: { flex: 4 }, leftLeg: { flex: -12, bend: 150 } }),
  },
  {
    id: 'standing-hamstring-stretch',
    muscles: ['left.hamstrings', 'left.calves'],
    camera: { azimuth: 84, elevation: 8 },
    base: extendPose(standing, {
      isBalanced: false,
      pelvis: { y: near(88), z: 4 },
      leftLeg: { floor: [11, 32], pitch: -32, yaw: 0, bend: 0 },
      arms: handsOnHips,
    }),
    keyframes: createStretchKeyframes({ pelvis: { z: -13, pitch: 54 }, neck: { flex: -12 } }),
  },
  {
    id: 'wall-calf-stretch',
    muscles: ['left.calves'],
    camera: { azimuth: 106, elevation: 8 },
    props: [{ kind: 'wall', axis: 'z', position: 62 }],
    base: {
      pelvis: { y: near(85) },
      leftLeg: { floor: [11, -40], bend: 0 },
      rightLeg: { floor: [11, 22] },
      arms: { ...palmOnFrontWall, target: [22, 132, 59.3] },
    },
    keyframes: createStretchKeyframes(
      { pelvis: { z: 5, pitch: 24 }, neck: { flex: -10 } },
      { pelvis: { z: -8, pitch: 14 } },
    ),
  },
  {
    id: 'standing-forward-fold',
    muscles: ['hamstrings', 'erectors', 'calves'],
    camera: { azimuth: 96, elevation: 8 },
    base: extendPose(standing, { legs: { yaw: 0 }, arms: { upper: [0.12, -1, 0] } }),
    keyframes: createStretchKeyframes({
      pelvis: { y: 92, pitch: 86 },
      spine: { flex: 48 },
      neck: { flex: 28 },
      arms: { upper: [0.02, -1, -0.05] },
    }),
  },
  {
    id: 'side-lunge-stretch',
    muscles: ['right.adductors', 'left.glutes'],
    camera: { azimuth: 10, elevation: 9 },
    base: extendPose(standing, {
      isBalanced: false,
      legs: { floor: [46, 0] },
      rightLeg: { bend: 0 },
      arms: handsAtChest,
    }),
    keyframes: createStretchKeyframes(
      {
        pelvis: { x: near(30), y: 58, z: -19, pitch: 38 },
        neck: { flex: -24 },
        arms: { ...handsOnThighs, target: [1, -27, 9.5] },
        rightArm: { space: 'thigh', target: [1, -10, 11.5] },
      },
      { pelvis: { x: 0, y: near(86) } },
    ),
  },
  {
    id: 'wide-leg-forward-fold',
    muscles: ['hamstrings', 'adductors', 'erectors'],
    camera: { azimuth: 54, elevation: 10 },
    base: extendPose(standing, { legs: { floor: [52, 0], yaw: 0 }, arms: { upper: [0.12, -1, 0.05] } }),
    keyframes: createStretchKeyframes({
      pelvis: { z: -7, pitch: 110 },
      spine: { flex: 18 },
      arms: { floor: [20, 34] },
    }),
  },
  {
    id: 'triangle-pose',
    muscles: ['left.hamstrings', 'left.adductors', 'right.obliques'],
    camera: { azimuth: 8, elevation: 8 },
    base: {
      pelvis: { x: near(0), y: near(85) },
      leftLeg: { floor: [46, 0], yaw: 85, bend: 0 },
      rightLeg: { floor: [46, 0], yaw: -8, bend: 0 },
      arms: { upper: [1, 0, 0], palm: [0, -1, 0], shape: 'flat' },
    },
    keyframes: createStretchKeyframes({
      pelvis: { sideBend: 48 },
      spine: { sideBend: 24 },
      neck: { twist: -35 },
      leftArm: { space: 'shin', target: [0, -13, 8], palm: [0, 0, -1], fingers: [0, -1, -0.15], shape: 'flat' },
      rightArm: { upper: [0, 1, 0], palm: [0, 0, 1] },
    }),
  },
  {
    id: 'deep-squat-hold',
    muscles: ['adductors', 'glutes', 'calves'],
    camera: { azimuth: 28, elevation: 10 },
    base: extendPose(standing, {
      legs: { floor: [22, 0], yaw: 32 },
      arms: {
        space: 'chest',
        target: [2.8, 10, 33],
        pole: [1, -0.6, 0],
        palm: [-1, 0, 0],
        fingers: [0, 1, 0.35],
        shape: 'flat',
      },
    }),
    keyframes: createStretchKeyframes({ pelvis: { y: 28, pitch: 24 }, spine: { flex: 8 }, neck: { flex: -22 } }),
  },
]
