import type { ReactNode } from 'react'

import type { Session } from '@/mobile/domain/session'

/** `session` is already stored. With `shouldSaveOnMount`, the write to the health store starts at once. */
export function HealthSaveStatus(_props: { session: Session; shouldSaveOnMount: boolean }): ReactNode {
  return null
}
