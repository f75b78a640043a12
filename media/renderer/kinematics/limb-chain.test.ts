import fc from 'fast-check'
import { Quaternion, Vector3 } from 'three'
import { expect, test } from 'vitest'

import { getReach, solveForwardKinematics, solveInverseKinematics } from '@/media/renderer/kinematics/limb-chain'

const ORIGIN = new Vector3()
const FORWARD = new Vector3(0, 0, 1)

test('inverse kinematics puts the end on any target within reach', () => {
  const offset = fc.integer({ min: -25, max: 25 })
  fc.assert(
    fc.property(fc.constantFrom('arm', 'leg'), offset, fc.integer({ min: -40, max: -10 }), offset, (kind, x, y, z) => {
      const target = new Vector3(x, y, z)
      expect(solveInverseKinematics(kind, ORIGIN, target, FORWARD).end.position.distanceTo(target)).toBeCloseTo(0)
    }),
    { seed: 1 },
  )
})

test.each(['arm', 'leg'])('the middle joint of the %s points toward the pole', kind => {
  expect(solveInverseKinematics(kind, ORIGIN, new Vector3(0, -40, 0), FORWARD).lower.position.z).toBeGreaterThan(10)
})

test('a target out of reach yields a straight limb', () => {
  expect(solveInverseKinematics('leg', ORIGIN, new Vector3(0, -200, 0), FORWARD).bend).toBeCloseTo(0)
})

test('an elbow flexes forward and a knee backward', () => {
  const upper = { position: ORIGIN, rotation: new Quaternion() }
  expect(solveForwardKinematics('arm', upper, 90).end.position.z).toBeCloseTo(26)
  expect(solveForwardKinematics('leg', upper, 90).end.position.z).toBeCloseTo(-43)
})

test('a leg flexed by 120° reaches the length of one segment', () => {
  expect(getReach('leg', 120)).toBeCloseTo(43)
})
