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

  const { suggestedExerciseSec, mainSec, warnings } = plan
  if (suggestedExerciseSec !== null) {
    return (
      <View style={styles.container}>
        <Notice tone="accent" message={`This fills ${formatClock(mainSec)} of your ${settings.totalMinutes} minutes.`}>
          <TextButton
            label={`Use ${suggestedExerciseSec} sec work`}
            onPress={() => onChange({ exerciseSec: suggestedExerciseSec })}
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
