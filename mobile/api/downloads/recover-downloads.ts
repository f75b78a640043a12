import type { DownloadStore } from '@/mobile/api/downloads/download-store'
import { toFailedDownload, toReadyDownload, type VideoDownload } from '@/mobile/domain/downloads/video-download'
import type { VideoStoragePort } from '@/mobile/ports/video-storage'

/**
 * Reconciles the rows with the video directory after a launch. The directory is authoritative, because a file gets
 * its final name only once it is complete. It lists the directory once and touches only the files that it deletes.
 */
export async function recoverDownloads(store: DownloadStore, videoStorage: VideoStoragePort): Promise<void> {
  const interruptedDownloads = getDownloads(store, 'downloading')
  await store.save(interruptedDownloads.map(download => toFailedDownload(download, 'interrupted')))

  const fileNames = new Set(await videoStorage.listFileNames())
  const completedDownloads = getDownloads(store, 'failed').filter(download => fileNames.has(download.localPath))
  await store.save(completedDownloads.map(download => toReadyDownload(download, download.bytes)))
  await removeRowsWithoutFile(store, fileNames)

  const readyFileNames = new Set(getDownloads(store, 'ready').map(download => download.localPath))
  for (const fileName of fileNames) {
    if (!readyFileNames.has(fileName)) await videoStorage.deleteFile(fileName)
  }
}

/** Returns ready downloads whose file is gone to the status `none`. Skipped while downloads are adding files. */
export async function detectMissingFiles(store: DownloadStore, videoStorage: VideoStoragePort): Promise<void> {
  if (getDownloads(store, 'downloading').length > 0 || getDownloads(store, 'ready').length === 0) return
  await removeRowsWithoutFile(store, new Set(await videoStorage.listFileNames()))
}

function removeRowsWithoutFile(store: DownloadStore, fileNames: ReadonlySet<string>): Promise<void> {
  const missingDownloads = getDownloads(store, 'ready').filter(download => !fileNames.has(download.localPath))
  return store.remove(missingDownloads.map(download => download.exerciseId))
}

function getDownloads(store: DownloadStore, status: VideoDownload['status']): VideoDownload[] {
  return [...store.downloads.values()].filter(download => download.status === status)
}
