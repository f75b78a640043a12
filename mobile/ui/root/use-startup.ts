import * as SplashScreen from 'expo-splash-screen'
import { useEffect, useState } from 'react'

import type { Ports } from '@/mobile/ports/ports'
import { loadFonts } from '@/mobile/theme/load-fonts'
import { type AppRuntime, startApp } from '@/mobile/ui/root/start-app'

export type PendingStartup = { status: 'loading' } | { status: 'failed'; error: unknown; retry: () => void }
type Startup = PendingStartup | { status: 'ready'; runtime: AppRuntime }

void SplashScreen.preventAutoHideAsync()

async function runStartup(ports: Ports, retry: () => void): Promise<Startup> {
  // The error screen needs the fonts too. If they fail to load, text uses the system font.
  const [result] = await Promise.allSettled([startApp(ports), loadFonts()])
  return result.status === 'fulfilled'
    ? { status: 'ready', runtime: result.value }
    : { status: 'failed', error: result.reason, retry }
}

/** Starts the app behind the splash screen. A failed start can be retried and changes no stored data. */
export function useStartup(ports: Ports): Startup {
  const [startup, setStartup] = useState<Startup>({ status: 'loading' })
  const isLoading = startup.status === 'loading'

  useEffect(() => {
    if (isLoading) void runStartup(ports, () => setStartup({ status: 'loading' })).then(setStartup)
    else SplashScreen.hide()
  }, [isLoading, ports])

  return startup
}
