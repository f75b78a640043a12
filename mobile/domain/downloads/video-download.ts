import { sumBy } from 'es-toolkit'

import { getVideoFileName, type Video } from '@/mobile/domain/downloads/video'

export const FAILURE_REASONS = ['network', 'http_error', 'not_video', 'low_storage', 'interrupted'] as const

export type FailureReason = (typeof FAILURE_REASONS)[number]

/** A clip without a `VideoDownload` has the status `none`. */
export type VideoDownload = {
  exerciseId: string
  /** Relative to the video directory. */
  localPath: string
  /** The size of the file once it is ready, and the expected size until then. */
  bytes: number
  /** `downloading` includes waiting in the queue. */
  status: 'none' | 'downloading' | 'ready' | 'failed'
  /** From 0 to 1. */
  progress: number
  failureReason: FailureReason | null
}

export type DownloadSummary = {
  videoCount: number
  readyCount: number
  readyBytes: number
  remainingBytes: number
} & (
  | { status: 'none' | 'ready' }
  | { status: 'downloading'; progress: number }
  | { status: 'failed'; failureReason: FailureReason }
)

export function createDownload({ exerciseId, videoKey, expectedBytes }: Video): VideoDownload {
  const localPath = getVideoFileName(videoKey)
  return { exerciseId, localPath, bytes: expectedBytes, status: 'downloading', progress: 0, failureReason: null }
}

export function toReadyDownload(download: VideoDownload, bytes: number): VideoDownload {
  return { ...download, status: 'ready', bytes, progress: 1, failureReason: null }
}

export function toFailedDownload(download: VideoDownload, failureReason: FailureReason): VideoDownload {
  return { ...download, status: 'failed', progress: 0, failureReason }
}

/** The combined state of `videos`. It is `failed` only when a retry would fetch nothing but failed clips. */
export function summarizeDownloads(
  videos: readonly Video[],
  downloadsByExerciseId: ReadonlyMap<string, VideoDownload>,
): DownloadSummary {
  const downloads = videos.flatMap(video => downloadsByExerciseId.get(video.exerciseId) ?? [])
  const readyDownloads = downloads.filter(download => download.status === 'ready')
  const remainingVideos = videos.filter(video => downloadsByExerciseId.get(video.exerciseId)?.status !== 'ready')
  const totals = {
    videoCount: videos.length,
    readyCount: readyDownloads.length,
    readyBytes: sumBy(readyDownloads, download => download.bytes),
    remainingBytes: sumBy(remainingVideos, video => video.expectedBytes),
  }

  if (remainingVideos.length === 0) return { ...totals, status: 'ready' }
  if (downloads.some(download => download.status === 'downloading')) {
    const progress = sumBy(downloads, download => download.progress) / videos.length
    return { ...totals, status: 'downloading', progress }
  }
  const failureReasons = downloads.flatMap(download => download.failureReason ?? [])
  const failureReason = failureReasons.includes('low_storage') ? 'low_storage' : failureReasons[0]
  if (failureReason && failureReasons.length === remainingVideos.length) {
    return { ...totals, status: 'failed', failureReason }
  }
  return { ...totals, status: 'none' }
}
