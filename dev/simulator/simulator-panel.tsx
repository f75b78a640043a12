import { theme } from '@/mobile/theme/theme'
import { Sheet } from '@/mobile/ui/ds/modals/sheet'
import type { PropsWithChildren, ReactNode } from 'react'
import { Pressable, StyleSheet, View } from 'react-native'
import { SafeAreaProvider } from 'react-native-safe-area-context'

import { HealthControls } from '@/dev/simulator/health-controls'
import { closeSimulatorPanel, openSimulatorPanel, useIsSimulatorPanelOpen } from '@/dev/simulator/panel-state'
import { VideoControls } from '@/dev/simulator/video-controls'
import { WatchControls } from '@/dev/simulator/watch-controls'

const TITLE = 'Device simulator'

/** Wraps the app, and adds an edge handle that opens the controls of the stand-ins over any screen. */
export function SimulatorPanel({ children }: PropsWithChildren): ReactNode {
  const isOpen = useIsSimulatorPanelOpen()
  return (
    <>
      {children}
      <Pressable
        testID="simulator-handle"
        role="button"
        aria-label={TITLE}
        onPress={openSimulatorPanel}
        style={styles.handle}
      >
        <View style={styles.grip} />
      </Pressable>
      {isOpen && (
        <SafeAreaProvider style={StyleSheet.absoluteFill}>
          <Sheet title={TITLE} subtitle="Development only" onClose={closeSimulatorPanel}>
            <HealthControls />
            <VideoControls />
            <WatchControls />
          </Sheet>
        </SafeAreaProvider>
      )}
    </>
  )
}

const styles = StyleSheet.create({
  // The handle is narrower than the screen margin, so it covers no control.
  handle: { position: 'absolute', top: '40%', right: 0, width: theme.spacing.lg, height: 64, alignItems: 'flex-end' },
  grip: {
    flex: 1,
    width: 5,
    borderTopLeftRadius: 5,
    borderBottomLeftRadius: 5,
    backgroundColor: theme.colors.textSecondary,
    opacity: theme.opacity.disabled,
  },
})
