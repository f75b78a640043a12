import { TextButton } from '@/mobile/ui/ds/buttons/buttons'
import { SegmentedControl } from '@/mobile/ui/ds/controls/segmented-control'
import { Section } from '@/mobile/ui/ds/layout/section'
import { Caption } from '@/mobile/ui/ds/typography/text'
import { formatCount } from '@/mobile/ui/text/format'
import { capitalize } from 'es-toolkit'
import type { ReactNode } from 'react'

import { WatchFace } from '@/dev/simulator/watch-face'
import { WATCH_CONNECTIONS, WATCH_HEALTH_MODES } from '@/dev/stand-ins/simulated-watch/state'
import { simulatedWatch, useSimulatedWatch } from '@/dev/stand-ins/watch'

export function WatchControls(): ReactNode {
  const { connection, healthMode, screen, savedWorkoutIds } = useSimulatedWatch()
  return (
    <Section label="Watch">
      <SegmentedControl
        label="Watch connection"
        options={WATCH_CONNECTIONS}
        getOptionLabel={capitalize}
        value={connection}
        onChange={simulatedWatch.setConnection}
      />
      {connection !== 'absent' && (
        <>
          <WatchFace />
          {screen.name === 'playing' && <Caption>{`Health writer: ${screen.workout.snapshot.healthWriter}`}</Caption>}
          <Caption>{`${formatCount(savedWorkoutIds.length, 'workout')} written by the watch`}</Caption>
          <SegmentedControl
            label="Watch health store"
            options={WATCH_HEALTH_MODES}
            getOptionLabel={capitalize}
            value={healthMode}
            onChange={mode => useSimulatedWatch.setState({ healthMode: mode })}
          />
          {screen.name === 'playing' && (
            <TextButton label="Interrupt the watch" onPress={simulatedWatch.app.interrupt} />
          )}
        </>
      )}
    </Section>
  )
}
