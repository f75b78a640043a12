import type { Exercise } from '@/mobile/domain/exercise'
import { getItemAt } from '@/mobile/domain/generator/arrays'
import { orderGreedily } from '@/mobile/domain/generator/greedy-order'
import type { Section } from '@/mobile/domain/generator/main-layout'
import { getNeighborCost, ORDER_COSTS } from '@/mobile/domain/generator/neighbor-cost'
import { type RandomSource, shuffleItems } from '@/mobile/domain/generator/sampling'
import { getDurationMismatch } from '@/mobile/domain/generator/weights'
import type { GeneratorSettings } from '@/mobile/domain/generator-settings'

/** These two bounds keep the local search linear in the number of slots. */
const MAX_SWAP_DISTANCE = 24
const MAX_PASS_COUNT = 4

type OrderInput = {
  /** One exercise for each slot of `section`, in any order. */
  exercises: readonly Exercise[]
  section: Section
  /** The exercise that plays just before the section. */
  precedingExercise: Exercise | undefined
  settings: GeneratorSettings
  random: RandomSource
}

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

/** Swaps the exercise at `slotIndex` with nearby ones while that lowers the cost. Returns true if `order` changed. */
function improveSlot(order: Exercise[], slotIndex: number, getSlotCost: GetSlotCost): boolean {
  const lastIndex = Math.min(order.length - 1, slotIndex + MAX_SWAP_DISTANCE)
  let slotCost = getSlotCost(order, slotIndex)
  let isImproved = false
  for (let otherIndex = Math.max(0, slotIndex - MAX_SWAP_DISTANCE); otherIndex <= lastIndex; otherIndex += 1) {
    if (slotCost === 0) break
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

/** Assigns `exercises` to the slots of `section`: a greedy order, then a local search over swaps. */
export function orderSection(input: OrderInput): Exercise[] {
  const order = orderGreedily(shuffleItems(input.exercises, input.random), input.precedingExercise, input.settings)
  const getSlotCost = createSlotCostGetter(input)

  let isImproved = true
  for (let passIndex = 0; isImproved && passIndex < MAX_PASS_COUNT; passIndex += 1) {
    isImproved = false
    for (let slotIndex = 0; slotIndex < order.length; slotIndex += 1) {
      if (improveSlot(order, slotIndex, getSlotCost)) isImproved = true
    }
  }
  return order
}
