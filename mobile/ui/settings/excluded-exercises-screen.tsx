import Ban from 'lucide-react-native/icons/ban'
import Undo2 from 'lucide-react-native/icons/undo-2'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import type { Exercise } from '@/mobile/domain/exercise'
import { theme } from '@/mobile/theme/theme'
import { ExerciseRow } from '@/mobile/ui/components/exercise-row'
import { useExcludedIds, useExercises, useSetExcluded } from '@/mobile/ui/data/use-exercises'
import { OutlineButton } from '@/mobile/ui/ds/buttons/buttons'
import { IconButton } from '@/mobile/ui/ds/buttons/icon-button'
import { EmptyState } from '@/mobile/ui/ds/feedback/states'
import { showSuccessToast } from '@/mobile/ui/ds/feedback/toast'
import { ScreenHeader, TopBar } from '@/mobile/ui/ds/layout/headers'
import { layoutStyles, Screen } from '@/mobile/ui/ds/layout/screen'
import { VirtualList } from '@/mobile/ui/ds/layout/virtual-list'
import { Divider } from '@/mobile/ui/ds/surfaces/card'
import type { ScreenProps } from '@/mobile/ui/root/routes'

export function ExcludedExercisesScreen({ navigation }: ScreenProps<'ExcludedExercises'>): ReactNode {
  const excludedIds = useExcludedIds()
  const excludedExercises = useExercises().filter(exercise => excludedIds.has(exercise.id))
  const setExcluded = useSetExcluded()

  function includeExercise({ id, name }: Exercise): void {
    void setExcluded({ exerciseId: id, isExcluded: false }).then(isStored => {
      if (isStored) showSuccessToast(`${name} is included again`)
    })
  }

  return (
    <Screen>
      <TopBar onBack={navigation.goBack} />
      <View style={[layoutStyles.gutter, styles.header]}>
        <ScreenHeader title="Excluded" subtitle="Never in new workouts" />
      </View>
      {excludedExercises.length === 0 ? (
        <EmptyState
          icon={Ban}
          title="Nothing excluded"
          message="If an exercise doesn’t suit you, open it and exclude it. New workouts will leave it out."
        >
          <OutlineButton label="Browse exercises" onPress={() => navigation.popTo('Tabs', { screen: 'Exercises' })} />
        </EmptyState>
      ) : (
        <VirtualList
          data={excludedExercises}
          keyExtractor={exercise => exercise.id}
          ItemSeparatorComponent={Divider}
          contentContainerStyle={layoutStyles.listContent}
          renderItem={({ item: exercise }) => (
            <View style={styles.row}>
              <View style={layoutStyles.fill}>
                <ExerciseRow
                  exercise={exercise}
                  onPress={() => navigation.navigate('ExerciseDetail', { exerciseId: exercise.id })}
                />
              </View>
              <IconButton
                label={`Include ${exercise.name}`}
                icon={Undo2}
                tone="accent"
                onPress={() => includeExercise(exercise)}
                style={styles.includeButton}
              />
            </View>
          )}
        />
      )}
    </Screen>
  )
}

const styles = StyleSheet.create({
  header: { paddingBottom: theme.spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: theme.spacing.sm },
  includeButton: { borderRadius: theme.radius.control, backgroundColor: theme.colors.accentSurface },
})
