import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { theme } from '@/mobile/theme/theme'
import { Label, LargeNumeral, type Tone } from '@/mobile/ui/ds/typography/text'

export type Stat = { label: string; value: string; tone?: Tone }

/** Labelled figures side by side. */
export function StatRow({ stats }: { stats: Stat[] }): ReactNode {
  return (
    <View style={styles.row}>
      {stats.map(({ label, value, tone }) => (
        <View key={label} accessible role="group" aria-label={`${label} ${value}`} style={styles.stat}>
          <Label maxFontSizeMultiplier={1.3}>{label}</Label>
          <LargeNumeral tone={tone} style={styles.value}>
            {value}
          </LargeNumeral>
        </View>
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: theme.spacing.md },
  stat: { flexGrow: 1 },
  value: { paddingRight: theme.spacing.xs, fontSize: 31, lineHeight: 38 },
})
