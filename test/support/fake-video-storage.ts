import { type FileDownload, HttpStatusError, type VideoStoragePort } from '@/mobile/ports/video-storage'

type Fault = 'none' | 'not_found' | 'drop' | 'stall' | 'login_page' | 'truncated' | 'disk_full'

function createBox(type: string, byteCount: number) {
  const box = Buffer.alloc(byteCount)
  box.writeUInt32BE(byteCount)
  box.write(type, 4)
  return box
}

/** 100 kB with the box structure of an MP4 file. */
export const FAKE_CLIP = Buffer.concat([createBox('ftyp', 32), createBox('moov', 968), createBox('mdat', 99_000)])

/**
 * An in-memory video directory and the server behind it. Like Android, it leaves a partial file after a failure.
 * With the fault `stall`, a download stops halfway and is listed in `stalledDownloads` until it is resumed or aborted.
 */
export function createFakeVideoStorage() {
  const files = new Map<string, Uint8Array>()
  const requestedUrls: string[] = []
  const stalledDownloads = new Set<FileDownload & { resume: () => void }>()
  const state = { fault: 'none' as Fault, availableBytes: 10_000_000_000 }

  function waitUntilResumed(download: FileDownload) {
    const stalledDownload = { ...download, resume: () => {} }
    stalledDownloads.add(stalledDownload)
    return new Promise<void>((resolve, reject) => {
      stalledDownload.resume = resolve
      download.signal.addEventListener('abort', () => reject(new Error('The download was aborted.')))
    }).finally(() => stalledDownloads.delete(stalledDownload))
  }

  async function downloadFile(download: FileDownload) {
    const { url, fileName, signal, onProgress } = download
    const { fault } = state
    if (signal.aborted) throw new Error('The download was aborted.')
    requestedUrls.push(url)
    if (fault === 'not_found') throw new HttpStatusError(url, 404)
    if (fault === 'login_page') return void files.set(fileName, Buffer.from('<!doctype html><h1>Sign in</h1>'))

    files.set(fileName, FAKE_CLIP.subarray(0, FAKE_CLIP.length / 2))
    onProgress({ bytesWritten: FAKE_CLIP.length / 2, totalBytes: FAKE_CLIP.length })
    if (fault === 'truncated') return
    if (fault === 'disk_full') state.availableBytes = 0
    if (fault === 'drop' || fault === 'disk_full') throw new Error('The download failed.')
    if (fault === 'stall') await waitUntilResumed(download)
    files.set(fileName, FAKE_CLIP)
  }

  async function readFile(fileName: string) {
    const content = files.get(fileName)
    if (!content) throw new Error(`${fileName} does not exist.`)
    return content
  }

  const port: VideoStoragePort = {
    downloadFile,
    readFile,
    listFileNames: async () => [...files.keys()],
    getFileUri: async fileName => (files.has(fileName) ? `file:///videos/${fileName}` : null),
    async renameFile(fileName, newFileName) {
      files.set(newFileName, await readFile(fileName))
      files.delete(fileName)
    },
    deleteFile: async fileName => void files.delete(fileName),
    deleteAllFiles: async () => files.clear(),
    getAvailableBytes: async () => state.availableBytes,
  }
  return { ...port, files, requestedUrls, stalledDownloads, state }
}
