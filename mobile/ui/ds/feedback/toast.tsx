import CircleAlert from 'lucide-react-native/icons/circle-alert'
import CircleCheck from 'lucide-react-native/icons/circle-check'
import { type ReactNode, useEffect } from 'react'
import { StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { create } from 'zustand'

import { theme } from '@/mobile/theme/theme'
import { announceMessage } from '@/mobile/ui/ds/feedback/announcements'
import { Body, TONE_COLORS } from '@/mobile/ui/ds/typography/text'

type Toast = { message: string; tone: 'success' | 'danger' }

const TOAST_DURATION_MS = { success: 2500, danger: 6000 }
/** Clears the footer and the tab bar. */
const BOTTOM_OFFSET = 148

const useToastStore = create<{ toast: Toast | null }>(() => ({ toast: null }))

export function showSuccessToast(message: string): void {
  useToastStore.setState({ toast: { message, tone: 'success' } })
}

/** A dialog covers toasts, so it shows its errors inline instead. */
export function showErrorToast(message: string): void {
  useToastStore.setState({ toast: { message, tone: 'danger' } })
}

function hideToast(): void {
  useToastStore.setState({ toast: null })
}

export function ToastHost(): ReactNode {
  const toast = useToastStore(state => state.toast)
  const insets = useSafeAreaInsets()

  useEffect(() => hideToast, [])
  useEffect(() => {
    if (!toast) return
    announceMessage(toast.message)
    const timeout = setTimeout(hideToast, TOAST_DURATION_MS[toast.tone])
    return () => clearTimeout(timeout)
  }, [toast])

  if (!toast) return null
  const Icon = toast.tone === 'success' ? CircleCheck : CircleAlert
  return (
    <View role="status" style={[styles.toast, { bottom: insets.bottom + BOTTOM_OFFSET }]}>
      <Icon size={20} color={TONE_COLORS[toast.tone]} />
      <Body style={styles.message}>{toast.message}</Body>
    </View>
  )
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    left: theme.spacing.xl,
    right: theme.spacing.xl,
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.spacing.md,
    padding: theme.spacing.md,
    borderRadius: theme.radius.card,
    backgroundColor: theme.colors.track,
    boxShadow: '0 4px 16px rgba(0, 0, 0, 0.5)',
    pointerEvents: 'none',
  },
  message: { flex: 1 },
})
