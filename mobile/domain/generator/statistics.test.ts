import { intersection, meanBy, range, sumBy } from 'es-toolkit'
import { describe, expect, it } from 'vitest'

import { builtInExercises } from '@/mobile/catalog/index'
import { FOCUS_AREAS } from '@/mobile/domain/exercise'
import { countNeighbors, generateExercises } from '@/test/support/generator'

const SEEDS = range(200)

function generateWorkout(settings, seed, previousWorkouts = []) {
  const history = previousWorkouts.map(workout => workout.map(exercise => exercise.id))
  return generateExercises(
    { focusAreas: [...FOCUS_AREAS], totalMinutes: 20, ...settings },
    { exercises: builtInExercises, history, seed },
  )
}

/** Consecutive workouts, the newest first, each generated with the three before it as history. */
function generateSeries(settings) {
  return SEEDS.reduce((workouts, seed) => [generateWorkout(settings, seed, workouts.slice(0, 3)), ...workouts], [])
}

function measureMean(settings, getValue) {
  return meanBy(
    SEEDS.flatMap(seed => generateWorkout(settings, seed)),
    getValue,
  )
}

function getExpectedShuffledPostureChanges(workout) {
  const floorCount = workout.filter(exercise => exercise.posture === 'floor').length
  return (2 * floorCount * (workout.length - floorCount)) / workout.length
}

describe.each([1, 2, 3])('200 consecutive 20-minute full-body workouts at difficulty %i', difficulty => {
  const workouts = generateSeries({ difficulty })
  const countAll = isMatch => sumBy(workouts, workout => countNeighbors(workout, isMatch))

  it('share no exercise with the previous workout', () => {
    expect(countNeighbors(workouts, (first, second) => intersection(first, second).length > 0)).toBe(0)
  })

  it('have under 2% of neighbors with the same movement pattern', () => {
    const samePatternCount = countAll((first, second) => first.movementPattern === second.movementPattern)
    expect(samePatternCount / countAll(() => true)).toBeLessThan(0.02)
  })

  it('change posture at most half as often as a shuffled order', () => {
    const changeCount = countAll((first, second) => first.posture !== second.posture)
    expect(changeCount).toBeLessThanOrEqual(sumBy(workouts, getExpectedShuffledPostureChanges) / 2)
  })

  it.each(FOCUS_AREAS)('work %s in at least 15 of every 100 steps', area => {
    expect(meanBy(workouts.flat(), exercise => Number(exercise.focusAreas.includes(area)))).toBeGreaterThan(0.15)
  })
})

it.each(['general', 'fatburn', 'strength'])('never gives a beginner two high-impact neighbors under %s', goal => {
  const areBothHighImpact = (first, second) => first.isHighImpact && second.isHighImpact
  expect(sumBy(generateSeries({ difficulty: 1, goal }), workout => countNeighbors(workout, areBothHighImpact))).toBe(0)
})

describe('with an empty history', () => {
  it.each([1, 2, 3])('Fat Burn draws at least 1.5 times the cardio of General at difficulty %i', difficulty => {
    const measureCardioShare = goal => measureMean({ difficulty, goal }, exercise => Number(exercise.isCardio))
    expect(measureCardioShare('fatburn')).toBeGreaterThanOrEqual(1.5 * measureCardioShare('general'))
  })

  it.each([2, 3])('Strength has a higher mean difficulty than General at difficulty %i', difficulty => {
    const measureDifficulty = goal => measureMean({ difficulty, goal }, exercise => exercise.difficulty)
    expect(measureDifficulty('strength')).toBeGreaterThan(measureDifficulty('general'))
  })

  it.each([1, 2, 3])('selected dumbbells take over a fifth of the steps at difficulty %i', difficulty => {
    const settings = { difficulty, equipment: ['dumbbells'] }
    expect(measureMean(settings, exercise => exercise.equipment.length)).toBeGreaterThan(0.2)
  })
})
