import type { FileTransferPort, JsonFile, PickedFile } from '@/mobile/ports/file-transfer'

export function createPickedFile(text: string): PickedFile {
  const bytes = Buffer.from(text)
  return {
    byteCount: bytes.length,
    readPrefix: async maxByteCount => bytes.subarray(0, maxByteCount).toString(),
    readText: async () => text,
  }
}

/** The picker returns the queued files in order, and is cancelled when none is queued. */
export function createFakeFileTransfer() {
  const queuedFiles: PickedFile[] = []
  const sharedFiles: JsonFile[] = []
  const port: FileTransferPort = {
    pickFile: async () => queuedFiles.shift() ?? null,
    shareFile: async file => void sharedFiles.push(file),
  }
  return {
    ...port,
    sharedFiles,
    queueFile: (file: PickedFile) => void queuedFiles.push(file),
    queueText: (text: string) => void queuedFiles.push(createPickedFile(text)),
    getLastSharedText(): string {
      const file = sharedFiles.at(-1)
      if (!file) throw new Error('No file has been shared.')
      return file.text
    },
  }
}
