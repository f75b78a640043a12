import { getRemainingSec } from '@/mobile/domain/playback/playback-progress'
import { getCurrentStep } from '@/mobile/domain/playback/playback-state'
import { isWorkStep } from '@/mobile/domain/routine'
import type { WatchMetrics, WatchResult, WatchWorkout } from '@/mobile/domain/watch/protocol'
import { theme } from '@/mobile/theme/theme'
import { PrimaryButton } from '@/mobile/ui/ds/buttons/buttons'
import { IconButton } from '@/mobile/ui/ds/buttons/icon-button'
import { Caption, Heading, Label, LargeNumeral } from '@/mobile/ui/ds/typography/text'
import { formatClock } from '@/mobile/ui/text/format'
import { formatMeasurement } from '@/mobile/ui/watch/format-measurement'
import Pause from 'lucide-react-native/icons/pause'
import Play from 'lucide-react-native/icons/play'
import SkipBack from 'lucide-react-native/icons/skip-back'
import SkipForward from 'lucide-react-native/icons/skip-forward'
import X from 'lucide-react-native/icons/x'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { match } from 'ts-pattern'

import { getWatchPlayback } from '@/dev/stand-ins/simulated-watch/watch-app'
import { simulatedWatch, useSimulatedWatch } from '@/dev/stand-ins/watch'

const { app } = simulatedWatch

/** The screens of targets/watch/Views, with the controls on the same page as the countdown. */
export function WatchFace(): ReactNode {
  const screen = useSimulatedWatch(state => state.screen)
  return (
    <View role="group" aria-label="Watch face" style={styles.face}>
      {match(screen)
        .with({ name: 'idle' }, () => <StartScreen />)
        .with({ name: 'denied' }, () => <DeniedScreen />)
        .with({ name: 'playing' }, ({ workout, metrics }) => <WorkoutScreen workout={workout} metrics={metrics} />)
        .with({ name: 'summary' }, ({ result }) => <SummaryScreen result={result} />)
        .exhaustive()}
    </View>
  )
}

function StartScreen(): ReactNode {
  const routine = useSimulatedWatch(state => state.routine)
  if (!routine) {
    return (
      <>
        <Heading>No routine yet</Heading>
        <Caption>Generate or open a routine on your phone and it appears here.</Caption>
      </>
    )
  }
  return (
    <>
      <Label tone="accent">Current routine</Label>
      <Heading numberOfLines={2}>{routine.title}</Heading>
      <PrimaryButton label="Start" onPress={app.start} />
    </>
  )
}

function DeniedScreen(): ReactNode {
  return (
    <>
      <Heading>Health access is off</Heading>
      <PrimaryButton label="OK" onPress={app.dismiss} />
    </>
  )
}

function WorkoutScreen({ workout, metrics }: { workout: WatchWorkout; metrics: WatchMetrics }): ReactNode {
  const playback = getWatchPlayback(workout)
  const step = getCurrentStep(playback)
  const workStep = playback.steps.slice(Math.max(0, playback.position.stepIndex)).find(isWorkStep)
  const exercise = workout.routine.exercises.find(({ id }) => id === workStep?.exerciseId)
  const isPaused = playback.status === 'paused'
  const tone = step && isWorkStep(step) ? 'accent' : 'rest'
  const stepLabel = step ? (isWorkStep(step) ? 'Work' : 'Rest') : 'Get ready'

  return (
    <>
      <Label tone={tone}>{isPaused ? 'Paused' : stepLabel}</Label>
      <Heading numberOfLines={1}>{exercise?.name}</Heading>
      <LargeNumeral testID="watch-countdown" tone={tone} style={styles.countdown}>
        {getRemainingSec(playback)}
      </LargeNumeral>
      <Label>{`${formatMeasurement(metrics.heartRate)} bpm · ${formatMeasurement(metrics.kcal)} kcal`}</Label>
      <View style={styles.controls}>
        <IconButton label="End" icon={X} tone="danger" onPress={() => app.control('exit')} />
        <IconButton label="Previous" icon={SkipBack} onPress={() => app.control('previous')} />
        <IconButton label="Skip" icon={SkipForward} onPress={() => app.control('skip')} />
        <IconButton
          label={isPaused ? 'Resume' : 'Pause'}
          icon={isPaused ? Play : Pause}
          tone="accent"
          onPress={() => app.control(isPaused ? 'resume' : 'pause')}
        />
      </View>
    </>
  )
}

function SummaryScreen({ result: { workout, metrics, healthSaved } }: { result: WatchResult }): ReactNode {
  return (
    <>
      <LargeNumeral tone="accent">{formatClock(Math.floor(workout.snapshot.position.activeMs / 1000))}</LargeNumeral>
      <Label>{`${formatMeasurement(metrics.avgHr)} avg bpm · ${formatMeasurement(metrics.kcal)} kcal`}</Label>
      <Caption tone={healthSaved ? 'success' : 'secondary'}>
        {healthSaved ? 'Saved by this watch' : 'Not saved by this watch'}
      </Caption>
      <PrimaryButton label="Done" onPress={app.dismiss} />
    </>
  )
}

const styles = StyleSheet.create({
  face: {
    alignSelf: 'center',
    justifyContent: 'center',
    gap: theme.spacing.xs,
    width: 224,
    minHeight: 256,
    padding: theme.spacing.lg,
    borderWidth: 6,
    borderRadius: 48,
    borderColor: theme.colors.track,
    backgroundColor: 'black',
  },
  countdown: { fontSize: 56, lineHeight: 68 },
  controls: { flexDirection: 'row', justifyContent: 'space-between' },
})
