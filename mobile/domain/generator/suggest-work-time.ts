import { maxBy, minBy, range } from 'es-toolkit'
import { match } from 'ts-pattern'

import type { RoutineLayout } from '@/mobile/domain/generator/routine-layout'
import { getLadderHeight, getLadderSec, getPyramidDurations, getTargetSec } from '@/mobile/domain/generator/timing'
import { type GeneratorSettings, SETTING_RANGES } from '@/mobile/domain/generator-settings'

const MAX_SHORTFALL_PERCENT = 10
/** Only a few of the easiest exercises can be sustained for longer. */
const MAX_PEAK_SEC = 150
const PREFERRED_PEAK_SEC = 120
const WORK_TIME_INCREMENT_SEC = 5

export type WorkTimeSuggestion =
  | { reason: 'short_ladder'; exerciseSec: number }
  /** `peakSec` is the longest step with the current work time. */
  | { reason: 'long_peak'; exerciseSec: number; peakSec: number }

type Ladder = { exerciseSec: number; height: number; mainSec: number }

function isTooShort(mainSec: number, settings: GeneratorSettings): boolean {
  return mainSec * 100 < getTargetSec(settings) * (100 - MAX_SHORTFALL_PERCENT)
}

/** For each reachable height, the ladder with the longest work time, which is the one that best fills the target. */
function listFullestLadders(settings: GeneratorSettings, poolSize: number): Ladder[] {
  const ladders = range(SETTING_RANGES.exerciseSec.min, SETTING_RANGES.exerciseSec.max + 1).map(exerciseSec => {
    const ladderSettings = { ...settings, exerciseSec }
    const height = Math.min(getLadderHeight(ladderSettings), poolSize)
    return { exerciseSec, height, mainSec: getLadderSec(ladderSettings, height) }
  })
  return ladders.filter((ladder, index) => ladder.height !== ladders[index + 1]?.height)
}

function suggestLadderWorkTime(settings: GeneratorSettings, layout: RoutineLayout): WorkTimeSuggestion | null {
  if (!isTooShort(layout.mainSec, settings)) return null

  const longerLadders = listFullestLadders(settings, layout.pool.length).filter(
    ladder => ladder.mainSec > layout.mainSec && ladder.height >= layout.minCoverSize,
  )
  const nearestFullLadder = minBy(
    longerLadders.filter(ladder => !isTooShort(ladder.mainSec, settings)),
    ladder => Math.abs(ladder.exerciseSec - settings.exerciseSec),
  )
  const bestLadder = nearestFullLadder ?? maxBy(longerLadders, ladder => ladder.mainSec)
  return bestLadder ? { reason: 'short_ladder', exerciseSec: bestLadder.exerciseSec } : null
}

function getPeakSec(settings: GeneratorSettings): number {
  return Math.max(...getPyramidDurations(settings))
}

function suggestPyramidWorkTime(settings: GeneratorSettings, layout: RoutineLayout): WorkTimeSuggestion | null {
  // A shorter work time adds steps, so more exercises would repeat.
  if (layout.warnings.includes('pool_too_small')) return null

  const peakSec = getPeakSec(settings)
  const minSec = SETTING_RANGES.exerciseSec.min
  if (peakSec <= MAX_PEAK_SEC || getPeakSec({ ...settings, exerciseSec: minSec }) >= peakSec) return null

  const fittingTimesSec = range(minSec, settings.exerciseSec, WORK_TIME_INCREMENT_SEC).filter(
    exerciseSec => getPeakSec({ ...settings, exerciseSec }) <= PREFERRED_PEAK_SEC,
  )
  return { reason: 'long_peak', exerciseSec: fittingTimesSec.at(-1) ?? minSec, peakSec }
}

/** A work time that fills a short ladder or lowers a long pyramid's peak. Null when there is nothing to offer. */
export function suggestWorkTime(settings: GeneratorSettings, layout: RoutineLayout): WorkTimeSuggestion | null {
  return match(settings.timerStyle)
    .with('addon', 'addon_takeaway', () => suggestLadderWorkTime(settings, layout))
    .with('pyramid', () => suggestPyramidWorkTime(settings, layout))
    .with('standard', 'blocks', () => null)
    .exhaustive()
}
