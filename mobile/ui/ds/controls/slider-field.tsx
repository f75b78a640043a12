import Slider from '@react-native-community/slider'
import { clamp } from 'es-toolkit'
import Minus from 'lucide-react-native/icons/minus'
import Plus from 'lucide-react-native/icons/plus'
import type { ReactNode } from 'react'
import { type AccessibilityActionEvent, StyleSheet, View } from 'react-native'

import { theme } from '@/mobile/theme/theme'
import { IconButton } from '@/mobile/ui/ds/buttons/icon-button'
import { Label, LargeNumeral } from '@/mobile/ui/ds/typography/text'

type SliderFieldProps = {
  label: string
  unit: string
  value: number
  range: { min: number; max: number }
  /** The increment of the slider. The − and + buttons change the value by 1. */
  step: number
  onChange: (value: number) => void
  disabled?: boolean
}

export function SliderField({ label, unit, value, range, step, onChange, disabled }: SliderFieldProps): ReactNode {
  function adjustValue({ nativeEvent }: AccessibilityActionEvent): void {
    const change = nativeEvent.actionName === 'increment' ? step : -step
    if (!disabled) onChange(clamp(value + change, range.min, range.max))
  }

  return (
    <View>
      <View style={styles.header}>
        <Label style={styles.label}>{label}</Label>
        <LargeNumeral tone={disabled ? 'secondary' : 'primary'}>{value}</LargeNumeral>
        <Label>{unit}</Label>
      </View>
      <View style={styles.controls}>
        <IconButton
          label={`Decrease ${label.toLowerCase()}`}
          icon={Minus}
          disabled={disabled || value <= range.min}
          onPress={() => onChange(value - 1)}
        />
        {/* The native slider ignores aria props and has no adjustable trait on iOS, so this view stands for it. */}
        <View
          accessible
          accessibilityRole="adjustable"
          aria-label={label}
          aria-disabled={disabled}
          aria-valuemin={range.min}
          aria-valuemax={range.max}
          aria-valuenow={value}
          aria-valuetext={`${value} ${unit}`}
          accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
          onAccessibilityAction={adjustValue}
          style={styles.track}
        >
          <View aria-hidden>
            <Slider
              value={value}
              minimumValue={range.min}
              maximumValue={range.max}
              step={step}
              disabled={disabled}
              tapToSeek
              onValueChange={onChange}
              minimumTrackTintColor={disabled ? theme.colors.track : theme.colors.accent}
              maximumTrackTintColor={theme.colors.track}
              thumbTintColor={disabled ? theme.colors.track : theme.colors.accent}
              style={styles.slider}
            />
          </View>
        </View>
        <IconButton
          label={`Increase ${label.toLowerCase()}`}
          icon={Plus}
          disabled={disabled || value >= range.max}
          onPress={() => onChange(value + 1)}
        />
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'baseline', gap: theme.spacing.xs },
  label: { flex: 1 },
  controls: { flexDirection: 'row', alignItems: 'center', marginHorizontal: -theme.spacing.md, marginTop: -6 },
  track: { flex: 1 },
  slider: { height: theme.touchTarget },
})
