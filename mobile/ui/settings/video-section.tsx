import HardDrive from 'lucide-react-native/icons/hard-drive'
import Trash2 from 'lucide-react-native/icons/trash-2'
import { type ReactNode, useState } from 'react'
import { View } from 'react-native'

import { builtInVideos } from '@/mobile/catalog/videos'
import { VIDEO_MODES, type VideoMode } from '@/mobile/domain/app-settings'
import { theme } from '@/mobile/theme/theme'
import { useAppSettings, useUpdateAppSettings } from '@/mobile/ui/data/use-app-settings'
import { SegmentedControl } from '@/mobile/ui/ds/controls/segmented-control'
import { Section } from '@/mobile/ui/ds/layout/section'
import { ConfirmDialog } from '@/mobile/ui/ds/modals/confirm-dialog'
import { RowCard } from '@/mobile/ui/ds/surfaces/card'
import { ActionRow, rowStyles, RowText } from '@/mobile/ui/ds/surfaces/list-row'
import { Caption } from '@/mobile/ui/ds/typography/text'
import { formatBytes } from '@/mobile/ui/text/format-bytes'
import { describeVideos, DownloadRow } from '@/mobile/ui/video/download-row'
import { useDownloadActions, useDownloadSummary } from '@/mobile/ui/video/use-downloads'

const ALL_EXERCISE_IDS = builtInVideos.map(video => video.exerciseId)

const VIDEO_MODE_TEXTS: Record<VideoMode, { label: string; description: string }> = {
  stream: { label: 'Stream', description: 'Plays your downloads, and streams the other videos.' },
  offline: { label: 'Downloaded only', description: 'Never streams. Without a download you see a picture and cues.' },
  off: { label: 'Off', description: 'Loads no video. You see a picture and cues.' },
}

export function VideoSection(): ReactNode {
  const settings = useAppSettings()
  const updateSettings = useUpdateAppSettings()
  return (
    <Section label="Video">
      <SegmentedControl
        label="Video mode"
        options={VIDEO_MODES}
        getOptionLabel={videoMode => VIDEO_MODE_TEXTS[videoMode].label}
        value={settings.videoMode}
        onChange={videoMode => updateSettings({ videoMode })}
      />
      <Caption>{VIDEO_MODE_TEXTS[settings.videoMode].description}</Caption>
      <DownloadsCard />
    </Section>
  )
}

function DownloadsCard(): ReactNode {
  const summary = useDownloadSummary(ALL_EXERCISE_IDS)
  const actions = useDownloadActions()
  const [isConfirming, setIsConfirming] = useState(false)

  function deleteAll(): void {
    setIsConfirming(false)
    actions.deleteAll()
  }

  return (
    <>
      <RowCard>
        <DownloadRow exerciseIds={ALL_EXERCISE_IDS} label="Download all" />
        <View accessible style={rowStyles.row}>
          <HardDrive size={22} color={theme.colors.textSecondary} />
          <RowText
            label="Storage used"
            description={
              summary &&
              (summary.readyCount === 0 ? 'No downloads' : describeVideos(summary.readyCount, summary.readyBytes))
            }
          />
        </View>
        {summary && summary.readyCount > 0 && (
          <ActionRow icon={Trash2} tone="danger" label="Delete all downloads" onPress={() => setIsConfirming(true)} />
        )}
      </RowCard>
      {summary && isConfirming && (
        <ConfirmDialog
          title="Delete all downloads?"
          message={`This frees ${formatBytes(summary.readyBytes)}. You will need a connection to watch these videos again.`}
          confirmLabel="Delete all"
          cancelLabel="Keep them"
          onConfirm={deleteAll}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  )
}
