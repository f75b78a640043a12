import { afterEach, describe, expect, it, vi } from 'vitest'

import { MAX_CONCURRENT_DOWNLOADS } from '@/mobile/api/downloads/download-queue'
import { STALL_TIMEOUT_MS } from '@/mobile/api/downloads/download-video'
import { builtInVideos } from '@/mobile/catalog/videos'
import { HttpStatusError } from '@/mobile/ports/video-storage'
import { createDownloadsApi } from '@/test/support/downloads-api'
import { FAKE_CLIP } from '@/test/support/fake-video-storage'
import { failWrites } from '@/test/support/test-api'

const SQUAT = { exerciseIds: ['squat'] }
const TEN_IDS = builtInVideos.slice(0, 10).map(video => video.exerciseId)

afterEach(() => {
  vi.useRealTimers()
  vi.restoreAllMocks()
})

describe('a download', () => {
  it('stores a ready row with a relative path and the size of the file', async () => {
    const { download, readRows } = await createDownloadsApi()
    await download(['squat'])
    expect(await readRows()).toMatchObject([
      { status: 'ready', localPath: 'squat.mp4', bytes: FAKE_CLIP.length, progress: 1 },
    ])
  })

  it('requests each clip once, and nothing for an exercise without a clip', async () => {
    const { download, storage } = await createDownloadsApi()
    await Promise.all([download(['squat', 'squat', 'custom-exercise']), download(['squat'])])
    await download(['squat'])
    expect(storage.requestedUrls).toEqual(['https://videos.example/squat.mp4'])
  })

  it('reports its progress', async () => {
    const { downloads, startStalledDownload } = await createDownloadsApi()
    await startStalledDownload(['squat'])
    expect(await downloads.getSummary(SQUAT)).toMatchObject({ status: 'downloading', progress: 0.5 })
  })

  it('keeps progress at most 1 when the server sends no length', async () => {
    const { downloads, storage, startStalledDownload } = await createDownloadsApi()
    await startStalledDownload(['squat'])
    storage.stalledDownloads.forEach(download => download.onProgress({ bytesWritten: 9_000_000, totalBytes: -1 }))
    expect(await downloads.getSummary(SQUAT)).toMatchObject({ progress: 1 })
  })

  it('offers no file to play until it is complete', async () => {
    const { downloads, startStalledDownload } = await createDownloadsApi()
    await startStalledDownload(['squat'])
    expect(await downloads.getLocalVideo({ exerciseId: 'squat' })).toEqual({ uri: null, isDownloading: true })
  })

  it('outlasts the stall timeout while bytes keep arriving', async () => {
    const { downloads, storage, startStalledDownload } = await createDownloadsApi()
    vi.useFakeTimers()
    await startStalledDownload(['squat'])
    for (const bytesWritten of [60_000, 70_000, 80_000]) {
      await vi.advanceTimersByTimeAsync(STALL_TIMEOUT_MS / 2)
      storage.stalledDownloads.forEach(download => download.onProgress({ bytesWritten, totalBytes: 100_000 }))
    }
    expect(await downloads.getSummary(SQUAT)).toMatchObject({ status: 'downloading', progress: 0.8 })
  })
})

describe('a fault', () => {
  it.each([
    ['not_found', 'http_error'],
    ['drop', 'network'],
    ['login_page', 'not_video'],
    ['truncated', 'not_video'],
    ['disk_full', 'low_storage'],
  ] as const)('%s fails as %s and leaves no file', async (fault, failureReason) => {
    const { download, storage, readRows } = await createDownloadsApi()
    storage.state.fault = fault
    await download(['squat'])
    expect(await readRows()).toMatchObject([{ status: 'failed', failureReason }])
    expect(storage.files.size).toBe(0)
  })

  it('stall fails after the timeout and leaves no file', async () => {
    const { storage, readRows, startStalledDownload } = await createDownloadsApi()
    vi.useFakeTimers()
    await startStalledDownload(['squat'])
    await vi.advanceTimersByTimeAsync(STALL_TIMEOUT_MS)
    expect(await readRows()).toMatchObject([{ status: 'failed', failureReason: 'network' }])
    expect(storage.files.size).toBe(0)
  })

  it('low storage fails before any request', async () => {
    const { download, storage } = await createDownloadsApi()
    storage.state.availableBytes = 1_000_000
    expect(await download(['squat'])).toMatchObject({ status: 'failed', failureReason: 'low_storage' })
    expect(storage.requestedUrls).toEqual([])
  })

  it('in the file system fails the download', async () => {
    const { download, storage } = await createDownloadsApi()
    vi.spyOn(console, 'warn').mockImplementation(() => {})
    vi.spyOn(storage, 'getAvailableBytes').mockRejectedValue(new Error('I/O error'))
    expect((await download(['squat'])).status).toBe('failed')
  })

  it('in the database rejects the start and leaves nothing downloading', async () => {
    const { downloads, ports } = await createDownloadsApi()
    failWrites(ports, 'video_downloads')
    await expect(downloads.start(SQUAT)).rejects.toThrow()
    expect((await downloads.getSummary(SQUAT)).status).toBe('none')
  })

  it('can be retried', async () => {
    const { download, storage } = await createDownloadsApi()
    storage.state.fault = 'drop'
    await download(TEN_IDS)
    storage.state.fault = 'none'
    expect(await download(TEN_IDS)).toMatchObject({ status: 'ready', readyCount: 10 })
  })
})

