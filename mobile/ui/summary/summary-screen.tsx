import { useMutation, useQuery } from '@tanstack/react-query'
import { type ReactNode, useEffect } from 'react'

import { SessionStats } from '@/mobile/ui/components/session-stats'
import { useLeaveConfirmation } from '@/mobile/ui/components/use-leave-confirmation'
import { useInvalidate, useTRPC } from '@/mobile/ui/data/api'
import { INLINE_ERROR_META } from '@/mobile/ui/data/query-client'
import { PrimaryButton, TextButton } from '@/mobile/ui/ds/buttons/buttons'
import { Notice } from '@/mobile/ui/ds/feedback/notice'
import { Footer, layoutStyles, Screen, ScrollContent } from '@/mobile/ui/ds/layout/screen'
import { ConfirmDialog } from '@/mobile/ui/ds/modals/confirm-dialog'
import { Card } from '@/mobile/ui/ds/surfaces/card'
import { HealthSaveStatus } from '@/mobile/ui/health/health-save-status'
import type { ScreenProps } from '@/mobile/ui/root/routes'
import { SummaryHero } from '@/mobile/ui/summary/summary-hero'
import { WatchStats } from '@/mobile/ui/watch/watch-stats'

/** Stores the session, and only then hands it to the health store. */
export function SummaryScreen({ route, navigation }: ScreenProps<'Summary'>): ReactNode {
  const trpc = useTRPC()
  const endedSession = route.params.session
  const {
    mutate: storeSession,
    isSuccess,
    isError,
  } = useMutation(trpc.playback.end.mutationOptions({ meta: INLINE_ERROR_META, onSuccess: useInvalidate('history') }))
  useEffect(() => storeSession(endedSession), [endedSession, storeSession])

  // The stored session has the health writer, and changes when the watch's result arrives.
  const storedSession = useQuery(
    trpc.history.get.queryOptions({ sessionId: endedSession.id }, { enabled: isSuccess }),
  ).data
  const session = storedSession ?? endedSession
  const leaveConfirmation = useLeaveConfirmation(isError)

  return (
    <Screen>
      <ScrollContent>
        <SummaryHero session={session} />
        <Card>
          <SessionStats session={session} />
        </Card>
        <WatchStats session={session} />
        {isError && (
          <Notice
            tone="danger"
            message="This could not be added to your history. Check that your phone has free storage."
          >
            <TextButton label="Try again" onPress={() => storeSession(endedSession)} />
          </Notice>
        )}
        {storedSession && <HealthSaveStatus session={storedSession} shouldAutoSave />}
      </ScrollContent>
      <Footer>
        <PrimaryButton label="Done" onPress={() => navigation.goBack()} style={layoutStyles.fill} />
      </Footer>
      {leaveConfirmation.isAsking && (
        <ConfirmDialog
          title="Leave without saving?"
          message="This workout is not in your history yet."
          confirmLabel="Leave"
          cancelLabel="Stay"
          onConfirm={leaveConfirmation.confirmLeave}
          onCancel={leaveConfirmation.cancelLeave}
        />
      )}
    </Screen>
  )
}
