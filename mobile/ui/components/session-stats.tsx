import type { ReactNode } from 'react'

import type { Session } from '@/mobile/domain/session'
import { RoutineTimeline } from '@/mobile/ui/components/routine-timeline'
import { StatRow } from '@/mobile/ui/ds/surfaces/stat-row'
import { formatClock } from '@/mobile/ui/text/format'

/** The figures and the timeline of a session, as the children of a `Card`. */
export function SessionStats({ session }: { session: Session }): ReactNode {
  return (
    <>
      <StatRow
        stats={[
          { label: 'Time', value: formatClock(session.activeSec), tone: 'accent' },
          { label: 'Completed', value: String(session.completedSteps) },
          { label: 'Skipped', value: String(session.skippedSteps) },
        ]}
      />
      <RoutineTimeline steps={session.steps} height={26} />
    </>
  )
}
