import type { FileTransferPort } from '@/mobile/ports/file-transfer'

export function createDevFileTransfer(): FileTransferPort {
  return {}
}
