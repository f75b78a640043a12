import type { ReactNode } from 'react'

import { type Equipment, EQUIPMENT } from '@/mobile/domain/exercise'
import { MultiSelectChips } from '@/mobile/ui/ds/controls/multi-select-chips'
import { EQUIPMENT_LABELS } from '@/mobile/ui/text/labels'

type EquipmentPickerProps = { value: Equipment[]; onChange: (equipment: Equipment[]) => void }

export function EquipmentPicker(props: EquipmentPickerProps): ReactNode {
  return (
    <MultiSelectChips
      label="Equipment"
      emptyLabel="None"
      options={EQUIPMENT}
      getOptionLabel={item => EQUIPMENT_LABELS[item]}
      {...props}
    />
  )
}
