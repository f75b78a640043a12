import type { PropsWithChildren, ReactNode } from 'react'
import { Modal } from 'react-native'

import { TopBar } from '@/mobile/ui/ds/layout/headers'
import { Screen } from '@/mobile/ui/ds/layout/screen'

type FullScreenModalProps = PropsWithChildren<{ label: string; onClose: () => void }>

/** Open while mounted. For a task that returns a value to the screen below it. */
export function FullScreenModal({ label, onClose, children }: FullScreenModalProps): ReactNode {
  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent aria-label={label} onRequestClose={onClose}>
      <Screen>
        <TopBar onBack={onClose} />
        {children}
      </Screen>
    </Modal>
  )
}
