import ChevronDown from 'lucide-react-native/icons/chevron-down'
import { type ReactNode, useState } from 'react'
import { Keyboard, StyleSheet, View } from 'react-native'

import { theme } from '@/mobile/theme/theme'
import { PrimaryButton, TextButton } from '@/mobile/ui/ds/buttons/buttons'
import { Touchable } from '@/mobile/ui/ds/buttons/touchable'
import { MultiSelectChips } from '@/mobile/ui/ds/controls/multi-select-chips'
import { layoutStyles } from '@/mobile/ui/ds/layout/screen'
import { Sheet } from '@/mobile/ui/ds/modals/sheet'
import { ControlText, TONE_COLORS } from '@/mobile/ui/ds/typography/text'
import { formatCount } from '@/mobile/ui/text/format'

type FilterChipProps<Option> = {
  label: string
  hint: string
  options: readonly Option[]
  getOptionLabel: (option: Option) => string
  value: Option[]
  onChange: (value: Option[]) => void
  resultCount: number
}

/** Shows the state of one filter, and opens a sheet whose choices apply at once. */
export function FilterChip<Option extends string | number>(props: FilterChipProps<Option>): ReactNode {
  const { hint, resultCount, ...selectProps } = props
  const { label, getOptionLabel, value, onChange } = selectProps
  const [isOpen, setIsOpen] = useState(false)
  const selectedLabels = value.map(getOptionLabel)
  const isActive = value.length > 0
  const tone = isActive ? 'onAccent' : 'primary'

  function openSheet(): void {
    Keyboard.dismiss()
    setIsOpen(true)
  }

  return (
    <View>
      <Touchable
        label={isActive ? `${label}: ${selectedLabels.join(', ')}` : label}
        onPress={openSheet}
        style={[styles.chip, isActive && styles.activeChip]}
      >
        <ControlText tone={tone}>
          {value.length > 1 ? `${label} · ${value.length}` : (selectedLabels[0] ?? label)}
        </ControlText>
        <ChevronDown size={16} color={TONE_COLORS[tone]} />
      </Touchable>
      {isOpen && (
        <Sheet title={label} subtitle={hint} onClose={() => setIsOpen(false)}>
          <MultiSelectChips {...selectProps} />
          <View style={styles.actions}>
            <TextButton label="Reset" disabled={!isActive} onPress={() => onChange([])} />
            <PrimaryButton
              label={resultCount === 0 ? 'No matches' : `Show ${formatCount(resultCount, 'exercise')}`}
              onPress={() => setIsOpen(false)}
              style={layoutStyles.fill}
            />
          </View>
        </Sheet>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.spacing.xs,
    paddingLeft: theme.spacing.md,
    paddingRight: theme.spacing.sm,
    borderRadius: theme.radius.control,
    backgroundColor: theme.colors.card,
  },
  activeChip: { backgroundColor: theme.colors.accent },
  actions: { flexDirection: 'row', alignItems: 'center', gap: theme.spacing.xl, marginTop: theme.spacing.md },
})
