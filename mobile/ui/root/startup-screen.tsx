import type { ReactNode } from 'react'

import { isNewerDatabaseError } from '@/mobile/api/context'
import { ErrorState, LoadingState } from '@/mobile/ui/ds/feedback/states'
import { Screen } from '@/mobile/ui/ds/layout/screen'
import type { PendingStartup } from '@/mobile/ui/root/use-startup'

export function StartupScreen({ startup }: { startup: PendingStartup }): ReactNode {
  return (
    <Screen>
      {startup.status === 'loading' ? (
        <LoadingState />
      ) : (
        <ErrorState
          title="Freshreps couldn’t start"
          message={
            isNewerDatabaseError(startup.error)
              ? 'Your data was saved by a newer version of Freshreps and has not been changed. Update the app to open it.'
              : 'Nothing has been deleted. Check that your phone has free storage, then try again.'
          }
          onRetry={startup.retry}
        />
      )}
    </Screen>
  )
}
