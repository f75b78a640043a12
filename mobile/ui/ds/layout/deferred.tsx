import { type PropsWithChildren, type ReactNode, useDeferredValue } from 'react'

/** False in the caller's first frame. It becomes true in a background render, which input can interrupt. */
export function useIsAfterFirstFrame(): boolean {
  return useDeferredValue(true, false)
}

/** Mounts `children` after the first frame, in a background render, unless `isUrgent`. */
export function Deferred({ isUrgent = false, children }: PropsWithChildren<{ isUrgent?: boolean }>): ReactNode {
  const isAfterFirstFrame = useIsAfterFirstFrame()
  return isUrgent || isAfterFirstFrame ? children : null
}
