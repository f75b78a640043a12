import { groupBy, range, uniq } from 'es-toolkit'
import { describe, expect, it } from 'vitest'

import { getEffectiveRestSec } from '@/mobile/domain/generator/effective-rest'
import { createPool, generateOrThrow, listPhaseIds, listPhaseSteps } from '@/test/support/generator'

function listDurations(steps) {
  return listPhaseSteps(steps).map(step => step.durationSec)
}

/** Names the exercises A, B, C… by first appearance, and returns one string for each round. */
function describeRounds(steps) {
  const ids = uniq(listPhaseIds(steps))
  const rounds = Object.values(groupBy(listPhaseSteps(steps), step => step.round))
  return rounds.map(round => round.map(step => 'ABCDEFGH'[ids.indexOf(step.exerciseId)]).join(''))
}

describe('routine length', () => {
  it.each([
    [{ totalMinutes: 10 }, 10, 580],
    [{ totalMinutes: 10, goal: 'fatburn' }, 11, 580],
    [{ totalMinutes: 10, goal: 'strength' }, 9, 568],
    [{ totalMinutes: 7, restEvery: 3 }, 9, 400],
    [{ totalMinutes: 5, exerciseSec: 180, restSec: 120, goal: 'strength' }, 1, 180],
    [{ timerStyle: 'pyramid', totalMinutes: 20 }, 11, 1200],
    [{ timerStyle: 'blocks', blockSize: 4, rounds: 3, exerciseSec: 30 }, 12, 580],
    [{ timerStyle: 'addon', totalMinutes: 20 }, 15, 880],
    [{ timerStyle: 'addon_takeaway', totalMinutes: 20 }, 16, 940],
    [{ totalMinutes: 90, exerciseSec: 10, restSec: 0 }, 540, 5400],
  ])('%j gives %i work steps in %i s', (settings, stepCount, totalSec) => {
    const routine = generateOrThrow(settings)
    expect([listPhaseSteps(routine.steps).length, routine.totalSec]).toEqual([stepCount, totalSec])
  })
})

describe('rests', () => {
  it.each([
    ['general', 20, 20],
    ['fatburn', 20, 14],
    ['strength', 20, 26],
    ['fatburn', 45, 32],
    ['strength', 5, 7],
  ])('%s scales %i s to %i s, rounding half up', (goal, restSec, expectedSec) => {
    expect(getEffectiveRestSec({ goal, restSec })).toBe(expectedSec)
  })

  it('counts restEvery across rounds', () => {
    const { steps } = generateOrThrow({ timerStyle: 'blocks', blockSize: 2, rounds: 4, restEvery: 3 })
    expect(steps.filter(step => step.phase === 'rest').map(step => step.order)).toEqual([3, 7])
  })

  it('gives a rest the round of the step before it', () => {
    const { steps } = generateOrThrow({ timerStyle: 'blocks', blockSize: 2, rounds: 2 })
    expect(listPhaseSteps(steps, 'rest').map(step => step.round)).toEqual([1, 1, 2])
  })

  it('adds no rest after the last work step', () => {
    expect(generateOrThrow({ totalMinutes: 10 }).steps.at(-1).phase).toBe('main')
  })

  it('adds no rest of 0 s', () => {
    expect(listPhaseSteps(generateOrThrow({ restSec: 0 }).steps, 'rest')).toEqual([])
  })
})

describe('Standard', () => {
  it('counts exactly where floating-point division is off by one', () => {
    const settings = { totalMinutes: 7, exerciseSec: 10, restSec: 40, restEvery: 3 }
    expect(listPhaseSteps(generateOrThrow(settings).steps)).toHaveLength(18)
  })

  it('starts a new round when the pool is exhausted', () => {
    const { steps } = generateOrThrow({ totalMinutes: 10 }, { exercises: createPool('legs', 4) })
    expect(listPhaseSteps(steps).map(step => step.round)).toEqual([1, 1, 1, 1, 2, 2, 2, 2, 3, 3])
  })

  it('never starts a round with the exercise that just ended', () => {
    for (const seed of range(20)) {
      const { steps } = generateOrThrow({ totalMinutes: 7 }, { exercises: createPool('legs', 2), seed })
      expect(describeRounds(steps)).toEqual(['AB', 'AB', 'AB', 'A'])
    }
  })
})

