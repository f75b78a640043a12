import Ban from 'lucide-react-native/icons/ban'
import Pencil from 'lucide-react-native/icons/pencil'
import Play from 'lucide-react-native/icons/play'
import Trash2 from 'lucide-react-native/icons/trash-2'
import Undo2 from 'lucide-react-native/icons/undo-2'
import { type ReactNode, useState } from 'react'
import { StyleSheet } from 'react-native'

import type { Exercise } from '@/mobile/domain/exercise'
import { CueList } from '@/mobile/ui/components/cue-list'
import { useStartExercises } from '@/mobile/ui/components/use-start-exercises'
import { useExcludedIds, useExerciseMap, useSetExcluded } from '@/mobile/ui/data/use-exercises'
import { PrimaryButton, TextButton } from '@/mobile/ui/ds/buttons/buttons'
import { EmptyState } from '@/mobile/ui/ds/feedback/states'
import { Deferred } from '@/mobile/ui/ds/layout/deferred'
import { ScreenHeader, TopBar } from '@/mobile/ui/ds/layout/headers'
import { Footer, layoutStyles, Screen, ScrollContent } from '@/mobile/ui/ds/layout/screen'
import { Section } from '@/mobile/ui/ds/layout/section'
import { RowCard } from '@/mobile/ui/ds/surfaces/card'
import { ActionRow } from '@/mobile/ui/ds/surfaces/list-row'
import { ExerciseFacts } from '@/mobile/ui/exercises/exercise-facts'
import { DeleteExerciseDialog } from '@/mobile/ui/my-exercises/delete-exercise-dialog'
import { EXERCISE_TYPE_LABELS } from '@/mobile/ui/my-exercises/exercise-type-labels'
import type { ScreenProps } from '@/mobile/ui/root/routes'
import { REMOVED_EXERCISE_LABEL } from '@/mobile/ui/text/labels'
import { ExerciseDownloadCard } from '@/mobile/ui/video/download-cards'
import { ExerciseDemo } from '@/mobile/ui/video/exercise-demo'

export function ExerciseDetailScreen({ navigation, route }: ScreenProps<'ExerciseDetail'>): ReactNode {
  const exercise = useExerciseMap().get(route.params.exerciseId)
  // Holds the exercise itself, so that the dialog outlives the deletion and can then leave this screen.
  const [exerciseToDelete, setExerciseToDelete] = useState<Exercise | null>(null)

  function leaveAfterDeletion(): void {
    setExerciseToDelete(null)
    navigation.goBack()
  }

  return (
    <Screen>
      <TopBar onBack={() => navigation.goBack()}>
        {exercise?.isCustom && (
          <TextButton
            label="Edit"
            icon={Pencil}
            onPress={() => navigation.navigate('ExerciseForm', { exerciseId: exercise.id })}
          />
        )}
      </TopBar>
      {exercise ? (
        <ExerciseDetail exercise={exercise} onDelete={() => setExerciseToDelete(exercise)} />
      ) : (
        <EmptyState
          icon={Trash2}
          title={REMOVED_EXERCISE_LABEL}
          message="This exercise was deleted from My Exercises."
        />
      )}
      {exerciseToDelete && (
        <DeleteExerciseDialog
          exercise={exerciseToDelete}
          onDeleted={leaveAfterDeletion}
          onCancel={() => setExerciseToDelete(null)}
        />
      )}
    </Screen>
  )
}

/** For example "Hold stretch", "Strength" or "Cardio · Jumping". */
function describeType({ stretchStyle, isCardio, isHighImpact }: Exercise): string {
  const trainingLabel = isCardio ? 'Cardio' : 'Strength'
  const typeLabel = stretchStyle ? EXERCISE_TYPE_LABELS[stretchStyle] : trainingLabel
  return isHighImpact ? `${typeLabel} · Jumping` : typeLabel
}

function ExerciseDetail({ exercise, onDelete }: { exercise: Exercise; onDelete: () => void }): ReactNode {
  const startExercises = useStartExercises()
  return (
    <>
      <ScrollContent>
        <ScreenHeader title={exercise.name} subtitle={describeType(exercise)} />
        <Deferred>
          <ExerciseDemo exercise={exercise} hasCuesBelow style={exercise.isCustom ? styles.placeholder : styles.demo} />
          {exercise.cues !== '' && (
            <Section label={exercise.isCustom ? 'Your notes' : 'How to do it'}>
              <CueList exercise={exercise} />
            </Section>
          )}
          <ExerciseFacts exercise={exercise} />
          <ExerciseDownloadCard exercise={exercise} />
          <RowCard>
            <ExclusionRow exerciseId={exercise.id} />
            {exercise.isCustom && <ActionRow label="Delete exercise" icon={Trash2} tone="danger" onPress={onDelete} />}
          </RowCard>
        </Deferred>
      </ScrollContent>
      <Footer>
        <PrimaryButton
          label="Try it"
          icon={Play}
          onPress={() => startExercises(exercise.name, [exercise])}
          style={layoutStyles.fill}
        />
      </Footer>
    </>
  )
}

function ExclusionRow({ exerciseId }: { exerciseId: string }): ReactNode {
  const isExcluded = useExcludedIds().has(exerciseId)
  const setExcluded = useSetExcluded()
  return (
    <ActionRow
      label={isExcluded ? 'Include again' : 'Exclude from workouts'}
      description={isExcluded ? 'It is left out of new workouts.' : 'Leave it out of new workouts.'}
      icon={isExcluded ? Undo2 : Ban}
      onPress={() => void setExcluded({ exerciseId, isExcluded: !isExcluded })}
    />
  )
}

const styles = StyleSheet.create({
  demo: { width: '100%', aspectRatio: 1.15 },
  placeholder: { width: '100%', aspectRatio: 1.8 },
})
