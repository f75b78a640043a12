import { groupBy, range, sumBy, uniq } from 'es-toolkit'
import fc from 'fast-check'
import { describe, expect, it } from 'vitest'
import { z } from 'zod'

import { builtInExercises } from '@/mobile/catalog/index'
import { createExerciseMap, FOCUS_AREAS } from '@/mobile/domain/exercise'
import { generateRoutine } from '@/mobile/domain/generator/generate-routine'
import { planRoutine } from '@/mobile/domain/generator/plan-routine'
import { stepSchema } from '@/mobile/domain/routine'
import { createPoolArbitrary, settingsArbitrary } from '@/test/support/arbitraries'
import { createExercise, createSettings } from '@/test/support/factories'
import { countNeighbors, listPhaseIds, listPhaseSteps } from '@/test/support/generator'
import { createSeededRandom } from '@/test/support/random'

const RUN_OPTIONS = { seed: 20270110, numRuns: 200 }

const customExercises = range(500).map(index =>
  createExercise({ id: `custom-${index}`, isCustom: true, focusAreas: [FOCUS_AREAS[index % FOCUS_AREAS.length]] }),
)

function generateWithSeed(settings, exercises, seed, history = []) {
  return generateRoutine({ settings, exercises, recentRoutineExerciseIds: history, random: createSeededRandom(seed) })
}

function coversAreas(exercises, focusAreas) {
  return focusAreas.every(area => exercises.some(exercise => exercise.focusAreas.includes(area)))
}

describe.each([
  ['the catalog', fc.constant(builtInExercises)],
  ['a tiny pool', createPoolArbitrary({ minLength: 1, maxLength: 8 })],
  ['500 custom exercises', fc.constant([...builtInExercises, ...customExercises])],
])('any settings with %s', (_, exercisesArbitrary) => {
  /** Checks the second of two consecutive routines, so that the history is not empty. */
  function assertForEveryRoutine(check) {
    const property = fc.property(settingsArbitrary, exercisesArbitrary, fc.nat(), (settings, exercises, seed) => {
      const previous = generateWithSeed(settings, exercises, seed)
      fc.pre(previous.ok)
      const routine = generateWithSeed(settings, exercises, seed, [listPhaseIds(previous.steps)])
      const exerciseMap = createExerciseMap(exercises)
      check({ ...routine, settings, exercises, exerciseMap, previous, seed })
    })
    fc.assert(property, RUN_OPTIONS)
  }

  it('gives valid, consecutively numbered steps that add up to the total', () => {
    assertForEveryRoutine(({ steps, totalSec }) => {
      expect(z.array(stepSchema).max(2000).safeParse(steps).error).toBeUndefined()
      expect(steps.map(step => step.order)).toEqual(range(steps.length))
      expect(sumBy(steps, step => step.durationSec)).toBe(totalSec)
    })
  })

  it('fits the target, and a pyramid equals it', () => {
    assertForEveryRoutine(({ steps, settings }) => {
      const mainSec = sumBy([...listPhaseSteps(steps), ...listPhaseSteps(steps, 'rest')], step => step.durationSec)
      if (settings.timerStyle === 'pyramid') expect(mainSec).toBe(settings.totalMinutes * 60)
      if (settings.timerStyle !== 'blocks') expect(mainSec).toBeLessThanOrEqual(settings.totalMinutes * 60)
    })
  })

  it('obeys every filter in every phase', () => {
    assertForEveryRoutine(({ steps, settings, exerciseMap }) => {
      const violations = steps
        .flatMap(step => exerciseMap.get(step.exerciseId) ?? [])
        .filter(
          exercise =>
            exercise.difficulty > settings.difficulty ||
            (settings.noJumping && exercise.isHighImpact) ||
            exercise.equipment.some(item => !settings.equipment.includes(item)) ||
            exercise.focusAreas.every(area => !settings.focusAreas.includes(area)),
        )
      expect(violations).toEqual([])
    })
  })

  it('covers every focus area', () => {
    assertForEveryRoutine(({ steps, settings, exerciseMap }) => {
      const played = listPhaseIds(steps).map(id => exerciseMap.get(id))
      expect(coversAreas(played, settings.focusAreas)).toBe(true)
    })
  })

  it('repeats no exercise within a round', () => {
    assertForEveryRoutine(({ steps }) => {
      for (const round of Object.values(groupBy(listPhaseSteps(steps), step => step.round))) {
        expect(uniq(listPhaseIds(round))).toHaveLength(round.length)
      }
    })
  })

  it('plays no exercise twice in a row in Standard or Pyramid, unless it is the only one', () => {
    assertForEveryRoutine(({ steps, settings }) => {
      const ids = listPhaseIds(steps)
      fc.pre(['standard', 'pyramid'].includes(settings.timerStyle) && uniq(ids).length > 1)
      expect(countNeighbors(ids, (first, second) => first === second)).toBe(0)
    })
  })

  it('differs from the previous routine, unless it has one exercise', () => {
    assertForEveryRoutine(({ steps, previous }) => {
      fc.pre(uniq(listPhaseIds(steps)).length > 1)
      expect(listPhaseIds(steps)).not.toEqual(listPhaseIds(previous.steps))
    })
  })

  it('is deterministic for a random source', () => {
    assertForEveryRoutine(({ settings, exercises, previous, seed }) => {
      expect(generateWithSeed(settings, exercises, seed)).toEqual(previous)
    })
  })

  it('matches its plan', () => {
    assertForEveryRoutine(({ steps, totalSec, warnings, settings, exercises }) => {
      const plan = planRoutine({ settings, exercises })
      expect(plan).toMatchObject({
        mainSec: sumBy([...listPhaseSteps(steps), ...listPhaseSteps(steps, 'rest')], step => step.durationSec),
        mainStepCount: listPhaseSteps(steps).length,
        warmupCount: listPhaseSteps(steps, 'warmup').length,
        cooldownCount: listPhaseSteps(steps, 'cooldown').length,
        warnings,
        ...(plan.isTotalExact ? { totalSec } : {}),
      })
    })
  })

  it('suggests for a ladder only a work time that gives a longer routine', () => {
    const property = fc.property(settingsArbitrary, exercisesArbitrary, (settings, exercises) => {
      const plan = planRoutine({ settings, exercises })
      fc.pre(plan.ok && plan.suggestion?.reason === 'short_ladder')
      const suggestedPlan = planRoutine({
        settings: { ...settings, exerciseSec: plan.suggestion.exerciseSec },
        exercises,
      })
      expect(suggestedPlan.mainSec).toBeGreaterThan(plan.mainSec)
    })
    fc.assert(property, RUN_OPTIONS)
  })
})

