import type { LucideIcon } from 'lucide-react-native'
import type { ReactNode } from 'react'
import { ActivityIndicator, StyleSheet, View } from 'react-native'

import { theme } from '@/mobile/theme/theme'
import { OutlineButton } from '@/mobile/ui/ds/buttons/buttons'
import { useLiveRegion } from '@/mobile/ui/ds/feedback/announcements'
import { Card } from '@/mobile/ui/ds/surfaces/card'
import { RowText } from '@/mobile/ui/ds/surfaces/list-row'
import { type Tone, TONE_COLORS } from '@/mobile/ui/ds/typography/text'

export type HealthCardProps = {
  /** Null shows a spinner. */
  icon: LucideIcon | null
  tone: Tone
  title: string
  description: string
  action?: { label: string; onPress: () => void }
}

export function HealthCard({ icon: Icon, tone, title, description, action }: HealthCardProps): ReactNode {
  useLiveRegion(title)
  return (
    <Card>
      <View accessible role="status" aria-live="polite" style={styles.status}>
        <View style={styles.badge}>
          {Icon ? (
            <Icon size={20} color={TONE_COLORS[tone]} />
          ) : (
            <ActivityIndicator aria-hidden color={TONE_COLORS[tone]} />
          )}
        </View>
        <RowText label={title} description={description} />
      </View>
      {action && <OutlineButton {...action} style={styles.action} />}
    </Card>
  )
}

const styles = StyleSheet.create({
  status: { flexDirection: 'row', alignItems: 'flex-start', gap: theme.spacing.md },
  badge: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 20,
    backgroundColor: theme.colors.border,
  },
  action: { minHeight: theme.touchTarget },
})