describe('Pyramid', () => {
  it('rises and falls by half of exerciseSec, rounded half up', () => {
    const { steps } = generateOrThrow({ timerStyle: 'pyramid', totalMinutes: 7, exerciseSec: 45, restSec: 26 })
    expect(listDurations(steps)).toEqual([45, 68, 90, 68, 45])
  })

  it('spreads the remainder symmetrically in whole seconds', () => {
    const { steps } = generateOrThrow({ timerStyle: 'pyramid', totalMinutes: 20 })
    expect(listDurations(steps)).toEqual([45, 65, 85, 106, 126, 146, 126, 106, 85, 65, 45])
  })

  it('is a single step when no second level fits', () => {
    const { steps } = generateOrThrow({ timerStyle: 'pyramid', totalMinutes: 5, exerciseSec: 180 })
    expect(listDurations(steps)).toEqual([300])
  })
})

describe('Repeating Blocks', () => {
  const settings = { timerStyle: 'blocks', blockSize: 4, rounds: 3, exerciseSec: 30 }

  it('repeats the same block in every round', () => {
    expect(describeRounds(generateOrThrow(settings).steps)).toEqual(['ABCD', 'ABCD', 'ABCD'])
  })

  it('gives every round the full duration, whatever totalMinutes is', () => {
    expect(listDurations(generateOrThrow({ ...settings, totalMinutes: 5 }).steps)).toEqual(Array(12).fill(30))
  })

  it('caps the block at the pool size', () => {
    const { steps } = generateOrThrow(settings, { exercises: createPool('legs', 3) })
    expect(describeRounds(steps)).toEqual(['ABC', 'ABC', 'ABC'])
  })
})

describe('ladders', () => {
  it('Add-On plays exercises 1 to k in round k', () => {
    const { steps } = generateOrThrow({ timerStyle: 'addon', totalMinutes: 10 })
    expect(describeRounds(steps)).toEqual(['A', 'AB', 'ABC', 'ABCD'])
  })

  it('Take Away then drops the first exercise each round', () => {
    const { steps } = generateOrThrow({ timerStyle: 'addon_takeaway', totalMinutes: 10 })
    expect(describeRounds(steps)).toEqual(['A', 'AB', 'ABC', 'BC', 'C'])
  })

  it('has one step when no second round fits', () => {
    const { steps } = generateOrThrow({ timerStyle: 'addon', totalMinutes: 5, exerciseSec: 180 })
    expect(listDurations(steps)).toEqual([180])
  })

  it('caps the height at the pool size', () => {
    const { steps } = generateOrThrow({ timerStyle: 'addon', totalMinutes: 60 }, { exercises: createPool('legs', 3) })
    expect(describeRounds(steps)).toEqual(['A', 'AB', 'ABC'])
  })
})

describe.each([
  [{ timerStyle: 'standard', totalMinutes: 10 }, 10],
  [{ timerStyle: 'pyramid', totalMinutes: 20 }, 11],
  [{ timerStyle: 'blocks', blockSize: 4 }, 4],
  [{ timerStyle: 'addon', totalMinutes: 20 }, 5],
  [{ timerStyle: 'addon_takeaway', totalMinutes: 20 }, 4],
])('pool warning for %j', (settings, requestedCount) => {
  it('is absent when the pool is just large enough', () => {
    expect(generateOrThrow(settings, { exercises: createPool('legs', requestedCount) }).warnings).toEqual([])
  })

  it('is present when the pool is one short', () => {
    const { warnings } = generateOrThrow(settings, { exercises: createPool('legs', requestedCount - 1) })
    expect(warnings).toEqual(['pool_too_small'])
  })
})
