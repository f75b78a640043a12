import { range, sum } from 'es-toolkit'

import { getEffectiveRestSec } from '@/mobile/domain/generator/effective-rest'
import type { GeneratorSettings } from '@/mobile/domain/generator-settings'

export function getTargetSec(settings: GeneratorSettings): number {
  return settings.totalMinutes * 60
}

/** Total rest in a main set of `stepCount` work steps. No rest follows the last one. */
export function getTotalRestSec(settings: GeneratorSettings, stepCount: number): number {
  return Math.floor((stepCount - 1) / settings.restEvery) * getEffectiveRestSec(settings)
}

/** `floor(target / (exerciseSec + rest / restEvery))`, scaled by `restEvery` so that both operands are integers. */
export function getStandardStepCount(settings: GeneratorSettings): number {
  const cycleSec = settings.exerciseSec * settings.restEvery + getEffectiveRestSec(settings)
  return Math.max(1, Math.floor((getTargetSec(settings) * settings.restEvery) / cycleSec))
}

function getLevelDurations(exerciseSec: number, peakLevel: number): number[] {
  return range(-peakLevel, peakLevel + 1).map(peakOffset => {
    const level = peakLevel - Math.abs(peakOffset)
    return exerciseSec + Math.round((level * exerciseSec) / 2)
  })
}

function getPyramidSec(settings: GeneratorSettings, peakLevel: number): number {
  const durationsSec = getLevelDurations(settings.exerciseSec, peakLevel)
  return sum(durationsSec) + getTotalRestSec(settings, durationsSec.length)
}

/** Work durations of the highest pyramid that fits, lengthened so that work and rest equal the target. */
export function getPyramidDurations(settings: GeneratorSettings): number[] {
  let peakLevel = 0
  while (getPyramidSec(settings, peakLevel + 1) <= getTargetSec(settings)) peakLevel += 1

  const durationsSec = getLevelDurations(settings.exerciseSec, peakLevel)
  const remainderSec = getTargetSec(settings) - getPyramidSec(settings, peakLevel)
  const sharedSec = Math.floor(remainderSec / durationsSec.length)
  const leftoverSec = remainderSec % durationsSec.length

  // Leftover seconds go in pairs to the levels below the peak, and an odd one to the peak, which keeps the symmetry.
  return durationsSec.map((durationSec, index) => {
    const peakDistance = Math.abs(index - peakLevel)
    const hasExtraSecond = peakDistance === 0 ? leftoverSec % 2 === 1 : peakDistance * 2 <= leftoverSec
    return durationSec + sharedSec + (hasExtraSecond ? 1 : 0)
  })
}

/** Length of an Add-On or Add-On + Take Away main set whose longest round has `height` exercises. */
export function getLadderSec(settings: GeneratorSettings, height: number): number {
  const stepCount = settings.timerStyle === 'addon_takeaway' ? height * height : (height * (height + 1)) / 2
  return stepCount * settings.exerciseSec + getTotalRestSec(settings, stepCount)
}

/** The largest ladder height that fits the target, at least 1. */
export function getLadderHeight(settings: GeneratorSettings): number {
  let height = 1
  while (getLadderSec(settings, height + 1) <= getTargetSec(settings)) height += 1
  return height
}
