import { xor } from 'es-toolkit'
import type { ReactNode } from 'react'

import { FOCUS_AREAS, type FocusArea } from '@/mobile/domain/exercise'
import { Chip, ChipGroup } from '@/mobile/ui/ds/controls/chip'
import type { SettingsProps } from '@/mobile/ui/generate/settings-props'
import { FOCUS_AREA_LABELS, isFullBody } from '@/mobile/ui/text/labels'

export function FocusPicker({ settings: { focusAreas }, onChange }: SettingsProps): ReactNode {
  const isFullBodySelected = isFullBody(focusAreas)

  /** Clearing the last area returns to Full body, so the selection is never empty. */
  function toggleArea(area: FocusArea): void {
    const nextAreas = isFullBodySelected ? [area] : xor(focusAreas, [area])
    onChange({ focusAreas: nextAreas.length > 0 ? nextAreas : [...FOCUS_AREAS] })
  }

  return (
    <ChipGroup label="Focus">
      <Chip
        label="Full body"
        isSelected={isFullBodySelected}
        onPress={() => onChange({ focusAreas: [...FOCUS_AREAS] })}
      />
      {FOCUS_AREAS.map(area => (
        <Chip
          key={area}
          label={FOCUS_AREA_LABELS[area]}
          isSelected={!isFullBodySelected && focusAreas.includes(area)}
          onPress={() => toggleArea(area)}
        />
      ))}
    </ChipGroup>
  )
}
