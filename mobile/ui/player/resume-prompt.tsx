import { useMutation } from '@tanstack/react-query'
import { noop } from 'es-toolkit'
import { type ReactNode, useState } from 'react'

import { getStepContext } from '@/mobile/domain/playback/playback-progress'
import type { ActiveWorkout } from '@/mobile/domain/playback/playback-state'
import { createSession, isEmptySession } from '@/mobile/domain/session'
import { useTRPC } from '@/mobile/ui/data/api'
import { OutlineButton, PrimaryButton } from '@/mobile/ui/ds/buttons/buttons'
import { Dialog } from '@/mobile/ui/ds/modals/dialog'
import { useStackNavigation } from '@/mobile/ui/root/routes'
import { useWatchTakeover } from '@/mobile/ui/watch/use-watch-message'

/** Offered at launch when the app was killed during a workout. */
export function ResumePrompt({ activeWorkout }: { activeWorkout: ActiveWorkout }): ReactNode {
  const navigation = useStackNavigation()
  const [isOpen, setIsOpen] = useState(true)
  const { mutate: discardWorkout } = useMutation(useTRPC().playback.end.mutationOptions())
  useWatchTakeover(activeWorkout.workout.id, () => setIsOpen(false))
  if (!isOpen) return null

  function resumeWorkout(): void {
    setIsOpen(false)
    navigation.navigate('Player', { activeWorkout })
  }

  function endWorkout(): void {
    setIsOpen(false)
    const session = createSession(activeWorkout, false)
    if (isEmptySession(session)) discardWorkout(session)
    else navigation.navigate('Summary', { session })
  }

  const { workout, position } = activeWorkout
  const { exercise, workStepNumber, workStepCount } = getStepContext(workout.steps, position.stepIndex)
  return (
    <Dialog
      title="Pick up where you left off?"
      message={`${workout.title} stopped at step ${workStepNumber} of ${workStepCount}, ${exercise.name}.`}
      // Either answer is final, so a stray back gesture gives neither.
      onClose={noop}
    >
      <PrimaryButton label="Resume" onPress={resumeWorkout} />
      <OutlineButton label="End" onPress={endWorkout} />
    </Dialog>
  )
}
