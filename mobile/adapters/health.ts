import type { HealthPort } from '@/mobile/ports/health'

export function createHealthAdapter(): HealthPort {
  return {}
}
