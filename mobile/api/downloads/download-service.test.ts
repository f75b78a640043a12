import { afterEach, describe, expect, it, vi } from 'vitest'

import { builtInVideos } from '@/mobile/catalog/videos'
import { createDownloadsApi } from '@/test/support/downloads-api'
import { FAKE_CLIP } from '@/test/support/fake-video-storage'

const SQUAT = { exerciseIds: ['squat'] }

afterEach(() => vi.restoreAllMocks())

describe('a launch', () => {
  it('keeps ready clips playable', async () => {
    const { download, ports } = await createDownloadsApi()
    await download(['squat'])
    const { downloads } = await createDownloadsApi(ports)
    expect((await downloads.getLocalVideo({ exerciseId: 'squat' })).uri).toBe('file:///videos/squat.mp4')
  })

  it('fails a download that an app kill interrupted, and deletes its partial file', async () => {
    const { startStalledDownload, ports } = await createDownloadsApi()
    await startStalledDownload(['squat'])
    const { readRows, storage } = await createDownloadsApi(ports)
    expect(await readRows()).toMatchObject([{ status: 'failed', failureReason: 'interrupted' }])
    expect(storage.files.size).toBe(0)
  })

  it('keeps a clip that was complete before its row was written', async () => {
    const { startStalledDownload, ports, storage } = await createDownloadsApi()
    await startStalledDownload(['squat'])
    storage.files.set('squat.mp4', FAKE_CLIP)
    const { readRows } = await createDownloadsApi(ports)
    expect(await readRows()).toMatchObject([{ status: 'ready' }])
  })

  it('removes the row of a missing file', async () => {
    const { download, ports, storage } = await createDownloadsApi()
    await download(['squat'])
    storage.files.clear()
    const { readRows } = await createDownloadsApi(ports)
    expect(await readRows()).toEqual([])
  })

  it('makes one storage call when the whole library is downloaded', async () => {
    const { download, ports, storage } = await createDownloadsApi()
    await download(builtInVideos.map(video => video.exerciseId))
    const spies = (['listFileNames', 'getFileUri', 'readFile', 'deleteFile'] as const).map(name =>
      vi.spyOn(storage, name),
    )
    await createDownloadsApi(ports)
    expect(spies.flatMap(spy => spy.mock.calls)).toHaveLength(1)
  })

  it('succeeds, with no row left downloading, when the video directory is unreadable', async () => {
    const { startStalledDownload, ports, storage } = await createDownloadsApi()
    await startStalledDownload(['squat'])
    vi.spyOn(console, 'warn').mockImplementation(() => {})
    vi.spyOn(storage, 'listFileNames').mockRejectedValue(new Error('I/O error'))
    const { readRows } = await createDownloadsApi(ports)
    expect(await readRows()).toMatchObject([{ status: 'failed' }])
  })
})

describe('a file that disappears while the app runs', () => {
  it('is not offered for playback', async () => {
    const { downloads, download, storage } = await createDownloadsApi()
    await download(['squat'])
    storage.files.clear()
    expect((await downloads.getLocalVideo({ exerciseId: 'squat' })).uri).toBeNull()
  })

  it('is no longer counted as downloaded', async () => {
    const { downloads, download, storage } = await createDownloadsApi()
    await download(['squat'])
    storage.files.clear()
    expect(await downloads.getSummary(SQUAT)).toMatchObject({ status: 'none', readyBytes: 0 })
  })
})

describe('deleting', () => {
  it('one clip keeps the others', async () => {
    const { downloads, download, storage, readRows } = await createDownloadsApi()
    await download(['squat', 'push-up'])
    await downloads.delete({ exerciseId: 'squat' })
    expect([...storage.files.keys()]).toEqual(['push-up.mp4'])
    expect(await readRows()).toMatchObject([{ exerciseId: 'push-up' }])
  })

  it('keeps the row when the file cannot be deleted', async () => {
    const { downloads, download, storage } = await createDownloadsApi()
    await download(['squat'])
    vi.spyOn(storage, 'deleteFile').mockRejectedValue(new Error('I/O error'))
    await expect(downloads.delete({ exerciseId: 'squat' })).rejects.toThrow()
    expect((await downloads.getSummary(SQUAT)).status).toBe('ready')
  })

  it('all clips also ends running downloads', async () => {
    const { downloads, download, storage, readRows, startStalledDownload } = await createDownloadsApi()
    await download(['squat'])
    await startStalledDownload(['push-up'])
    await downloads.deleteAll()
    await vi.waitFor(() => expect(storage.stalledDownloads.size).toBe(0))
    expect(storage.files.size).toBe(0)
    expect(await readRows()).toEqual([])
  })
})
