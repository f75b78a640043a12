import { chunk, range } from 'es-toolkit'
import { match } from 'ts-pattern'

import { getLadderHeight, getPyramidDurations, getStandardStepCount } from '@/mobile/domain/generator/timing'
import type { GeneratorSettings } from '@/mobile/domain/generator-settings'

/** A work step without an exercise. Steps of a section that share a `slotIndex` play the same exercise. */
type LayoutStep = { slotIndex: number; round: number; durationSec: number }

/** A run of work steps that is filled with distinct exercises, one for each slot. */
export type Section = { slotDurationsSec: number[]; steps: LayoutStep[] }

export type MainLayout = {
  /** One section for a block or ladder. One for each round of Standard and Pyramid. */
  sections: Section[]
  /** The number of distinct exercises that the settings ask for, before the cap at the pool size. */
  requestedExerciseCount: number
}

function createSequenceLayout(durationsSec: number[], poolSize: number): MainLayout {
  const sections = chunk(durationsSec, poolSize).map((slotDurationsSec, roundIndex) => ({
    slotDurationsSec,
    steps: slotDurationsSec.map((durationSec, slotIndex) => ({ slotIndex, round: roundIndex + 1, durationSec })),
  }))
  return { sections, requestedExerciseCount: durationsSec.length }
}

function listRoundSlots(settings: GeneratorSettings, slotCount: number): number[][] {
  if (settings.timerStyle === 'blocks') return range(settings.rounds).map(() => range(slotCount))

  const addOnRounds = range(slotCount).map(lastIndex => range(lastIndex + 1))
  if (settings.timerStyle === 'addon') return addOnRounds

  const takeAwayRounds = range(1, slotCount).map(firstIndex => range(firstIndex, slotCount))
  return [...addOnRounds, ...takeAwayRounds]
}

function createRepeatingLayout(
  settings: GeneratorSettings,
  requestedExerciseCount: number,
  poolSize: number,
): MainLayout {
  const slotDurationsSec = range(Math.min(requestedExerciseCount, poolSize)).map(() => settings.exerciseSec)
  const steps = listRoundSlots(settings, slotDurationsSec.length).flatMap((slotIndexes, roundIndex) =>
    slotIndexes.map(slotIndex => ({ slotIndex, round: roundIndex + 1, durationSec: settings.exerciseSec })),
  )
  return { sections: [{ slotDurationsSec, steps }], requestedExerciseCount }
}

/** Lays out the work steps of the main set. `poolSize` is at least 1. */
export function createMainLayout(settings: GeneratorSettings, poolSize: number): MainLayout {
  return match(settings.timerStyle)
    .with('standard', () => {
      const durationsSec = range(getStandardStepCount(settings)).map(() => settings.exerciseSec)
      return createSequenceLayout(durationsSec, poolSize)
    })
    .with('pyramid', () => createSequenceLayout(getPyramidDurations(settings), poolSize))
    .with('blocks', () => createRepeatingLayout(settings, settings.blockSize, poolSize))
    .with('addon', 'addon_takeaway', () => createRepeatingLayout(settings, getLadderHeight(settings), poolSize))
    .exhaustive()
}
