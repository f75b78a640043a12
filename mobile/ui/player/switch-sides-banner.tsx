import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { useStore } from 'zustand'

import { getCurrentDurationMs, type PlaybackState } from '@/mobile/domain/playback/playback-state'
import { theme } from '@/mobile/theme/theme'
import { Title } from '@/mobile/ui/ds/typography/text'
import type { PlaybackStore } from '@/mobile/ui/player/use-playback'

const BANNER_DURATION_MS = 4000

function isBannerDue(state: PlaybackState): boolean {
  return state.position.stepElapsedMs - getCurrentDurationMs(state) / 2 < BANNER_DURATION_MS
}

/** Mounted during the second side, and visible at its start. Screen readers get the step's announcement instead. */
export function SwitchSidesBanner({ store }: { store: PlaybackStore }): ReactNode {
  if (!useStore(store, isBannerDue)) return null
  return (
    <View aria-hidden style={styles.banner}>
      <ArrowLeftRight size={28} color={theme.colors.onAccent} />
      <Title tone="onAccent">Switch sides</Title>
    </View>
  )
}

const styles = StyleSheet.create({
  banner: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: theme.spacing.md,
    paddingVertical: theme.spacing.xs,
    borderTopLeftRadius: theme.radius.card,
    borderTopRightRadius: theme.radius.card,
    backgroundColor: theme.colors.accent,
  },
})
