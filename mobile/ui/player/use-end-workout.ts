import { useMutation } from '@tanstack/react-query'

import { isEmptySession, type Session } from '@/mobile/domain/session'
import { useTRPC } from '@/mobile/ui/data/api'
import { useStackNavigation } from '@/mobile/ui/root/routes'

/** Returns a function that leaves the Player: for the summary, which stores the session, or back when it is empty. */
export function useEndWorkout(): (session: Session) => void {
  const navigation = useStackNavigation()
  const { mutate: discardWorkout } = useMutation(useTRPC().playback.end.mutationOptions())
  return session => {
    if (!isEmptySession(session)) return navigation.replace('Summary', { session })
    discardWorkout(session)
    navigation.goBack()
  }
}
