import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native'
import { useState } from 'react'

type LeaveConfirmation = { isAsking: boolean; confirmLeave: () => void; cancelLeave: () => void }

/** While `shouldAsk`, holds back every way of leaving the screen until `confirmLeave` is called. */
export function useLeaveConfirmation(shouldAsk: boolean): LeaveConfirmation {
  const navigation = useNavigation()
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null)
  usePreventRemove(shouldAsk, ({ data }) => setBlockedAction(data.action))
  return {
    isAsking: blockedAction !== null,
    confirmLeave() {
      setBlockedAction(null)
      if (blockedAction) navigation.dispatch(blockedAction)
    },
    cancelLeave: () => setBlockedAction(null),
  }
}