describe('the queue', () => {
  it('runs a bounded number of downloads at once', async () => {
    const { storage, startStalledDownload } = await createDownloadsApi()
    await startStalledDownload(TEN_IDS)
    expect(storage.requestedUrls).toHaveLength(MAX_CONCURRENT_DOWNLOADS)
  })

  it('runs a small request before the rest of a large one', async () => {
    const { downloads, storage, startStalledDownload } = await createDownloadsApi()
    await startStalledDownload(TEN_IDS)
    await downloads.start(SQUAT)
    storage.stalledDownloads.forEach(download => download.resume())
    await vi.waitFor(() => expect(storage.requestedUrls[MAX_CONCURRENT_DOWNLOADS]).toContain('/squat.mp4'))
  })

  it('continues past missing clips', async () => {
    const { download, storage } = await createDownloadsApi()
    const downloadFile = vi.spyOn(storage, 'downloadFile')
    for (let index = 0; index < 4; index++) downloadFile.mockRejectedValueOnce(new HttpStatusError('url', 404))
    expect(await download(TEN_IDS)).toMatchObject({ status: 'failed', readyCount: 6 })
  })

  it('fails every clip after one timeout when the server hangs', async () => {
    const { downloads, startStalledDownload } = await createDownloadsApi()
    vi.useFakeTimers()
    await startStalledDownload(TEN_IDS)
    await vi.advanceTimersByTimeAsync(STALL_TIMEOUT_MS)
    expect((await downloads.getSummary({ exerciseIds: TEN_IDS })).status).toBe('failed')
  })
})

describe('cancel', () => {
  it('leaves no row and no partial file', async () => {
    const { downloads, storage, readRows, startStalledDownload } = await createDownloadsApi()
    await startStalledDownload(TEN_IDS)
    await downloads.cancel({ exerciseIds: TEN_IDS })
    await vi.waitFor(() => expect(storage.files.size).toBe(0))
    expect(await readRows()).toEqual([])
  })

  it('keeps the clips that are ready', async () => {
    const { downloads, download, startStalledDownload } = await createDownloadsApi()
    await download(['squat'])
    await startStalledDownload(TEN_IDS)
    await downloads.cancel({ exerciseIds: ['squat', ...TEN_IDS] })
    expect((await downloads.getSummary(SQUAT)).status).toBe('ready')
  })

  it('discards a clip that completes in spite of the abort', async () => {
    const { downloads, storage, readRows } = await createDownloadsApi()
    const downloadFile = vi.spyOn(storage, 'downloadFile').mockImplementation(async ({ fileName }) => {
      await downloads.cancel(SQUAT)
      storage.files.set(fileName, FAKE_CLIP)
    })
    await downloads.start(SQUAT)
    await vi.waitFor(() => expect(downloadFile).toHaveResolved())
    await vi.waitFor(() => expect(storage.files.size).toBe(0))
    expect(await readRows()).toEqual([])
  })

  it('does not disturb a download that starts right after it', async () => {
    const { downloads, download, storage, startStalledDownload } = await createDownloadsApi()
    await startStalledDownload(['squat'])
    storage.state.fault = 'none'
    await Promise.all([downloads.cancel(SQUAT), download(['squat'])])
    expect([...storage.files.keys()]).toEqual(['squat.mp4'])
  })
})
