import { expect, test } from 'vitest'

import { createExerciseMap } from '@/mobile/domain/exercise'
import { getStepContext } from '@/mobile/domain/playback/playback-progress'
import { createWorkout } from '@/mobile/domain/playback/workout'
import { getPlayableSteps, isStretchRoutine, sumStepDurations } from '@/mobile/domain/routine'
import { createExercise, createRoutine, createSteps } from '@/test/support/factories'

const exercises = createExerciseMap([createExercise({ id: 'a' }), createExercise({ id: 'hold', kind: 'stretch' })])

test('a custom time replaces the generated one in the total', () => {
  const [first, second] = createSteps(['a', 40], ['a', 40])
  expect(sumStepDurations([{ ...first, customDurationSec: 90 }, second])).toBe(130)
})

test('a removed step and the rest after it are not playable', () => {
  const steps = createSteps(['a', 40], [null, 20], ['deleted', 40], [null, 20], ['a', 40])
  expect(getPlayableSteps(steps, exercises).map(step => step.order)).toEqual([0, 1, 4])
})

test('a routine whose last step is removed does not end with a rest', () => {
  const steps = createSteps(['a', 40], [null, 20], ['deleted', 40])
  expect(getPlayableSteps(steps, exercises).map(step => step.order)).toEqual([0])
})

test('a removed step is not counted in the progress', () => {
  const routine = createRoutine({ steps: createSteps(['deleted', 40], [null, 20], ['a', 40]) })
  const { steps } = createWorkout({ id: 'id', title: 'Title', routine, exercises })
  expect(getStepContext(steps, 0)).toMatchObject({ workStepNumber: 1, workStepCount: 1 })
})

test('a routine with no playable step gives no workout', () => {
  const routine = createRoutine({ steps: createSteps(['deleted', 40]) })
  expect(createWorkout({ id: 'id', title: 'Title', routine, exercises })).toBeNull()
})

test.each([
  [['hold'], true],
  [['hold', 'a'], false],
  [['deleted'], false],
])('steps of %j are a stretch routine: %s', (exerciseIds, expected) => {
  expect(isStretchRoutine(createSteps(...exerciseIds.map(id => [id, 30])), exercises)).toBe(expected)
})
