import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list'
import { type ReactNode, type Ref, useDeferredValue } from 'react'

type VirtualListProps<Item> = FlashListProps<Item> & { data: readonly Item[]; ref?: Ref<FlashListRef<Item>> }

/** Points of content that are rendered beyond each end of the viewport. */
const DRAW_DISTANCE = 150
const NO_ITEMS: readonly never[] = []
/** By default FlashList holds the visible item in place, which scrolls a filtered list away from its top. */
const NO_SCROLL_ANCHORING = { disabled: true }

/** A virtualized list. Its items follow in a background render, so that they never delay the answer to a tap. */
export function VirtualList<Item>({
  data,
  ListFooterComponent,
  onEndReached,
  ...listProps
}: VirtualListProps<Item>): ReactNode {
  const items = useDeferredValue(data, NO_ITEMS)
  const hasItems = items.length > 0
  return (
    <FlashList
      drawDistance={DRAW_DISTANCE}
      maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
      {...listProps}
      data={items}
      ListFooterComponent={hasItems ? ListFooterComponent : null}
      onEndReached={hasItems ? onEndReached : null}
    />
  )
}
