import { describe, expect, it } from 'vitest'

import { countExerciseOccurrences, setCustomDuration } from '@/mobile/domain/editing/custom-duration'
import { sumStepDurations } from '@/mobile/domain/routine'
import { createRounds } from '@/test/support/generator'

const steps = createRounds(['a'], ['a', 'b'])

function listCustomDurations(editedSteps) {
  return editedSteps.map(step => step.customDurationSec)
}

describe('setCustomDuration', () => {
  const input = { steps, stepOrder: 1, customDurationSec: 90, scope: 'step' }

  it('changes one step', () => {
    expect(listCustomDurations(setCustomDuration(input))).toEqual([null, 90, null])
  })

  it('changes the exercise in every round', () => {
    expect(listCustomDurations(setCustomDuration({ ...input, scope: 'every_round' }))).toEqual([90, 90, null])
  })

  it('replaces the generated duration in the total', () => {
    expect(sumStepDurations(setCustomDuration(input))).toBe(40 + 90 + 40)
  })

  it('resets with null', () => {
    expect(setCustomDuration({ ...input, steps: setCustomDuration(input), customDurationSec: null })).toEqual(steps)
  })

  it.each([5, 600])('accepts %d s', customDurationSec => {
    expect(setCustomDuration({ ...input, customDurationSec })[1].customDurationSec).toBe(customDurationSec)
  })

  it.each([4, 601, 7.5, NaN])('rejects %d s', customDurationSec => {
    expect(() => setCustomDuration({ ...input, customDurationSec })).toThrow()
  })

  it('throws for an unknown stepOrder', () => {
    expect(() => setCustomDuration({ ...input, stepOrder: 9 })).toThrow('stepOrder 9')
  })
})

describe('countExerciseOccurrences', () => {
  it('counts the steps that play the same exercise', () => {
    expect(steps.map(step => countExerciseOccurrences(steps, step.order))).toEqual([2, 2, 1])
  })
})
