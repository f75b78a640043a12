import type { PropsWithChildren, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { theme } from '@/mobile/theme/theme'
import { Touchable } from '@/mobile/ui/ds/buttons/touchable'
import { ControlText } from '@/mobile/ui/ds/typography/text'

type ChipProps = { label: string; isSelected: boolean; onPress: () => void }

/** One option of a multiple choice. */
export function Chip({ label, isSelected, onPress }: ChipProps): ReactNode {
  return (
    <Touchable
      role="checkbox"
      label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.chip, isSelected && styles.selectedChip]}
    >
      <ControlText tone={isSelected ? 'onAccent' : 'primary'}>{label}</ControlText>
    </Touchable>
  )
}

export function ChipGroup({ label, children }: PropsWithChildren<{ label: string }>): ReactNode {
  return (
    <View role="group" aria-label={label} style={styles.group}>
      {children}
    </View>
  )
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: theme.spacing.sm },
  chip: {
    justifyContent: 'center',
    paddingHorizontal: 14,
    borderRadius: theme.radius.control,
    backgroundColor: theme.colors.card,
  },
  selectedChip: { backgroundColor: theme.colors.accent },
})
