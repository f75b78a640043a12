import { useEffect } from 'react'
import { AppState } from 'react-native'

import type { WatchLink } from '@/mobile/ui/watch/watch-link'

/** Pauses when the app goes to the background, unless the watch is playing the workout. */
export function useBackgroundPause({ playback, isWatchPlaying }: WatchLink): void {
  useEffect(() => {
    // `inactive` is only an overlay such as Control Center, under which the workout continues.
    const subscription = AppState.addEventListener('change', appState => {
      if (appState === 'background' && !isWatchPlaying()) playback.dispatch({ type: 'pause' })
    })
    return () => subscription.remove()
  }, [playback, isWatchPlaying])
}
