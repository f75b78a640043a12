import type { ReactNode } from 'react'

import { PrimaryButton } from '@/mobile/ui/ds/buttons/buttons'
import { Dialog } from '@/mobile/ui/ds/modals/dialog'
import type { FileImport } from '@/mobile/ui/files/use-file-import'

export function ImportResultDialog({ fileImport: { report, dismissReport } }: { fileImport: FileImport }): ReactNode {
  if (!report) return null
  return (
    <Dialog title={report.title} message={report.message} onClose={dismissReport}>
      <PrimaryButton label="OK" onPress={dismissReport} />
    </Dialog>
  )
}
