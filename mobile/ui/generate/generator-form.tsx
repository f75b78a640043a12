import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'

import { DIFFICULTIES } from '@/mobile/domain/exercise'
import type { RoutinePlan } from '@/mobile/domain/generator/plan-routine'
import { GOALS } from '@/mobile/domain/generator-settings'
import { theme } from '@/mobile/theme/theme'
import { SegmentedControl } from '@/mobile/ui/ds/controls/segmented-control'
import { SwitchRow } from '@/mobile/ui/ds/controls/switch-row'
import { Deferred } from '@/mobile/ui/ds/layout/deferred'
import { Section } from '@/mobile/ui/ds/layout/section'
import { Card, RowCard } from '@/mobile/ui/ds/surfaces/card'
import { Caption } from '@/mobile/ui/ds/typography/text'
import { EquipmentPicker } from '@/mobile/ui/generate/equipment-picker'
import { FocusPicker } from '@/mobile/ui/generate/focus-picker'
import { SettingSlider } from '@/mobile/ui/generate/setting-slider'
import type { SettingsProps } from '@/mobile/ui/generate/settings-props'
import { TimerStylePicker } from '@/mobile/ui/generate/timer-style-picker'
import { TimingCard } from '@/mobile/ui/generate/timing-card'
import { DIFFICULTY_LABELS, GOAL_LABELS } from '@/mobile/ui/text/labels'

export function GeneratorForm({ plan, ...props }: SettingsProps & { plan: RoutinePlan }): ReactNode {
  const { settings, onChange } = props
  const isBlocks = settings.timerStyle === 'blocks'
  const computedMinutes = plan.ok ? Math.ceil(plan.mainSec / 60) : 0
  return (
    <>
      <Section label="Focus">
        <FocusPicker {...props} />
      </Section>
      <Card style={styles.sliderCard}>
        <SettingSlider setting="totalMinutes" computedValue={isBlocks ? computedMinutes : undefined} {...props} />
        {isBlocks && <Caption style={styles.sliderNote}>Block size and rounds set the time.</Caption>}
      </Card>
      <Section label="Level">
        <SegmentedControl
          label="Level"
          options={DIFFICULTIES}
          getOptionLabel={difficulty => DIFFICULTY_LABELS[difficulty]}
          value={settings.difficulty}
          onChange={difficulty => onChange({ difficulty })}
        />
      </Section>
      <Section label="Goal">
        <SegmentedControl
          label="Goal"
          options={GOALS}
          getOptionLabel={goal => GOAL_LABELS[goal]}
          value={settings.goal}
          onChange={goal => onChange({ goal })}
        />
      </Section>
      <Section label="Timer style">
        <TimerStylePicker {...props} />
      </Section>
      {isBlocks && (
        <Card style={styles.sliderCard}>
          <SettingSlider setting="blockSize" {...props} />
          <SettingSlider setting="rounds" {...props} />
        </Card>
      )}
      {/* These are at or below the bottom edge of the screen, so the launch does not wait for them. */}
      <Deferred>
        <TimingCard {...props} />
        <Section label="Equipment">
          <EquipmentPicker value={settings.equipment} onChange={equipment => onChange({ equipment })} />
        </Section>
        <RowCard>
          <SwitchRow
            label="Warm-up"
            description="Easy moves before you start"
            value={settings.warmup}
            onChange={warmup => onChange({ warmup })}
          />
          <SwitchRow
            label="Cool-down"
            description="Held stretches at the end"
            value={settings.cooldown}
            onChange={cooldown => onChange({ cooldown })}
          />
          <SwitchRow
            label="No jumping"
            description="Quiet, and easier on your joints"
            value={settings.noJumping}
            onChange={noJumping => onChange({ noJumping })}
          />
        </RowCard>
      </Deferred>
    </>
  )
}

const styles = StyleSheet.create({
  sliderCard: { gap: 0, paddingTop: theme.spacing.sm, paddingBottom: theme.spacing.xs },
  sliderNote: { marginBottom: theme.spacing.sm },
})
