import { range, uniq } from 'es-toolkit'
import { describe, expect, it } from 'vitest'

import { createExercise } from '@/test/support/factories'
import {
  createPool,
  createWarmupMoves,
  generateExercises,
  generateOrThrow,
  listPhaseIds,
} from '@/test/support/generator'

const SEEDS = range(30)

function listIds(exercises) {
  return exercises.map(exercise => exercise.id)
}

function generateIds(settings, options) {
  return listPhaseIds(generateOrThrow(settings, options).steps)
}

function createBlock(blockSize, focusAreas = ['legs']) {
  return { timerStyle: 'blocks', blockSize, rounds: 1, focusAreas }
}

/** The share of `favored` in ten-step routines drawn from it and as many plain exercises. */
function measureShare(settings, favored) {
  const exercises = [...createPool('favored', 50, favored), ...createPool('plain', 50)]
  const ids = SEEDS.flatMap(seed => generateIds({ ...createBlock(10), ...settings }, { exercises, seed }))
  return ids.filter(id => id.startsWith('favored')).length / ids.length
}

describe('filters', () => {
  it.each([
    ['another focus area', {}, createExercise({ focusAreas: ['chest'] })],
    ['a higher difficulty', { difficulty: 2 }, createExercise({ difficulty: 3 })],
    ['missing equipment', { equipment: ['bench'] }, createExercise({ equipment: ['bench', 'dumbbells'] })],
    ['high impact under noJumping', { noJumping: true }, createExercise({ isHighImpact: true })],
    ['the stretch kind', {}, createWarmupMoves('move', 1)[0]],
  ])('repeats exercises rather than draw one with %s', (_, settings, rejected) => {
    const ids = generateIds(settings, { exercises: [...createPool('legs', 2), rejected] })
    expect(uniq(ids).sort()).toEqual(['legs-0', 'legs-1'])
  })

  it.each([
    ['a selected secondary area', {}, { focusAreas: ['glutes', 'legs'] }],
    ['a lower difficulty', { difficulty: 3 }, { difficulty: 1 }],
    ['no equipment when some is selected', { equipment: ['bench'] }, { equipment: [] }],
    ['isCustom', {}, { isCustom: true }],
  ])('draws an exercise with %s', (_, settings, overrides) => {
    expect(generateIds(settings, { exercises: createPool('accepted', 1, overrides) })).toContain('accepted-0')
  })
})

describe('coverage', () => {
  it('finds the only cover, which omits the exercise with the most areas', () => {
    const exercises = [
      createExercise({ id: 'widest', focusAreas: ['chest', 'back', 'core', 'glutes'] }),
      createExercise({ id: 'upper', focusAreas: ['chest', 'back', 'arms'] }),
      createExercise({ id: 'lower', focusAreas: ['core', 'glutes', 'legs'] }),
    ]
    const settings = createBlock(2, ['chest', 'back', 'arms', 'core', 'glutes', 'legs'])
    for (const seed of SEEDS) expect(generateIds(settings, { exercises, seed }).sort()).toEqual(['lower', 'upper'])
  })

  it('reuses one recent exercise when only that covers an area', () => {
    const chest = createPool('chest', 5, { focusAreas: ['chest'] })
    const options = { exercises: [...createPool('legs', 20), ...chest], history: [listIds(chest)] }
    const ids = generateIds(createBlock(10, ['legs', 'chest']), options)
    expect(ids.filter(id => id.startsWith('chest'))).toHaveLength(1)
  })
})

describe('variety', () => {
  const [fresh, newest, middle, oldest] = ['fresh', 'newest', 'middle', 'oldest'].map(name => createPool(name, 3))
  const exercises = [...newest, ...middle, ...oldest, ...fresh]
  const history = [newest, middle, oldest].map(listIds)

  it('avoids the last three routines', () => {
    expect(generateIds(createBlock(3), { exercises, history }).sort()).toEqual(listIds(fresh))
  })

  it('reuses the least recently used exercises when the pool runs out', () => {
    expect(generateIds(createBlock(6), { exercises, history }).sort()).toEqual(listIds([...fresh, ...oldest]))
  })

  it('dates an exercise by its latest use', () => {
    const options = { exercises: [...newest, ...middle], history: [newest, middle, newest].map(listIds) }
    expect(generateIds(createBlock(3), options).sort()).toEqual(listIds(middle))
  })

  it('ignores a fourth routine', () => {
    const options = { exercises, history: [...history, listIds(fresh)] }
    expect(generateIds(createBlock(3), options).sort()).toEqual(listIds(fresh))
  })

  it.each(['standard', 'pyramid', 'blocks', 'addon'])('changes the %s order when there is no other set', timerStyle => {
    for (const seed of SEEDS) {
      const previousIds = generateIds({ timerStyle }, { exercises: fresh, seed })
      expect(generateIds({ timerStyle }, { exercises: fresh, history: [previousIds], seed })).not.toEqual(previousIds)
    }
  })
})

describe('balance and weights', () => {
  it('gives areas equal shares, whatever their pool sizes', () => {
    const exercises = [...createPool('legs', 90), ...createPool('core', 10, { focusAreas: ['core'] })]
    const drawn = generateExercises(createBlock(10, ['legs', 'core']), { exercises })
    expect(drawn.filter(exercise => exercise.focusAreas[0] === 'core')).toHaveLength(5)
  })

  it.each([
    ['the chosen level', { difficulty: 2 }, { difficulty: 2 }],
    ['cardio under Fat Burn', { goal: 'fatburn' }, { isCardio: true }],
    ['selected equipment', { equipment: ['dumbbells'] }, { equipment: ['dumbbells'] }],
  ])('favors %s', (_, settings, favored) => {
    expect(measureShare(settings, favored)).toBeGreaterThan(0.65)
  })

  it('favors the chosen level more under Strength', () => {
    const generalShare = measureShare({ difficulty: 2 }, { difficulty: 2 })
    expect(measureShare({ difficulty: 2, goal: 'strength' }, { difficulty: 2 })).toBeGreaterThan(generalShare)
  })

  it.each([
    ['whose primary area is not selected', {}, { focusAreas: ['chest', 'legs'] }],
    ['that are per side when steps are short', { exerciseSec: 10 }, { isPerSide: true }],
    ['that cannot last the step', { exerciseSec: 90 }, { maxRecommendedSec: 30 }],
  ])('rarely draws exercises %s', (_, settings, disfavored) => {
    expect(measureShare(settings, disfavored)).toBeLessThan(0.1)
  })
})
