import { createStretchKeyframes } from '@/media/animations/stretches/stretch-keyframes'
import {
  handsBehindHead,
  highPlank,
  hookLying,
  prone,
  quadruped,
  seated,
  sidePlank,
  supine,
} from '@/media/renderer/authoring/base-poses'
import { extendPose, near } from '@/media/renderer/authoring/pose'
import type { Animation } from '@/media/renderer/authoring/types'

export const animations: Animation[] = [
  {
    id: 'push-up',
    muscles: ['chest', 'triceps', 'frontDeltoids'],
    camera: { azimuth: 55, elevation: 13 },
    base: extendPose(highPlank, { arms: { floor: [27, 42] } }),
    keyframes: [
      { duration: 1.1, hold: 0.25 },
      { duration: 1.1, hold: 0.1, arms: { bend: 126 } },
    ],
    posterIndex: 1,
  },
  {
    id: 'side-plank',
    muscles: ['obliques', 'abdominals'],
    camera: { azimuth: 76, elevation: 11 },
    base: extendPose(sidePlank, { leftArm: { upper: [0, 1, 0], palm: [1, 0, 0], shape: 'flat' } }),
    keyframes: [{ duration: 0.2, hold: 3.4 }],
  },
  {
    id: 'bicycle-crunch',
    muscles: ['abdominals', 'obliques'],
    camera: { azimuth: 80, elevation: 20 },
    isAlternating: true,
    base: extendPose(supine, {
      pelvis: { pitch: -96 },
      neck: { flex: 15 },
      pins: { hips: { y: 0 } },
      arms: handsBehindHead,
    }),
    keyframes: [
      {
        duration: 0.9,
        hold: 0.15,
        spine: { flex: 50, twist: 38 },
        leftLeg: { flex: 108, bend: 105, ankle: 25 },
        rightLeg: { flex: 14, bend: 0, ankle: 25 },
      },
    ],
  },
  {
    id: 'glute-bridge',
    muscles: ['glutes', 'hamstrings'],
    camera: { azimuth: 75, elevation: 12 },
    base: extendPose(hookLying, { pelvis: { z: near(0) }, legs: { floor: [11, 44] } }),
    keyframes: [
      { duration: 1, hold: 0.2, pins: { hips: { y: 0 }, chest: { y: 0, z: -44 }, head: { y: 0 } } },
      {
        duration: 1,
        hold: 0.5,
        pelvis: { y: near(35), pitch: near(-120) },
        hipFlex: 0,
        neck: { flex: near(45) },
        pins: { chest: { y: 0, z: -44 }, head: { y: 0 } },
      },
    ],
  },
  {
    id: 'bird-dog',
    muscles: ['erectors', 'glutes'],
    camera: { azimuth: 72, elevation: 16 },
    isAlternating: true,
    base: quadruped,
    keyframes: [
      { duration: 1, hold: 0.1 },
      {
        duration: 1,
        hold: 0.6,
        rightArm: { upper: [0.05, 0.05, 1], shape: 'flat' },
        leftLeg: { upper: [0, 0.03, -1], ankle: 15 },
      },
    ],
  },
  {
    id: 'superman',
    muscles: ['erectors', 'glutes', 'rearDeltoids'],
    camera: { azimuth: 72, elevation: 20 },
    base: extendPose(prone, { arms: { upper: [0.15, -0.15, 1], palm: [0, -1, 0], shape: 'flat' } }),
    keyframes: [
      { duration: 1, hold: 0.3 },
      {
        duration: 1,
        hold: 0.7,
        pelvis: { pitch: 92 },
        spine: { flex: -28 },
        pins: { hips: { y: 0 } },
        arms: { upper: [0.15, 0.3, 1] },
        legs: { upper: [0.04, 0.24, -1] },
      },
    ],
  },
  {
    id: 'childs-pose',
    muscles: ['latissimus', 'erectors'],
    camera: { azimuth: 74, elevation: 17 },
    base: {
      pelvis: { y: near(46), z: near(0), pitch: near(80) },
      legs: { joint: [19, 0], yaw: 16 },
      arms: { floor: [21, 66], bend: 0 },
    },
    keyframes: createStretchKeyframes({
      pelvis: { y: near(27), z: near(-38), pitch: near(66) },
      spine: { flex: 46 },
      neck: { flex: -12 },
      arms: { bend: undefined },
      pins: { head: { y: 0.5 }, hips: { y: 16 } },
    }),
  },
  {
    id: 'seated-forward-fold',
    muscles: ['hamstrings', 'erectors'],
    camera: { azimuth: 78, elevation: 12 },
    base: seated,
    keyframes: [
      { duration: 1.5, hold: 0.3 },
      {
        duration: 1.5,
        hold: 3.6,
        pelvis: { pitch: 30 },
        spine: { flex: 24 },
        neck: { flex: -8 },
        arms: { space: 'thigh', target: [6, -76, 9], palm: [-1, 0, -0.6], fingers: [0, -1, 0] },
      },
    ],
  },
  {
    id: 'downward-dog',
    muscles: ['hamstrings', 'calves', 'latissimus'],
    camera: { azimuth: 98, elevation: 10 },
    base: {
      pelvis: { y: near(48), z: near(-3), pitch: near(80) },
      legs: { joint: [11, -6], pitch: 80 },
      arms: { floor: [21, 58], bend: 0 },
    },
    keyframes: createStretchKeyframes({
      pelvis: { y: near(82), z: near(-17), pitch: near(135) },
      legs: { floor: [11, -62], pitch: 14, bend: 0 },
      pins: { head: { y: 19 } },
    }),
  },
]
