import { useIsFocused } from '@react-navigation/native'
import { useEffect, useRef } from 'react'
import { AccessibilityInfo, Platform } from 'react-native'

/** On iOS the message is queued, because the speech that follows a change of screen would cut it off. */
export function announceMessage(message: string): void {
  if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true })
  else AccessibilityInfo.announceForAccessibility(message)
}

/**
 * Announces `message` on iOS, which ignores `aria-live`. Call it beside an element that has that prop.
 * A covered or preloaded screen stays silent until it is focused.
 */
export function useLiveRegion(message: string | undefined): void {
  const isFocused = useIsFocused()
  const lastMessage = useRef<string>(undefined)
  useEffect(() => {
    if (!isFocused || message === lastMessage.current) return
    lastMessage.current = message
    if (Platform.OS === 'ios' && message !== undefined) announceMessage(message)
  }, [isFocused, message])
}
