import type { ReactNode } from 'react'

import type { Exercise } from '@/mobile/domain/exercise'

/** A card that downloads the clips of `exercises`, with progress, cancel and retry. Empty when none has a clip. */
export function OfflineDownloadCard(_props: { exercises: Exercise[] }): ReactNode {
  return null
}

/** A card that downloads or deletes the clip of one exercise. Empty when it has no clip. */
export function ExerciseDownloadCard(_props: { exercise: Exercise }): ReactNode {
  return null
}
