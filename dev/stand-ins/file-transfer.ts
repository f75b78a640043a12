import { createFileTransferAdapter } from '@/mobile/adapters/file-transfer'
import type { FileTransferPort } from '@/mobile/ports/file-transfer'
import { getDocumentAsync } from 'expo-document-picker'
import { Platform } from 'react-native'

/** A download replaces the share sheet. */
const browserFileTransfer: FileTransferPort = {
  async pickFile() {
    const file = (await getDocumentAsync({ type: '*/*' })).assets?.[0]?.file
    if (!file) return null
    return {
      byteCount: file.size,
      readPrefix: maxByteCount => file.slice(0, maxByteCount).text(),
      readText: () => file.text(),
    }
  },

  async shareFile({ name, text }) {
    const link = document.createElement('a')
    link.href = URL.createObjectURL(new Blob([text], { type: 'application/json' }))
    link.download = name
    link.click()
    URL.revokeObjectURL(link.href)
  },
}

export function createDevFileTransfer(): FileTransferPort {
  return Platform.OS === 'web' ? browserFileTransfer : createFileTransferAdapter()
}
