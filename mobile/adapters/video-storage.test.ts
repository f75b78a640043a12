import { beforeEach, describe, expect, it, vi } from 'vitest'

import { createVideoStorageAdapter } from '@/mobile/adapters/video-storage'
import { HttpStatusError } from '@/mobile/ports/video-storage'

const { existingUris, downloadFileAsync } = vi.hoisted(() => ({
  existingUris: new Set<string>(),
  downloadFileAsync: vi.fn(),
}))

vi.mock('expo-file-system', () => {
  class Entry {
    uri: string
    constructor(parent: { uri: string }, name: string) {
      this.uri = `${parent.uri}/${name}`
    }
    get exists() {
      return existingUris.has(this.uri)
    }
    delete() {
      if (!existingUris.delete(this.uri)) throw new Error(`${this.uri} does not exist.`)
    }
  }
  class Directory extends Entry {
    create = () => existingUris.add(this.uri)
    info = () => (this.exists ? { exists: true, files: ['squat.mp4'] } : { exists: false })
  }
  class File extends Entry {
    static downloadFileAsync = downloadFileAsync
  }
  return { Directory, File, Paths: { document: { uri: 'file:///documents' } } }
})

const storage = createVideoStorageAdapter()
const download = {
  url: 'https://videos.example/squat.mp4',
  fileName: 'squat.mp4.part',
  signal: new AbortController().signal,
  onProgress: () => {},
}

beforeEach(() => {
  existingUris.clear()
  downloadFileAsync.mockReset()
})

describe('downloadFile', () => {
  it('creates the video directory', async () => {
    await storage.downloadFile(download)
    expect([...existingUris]).toEqual(['file:///documents/videos'])
  })

  it('overwrites the named file, with progress and the abort signal', async () => {
    await storage.downloadFile(download)
    expect(downloadFileAsync).toHaveBeenCalledWith(
      download.url,
      expect.objectContaining({ uri: 'file:///documents/videos/squat.mp4.part' }),
      { idempotent: true, signal: download.signal, onProgress: download.onProgress },
    )
  })

  it.each([
    ['iOS', 'Unable to download a file: response has status 404'],
    ['Android', 'Unable to download a file: response has status: 404'],
  ])('recognizes the HTTP error of %s', async (_platform, message) => {
    downloadFileAsync.mockRejectedValue(new Error(message))
    await expect(storage.downloadFile(download)).rejects.toBeInstanceOf(HttpStatusError)
  })

  it('passes other errors on', async () => {
    const error = new Error('The network connection was lost.')
    downloadFileAsync.mockRejectedValue(error)
    await expect(storage.downloadFile(download)).rejects.toBe(error)
  })
})

describe('before the first download', () => {
  it('lists no files', async () => {
    expect(await storage.listFileNames()).toEqual([])
  })

  it('has no URI for a clip', async () => {
    expect(await storage.getFileUri('squat.mp4')).toBeNull()
  })

  it('ignores the deletion of a file', async () => {
    await expect(storage.deleteFile('squat.mp4')).resolves.toBeUndefined()
  })

  it('ignores the deletion of all files', async () => {
    await expect(storage.deleteAllFiles()).resolves.toBeUndefined()
  })
})
