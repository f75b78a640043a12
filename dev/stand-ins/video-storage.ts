import type { VideoStoragePort } from '@/mobile/ports/video-storage'

export function createDevVideoStorage(): VideoStoragePort {
  return {}
}

export function getDevVideoBaseUrl(): string {
  return 'http://localhost:8090'
}
