import { memoize, range, sumBy, uniq } from 'es-toolkit'

import { type Exercise, FOCUS_AREAS, type FocusArea } from '@/mobile/domain/exercise'
import { getItemAt } from '@/mobile/domain/generator/arrays'

/** A minimal cover has at most one exercise for each area. */
const MAX_COVER_SIZE = FOCUS_AREAS.length

/** With this base, one exercise of a tier costs more than a whole cover from the tiers before it. */
const TIER_COST_BASE = MAX_COVER_SIZE + 1

type Selection = { exercises: Exercise[]; cost: number }
type Candidate = { exercise: Exercise; cost: number }

function toAreaMask(areas: readonly FocusArea[]): number {
  return areas.reduce((mask, area) => mask | (1 << FOCUS_AREAS.indexOf(area)), 0)
}

export function listUncoveredAreas(areas: readonly FocusArea[], exercises: readonly Exercise[]): FocusArea[] {
  return areas.filter(area => !exercises.some(exercise => exercise.focusAreas.includes(area)))
}

/** The fewest exercises of `pool` that cover `areas`, or Infinity. Memoized search over area bitmasks. */
export function getMinCoverSize(areas: readonly FocusArea[], pool: readonly Exercise[]): number {
  const exerciseMasks = uniq(pool.map(exercise => toAreaMask(exercise.focusAreas)))
  const getSize = memoize((uncoveredMask: number): number => {
    if (uncoveredMask === 0) return 0
    // Every cover includes the first uncovered area, so only the exercises that work it need a branch.
    const firstAreaMask = uncoveredMask & -uncoveredMask
    const branchMasks = exerciseMasks.filter(mask => (mask & firstAreaMask) !== 0)
    return 1 + Math.min(...branchMasks.map(mask => getSize(uncoveredMask & ~mask)))
  })
  return getSize(toAreaMask(areas))
}

/** 0/1 knapsack over (size, uncovered areas). `candidates` ascend by cost, and earlier ones win ties. */
function findCheapestCover(areas: readonly FocusArea[], candidates: readonly Candidate[], count: number): Exercise[] {
  const lowestPossibleCost = sumBy(candidates.slice(0, count), candidate => candidate.cost)
  const selectionsBySize = range(count + 1).map(() => new Map<number, Selection>())
  getItemAt(selectionsBySize, 0).set(toAreaMask(areas), { exercises: [], cost: 0 })
  const fullSelections = getItemAt(selectionsBySize, count)

  for (const { exercise, cost } of candidates) {
    const exerciseMask = toAreaMask(exercise.focusAreas)
    for (let size = count; size >= 1; size -= 1) {
      const selections = getItemAt(selectionsBySize, size)
      getItemAt(selectionsBySize, size - 1).forEach((smaller, uncoveredMask) => {
        const remainingMask = uncoveredMask & ~exerciseMask
        if (smaller.cost + cost < (selections.get(remainingMask)?.cost ?? Infinity)) {
          selections.set(remainingMask, { exercises: [...smaller.exercises, exercise], cost: smaller.cost + cost })
        }
      })
    }
    if (fullSelections.get(0)?.cost === lowestPossibleCost) break
  }

  const cover = fullSelections.get(0)
  if (cover === undefined) throw new Error(`No selection of count=${count} covers areas=${areas.join(',')}`)
  return cover.exercises
}

/**
 * Selects `count` exercises that cover `areas`, with as few as possible from the last tier, then from the tier before
 * it, and so on. Within a tier, earlier exercises are preferred. Throws when `count` is below the minimum cover size.
 */
export function selectCover(areas: readonly FocusArea[], tiers: readonly Exercise[][], count: number): Exercise[] {
  const candidates = tiers.flatMap((tier, tierIndex) =>
    tier.map(exercise => ({ exercise, cost: TIER_COST_BASE ** tierIndex })),
  )
  // Coverage displaces at most MAX_COVER_SIZE exercises, so the cheapest others belong to an optimal selection.
  const fixedCount = Math.max(0, count - MAX_COVER_SIZE)
  const fixed = candidates.slice(0, fixedCount).map(candidate => candidate.exercise)
  const remainingAreas = listUncoveredAreas(areas, fixed)
  return [...fixed, ...findCheapestCover(remainingAreas, candidates.slice(fixedCount), count - fixedCount)]
}
