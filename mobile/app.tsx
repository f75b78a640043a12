import { QueryClientProvider } from '@tanstack/react-query'
import { StatusBar } from 'expo-status-bar'
import type { ReactNode } from 'react'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context'

import type { Ports } from '@/mobile/ports/ports'
import { TRPCProvider } from '@/mobile/ui/data/api'
import { PortsContext } from '@/mobile/ui/data/ports-context'
import { StoredDataProvider } from '@/mobile/ui/data/stored-data-provider'
import { ToastHost } from '@/mobile/ui/ds/feedback/toast'
import { HealthRationaleHandler } from '@/mobile/ui/health/health-rationale-handler'
import { AudioSession } from '@/mobile/ui/player/audio-session'
import { ResumePrompt } from '@/mobile/ui/player/resume-prompt'
import { StackNavigator } from '@/mobile/ui/root/stack-navigator'
import type { AppRuntime } from '@/mobile/ui/root/start-app'
import { StartupScreen } from '@/mobile/ui/root/startup-screen'
import { useStartup } from '@/mobile/ui/root/use-startup'
import { WatchBridge } from '@/mobile/ui/watch/watch-bridge'

export function App({ ports }: { ports: Ports }): ReactNode {
  const startup = useStartup(ports)
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <StatusBar style="light" />
        {startup.status === 'ready' ? (
          <StartedApp ports={ports} {...startup.runtime} />
        ) : (
          <StartupScreen startup={startup} />
        )}
        <ToastHost />
      </SafeAreaProvider>
    </GestureHandlerRootView>
  )
}

function StartedApp({ ports, queryClient, trpcClient, interruptedWorkout }: AppRuntime & { ports: Ports }): ReactNode {
  return (
    <PortsContext value={ports}>
      <QueryClientProvider client={queryClient}>
        <TRPCProvider trpcClient={trpcClient} queryClient={queryClient}>
          <StoredDataProvider>
            <AudioSession />
            <StackNavigator>
              <HealthRationaleHandler />
              <WatchBridge />
              {interruptedWorkout && <ResumePrompt activeWorkout={interruptedWorkout} />}
            </StackNavigator>
          </StoredDataProvider>
        </TRPCProvider>
      </QueryClientProvider>
    </PortsContext>
  )
}
