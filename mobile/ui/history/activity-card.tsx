import { memo, type ReactNode } from 'react'

import {
  ACTIVITY_WEEK_COUNT,
  listActivityWeeks,
  type SessionActivity,
  sumActivity,
} from '@/mobile/domain/history/activity'
import { Card, Divider } from '@/mobile/ui/ds/surfaces/card'
import { StatRow } from '@/mobile/ui/ds/surfaces/stat-row'
import { Caption, Heading } from '@/mobile/ui/ds/typography/text'
import { ActivityGrid } from '@/mobile/ui/history/activity-grid'
import { roundToMinutes, formatCount } from '@/mobile/ui/text/format'

type ActivityCardProps = { sessions: readonly SessionActivity[]; today: Date }

export const ActivityCard = memo(function ActivityCard({ sessions, today }: ActivityCardProps): ReactNode {
  const weeks = listActivityWeeks(sessions, today)
  const thisWeek = sumActivity(weeks.slice(-1))
  const allWeeks = sumActivity(weeks)
  const sessionTotal = formatCount(allWeeks.sessionCount, 'workout')
  const minuteTotal = `${roundToMinutes(allWeeks.activeSec)} min`

  return (
    <Card>
      <Heading>This week</Heading>
      <StatRow
        stats={[
          { label: 'Minutes', value: String(roundToMinutes(thisWeek.activeSec)), tone: 'accent' },
          { label: 'Workouts', value: String(thisWeek.sessionCount) },
          { label: 'Days', value: String(thisWeek.activeDayCount) },
        ]}
      />
      <Divider />
      <ActivityGrid weeks={weeks} today={today} />
      <Caption>{`${ACTIVITY_WEEK_COUNT} weeks · ${sessionTotal} · ${minuteTotal}`}</Caption>
    </Card>
  )
})
