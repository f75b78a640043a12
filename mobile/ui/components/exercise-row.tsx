import type { PropsWithChildren, ReactNode } from 'react'
import { StyleSheet } from 'react-native'

import type { Exercise } from '@/mobile/domain/exercise'
import { theme } from '@/mobile/theme/theme'
import { ExercisePoster } from '@/mobile/ui/components/exercise-poster'
import { Touchable } from '@/mobile/ui/ds/buttons/touchable'
import { RowText } from '@/mobile/ui/ds/surfaces/list-row'
import { describeExercise } from '@/mobile/ui/text/labels'

type ExerciseRowProps = PropsWithChildren<{ exercise: Exercise; onPress: () => void }>

/** A poster, a name and a description. `children` are non-interactive content at the end of the row. */
export function ExerciseRow({ exercise, onPress, children }: ExerciseRowProps): ReactNode {
  const description = describeExercise(exercise)
  return (
    <Touchable label={exercise.name} accessibilityHint={description} onPress={onPress} style={styles.row}>
      <ExercisePoster exercise={exercise} size={60} />
      <RowText label={exercise.name} description={description} />
      {children}
    </Touchable>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: theme.spacing.md, paddingVertical: theme.spacing.sm },
})
