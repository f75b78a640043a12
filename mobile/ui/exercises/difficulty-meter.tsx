import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { DIFFICULTIES, type Difficulty } from '@/mobile/domain/exercise'
import { theme } from '@/mobile/theme/theme'

/** Three rising bars, filled up to `difficulty`. Decorative: its parent names the level. */
export function DifficultyMeter({ difficulty }: { difficulty: Difficulty }): ReactNode {
  return (
    <View aria-hidden style={styles.meter}>
      {DIFFICULTIES.map(level => (
        <View key={level} style={[styles.bar, { height: 3 + level * 3 }, level <= difficulty && styles.filledBar]} />
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  meter: { flexDirection: 'row', alignItems: 'flex-end', gap: 2 },
  bar: { width: 4, borderRadius: 1, backgroundColor: theme.colors.track },
  filledBar: { backgroundColor: theme.colors.accent },
})
