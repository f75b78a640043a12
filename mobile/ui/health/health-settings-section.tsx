import type { ReactNode } from 'react'

export function HealthSettingsSection(): ReactNode {
  return null
}
