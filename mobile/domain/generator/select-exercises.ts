import { difference, intersection } from 'es-toolkit'

import type { Exercise } from '@/mobile/domain/exercise'
import { listUncoveredAreas, selectCover } from '@/mobile/domain/generator/coverage'
import { drawExercises } from '@/mobile/domain/generator/draw-exercises'
import type { Section } from '@/mobile/domain/generator/main-layout'
import { type RandomSource, shuffleWeighted } from '@/mobile/domain/generator/sampling'
import { groupByRecency, type RoutineHistory } from '@/mobile/domain/generator/variety'
import { getDurationWeight, getSettingsWeight } from '@/mobile/domain/generator/weights'
import type { GeneratorSettings } from '@/mobile/domain/generator-settings'

type SelectionInput = {
  pool: readonly Exercise[]
  section: Section
  history: RoutineHistory
  settings: GeneratorSettings
  random: RandomSource
}

/** Selects an exercise for each slot of `section`: coverage first, then variety, then balance and weights. */
export function selectExercises({ pool, section, history, settings, random }: SelectionInput): Exercise[] {
  const slotCount = section.slotDurationsSec.length
  if (slotCount === pool.length) return [...pool]

  const tiers = groupByRecency(pool, history)
  // The longest steps suit the fewest exercises, so they draw first.
  const durationsSec = [...section.slotDurationsSec].sort((first, second) => second - first)
  const drawn = drawExercises({ tiers, durationsSec, settings, random })
  if (listUncoveredAreas(settings.focusAreas, drawn).length === 0) return drawn

  const getWeight = (exercise: Exercise): number =>
    getSettingsWeight(exercise, settings) * getDurationWeight(exercise, settings.exerciseSec)
  const rankedTiers = tiers.map(tier => [
    ...intersection(drawn, tier),
    ...shuffleWeighted(difference(tier, drawn), getWeight, random),
  ])
  return selectCover(settings.focusAreas, rankedTiers, slotCount)
}
