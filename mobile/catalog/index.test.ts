import { describe, expect, it } from 'vitest'

import { builtInExercises } from '@/mobile/catalog'
import {
  DIFFICULTIES,
  EQUIPMENT,
  type Exercise,
  exerciseSchema,
  FOCUS_AREAS,
  splitCues,
} from '@/mobile/domain/exercise'

const exercises = builtInExercises.filter(entry => entry.kind === 'exercise')
const bodyweightExercises = exercises.filter(entry => entry.equipment.length === 0)
const stretches = builtInExercises.filter(entry => entry.kind === 'stretch')
const moveStretches = stretches.filter(entry => entry.stretchStyle === 'move')
const holdStretches = stretches.filter(entry => entry.stretchStyle === 'hold')
const allCues = builtInExercises.flatMap(splitCues)

/** Returns the ids of the entries that fail `isValid`, so that a failed assertion names them. */
function findInvalidIds(entries: Exercise[], isValid: (entry: Exercise) => boolean) {
  return entries.filter(entry => !isValid(entry)).map(entry => entry.id)
}

function findDuplicates(values: string[]) {
  return values.filter((value, index) => values.indexOf(value) !== index)
}

describe('catalog totals', () => {
  it('has at least 180 exercises without equipment', () => {
    expect(bodyweightExercises.length).toBeGreaterThanOrEqual(180)
  })

  it('has at least 28 move stretches', () => {
    expect(moveStretches.length).toBeGreaterThanOrEqual(28)
  })

  it('has at least 44 hold stretches', () => {
    expect(holdStretches.length).toBeGreaterThanOrEqual(44)
  })

  it('has at least 35 cardio exercises', () => {
    expect(exercises.filter(entry => entry.isCardio).length).toBeGreaterThanOrEqual(35)
  })

  it('has at least 10 low-impact cardio exercises without equipment', () => {
    const lowImpactCardio = bodyweightExercises.filter(entry => entry.isCardio && !entry.isHighImpact)
    expect(lowImpactCardio.length).toBeGreaterThanOrEqual(10)
  })

  it('has at least 20 beginner exercises for pyramid steps of 120 seconds', () => {
    const longExercises = bodyweightExercises.filter(entry => entry.difficulty === 1 && entry.maxRecommendedSec >= 120)
    expect(longExercises.length).toBeGreaterThanOrEqual(20)
  })
})

describe.each(EQUIPMENT)('equipment %s', equipment => {
  const equipmentExercises = exercises.filter(entry => entry.equipment.includes(equipment))

  it('has at least 12 exercises', () => {
    expect(equipmentExercises.length).toBeGreaterThanOrEqual(12)
  })

  it('has at least 4 beginner exercises', () => {
    expect(equipmentExercises.filter(entry => entry.difficulty === 1).length).toBeGreaterThanOrEqual(4)
  })
})

describe.each(FOCUS_AREAS)('focus area %s without equipment', focusArea => {
  function filterEntries(entries: Exercise[], difficulty: number) {
    return entries.filter(entry => entry.focusAreas.includes(focusArea) && entry.difficulty === difficulty)
  }

  it.each([
    { minimum: 12, difficulty: 1 },
    { minimum: 8, difficulty: 2 },
    { minimum: 5, difficulty: 3 },
  ])('has at least $minimum exercises of difficulty $difficulty', ({ minimum, difficulty }) => {
    expect(filterEntries(bodyweightExercises, difficulty).length).toBeGreaterThanOrEqual(minimum)
  })

  it('has at least 8 beginner exercises without jumping', () => {
    const lowImpactExercises = filterEntries(bodyweightExercises, 1).filter(entry => !entry.isHighImpact)
    expect(lowImpactExercises.length).toBeGreaterThanOrEqual(8)
  })

  it('has at least 5 beginner warm-up moves', () => {
    expect(filterEntries(moveStretches, 1).length).toBeGreaterThanOrEqual(5)
  })

  it('has at least 5 beginner cool-down holds', () => {
    expect(filterEntries(holdStretches, 1).length).toBeGreaterThanOrEqual(5)
  })

  it('has at least 3 movement patterns for beginners', () => {
    const patterns = new Set(filterEntries(bodyweightExercises, 1).map(entry => entry.movementPattern))
    expect(patterns.size).toBeGreaterThanOrEqual(3)
  })

  it('has both standing and floor exercises for beginners', () => {
    const postures = new Set(filterEntries(bodyweightExercises, 1).map(entry => entry.posture))
    expect(postures).toEqual(new Set(['standing', 'floor']))
  })
})

