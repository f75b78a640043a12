import type { WatchPort } from '@/mobile/ports/watch'

export function createDevWatch(): WatchPort {
  return {}
}
