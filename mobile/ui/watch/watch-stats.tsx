import type { ReactNode } from 'react'

import type { Session } from '@/mobile/domain/session'
import { Card } from '@/mobile/ui/ds/surfaces/card'
import { StatRow } from '@/mobile/ui/ds/surfaces/stat-row'
import { formatMeasurement } from '@/mobile/ui/watch/format-measurement'

/** What the watch measured during `session`. Renders nothing when it measured nothing. */
export function WatchStats({ session: { avgHr, kcal } }: { session: Session }): ReactNode {
  if (avgHr === null && kcal === null) return null
  return (
    <Card>
      <StatRow
        stats={[
          { label: 'Average bpm', value: formatMeasurement(avgHr) },
          { label: 'Active kcal', value: formatMeasurement(kcal) },
        ]}
      />
    </Card>
  )
}