describe('against an exhaustive search of small pools', () => {
  function listSubsets(items, size) {
    if (size === 0) return [[]]
    return items.flatMap((item, index) => listSubsets(items.slice(index + 1), size - 1).map(rest => [item, ...rest]))
  }

  /** Orders selections by their reuse of the newest routine, then of the second newest, then of the third. */
  function getReuseCost(ids, history) {
    const ages = ids.map(id => history.findIndex(routineIds => routineIds.includes(id)))
    return sumBy(ages, age => (age === -1 ? 0 : 100 ** (2 - age)))
  }

  function assertForEveryBlock(check) {
    const idsArbitrary = fc.subarray(range(12).map(index => `exercise-${index}`))
    const property = fc.property(
      createPoolArbitrary({ minLength: 10, maxLength: 12 }),
      fc.integer({ min: 2, max: 10 }),
      fc.array(idsArbitrary, { maxLength: 3 }),
      fc.nat(),
      (exercises, blockSize, history, seed) => {
        const covers = listSubsets(exercises, blockSize).filter(subset => coversAreas(subset, FOCUS_AREAS))
        const result = generateWithSeed(
          createSettings({ timerStyle: 'blocks', blockSize, rounds: 1 }),
          exercises,
          seed,
          history,
        )
        check({ result, covers, history })
      },
    )
    fc.assert(property, { ...RUN_OPTIONS, numRuns: 500 })
  }

  it('fails only when no selection covers the areas', () => {
    assertForEveryBlock(({ result, covers }) => {
      expect(result.ok).toBe(covers.length > 0)
    })
  })

  it('reuses no more of the history than coverage requires', () => {
    assertForEveryBlock(({ result, covers, history }) => {
      fc.pre(result.ok)
      const costs = covers.map(cover =>
        getReuseCost(
          cover.map(exercise => exercise.id),
          history,
        ),
      )
      expect(getReuseCost(listPhaseIds(result.steps), history)).toBe(Math.min(...costs))
    })
  })
})
