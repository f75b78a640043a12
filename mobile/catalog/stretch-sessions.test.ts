import { sumBy, uniq } from 'es-toolkit'
import { describe, expect, it } from 'vitest'

import { builtInExercises } from '@/mobile/catalog'
import { stretchCategoryDetails, stretchSessions } from '@/mobile/catalog/stretch-sessions'
import { createExerciseMap, STRETCH_CATEGORIES } from '@/mobile/domain/exercise'
import { POSITION_CHANGE_SEC } from '@/mobile/domain/fixed-routine'

const stretchMap = createExerciseMap(builtInExercises.filter(entry => entry.kind === 'stretch'))

describe('stretch categories', () => {
  it('have the five display names', () => {
    const names = STRETCH_CATEGORIES.map(category => stretchCategoryDetails[category].name)
    expect(names).toEqual(['Quick Cool-down', 'Upper Body', 'Lower Body', 'Back & Hips', 'Full Body'])
  })

  it.each(STRETCH_CATEGORIES)('%s has at least three sessions', category => {
    expect(stretchSessions.filter(session => session.category === category).length).toBeGreaterThanOrEqual(3)
  })

  it.each(STRETCH_CATEGORIES)('%s has a built-in stretch as its cover', category => {
    expect([...stretchMap.keys()]).toContain(stretchCategoryDetails[category].coverExerciseId)
  })
})

describe('stretch sessions', () => {
  it.each(['id', 'name'] as const)('each have a unique %s', field => {
    const values = stretchSessions.map(session => session[field])
    expect(values).toEqual(uniq(values))
  })

  it('range from 3 to 20 minutes, position changes included', () => {
    const sessionMinutes = stretchSessions.map(({ exerciseIds }) => {
      const stretchSec = sumBy(exerciseIds, id => stretchMap.get(id)?.defaultSec ?? Number.NaN)
      return Math.round((stretchSec + (exerciseIds.length - 1) * POSITION_CHANGE_SEC) / 60)
    })
    expect([Math.min(...sessionMinutes), Math.max(...sessionMinutes)]).toEqual([3, 20])
  })
})

describe.each(stretchSessions)('stretch session $id', ({ exerciseIds }) => {
  const stretches = exerciseIds.map(id => stretchMap.get(id))

  it('references only built-in stretches', () => {
    expect(exerciseIds.filter(id => !stretchMap.has(id))).toEqual([])
  })

  it('repeats no stretch', () => {
    expect(exerciseIds).toEqual(uniq(exerciseIds))
  })

  it('has no move after a hold', () => {
    expect(stretches.map(stretch => stretch?.stretchStyle).join(' ')).not.toContain('hold move')
  })

  it('has no standing stretch after a floor stretch', () => {
    expect(stretches.map(stretch => stretch?.posture).join(' ')).not.toContain('floor standing')
  })
})
