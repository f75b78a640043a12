import Check from 'lucide-react-native/icons/check'
import Flag from 'lucide-react-native/icons/flag'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import type { Session } from '@/mobile/domain/session'
import { theme } from '@/mobile/theme/theme'
import { Label, Title, TONE_COLORS } from '@/mobile/ui/ds/typography/text'
import { useAnnouncement } from '@/mobile/ui/player/use-announcement'

export function SummaryHero({ session }: { session: Session }): ReactNode {
  const headline = `${session.mode === 'stretch' ? 'Stretch' : 'Workout'} ${session.isFinished ? 'complete' : 'ended'}`
  const tone = session.isFinished ? 'success' : 'accent'
  const Icon = session.isFinished ? Check : Flag
  useAnnouncement(`${headline}.`)
  return (
    <View style={styles.hero}>
      <View style={[styles.badge, { borderColor: TONE_COLORS[tone] }]}>
        <Icon size={52} strokeWidth={2.5} color={TONE_COLORS[tone]} />
      </View>
      <Title isCentered>{headline}</Title>
      <Label isCentered tone={tone}>
        {session.title}
      </Label>
    </View>
  )
}

const styles = StyleSheet.create({
  hero: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', paddingTop: theme.spacing.xl },
  badge: { marginBottom: theme.spacing.lg, padding: 26, borderWidth: 7, borderRadius: 60 },
})
