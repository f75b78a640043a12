import ChevronLeft from 'lucide-react-native/icons/chevron-left'
import type { PropsWithChildren, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { theme } from '@/mobile/theme/theme'
import { IconButton } from '@/mobile/ui/ds/buttons/icon-button'
import { Label, Title } from '@/mobile/ui/ds/typography/text'

const LONG_TITLE_LENGTH = 28

type HeaderProps = PropsWithChildren<{ title: string; subtitle: string }>

/** The title block of a screen. `children` are actions beside the title. It has no horizontal margin. */
export function ScreenHeader({ title, subtitle, children }: HeaderProps): ReactNode {
  return (
    <View style={styles.header}>
      <View style={styles.headerText}>
        <View style={styles.titleRow}>
          <View style={styles.accentBar} />
          <Title style={[styles.headerText, title.length > LONG_TITLE_LENGTH && styles.longTitle]}>{title}</Title>
        </View>
        <Label tone="accent">{subtitle}</Label>
      </View>
      {children}
    </View>
  )
}

/** The fixed title block of a tab, with the screen margins. */
export function TabHeader(props: HeaderProps): ReactNode {
  return (
    <View style={styles.tabHeader}>
      <ScreenHeader {...props} />
    </View>
  )
}

/** The back button of a pushed screen. `children` are actions at the other end. */
export function TopBar({ onBack, children }: PropsWithChildren<{ onBack: () => void }>): ReactNode {
  return (
    <View style={styles.topBar}>
      <IconButton label="Back" icon={ChevronLeft} onPress={onBack} />
      <View style={styles.topBarActions}>{children}</View>
    </View>
  )
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center' },
  headerText: { flex: 1 },
  longTitle: { fontSize: 26, lineHeight: 32 },
  titleRow: { flexDirection: 'row', gap: theme.spacing.sm },
  accentBar: { width: 4, marginVertical: theme.spacing.sm, borderRadius: 2, backgroundColor: theme.colors.accent },
  tabHeader: { paddingHorizontal: theme.spacing.xl, paddingTop: theme.spacing.md, paddingBottom: theme.spacing.md },
  topBar: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    paddingTop: theme.spacing.xs,
    paddingLeft: theme.spacing.xs,
    paddingRight: theme.spacing.xl,
  },
  topBarActions: { flexDirection: 'row', alignItems: 'center', gap: theme.spacing.sm },
})
