import type { LucideIcon } from 'lucide-react-native'
import Flame from 'lucide-react-native/icons/flame'
import HeartPulse from 'lucide-react-native/icons/heart-pulse'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import type { Session } from '@/mobile/domain/session'
import { theme } from '@/mobile/theme/theme'
import { SessionStats } from '@/mobile/ui/components/session-stats'
import { ScreenHeader } from '@/mobile/ui/ds/layout/headers'
import { Card } from '@/mobile/ui/ds/surfaces/card'
import { BodyStrong, Label } from '@/mobile/ui/ds/typography/text'
import { HealthSaveStatus } from '@/mobile/ui/health/health-save-status'
import { SaveSessionButton } from '@/mobile/ui/history/save-session-button'
import { formatDate, formatTime } from '@/mobile/ui/text/dates'

function Metric({ icon: Icon, text }: { icon: LucideIcon; text: string }): ReactNode {
  return (
    <View style={styles.metric}>
      <Icon size={18} color={theme.colors.accent} />
      <BodyStrong>{text}</BodyStrong>
    </View>
  )
}

/** Everything above the exercise list of a past session. */
export function SessionOverview({ session }: { session: Session }): ReactNode {
  const { avgHr, kcal } = session
  return (
    <View style={styles.overview}>
      <ScreenHeader
        title={session.title}
        subtitle={`${formatDate(session.startedAt)} · ${formatTime(session.startedAt)}`}
      />
      <Card>
        <Label tone={session.isFinished ? 'success' : 'secondary'}>
          {session.isFinished ? 'Finished' : 'Ended early'}
        </Label>
        <SessionStats session={session} />
        {(avgHr !== null || kcal !== null) && (
          <View style={styles.metrics}>
            {avgHr !== null && <Metric icon={HeartPulse} text={`${Math.round(avgHr)} bpm average`} />}
            {kcal !== null && <Metric icon={Flame} text={`${Math.round(kcal)} kcal`} />}
          </View>
        )}
      </Card>
      <HealthSaveStatus session={session} shouldAutoSave={false} />
      <View style={styles.listHeader}>
        <Label role="heading">Exercises</Label>
        <SaveSessionButton session={session} />
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  overview: { gap: theme.spacing.lg },
  listHeader: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: theme.spacing.lg,
  },
  metrics: { flexDirection: 'row', flexWrap: 'wrap', columnGap: theme.spacing.xl },
  metric: { flexDirection: 'row', alignItems: 'center', gap: theme.spacing.sm },
})
