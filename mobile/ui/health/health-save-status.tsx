import Check from 'lucide-react-native/icons/check'
import CircleAlert from 'lucide-react-native/icons/circle-alert'
import Heart from 'lucide-react-native/icons/heart'
import HeartOff from 'lucide-react-native/icons/heart-off'
import Timer from 'lucide-react-native/icons/timer'
import Watch from 'lucide-react-native/icons/watch'
import type { ReactNode } from 'react'

import type { Session } from '@/mobile/domain/session'
import { usePorts } from '@/mobile/ui/data/ports-context'
import { HealthCard, type HealthCardProps } from '@/mobile/ui/health/health-card'
import { useHealthSave } from '@/mobile/ui/health/use-health-save'
import { useOpenHealthSettings } from '@/mobile/ui/health/use-open-health-settings'

type HealthSaveStatusProps = {
  /** Already stored. */
  session: Session
  /** Starts the write without a tap, and requests the permission if it is undetermined. */
  shouldAutoSave: boolean
}

export function HealthSaveStatus({ session, shouldAutoSave }: HealthSaveStatusProps): ReactNode {
  const { storeName, permissionInstructions } = usePorts().health
  const { state, save } = useHealthSave(session, shouldAutoSave)
  const openSettings = useOpenHealthSettings()

  const cards: Record<typeof state, HealthCardProps> = {
    checking: { icon: null, tone: 'secondary', title: 'Checking health…', description: `Contacting ${storeName}.` },
    saving: { icon: null, tone: 'accent', title: 'Saving to health…', description: `Adding it to ${storeName}.` },
    saved: { icon: Check, tone: 'success', title: 'Saved to health', description: `Find it in ${storeName}.` },
    eligible: {
      icon: Heart,
      tone: 'secondary',
      title: `Not in ${storeName} yet`,
      description: 'It keeps its original date and time.',
      action: { label: 'Save to health', onPress: save },
    },
    denied: {
      icon: HeartOff,
      tone: 'accent',
      title: 'Not saved — enable in Settings',
      description: permissionInstructions,
      action: { label: 'Open settings', onPress: openSettings },
    },
    delegated_to_watch: {
      icon: Watch,
      tone: 'rest',
      title: 'Your watch saves this workout',
      description: `It will appear in ${storeName} once your watch has synced.`,
    },
    too_short: {
      icon: Timer,
      tone: 'secondary',
      title: 'Too short to save to health',
      description: `Train for at least a minute to add a session to ${storeName}.`,
    },
    unavailable: {
      icon: HeartOff,
      tone: 'secondary',
      title: 'Health is not available on this device',
      description: 'This session is kept in your history.',
    },
    failed: {
      icon: CircleAlert,
      tone: 'danger',
      title: 'Couldn’t save to health',
      description: 'This session is safe in your history.',
      action: { label: 'Retry', onPress: save },
    },
  }
  return <HealthCard {...cards[state]} />
}
