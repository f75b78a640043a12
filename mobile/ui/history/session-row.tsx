import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import type { SessionListItem, SessionSummary } from '@/mobile/domain/history/session-list'
import { theme } from '@/mobile/theme/theme'
import { Touchable } from '@/mobile/ui/ds/buttons/touchable'
import { BodyStrong, Caption, Label, Numeral } from '@/mobile/ui/ds/typography/text'
import { useStackNavigation } from '@/mobile/ui/root/routes'
import { formatRelativeDate, formatTime } from '@/mobile/ui/text/dates'
import { formatClock, formatSpokenDuration } from '@/mobile/ui/text/format'

const MARKER_SIZE = 12

function describeSteps({ completedSteps, skippedSteps, isFinished }: SessionSummary): string {
  return [`${completedSteps} completed`, `${skippedSteps} skipped`, ...(isFinished ? [] : ['Ended early'])].join(' · ')
}

function describeTimeAndMetrics({ startedAt, avgHr, kcal }: SessionSummary): string {
  return [
    formatTime(startedAt),
    ...(avgHr === null ? [] : [`${Math.round(avgHr)} bpm`]),
    ...(kcal === null ? [] : [`${Math.round(kcal)} kcal`]),
  ].join(' · ')
}

/** One entry of the history timeline. The first of a day also shows the date. */
export function SessionRow({ session, isFirstOfDay, today }: SessionListItem & { today: Date }): ReactNode {
  const navigation = useStackNavigation()
  const date = formatRelativeDate(session.startedAt, today)
  const steps = describeSteps(session)
  const timeAndMetrics = describeTimeAndMetrics(session)

  return (
    <View style={styles.row}>
      <View style={styles.rail} />
      {isFirstOfDay && (
        <View style={styles.dateRow}>
          <View style={styles.marker} />
          <Label role="heading" tone="primary" style={styles.text}>
            {date}
          </Label>
        </View>
      )}
      <Touchable
        label={`${session.title}, ${date}, ${formatSpokenDuration(session.activeSec)}`}
        accessibilityHint={`${steps}, ${timeAndMetrics}`}
        onPress={() => navigation.navigate('SessionDetail', { sessionId: session.id })}
        style={styles.card}
      >
        <View style={styles.titleRow}>
          <BodyStrong style={styles.text}>{session.title}</BodyStrong>
          <Numeral tone="accent">{formatClock(session.activeSec)}</Numeral>
        </View>
        <Caption>{steps}</Caption>
        <Caption>{timeAndMetrics}</Caption>
      </Touchable>
    </View>
  )
}

const styles = StyleSheet.create({
  row: { paddingBottom: theme.spacing.sm },
  rail: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: MARKER_SIZE / 2 - 1,
    width: 2,
    backgroundColor: theme.colors.border,
  },
  dateRow: { flexDirection: 'row', alignItems: 'center', gap: theme.spacing.md, paddingVertical: theme.spacing.sm },
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    borderRadius: MARKER_SIZE / 2,
    backgroundColor: theme.colors.success,
  },
  card: {
    marginLeft: MARKER_SIZE + theme.spacing.md,
    paddingHorizontal: theme.spacing.lg,
    paddingVertical: theme.spacing.md,
    borderRadius: theme.radius.card,
    backgroundColor: theme.colors.card,
  },
  titleRow: { flexDirection: 'row', alignItems: 'baseline', gap: theme.spacing.md },
  text: { flex: 1 },
})
