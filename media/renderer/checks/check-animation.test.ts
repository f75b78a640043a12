import { expect, test } from 'vitest'

import * as basePoses from '@/media/renderer/authoring/base-poses'
import { checkAnimation } from '@/media/renderer/checks/check-animation'
import { measureSeam } from '@/media/renderer/checks/motion-checks'
import { createMotion } from '@/media/renderer/kinematics/motion'

const { standing, supine } = basePoses

function checkKeyframe(keyframe, options = {}) {
  const keyframes = [{ duration: 1 }, { duration: 1, ...keyframe }]
  return checkAnimation({ camera: { azimuth: 60, elevation: 10 }, base: standing, keyframes, ...options }).join('\n')
}

test.each([
  ['standing', basePoses.standing, []],
  ['highPlank', basePoses.highPlank, []],
  ['forearmPlank', basePoses.forearmPlank, []],
  ['kneePlank', basePoses.kneePlank, []],
  ['sidePlank', basePoses.sidePlank, []],
  ['quadruped', basePoses.quadruped, []],
  ['supine', basePoses.supine, []],
  ['hookLying', basePoses.hookLying, []],
  ['prone', basePoses.prone, []],
  ['sideLying', basePoses.sideLying, []],
  ['tallKneeling', basePoses.tallKneeling, []],
  ['halfKneeling', basePoses.halfKneeling, []],
  ['seated', basePoses.seated, []],
  ['hanging', basePoses.hanging, [basePoses.pullUpBar]],
  ['seatedOnBench', basePoses.seatedOnBench, [basePoses.benchAcross]],
  ['lyingOnBench', basePoses.lyingOnBench, [basePoses.benchLengthwise]],
])('the base pose %s has no fault', (_name, base, props) => {
  expect(checkKeyframe({}, { base, props })).toBe('')
})

test('reports a target that is out of reach, with its distance', () => {
  expect(checkKeyframe({ pelvis: { y: 104 } })).toMatch(/keyframe 1: leftLeg.floor is 10.\d cm out of reach/)
})

test('reports a pin that cannot be satisfied', () => {
  expect(checkKeyframe({ pelvis: { y: 90 }, pins: { head: { y: 20 } } })).toMatch(/pins.head.y = 20 is missed/)
})

test('reports a part below the floor', () => {
  expect(checkKeyframe({ pelvis: { y: 2 }, pins: {} }, { base: supine })).toMatch(/hips is [\d.]+ cm below the floor/)
})

test('reports a part inside a wall', () => {
  const props = [{ kind: 'wall', axis: 'z', position: -40 }]
  expect(checkKeyframe({ arms: { flex: -80 } }, { props })).toMatch(/leftHand is [\d.]+ cm inside the wall/)
})

test('reports a part inside a bench', () => {
  expect(checkKeyframe({}, { props: [basePoses.benchAcross] })).toMatch(/inside the bench/)
})

test('reports a wall that hides the figure', () => {
  expect(checkKeyframe({}, { props: [{ kind: 'wall', axis: 'z', position: 80 }] })).toMatch(/behind the wall/)
})

test('reports a figure without support', () => {
  expect(checkKeyframe({ pelvis: { y: 120 }, legs: { flex: 0 } })).toMatch(/floats/)
})

test('accepts a figure without support during a jump', () => {
  expect(checkKeyframe({ jump: 26, legs: { flex: 0 } })).toBe('')
})

test('reports a foot that slides', () => {
  expect(checkKeyframe({ leftLeg: { floor: [50, 0], arc: 0 } })).toMatch(/leftFoot slides/)
})

test('accepts a foot that slides in a sliding movement', () => {
  expect(checkKeyframe({ leftLeg: { floor: [50, 0], arc: 0 } }, { isSliding: true })).toBe('')
})

test('reports a limb beyond its joint limit', () => {
  expect(checkKeyframe({ arms: { bend: 175 } })).toMatch(/leftArm elbow flexion is 175.0°/)
})

test('reports a spine beyond its range', () => {
  expect(checkKeyframe({ spine: { twist: 100 } })).toMatch(/spineTwist is 20.0° outside/)
})

test('reports a hand inside the torso', () => {
  expect(checkKeyframe({ leftArm: { space: 'chest', target: [5, 5, 3] } })).toMatch(/leftHand passes [\d.]+ cm deep/)
})

test('reports a transition that is too fast', () => {
  expect(checkKeyframe({ duration: 0.07, arms: { flex: 180 } })).toMatch(/A joint moves at/)
})

test('the seam check measures the difference between the last and first poses', () => {
  const keyframes = [
    { duration: 1, pelvis: { y: 90, z: 0 } },
    { duration: 1, pelvis: { y: 90, z: 10 } },
  ]
  const [first, last] = createMotion({ base: standing, keyframes }).keyframes
  const { amount, limit } = measureSeam(last.skeleton, first.skeleton)
  expect(amount).toBeCloseTo(10, 0)
  expect(amount).toBeGreaterThan(limit)
})
