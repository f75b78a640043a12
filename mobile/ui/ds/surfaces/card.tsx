import { Children, Fragment, type PropsWithChildren, type ReactNode } from 'react'
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native'

import { theme } from '@/mobile/theme/theme'

export function Card({ style, children }: PropsWithChildren<{ style?: StyleProp<ViewStyle> }>): ReactNode {
  return <View style={[styles.surface, styles.card, style]}>{children}</View>
}

/** A card of rows, with a divider between each two. */
export function RowCard({ children }: PropsWithChildren): ReactNode {
  return (
    <View style={[styles.surface, styles.rowCard]}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={index}>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </View>
  )
}

export function Divider(): ReactNode {
  return <View style={styles.divider} />
}

const styles = StyleSheet.create({
  surface: { borderRadius: theme.radius.card, backgroundColor: theme.colors.card },
  card: { gap: theme.spacing.md, padding: theme.spacing.lg },
  rowCard: { paddingHorizontal: theme.spacing.lg },
  divider: { height: 1, backgroundColor: theme.colors.border },
})
