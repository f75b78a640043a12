import { sum } from 'es-toolkit'

import { getItemAt } from '@/mobile/domain/generator/arrays'

/** Returns a uniformly distributed number in [0, 1). */
export type RandomSource = () => number

/** Picks one of the non-empty `items`, with probability proportional to its positive weight. */
export function pickWeighted<Item>(
  items: readonly Item[],
  getWeight: (item: Item) => number,
  random: RandomSource,
): Item {
  const weights = items.map(getWeight)
  let remainingWeight = random() * sum(weights)
  for (let index = 0; index < items.length - 1; index += 1) {
    remainingWeight -= getItemAt(weights, index)
    if (remainingWeight < 0) return getItemAt(items, index)
  }
  return getItemAt(items, items.length - 1)
}

/** A random permutation in which heavier items tend to come first (Efraimidis–Spirakis sampling). */
export function shuffleWeighted<Item>(
  items: readonly Item[],
  getWeight: (item: Item) => number,
  random: RandomSource,
): Item[] {
  return items
    .map(item => ({ item, key: -Math.log(1 - random()) / getWeight(item) }))
    .sort((first, second) => first.key - second.key)
    .map(({ item }) => item)
}

export function shuffleItems<Item>(items: readonly Item[], random: RandomSource): Item[] {
  return shuffleWeighted(items, () => 1, random)
}
