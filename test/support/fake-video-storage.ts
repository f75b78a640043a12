import type { VideoStoragePort } from '@/mobile/ports/video-storage'

export function createFakeVideoStorage(): VideoStoragePort {
  return {}
}
