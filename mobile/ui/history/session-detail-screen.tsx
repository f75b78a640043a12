import { FlashList } from '@shopify/flash-list'
import { useMutation, useQuery } from '@tanstack/react-query'
import CalendarX from 'lucide-react-native/icons/calendar-x'
import RotateCw from 'lucide-react-native/icons/rotate-cw'
import Trash from 'lucide-react-native/icons/trash'
import { type ReactNode, useState } from 'react'
import { v4 as createId } from 'uuid'

import { createRoutineFromSession } from '@/mobile/domain/history/session-routine'
import { getStepDurationSec, isWorkStep, type Routine } from '@/mobile/domain/routine'
import type { Session } from '@/mobile/domain/session'
import { RoutineNameDialog } from '@/mobile/ui/components/routine-name-dialog'
import { useInvalidate, useTRPC } from '@/mobile/ui/data/api'
import { INLINE_ERROR_META } from '@/mobile/ui/data/query-client'
import { QueryGate } from '@/mobile/ui/data/query-gate'
import { useExerciseMap } from '@/mobile/ui/data/use-exercises'
import { PrimaryButton, TextButton } from '@/mobile/ui/ds/buttons/buttons'
import { IconButton } from '@/mobile/ui/ds/buttons/icon-button'
import { EmptyState } from '@/mobile/ui/ds/feedback/states'
import { showSuccessToast } from '@/mobile/ui/ds/feedback/toast'
import { TopBar } from '@/mobile/ui/ds/layout/headers'
import { Footer, layoutStyles, Screen } from '@/mobile/ui/ds/layout/screen'
import { ConfirmDialog } from '@/mobile/ui/ds/modals/confirm-dialog'
import { Divider } from '@/mobile/ui/ds/surfaces/card'
import { SessionOverview } from '@/mobile/ui/history/session-overview'
import { SessionStepRow } from '@/mobile/ui/history/session-step-row'
import { useStartWorkout } from '@/mobile/ui/player/use-start-workout'
import { type ScreenProps, useStackNavigation } from '@/mobile/ui/root/routes'

function createNewRoutine(session: Session): Routine {
  return createRoutineFromSession(session, { id: createId(), createdAt: new Date().toISOString() })
}

export function SessionDetailScreen({ route, navigation }: ScreenProps<'SessionDetail'>): ReactNode {
  const query = useQuery(useTRPC().history.get.queryOptions(route.params))
  return (
    <Screen>
      <TopBar onBack={navigation.goBack}>{query.data && <SessionActions session={query.data} />}</TopBar>
      <QueryGate query={query}>
        {session =>
          session ? (
            <SessionDetail session={session} />
          ) : (
            <EmptyState icon={CalendarX} title="Workout deleted" message="It is no longer in your history." />
          )
        }
      </QueryGate>
    </Screen>
  )
}

function SessionDetail({ session }: { session: Session }): ReactNode {
  const exercises = useExerciseMap()
  const startWorkout = useStartWorkout()
  return (
    <>
      <FlashList
        data={session.steps.filter(isWorkStep)}
        keyExtractor={step => String(step.order)}
        renderItem={({ item: step }) => (
          <SessionStepRow
            exercise={step.exerciseId === null ? undefined : exercises.get(step.exerciseId)}
            durationSec={getStepDurationSec(step)}
          />
        )}
        ItemSeparatorComponent={Divider}
        ListHeaderComponent={<SessionOverview session={session} />}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={layoutStyles.listContent}
      />
      <Footer>
        <PrimaryButton
          label="Do it again"
          icon={RotateCw}
          onPress={() => startWorkout(createNewRoutine(session))}
          style={layoutStyles.fill}
        />
      </Footer>
    </>
  )
}

function SessionActions({ session }: { session: Session }): ReactNode {
  const trpc = useTRPC()
  const navigation = useStackNavigation()
  const saving = useMutation(
    trpc.routines.save.mutationOptions({ meta: INLINE_ERROR_META, onSuccess: useInvalidate('routines') }),
  )
  const invalidateHistory = useInvalidate('history')
  const deletion = useMutation(
    trpc.history.delete.mutationOptions({
      onSuccess: () => {
        if (navigation.isFocused()) navigation.goBack()
        return invalidateHistory()
      },
    }),
  )
  // The routine gets its id when the dialog opens, so submitting twice saves it once.
  const [routineToSave, setRoutineToSave] = useState<Routine | null>(null)
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false)

  return (
    <>
      <IconButton label="Delete workout" icon={Trash} tone="secondary" onPress={() => setIsConfirmingDelete(true)} />
      <TextButton label="Save as routine" onPress={() => setRoutineToSave(createNewRoutine(session))} />
      {routineToSave && (
        <RoutineNameDialog
          title="Save as routine"
          initialName={session.title}
          onSubmit={name =>
            saving.mutateAsync({ ...routineToSave, name }).then(() => showSuccessToast('Routine saved'))
          }
          onClose={() => setRoutineToSave(null)}
        />
      )}
      {isConfirmingDelete && (
        <ConfirmDialog
          title="Delete workout?"
          message="It will be deleted from your history. A copy in your health app stays there."
          confirmLabel="Delete"
          cancelLabel="Keep it"
          onConfirm={() => {
            setIsConfirmingDelete(false)
            deletion.mutate({ sessionId: session.id })
          }}
          onCancel={() => setIsConfirmingDelete(false)}
        />
      )}
    </>
  )
}
