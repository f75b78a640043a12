import { useInfiniteQuery } from '@tanstack/react-query'
import Bookmark from 'lucide-react-native/icons/bookmark'
import { memo, type ReactNode, useCallback, useState } from 'react'
import { StyleSheet, View } from 'react-native'

import type { ExerciseMap } from '@/mobile/domain/exercise'
import type { Routine } from '@/mobile/domain/routine'
import { theme } from '@/mobile/theme/theme'
import { useTRPC } from '@/mobile/ui/data/api'
import { QueryGate } from '@/mobile/ui/data/query-gate'
import { useExerciseMap } from '@/mobile/ui/data/use-exercises'
import { PrimaryButton } from '@/mobile/ui/ds/buttons/buttons'
import { EmptyState } from '@/mobile/ui/ds/feedback/states'
import { layoutStyles } from '@/mobile/ui/ds/layout/screen'
import { VirtualList } from '@/mobile/ui/ds/layout/virtual-list'
import { useRoutineExport } from '@/mobile/ui/files/use-routine-export'
import { useStackNavigation } from '@/mobile/ui/root/routes'
import type { RoutineAction } from '@/mobile/ui/saved/routine-actions'
import { RoutineCard } from '@/mobile/ui/saved/routine-card'
import { RoutineModal, type RoutineModalState } from '@/mobile/ui/saved/routine-modal'
import { RoutineSwipeActions } from '@/mobile/ui/saved/routine-swipe-actions'

type RoutineRowProps = {
  routine: Routine
  exercises: ExerciseMap
  onAction: (action: RoutineAction | 'menu', routine: Routine) => void
}

const RoutineRow = memo(function RoutineRow({ routine, exercises, onAction }: RoutineRowProps): ReactNode {
  const navigation = useStackNavigation()
  return (
    <View style={styles.row}>
      <RoutineSwipeActions routineId={routine.id} onAction={action => onAction(action, routine)}>
        {isRevealed => (
          <RoutineCard
            routine={routine}
            exercises={exercises}
            onOpen={() => {
              if (!isRevealed) navigation.navigate('Preview', { routine })
            }}
            onShowMenu={() => onAction('menu', routine)}
          />
        )}
      </RoutineSwipeActions>
    </View>
  )
})

export function RoutineList(): ReactNode {
  const navigation = useStackNavigation()
  const exercises = useExerciseMap()
  const query = useInfiniteQuery(
    useTRPC().routines.list.infiniteQueryOptions({}, { getNextPageParam: page => page.nextOffset }),
  )
  const [modal, setModal] = useState<RoutineModalState | null>(null)
  // The menu stays open below the share sheet: iOS cannot present from a modal that is closing.
  const exportRoutine = useRoutineExport(() => setModal(null))

  const runAction = useCallback<RoutineRowProps['onAction']>(
    (action, routine) => (action === 'export' ? exportRoutine(routine) : setModal({ kind: action, routine })),
    [exportRoutine],
  )

  return (
    <>
      <QueryGate query={query}>
        {({ pages }) =>
          pages[0]?.rows.length === 0 ? (
            <EmptyState
              icon={Bookmark}
              title="No saved routines yet"
              message="Save a workout that you like to keep it here, or import one from a file."
            >
              <PrimaryButton
                label="Generate a workout"
                onPress={() => navigation.navigate('Tabs', { screen: 'Generate' })}
              />
            </EmptyState>
          ) : (
            <VirtualList
              data={pages.flatMap(page => page.rows)}
              keyExtractor={routine => routine.id}
              renderItem={({ item }) => <RoutineRow routine={item} exercises={exercises} onAction={runAction} />}
              onEndReached={() => void query.fetchNextPage({ cancelRefetch: false })}
              contentContainerStyle={layoutStyles.listContent}
            />
          )
        }
      </QueryGate>
      {modal && (
        <RoutineModal {...modal} onAction={action => runAction(action, modal.routine)} onClose={() => setModal(null)} />
      )}
    </>
  )
}

const styles = StyleSheet.create({
  row: { paddingBottom: theme.spacing.md },
})
