import type { PropsWithChildren, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { theme } from '@/mobile/theme/theme'
import { Label } from '@/mobile/ui/ds/typography/text'

export function Section({ label, children }: PropsWithChildren<{ label: string }>): ReactNode {
  return (
    <View style={styles.section}>
      <Label role="heading">{label}</Label>
      {children}
    </View>
  )
}

const styles = StyleSheet.create({
  section: { gap: theme.spacing.sm },
})
