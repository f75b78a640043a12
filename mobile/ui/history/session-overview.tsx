import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import type { Session } from '@/mobile/domain/session'
import { theme } from '@/mobile/theme/theme'
import { RoutineTimeline } from '@/mobile/ui/components/routine-timeline'
import { ScreenHeader } from '@/mobile/ui/ds/layout/headers'
import { Card } from '@/mobile/ui/ds/surfaces/card'
import { type Stat, StatRow } from '@/mobile/ui/ds/surfaces/stat-row'
import { Label } from '@/mobile/ui/ds/typography/text'
import { HealthSaveStatus } from '@/mobile/ui/health/health-save-status'
import { formatDate, formatTime } from '@/mobile/ui/text/dates'
import { formatClock } from '@/mobile/ui/text/format'

function listMetricStats({ avgHr, kcal }: Session): Stat[] {
  return [
    ...(avgHr === null ? [] : [{ label: 'Average bpm', value: String(Math.round(avgHr)) }]),
    ...(kcal === null ? [] : [{ label: 'Active kcal', value: String(Math.round(kcal)) }]),
  ]
}

/** Everything above the exercise list of a past session. */
export function SessionOverview({ session }: { session: Session }): ReactNode {
  const metricStats = listMetricStats(session)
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
        <StatRow
          stats={[
            { label: 'Time', value: formatClock(session.activeSec), tone: 'accent' },
            { label: 'Completed', value: String(session.completedSteps) },
            { label: 'Skipped', value: String(session.skippedSteps) },
          ]}
        />
        {metricStats.length > 0 && <StatRow stats={metricStats} />}
        <RoutineTimeline steps={session.steps} height={24} />
      </Card>
      <HealthSaveStatus session={session} shouldSaveOnMount={false} />
      <Label role="heading">Exercises</Label>
    </View>
  )
}

const styles = StyleSheet.create({
  overview: { gap: theme.spacing.lg },
})
