import type { FileTransferPort } from '@/mobile/ports/file-transfer'

export function createFileTransferAdapter(): FileTransferPort {
  return {}
}
