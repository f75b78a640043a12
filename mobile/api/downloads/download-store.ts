import type { Database } from '@/mobile/db/database'
import { deleteVideoDownloads, replaceVideoDownloads, selectVideoDownloads } from '@/mobile/db/video-download.dao'
import type { VideoDownload } from '@/mobile/domain/downloads/video-download'

/**
 * The `video_downloads` table, held in memory. `save` and `remove` change the memory at once and reject when the
 * write fails, so a full disk cannot leave a download in `downloading` on screen.
 */
export type DownloadStore = {
  downloads: ReadonlyMap<string, VideoDownload>
  save(downloads: VideoDownload[]): Promise<void>
  remove(exerciseIds: string[]): Promise<void>
  /** Changes only the memory: a download never resumes, so stored progress would have no reader. */
  setProgress(exerciseId: string, progress: number): void
}

export async function loadDownloadStore(database: Database): Promise<DownloadStore> {
  const rows = await database.read(selectVideoDownloads)
  const downloads = new Map(rows.map(row => [row.exerciseId, row]))

  return {
    downloads,

    async save(changedDownloads) {
      if (changedDownloads.length === 0) return
      for (const download of changedDownloads) downloads.set(download.exerciseId, download)
      await database.write(db => replaceVideoDownloads(db, changedDownloads))
    },

    async remove(exerciseIds) {
      if (exerciseIds.length === 0) return
      for (const exerciseId of exerciseIds) downloads.delete(exerciseId)
      await database.write(db => deleteVideoDownloads(db, exerciseIds))
    },

    setProgress(exerciseId, progress) {
      const download = downloads.get(exerciseId)
      if (download?.status === 'downloading') downloads.set(exerciseId, { ...download, progress })
    },
  }
}
