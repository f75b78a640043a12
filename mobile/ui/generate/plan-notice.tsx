import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import type { RoutinePlan } from '@/mobile/domain/generator/plan-routine'
import { theme } from '@/mobile/theme/theme'
import { TextButton } from '@/mobile/ui/ds/buttons/buttons'
import { Notice } from '@/mobile/ui/ds/feedback/notice'
import { describeFailure, WARNING_MESSAGES } from '@/mobile/ui/generate/generator-messages'
import type { SettingsProps } from '@/mobile/ui/generate/settings-props'
import { formatClock } from '@/mobile/ui/text/format'

/** The most important thing to know about `plan` before Generate is tapped, if there is one. */
export function PlanNotice({ plan, settings, onChange }: SettingsProps & { plan: RoutinePlan }): ReactNode {
  if (!plan.ok) {
    return (
      <View style={styles.container}>
        <Notice tone="danger" message={describeFailure(plan, settings)} />
      </View>
    )
  }

  const { suggestion, mainSec, warnings } = plan
  if (suggestion) {
    const { exerciseSec } = suggestion
    const message =
      suggestion.reason === 'long_peak'
        ? `The longest step is ${formatClock(suggestion.peakSec)}, which only easy exercises can fill.`
        : `This fills ${formatClock(mainSec)} of your ${settings.totalMinutes} minutes.`
    return (
      <View style={styles.container}>
        <Notice tone="accent" message={message}>
          <TextButton
            label={`Use ${exerciseSec} sec work`}
            onPress={() => onChange({ exerciseSec })}
            style={styles.action}
          />
        </Notice>
      </View>
    )
  }

  const [warning] = warnings
  if (!warning) return null
  return (
    <View style={styles.container}>
      <Notice tone="accent" message={WARNING_MESSAGES[warning]} />
    </View>
  )
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: theme.spacing.xl, paddingVertical: theme.spacing.sm },
  action: { marginTop: -theme.spacing.xs, marginBottom: -theme.spacing.md },
})
