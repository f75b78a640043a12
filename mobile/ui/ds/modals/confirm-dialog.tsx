import type { ReactNode } from 'react'

import { DangerButton, TextButton } from '@/mobile/ui/ds/buttons/buttons'
import { Dialog } from '@/mobile/ui/ds/modals/dialog'

type ConfirmDialogProps = {
  title: string
  message: string
  confirmLabel: string
  cancelLabel: string
  onConfirm: () => void
  onCancel: () => void
}

/** Asks before an action that cannot be undone. */
export function ConfirmDialog(props: ConfirmDialogProps): ReactNode {
  return (
    <Dialog title={props.title} message={props.message} onClose={props.onCancel}>
      <DangerButton label={props.confirmLabel} onPress={props.onConfirm} />
      <TextButton label={props.cancelLabel} onPress={props.onCancel} />
    </Dialog>
  )
}
