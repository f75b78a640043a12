import type { ReactNode } from 'react'

import { SETTING_RANGES } from '@/mobile/domain/generator-settings'
import { SliderField } from '@/mobile/ui/ds/controls/slider-field'
import type { SettingsProps } from '@/mobile/ui/generate/settings-props'

type NumericSetting = keyof typeof SETTING_RANGES

const SLIDERS: Record<NumericSetting, { label: string; unit: string; step: number }> = {
  totalMinutes: { label: 'Time', unit: 'min', step: 1 },
  exerciseSec: { label: 'Work', unit: 'sec', step: 5 },
  restSec: { label: 'Rest', unit: 'sec', step: 5 },
  restEvery: { label: 'Exercises between rests', unit: '', step: 1 },
  blockSize: { label: 'Block size', unit: '', step: 1 },
  rounds: { label: 'Rounds', unit: '', step: 1 },
}

type SettingSliderProps = SettingsProps & {
  setting: NumericSetting
  /** Disables the slider and shows this value instead of the setting. */
  computedValue?: number
}

export function SettingSlider({ setting, computedValue, settings, onChange }: SettingSliderProps): ReactNode {
  return (
    <SliderField
      {...SLIDERS[setting]}
      range={SETTING_RANGES[setting]}
      value={computedValue ?? settings[setting]}
      disabled={computedValue !== undefined}
      onChange={value => onChange({ [setting]: value })}
    />
  )
}
