import { useMutation } from '@tanstack/react-query'
import Trash from 'lucide-react-native/icons/trash'
import { type ReactNode, useState } from 'react'

import { useInvalidate, useTRPC } from '@/mobile/ui/data/api'
import { IconButton } from '@/mobile/ui/ds/buttons/icon-button'
import { ConfirmDialog } from '@/mobile/ui/ds/modals/confirm-dialog'
import { useStackNavigation } from '@/mobile/ui/root/routes'

/** Closes the screen after the session is deleted. */
export function DeleteSessionButton({ sessionId }: { sessionId: string }): ReactNode {
  const navigation = useStackNavigation()
  const invalidateHistory = useInvalidate('history')
  const { mutate } = useMutation(
    useTRPC().history.delete.mutationOptions({
      onSuccess: () => {
        if (navigation.isFocused()) navigation.goBack()
        return invalidateHistory()
      },
    }),
  )
  const [isConfirming, setIsConfirming] = useState(false)

  function confirmDeletion(): void {
    setIsConfirming(false)
    mutate({ sessionId })
  }

  return (
    <>
      <IconButton label="Delete workout" icon={Trash} tone="secondary" onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <ConfirmDialog
          title="Delete workout?"
          message="It will be deleted from your history. A copy in your health app stays there."
          confirmLabel="Delete"
          cancelLabel="Keep it"
          onConfirm={confirmDeletion}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  )
}
