import { minBy } from 'es-toolkit'

import type { Exercise, FocusArea } from '@/mobile/domain/exercise'
import { isImpactLimited } from '@/mobile/domain/generator/neighbor-cost'
import { pickWeighted, type RandomSource, shuffleWeighted } from '@/mobile/domain/generator/sampling'
import { getAreaWeight, getDurationWeight, getSettingsWeight } from '@/mobile/domain/generator/weights'
import type { GeneratorSettings } from '@/mobile/domain/generator-settings'

/** Breaks ties between equally loaded areas, so that a short draw tends to serve the large muscle groups. */
const AREA_PRIORITY: Record<FocusArea, number> = {
  legs: 20,
  back: 4,
  glutes: 4,
  chest: 3,
  core: 3,
  shoulders: 2,
  arms: 1,
}
const SECONDARY_AREA_LOAD = 0.5
const PATTERN_SHARE_PENALTY = 12
const MAX_BEGINNER_HIGH_IMPACT_SHARE = 1 / 3
const EXCESS_HIGH_IMPACT_WEIGHT = 0.01

type DrawInput = {
  /** Disjoint groups of candidates. A tier is exhausted before the next one is used. */
  tiers: readonly Exercise[][]
  /** One entry for each exercise to draw: its step duration, or null when it plays for its own `defaultSec`. */
  durationsSec: readonly (number | null)[]
  settings: GeneratorSettings
  random: RandomSource
}

type Candidate = { exercise: Exercise; settingsWeight: number }

/** Running totals of the exercises drawn so far. */
type Tally = {
  loadByArea: Map<FocusArea, number>
  countByPattern: Map<Exercise['movementPattern'], number>
  highImpactCount: number
}

function addToTally(tally: Tally, exercise: Exercise): void {
  exercise.focusAreas.forEach((area, index) => {
    tally.loadByArea.set(area, (tally.loadByArea.get(area) ?? 0) + (index === 0 ? 1 : SECONDARY_AREA_LOAD))
  })
  if (exercise.movementPattern !== 'other') {
    tally.countByPattern.set(exercise.movementPattern, (tally.countByPattern.get(exercise.movementPattern) ?? 0) + 1)
  }
  if (exercise.isHighImpact) tally.highImpactCount += 1
}

/** Keeps one movement pattern, or a beginner's jumps, from taking so many slots that they must be neighbors. */
function getMixWeight(exercise: Exercise, tally: Tally, drawCount: number, settings: GeneratorSettings): number {
  const patternShare = (tally.countByPattern.get(exercise.movementPattern) ?? 0) / drawCount
  const isExcessHighImpact =
    isImpactLimited(exercise, settings) && tally.highImpactCount + 1 > drawCount * MAX_BEGINNER_HIGH_IMPACT_SHARE
  return (isExcessHighImpact ? EXCESS_HIGH_IMPACT_WEIGHT : 1) / (1 + PATTERN_SHARE_PENALTY * patternShare)
}

/** Groups `tier` under each of `areas` that an exercise works. Areas with no exercise are omitted. */
function groupByArea(
  tier: readonly Exercise[],
  areas: readonly FocusArea[],
  settings: GeneratorSettings,
): Map<FocusArea, Candidate[]> {
  const candidates = tier.map(exercise => ({ exercise, settingsWeight: getSettingsWeight(exercise, settings) }))
  const candidatesByArea = new Map<FocusArea, Candidate[]>()
  for (const area of areas) {
    const areaCandidates = candidates.filter(({ exercise }) => exercise.focusAreas.includes(area))
    if (areaCandidates.length > 0) candidatesByArea.set(area, areaCandidates)
  }
  return candidatesByArea
}

function removeCandidate(candidatesByArea: Map<FocusArea, Candidate[]>, candidate: Candidate): void {
  for (const area of candidate.exercise.focusAreas) {
    const remaining = candidatesByArea.get(area)?.filter(other => other !== candidate) ?? []
    if (remaining.length > 0) candidatesByArea.set(area, remaining)
    else candidatesByArea.delete(area)
  }
}

/** Draws distinct exercises. Each draw serves the selected area that has had the least work so far. */
export function drawExercises({ tiers, durationsSec, settings, random }: DrawInput): Exercise[] {
  const areas = shuffleWeighted(settings.focusAreas, area => AREA_PRIORITY[area], random)
  const tally: Tally = { loadByArea: new Map(), countByPattern: new Map(), highImpactCount: 0 }
  const drawn: Exercise[] = []

  for (const tier of tiers) {
    const candidatesByArea = groupByArea(tier, areas, settings)
    for (const durationSec of durationsSec.slice(drawn.length)) {
      const leastLoaded = minBy([...candidatesByArea], ([area]) => tally.loadByArea.get(area) ?? 0)
      if (leastLoaded === undefined) break

      const [area, candidates] = leastLoaded
      const getWeight = ({ exercise, settingsWeight }: Candidate): number =>
        settingsWeight *
        getAreaWeight(exercise, area) *
        getMixWeight(exercise, tally, durationsSec.length, settings) *
        (durationSec === null ? 1 : getDurationWeight(exercise, durationSec))
      const candidate = pickWeighted(candidates, getWeight, random)

      removeCandidate(candidatesByArea, candidate)
      addToTally(tally, candidate.exercise)
      drawn.push(candidate.exercise)
    }
  }
  return drawn
}
