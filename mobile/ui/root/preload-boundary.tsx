import { useIsFocused } from '@react-navigation/native'
import type { PropsWithChildren, ReactNode } from 'react'

import { Deferred } from '@/mobile/ui/ds/layout/deferred'

/** Wraps the content of a screen that can be preloaded, so that preloading does not block taps on the focused one. */
export function PreloadBoundary({ children }: PropsWithChildren): ReactNode {
  return <Deferred isUrgent={useIsFocused()}>{children}</Deferred>
}
