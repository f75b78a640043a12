import type { LucideIcon } from 'lucide-react-native'
import Flame from 'lucide-react-native/icons/flame'
import Heart from 'lucide-react-native/icons/heart'
import Watch from 'lucide-react-native/icons/watch'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { match } from 'ts-pattern'
import { useStore } from 'zustand'

import { theme } from '@/mobile/theme/theme'
import { Label, Numeral } from '@/mobile/ui/ds/typography/text'
import { formatMeasurement } from '@/mobile/ui/watch/format-measurement'
import type { WatchLink } from '@/mobile/ui/watch/watch-link'

type MetricProps = { icon: LucideIcon; color: string; name: string; value: number | null; unit: string }

/** The Player's live heart rate and calories, or why there are none. Renders nothing without a watch. */
export function WatchStatusBar({ link }: { link: WatchLink }): ReactNode {
  const { colors } = theme
  return match(useStore(link.store))
    .with({ status: 'none' }, () => null)
    .with({ status: 'unreachable' }, () => <StatusMessage text="Watch not connected" />)
    .with({ status: 'disconnected' }, () => <StatusMessage text="Watch out of reach" />)
    .with({ status: 'ended' }, () => <StatusMessage text="Watch stopped tracking" />)
    .with({ status: 'connected' }, ({ metrics }) => (
      <View style={styles.bar}>
        <Metric icon={Heart} color={colors.danger} name="Heart rate" value={metrics.heartRate} unit="bpm" />
        <Metric icon={Flame} color={colors.accent} name="Active calories" value={metrics.kcal} unit="kcal" />
      </View>
    ))
    .exhaustive()
}

function Metric({ icon: Icon, color, name, value, unit }: MetricProps): ReactNode {
  const spokenValue = value === null ? 'not measured yet' : `${formatMeasurement(value)} ${unit}`
  return (
    <View accessible role="group" aria-label={`${name} ${spokenValue}`} style={styles.item}>
      <Icon size={16} color={color} fill={color} />
      <Numeral maxFontSizeMultiplier={1.3}>{formatMeasurement(value)}</Numeral>
      <Label maxFontSizeMultiplier={1.3}>{unit}</Label>
    </View>
  )
}

function StatusMessage({ text }: { text: string }): ReactNode {
  return (
    <View role="status" style={[styles.bar, styles.message]}>
      <Watch size={16} color={theme.colors.textSecondary} />
      <Label maxFontSizeMultiplier={1.3}>{text}</Label>
    </View>
  )
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    minHeight: 28,
    marginTop: theme.spacing.sm,
    marginBottom: -theme.spacing.xs,
  },
  message: { justifyContent: 'center', gap: theme.spacing.sm },
  item: { flexDirection: 'row', alignItems: 'center', gap: 6 },
})
