import { range, uniq } from 'es-toolkit'
import { describe, expect, it } from 'vitest'

import { pickRerollExercise } from '@/mobile/domain/editing/reroll-exercise'
import { createExerciseMap } from '@/mobile/domain/exercise'
import { createExercise } from '@/test/support/factories'
import { createLegSettings, createRounds } from '@/test/support/generator'
import { createSeededRandom } from '@/test/support/random'

const current = createExercise({ id: 'current' })
const neighbor = createExercise({ id: 'neighbor', movementPattern: 'jump', isHighImpact: true })
const plain = createExercise({ id: 'plain' })

/** Rerolls the first step with 100 seeds. */
function listRerolledIds(
  alternatives,
  { settings = {}, history = [], steps = createRounds(['current', 'neighbor']) } = {},
) {
  const exercises = [current, neighbor, ...alternatives]
  const input = {
    steps,
    settings: createLegSettings(settings),
    stepOrder: 0,
    exercises,
    exerciseMap: createExerciseMap(exercises),
    recentRoutineExerciseIds: history,
  }
  return range(100).map(seed => pickRerollExercise({ ...input, random: createSeededRandom(seed) })?.id ?? null)
}

describe('pickRerollExercise', () => {
  it('returns null when there is no alternative', () => {
    expect(uniq(listRerolledIds([]))).toEqual([null])
  })

  it('prefers the least recently used exercise', () => {
    const ids = listRerolledIds([plain, createExercise({ id: 'recent' })], { history: [['recent'], ['plain']] })
    expect(uniq(ids)).toEqual(['plain'])
  })

  it('prefers an exercise that no other round plays', () => {
    const steps = createRounds(['current', 'neighbor'], ['used'])
    expect(uniq(listRerolledIds([plain, createExercise({ id: 'used' })], { steps }))).toEqual(['plain'])
  })

  it.each([{ movementPattern: 'jump' }, { isHighImpact: true }])('avoids sharing %j with a neighbor', overrides => {
    expect(uniq(listRerolledIds([plain, createExercise(overrides)]))).toEqual(['plain'])
  })

  it('accepts a conflict when it is the only alternative', () => {
    expect(uniq(listRerolledIds([createExercise({ id: 'jump', movementPattern: 'jump' })]))).toEqual(['jump'])
  })

  it.each([
    ['the goal', { goal: 'strength' }, { isCardio: true }],
    ["the neighbor's posture", {}, { posture: 'floor' }],
    ['the step duration', {}, { maxRecommendedSec: 20 }],
    ['the area of the replaced exercise', { focusAreas: ['legs', 'core'] }, { focusAreas: ['core'] }],
  ])('favors the exercise that suits %s', (_, settings, overrides) => {
    const ids = listRerolledIds([plain, createExercise(overrides)], { settings })
    expect(ids.filter(id => id === 'plain').length).toBeGreaterThan(70)
  })
})
