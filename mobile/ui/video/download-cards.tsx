import Trash2 from 'lucide-react-native/icons/trash-2'
import type { ReactNode } from 'react'

import type { Exercise } from '@/mobile/domain/exercise'
import { useAppSettings } from '@/mobile/ui/data/use-app-settings'
import { IconButton } from '@/mobile/ui/ds/buttons/icon-button'
import { RowCard } from '@/mobile/ui/ds/surfaces/card'
import { DownloadRow, downloadRowStyles } from '@/mobile/ui/video/download-row'
import { useDownloadActions } from '@/mobile/ui/video/use-downloads'

/** A card that downloads the clips of `exercises`. Empty when none has a clip, or when video is off. */
export function OfflineDownloadCard({ exercises }: { exercises: Exercise[] }): ReactNode {
  const { videoMode } = useAppSettings()
  const exerciseIds = exercises.filter(exercise => exercise.videoKey !== null).map(exercise => exercise.id)
  if (exerciseIds.length === 0 || videoMode === 'off') return null
  return (
    <RowCard>
      <DownloadRow exerciseIds={exerciseIds} label="Download for offline" />
    </RowCard>
  )
}

/** A card that downloads or deletes the clip of one exercise. Empty when it has no clip. */
export function ExerciseDownloadCard({ exercise }: { exercise: Exercise }): ReactNode {
  const actions = useDownloadActions()
  if (exercise.videoKey === null) return null
  return (
    <RowCard>
      <DownloadRow exerciseIds={[exercise.id]} label="Download video">
        <IconButton
          label="Delete download"
          icon={Trash2}
          tone="secondary"
          onPress={() => actions.delete(exercise.id)}
          style={downloadRowStyles.endButton}
        />
      </DownloadRow>
    </RowCard>
  )
}
