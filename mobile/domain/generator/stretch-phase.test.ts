import { range, uniq } from 'es-toolkit'
import { describe, expect, it } from 'vitest'

import {
  createCooldownHolds,
  createPool,
  createWarmupMoves,
  generateExercises,
  generateOrThrow,
  listPhaseIds,
  listPhaseSteps,
} from '@/test/support/generator'

const mainPool = createPool('legs', 100)

describe.each([
  { phase: 'warmup', createItems: createWarmupMoves, createOthers: createCooldownHolds, first: 'floor' },
  { phase: 'cooldown', createItems: createCooldownHolds, createOthers: createWarmupMoves, first: 'standing' },
])('$phase', ({ phase, createItems, createOthers, first }) => {
  const generateWith = (items, settings = {}) =>
    generateOrThrow({ [phase]: true, ...settings }, { exercises: [...mainPool, ...items] })
  const items = createItems('item', 8, { defaultSec: 25 })

  it('is absent when switched off', () => {
    expect(listPhaseSteps(generateWith(items, { [phase]: false }).steps, phase)).toEqual([])
  })

  it.each([
    [14, 3],
    [15, 4],
    [29, 4],
    [30, 5],
  ])('of a %i-minute workout has %i distinct items', (totalMinutes, count) => {
    expect(uniq(listPhaseIds(generateWith(items, { totalMinutes }).steps, phase))).toHaveLength(count)
  })

  it('is sized by the computed length of Repeating Blocks', () => {
    const { steps } = generateWith(items, { timerStyle: 'blocks', blockSize: 2, rounds: 2, totalMinutes: 90 })
    expect(listPhaseSteps(steps, phase)).toHaveLength(3)
  })

  it('adds each defaultSec and no rest to an unchanged main set', () => {
    expect(generateWith(items, { totalMinutes: 10 }).totalSec).toBe(580 + 3 * 25)
  })

  it.each([
    { focusAreas: ['chest'] },
    { difficulty: 2 },
    { equipment: ['bench'] },
    { isHighImpact: true },
    { isWarmupEligible: false, isCooldownEligible: false },
  ])('omits an item with %j', overrides => {
    const { steps } = generateWith([items[0], ...createItems('rejected', 5, overrides)], { noJumping: true })
    expect(listPhaseIds(steps, phase)).toEqual(['item-0'])
  })

  it('omits the other stretch style', () => {
    const others = createOthers('other', 5, { isWarmupEligible: true, isCooldownEligible: true })
    expect(listPhaseSteps(generateWith(others).steps, phase)).toEqual([])
  })

  it('warns when too few items match', () => {
    expect(generateWith(items.slice(0, 3)).warnings).toEqual([`${phase}_too_small`])
  })

  it('spreads over the focus areas', () => {
    const coreItems = [
      ...createPool('crunch', 1, { focusAreas: ['core'] }),
      ...createItems('core', 1, { focusAreas: ['core'] }),
    ]
    const { steps } = generateWith([...items, ...coreItems], { focusAreas: ['legs', 'core'] })
    expect(listPhaseIds(steps, phase)).toContain('core-0')
  })

  it(`plays its ${first} items first`, () => {
    const exercises = [...mainPool, ...createItems('floor', 2, { posture: 'floor' }), ...createItems('standing', 2)]
    for (const seed of range(10)) {
      const played = generateExercises({ [phase]: true }, { exercises, seed }, phase)
      expect(played.slice(0, 2).map(item => item.posture)).toEqual([first, first])
    }
  })
})

it('plays the warm-up before the main set and the cool-down after it', () => {
  const exercises = [...mainPool, ...createWarmupMoves('move', 5), ...createCooldownHolds('hold', 5)]
  const { steps } = generateOrThrow({ warmup: true, cooldown: true, restSec: 0 }, { exercises })
  expect(uniq(steps.map(step => step.phase))).toEqual(['warmup', 'main', 'cooldown'])
})
