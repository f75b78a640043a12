import { Directory, File, Paths } from 'expo-file-system'

import { HttpStatusError, type VideoStoragePort } from '@/mobile/ports/video-storage'

/** expo-file-system reports the status only in its error message. Android adds the colon. */
const HTTP_STATUS_PATTERN = /response has status:? (\d+)/

export function createVideoStorageAdapter(): VideoStoragePort {
  const directory = new Directory(Paths.document, 'videos')

  return {
    async downloadFile({ url, fileName, signal, onProgress }) {
      directory.create({ idempotent: true })
      try {
        await File.downloadFileAsync(url, new File(directory, fileName), { idempotent: true, signal, onProgress })
      } catch (error) {
        const status = HTTP_STATUS_PATTERN.exec(String(error))?.[1]
        throw status ? new HttpStatusError(url, Number(status)) : error
      }
    },

    // `info` is one native call, while `list` creates a native object for each file.
    listFileNames: async () => directory.info().files ?? [],

    async getFileUri(fileName) {
      const file = new File(directory, fileName)
      return file.exists ? file.uri : null
    },

    readFile: fileName => new File(directory, fileName).bytes(),

    renameFile: (fileName, newFileName) =>
      new File(directory, fileName).move(new File(directory, newFileName), { overwrite: true }),

    async deleteFile(fileName) {
      const file = new File(directory, fileName)
      if (file.exists) file.delete()
    },

    async deleteAllFiles() {
      if (directory.exists) directory.delete()
    },

    getAvailableBytes: async () => Paths.availableDiskSpace,
  }
}
