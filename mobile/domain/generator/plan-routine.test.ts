import { describe, expect, it } from 'vitest'

import { planRoutine } from '@/mobile/domain/generator/plan-routine'
import { createLegSettings, createPool, createWarmupMoves } from '@/test/support/generator'

const legPool = createPool('legs', 100)

function createPlan(settings, exercises = legPool) {
  return planRoutine({ settings: createLegSettings(settings), exercises })
}

function createOnePerArea(focusAreas) {
  return focusAreas.flatMap(area => createPool(area, 1, { focusAreas: [area] }))
}

describe('failures', () => {
  it('names the areas with no matching exercise', () => {
    expect(createPlan({ focusAreas: ['chest', 'legs', 'back'] })).toEqual({
      ok: false,
      reason: 'area_without_exercises',
      uncoveredAreas: ['chest', 'back'],
    })
  })

  it('reports too few steps when no selection of that size covers the areas', () => {
    const focusAreas = ['chest', 'core', 'legs']
    expect(createPlan({ focusAreas, timerStyle: 'blocks', blockSize: 2 }, createOnePerArea(focusAreas))).toEqual({
      ok: false,
      reason: 'too_few_steps',
      uncoveredAreas: [],
    })
  })
})

describe('total', () => {
  const settings = { totalMinutes: 10, warmup: true }
  const createMixedMoves = count => [
    ...createWarmupMoves('short', count - 1, { defaultSec: 20 }),
    ...createWarmupMoves('long', 1, { defaultSec: 60 }),
  ]

  it('is exact when all stretches have one duration', () => {
    const plan = createPlan(settings, [...legPool, ...createWarmupMoves('move', 8, { defaultSec: 20 })])
    expect(plan).toMatchObject({ mainSec: 580, totalSec: 640, isTotalExact: true })
  })

  it('is exact when every stretch is used', () => {
    expect(createPlan(settings, [...legPool, ...createMixedMoves(3)])).toMatchObject({
      totalSec: 680,
      isTotalExact: true,
    })
  })

  it('is estimated from the mean duration when it depends on the draw', () => {
    expect(createPlan(settings, [...legPool, ...createMixedMoves(4)])).toMatchObject({
      totalSec: 670,
      isTotalExact: false,
    })
  })
})

describe('suggested work time for a ladder', () => {
  it.each([
    ['addon', 38, 1198],
    ['addon_takeaway', 28, 1180],
  ])('for a short 20-minute %s is the nearest that fills the target', (timerStyle, exerciseSec, mainSec) => {
    const settings = { timerStyle, totalMinutes: 20 }
    expect(createPlan(settings).suggestion.exerciseSec).toBe(exerciseSec)
    expect(createPlan({ ...settings, exerciseSec }).mainSec).toBe(mainSec)
  })

  it('is null when the ladder is exactly 10% short', () => {
    const plan = createPlan({ timerStyle: 'addon', totalMinutes: 10, exerciseSec: 54, restSec: 0 })
    expect(plan).toMatchObject({ mainSec: 540, suggestion: null })
  })

  it('is null for Standard', () => {
    expect(createPlan({ totalMinutes: 5, exerciseSec: 180 })).toMatchObject({
      mainSec: 180,
      suggestion: null,
    })
  })

  it('lengthens the steps when the pool caps the height', () => {
    const focusAreas = ['chest', 'core', 'legs']
    const settings = { focusAreas, timerStyle: 'addon', totalMinutes: 10, exerciseSec: 60 }
    expect(createPlan(settings, createOnePerArea(focusAreas)).suggestion.exerciseSec).toBe(83)
  })

  it('is the longest work time when the pool is too small to fill the target', () => {
    expect(createPlan({ timerStyle: 'addon', totalMinutes: 90 }, createPool('legs', 3)).suggestion.exerciseSec).toBe(
      180,
    )
  })

  it('is null when no work time does better', () => {
    const plan = createPlan({ timerStyle: 'addon', totalMinutes: 90, exerciseSec: 180 }, createPool('legs', 3))
    expect(plan.suggestion).toBeNull()
  })
})

describe('suggested work time for a pyramid', () => {
  it('is the longest that brings the peak down to 2 minutes', () => {
    expect(createPlan({ timerStyle: 'pyramid', totalMinutes: 30 }).suggestion).toEqual({
      reason: 'long_peak',
      exerciseSec: 15,
      peakSec: 184,
    })
  })

  it('is null when exercises already repeat', () => {
    expect(createPlan({ timerStyle: 'pyramid', totalMinutes: 30 }, createPool('legs', 3)).suggestion).toBeNull()
  })

  it('is null when the peak is within 2:30', () => {
    expect(createPlan({ timerStyle: 'pyramid', totalMinutes: 20 }).suggestion).toBeNull()
  })

  it('is the shortest when no work time brings the peak down to 2 minutes', () => {
    expect(createPlan({ timerStyle: 'pyramid', totalMinutes: 90 }).suggestion.exerciseSec).toBe(10)
  })

  it('is null when the work time is already the shortest', () => {
    expect(createPlan({ timerStyle: 'pyramid', totalMinutes: 90, exerciseSec: 10, restSec: 0 }).suggestion).toBeNull()
  })
})
