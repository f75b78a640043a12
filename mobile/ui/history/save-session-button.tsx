import { useMutation } from '@tanstack/react-query'
import { type ReactNode, useState } from 'react'
import { v4 as createId } from 'uuid'

import { createRoutineFromSession } from '@/mobile/domain/history/session-routine'
import type { Routine } from '@/mobile/domain/routine'
import type { Session } from '@/mobile/domain/session'
import { RoutineNameDialog } from '@/mobile/ui/components/routine-name-dialog'
import { useInvalidate, useTRPC } from '@/mobile/ui/data/api'
import { INLINE_ERROR_META } from '@/mobile/ui/data/query-client'
import { TextButton } from '@/mobile/ui/ds/buttons/buttons'
import { showSuccessToast } from '@/mobile/ui/ds/feedback/toast'

export function SaveSessionButton({ session }: { session: Session }): ReactNode {
  const { mutateAsync } = useMutation(
    useTRPC().routines.save.mutationOptions({ meta: INLINE_ERROR_META, onSuccess: useInvalidate('routines') }),
  )
  // The routine gets its id when the dialog opens, so submitting twice saves it once.
  const [routine, setRoutine] = useState<Routine | null>(null)

  return (
    <>
      <TextButton
        label="Save as routine"
        onPress={() => setRoutine(createRoutineFromSession(session, createId(), new Date()))}
      />
      {routine && (
        <RoutineNameDialog
          title="Save as routine"
          initialName={session.title}
          onSubmit={name => mutateAsync({ ...routine, name }).then(() => showSuccessToast('Routine saved'))}
          onClose={() => setRoutine(null)}
        />
      )}
    </>
  )
}
