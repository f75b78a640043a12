import { sum } from 'es-toolkit'

import type { Exercise } from '@/mobile/domain/exercise'
import { getItemAt } from '@/mobile/domain/generator/arrays'
import type { Section } from '@/mobile/domain/generator/main-layout'
import { getNeighborCost, ORDER_COSTS } from '@/mobile/domain/generator/neighbor-cost'
import { type RandomSource, shuffleItems } from '@/mobile/domain/generator/sampling'
import { getDurationMismatch } from '@/mobile/domain/generator/weights'
import type { GeneratorSettings } from '@/mobile/domain/generator-settings'

const MAX_PASS_COUNT = 4
/** Divided by the slot count, this gives the number of restarts: short sections are the ones that get stuck. */
const RESTART_SLOT_BUDGET = 40

type OrderInput = {
  /** The exercise of each slot of `section`. */
  order: readonly Exercise[]
  section: Section
  /** The exercise that plays just before the section. */
  precedingExercise: Exercise | undefined
  settings: GeneratorSettings
  random: RandomSource
}

type SearchResult = { order: Exercise[]; cost: number }
type GetSlotCost = (order: readonly Exercise[], slotIndex: number) => number

/** For each slot, the slots that play next to it, once for each time that they do. */
function listNeighborSlots({ slotDurationsSec, steps }: Section): number[][] {
  const neighborSlots = slotDurationsSec.map((): number[] => [])
  steps.forEach(({ slotIndex }, stepIndex) => {
    const nextSlotIndex = steps[stepIndex + 1]?.slotIndex
    if (nextSlotIndex === undefined || nextSlotIndex === slotIndex) return
    getItemAt(neighborSlots, slotIndex).push(nextSlotIndex)
    getItemAt(neighborSlots, nextSlotIndex).push(slotIndex)
  })
  return neighborSlots
}

function createSlotCostGetter({ section, precedingExercise, settings }: OrderInput): GetSlotCost {
  const neighborSlots = listNeighborSlots(section)
  return (order, slotIndex) => {
    const exercise = getItemAt(order, slotIndex)
    const durationSec = getItemAt(section.slotDurationsSec, slotIndex)
    let cost = Math.round(ORDER_COSTS.durationMismatch * getDurationMismatch(exercise, durationSec))
    if (slotIndex === 0 && precedingExercise !== undefined) {
      cost += getNeighborCost(precedingExercise, exercise, settings)
    }
    for (const neighborIndex of getItemAt(neighborSlots, slotIndex)) {
      cost += getNeighborCost(exercise, getItemAt(order, neighborIndex), settings)
    }
    return cost
  }
}

function swapSlots(order: Exercise[], firstIndex: number, secondIndex: number): void {
  const first = getItemAt(order, firstIndex)
  order[firstIndex] = getItemAt(order, secondIndex)
  order[secondIndex] = first
}

/** Swaps the exercise at `slotIndex` with others while that lowers the cost. Returns true if `order` changed. */
function improveSlot(order: Exercise[], slotIndex: number, getSlotCost: GetSlotCost): boolean {
  let slotCost = getSlotCost(order, slotIndex)
  let isImproved = false
  // One posture change is the normal end of a run, and needs no repair.
  for (let otherIndex = 0; otherIndex < order.length && slotCost > ORDER_COSTS.postureChange; otherIndex += 1) {
    const costBefore = slotCost + getSlotCost(order, otherIndex)
    swapSlots(order, slotIndex, otherIndex)
    const swappedSlotCost = getSlotCost(order, slotIndex)
    if (swappedSlotCost + getSlotCost(order, otherIndex) < costBefore) {
      slotCost = swappedSlotCost
      isImproved = true
    } else {
      swapSlots(order, slotIndex, otherIndex)
    }
  }
  return isImproved
}

function searchSwaps(initialOrder: readonly Exercise[], getSlotCost: GetSlotCost): SearchResult {
  const order = [...initialOrder]
  let isImproved = true
  for (let passIndex = 0; isImproved && passIndex < MAX_PASS_COUNT; passIndex += 1) {
    isImproved = false
    for (let slotIndex = 0; slotIndex < order.length; slotIndex += 1) {
      if (improveSlot(order, slotIndex, getSlotCost)) isImproved = true
    }
  }
  return { order, cost: sum(order.map((_, slotIndex) => getSlotCost(order, slotIndex))) }
}

/**
 * Local search for what a greedy chain cannot see: step durations, and the neighbors that a block or ladder has
 * across rounds. While a conflict remains, the search restarts from random orders.
 */
export function improveOrder(input: OrderInput): Exercise[] {
  const getSlotCost = createSlotCostGetter(input)
  const maxRestartCount = Math.floor(RESTART_SLOT_BUDGET / input.order.length)

  let best = searchSwaps(input.order, getSlotCost)
  for (
    let restartIndex = 0;
    restartIndex < maxRestartCount && best.cost >= ORDER_COSTS.samePattern;
    restartIndex += 1
  ) {
    const result = searchSwaps(shuffleItems(input.order, input.random), getSlotCost)
    if (result.cost < best.cost) best = result
  }
  return best.order
}
