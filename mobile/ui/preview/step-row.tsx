import CircleSlash from 'lucide-react-native/icons/circle-slash'
import { memo, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { getStepDurationSec } from '@/mobile/domain/routine'
import { theme } from '@/mobile/theme/theme'
import { ExercisePoster } from '@/mobile/ui/components/exercise-poster'
import { Touchable } from '@/mobile/ui/ds/buttons/touchable'
import { layoutStyles } from '@/mobile/ui/ds/layout/screen'
import { Divider } from '@/mobile/ui/ds/surfaces/card'
import { RowText } from '@/mobile/ui/ds/surfaces/list-row'
import { Label, Numeral } from '@/mobile/ui/ds/typography/text'
import type { StepRowData } from '@/mobile/ui/preview/preview-rows'
import { formatClock, formatSpokenDuration } from '@/mobile/ui/text/format'
import { describeExercise, REMOVED_EXERCISE_LABEL } from '@/mobile/ui/text/labels'

const POSTER_SIZE = 60

type StepRowProps = { row: StepRowData; onPress: (row: StepRowData) => void }

/** One slice of a section's card: a work step and the rest after it. */
export const StepRow = memo(function StepRow({ row, onPress }: StepRowProps): ReactNode {
  return (
    <View style={[styles.slice, row.isFirstInSection && styles.firstSlice, row.isLastInSection && styles.lastSlice]}>
      <StepButton row={row} onPress={onPress} />
      {row.restAfterSec === null ? !row.isLastInSection && <Divider /> : <RestMarker restSec={row.restAfterSec} />}
    </View>
  )
})

function StepButton({ row, onPress }: StepRowProps): ReactNode {
  const { step, exercise, stepNumber } = row
  if (!exercise) {
    return (
      <Touchable label={REMOVED_EXERCISE_LABEL} onPress={() => onPress(row)} style={styles.step}>
        <View style={styles.number} />
        <View style={styles.removedIcon}>
          <CircleSlash size={26} color={theme.colors.textSecondary} />
        </View>
        <RowText label={REMOVED_EXERCISE_LABEL} description="Skipped. Tap to replace it." tone="secondary" />
      </Touchable>
    )
  }

  const durationSec = getStepDurationSec(step)
  const hasCustomTime = step.customDurationSec !== null
  const description = describeExercise(exercise) + (hasCustomTime ? ' · Custom time' : '')
  return (
    <Touchable
      label={`Step ${stepNumber}, ${exercise.name}, ${formatSpokenDuration(durationSec)}`}
      accessibilityHint={description}
      onPress={() => onPress(row)}
      style={styles.step}
    >
      <Numeral tone="secondary" style={styles.number}>
        {stepNumber}
      </Numeral>
      <ExercisePoster exercise={exercise} size={POSTER_SIZE} />
      <RowText label={exercise.name} description={description} />
      <Numeral tone={hasCustomTime ? 'accent' : 'primary'}>{formatClock(durationSec)}</Numeral>
    </Touchable>
  )
}

function RestMarker({ restSec }: { restSec: number }): ReactNode {
  return (
    <View style={styles.rest}>
      <View style={[layoutStyles.fill, styles.restLine]} />
      <Label tone="rest">{`Rest ${formatClock(restSec)}`}</Label>
      <View style={[layoutStyles.fill, styles.restLine]} />
    </View>
  )
}

const styles = StyleSheet.create({
  // Slices overlap, so that rounding to device pixels leaves no seam between them.
  slice: { marginTop: -1, paddingHorizontal: theme.spacing.md, backgroundColor: theme.colors.card },
  firstSlice: {
    paddingTop: theme.spacing.xs,
    borderTopLeftRadius: theme.radius.card,
    borderTopRightRadius: theme.radius.card,
  },
  lastSlice: {
    paddingBottom: theme.spacing.sm,
    borderBottomLeftRadius: theme.radius.card,
    borderBottomRightRadius: theme.radius.card,
  },
  step: { flexDirection: 'row', alignItems: 'center', gap: theme.spacing.sm, paddingVertical: theme.spacing.xs },
  number: { minWidth: 18, fontSize: 17 },
  removedIcon: { width: POSTER_SIZE, height: POSTER_SIZE, alignItems: 'center', justifyContent: 'center' },
  rest: { flexDirection: 'row', alignItems: 'center', gap: theme.spacing.md },
  restLine: { height: 1, backgroundColor: theme.colors.border },
})
