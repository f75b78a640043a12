/** A file that the user picked. Its content is read on demand, as UTF-8, so the caller can check the size first. */
export type PickedFile = {
  byteCount: number
  /** Reads at most the first `maxByteCount` bytes. */
  readPrefix(maxByteCount: number): Promise<string>
  readText(): Promise<string>
}

export type JsonFile = { name: string; text: string }

export type FileTransferPort = {
  /** Opens the file picker. Resolves to null when the user cancels. */
  pickFile(): Promise<PickedFile | null>
  /** Opens the share sheet. Also resolves when the user cancels. */
  shareFile(file: JsonFile): Promise<void>
}
