import { Platform } from 'react-native'

import { createHealthConnectAdapter } from '@/mobile/adapters/health-connect'
import { createHealthKitAdapter } from '@/mobile/adapters/health-kit'
import type { HealthPort } from '@/mobile/ports/health'

/** Both libraries are in both bundles. Neither loads native code when it is imported on the other platform. */
export function createHealthAdapter(): HealthPort {
  return Platform.OS === 'ios' ? createHealthKitAdapter() : createHealthConnectAdapter()
}
