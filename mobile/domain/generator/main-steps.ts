import { sumBy } from 'es-toolkit'

import type { Exercise } from '@/mobile/domain/exercise'
import { getItemAt } from '@/mobile/domain/generator/arrays'
import { drawExercises } from '@/mobile/domain/generator/draw-exercises'
import { getEffectiveRestSec } from '@/mobile/domain/generator/effective-rest'
import { orderGreedily } from '@/mobile/domain/generator/greedy-order'
import { improveOrder } from '@/mobile/domain/generator/improve-order'
import type { Section } from '@/mobile/domain/generator/main-layout'
import { type RandomSource, shuffleItems } from '@/mobile/domain/generator/sampling'
import { selectExercises } from '@/mobile/domain/generator/select-exercises'
import { repeatsPreviousOrder, type RoutineHistory } from '@/mobile/domain/generator/variety'
import type { GeneratorSettings } from '@/mobile/domain/generator-settings'
import type { Step } from '@/mobile/domain/routine'

/** The local search is quadratic. Only Standard has more slots, and the greedy order suits its equal steps. */
const MAX_SEARCHED_SLOT_COUNT = 64

/** A step before it has an index in the routine. */
export type UnorderedStep = Omit<Step, 'order' | 'customDurationSec'>

type MainSetInput = {
  pool: readonly Exercise[]
  sections: readonly Section[]
  history: RoutineHistory
  settings: GeneratorSettings
  random: RandomSource
}

function orderSection(
  exercises: readonly Exercise[],
  section: Section,
  precedingExercise: Exercise | undefined,
  { sections, settings, random }: MainSetInput,
): Exercise[] {
  const order = orderGreedily(shuffleItems(exercises, random), precedingExercise, settings)
  const slotCount = sumBy(sections, ({ slotDurationsSec }) => slotDurationsSec.length)
  return slotCount > MAX_SEARCHED_SLOT_COUNT
    ? order
    : improveOrder({ order, section, precedingExercise, settings, random })
}

function fillFirstSection(section: Section, input: MainSetInput): Exercise[] {
  const order = orderSection(selectExercises({ ...input, section }), section, undefined, input)
  // Reversal changes the order and keeps each pair of consecutive slots together.
  return repeatsPreviousOrder(order, input.history) ? order.reverse() : order
}

/** Fills a round that starts after the pool is exhausted. Coverage and variety are settled by then. */
function fillLaterSection(section: Section, precedingExercise: Exercise, input: MainSetInput): Exercise[] {
  const { pool, settings, random } = input
  const durationsSec = section.slotDurationsSec
  const exercises =
    durationsSec.length === pool.length
      ? pool
      : drawExercises({ tiers: [pool.filter(other => other !== precedingExercise)], durationsSec, settings, random })
  return orderSection(exercises, section, precedingExercise, input)
}

function insertRests(workSteps: readonly UnorderedStep[], settings: GeneratorSettings): UnorderedStep[] {
  const restSec = getEffectiveRestSec(settings)
  return workSteps.flatMap((step, index): UnorderedStep[] => {
    const stepNumber = index + 1
    const isRestDue = restSec > 0 && stepNumber % settings.restEvery === 0 && stepNumber < workSteps.length
    return isRestDue ? [step, { exerciseId: null, phase: 'rest', durationSec: restSec, round: step.round }] : [step]
  })
}

/** Creates the work steps and rests of the main set. */
export function createMainSteps(input: MainSetInput): UnorderedStep[] {
  const workSteps: UnorderedStep[] = []
  let precedingExercise: Exercise | undefined

  for (const section of input.sections) {
    const order =
      precedingExercise === undefined
        ? fillFirstSection(section, input)
        : fillLaterSection(section, precedingExercise, input)
    for (const { slotIndex, round, durationSec } of section.steps) {
      workSteps.push({ exerciseId: getItemAt(order, slotIndex).id, phase: 'main', durationSec, round })
    }
    precedingExercise = order.at(-1)
  }
  return insertRests(workSteps, input.settings)
}
