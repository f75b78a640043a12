import { memo, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import type { Exercise } from '@/mobile/domain/exercise'
import { theme } from '@/mobile/theme/theme'
import { ExercisePoster } from '@/mobile/ui/components/exercise-poster'
import { Touchable } from '@/mobile/ui/ds/buttons/touchable'
import { BodyStrong, Caption, Label } from '@/mobile/ui/ds/typography/text'
import { DifficultyMeter } from '@/mobile/ui/exercises/difficulty-meter'
import { useStackNavigation } from '@/mobile/ui/root/routes'
import { describeExercise, DIFFICULTY_LABELS, FOCUS_AREA_LABELS, STRETCH_STYLE_LABELS } from '@/mobile/ui/text/labels'

type ExerciseCardProps = { exercise: Exercise; isExcluded: boolean; posterSize: number }

/** Two facts, which fit on one line of a card: "Legs · Glutes" for an exercise, "Back · Hold" for a stretch. */
function summarizeExercise({ focusAreas, stretchStyle }: Exercise): string {
  const areaLabels = focusAreas.slice(0, stretchStyle ? 1 : 2).map(area => FOCUS_AREA_LABELS[area])
  return (stretchStyle ? [...areaLabels, STRETCH_STYLE_LABELS[stretchStyle]] : areaLabels).join(' · ')
}

export const ExerciseCard = memo(function ExerciseCard(props: ExerciseCardProps): ReactNode {
  const { exercise, isExcluded, posterSize } = props
  const navigation = useStackNavigation()
  const description = `${describeExercise(exercise)} · ${DIFFICULTY_LABELS[exercise.difficulty]}`
  return (
    <Touchable
      label={exercise.name}
      accessibilityHint={isExcluded ? `Excluded from workouts · ${description}` : description}
      onPress={() => navigation.navigate('ExerciseDetail', { exerciseId: exercise.id })}
      style={styles.card}
    >
      <View style={[styles.poster, isExcluded && styles.excludedPoster]}>
        <ExercisePoster exercise={exercise} size={posterSize} />
      </View>
      <BodyStrong style={styles.name}>{exercise.name}</BodyStrong>
      <View style={styles.facts}>
        <Caption style={styles.summary}>{summarizeExercise(exercise)}</Caption>
        <DifficultyMeter difficulty={exercise.difficulty} />
      </View>
      {isExcluded && (
        <View style={styles.badge}>
          <Label tone="danger">Excluded</Label>
        </View>
      )}
    </Touchable>
  )
})

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    margin: theme.spacing.xs,
    padding: theme.spacing.md,
    paddingTop: theme.spacing.xs,
    borderRadius: theme.radius.card,
    backgroundColor: theme.colors.card,
  },
  poster: { alignItems: 'center' },
  // Any dimmer, and the letters of a monogram fall below the minimum contrast.
  excludedPoster: { opacity: 0.6 },
  name: { flexGrow: 1 },
  facts: { flexDirection: 'row', alignItems: 'center', gap: theme.spacing.xs },
  summary: { flex: 1 },
  badge: {
    position: 'absolute',
    top: theme.spacing.sm,
    left: theme.spacing.sm,
    paddingHorizontal: theme.spacing.sm,
    paddingVertical: 2,
    borderRadius: theme.radius.control,
    backgroundColor: theme.colors.dangerSurface,
  },
})
