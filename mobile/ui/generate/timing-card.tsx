import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { getEffectiveRestSec } from '@/mobile/domain/generator/effective-rest'
import type { GeneratorSettings } from '@/mobile/domain/generator-settings'
import { theme } from '@/mobile/theme/theme'
import { DisclosureCard } from '@/mobile/ui/ds/surfaces/disclosure-card'
import { Caption } from '@/mobile/ui/ds/typography/text'
import { SettingSlider } from '@/mobile/ui/generate/setting-slider'
import type { SettingsProps } from '@/mobile/ui/generate/settings-props'
import { GOAL_LABELS } from '@/mobile/ui/text/labels'

function describeTiming(settings: GeneratorSettings): string {
  const restSec = getEffectiveRestSec(settings)
  const frequency = settings.restEvery === 1 ? 'each' : `every ${settings.restEvery}`
  return `${settings.exerciseSec} s work · ${restSec === 0 ? 'no rest' : `${restSec} s rest after ${frequency}`}`
}

export function TimingCard(props: SettingsProps): ReactNode {
  const { settings } = props
  const effectiveRestSec = getEffectiveRestSec(settings)
  return (
    <DisclosureCard label="Timing" summary={describeTiming(settings)}>
      <View style={styles.sliders}>
        <SettingSlider setting="exerciseSec" {...props} />
        <SettingSlider setting="restSec" {...props} />
        {effectiveRestSec !== settings.restSec && (
          <Caption>{`${GOAL_LABELS[settings.goal]} makes each rest ${effectiveRestSec} s.`}</Caption>
        )}
        <SettingSlider setting="restEvery" {...props} />
      </View>
    </DisclosureCard>
  )
}

const styles = StyleSheet.create({
  sliders: { gap: theme.spacing.sm, paddingVertical: theme.spacing.sm },
})
