import type { HealthStatus } from '@/mobile/domain/health/health-status'
import { SegmentedControl } from '@/mobile/ui/ds/controls/segmented-control'
import { Section } from '@/mobile/ui/ds/layout/section'
import { Caption } from '@/mobile/ui/ds/typography/text'
import { formatClock, formatCount } from '@/mobile/ui/text/format'
import { focusManager } from '@tanstack/react-query'
import type { ReactNode } from 'react'

import { type HealthWriteMode, useSimulatedHealth } from '@/dev/stand-ins/health'

const STATUS_LABELS: Record<HealthStatus, string> = {
  undetermined: 'Not asked',
  granted: 'Granted',
  denied: 'Denied',
  unavailable: 'No store',
}

const WRITE_MODE_LABELS: Record<HealthWriteMode, string> = {
  succeeding: 'Writes succeed',
  failing: 'Fail',
  hanging: 'Time out',
}

/** On a phone the permission changes in another app, so a change is followed by a return to the foreground. */
function changeStatus(status: HealthStatus): void {
  useSimulatedHealth.setState({ status })
  focusManager.onFocus()
}

export function HealthControls(): ReactNode {
  const { status, writeMode, entries } = useSimulatedHealth()
  const savedWorkouts = Object.values(entries)
  const lastWorkout = savedWorkouts.at(-1)
  return (
    <Section label="Health store">
      <SegmentedControl
        label="Health permission"
        options={['undetermined', 'granted', 'denied', 'unavailable']}
        getOptionLabel={option => STATUS_LABELS[option]}
        value={status}
        onChange={changeStatus}
      />
      <SegmentedControl
        label="Health writes"
        options={['succeeding', 'failing', 'hanging']}
        getOptionLabel={option => WRITE_MODE_LABELS[option]}
        value={writeMode}
        onChange={option => useSimulatedHealth.setState({ writeMode: option })}
      />
      <Caption>
        {formatCount(savedWorkouts.length, 'workout')} written by the phone
        {lastWorkout && ` · Last: ${lastWorkout.title}, ${formatClock(lastWorkout.durationSec)}`}
      </Caption>
    </Section>
  )
}
