import type { PropsWithChildren, ReactNode } from 'react'
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { theme } from '@/mobile/theme/theme'

/** The root of a tab. The tab bar covers the bottom inset. */
export function TabScreen({ children }: PropsWithChildren): ReactNode {
  const insets = useSafeAreaInsets()
  return <View style={[styles.screen, { paddingTop: insets.top }]}>{children}</View>
}

/** The root of a full screen. It stays inside the safe area and above the keyboard. */
export function Screen({ children }: PropsWithChildren): ReactNode {
  const insets = useSafeAreaInsets()
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <View style={[styles.screen, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>{children}</View>
    </KeyboardAvoidingView>
  )
}

/** The scrolling body of a screen, with the standard margins and gaps. */
export function ScrollContent({ children }: PropsWithChildren): ReactNode {
  return (
    <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
      {children}
    </ScrollView>
  )
}

/** Pins the main actions of a screen within thumb reach. */
export function Footer({ children }: PropsWithChildren): ReactNode {
  return <View style={styles.footer}>{children}</View>
}

/** Styles for the children of `Footer` and for lists that replace `ScrollContent`. */
export const layoutStyles = StyleSheet.create({
  fill: { flex: 1 },
  gutter: { paddingHorizontal: theme.spacing.xl },
  listContent: { paddingHorizontal: theme.spacing.xl, paddingBottom: theme.spacing.xl },
})

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: theme.colors.background },
  content: {
    flexGrow: 1,
    gap: theme.spacing.lg,
    paddingHorizontal: theme.spacing.xl,
    paddingBottom: theme.spacing.xl,
  },
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.spacing.md,
    paddingHorizontal: theme.spacing.xl,
    paddingVertical: theme.spacing.md,
    borderTopWidth: 1,
    borderTopColor: theme.colors.border,
  },
})
