import { SegmentedControl } from '@/mobile/ui/ds/controls/segmented-control'
import { SwitchRow } from '@/mobile/ui/ds/controls/switch-row'
import { showErrorToast } from '@/mobile/ui/ds/feedback/toast'
import { Section } from '@/mobile/ui/ds/layout/section'
import type { ReactNode } from 'react'

import { setVideoFault, useVideoSimulation } from '@/dev/stand-ins/video-storage'
import { VIDEO_FAULTS, type VideoFault } from '@/dev/video-server/faults'

const FAULT_LABELS: Record<VideoFault, string> = {
  none: 'Normal',
  throttle: 'Throttle',
  not_found: '404',
  drop: 'Drop connection',
  hang: 'Hang',
  login_page: 'Login page',
}

export function VideoControls(): ReactNode {
  const { fault, isStorageLow } = useVideoSimulation()
  return (
    <Section label="Video server">
      <SegmentedControl
        label="Video server"
        options={VIDEO_FAULTS}
        getOptionLabel={option => FAULT_LABELS[option]}
        value={fault}
        onChange={option => setVideoFault(option).catch(() => showErrorToast('The video server is not reachable.'))}
      />
      <SwitchRow
        label="Low storage"
        value={isStorageLow}
        onChange={value => useVideoSimulation.setState({ isStorageLow: value })}
      />
    </Section>
  )
}
