import { range } from 'es-toolkit'
import Volume2 from 'lucide-react-native/icons/volume-2'
import VolumeX from 'lucide-react-native/icons/volume-x'
import X from 'lucide-react-native/icons/x'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { useStore } from 'zustand'

import { getTotalRemainingSec } from '@/mobile/domain/playback/playback-progress'
import { theme } from '@/mobile/theme/theme'
import { useAppSettings, useUpdateAppSettings } from '@/mobile/ui/data/use-app-settings'
import { IconButton } from '@/mobile/ui/ds/buttons/icon-button'
import { Label } from '@/mobile/ui/ds/typography/text'
import type { PlaybackStore } from '@/mobile/ui/player/use-playback'
import { formatClock, formatSpokenDuration } from '@/mobile/ui/text/format'

/** With more work steps than this, a segment stands for several steps. */
const MAX_SEGMENT_COUNT = 30

type ProgressProps = { workStepNumber: number; workStepCount: number }
type PlayerHeaderProps = ProgressProps & { store: PlaybackStore; onExit: () => void }

export function PlayerHeader({ store, onExit, ...progress }: PlayerHeaderProps): ReactNode {
  const { sound } = useAppSettings()
  const updateSettings = useUpdateAppSettings()
  return (
    <View>
      <View style={styles.bar}>
        <IconButton label="Exit" icon={X} onPress={onExit} />
        <ProgressLabel store={store} {...progress} />
        <IconButton
          label={sound ? 'Mute' : 'Unmute'}
          icon={sound ? Volume2 : VolumeX}
          onPress={() => updateSettings({ sound: !sound })}
        />
      </View>
      <ProgressSegments {...progress} />
    </View>
  )
}

function ProgressLabel({ store, workStepNumber, workStepCount }: ProgressProps & { store: PlaybackStore }): ReactNode {
  const remainingSec = useStore(store, getTotalRemainingSec)
  return (
    <View
      accessible
      role="group"
      aria-label={`Step ${workStepNumber} of ${workStepCount}, ${formatSpokenDuration(remainingSec)} left in total`}
      style={styles.progressLabel}
    >
      <Label tone="primary" maxFontSizeMultiplier={1.3} style={styles.progressText}>
        {`${workStepNumber} / ${workStepCount}`}
      </Label>
      <Label maxFontSizeMultiplier={1.3} style={styles.progressText}>
        {`${formatClock(remainingSec)} left`}
      </Label>
    </View>
  )
}

function ProgressSegments({ workStepNumber, workStepCount }: ProgressProps): ReactNode {
  const segmentCount = Math.min(workStepCount, MAX_SEGMENT_COUNT)
  const currentIndex = Math.floor(((workStepNumber - 1) * segmentCount) / workStepCount)
  return (
    <View style={styles.segments}>
      {range(segmentCount).map(index => (
        <View
          key={index}
          style={[
            styles.segment,
            index < currentIndex && styles.pastSegment,
            index === currentIndex && styles.currentSegment,
          ]}
        />
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', marginHorizontal: -theme.spacing.md },
  progressLabel: { flex: 1, flexDirection: 'row', justifyContent: 'center', gap: theme.spacing.md },
  progressText: { fontSize: 14, lineHeight: 20, fontVariant: ['tabular-nums'] },
  segments: { flexDirection: 'row', gap: 3 },
  segment: { flex: 1, height: 4, borderRadius: 2, backgroundColor: theme.colors.track },
  pastSegment: { backgroundColor: theme.colors.accent },
  currentSegment: { backgroundColor: theme.colors.text },
})
