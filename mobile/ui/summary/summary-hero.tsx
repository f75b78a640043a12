import Check from 'lucide-react-native/icons/check'
import Flag from 'lucide-react-native/icons/flag'
import type { ReactNode } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'

import type { Session } from '@/mobile/domain/session'
import { theme } from '@/mobile/theme/theme'
import { Label, Title, TONE_COLORS } from '@/mobile/ui/ds/typography/text'
import { useAnnouncement } from '@/mobile/ui/player/use-announcement'

const BADGE_TO_WINDOW_RATIO = 0.13

export function SummaryHero({ session }: { session: Session }): ReactNode {
  const headline = `${session.mode === 'stretch' ? 'Stretch' : 'Workout'} ${session.isFinished ? 'complete' : 'ended'}`
  const tone = session.isFinished ? 'success' : 'accent'
  const Icon = session.isFinished ? Check : Flag
  const badgeSize = useWindowDimensions().height * BADGE_TO_WINDOW_RATIO
  useAnnouncement(`${headline}.`)
  return (
    <View style={styles.hero}>
      <View style={[styles.badge, { width: badgeSize, height: badgeSize, borderColor: TONE_COLORS[tone] }]}>
        <Icon size={badgeSize / 2} strokeWidth={2.5} color={TONE_COLORS[tone]} />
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
  badge: {
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: theme.spacing.md,
    borderWidth: 6,
    borderRadius: '50%',
  },
})
