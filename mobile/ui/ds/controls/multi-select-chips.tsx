import { xor } from 'es-toolkit'
import type { ReactNode } from 'react'

import { Chip, ChipGroup } from '@/mobile/ui/ds/controls/chip'

type MultiSelectChipsProps<Option> = {
  label: string
  options: readonly Option[]
  getOptionLabel: (option: Option) => string
  /** In the order in which the options were selected. */
  value: readonly Option[]
  onChange: (value: Option[]) => void
  /** Adds a first chip with this label, which stands for the empty selection. */
  emptyLabel?: string
}

export function MultiSelectChips<Option extends string | number>(props: MultiSelectChipsProps<Option>): ReactNode {
  const { label, options, getOptionLabel, value, onChange, emptyLabel } = props
  return (
    <ChipGroup label={label}>
      {emptyLabel !== undefined && (
        <Chip label={emptyLabel} isSelected={value.length === 0} onPress={() => onChange([])} />
      )}
      {options.map(option => (
        <Chip
          key={option}
          label={getOptionLabel(option)}
          isSelected={value.includes(option)}
          onPress={() => onChange(xor(value, [option]))}
        />
      ))}
    </ChipGroup>
  )
}
