import type { ReactNode } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { useStore } from 'zustand'

import { splitCues } from '@/mobile/domain/exercise'
import { theme } from '@/mobile/theme/theme'
import { Body, Label, Title } from '@/mobile/ui/ds/typography/text'
import type { StepPresentation } from '@/mobile/ui/player/step-presentation'
import type { PlaybackStore } from '@/mobile/ui/player/use-playback'

const CUE_INTERVAL_MS = 8000
/** The average width of a capital at the full title size, in points. */
const CHARACTER_WIDTH = 15.5

/** The step label, the exercise name and one form cue. Before a work step, that is the first cue: the set-up. */
export function StepCaption({ store, step }: { store: PlaybackStore; step: StepPresentation }): ReactNode {
  const { exercise, isWork, label, tone } = step
  const cues = splitCues(exercise)
  const intervalCount = useStore(store, state =>
    isWork ? Math.floor(state.position.stepElapsedMs / CUE_INTERVAL_MS) : 0,
  )
  const { width, fontScale } = useWindowDimensions()
  const isLongName = exercise.name.length * CHARACTER_WIDTH * fontScale > width - 2 * theme.spacing.xl
  return (
    <View>
      <Label isCentered tone={tone} maxFontSizeMultiplier={1.3} style={styles.label}>
        {label}
      </Label>
      <View style={styles.nameBox}>
        <Title isCentered numberOfLines={3} style={isLongName && styles.longName}>
          {exercise.name}
        </Title>
      </View>
      <Body isCentered tone="secondary" numberOfLines={2} maxFontSizeMultiplier={1.5} style={styles.cue}>
        {cues[intervalCount % cues.length]}
      </Body>
    </View>
  )
}

// The minimum heights keep the demonstration above from resizing at each step and cue.
const styles = StyleSheet.create({
  label: { fontSize: 14, lineHeight: 20 },
  nameBox: { minHeight: 41, justifyContent: 'center' },
  longName: { fontSize: 25, lineHeight: 30 },
  cue: { minHeight: 44, marginBottom: theme.spacing.xs },
})
