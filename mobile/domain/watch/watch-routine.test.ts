import { randomUUID } from 'node:crypto'

import { range } from 'es-toolkit'
import { describe, expect, it } from 'vitest'

import { builtInExercises } from '@/mobile/catalog'
import { createExerciseMap } from '@/mobile/domain/exercise'
import { createWorkout } from '@/mobile/domain/playback/workout'
import { splitIntoFrames } from '@/mobile/domain/watch/frames'
import { encodeMessage } from '@/mobile/domain/watch/protocol'
import { createWatchRoutine, restoreWorkout } from '@/mobile/domain/watch/watch-routine'
import { createExercise, createRoutine, createSteps } from '@/test/support/factories'
import { createWatchResult, sampleWatchRoutine, sampleWorkout, watchExercises } from '@/test/support/watch-workout'

const OPTIONS = { getReadySec: 5, haptics: true }

it('restores the workout that it was created from', () => {
  expect(restoreWorkout(sampleWorkout.id, sampleWatchRoutine, watchExercises)).toEqual(sampleWorkout)
})

it('carries a custom time', () => {
  expect(sampleWatchRoutine.steps[2]).toEqual([1, 'm', 40, 90, 1])
})

it('omits a removed step and the rest after it', () => {
  const routine = createRoutine({ steps: createSteps(['deleted', 40], [null, 20], ['squat', 30]) })
  const workout = createWorkout({ id: 'id', title: 'Title', routine, exercises: watchExercises })!
  expect(createWatchRoutine(workout, OPTIONS).steps).toEqual([[0, 'm', 30, null, 1]])
})

describe('a routine at the import limits: 2,000 steps and 600 custom exercises with 60 emoji a name', () => {
  const customExercises = range(600).map(() => createExercise({ id: randomUUID(), name: '🏋'.repeat(60) }))
  const exercises = [...customExercises, ...builtInExercises]
  const steps = createSteps(...range(2000).map(index => [exercises[index % exercises.length].id, 600]))
  const routine = createRoutine({ steps: steps.map(step => ({ ...step, round: 100 })) })
  const workout = createWorkout({ id: 'id', title: '🏋'.repeat(60), routine, exercises: createExerciseMap(exercises) })!
  const watchRoutine = createWatchRoutine(workout, OPTIONS)

  it('fits in an application context', () => {
    expect(Buffer.byteLength(encodeMessage({ type: 'routine', routine: watchRoutine }))).toBeLessThan(256 * 1024)
  })

  it('has a result whose frames each fit in a message', () => {
    const result = createWatchResult()
    const text = encodeMessage({
      type: 'result',
      result: { ...result, workout: { ...result.workout, routine: watchRoutine } },
    })
    const frameSizes = splitIntoFrames(randomUUID(), text).map(frame => Buffer.byteLength(frame))
    expect(Math.max(...frameSizes)).toBeLessThan(64 * 1024)
  })
})
