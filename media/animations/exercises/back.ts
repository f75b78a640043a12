import { fingertipsAtTemples, proneChestLift } from '@/media/animations/floor-poses'
import { hookLying, prone, quadruped, standing } from '@/media/renderer/authoring/base-poses'
import { extendPose, near } from '@/media/renderer/authoring/pose'
import type { Animation, Pose } from '@/media/renderer/authoring/types'

const bentOver: Pose = extendPose(standing, { pelvis: { pitch: 60 }, neck: { flex: -8 }, legs: { bend: 28 } })

const proneHover: Pose = extendPose(proneChestLift, { legs: { upper: [0.04, 0.2, -1] } })

/** The knee bends early, so that the foot clears the floor as it passes under the hip. */
const birdDogHalfCrunch: Pose = {
  pelvis: { pitch: near(72) },
  spine: { flex: 16 },
  rightArm: { flex: 125, abduct: -10, bend: 65, shape: 'fist' },
  leftLeg: { flex: 48, bend: 98, ankle: 45 },
}

export const animations: Animation[] = [
  {
    id: 'back-extension',
    muscles: ['erectors', 'upperBack'],
    camera: { azimuth: 76, elevation: 20 },
    base: extendPose(prone, { arms: { ...fingertipsAtTemples, pole: [1, 0.1, 0] } }),
    keyframes: [
      { duration: 1.2, hold: 0.3 },
      { duration: 1.2, hold: 0.6, pelvis: { pitch: 88 }, spine: { flex: -32 }, pins: proneChestLift.pins },
    ],
  },
  {
    id: 'prone-cobra',
    muscles: ['erectors', 'upperBack', 'rearDeltoids'],
    camera: { azimuth: 84, elevation: 9 },
    base: extendPose(prone, { arms: { upper: [0.3, -0.15, -1], palm: [0, -1, 0], shape: 'flat' } }),
    keyframes: [
      { duration: 1.1, hold: 0.3 },
      {
        duration: 1.1,
        hold: 3,
        pelvis: { pitch: 90 },
        spine: { flex: -28 },
        neck: { flex: 10 },
        pins: proneChestLift.pins,
        arms: { upper: [0.4, 0.08, -1], palm: [0.4, -1, 0], protract: -3 },
      },
    ],
  },
  {
    id: 'prone-y-raise',
    muscles: ['trapezius', 'upperBack', 'rearDeltoids'],
    camera: { azimuth: 14, elevation: 36 },
    base: extendPose(prone, { arms: { upper: [0.7, -0.12, 1], palm: [-1, 0, 0.7], shape: 'fist' } }),
    keyframes: [
      { duration: 1, hold: 0.2 },
      { duration: 1, hold: 0.6, arms: { upper: [0.7, 0.34, 1], protract: -2 } },
    ],
    posterIndex: 0,
  },
  {
    id: 'prone-t-raise',
    muscles: ['upperBack', 'rearDeltoids', 'trapezius'],
    camera: { azimuth: 24, elevation: 26 },
    base: extendPose(prone, { arms: { upper: [1, -0.14, 0], palm: [0, -1, 0], shape: 'flat' } }),
    keyframes: [
      { duration: 1, hold: 0.2 },
      { duration: 1, hold: 0.6, arms: { upper: [1, 0.28, 0], protract: -3 } },
    ],
  },
  {
    id: 'wall-angel',
    muscles: ['trapezius', 'upperBack', 'rearDeltoids', 'sideDeltoids'],
    camera: { azimuth: 28, elevation: 8 },
    props: [{ kind: 'wall', axis: 'z', position: -11.5 }],
    base: {
      pelvis: { y: 91 },
      neck: { flex: -4 },
      legs: { floor: [12, 14], yaw: 6 },
      arms: { upper: [1, -0.15, -0.18], lower: [0.05, 1, -0.06], palm: [0, 0, 1], shape: 'flat' },
    },
    keyframes: [
      { duration: 1.5, hold: 0.2 },
      { duration: 1.5, hold: 0.3, arms: { upper: [0.48, 1, -0.2], lower: [0.15, 1, -0.06] } },
    ],
    posterIndex: 0,
  },
  {
    id: 'bent-over-row',
    muscles: ['latissimus', 'upperBack', 'biceps'],
    camera: { azimuth: 100, elevation: 14 },
    base: extendPose(bentOver, { arms: { shape: 'fist' } }),
    keyframes: [
      { duration: 1, hold: 0.15, arms: { flex: 58, abduct: 3, bend: 5, protract: 2 } },
      { duration: 1, hold: 0.5, arms: { flex: -28, abduct: 12, bend: 96, protract: -3 } },
    ],
  },
  {
    id: 'bent-over-reverse-fly',
    muscles: ['rearDeltoids', 'upperBack', 'trapezius'],
    camera: { azimuth: 34, elevation: 20 },
    base: extendPose(bentOver, { pelvis: { pitch: 68 }, arms: { flex: 70, rotate: -80, bend: 16, pronate: -80 } }),
    keyframes: [
      { duration: 1.1, hold: 0.15, arms: { abduct: 4, protract: 2 } },
      { duration: 1.1, hold: 0.5, arms: { abduct: 92, protract: -3 } },
    ],
  },
  {
    id: 'standing-lat-pulldown',
    muscles: ['latissimus', 'upperBack'],
    camera: { azimuth: 156, elevation: 8 },
    base: extendPose(standing, { arms: { rotate: 88, pronate: 80, shape: 'fist' } }),
    keyframes: [
      { duration: 1.2, hold: 0.2, arms: { abduct: 148, bend: 6 } },
      { duration: 1.2, hold: 0.5, spine: { flex: -4 }, arms: { abduct: 24, rotate: 78, bend: 132, protract: -3 } },
    ],
  },
  {
    id: 'swimmer',
    muscles: ['erectors', 'glutes', 'rearDeltoids'],
    camera: { azimuth: 76, elevation: 18 },
    isAlternating: true,
    base: extendPose(proneHover, {
      spine: { flex: -20 },
      arms: { upper: [0.12, -0.08, 1], palm: [0, -1, 0], shape: 'flat' },
    }),
    keyframes: [
      {
        duration: 0.4,
        rightArm: { upper: [0.12, 0.34, 1] },
        leftLeg: { upper: [0.04, 0.32, -1] },
        rightLeg: { upper: [0.04, 0.08, -1] },
      },
    ],
  },
  {
    id: 'superman-pull',
    muscles: ['latissimus', 'upperBack', 'erectors', 'glutes'],
    camera: { azimuth: 46, elevation: 34 },
    base: extendPose(proneHover, { arms: { flex: -16, rotate: 90, pronate: 85, shape: 'fist' } }),
    keyframes: [
      { duration: 1, hold: 0.2, arms: { abduct: 166, bend: 4 } },
      { duration: 1, hold: 0.4, spine: { flex: -30 }, arms: { abduct: 30, bend: 135, protract: -3 } },
    ],
  },
  {
    id: 'reverse-snow-angel',
    muscles: ['upperBack', 'trapezius', 'rearDeltoids'],
    camera: { azimuth: 56, elevation: 38 },
    base: extendPose(proneChestLift, { spine: { flex: -14 }, arms: { flex: -12, pronate: -88, shape: 'flat' } }),
    keyframes: [
      { duration: 1.7, hold: 0.2, arms: { abduct: 14 } },
      { duration: 1.7, hold: 0.2, arms: { abduct: 164 } },
    ],
  },
  {
    id: 'reverse-elbow-push-up',
    muscles: ['upperBack', 'rearDeltoids', 'latissimus', 'triceps'],
    camera: { azimuth: 100, elevation: 10 },
    base: extendPose(hookLying, { arms: { joint: [25, -24], lift: 25.2, shape: 'fist' } }),
    keyframes: [
      { duration: 1, hold: 0.2 },
      {
        duration: 1,
        hold: 0.5,
        pelvis: { pitch: -70 },
        spine: { flex: -8 },
        neck: { flex: 4 },
        pins: { hips: { y: 0 } },
        arms: { protract: -3 },
      },
    ],
  },
  {
    id: 'bird-dog-crunch',
    muscles: ['abdominals', 'erectors', 'left.glutes'],
    camera: { azimuth: 76, elevation: 12 },
    base: extendPose(quadruped, { pelvis: { twist: 6 }, spine: { twist: -6 } }),
    keyframes: [
      {
        duration: 0.65,
        hold: 0.4,
        rightArm: { flex: 170, shape: 'fist' },
        leftLeg: { flex: -10, ankle: 25 },
      },
      { ...birdDogHalfCrunch, duration: 0.65 },
      {
        duration: 0.65,
        hold: 0.3,
        pelvis: { pitch: near(56) },
        spine: { flex: 44 },
        neck: { flex: 15 },
        rightArm: { flex: 80, abduct: -24, bend: 120, shape: 'fist' },
        leftLeg: { flex: 110, abduct: -14, bend: 138, ankle: 50 },
      },
      { ...birdDogHalfCrunch, duration: 0.65 },
    ],
  },
  {
    id: 'superman-rock',
    muscles: ['erectors', 'glutes', 'hamstrings'],
    camera: { azimuth: 86, elevation: 12 },
    base: {
      // The estimate is below the floor, so the solver rests the torso's lowest point on it.
      pelvis: { y: near(0) },
      spine: { flex: -38 },
      arms: { flex: 168, abduct: 6, pronate: 80, shape: 'flat' },
      legs: { flex: -18, abduct: 2, ankle: 55 },
    },
    keyframes: [
      { duration: 0.7, pelvis: { z: -2, pitch: 82 } },
      { duration: 0.7, pelvis: { z: 3, pitch: 110 } },
    ],
  },
]
