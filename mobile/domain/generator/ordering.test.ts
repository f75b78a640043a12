import { range } from 'es-toolkit'
import { describe, expect, it } from 'vitest'

import { countNeighbors, createPool, generateExercises } from '@/test/support/generator'

const hasSamePattern = (first, second) => first !== second && first.movementPattern === second.movementPattern
const areBothHighImpact = (first, second) => first.isHighImpact && second.isHighImpact
const hasPostureChange = (first, second) => first.posture !== second.posture

function createPatternPool(countByPattern) {
  return Object.entries(countByPattern).flatMap(([name, count]) => createPool(name, count, { movementPattern: name }))
}

/** The highest count of matching neighbors over 30 seeds. */
function countWorstCase(settings, exercises, isMatch) {
  return Math.max(...range(30).map(seed => countNeighbors(generateExercises(settings, { exercises, seed }), isMatch)))
}

describe('movement patterns', () => {
  it.each([9, 89])('separates a pattern that takes every other one of %i steps', totalMinutes => {
    const exercises = createPatternPool({ squat: (totalMinutes + 1) / 2, lunge: (totalMinutes - 5) / 2, hinge: 2 })
    expect(countWorstCase({ totalMinutes }, exercises, hasSamePattern)).toBe(0)
  })

  it('separates the last and first exercise of a repeated block', () => {
    const exercises = createPatternPool({ squat: 2, lunge: 2, hinge: 1 })
    expect(countWorstCase({ timerStyle: 'blocks', blockSize: 5 }, exercises, hasSamePattern)).toBe(0)
  })

  it('starts an Add-On with an exercise that can follow all the others', () => {
    const exercises = createPatternPool({ squat: 2, lunge: 2, hinge: 1 })
    expect(countWorstCase({ timerStyle: 'addon', totalMinutes: 20 }, exercises, hasSamePattern)).toBe(0)
  })

  it('does not treat "other" as a shared pattern', () => {
    const exercises = [...createPool('custom', 3), ...createPool('floor', 3, { posture: 'floor' })]
    expect(countWorstCase({ totalMinutes: 6 }, exercises, hasPostureChange)).toBe(1)
  })
})

describe('high impact', () => {
  const exercises = [...createPool('jump', 5, { isHighImpact: true }), ...createPool('floor', 4, { posture: 'floor' })]

  it('is never consecutive for a beginner', () => {
    expect(countWorstCase({ totalMinutes: 9 }, exercises, areBothHighImpact)).toBe(0)
  })

  it('may be consecutive above beginner', () => {
    expect(countWorstCase({ totalMinutes: 9, difficulty: 2 }, exercises, areBothHighImpact)).toBe(4)
  })
})

describe('posture', () => {
  const createMixedPool = count => [...createPool('floor', count, { posture: 'floor' }), ...createPool('up', count)]

  it('plays a short routine standing first, then on the floor', () => {
    const postures = generateExercises({ totalMinutes: 6 }, { exercises: createMixedPool(3) }).map(item => item.posture)
    expect(postures).toEqual(['standing', 'standing', 'standing', 'floor', 'floor', 'floor'])
  })

  it('alternates runs of seven in a long routine', () => {
    expect(countWorstCase({ totalMinutes: 28 }, createMixedPool(14), hasPostureChange)).toBe(3)
  })
})

describe('step duration', () => {
  it('gives the longest pyramid steps to the exercises that allow them', () => {
    const limitsSec = [50, 70, 90, 110, 130, 150, 130, 110, 90, 70, 50]
    const exercises = limitsSec.flatMap((limitSec, index) => createPool(`${index}`, 1, { maxRecommendedSec: limitSec }))
    for (const seed of range(30)) {
      const played = generateExercises({ timerStyle: 'pyramid', totalMinutes: 20 }, { exercises, seed })
      expect(played.map(exercise => exercise.maxRecommendedSec)).toEqual(limitsSec)
    }
  })
})
