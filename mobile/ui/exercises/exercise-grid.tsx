import type { FlashListRef } from '@shopify/flash-list'
import { type ReactNode, useEffect, useRef } from 'react'
import { StyleSheet, useWindowDimensions } from 'react-native'

import type { Exercise } from '@/mobile/domain/exercise'
import { theme } from '@/mobile/theme/theme'
import { useExcludedIds } from '@/mobile/ui/data/use-exercises'
import { VirtualList } from '@/mobile/ui/ds/layout/virtual-list'
import { ExerciseCard } from '@/mobile/ui/exercises/exercise-card'

type ExerciseGridProps = {
  exercises: Exercise[]
  /** What selected `exercises`. The grid returns to its top when this changes, but not when an exercise does. */
  criteria: object
}

/** Above this font scale, a word of a name can be wider than half the screen. */
const MAX_TWO_COLUMN_FONT_SCALE = 1.35
const POSTER_TO_SCREEN_RATIO = 0.35

export function ExerciseGrid({ exercises, criteria }: ExerciseGridProps): ReactNode {
  const excludedIds = useExcludedIds()
  const { width, fontScale } = useWindowDimensions()
  const listRef = useRef<FlashListRef<Exercise>>(null)

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false })
  }, [criteria])

  return (
    <VirtualList
      ref={listRef}
      data={exercises}
      numColumns={fontScale > MAX_TWO_COLUMN_FONT_SCALE ? 1 : 2}
      keyExtractor={exercise => exercise.id}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      renderItem={({ item }) => (
        <ExerciseCard
          exercise={item}
          isExcluded={excludedIds.has(item.id)}
          posterSize={Math.round(width * POSTER_TO_SCREEN_RATIO)}
        />
      )}
    />
  )
}

const styles = StyleSheet.create({
  // The margin of a card completes the screen margin.
  content: { paddingHorizontal: theme.spacing.lg, paddingBottom: theme.spacing.lg },
})
