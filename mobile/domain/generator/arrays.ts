/** Returns `items[index]`, and throws a RangeError when `index` is out of range. */
export function getItemAt<Item>(items: readonly Item[], index: number): Item {
  const item = items[index]
  if (item === undefined) throw new RangeError(`index ${index} is out of range for length ${items.length}`)
  return item
}

/** Returns every item that has the lowest cost, in the order of `items`. */
export function filterLowestCost<Item>(items: readonly Item[], getCost: (item: Item) => number): Item[] {
  const costs = items.map(getCost)
  const lowestCost = Math.min(...costs)
  return items.filter((_, index) => costs[index] === lowestCost)
}

/** Returns the first of the non-empty `items` that has the lowest cost. No cost is negative, so 0 ends the search. */
export function findCheapest<Item>(items: readonly Item[], getCost: (item: Item) => number): Item {
  let cheapestItem = getItemAt(items, 0)
  let lowestCost = Infinity
  for (const item of items) {
    const cost = getCost(item)
    if (cost === 0) return item
    if (cost < lowestCost) {
      cheapestItem = item
      lowestCost = cost
    }
  }
  return cheapestItem
}
