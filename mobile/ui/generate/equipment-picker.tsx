import { xor } from 'es-toolkit'
import type { ReactNode } from 'react'

import { type Equipment, EQUIPMENT } from '@/mobile/domain/exercise'
import { Chip, ChipGroup } from '@/mobile/ui/ds/controls/chip'
import { EQUIPMENT_LABELS } from '@/mobile/ui/text/labels'

type EquipmentPickerProps = { value: Equipment[]; onChange: (equipment: Equipment[]) => void }

export function EquipmentPicker({ value, onChange }: EquipmentPickerProps): ReactNode {
  return (
    <ChipGroup label="Equipment">
      <Chip label="None" isSelected={value.length === 0} onPress={() => onChange([])} />
      {EQUIPMENT.map(item => (
        <Chip
          key={item}
          label={EQUIPMENT_LABELS[item]}
          isSelected={value.includes(item)}
          onPress={() => onChange(xor(value, [item]))}
        />
      ))}
    </ChipGroup>
  )
}
