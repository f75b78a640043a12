import { getDocumentAsync } from 'expo-document-picker'
import { File, FileMode, Paths } from 'expo-file-system'
import { shareAsync } from 'expo-sharing'

import type { FileTransferPort, PickedFile } from '@/mobile/ports/file-transfer'

function createPickedFile(file: File): PickedFile {
  return {
    byteCount: file.size,
    async readPrefix(maxByteCount) {
      const handle = file.open(FileMode.ReadOnly)
      try {
        return new TextDecoder().decode(handle.readBytes(maxByteCount))
      } finally {
        handle.close()
      }
    },
    readText: () => file.text(),
  }
}

export function createFileTransferAdapter(): FileTransferPort {
  return {
    async pickFile() {
      // Mail and chat apps change a file's MIME type, so only the content is validated.
      const result = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true })
      const asset = result.assets?.[0]
      return asset ? createPickedFile(new File(asset.uri)) : null
    },

    async shareFile({ name, text }) {
      // The file stays in the cache: on Android the receiving app reads it after `shareAsync` resolves.
      const file = new File(Paths.cache, name)
      file.create({ overwrite: true })
      file.write(text)
      await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' })
    },
  }
}
