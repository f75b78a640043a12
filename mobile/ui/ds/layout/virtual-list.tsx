import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list'
import { type ReactNode, type Ref, useDeferredValue } from 'react'
import { View } from 'react-native'

import { layoutStyles } from '@/mobile/ui/ds/layout/screen'

type VirtualListProps<Item> = FlashListProps<Item> & {
  data: readonly Item[]
  /** Shown until the list has mounted. */
  placeholder?: ReactNode
  ref?: Ref<FlashListRef<Item>>
}

/** Points of content that are rendered beyond each end of the viewport. */
const DRAW_DISTANCE = 150
/** By default FlashList holds the visible item in place, which scrolls a filtered list away from its top. */
const NO_SCROLL_ANCHORING = { disabled: true }

/** A virtualized list. It mounts and updates in background renders, so that it never delays the first frame after a tap. */
export function VirtualList<Item>({ data, placeholder, ...listProps }: VirtualListProps<Item>): ReactNode {
  const items = useDeferredValue<readonly Item[] | null>(data, null)
  if (items === null) return <View style={[layoutStyles.fill, listProps.contentContainerStyle]}>{placeholder}</View>
  return (
    <FlashList
      drawDistance={DRAW_DISTANCE}
      maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
      {...listProps}
      data={items}
    />
  )
}
