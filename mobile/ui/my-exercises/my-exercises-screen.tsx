import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical'
import Pencil from 'lucide-react-native/icons/pencil'
import Plus from 'lucide-react-native/icons/plus'
import SquarePlus from 'lucide-react-native/icons/square-plus'
import Trash2 from 'lucide-react-native/icons/trash-2'
import { memo, type ReactNode, useMemo, useState } from 'react'
import { StyleSheet, View } from 'react-native'

import type { Exercise } from '@/mobile/domain/exercise'
import { theme } from '@/mobile/theme/theme'
import { ExerciseRow } from '@/mobile/ui/components/exercise-row'
import { useExercises } from '@/mobile/ui/data/use-exercises'
import { PrimaryButton } from '@/mobile/ui/ds/buttons/buttons'
import { IconButton } from '@/mobile/ui/ds/buttons/icon-button'
import { EmptyState } from '@/mobile/ui/ds/feedback/states'
import { TabHeader } from '@/mobile/ui/ds/layout/headers'
import { Footer, layoutStyles, TabScreen } from '@/mobile/ui/ds/layout/screen'
import { VirtualList } from '@/mobile/ui/ds/layout/virtual-list'
import { Sheet } from '@/mobile/ui/ds/modals/sheet'
import { RowCard } from '@/mobile/ui/ds/surfaces/card'
import { ActionRow } from '@/mobile/ui/ds/surfaces/list-row'
import { DeleteExerciseDialog } from '@/mobile/ui/my-exercises/delete-exercise-dialog'
import { useStackNavigation } from '@/mobile/ui/root/routes'
import { formatCount } from '@/mobile/ui/text/format'
import { describeExercise } from '@/mobile/ui/text/labels'

type OpenModal = { type: 'actions' | 'delete'; exercise: Exercise }

export function MyExercisesScreen(): ReactNode {
  const navigation = useStackNavigation()
  const exercises = useExercises()
  const customExercises = useMemo(() => exercises.filter(exercise => exercise.isCustom), [exercises])
  const [openModal, setOpenModal] = useState<OpenModal | null>(null)
  const isEmpty = customExercises.length === 0

  function closeModal(): void {
    setOpenModal(null)
  }

  function openForm(exerciseId: string | null): void {
    closeModal()
    navigation.navigate('ExerciseForm', { exerciseId })
  }

  return (
    <TabScreen>
      <TabHeader
        title="My Exercises"
        subtitle={isEmpty ? 'Make it your own' : formatCount(customExercises.length, 'exercise')}
      />
      {isEmpty ? (
        <EmptyState
          icon={SquarePlus}
          title="Add your first exercise"
          message="Missing a favorite? Add it here and it will turn up in your workouts like any other."
        >
          <PrimaryButton label="Add exercise" icon={Plus} onPress={() => openForm(null)} />
        </EmptyState>
      ) : (
        <>
          <VirtualList
            data={customExercises}
            keyExtractor={exercise => exercise.id}
            contentContainerStyle={layoutStyles.listContent}
            renderItem={({ item }) => <CustomExerciseCard exercise={item} onOpenModal={setOpenModal} />}
          />
          <Footer>
            <PrimaryButton label="Add exercise" icon={Plus} onPress={() => openForm(null)} style={layoutStyles.fill} />
          </Footer>
        </>
      )}
      {openModal?.type === 'actions' && (
        <Sheet title={openModal.exercise.name} subtitle={describeExercise(openModal.exercise)} onClose={closeModal}>
          <RowCard>
            <ActionRow label="Edit" icon={Pencil} onPress={() => openForm(openModal.exercise.id)} />
            <ActionRow
              label="Delete"
              icon={Trash2}
              tone="danger"
              onPress={() => setOpenModal({ ...openModal, type: 'delete' })}
            />
          </RowCard>
        </Sheet>
      )}
      {openModal?.type === 'delete' && (
        <DeleteExerciseDialog exercise={openModal.exercise} onDeleted={closeModal} onCancel={closeModal} />
      )}
    </TabScreen>
  )
}

const CustomExerciseCard = memo(function CustomExerciseCard(props: {
  exercise: Exercise
  onOpenModal: (modal: OpenModal) => void
}): ReactNode {
  const { exercise, onOpenModal } = props
  const navigation = useStackNavigation()
  return (
    <View style={styles.card}>
      <View style={layoutStyles.fill}>
        <ExerciseRow
          exercise={exercise}
          onPress={() => navigation.navigate('ExerciseDetail', { exerciseId: exercise.id })}
        />
      </View>
      <IconButton
        label={`Options for ${exercise.name}`}
        icon={EllipsisVertical}
        tone="secondary"
        onPress={() => onOpenModal({ type: 'actions', exercise })}
      />
    </View>
  )
})

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    marginBottom: theme.spacing.sm,
    paddingLeft: theme.spacing.sm,
    borderRadius: theme.radius.card,
    backgroundColor: theme.colors.card,
  },
})
