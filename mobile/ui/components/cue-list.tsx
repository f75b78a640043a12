import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { type Exercise, splitCues } from '@/mobile/domain/exercise'
import { theme } from '@/mobile/theme/theme'
import { Body, BodyStrong } from '@/mobile/ui/ds/typography/text'

/** The numbered form cues of an exercise. */
export function CueList({ exercise }: { exercise: Exercise }): ReactNode {
  return (
    <View style={styles.list}>
      {splitCues(exercise).map((cue, index) => (
        <View key={index} accessible style={styles.item}>
          <BodyStrong tone="accent" style={styles.number}>
            {index + 1}
          </BodyStrong>
          <Body style={styles.cue}>{cue}</Body>
        </View>
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  list: { gap: theme.spacing.sm },
  item: { flexDirection: 'row', gap: theme.spacing.sm },
  number: { minWidth: 14 },
  cue: { flex: 1 },
})
