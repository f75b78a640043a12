import { type ReactNode, useState } from 'react'
import { ScrollView, StyleSheet, View } from 'react-native'
import Svg, { Path } from 'react-native-svg'

import { TIMER_STYLES, type TimerStyle } from '@/mobile/domain/generator-settings'
import { theme } from '@/mobile/theme/theme'
import { Touchable } from '@/mobile/ui/ds/buttons/touchable'
import { Caption, ControlText } from '@/mobile/ui/ds/typography/text'
import type { SettingsProps } from '@/mobile/ui/generate/settings-props'
import { TIMER_STYLE_LABELS } from '@/mobile/ui/text/labels'

const BAR_PITCH = 7
const DIAGRAM_HEIGHT = 26

/** `barHeights` draws the diagram; 0 is the gap between two rounds. */
const STYLE_DETAILS: Record<TimerStyle, { description: string; barHeights: number[] }> = {
  standard: { description: 'A new exercise at every step.', barHeights: [18, 18, 18, 18, 18, 18, 18] },
  pyramid: { description: 'Steps get longer up to a peak, then shorter.', barHeights: [8, 14, 20, 26, 20, 14, 8] },
  blocks: {
    description: 'One block of exercises, repeated for several rounds.',
    barHeights: [18, 18, 18, 0, 18, 18, 18, 0, 18, 18, 18],
  },
  addon: { description: 'Each round adds one more exercise.', barHeights: [10, 0, 10, 18, 0, 10, 18, 26] },
  addon_takeaway: {
    description: 'Add an exercise each round, then drop them one by one.',
    barHeights: [10, 0, 10, 18, 0, 10, 18, 26, 0, 18, 26, 0, 26],
  },
}

export function TimerStylePicker({ settings, onChange }: SettingsProps): ReactNode {
  const [initialOffset] = useState({ x: Math.max(0, TIMER_STYLES.indexOf(settings.timerStyle) - 1) * 120, y: 0 })
  return (
    <>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentOffset={initialOffset}
        style={styles.scroller}
      >
        <View role="radiogroup" aria-label="Timer style" style={styles.options}>
          {TIMER_STYLES.map(timerStyle => (
            <Touchable
              key={timerStyle}
              role="radio"
              label={TIMER_STYLE_LABELS[timerStyle]}
              accessibilityHint={STYLE_DETAILS[timerStyle].description}
              aria-checked={timerStyle === settings.timerStyle}
              onPress={() => onChange({ timerStyle })}
              style={[styles.option, timerStyle === settings.timerStyle && styles.selectedOption]}
            >
              <StyleDiagram timerStyle={timerStyle} isSelected={timerStyle === settings.timerStyle} />
              <ControlText>{TIMER_STYLE_LABELS[timerStyle]}</ControlText>
            </Touchable>
          ))}
        </View>
      </ScrollView>
      <Caption>{STYLE_DETAILS[settings.timerStyle].description}</Caption>
    </>
  )
}

function StyleDiagram({ timerStyle, isSelected }: { timerStyle: TimerStyle; isSelected: boolean }): ReactNode {
  const { barHeights } = STYLE_DETAILS[timerStyle]
  const bars = barHeights.map((height, index) => `M${index * BAR_PITCH} ${DIAGRAM_HEIGHT}v${-height}h5v${height}z`)
  return (
    <Svg width={barHeights.length * BAR_PITCH} height={DIAGRAM_HEIGHT}>
      <Path d={bars.join('')} fill={isSelected ? theme.colors.accent : theme.colors.textSecondary} />
    </Svg>
  )
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, marginHorizontal: -theme.spacing.xl },
  options: { flexDirection: 'row', gap: theme.spacing.sm, paddingHorizontal: theme.spacing.xl },
  option: {
    minWidth: 100,
    gap: theme.spacing.xs,
    padding: theme.spacing.md,
    borderWidth: 1,
    borderColor: theme.colors.card,
    borderRadius: theme.radius.card,
    backgroundColor: theme.colors.card,
  },
  selectedOption: { borderColor: theme.colors.accent },
})
