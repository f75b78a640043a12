import { useIsFocused } from '@react-navigation/native'
import { useMutation, useQuery } from '@tanstack/react-query'
import { useDeferredValue } from 'react'

import { getVideoUrl } from '@/mobile/domain/downloads/video'
import type { DownloadSummary } from '@/mobile/domain/downloads/video-download'
import type { Exercise } from '@/mobile/domain/exercise'
import { useInvalidate, useTRPC } from '@/mobile/ui/data/api'
import { usePorts } from '@/mobile/ui/data/ports-context'
import { useAppSettings } from '@/mobile/ui/data/use-app-settings'

/** Downloads change without a mutation, so these queries poll while one runs and are dropped when unused. */
const POLL_INTERVAL_MS = 250
const UNCACHED = { gcTime: 0, staleTime: 0 }

/**
 * Undefined until it has loaded. Call it in a leaf component: it changes at every poll.
 * It is updated only while the screen is focused, so a covered or preloaded screen does not poll.
 */
export function useDownloadSummary(exerciseIds: string[]): DownloadSummary | undefined {
  const enabled = useDeferredValue(useIsFocused())
  return useQuery(
    useTRPC().downloads.getSummary.queryOptions(
      { exerciseIds },
      {
        ...UNCACHED,
        enabled,
        refetchInterval: ({ state }) => state.data?.status === 'downloading' && POLL_INTERVAL_MS,
      },
    ),
  ).data
}

type DownloadActions = {
  start(exerciseIds: string[]): void
  cancel(exerciseIds: string[]): void
  delete(exerciseId: string): void
  deleteAll(): void
}

export function useDownloadActions(): DownloadActions {
  const { downloads } = useTRPC()
  const options = { onSettled: useInvalidate('downloads') }
  const start = useMutation(downloads.start.mutationOptions(options))
  const cancel = useMutation(downloads.cancel.mutationOptions(options))
  const deleteOne = useMutation(downloads.delete.mutationOptions(options))
  const deleteAll = useMutation(downloads.deleteAll.mutationOptions(options))
  return {
    start: exerciseIds => start.mutate({ exerciseIds }),
    cancel: exerciseIds => cancel.mutate({ exerciseIds }),
    delete: exerciseId => deleteOne.mutate({ exerciseId }),
    deleteAll: () => deleteAll.mutate(),
  }
}

type VideoSource = { status: 'pending' | 'none' | 'not_downloaded' } | { status: 'playable'; uri: string }

/** What the video mode allows for `exercise`. It is pending until the file has been looked up. */
export function useVideoSource({ id, videoKey }: Exercise): VideoSource {
  const { videoMode } = useAppSettings()
  const { videoBaseUrl } = usePorts()
  const hasVideo = videoKey !== null && videoMode !== 'off'
  const localVideo = useQuery(
    useTRPC().downloads.getLocalVideo.queryOptions(
      { exerciseId: id },
      {
        ...UNCACHED,
        enabled: hasVideo,
        refetchInterval: ({ state }) => state.data?.isDownloading === true && POLL_INTERVAL_MS,
      },
    ),
  )

  if (!hasVideo) return { status: 'none' }
  if (localVideo.isPending) return { status: 'pending' }
  // A file that cannot be looked up counts as not downloaded.
  const localUri = localVideo.data?.uri
  if (localUri) return { status: 'playable', uri: localUri }
  if (videoMode === 'stream') return { status: 'playable', uri: getVideoUrl(videoBaseUrl, videoKey) }
  return { status: 'not_downloaded' }
}
