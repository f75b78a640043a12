import type { ReactNode } from 'react'

import { GET_READY_OPTIONS_SEC } from '@/mobile/domain/app-settings'
import { useAppSettings, useUpdateAppSettings } from '@/mobile/ui/data/use-app-settings'
import { useExcludedIds } from '@/mobile/ui/data/use-exercises'
import { SegmentedControl } from '@/mobile/ui/ds/controls/segmented-control'
import { SwitchRow } from '@/mobile/ui/ds/controls/switch-row'
import { Deferred } from '@/mobile/ui/ds/layout/deferred'
import { ScreenHeader, TopBar } from '@/mobile/ui/ds/layout/headers'
import { Screen, ScrollContent } from '@/mobile/ui/ds/layout/screen'
import { Section } from '@/mobile/ui/ds/layout/section'
import { RowCard } from '@/mobile/ui/ds/surfaces/card'
import { LinkRow } from '@/mobile/ui/ds/surfaces/list-row'
import { BackupSection } from '@/mobile/ui/files/backup-section'
import { HealthSettingsSection } from '@/mobile/ui/health/health-settings-section'
import type { ScreenProps } from '@/mobile/ui/root/routes'
import { VideoSection } from '@/mobile/ui/settings/video-section'
import { formatCount } from '@/mobile/ui/text/format'

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactNode {
  const excludedCount = useExcludedIds().size
  return (
    <Screen>
      <TopBar onBack={navigation.goBack} />
      <ScrollContent>
        <ScreenHeader title="Settings" subtitle="Make it yours" />
        <Deferred>
          <CueSection />
          <GetReadySection />
          <VideoSection />
          <Section label="Exercises">
            <RowCard>
              <LinkRow
                label="Excluded exercises"
                description={excludedCount === 0 ? 'None' : formatCount(excludedCount, 'exercise')}
                onPress={() => navigation.navigate('ExcludedExercises')}
              />
            </RowCard>
          </Section>
          <HealthSettingsSection />
          <BackupSection />
          <Section label="About">
            <RowCard>
              <LinkRow
                label="Privacy and licences"
                description="No account, no tracking"
                onPress={() => navigation.navigate('Privacy')}
              />
            </RowCard>
          </Section>
        </Deferred>
      </ScrollContent>
    </Screen>
  )
}

function CueSection(): ReactNode {
  const settings = useAppSettings()
  const updateSettings = useUpdateAppSettings()
  return (
    <Section label="Sound and haptics">
      <RowCard>
        <SwitchRow
          label="Sound"
          description="Tones at 3 seconds and at each change"
          value={settings.sound}
          onChange={sound => updateSettings({ sound })}
        />
        <SwitchRow
          label="Play sounds in silent mode"
          description="Hear tones when your phone is silenced"
          value={settings.playInSilentMode}
          disabled={!settings.sound}
          onChange={playInSilentMode => updateSettings({ playInSilentMode })}
        />
        <SwitchRow
          label="Voice coach"
          description="Says what’s next and when to switch sides. On Android, the voice may use the network."
          value={settings.voiceCoach}
          disabled={!settings.sound}
          onChange={voiceCoach => updateSettings({ voiceCoach })}
        />
        <SwitchRow
          label="Haptics"
          description="A pulse at 3 seconds and at each change"
          value={settings.haptics}
          onChange={haptics => updateSettings({ haptics })}
        />
      </RowCard>
    </Section>
  )
}

function GetReadySection(): ReactNode {
  const settings = useAppSettings()
  const updateSettings = useUpdateAppSettings()
  return (
    <Section label="Get-ready countdown">
      <SegmentedControl
        label="Get-ready countdown"
        options={GET_READY_OPTIONS_SEC}
        getOptionLabel={seconds => (seconds === 0 ? 'None' : `${seconds} s`)}
        value={settings.getReadySec}
        onChange={getReadySec => updateSettings({ getReadySec })}
      />
    </Section>
  )
}
