import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import type { Exercise } from '@/mobile/domain/exercise'
import { theme } from '@/mobile/theme/theme'
import { ExerciseRow } from '@/mobile/ui/components/exercise-row'
import { rowStyles, RowText } from '@/mobile/ui/ds/surfaces/list-row'
import { Numeral } from '@/mobile/ui/ds/typography/text'
import { useStackNavigation } from '@/mobile/ui/root/routes'
import { formatClock } from '@/mobile/ui/text/format'
import { REMOVED_EXERCISE_LABEL } from '@/mobile/ui/text/labels'

/** `exercise` is null when the custom exercise was deleted after the session. */
export function SessionStepRow(props: { exercise: Exercise | null; durationSec: number }): ReactNode {
  const { exercise, durationSec } = props
  const navigation = useStackNavigation()

  if (!exercise) {
    return (
      <View style={[rowStyles.row, styles.removed]}>
        <RowText label={REMOVED_EXERCISE_LABEL} tone="secondary" />
        <Numeral tone="secondary">{formatClock(durationSec)}</Numeral>
      </View>
    )
  }
  return (
    <ExerciseRow exercise={exercise} onPress={() => navigation.navigate('ExerciseDetail', { exerciseId: exercise.id })}>
      <Numeral>{formatClock(durationSec)}</Numeral>
    </ExerciseRow>
  )
}

const styles = StyleSheet.create({
  /** Aligns the text with that of the rows that have a poster. */
  removed: { paddingLeft: 60 + theme.spacing.md },
})
