import type { WatchPort } from '@/mobile/ports/watch'

export function createFakeWatch(): WatchPort {
  return {}
}
