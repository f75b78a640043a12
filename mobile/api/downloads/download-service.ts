import { createDownloadQueue } from '@/mobile/api/downloads/download-queue'
import { loadDownloadStore } from '@/mobile/api/downloads/download-store'
import { detectMissingFiles, recoverDownloads } from '@/mobile/api/downloads/recover-downloads'
import type { Database } from '@/mobile/db/database'
import type { Video } from '@/mobile/domain/downloads/video'
import { type DownloadSummary, summarizeDownloads } from '@/mobile/domain/downloads/video-download'
import type { Ports } from '@/mobile/ports/ports'

type LocalVideo = { uri: string | null; isDownloading: boolean }

export type DownloadService = {
  getSummary(videos: readonly Video[]): Promise<DownloadSummary>
  getLocalVideo(exerciseId: string): Promise<LocalVideo>
  start(videos: readonly Video[]): Promise<void>
  cancel(exerciseIds: readonly string[]): Promise<void>
  delete(exerciseId: string): Promise<void>
  deleteAll(): Promise<void>
}

type Dependencies = { database: Database; ports: Ports }

export async function startDownloadService({ database, ports }: Dependencies): Promise<DownloadService> {
  const { videoStorage } = ports
  const store = await loadDownloadStore(database)
  const queue = createDownloadQueue(store, ports)
  await recoverDownloads(store, videoStorage).catch(logReconciliationError)

  return {
    async getSummary(videos) {
      await detectMissingFiles(store, videoStorage).catch(logReconciliationError)
      return summarizeDownloads(videos, store.downloads)
    },

    async getLocalVideo(exerciseId) {
      const download = store.downloads.get(exerciseId)
      const uri = download?.status === 'ready' ? await videoStorage.getFileUri(download.localPath) : null
      return { uri, isDownloading: download?.status === 'downloading' }
    },

    start: queue.add,
    cancel: queue.cancel,

    async delete(exerciseId) {
      await queue.cancel([exerciseId])
      const download = store.downloads.get(exerciseId)
      if (!download) return
      await videoStorage.deleteFile(download.localPath)
      await store.remove([exerciseId])
    },

    async deleteAll() {
      const exerciseIds = [...store.downloads.keys()]
      await queue.cancel(exerciseIds)
      await videoStorage.deleteAllFiles()
      await store.remove(exerciseIds)
    },
  }
}

/** Workouts need no downloads, so the app continues with the rows as they are. */
function logReconciliationError(error: unknown): void {
  console.warn('The video downloads could not be reconciled with the video directory.', error)
}
