import type { PropsWithChildren, ReactNode } from 'react'
import { Modal, View } from 'react-native'

import { TopBar } from '@/mobile/ui/ds/layout/headers'
import { layoutStyles, Screen } from '@/mobile/ui/ds/layout/screen'

type FullScreenModalProps = PropsWithChildren<{ label: string; onClose: () => void }>

/** Open while mounted. For a task that returns a value to the screen below it. */
export function FullScreenModal({ label, onClose, children }: FullScreenModalProps): ReactNode {
  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent aria-label={label} onRequestClose={onClose}>
      <View onAccessibilityEscape={onClose} style={layoutStyles.fill}>
        <Screen>
          <TopBar onBack={onClose} />
          {children}
        </Screen>
      </View>
    </Modal>
  )
}
