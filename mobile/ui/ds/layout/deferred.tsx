import { type PropsWithChildren, type ReactNode, useDeferredValue } from 'react'

/** Mounts `children` in a background render after the first frame, unless `isUrgent`. That render yields to taps. */
export function Deferred({ isUrgent = false, children }: PropsWithChildren<{ isUrgent?: boolean }>): ReactNode {
  const isDue = useDeferredValue(true, false)
  return isUrgent || isDue ? children : null
}
