export type FileDownload = {
  url: string
  fileName: string
  signal: AbortSignal
  /** `totalBytes` is not positive when the server sends no length. */
  onProgress(progress: { bytesWritten: number; totalBytes: number }): void
}

/** The files of the video directory, by name. */
export type VideoStoragePort = {
  /**
   * Overwrites the file. Rejects with `HttpStatusError` on a status other than 2xx, and with any other error on an
   * abort, a network failure or a write failure. A rejection may leave a partial file.
   */
  downloadFile(download: FileDownload): Promise<void>
  listFileNames(): Promise<string[]>
  /** Returns a URI that expo-video can play, or null when the file does not exist. */
  getFileUri(fileName: string): Promise<string | null>
  readFile(fileName: string): Promise<Uint8Array>
  /** Overwrites `newFileName`. */
  renameFile(fileName: string, newFileName: string): Promise<void>
  /** Does nothing when the file does not exist. */
  deleteFile(fileName: string): Promise<void>
  deleteAllFiles(): Promise<void>
  getAvailableBytes(): Promise<number>
}

export class HttpStatusError extends Error {
  constructor(url: string, status: number) {
    super(`GET ${url} returned status ${status}.`)
  }
}
