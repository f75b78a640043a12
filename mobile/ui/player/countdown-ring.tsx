import { type ReactNode, useEffect } from 'react'
import { StyleSheet, View } from 'react-native'
import Animated, { Easing, useAnimatedProps, useSharedValue, withTiming } from 'react-native-reanimated'
import Svg, { Circle } from 'react-native-svg'
import { useStore } from 'zustand'

import { getRemainingSec } from '@/mobile/domain/playback/playback-progress'
import { getCurrentDurationMs, getRemainingMs, type PlaybackState } from '@/mobile/domain/playback/playback-state'
import { getNextTickMs } from '@/mobile/domain/playback/reduce-playback'
import { theme } from '@/mobile/theme/theme'
import { Label, LargeNumeral, type Tone, TONE_COLORS } from '@/mobile/ui/ds/typography/text'
import type { PlaybackStore } from '@/mobile/ui/player/use-playback'
import { formatSpokenDuration } from '@/mobile/ui/text/format'

const AnimatedCircle = Animated.createAnimatedComponent(Circle)

/** In the units of a 100 × 100 view box. */
const RING = { cx: 50, cy: 50, r: 47.5, strokeWidth: 4.5, fill: 'none' }
const CIRCUMFERENCE = 2 * Math.PI * RING.r
/** Relative to the font size. Each digit has a cell of this width, so that digits do not shift as they change. */
const DIGIT_WIDTH = 0.46

type CountdownRingProps = { store: PlaybackStore; size: number; tone: Tone; isPaused: boolean }

export function CountdownRing({ store, size, tone, isPaused }: CountdownRingProps): ReactNode {
  const remainingFraction = useSharedValue(1)
  const arcProps = useAnimatedProps(() => ({ strokeDashoffset: CIRCUMFERENCE * (1 - remainingFraction.get()) }))

  // Each state animates the arc only as far as the next tick. With Reduce Motion, the arc moves once a tick.
  useEffect(() => {
    function animateArc(state: PlaybackState): void {
      const durationMs = getCurrentDurationMs(state)
      remainingFraction.set(getRemainingMs(state) / durationMs)
      if (state.status !== 'running') return
      const untilTickMs = getNextTickMs(state) - state.positionAtMs
      const nextFraction = (getRemainingMs(state) - untilTickMs) / durationMs
      remainingFraction.set(withTiming(nextFraction, { duration: untilTickMs, easing: Easing.linear }))
    }
    animateArc(store.getState())
    return store.subscribe(animateArc)
  }, [remainingFraction, store])

  return (
    <View style={[styles.ring, { width: size, height: size }]}>
      <View aria-hidden style={styles.arc}>
        <Svg width={size} height={size} viewBox="0 0 100 100">
          <Circle {...RING} stroke={theme.colors.border} />
          <AnimatedCircle
            {...RING}
            stroke={TONE_COLORS[isPaused ? 'secondary' : tone]}
            strokeLinecap="round"
            strokeDasharray={CIRCUMFERENCE}
            animatedProps={arcProps}
          />
        </Svg>
      </View>
      <CountdownDigits store={store} ringSize={size} />
      {isPaused && (
        <Label
          tone="accent"
          allowFontScaling={false}
          style={[styles.pausedLabel, { bottom: size * 0.12, fontSize: size * 0.07 }]}
        >
          Paused
        </Label>
      )}
    </View>
  )
}

function CountdownDigits({ store, ringSize }: { store: PlaybackStore; ringSize: number }): ReactNode {
  const remainingSec = useStore(store, getRemainingSec)
  const digits = [...String(remainingSec)]
  const fontSize = Math.round(ringSize * (digits.length > 2 ? 0.48 : 0.6))
  const digitStyle = { fontSize, lineHeight: fontSize * 1.25, width: fontSize * DIGIT_WIDTH }
  return (
    <View accessible role="timer" aria-label={`${formatSpokenDuration(remainingSec)} left`} style={styles.digits}>
      {digits.map((digit, index) => (
        <LargeNumeral key={index} isCentered allowFontScaling={false} style={digitStyle}>
          {digit}
        </LargeNumeral>
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
  arc: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
  digits: { flexDirection: 'row' },
  pausedLabel: { position: 'absolute' },
})
