import type { PropsWithChildren, ReactNode } from 'react'
import { KeyboardAvoidingView, Modal, ScrollView, StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { theme } from '@/mobile/theme/theme'
import { Body, Heading } from '@/mobile/ui/ds/typography/text'

type DialogProps = PropsWithChildren<{
  title: string
  message?: string
  /** Called by the Android back button and VoiceOver's escape gesture. */
  onClose: () => void
}>

/** Open while mounted. `children` are its fields and buttons, stacked. */
export function Dialog({ title, message, onClose, children }: DialogProps): ReactNode {
  const insets = useSafeAreaInsets()
  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent aria-label={title} onRequestClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={[styles.overlay, { paddingTop: insets.top }]}>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.scrollContent, { paddingBottom: insets.bottom + theme.spacing.xl }]}
        >
          <View onAccessibilityEscape={onClose} style={styles.dialog}>
            <Heading>{title}</Heading>
            {message !== undefined && <Body tone="secondary">{message}</Body>}
            {children}
          </View>
        </ScrollView>
      </KeyboardAvoidingView>
    </Modal>
  )
}

const styles = StyleSheet.create({
  overlay: { flex: 1, backgroundColor: theme.colors.overlay },
  scrollContent: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: theme.spacing.xl },
  dialog: {
    width: '100%',
    maxWidth: 400,
    gap: theme.spacing.md,
    padding: theme.spacing.xl,
    borderWidth: 1,
    borderColor: theme.colors.border,
    borderRadius: theme.radius.card,
    backgroundColor: theme.colors.card,
  },
})
