import type { FileTransferPort } from '@/mobile/ports/file-transfer'

export function createFakeFileTransfer(): FileTransferPort {
  return {}
}
