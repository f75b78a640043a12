import type { LucideIcon } from 'lucide-react-native'
import HeartPulse from 'lucide-react-native/icons/heart-pulse'
import ShieldCheck from 'lucide-react-native/icons/shield-check'
import Smartphone from 'lucide-react-native/icons/smartphone'
import Video from 'lucide-react-native/icons/video'
import Volume2 from 'lucide-react-native/icons/volume-2'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { theme } from '@/mobile/theme/theme'
import { Deferred } from '@/mobile/ui/ds/layout/deferred'
import { ScreenHeader, TopBar } from '@/mobile/ui/ds/layout/headers'
import { Screen, ScrollContent } from '@/mobile/ui/ds/layout/screen'
import { Section } from '@/mobile/ui/ds/layout/section'
import { Card, RowCard } from '@/mobile/ui/ds/surfaces/card'
import { DisclosureCard } from '@/mobile/ui/ds/surfaces/disclosure-card'
import { RowText } from '@/mobile/ui/ds/surfaces/list-row'
import { Body, Caption } from '@/mobile/ui/ds/typography/text'
import type { ScreenProps } from '@/mobile/ui/root/routes'
import { LICENCES } from '@/mobile/ui/settings/licences'

const PRIVACY_STATEMENTS: { icon: LucideIcon; label: string; description: string }[] = [
  {
    icon: ShieldCheck,
    label: 'We collect nothing',
    description: 'Freshreps has no account, no analytics and no ads.',
  },
  {
    icon: Smartphone,
    label: 'Your data stays with you',
    description:
      'Routines, exercises and history are kept on this phone. They leave it only in a file that you export, or for your paired watch.',
  },
  {
    icon: Video,
    label: 'The network is only for videos',
    description:
      'Like any website, the video host sees your IP address and which video you asked for. With video off, nothing is fetched unless you download it.',
  },
  {
    icon: HeartPulse,
    label: 'Health is your choice',
    description:
      'With your permission, workouts are written to Apple Health or Health Connect. The watch app reads your heart rate and calories during a workout. We never receive any of it.',
  },
  {
    icon: Volume2,
    label: 'The voice coach is your phone’s',
    description:
      'It is off until you turn it on. On Android, the phone’s voice may send the words it speaks, such as exercise names, over the network.',
  },
]

export function PrivacyScreen({ navigation }: ScreenProps<'Privacy'>): ReactNode {
  return (
    <Screen>
      <TopBar onBack={navigation.goBack} />
      <ScrollContent>
        <ScreenHeader title="Privacy and licences" subtitle="No account, no tracking" />
        <Deferred>
          <RowCard>
            {PRIVACY_STATEMENTS.map(({ icon: Icon, label, description }) => (
              <View key={label} accessible style={styles.statement}>
                <Icon size={22} color={theme.colors.accent} />
                <RowText label={label} description={description} />
              </View>
            ))}
          </RowCard>
          <Section label="Not medical advice">
            <Card>
              <Body>
                Freshreps offers general fitness guidance and is not medical advice. Ask a doctor before you start if
                you are pregnant, injured or have a health condition. Stop if you feel pain, dizziness or chest
                discomfort.
              </Body>
            </Card>
          </Section>
          <Section label="Licences">
            {LICENCES.map(({ name, summary, credits, terms }) => (
              <DisclosureCard key={name} label={name} summary={summary}>
                <View style={styles.licence}>
                  <Caption tone="primary">{credits.join('\n')}</Caption>
                  <Caption>{terms}</Caption>
                </View>
              </DisclosureCard>
            ))}
          </Section>
        </Deferred>
      </ScrollContent>
    </Screen>
  )
}

const styles = StyleSheet.create({
  statement: { flexDirection: 'row', gap: theme.spacing.md, paddingVertical: theme.spacing.md },
  licence: { gap: theme.spacing.md, paddingVertical: theme.spacing.md },
})
