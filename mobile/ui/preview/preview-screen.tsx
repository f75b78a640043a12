import RotateCw from 'lucide-react-native/icons/rotate-cw'
import { type ReactNode, useState } from 'react'
import { StyleSheet } from 'react-native'

import { getPlayableSteps, isStretchRoutine, type Routine } from '@/mobile/domain/routine'
import { useLeaveConfirmation } from '@/mobile/ui/components/use-leave-confirmation'
import { useExerciseMap } from '@/mobile/ui/data/use-exercises'
import { OutlineButton, PrimaryButton } from '@/mobile/ui/ds/buttons/buttons'
import { TopBar } from '@/mobile/ui/ds/layout/headers'
import { Footer, Screen } from '@/mobile/ui/ds/layout/screen'
import { ConfirmDialog } from '@/mobile/ui/ds/modals/confirm-dialog'
import { useStartWorkout } from '@/mobile/ui/player/use-start-workout'
import type { StepRowData } from '@/mobile/ui/preview/preview-rows'
import { SaveButton } from '@/mobile/ui/preview/save-button'
import { StepEditor } from '@/mobile/ui/preview/step-editor'
import { StepList } from '@/mobile/ui/preview/step-list'
import { useRoutineEditor } from '@/mobile/ui/preview/use-routine-editor'
import { PreloadBoundary } from '@/mobile/ui/root/preload-boundary'
import type { ScreenProps } from '@/mobile/ui/root/routes'
import { clearWatchRoutine, useWatchRoutine } from '@/mobile/ui/watch/use-watch-routine'

export function PreviewScreen({ route, navigation }: ScreenProps<'Preview'>): ReactNode {
  const { routine } = route.params
  return (
    <PreloadBoundary key={routine.id}>
      <RoutinePreview initialRoutine={routine} onBack={() => navigation.goBack()} />
    </PreloadBoundary>
  )
}

function RoutinePreview({ initialRoutine, onBack }: { initialRoutine: Routine; onBack: () => void }): ReactNode {
  const editor = useRoutineEditor(initialRoutine)
  const { routine, hasUnsavedEdits } = editor
  const exercises = useExerciseMap()
  const startWorkout = useStartWorkout()
  const leaveConfirmation = useLeaveConfirmation(hasUnsavedEdits)
  const [selectedRow, setSelectedRow] = useState<StepRowData | null>(null)
  const [isConfirmingRegenerate, setIsConfirmingRegenerate] = useState(false)
  useWatchRoutine(routine)

  function confirmLeave(): void {
    clearWatchRoutine(routine.id)
    leaveConfirmation.confirmLeave()
  }

  function confirmRegenerate(): void {
    setIsConfirmingRegenerate(false)
    editor.regenerateRoutine()
  }

  return (
    <Screen>
      <TopBar onBack={onBack}>
        <SaveButton routine={routine} hasUnsavedEdits={hasUnsavedEdits} onSave={editor.saveRoutine} />
      </TopBar>
      <StepList routine={routine} onStepPress={setSelectedRow} />
      <Footer>
        {!isStretchRoutine(routine.steps, exercises) && (
          <OutlineButton
            label="Regenerate"
            icon={RotateCw}
            onPress={hasUnsavedEdits ? () => setIsConfirmingRegenerate(true) : editor.regenerateRoutine}
            style={styles.regenerateButton}
          />
        )}
        <PrimaryButton
          label="Start"
          disabled={getPlayableSteps(routine.steps, exercises).length === 0}
          onPress={() => startWorkout(routine)}
          style={styles.startButton}
        />
      </Footer>
      {selectedRow && (
        <StepEditor
          routine={routine}
          row={selectedRow}
          recentRoutineExerciseIds={editor.recentRoutineExerciseIds}
          onChange={editor.updateSteps}
          onClose={() => setSelectedRow(null)}
        />
      )}
      {leaveConfirmation.isAsking && (
        <DiscardEditsDialog onConfirm={confirmLeave} onCancel={leaveConfirmation.cancelLeave} />
      )}
      {isConfirmingRegenerate && (
        <DiscardEditsDialog onConfirm={confirmRegenerate} onCancel={() => setIsConfirmingRegenerate(false)} />
      )}
    </Screen>
  )
}

function DiscardEditsDialog(props: { onConfirm: () => void; onCancel: () => void }): ReactNode {
  return (
    <ConfirmDialog
      title="Discard your changes?"
      message="The saved routine stays as it was."
      confirmLabel="Discard changes"
      cancelLabel="Keep editing"
      {...props}
    />
  )
}

const styles = StyleSheet.create({
  regenerateButton: { flexShrink: 1 },
  startButton: { flexGrow: 1 },
})
