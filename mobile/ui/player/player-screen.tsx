import { useKeepAwake } from 'expo-keep-awake'
import { type ReactNode, useEffect, useEffectEvent, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { useStore } from 'zustand'

import { isOnSecondSide } from '@/mobile/domain/playback/playback-progress'
import { type ActiveWorkout, isTerminalStatus } from '@/mobile/domain/playback/playback-state'
import { createSession } from '@/mobile/domain/session'
import { theme } from '@/mobile/theme/theme'
import { Deferred } from '@/mobile/ui/ds/layout/deferred'
import { layoutStyles, Screen } from '@/mobile/ui/ds/layout/screen'
import { ConfirmDialog } from '@/mobile/ui/ds/modals/confirm-dialog'
import { PlayerControls } from '@/mobile/ui/player/player-controls'
import { PlayerHeader } from '@/mobile/ui/player/player-header'
import { StepCaption } from '@/mobile/ui/player/step-caption'
import { createStepPresentation } from '@/mobile/ui/player/step-presentation'
import { SwitchSidesBanner } from '@/mobile/ui/player/switch-sides-banner'
import { useAnnouncement } from '@/mobile/ui/player/use-announcement'
import { useBackgroundPause } from '@/mobile/ui/player/use-background-pause'
import { useCuePlayer } from '@/mobile/ui/player/use-cue-player'
import { useEndWorkout } from '@/mobile/ui/player/use-end-workout'
import { useExitConfirmation } from '@/mobile/ui/player/use-exit-confirmation'
import { useDisplayedStatus, usePlayback } from '@/mobile/ui/player/use-playback'
import { useStoredPosition } from '@/mobile/ui/player/use-stored-position'
import type { ScreenProps } from '@/mobile/ui/root/routes'
import { ExerciseDemo } from '@/mobile/ui/video/exercise-demo'
import { useWatchLink } from '@/mobile/ui/watch/use-watch-link'
import { WatchStatusBar } from '@/mobile/ui/watch/watch-status-bar'

/** The screen starts to fade in at once, and the Player mounts during the fade. */
export function PlayerScreen({ route }: ScreenProps<'Player'>): ReactNode {
  // A double tap on Start replaces the route's params. The first workout keeps playing.
  const [activeWorkout] = useState(route.params.activeWorkout)
  return (
    <Deferred>
      <Player activeWorkout={activeWorkout} />
    </Deferred>
  )
}

function Player({ activeWorkout }: { activeWorkout: ActiveWorkout }): ReactNode {
  const watchLink = useWatchLink(activeWorkout, usePlayback(activeWorkout, useCuePlayer()))
  const { playback } = watchLink
  const { store, dispatch } = playback
  const status = useDisplayedStatus(store)
  const stepIndex = useStore(store, state => state.position.stepIndex)
  const isSecondSide = useStore(store, isOnSecondSide)
  const step = createStepPresentation(activeWorkout.workout, stepIndex, isSecondSide)
  const exitConfirmation = useExitConfirmation(playback, status)
  const endWorkout = useEndWorkout()

  useKeepAwake(undefined, { suppressDeactivateWarnings: true })
  useBackgroundPause(watchLink)
  useStoredPosition(activeWorkout, store)
  useAnnouncement(step.announcement)

  const handleEnd = useEffectEvent(() => {
    const { position } = store.getState()
    endWorkout(
      createSession({ ...activeWorkout, position, updatedAt: new Date().toISOString() }, status === 'finished'),
    )
  })
  useEffect(() => {
    if (isTerminalStatus(status)) handleEnd()
  }, [status])

  return (
    <Screen>
      <View style={styles.content}>
        <PlayerHeader
          store={store}
          workStepNumber={step.workStepNumber}
          workStepCount={step.workStepCount}
          onExit={exitConfirmation.askToExit}
        />
        <WatchStatusBar link={watchLink} />
        <View style={styles.demo}>
          <ExerciseDemo
            exercise={step.exercise}
            nextExercise={step.followingExercise}
            isMirrored={isSecondSide}
            isPaused={status === 'paused'}
            style={layoutStyles.fill}
          />
          {isSecondSide && <SwitchSidesBanner store={store} />}
        </View>
        <StepCaption store={store} step={step} />
        <PlayerControls playback={playback} step={step} isPaused={status === 'paused'} />
      </View>
      {exitConfirmation.isAsking && (
        <ConfirmDialog
          title="End workout?"
          message="What you have done so far is kept in your history."
          confirmLabel="End workout"
          cancelLabel="Keep going"
          onConfirm={() => dispatch({ type: 'exit' })}
          onCancel={exitConfirmation.cancelExit}
        />
      )}
    </Screen>
  )
}

const styles = StyleSheet.create({
  content: {
    flex: 1,
    paddingHorizontal: theme.spacing.xl,
    paddingTop: theme.spacing.xs,
    paddingBottom: theme.spacing.md,
  },
  demo: { flex: 1, marginVertical: theme.spacing.md },
})
