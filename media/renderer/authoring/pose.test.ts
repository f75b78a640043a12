import { expect, test } from 'vitest'

import { createCycle, extendPose } from '@/media/renderer/authoring/pose'

test('an override in the same mode merges with the inherited limb', () => {
  const pose = extendPose({ legs: { floor: [11, 0], yaw: 6 } }, { leftLeg: { floor: [20, 0] } })
  expect(pose.leftLeg).toEqual({ floor: [20, 0], yaw: 6 })
})

test('an override in another mode replaces the inherited limb', () => {
  const pose = extendPose({ legs: { floor: [11, 0], yaw: 6 } }, { leftLeg: { flex: 90 } })
  expect(pose.leftLeg).toEqual({ flex: 90 })
})

test('an override of one side leaves the other side unchanged', () => {
  expect(extendPose({ arms: { flex: 10 } }, { leftArm: { flex: 90 } }).rightArm).toEqual({ flex: 10 })
})

test('pins replace the inherited pins', () => {
  expect(extendPose({ pins: { chest: { y: 0 } } }, { pins: { hips: { y: 0 } } }).pins).toEqual({ hips: { y: 0 } })
})

test('the keyframes of a cycle add up to its duration', () => {
  expect(createCycle(2, () => ({})).reduce((sum, { duration }) => sum + duration, 0)).toBeCloseTo(2)
})
