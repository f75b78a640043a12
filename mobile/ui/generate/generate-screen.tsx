import History from 'lucide-react-native/icons/history'
import Settings from 'lucide-react-native/icons/settings'
import { type ReactNode, useState } from 'react'
import { StyleSheet, View } from 'react-native'

import { planRoutine } from '@/mobile/domain/generator/plan-routine'
import type { GeneratorSettings } from '@/mobile/domain/generator-settings'
import type { Routine } from '@/mobile/domain/routine'
import { theme } from '@/mobile/theme/theme'
import { useCandidateExercises } from '@/mobile/ui/data/use-exercises'
import { IconButton } from '@/mobile/ui/ds/buttons/icon-button'
import { TabHeader } from '@/mobile/ui/ds/layout/headers'
import { ScrollContent, TabScreen } from '@/mobile/ui/ds/layout/screen'
import { GenerateFooter } from '@/mobile/ui/generate/generate-footer'
import { GeneratorForm } from '@/mobile/ui/generate/generator-form'
import { PlanNotice } from '@/mobile/ui/generate/plan-notice'
import { useGenerator } from '@/mobile/ui/generate/use-generator'
import { useNextDraft } from '@/mobile/ui/generate/use-next-draft'
import { useStackNavigation } from '@/mobile/ui/root/routes'
import { useTabPreloading } from '@/mobile/ui/root/use-tab-preloading'

export function GenerateScreen(): ReactNode {
  const navigation = useStackNavigation()
  const exercises = useCandidateExercises()
  const { lastSettings, lastDraft, createDraft, createAndStoreDraft, storeDraft } = useGenerator()
  const [settings, setSettings] = useState(lastSettings)
  const plan = planRoutine({ settings, exercises })
  const getNextDraft = useNextDraft(settings, createDraft)
  useTabPreloading()

  function updateSettings(changes: Partial<GeneratorSettings>): void {
    setSettings(current => ({ ...current, ...changes }))
  }

  function openPreview(routine: Routine | null): void {
    if (routine) navigation.navigate('Preview', { routine })
  }

  function openNewDraft(): void {
    const nextDraft = getNextDraft()
    if (nextDraft) storeDraft(nextDraft)
    openPreview(nextDraft ?? createAndStoreDraft(settings))
  }

  return (
    <TabScreen>
      <TabHeader title="New workout" subtitle="Different every time">
        <View style={styles.actions}>
          {lastDraft && <IconButton label="Open last workout" icon={History} onPress={() => openPreview(lastDraft)} />}
          <IconButton label="Settings" icon={Settings} onPress={() => navigation.navigate('Settings')} />
        </View>
      </TabHeader>
      <ScrollContent>
        <GeneratorForm plan={plan} settings={settings} onChange={updateSettings} />
      </ScrollContent>
      <PlanNotice plan={plan} settings={settings} onChange={updateSettings} />
      <GenerateFooter plan={plan} onGenerate={openNewDraft} />
    </TabScreen>
  )
}

const styles = StyleSheet.create({
  // The last icon, not its touch target, lines up with the screen margin.
  actions: { flexDirection: 'row', marginRight: -theme.spacing.md },
})
