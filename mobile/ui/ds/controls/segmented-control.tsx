import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { theme } from '@/mobile/theme/theme'
import { Touchable } from '@/mobile/ui/ds/buttons/touchable'
import { ControlText } from '@/mobile/ui/ds/typography/text'

type SegmentedControlProps<Value> = {
  label: string
  options: readonly Value[]
  getOptionLabel: (option: Value) => string
  value: Value
  onChange: (value: Value) => void
}

/** A single choice. Segments wrap when their labels do not fit on one line. */
export function SegmentedControl<Value extends string | number>(props: SegmentedControlProps<Value>): ReactNode {
  const { label, options, getOptionLabel, value, onChange } = props
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map(option => (
        <Touchable
          key={option}
          role="radio"
          label={getOptionLabel(option)}
          aria-checked={option === value}
          onPress={() => onChange(option)}
          style={[styles.segment, option === value && styles.selectedSegment]}
        >
          <ControlText isCentered tone={option === value ? 'accent' : 'secondary'}>
            {getOptionLabel(option)}
          </ControlText>
        </Touchable>
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: 2,
    borderRadius: theme.radius.control + 2,
    backgroundColor: theme.colors.card,
  },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: theme.spacing.xs,
    borderRadius: theme.radius.control,
  },
  selectedSegment: { backgroundColor: theme.colors.accentSurface },
})
