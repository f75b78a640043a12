import { useMutation } from '@tanstack/react-query'
import Check from 'lucide-react-native/icons/check'
import CircleAlert from 'lucide-react-native/icons/circle-alert'
import Heart from 'lucide-react-native/icons/heart'
import HeartOff from 'lucide-react-native/icons/heart-off'
import type { ReactNode } from 'react'

import { useInvalidate, useTRPC } from '@/mobile/ui/data/api'
import { usePorts } from '@/mobile/ui/data/ports-context'
import { INLINE_ERROR_META } from '@/mobile/ui/data/query-client'
import { showErrorToast } from '@/mobile/ui/ds/feedback/toast'
import { Section } from '@/mobile/ui/ds/layout/section'
import { HealthCard, type HealthCardProps } from '@/mobile/ui/health/health-card'
import { useHealthStatus } from '@/mobile/ui/health/use-health-status'
import { useOpenHealthSettings } from '@/mobile/ui/health/use-open-health-settings'

export function HealthSettingsSection(): ReactNode {
  const { storeName, permissionInstructions } = usePorts().health
  const statusQuery = useHealthStatus()
  const openSettings = useOpenHealthSettings()
  const permissionRequest = useMutation(
    useTRPC().health.requestPermission.mutationOptions({
      meta: INLINE_ERROR_META,
      onSuccess: useInvalidate('health'),
      onError: () => showErrorToast(`${storeName} didn’t respond. Try again.`),
    }),
  )

  const queryState = statusQuery.isError ? 'failed' : (statusQuery.data ?? 'checking')
  const state = permissionRequest.isPending ? 'checking' : queryState
  const cards: Record<typeof state, HealthCardProps> = {
    checking: { icon: null, tone: 'secondary', title: 'Checking…', description: `Contacting ${storeName}.` },
    undetermined: {
      icon: Heart,
      tone: 'accent',
      title: 'Not connected',
      description: `Add your workouts and stretches to ${storeName} when you finish them.`,
      action: { label: 'Allow access', onPress: () => permissionRequest.mutate() },
    },
    granted: {
      icon: Check,
      tone: 'success',
      title: 'Permission granted',
      description: `Your workouts and stretches are added to ${storeName}.`,
      action: { label: `Open ${storeName}`, onPress: openSettings },
    },
    denied: {
      icon: HeartOff,
      tone: 'accent',
      title: 'Permission denied',
      description: permissionInstructions,
      action: { label: `Open ${storeName}`, onPress: openSettings },
    },
    unavailable: {
      icon: HeartOff,
      tone: 'secondary',
      title: 'Not available on this device',
      description: `${storeName} is missing or needs an update. Your sessions are kept in your history.`,
    },
    failed: {
      icon: CircleAlert,
      tone: 'danger',
      title: 'Couldn’t check the permission',
      description: `${storeName} didn’t respond.`,
      action: { label: 'Retry', onPress: () => void statusQuery.refetch() },
    },
  }
  return (
    <Section label="Health">
      <HealthCard {...cards[state]} />
    </Section>
  )
}
