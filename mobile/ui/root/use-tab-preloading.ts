import { CommonActions, useIsFocused, useNavigation } from '@react-navigation/native'
import { useEffect, useState } from 'react'

import type { TabRoutes } from '@/mobile/ui/root/routes'

const PRELOADED_TABS: (keyof TabRoutes)[] = ['Exercises', 'Saved', 'Stretch', 'MyExercises']
/** Leaves the JavaScript thread free for taps between two tabs. */
const PRELOAD_INTERVAL_MS = 400

/** Mounts the other tabs one at a time while the calling tab is shown, so that their first visit is as quick as any. */
export function useTabPreloading(): void {
  const navigation = useNavigation()
  const isFocused = useIsFocused()
  const [preloadedCount, setPreloadedCount] = useState(0)

  useEffect(() => {
    const tab = PRELOADED_TABS[preloadedCount]
    if (!isFocused || tab === undefined) return
    const timeout = setTimeout(() => {
      navigation.dispatch(CommonActions.preload(tab))
      setPreloadedCount(preloadedCount + 1)
    }, PRELOAD_INTERVAL_MS)
    return () => clearTimeout(timeout)
  }, [isFocused, navigation, preloadedCount])
}