describe.each(DIFFICULTIES)('difficulty %i without equipment', difficulty => {
  it('has at least 10 movement patterns', () => {
    const levelExercises = bodyweightExercises.filter(entry => entry.difficulty === difficulty)
    expect(new Set(levelExercises.map(entry => entry.movementPattern)).size).toBeGreaterThanOrEqual(10)
  })
})

describe('every entry', () => {
  it('satisfies the exercise schema', () => {
    expect(findInvalidIds(builtInExercises, entry => exerciseSchema.safeParse(entry).success)).toEqual([])
  })

  it('has a unique id', () => {
    expect(findDuplicates(builtInExercises.map(entry => entry.id))).toEqual([])
  })

  it('has a slug as its id', () => {
    expect(findInvalidIds(builtInExercises, entry => /^[a-z0-9]+(-[a-z0-9]+)*$/.test(entry.id))).toEqual([])
  })

  it('has its id as its video key', () => {
    expect(findInvalidIds(builtInExercises, entry => entry.videoKey === entry.id)).toEqual([])
  })

  it('is not custom', () => {
    expect(findInvalidIds(builtInExercises, entry => !entry.isCustom)).toEqual([])
  })

  it('has a name that is unique ignoring case and punctuation', () => {
    const normalizedNames = builtInExercises.map(entry => entry.name.toLowerCase().replace(/\W/g, ''))
    expect(findDuplicates(normalizedNames)).toEqual([])
  })

  it('has a name of at most 28 characters', () => {
    expect(findInvalidIds(builtInExercises, entry => entry.name.length <= 28)).toEqual([])
  })

  it('is not a left or right variant', () => {
    expect(findInvalidIds(builtInExercises, entry => !/\b(left|right)\b/i.test(entry.name))).toEqual([])
  })

  it('has at most three focus areas', () => {
    expect(findInvalidIds(builtInExercises, entry => entry.focusAreas.length <= 3)).toEqual([])
  })

  it('lists each focus area once', () => {
    expect(findInvalidIds(builtInExercises, entry => findDuplicates(entry.focusAreas).length === 0)).toEqual([])
  })

  it('needs at most one kind of equipment', () => {
    expect(findInvalidIds(builtInExercises, entry => entry.equipment.length <= 1)).toEqual([])
  })

  it('has a default duration within its recommended maximum', () => {
    expect(findInvalidIds(builtInExercises, entry => entry.defaultSec <= entry.maxRecommendedSec)).toEqual([])
  })

  it('has an even default duration when it is per side', () => {
    const perSideEntries = builtInExercises.filter(entry => entry.isPerSide)
    expect(findInvalidIds(perSideEntries, entry => entry.defaultSec % 2 === 0)).toEqual([])
  })

  it('is high-impact when it is a jump, hop or jog', () => {
    const jumps = builtInExercises.filter(
      entry => entry.movementPattern === 'jump' || /\b(jump|jumping|hop|jog)\b/i.test(entry.name),
    )
    expect(findInvalidIds(jumps, entry => entry.isHighImpact)).toEqual([])
  })

  it('has 3 or 4 cues', () => {
    expect(findInvalidIds(builtInExercises, entry => [3, 4].includes(splitCues(entry).length))).toEqual([])
  })
})

describe('every cue', () => {
  it('starts with a capital letter and ends with a period', () => {
    expect(allCues.filter(cue => !/^[A-Z].*\.$/.test(cue))).toEqual([])
  })

  it('has at most 60 characters', () => {
    expect(allCues.filter(cue => cue.length > 60)).toEqual([])
  })

  it('belongs to one entry', () => {
    expect(findDuplicates(allCues)).toEqual([])
  })

  it('mentions no chair, towel or door', () => {
    expect(allCues.filter(cue => /\b(chair|towel|door)/i.test(cue))).toEqual([])
  })
})

describe('stretches', () => {
  it('all have a style', () => {
    expect(findInvalidIds(stretches, entry => entry.stretchStyle !== null)).toEqual([])
  })

  it('all have a category', () => {
    expect(findInvalidIds(stretches, entry => entry.stretchCategory !== null)).toEqual([])
  })

  it('need no equipment', () => {
    expect(findInvalidIds(stretches, entry => entry.equipment.length === 0)).toEqual([])
  })

  it('supply the warm-up with exactly the moves', () => {
    expect(builtInExercises.filter(entry => entry.isWarmupEligible)).toEqual(moveStretches)
  })

  it('supply the cool-down with exactly the holds', () => {
    expect(builtInExercises.filter(entry => entry.isCooldownEligible)).toEqual(holdStretches)
  })
})
