import * as SplashScreen from 'expo-splash-screen'
import { type ReactNode, useEffect, useState } from 'react'

import { isNewerDatabaseError } from '@/mobile/api/context'
import type { Ports } from '@/mobile/ports/ports'
import { loadFonts } from '@/mobile/theme/load-fonts'
import { ErrorState, LoadingState } from '@/mobile/ui/ds/feedback/states'
import { Screen } from '@/mobile/ui/ds/layout/screen'
import { type AppRuntime, startApp } from '@/mobile/ui/root/start-app'

type Startup = { status: 'loading' } | { status: 'failed'; error: unknown } | { status: 'ready'; runtime: AppRuntime }
type StartupGateProps = { ports: Ports; children: (runtime: AppRuntime) => ReactNode }

void SplashScreen.preventAutoHideAsync()

async function runStartup(ports: Ports): Promise<Startup> {
  // The error screen needs the fonts too. If they fail to load, text uses the system font.
  const [result] = await Promise.allSettled([startApp(ports), loadFonts()])
  return result.status === 'fulfilled'
    ? { status: 'ready', runtime: result.value }
    : { status: 'failed', error: result.reason }
}

/** Renders `children` once the app has started. A failed start can be retried and changes no stored data. */
export function StartupGate({ ports, children }: StartupGateProps): ReactNode {
  const [startup, setStartup] = useState<Startup>({ status: 'loading' })
  const isLoading = startup.status === 'loading'

  useEffect(() => {
    if (isLoading) void runStartup(ports).then(setStartup)
    else SplashScreen.hide()
  }, [isLoading, ports])

  if (startup.status === 'ready') return children(startup.runtime)
  return (
    <Screen>
      {isLoading ? (
        <LoadingState />
      ) : (
        <ErrorState
          title="Freshreps couldn’t start"
          message={
            isNewerDatabaseError(startup.error)
              ? 'Your data was saved by a newer version of Freshreps and has not been changed. Update the app to open it.'
              : 'Nothing has been deleted. Check that your phone has free storage, then try again.'
          }
          onRetry={() => setStartup({ status: 'loading' })}
        />
      )}
    </Screen>
  )
}
