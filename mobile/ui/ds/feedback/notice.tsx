import CircleAlert from 'lucide-react-native/icons/circle-alert'
import type { PropsWithChildren, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { theme } from '@/mobile/theme/theme'
import { useLiveRegion } from '@/mobile/ui/ds/feedback/announcements'
import { Body, TONE_COLORS } from '@/mobile/ui/ds/typography/text'

type NoticeProps = PropsWithChildren<{
  message: string
  /** `accent` for a warning, `danger` for an error. */
  tone: 'accent' | 'danger'
}>

/** An inline message. `children` are actions below it. */
export function Notice({ message, tone, children }: NoticeProps): ReactNode {
  useLiveRegion(message)
  return (
    <View role="alert" aria-live="polite" style={[styles.notice, styles[tone]]}>
      <View style={styles.icon}>
        <CircleAlert size={18} color={TONE_COLORS[tone]} />
      </View>
      <View style={styles.content}>
        <Body style={styles.message}>{message}</Body>
        {children}
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: theme.spacing.sm, padding: theme.spacing.md, borderRadius: theme.radius.card },
  accent: { backgroundColor: theme.colors.accentSurface },
  danger: { backgroundColor: theme.colors.dangerSurface },
  icon: { paddingTop: 1 },
  content: { flex: 1, alignItems: 'flex-start' },
  message: { fontSize: 14, lineHeight: 20 },
})
