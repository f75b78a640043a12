import type { WatchPort } from '@/mobile/ports/watch'

export function createWatchAdapter(): WatchPort {
  return {}
}
