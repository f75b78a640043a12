import type { HealthPort } from '@/mobile/ports/health'

export function createDevHealth(): HealthPort {
  return {}
}
