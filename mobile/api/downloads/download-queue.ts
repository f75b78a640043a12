import { Mutex } from 'async-mutex'
import { memoize } from 'es-toolkit'
import PQueue from 'p-queue'

import type { DownloadStore } from '@/mobile/api/downloads/download-store'
import { type DownloadResult, downloadVideo } from '@/mobile/api/downloads/download-video'
import { getVideoFileName, type Video } from '@/mobile/domain/downloads/video'
import {
  createDownload,
  type FailureReason,
  toFailedDownload,
  toReadyDownload,
} from '@/mobile/domain/downloads/video-download'
import type { Ports } from '@/mobile/ports/ports'

export const MAX_CONCURRENT_DOWNLOADS = 3
/** Ends the queue, so that an unresponsive server costs one timeout and not one for each clip. */
const MAX_CONSECUTIVE_FAILURES = MAX_CONCURRENT_DOWNLOADS

export type DownloadQueue = {
  /** Ignores clips that are ready or queued. Resolves once the rest are stored as `downloading`. */
  add(videos: readonly Video[]): Promise<void>
  /** Returns queued and running downloads to the status `none`. Ignores other ids. */
  cancel(exerciseIds: readonly string[]): Promise<void>
}

type Job = { video: Video; controller: AbortController }

export function createDownloadQueue(store: DownloadStore, ports: Ports): DownloadQueue {
  const queue = new PQueue({ concurrency: MAX_CONCURRENT_DOWNLOADS })
  const jobs = new Map<string, Job>()
  // A cancelled job deletes its files before a new job for the same clip starts.
  const getFileMutex = memoize((_videoKey: string) => new Mutex())
  let consecutiveFailureCount = 0

  async function runJob({ video, controller: { signal } }: Job): Promise<void> {
    if (signal.aborted) return
    const onProgress = (progress: number): void => store.setProgress(video.exerciseId, progress)
    const result = await downloadVideo(ports, video, { signal, onProgress }).catch((error): DownloadResult => {
      logJobError(error)
      return { ok: false, reason: 'interrupted' }
    })
    if (signal.aborted) return ports.videoStorage.deleteFile(getVideoFileName(video.videoKey))
    if (!result.ok) return recordFailure(video, result.reason)

    consecutiveFailureCount = 0
    jobs.delete(video.exerciseId)
    await store.save([toReadyDownload(createDownload(video), result.bytes)])
  }

  function recordFailure(video: Video, reason: FailureReason): Promise<void> {
    // An HTTP error concerns one file. Every other failure would repeat for the next.
    if (reason !== 'http_error') consecutiveFailureCount += 1
    const failedIds = consecutiveFailureCount >= MAX_CONSECUTIVE_FAILURES ? [...jobs.keys()] : [video.exerciseId]
    return store.save(abortJobs(failedIds).map(failedVideo => toFailedDownload(createDownload(failedVideo), reason)))
  }

  /** Returns the clips that had a job. */
  function abortJobs(exerciseIds: readonly string[]): Video[] {
    const abortedJobs = exerciseIds.flatMap(exerciseId => jobs.get(exerciseId) ?? [])
    for (const { video, controller } of abortedJobs) {
      jobs.delete(video.exerciseId)
      controller.abort()
    }
    return abortedJobs.map(job => job.video)
  }

  function cancel(exerciseIds: readonly string[]): Promise<void> {
    return store.remove(abortJobs(exerciseIds).map(video => video.exerciseId))
  }

  async function add(videos: readonly Video[]): Promise<void> {
    const newJobs = videos
      .filter(({ exerciseId }) => !jobs.has(exerciseId) && store.downloads.get(exerciseId)?.status !== 'ready')
      .map(video => ({ video, controller: new AbortController() }))
    for (const job of newJobs) jobs.set(job.video.exerciseId, job)
    consecutiveFailureCount = 0
    try {
      await store.save(newJobs.map(job => createDownload(job.video)))
    } catch (error) {
      await cancel(newJobs.map(job => job.video.exerciseId))
      throw error
    }
    // A smaller request overtakes a larger one, so today's routine does not wait for the whole library.
    const priority = -newJobs.length
    for (const job of newJobs) {
      queue.add(() => getFileMutex(job.video.videoKey).runExclusive(() => runJob(job)), { priority }).catch(logJobError)
    }
  }

  return { add, cancel }
}

/** A job has no caller to report to. The next launch repairs the row or file that it failed to write. */
function logJobError(error: unknown): void {
  console.warn('A video download could not update storage.', error)
}
