import { createStretchKeyframes } from '@/media/animations/stretches/stretch-keyframes'
import { handsOnHips, prone, quadruped, seated, supine, tallKneeling } from '@/media/renderer/authoring/base-poses'
import { extendPose, near } from '@/media/renderer/authoring/pose'
import type { Animation, ArmPose, Pose } from '@/media/renderer/authoring/types'

const handOnShin: ArmPose = {
  space: 'shin',
  target: [7.5, -3, 5],
  palm: [-0.3, 0, -1],
  fingers: [-0.75, -0.6, 0.2],
  pole: [1, -0.5, 0],
  protract: 3,
}

const handBehindThigh: ArmPose = {
  space: 'thigh',
  target: [10, -19, -1],
  palm: [-1, 0, 0.5],
  fingers: [-0.45, -0.35, -0.8],
  pole: [1, -0.3, -0.3],
  protract: 4,
}

const straddle: Pose = extendPose(seated, { legs: { floor: [76.5, 63], yaw: 47, pitch: -82 } })

const straddleMidway: Pose = { pelvis: { pitch: 34 }, spine: { flex: 12 }, leftArm: { floor: [15, 72] } }

export const animations: Animation[] = [
  {
    id: 'puppy-pose',
    muscles: ['latissimus', 'chest', 'upperBack'],
    camera: { azimuth: 82, elevation: 14 },
    base: extendPose(quadruped, { arms: { floor: [20, 71] } }),
    keyframes: createStretchKeyframes(
      { pelvis: { pitch: near(132) }, spine: { flex: -18 }, neck: { flex: -22 }, pins: { head: { y: 1 } } },
      { pelvis: { pitch: 108 } },
    ),
  },
  {
    id: 'thread-the-needle',
    muscles: ['upperBack', 'right.rearDeltoids', 'latissimus'],
    camera: { azimuth: 62, elevation: 20 },
    base: extendPose(quadruped, { leftArm: { floor: [23, 35], bend: undefined, pole: [1, 0, -0.4] } }),
    keyframes: createStretchKeyframes({
      pelvis: { pitch: near(118), twist: 10 },
      spine: { flex: 8, twist: 62 },
      neck: { sideBend: near(0), twist: 15 },
      rightArm: { upper: [-1, -0.06, -0.18], palm: [0, 1, 0] },
      pins: { rightShoulder: { y: 1 }, head: { y: 0.5 } },
    }),
  },
  {
    id: 'sphinx-pose',
    muscles: ['abdominals', 'erectors'],
    camera: { azimuth: 108, elevation: 20 },
    base: extendPose(prone, {
      pelvis: { pitch: 82 },
      spine: { flex: near(-40) },
      pins: { hips: { y: 0 } },
      arms: { joint: [18, 42], palm: [0, -1, 0], shape: 'flat' },
    }),
    keyframes: createStretchKeyframes(
      { neck: { flex: -20 }, arms: { shrug: -1 } },
      { neck: { flex: 14 }, arms: { protract: -2 } },
    ),
  },
  {
    id: 'cobra-stretch',
    muscles: ['abdominals', 'chest', 'hipFlexors'],
    camera: { azimuth: 62, elevation: 11 },
    base: extendPose(prone, { arms: { floor: [25, 35], pole: [0.25, -0.6, -1] } }),
    keyframes: createStretchKeyframes({
      pelvis: { pitch: 68 },
      spine: { flex: -46 },
      neck: { flex: -16 },
      pins: { hips: { y: 0 } },
    }),
  },
  {
    id: 'kneeling-hip-flexor-stretch',
    muscles: ['left.hipFlexors', 'left.quadriceps'],
    camera: { azimuth: 68, elevation: 10 },
    base: extendPose(tallKneeling, { rightLeg: { floor: [11, 56] }, arms: handsOnHips }),
    keyframes: createStretchKeyframes({ pelvis: { z: 17, pitch: -6 }, spine: { flex: 6 } }, { pelvis: { z: 2 } }),
  },
  {
    id: 'half-split',
    muscles: ['left.hamstrings', 'left.calves'],
    camera: { azimuth: 88, elevation: 10 },
    base: extendPose(tallKneeling, { pelvis: { z: near(0) }, leftLeg: { floor: [10, 77], pitch: -62, bend: 0 } }),
    keyframes: createStretchKeyframes(
      { pelvis: { pitch: 68 }, spine: { flex: 18 }, neck: { flex: -8 }, arms: { floor: [24, 48] } },
      { pelvis: { pitch: 12 }, arms: { upper: [0.15, -1, 0.1] } },
    ),
  },
  {
    id: 'butterfly-stretch',
    muscles: ['adductors', 'glutes'],
    camera: { azimuth: 22, elevation: 20 },
    base: extendPose(seated, {
      pelvis: { pitch: 5 },
      legs: { floor: [7.5, 30], roll: 72, pole: [1, 0.25, 0] },
      arms: { target: [13, 16, 24], palm: [0, -1, -0.4], fingers: [-0.2, -0.5, 1] },
    }),
    keyframes: createStretchKeyframes({}, { spine: { flex: 10 }, legs: { roll: 50, pole: [1, 1, 0] } }),
    posterIndex: 1,
  },
  {
    id: 'seated-spinal-twist',
    muscles: ['obliques', 'erectors', 'left.glutes'],
    camera: { azimuth: 58, elevation: 14 },
    base: extendPose(seated, {
      pelvis: { pitch: -6 },
      leftLeg: { floor: [7, 40] },
      leftArm: { floor: [22, -18], yaw: 120, shrug: -2 },
      rightArm: { target: [-7, 45, 31], palm: [0.4, 0, -1], fingers: [-1, 0, -0.5], pole: [1, -0.4, 0.2] },
    }),
    keyframes: createStretchKeyframes(
      {
        spine: { flex: 4, twist: 52 },
        neck: { twist: 45 },
        rightArm: { target: [-12, 44, 30], palm: [0.9, 0, -0.6], fingers: [-0.55, 0, -1] },
      },
      { spine: { flex: 8, twist: 14 } },
    ),
  },
  {
    id: 'seated-side-bend',
    muscles: ['left.obliques', 'left.latissimus', 'right.hamstrings'],
    camera: { azimuth: 10, elevation: 14 },
    base: extendPose(straddle, { leftArm: { abduct: 165, rotate: 90, bend: 10 } }),
    keyframes: createStretchKeyframes({
      pelvis: { pitch: 6 },
      spine: { flex: 6, sideBend: -48 },
      neck: { sideBend: -8 },
      leftArm: { abduct: 182, bend: 28 },
      rightArm: { space: 'thigh', target: [1, -54, 8.5], pole: [0.3, -1, 0.3] },
    }),
  },
  {
    id: 'figure-four-stretch',
    muscles: ['left.glutes', 'left.abductors'],
    camera: { azimuth: -48, elevation: 26 },
    base: extendPose(supine, {
      leftLeg: { space: 'oppositeThigh', target: [-3, -35, 11], pole: [1, -0.25, 0.6], ankle: -5 },
      rightLeg: { flex: 96, abduct: -3, bend: 112, ankle: 20 },
      leftArm: { ...handBehindThigh, space: 'oppositeThigh' },
      rightArm: handBehindThigh,
    }),
    keyframes: createStretchKeyframes({ leftLeg: { pole: [1, -0.1, 0.7] }, rightLeg: { flex: 116 } }),
  },
  {
    id: 'knees-to-chest-stretch',
    muscles: ['erectors', 'glutes'],
    camera: { azimuth: 78, elevation: 15 },
    base: extendPose(supine, { legs: { flex: 114, abduct: 3, bend: 120, ankle: 25 }, arms: handOnShin }),
    keyframes: createStretchKeyframes({
      pelvis: { pitch: -104 },
      spine: { flex: near(18) },
      legs: { flex: 128, bend: 138 },
      pins: { hips: { y: 2 }, chest: { y: 0 }, head: { y: 0 } },
    }),
  },
  {
    id: 'lying-glute-stretch',
    muscles: ['left.glutes', 'left.abductors'],
    camera: { azimuth: 50, elevation: 26 },
    base: extendPose(supine, {
      leftLeg: { flex: 120, bend: 115, ankle: 20 },
      leftArm: { ...handOnShin, target: [7.5, -10, 5] },
      rightArm: { ...handOnShin, space: 'oppositeShin' },
    }),
    keyframes: createStretchKeyframes({ leftLeg: { flex: 134, abduct: -20, rotate: 12, bend: 122 } }),
  },
  {
    id: 'lying-hamstring-stretch',
    muscles: ['left.hamstrings', 'left.calves'],
    camera: { azimuth: 72, elevation: 14 },
    base: extendPose(supine, {
      leftLeg: { flex: 102, bend: 80, ankle: 15 },
      leftArm: handBehindThigh,
      rightArm: { ...handBehindThigh, space: 'oppositeThigh' },
    }),
    keyframes: createStretchKeyframes({ leftLeg: { flex: 98, bend: 3, ankle: -8 } }),
  },
  {
    id: 'lying-spinal-twist',
    muscles: ['obliques', 'right.glutes', 'right.chest'],
    camera: { azimuth: 42, elevation: 36 },
    base: extendPose(supine, {
      legs: { flex: 80, abduct: -2, bend: 100, ankle: 20 },
      arms: { upper: [1, -0.12, 0], palm: [0, 1, 0] },
    }),
    keyframes: createStretchKeyframes({
      pelvis: { twist: 68 },
      spine: { twist: -68 },
      neck: { twist: -35 },
      leftLeg: { abduct: 24, rotate: -8 },
      rightLeg: { abduct: -31, rotate: 10 },
    }),
  },
  {
    id: 'happy-baby',
    muscles: ['glutes', 'adductors', 'hamstrings'],
    camera: { azimuth: 76, elevation: 22 },
    base: extendPose(supine, {
      pelvis: { pitch: -98 },
      spine: { flex: near(10) },
      pins: { hips: { y: 0 }, chest: { y: 0 }, head: { y: 0 } },
      legs: { upper: [0.5, 0.38, -0.78], lower: [0, 0.86, 0.48], ankle: -10 },
      arms: {
        space: 'foot',
        target: [7, 1, 9],
        palm: [-1, 0, 0],
        fingers: [0, -1, 0],
        pole: [1, 0.3, 0],
        shape: 'fist',
        protract: 4,
      },
    }),
    keyframes: createStretchKeyframes({ legs: { upper: [0.52, 0.2, -0.83], lower: [0, 0.97, 0.25] } }),
  },
  {
    id: 'lying-full-body-stretch',
    muscles: ['abdominals', 'latissimus'],
    camera: { azimuth: 52, elevation: 34 },
    base: supine,
    keyframes: createStretchKeyframes(
      { legs: { ankle: 58 }, arms: { flex: 180, abduct: 4, rotate: -70, shrug: 4, shape: 'flat' } },
      { legs: { ankle: 5 }, arms: { flex: 174, abduct: 42, rotate: -80, bend: 65 } },
    ),
  },
  {
    id: 'pigeon-pose',
    muscles: ['left.glutes', 'left.abductors', 'right.hipFlexors'],
    camera: { azimuth: 62, elevation: 20 },
    isSliding: true,
    base: {
      pelvis: { y: 18, pitch: near(52) },
      spine: { flex: -14 },
      neck: { flex: -12 },
      leftLeg: { upper: [0.32, -0.28, 0.9], lower: [-0.88, 0, -0.46], ankle: 30 },
      rightLeg: { upper: [0, -0.3, -1], lower: [0, 0.02, -1], ankle: 60 },
      arms: { floor: [20, 56], bend: 0 },
    },
    keyframes: createStretchKeyframes({
      pelvis: { pitch: near(72) },
      spine: { flex: 4 },
      arms: { joint: [18, 53], palm: [0, -1, 0], shape: 'flat' },
    }),
    posterIndex: 0,
  },
  {
    id: 'lizard-pose',
    muscles: ['right.hipFlexors', 'left.adductors', 'left.hamstrings', 'left.glutes'],
    camera: { azimuth: 60, elevation: 14 },
    base: {
      pelvis: { y: near(40), pitch: near(66) },
      neck: { flex: -16 },
      leftLeg: { floor: [34, 44], yaw: 24 },
      rightLeg: { joint: [10, -32] },
      leftArm: { floor: [15, 46], bend: 0 },
      rightArm: { floor: [21, 46], bend: 0 },
    },
    keyframes: createStretchKeyframes({ pelvis: { z: 2 }, spine: { flex: -10 } }, { pelvis: { z: -12 } }),
  },
  {
    id: 'seated-straddle-stretch',
    muscles: ['adductors', 'hamstrings', 'erectors'],
    camera: { azimuth: 40, elevation: 20 },
    base: extendPose(straddle, { neck: { flex: -10 }, arms: { floor: [15, 42] } }),
    keyframes: [
      { duration: 0.7, hold: 0.3, pelvis: { pitch: 22 }, spine: { flex: 10 } },
      { ...straddleMidway, duration: 0.7 },
      { duration: 0.7, hold: 3.2, pelvis: { pitch: 42 }, spine: { flex: 12 }, arms: { floor: [15, 72] } },
      { ...straddleMidway, duration: 0.7 },
    ],
    posterIndex: 2,
  },
  {
    id: 'camel-pose',
    muscles: ['chest', 'abdominals', 'hipFlexors', 'frontDeltoids'],
    camera: { azimuth: 76, elevation: 12 },
    base: extendPose(tallKneeling, { legs: { pitch: 80 } }),
    keyframes: createStretchKeyframes({
      pelvis: { z: 5, pitch: -22 },
      spine: { flex: near(-42) },
      neck: { flex: -4 },
      arms: { target: [14, 28, -41], bend: 0, palm: [-0.8, -0.6, 0], fingers: [0.1, -1, -0.4], protract: -3 },
    }),
  },
]
