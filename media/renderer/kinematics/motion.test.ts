import { range } from 'es-toolkit'
import { expect, test } from 'vitest'

import { highPlank, quadruped, standing } from '@/media/renderer/authoring/base-poses'
import { createCycle } from '@/media/renderer/authoring/pose'
import { getCenterOfMass, getPartSpheres } from '@/media/renderer/kinematics/body-spheres'
import { getUndersideHeight } from '@/media/renderer/kinematics/extremities'
import { createMotion, sampleMotion } from '@/media/renderer/kinematics/motion'

function sampleSkeletons(base, keyframes, options = {}) {
  const motion = createMotion({ base, keyframes, ...options })
  return range(motion.frameCount).map(frame => sampleMotion(motion, frame).skeleton)
}

const sampleRepetition = (base, keyframe) => sampleSkeletons(base, [{ duration: 1 }, { duration: 1, ...keyframe }])
const getHeight = (skeleton, part) => getUndersideHeight(getPartSpheres(skeleton, part))
const getSpread = values => Math.max(...values) - Math.min(...values)

test('a wide stance lowers the pelvis until the feet reach the floor', () => {
  const [skeleton] = sampleSkeletons(standing, [{ duration: 1, legs: { floor: [50, 0] } }])
  expect(skeleton.spine.pelvis.position.y).toBeLessThan(86)
  expect(getHeight(skeleton, 'leftFoot')).toBeCloseTo(0, 1)
})

test('a hinge keeps the centre of mass over the feet', () => {
  const [skeleton] = sampleSkeletons(standing, [{ duration: 1, pelvis: { pitch: 80 } }])
  expect(skeleton.spine.pelvis.position.z).toBeLessThan(-8)
  expect(Math.abs(getCenterOfMass(skeleton).z)).toBeLessThan(5)
})

test('planted hands stay in place during a push-up', () => {
  const skeletons = sampleRepetition(highPlank, { arms: { bend: 110 } })
  expect(getSpread(skeletons.map(({ limbs }) => limbs.leftArm.end.position.z))).toBeCloseTo(0, 1)
})

test('legs that are declared straight stay straight during a push-up', () => {
  const skeletons = sampleRepetition(highPlank, { arms: { bend: 110 } })
  expect(Math.max(...skeletons.map(({ limbs }) => limbs.leftLeg.bend))).toBeLessThan(1)
})

test('a supporting knee stays in place while the hips rock back', () => {
  const skeletons = sampleRepetition(quadruped, { pelvis: { z: -50 } })
  expect(getSpread(skeletons.map(({ limbs }) => limbs.leftLeg.lower.position.z))).toBeLessThan(0.5)
})

test('a pin sets the height of the underside of its part', () => {
  const [skeleton] = sampleSkeletons(highPlank, [
    { duration: 1, arms: { bend: undefined }, pins: { chest: { y: 10 } } },
  ])
  expect(getHeight(skeleton, 'chest')).toBeCloseTo(10, 0)
})

test('a free arm stays straight while it swings overhead', () => {
  const skeletons = sampleRepetition(standing, { arms: { abduct: 170 } })
  expect(Math.max(...skeletons.map(({ limbs }) => limbs.leftArm.bend))).toBeCloseTo(8)
})

test('a stepping foot leaves the floor', () => {
  const skeletons = sampleRepetition(standing, { leftLeg: { floor: [11, 50] } })
  expect(getHeight(skeletons[15], 'leftFoot')).toBeGreaterThan(5)
})

test('the feet stay planted during a takeoff until the legs are straight', () => {
  const skeletons = sampleSkeletons(standing, [
    { duration: 0.5, pelvis: { y: 55, pitch: 30 } },
    { duration: 0.5, jump: 25 },
  ])
  const crouchedSkeletons = skeletons.filter(({ spine }) => spine.pelvis.position.y < 90)
  expect(Math.max(...crouchedSkeletons.map(skeleton => getHeight(skeleton, 'leftFoot')))).toBeCloseTo(0, 1)
  expect(getHeight(skeletons[15], 'leftFoot')).toBeGreaterThan(20)
})

test('an alternating animation continues with its mirror image', () => {
  const skeletons = sampleSkeletons(standing, [{ duration: 1, leftLeg: { flex: 80, bend: 90 } }], {
    isAlternating: true,
  })
  const leftKnee = skeletons[0].limbs.leftLeg.lower.position
  expect(skeletons[30].limbs.rightLeg.lower.position.distanceTo(leftKnee.clone().setX(-leftKnee.x))).toBeCloseTo(0, 1)
})

test('a cycle does not stop at its keyframes or at the loop seam', () => {
  const skeletons = sampleSkeletons(
    standing,
    createCycle(2, (_sine, _cosine, degrees) => ({ arms: { flex: degrees } })),
  )
  const wrists = skeletons.map(({ limbs }) => limbs.leftArm.end.position)
  const distances = wrists.map((wrist, frame) => wrist.distanceTo(wrists.at(frame - 1)))
  expect(Math.min(...distances)).toBeGreaterThan(0.7 * Math.max(...distances))
})

test('the figure breathes during a long hold', () => {
  const motion = createMotion({ base: standing, keyframes: [{ duration: 0.2, hold: 3 }] })
  expect([0, 45, 90].map(frame => sampleMotion(motion, frame).breath)).toEqual([0, 1, 0])
})
