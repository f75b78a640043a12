import type { HealthPort } from '@/mobile/ports/health'

export function createFakeHealth(): HealthPort {
  return {}
}
