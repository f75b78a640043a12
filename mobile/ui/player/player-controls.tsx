import { clamp } from 'es-toolkit'
import Flag from 'lucide-react-native/icons/flag'
import Pause from 'lucide-react-native/icons/pause'
import Play from 'lucide-react-native/icons/play'
import SkipBack from 'lucide-react-native/icons/skip-back'
import SkipForward from 'lucide-react-native/icons/skip-forward'
import type { ReactNode } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'

import { theme } from '@/mobile/theme/theme'
import { ExercisePoster } from '@/mobile/ui/components/exercise-poster'
import { IconButton } from '@/mobile/ui/ds/buttons/icon-button'
import { Touchable } from '@/mobile/ui/ds/buttons/touchable'
import { layoutStyles } from '@/mobile/ui/ds/layout/screen'
import { BodyStrong, Label, TONE_COLORS } from '@/mobile/ui/ds/typography/text'
import { CountdownRing } from '@/mobile/ui/player/countdown-ring'
import type { StepPresentation } from '@/mobile/ui/player/step-presentation'
import type { Playback } from '@/mobile/ui/player/use-playback'

const POSTER_SIZE = 54

type PlayerControlsProps = { playback: Playback; step: StepPresentation; isPaused: boolean }

export function PlayerControls({ playback: { store, dispatch }, step, isPaused }: PlayerControlsProps): ReactNode {
  const ringSize = clamp(useWindowDimensions().height * 0.23, 128, 210)
  const ToggleIcon = isPaused ? Play : Pause
  return (
    <>
      <View style={styles.ringRow}>
        <IconButton
          label="Previous"
          icon={SkipBack}
          onPress={() => dispatch({ type: 'previous' })}
          style={styles.roundButton}
        />
        <CountdownRing store={store} size={ringSize} tone={step.tone} isPaused={isPaused} />
        <IconButton
          label="Skip"
          icon={SkipForward}
          onPress={() => dispatch({ type: 'skip' })}
          style={styles.roundButton}
        />
      </View>
      <View style={styles.bottomRow}>
        <NextUpCard step={step} />
        <Touchable
          label={isPaused ? 'Resume' : 'Pause'}
          onPress={() => dispatch({ type: isPaused ? 'resume' : 'pause' })}
          style={[styles.toggleButton, { backgroundColor: TONE_COLORS[step.tone] }]}
        >
          <ToggleIcon size={26} color={theme.colors.onAccent} fill={theme.colors.onAccent} />
        </Touchable>
      </View>
    </>
  )
}

function NextUpCard({ step: { followingExercise, isWork } }: { step: StepPresentation }): ReactNode {
  return (
    <View accessible style={styles.nextUpCard}>
      {followingExercise ? (
        <ExercisePoster exercise={followingExercise} size={POSTER_SIZE} />
      ) : (
        <View style={styles.finishIcon}>
          <Flag size={24} color={theme.colors.success} />
        </View>
      )}
      <View style={layoutStyles.fill}>
        <Label maxFontSizeMultiplier={1.3}>{isWork ? 'Next' : 'Then'}</Label>
        <BodyStrong numberOfLines={2} maxFontSizeMultiplier={1.3} style={styles.nextName}>
          {followingExercise ? followingExercise.name : 'Finish'}
        </BodyStrong>
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  ringRow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  roundButton: { width: 56, height: 56, borderRadius: 28, backgroundColor: theme.colors.card },
  bottomRow: { flexDirection: 'row', gap: theme.spacing.sm, marginTop: theme.spacing.md },
  nextUpCard: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.spacing.sm,
    padding: 6,
    borderRadius: theme.radius.card,
    backgroundColor: theme.colors.card,
  },
  nextName: { fontSize: 15, lineHeight: 18 },
  finishIcon: { width: POSTER_SIZE, height: POSTER_SIZE, alignItems: 'center', justifyContent: 'center' },
  toggleButton: { width: '25%', alignItems: 'center', justifyContent: 'center', borderRadius: theme.radius.card },
})
