import { useMutation, useQuery } from '@tanstack/react-query'
import type { ReactNode } from 'react'

import type { Exercise } from '@/mobile/domain/exercise'
import { useInvalidate, useTRPC } from '@/mobile/ui/data/api'
import { INLINE_ERROR_META } from '@/mobile/ui/data/query-client'
import { DangerButton, TextButton } from '@/mobile/ui/ds/buttons/buttons'
import { Notice } from '@/mobile/ui/ds/feedback/notice'
import { showSuccessToast } from '@/mobile/ui/ds/feedback/toast'
import { Dialog } from '@/mobile/ui/ds/modals/dialog'
import { formatCount } from '@/mobile/ui/text/format'

type DeleteExerciseDialogProps = { exercise: Exercise; onDeleted: () => void; onCancel: () => void }

/** `routineCount` is undefined until it has loaded, and when it cannot be loaded. */
function describeUsage(routineCount: number | undefined): string {
  if (routineCount === undefined) return 'Saved routines that use it will skip it.'
  if (routineCount === 0) return 'No saved routine uses it.'
  return `It is used in ${formatCount(routineCount, 'saved routine')}, where it will show as “Removed exercise” and be skipped.`
}

export function DeleteExerciseDialog({ exercise, onDeleted, onCancel }: DeleteExerciseDialogProps): ReactNode {
  const trpc = useTRPC()
  const invalidateQueries = useInvalidate('exercises', 'routines', 'generator', 'history')
  // Any write to a routine can change the count, so it is not cached after the dialog closes.
  const usageQuery = useQuery(trpc.customExercises.countSavedRoutines.queryOptions({ id: exercise.id }, { gcTime: 0 }))
  const deletion = useMutation(
    trpc.customExercises.delete.mutationOptions({ meta: INLINE_ERROR_META, onSuccess: () => void invalidateQueries() }),
  )

  function deleteExercise(): void {
    // This callback runs only for the latest `mutate` call, so a double tap calls `onDeleted` once.
    deletion.mutate(
      { id: exercise.id },
      {
        onSuccess() {
          showSuccessToast('Exercise deleted.')
          onDeleted()
        },
      },
    )
  }

  return (
    <Dialog
      title="Delete exercise?"
      message={`“${exercise.name}” will be deleted for good. ${describeUsage(usageQuery.data)}`}
      onClose={onCancel}
    >
      {deletion.isError && <Notice tone="danger" message="The exercise could not be deleted. Try again." />}
      <DangerButton label="Delete" isBusy={usageQuery.isPending || deletion.isPending} onPress={deleteExercise} />
      <TextButton label="Cancel" onPress={onCancel} />
    </Dialog>
  )
}
