import { CommonActions, useFocusEffect, useNavigation } from '@react-navigation/native'
import { useCallback, useRef } from 'react'

import type { TabRoutes } from '@/mobile/ui/root/routes'

const PRELOADED_TABS: (keyof TabRoutes)[] = ['Exercises', 'Saved', 'Stretch', 'MyExercises']
/** Keeps the JavaScript thread idle between two preloads, so that it can handle input. */
const PRELOAD_INTERVAL_MS = 600

/** Mounts the other tabs one at a time while the calling tab is shown, so that their first visit is as quick as any. */
export function useTabPreloading(): void {
  const navigation = useNavigation()
  const pendingTabs = useRef([...PRELOADED_TABS])

  useFocusEffect(
    useCallback(() => {
      const interval = setInterval(() => {
        const tab = pendingTabs.current.shift()
        if (tab) navigation.dispatch(CommonActions.preload(tab))
        else clearInterval(interval)
      }, PRELOAD_INTERVAL_MS)
      return () => clearInterval(interval)
    }, [navigation]),
  )
}
