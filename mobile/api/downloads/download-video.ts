import { debounce } from 'es-toolkit'

import { isCompleteMp4 } from '@/mobile/domain/downloads/mp4'
import { getVideoFileName, getVideoUrl, type Video } from '@/mobile/domain/downloads/video'
import type { FailureReason } from '@/mobile/domain/downloads/video-download'
import type { Ports } from '@/mobile/ports/ports'
import { type FileDownload, HttpStatusError, type VideoStoragePort } from '@/mobile/ports/video-storage'

export const STALL_TIMEOUT_MS = 15_000
/** Space that a download leaves free. Android overstates the available space, and the database needs some. */
const STORAGE_MARGIN_BYTES = 50_000_000

export type DownloadResult = { ok: true; bytes: number } | { ok: false; reason: FailureReason }

type DownloadOptions = { signal: AbortSignal; onProgress: (progress: number) => void }

/** Downloads to a partial file, and gives it the clip's name only once it is verified. Leaves no partial file. */
export async function downloadVideo(
  { videoStorage, videoBaseUrl }: Ports,
  video: Video,
  { signal, onProgress }: DownloadOptions,
): Promise<DownloadResult> {
  if (await isStorageLow(videoStorage, video)) return { ok: false, reason: 'low_storage' }

  const fileName = getVideoFileName(video.videoKey)
  const partialFileName = `${fileName}.part`
  try {
    await downloadWithStallTimeout(videoStorage, {
      url: getVideoUrl(videoBaseUrl, video.videoKey),
      fileName: partialFileName,
      signal,
      onProgress({ bytesWritten, totalBytes }) {
        const expectedBytes = totalBytes > 0 ? totalBytes : video.expectedBytes
        onProgress(bytesWritten / Math.max(expectedBytes, bytesWritten, 1))
      },
    })
    const content = await videoStorage.readFile(partialFileName)
    if (!isCompleteMp4(content)) return { ok: false, reason: 'not_video' }
    await videoStorage.renameFile(partialFileName, fileName)
    return { ok: true, bytes: content.length }
  } catch (error) {
    if (error instanceof HttpStatusError) return { ok: false, reason: 'http_error' }
    // Neither platform has an error code for a full disk.
    return { ok: false, reason: (await isStorageLow(videoStorage, video)) ? 'low_storage' : 'network' }
  } finally {
    await videoStorage.deleteFile(partialFileName)
  }
}

async function isStorageLow(videoStorage: VideoStoragePort, video: Video): Promise<boolean> {
  return (await videoStorage.getAvailableBytes()) < video.expectedBytes + STORAGE_MARGIN_BYTES
}

/** Aborts the download when no byte arrives for `STALL_TIMEOUT_MS`. */
async function downloadWithStallTimeout(videoStorage: VideoStoragePort, download: FileDownload): Promise<void> {
  const stallController = new AbortController()
  const restartStallTimer = debounce(() => stallController.abort(), STALL_TIMEOUT_MS)
  restartStallTimer()
  try {
    await videoStorage.downloadFile({
      ...download,
      signal: AbortSignal.any([download.signal, stallController.signal]),
      onProgress(progress) {
        restartStallTimer()
        download.onProgress(progress)
      },
    })
  } finally {
    restartStallTimer.cancel()
  }
}
