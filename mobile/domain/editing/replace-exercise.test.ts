import { uniq } from 'es-toolkit'
import fc from 'fast-check'
import { describe, expect, it } from 'vitest'

import { builtInExercises } from '@/mobile/catalog/index'
import { listReplacements, replaceExercise } from '@/mobile/domain/editing/replace-exercise'
import { createExerciseMap } from '@/mobile/domain/exercise'
import { generateRoutine } from '@/mobile/domain/generator/generate-routine'
import { settingsArbitrary } from '@/test/support/arbitraries'
import { createExercise, createSteps } from '@/test/support/factories'
import {
  createCooldownHolds,
  createLegSettings,
  createPool,
  createRounds,
  createWarmupMoves,
  listPhaseIds,
  listPhaseSteps,
} from '@/test/support/generator'
import { createSeededRandom } from '@/test/support/random'

const legs = createPool('legs', 4)
const core = createPool('core', 2, { focusAreas: ['core'] })
const moves = createWarmupMoves('move', 2, { defaultSec: 25 })
const holds = createCooldownHolds('hold', 2)
const allExercises = [...legs, ...core, ...moves, ...holds]
const warmupSteps = [{ ...createSteps(['move-0', 30])[0], phase: 'warmup' }]

function listIds(steps, stepOrder, settings = {}, exercises = allExercises) {
  const exerciseMap = createExerciseMap(allExercises)
  const query = { steps, stepOrder, settings: createLegSettings(settings), exercises, exerciseMap }
  return listReplacements(query).map(exercise => exercise.id)
}

describe('listReplacements', () => {
  const bothAreas = { focusAreas: ['legs', 'core'] }

  it('lists the unused exercises that pass the filters', () => {
    expect(listIds(createRounds(['legs-0', 'legs-1']), 0)).toEqual(['legs-2', 'legs-3'])
  })

  it('lists only warm-up moves for a warm-up step', () => {
    expect(listIds(warmupSteps, 0)).toEqual(['move-1'])
  })

  it.each([
    ['move', 0, ['move-1']],
    ['hold', 1, ['hold-1']],
    ['removed step', 2, ['hold-1']],
  ])('lists only stretches for a %s of a stretch routine', (_description, stepOrder, expectedIds) => {
    expect(listIds(createSteps(['move-0', 25], ['hold-0', 30], ['deleted', 30]), stepOrder)).toEqual(expectedIds)
  })

  it('lists exercises for a removed main step when only the warm-up remains', () => {
    const steps = createSteps(['move-0', 25], ['deleted', 40]).with(0, warmupSteps[0])
    expect(listIds(steps, 1)).toEqual(legs.map(exercise => exercise.id))
  })

  it('keeps an area that only this step covers', () => {
    expect(listIds(createRounds(['core-0', 'legs-0']), 0, bothAreas)).toEqual(['core-1'])
  })

  it('keeps the area of an exercise that was just excluded', () => {
    const exercises = allExercises.filter(exercise => exercise.id !== 'core-0')
    expect(listIds(createRounds(['core-0', 'legs-0']), 0, bothAreas, exercises)).toEqual(['core-1'])
  })

  it('counts the coverage of another step whose exercise was just excluded', () => {
    const steps = createRounds(['core-0', 'core-1', 'legs-0'])
    expect(listIds(steps, 0, bothAreas, legs)).toEqual(['legs-1', 'legs-2', 'legs-3'])
  })

  it('restores the missing area on a removed step', () => {
    expect(listIds(createRounds(['deleted', 'legs-0']), 0, bothAreas)).toEqual(['core-0', 'core-1'])
  })

  it('offers replacements for a removed step when no single exercise restores every area', () => {
    expect(listIds(createRounds(['deleted-0', 'deleted-1']), 0, bothAreas)).toHaveLength(6)
  })

  it('offers an exercise of another Standard round, except the neighbor', () => {
    const steps = createRounds(['legs-0', 'legs-1', 'legs-2', 'legs-3'], ['legs-0'])
    expect(listIds(steps, 4)).toEqual(['legs-1', 'legs-2'])
  })

  it('omits exercises that join a ladder in later rounds', () => {
    const steps = createRounds(['legs-0'], ['legs-0', 'legs-1'], ['legs-0', 'legs-1', 'legs-2'])
    expect(listIds(steps, 0, { timerStyle: 'addon' })).toEqual(['legs-3'])
  })

  it('throws for a rest', () => {
    expect(() => listIds(createSteps(['legs-0', 40], [null, 20]), 1)).toThrow('stepOrder 1')
  })
})

describe('replaceExercise', () => {
  const exercise = createExercise({ id: 'new', defaultSec: 25 })
  const rounds = createRounds(['a', 'b'], ['a', 'b'])
  const replaceFirst = (steps, settings) =>
    replaceExercise({ steps, settings: createLegSettings(settings), stepOrder: 0, exercise })

  it.each(['blocks', 'addon', 'addon_takeaway'])('changes every round of %s', timerStyle => {
    expect(listPhaseIds(replaceFirst(rounds, { timerStyle }))).toEqual(['new', 'b', 'new', 'b'])
  })

  it.each(['standard', 'pyramid'])('changes one step of %s', timerStyle => {
    expect(listPhaseIds(replaceFirst(rounds, { timerStyle }))).toEqual(['new', 'b', 'a', 'b'])
  })

  it('keeps the generated and custom duration of a main step', () => {
    const [step] = replaceFirst([{ ...rounds[0], customDurationSec: 90 }])
    expect(step).toMatchObject({ durationSec: 40, customDurationSec: 90 })
  })

  it('gives a warm-up step the new defaultSec', () => {
    expect(replaceFirst(warmupSteps)[0].durationSec).toBe(25)
  })

  it('gives a step of a stretch routine the new defaultSec', () => {
    const steps = createSteps(['move-0', 60])
    const [step] = replaceExercise({ steps, settings: createLegSettings(), stepOrder: 0, exercise: moves[1] })
    expect(step.durationSec).toBe(25)
  })
})

it('keeps coverage and repeats nothing within a round, for any listed replacement', () => {
  const exercises = builtInExercises
  const exerciseMap = createExerciseMap(exercises)
  const property = fc.property(settingsArbitrary, fc.nat(), fc.nat(), (settings, seed, index) => {
    const routine = generateRoutine({
      settings,
      exercises,
      recentRoutineExerciseIds: [],
      random: createSeededRandom(seed),
    })
    fc.pre(routine.ok)
    const mainSteps = listPhaseSteps(routine.steps)
    const target = { steps: routine.steps, settings, stepOrder: mainSteps[index % mainSteps.length].order }
    const replacements = listReplacements({ ...target, exercises, exerciseMap })
    fc.pre(replacements.length > 0)

    const edited = listPhaseSteps(replaceExercise({ ...target, exercise: replacements[index % replacements.length] }))
    const coveredAreas = edited.flatMap(step => exerciseMap.get(step.exerciseId).focusAreas)
    expect(coveredAreas).toEqual(expect.arrayContaining(settings.focusAreas))
    expect(uniq(edited.map(step => `${step.round}:${step.exerciseId}`))).toHaveLength(edited.length)
  })
  fc.assert(property, { seed: 20270110, numRuns: 300 })
})
