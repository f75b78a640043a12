import { useMutation } from '@tanstack/react-query'
import type { ReactNode } from 'react'
import { match } from 'ts-pattern'

import type { Routine } from '@/mobile/domain/routine'
import { RoutineNameDialog } from '@/mobile/ui/components/routine-name-dialog'
import { useInvalidate, useTRPC } from '@/mobile/ui/data/api'
import { INLINE_ERROR_META } from '@/mobile/ui/data/query-client'
import { ConfirmDialog } from '@/mobile/ui/ds/modals/confirm-dialog'
import { Sheet } from '@/mobile/ui/ds/modals/sheet'
import { RowCard } from '@/mobile/ui/ds/surfaces/card'
import { ActionRow } from '@/mobile/ui/ds/surfaces/list-row'
import { ROUTINE_ACTIONS, type RoutineAction } from '@/mobile/ui/saved/routine-actions'
import { formatDate } from '@/mobile/ui/text/dates'
import { getRoutineTitle } from '@/mobile/ui/text/labels'
import { clearWatchRoutine } from '@/mobile/ui/watch/use-watch-routine'

export type RoutineModalState = { kind: 'menu' | 'rename' | 'delete'; routine: Routine }

type RoutineModalProps = RoutineModalState & { onAction: (action: RoutineAction) => void; onClose: () => void }

/** The menu of a saved routine, or the dialog of one of its actions. */
export function RoutineModal({ kind, routine, onAction, onClose }: RoutineModalProps): ReactNode {
  const trpc = useTRPC()
  const invalidateRoutines = useInvalidate('routines')
  const onSuccess = (): Promise<unknown> => {
    clearWatchRoutine(routine.id)
    return invalidateRoutines()
  }
  const renaming = useMutation(trpc.routines.rename.mutationOptions({ meta: INLINE_ERROR_META, onSuccess }))
  const deletion = useMutation(trpc.routines.delete.mutationOptions({ onSuccess }))
  const title = getRoutineTitle(routine)

  return match(kind)
    .with('menu', () => (
      <Sheet title={title} subtitle={formatDate(routine.createdAt)} onClose={onClose}>
        <RowCard>
          {ROUTINE_ACTIONS.map(({ action, label, icon, tone }) => (
            <ActionRow
              key={action}
              label={label}
              icon={icon}
              tone={tone === 'danger' ? tone : undefined}
              onPress={() => onAction(action)}
            />
          ))}
        </RowCard>
      </Sheet>
    ))
    .with('rename', () => (
      <RoutineNameDialog
        title="Rename routine"
        initialName={title}
        onSubmit={name => renaming.mutateAsync({ routineId: routine.id, name })}
        onClose={onClose}
      />
    ))
    .with('delete', () => (
      <ConfirmDialog
        title="Delete routine?"
        message={`“${title}” will be deleted. Workouts that you did with it stay in your history.`}
        confirmLabel="Delete"
        cancelLabel="Keep it"
        onConfirm={() => {
          deletion.mutate({ routineId: routine.id })
          onClose()
        }}
        onCancel={onClose}
      />
    ))
    .exhaustive()
}
