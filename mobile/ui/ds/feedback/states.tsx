import type { LucideIcon } from 'lucide-react-native'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import type { PropsWithChildren, ReactNode } from 'react'
import { ActivityIndicator, ScrollView, StyleSheet, View } from 'react-native'

import { theme } from '@/mobile/theme/theme'
import { PrimaryButton } from '@/mobile/ui/ds/buttons/buttons'
import { Body, Heading } from '@/mobile/ui/ds/typography/text'

type EmptyStateProps = PropsWithChildren<{ icon: LucideIcon; title: string; message: string }>

/** Fills the space of missing content. `children` are the actions that lead on. */
export function EmptyState({ icon: Icon, title, message, children }: EmptyStateProps): ReactNode {
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.state}>
      <View style={styles.badge}>
        <Icon size={34} color={theme.colors.accent} />
      </View>
      <Heading isCentered>{title}</Heading>
      <Body isCentered tone="secondary">
        {message}
      </Body>
      <View style={styles.actions}>{children}</View>
    </ScrollView>
  )
}

export function ErrorState(props: { title: string; message: string; onRetry: () => void }): ReactNode {
  return (
    <EmptyState icon={TriangleAlert} title={props.title} message={props.message}>
      <PrimaryButton label="Try again" onPress={props.onRetry} />
    </EmptyState>
  )
}

export function LoadingState(): ReactNode {
  return (
    <View style={styles.state}>
      <ActivityIndicator aria-label="Loading" size="large" color={theme.colors.accent} />
    </View>
  )
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: theme.spacing.sm,
    padding: theme.spacing.xxl,
  },
  badge: {
    marginBottom: theme.spacing.sm,
    padding: theme.spacing.xl,
    borderRadius: 40,
    backgroundColor: theme.colors.accentSurface,
  },
  actions: { alignSelf: 'stretch', gap: theme.spacing.md, marginTop: theme.spacing.md },
})
