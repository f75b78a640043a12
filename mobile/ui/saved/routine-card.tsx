import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import type { ExerciseMap } from '@/mobile/domain/exercise'
import { getPlayableSteps, isWorkStep, type Routine, sumStepDurations } from '@/mobile/domain/routine'
import { theme } from '@/mobile/theme/theme'
import { RoutineTimeline } from '@/mobile/ui/components/routine-timeline'
import { IconButton } from '@/mobile/ui/ds/buttons/icon-button'
import { Touchable } from '@/mobile/ui/ds/buttons/touchable'
import { RowText } from '@/mobile/ui/ds/surfaces/list-row'
import { Label, Numeral } from '@/mobile/ui/ds/typography/text'
import { formatDate } from '@/mobile/ui/text/dates'
import { roundToMinutes, formatCount } from '@/mobile/ui/text/format'
import { getRoutineTitle } from '@/mobile/ui/text/labels'

type RoutineCardProps = { routine: Routine; exercises: ExerciseMap; onOpen: () => void; onShowMenu: () => void }

export function RoutineCard({ routine, exercises, onOpen, onShowMenu }: RoutineCardProps): ReactNode {
  // The stored `totalSec` still counts the steps of a custom exercise that was deleted after the save.
  const steps = getPlayableSteps(routine.steps, exercises)
  const minutes = roundToMinutes(sumStepDurations(steps))
  const title = getRoutineTitle(routine)
  const content = steps.length === 0 ? 'Nothing to play' : formatCount(steps.filter(isWorkStep).length, 'exercise')
  const description = `${formatDate(routine.createdAt)} · ${content}`

  return (
    <View style={styles.card}>
      <Touchable
        label={title}
        accessibilityHint={`${formatCount(minutes, 'minute')}, ${description}`}
        onPress={onOpen}
        style={styles.body}
      >
        <View style={styles.titleRow}>
          <RowText label={title} description={description} />
        </View>
        <View style={styles.lengthRow}>
          <View style={styles.minutes}>
            <Numeral tone="accent">{minutes}</Numeral>
            <Label maxFontSizeMultiplier={1.5}>min</Label>
          </View>
          <View style={styles.timeline}>
            <RoutineTimeline steps={steps} height={20} />
          </View>
        </View>
      </Touchable>
      <IconButton
        label={`Options for ${title}`}
        icon={EllipsisVertical}
        tone="secondary"
        onPress={onShowMenu}
        style={styles.menuButton}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  card: { backgroundColor: theme.colors.card },
  body: { gap: theme.spacing.sm, paddingHorizontal: theme.spacing.lg, paddingVertical: theme.spacing.md },
  titleRow: { flexDirection: 'row', paddingRight: theme.spacing.xxl },
  lengthRow: { flexDirection: 'row', alignItems: 'center', gap: theme.spacing.sm },
  minutes: { flexDirection: 'row', alignItems: 'baseline', gap: theme.spacing.xs, minWidth: 58 },
  timeline: { flex: 1 },
  menuButton: { position: 'absolute', top: theme.spacing.xs, right: 0 },
})
