import { notifyManager, useMutation } from '@tanstack/react-query'
import { useState } from 'react'
import { match } from 'ts-pattern'

import { useInvalidate, useTRPC } from '@/mobile/ui/data/api'
import { showSuccessToast } from '@/mobile/ui/ds/feedback/toast'
import { describeRestore, REJECTION_MESSAGES } from '@/mobile/ui/files/file-messages'
import { useStackNavigation } from '@/mobile/ui/root/routes'

export type FileImport = {
  pickFile: () => void
  isBusy: boolean
  /** The outcome that `ImportResultDialog` shows. */
  report: { title: string; message: string } | null
  dismissReport: () => void
}

/** Imports a routine file, which then opens, or restores a backup: whichever the user picks. */
export function useFileImport(): FileImport {
  const navigation = useStackNavigation()
  const invalidate = useInvalidate('routines', 'history', 'exercises', 'customExercises', 'settings')
  const [report, setReport] = useState<FileImport['report']>(null)

  const { mutate, isPending } = useMutation(
    useTRPC().files.importFile.mutationOptions({
      // A restore that fails at the settings has already stored everything else.
      onError: invalidate,
      onSuccess: result =>
        match(result)
          .with({ status: 'cancelled' }, () => undefined)
          .with({ status: 'rejected' }, ({ reason }) =>
            setReport({ title: 'File not recognized', message: REJECTION_MESSAGES[reason] }),
          )
          .with({ status: 'imported' }, async ({ routine }) => {
            await invalidate()
            // Queued behind the notification that gives `StoredDataProvider` the imported exercises.
            notifyManager.schedule(() => navigation.navigate('Preview', { routine }))
            showSuccessToast('Routine imported')
          })
          .with({ status: 'restored' }, async ({ counts }) => {
            await invalidate()
            setReport({ title: 'Backup restored', message: describeRestore(counts) })
          })
          .exhaustive(),
    }),
  )

  return { pickFile: () => mutate(), isBusy: isPending, report, dismissReport: () => setReport(null) }
}
