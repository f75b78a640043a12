import type { VideoStoragePort } from '@/mobile/ports/video-storage'

export function createVideoStorageAdapter(): VideoStoragePort {
  return {}
}
