import { maxBy, minBy, range } from 'es-toolkit'

import type { RoutineLayout } from '@/mobile/domain/generator/routine-layout'
import { getLadderHeight, getLadderSec, getTargetSec } from '@/mobile/domain/generator/timing'
import { type GeneratorSettings, SETTING_RANGES } from '@/mobile/domain/generator-settings'

const MAX_SHORTFALL_PERCENT = 10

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

/** The work time to offer for a ladder that is over 10% short of the target, or null when there is no offer. */
export function suggestExerciseSec(settings: GeneratorSettings, layout: RoutineLayout): number | null {
  const isLadder = settings.timerStyle === 'addon' || settings.timerStyle === 'addon_takeaway'
  if (!isLadder || !isTooShort(layout.mainSec, settings)) return null

  const longerLadders = listFullestLadders(settings, layout.pool.length).filter(
    ladder => ladder.mainSec > layout.mainSec && ladder.height >= layout.minCoverSize,
  )
  const nearestFullLadder = minBy(
    longerLadders.filter(ladder => !isTooShort(ladder.mainSec, settings)),
    ladder => Math.abs(ladder.exerciseSec - settings.exerciseSec),
  )
  return (nearestFullLadder ?? maxBy(longerLadders, ladder => ladder.mainSec))?.exerciseSec ?? null
}
