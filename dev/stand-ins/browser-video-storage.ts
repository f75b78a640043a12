import { type FileDownload, HttpStatusError, type VideoStoragePort } from '@/mobile/ports/video-storage'

const CACHE_NAME = 'videos'

/** Keeps the files in the browser's Cache Storage, which persists across a reload and is readable offline. */
export function createBrowserVideoStorage(): VideoStoragePort {
  /** One URL for each file name, so that the URI of a clip is stable, as it is on a phone. */
  const objectUrls = new Map<string, string>()

  async function findBlob(fileName: string): Promise<Blob | undefined> {
    const response = await caches.match(`/${fileName}`, { cacheName: CACHE_NAME })
    return response?.blob()
  }

  async function readBlob(fileName: string): Promise<Blob> {
    const blob = await findBlob(fileName)
    if (!blob) throw new Error(`${fileName} is not in the cache "${CACHE_NAME}".`)
    return blob
  }

  async function writeBlob(fileName: string, blob: Blob): Promise<void> {
    const cache = await caches.open(CACHE_NAME)
    await cache.put(`/${fileName}`, new Response(blob))
  }

  async function deleteFile(fileName: string): Promise<void> {
    const cache = await caches.open(CACHE_NAME)
    await cache.delete(`/${fileName}`)
  }

  return {
    downloadFile: async download => writeBlob(download.fileName, await fetchBlob(download)),

    async listFileNames() {
      const cache = await caches.open(CACHE_NAME)
      return (await cache.keys()).map(request => new URL(request.url).pathname.slice(1))
    },

    async getFileUri(fileName) {
      const blob = await findBlob(fileName)
      if (!blob) return null
      const objectUrl = objectUrls.get(fileName) ?? URL.createObjectURL(new Blob([await blob.arrayBuffer()]))
      objectUrls.set(fileName, objectUrl)
      return objectUrl
    },

    readFile: async fileName => new Uint8Array(await (await readBlob(fileName)).arrayBuffer()),

    async renameFile(fileName, newFileName) {
      await writeBlob(newFileName, await readBlob(fileName))
      await deleteFile(fileName)
    },

    deleteFile,
    deleteAllFiles: async () => void (await caches.delete(CACHE_NAME)),
    getAvailableBytes: async () => Number.POSITIVE_INFINITY,
  }
}

async function fetchBlob({ url, signal, onProgress }: FileDownload): Promise<Blob> {
  const response = await fetch(url, { signal })
  if (!response.ok || !response.body) throw new HttpStatusError(url, response.status)

  const totalBytes = Number(response.headers.get('Content-Length'))
  let bytesWritten = 0
  const progressStream = new TransformStream<Uint8Array, Uint8Array>({
    transform(chunk, controller): void {
      bytesWritten += chunk.length
      onProgress({ bytesWritten, totalBytes })
      controller.enqueue(chunk)
    },
  })
  return new Response(response.body.pipeThrough(progressStream)).blob()
}
