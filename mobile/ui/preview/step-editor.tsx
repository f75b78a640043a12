import CirclePlay from 'lucide-react-native/icons/circle-play'
import EyeOff from 'lucide-react-native/icons/eye-off'
import ListChecks from 'lucide-react-native/icons/list-checks'
import Shuffle from 'lucide-react-native/icons/shuffle'
import Timer from 'lucide-react-native/icons/timer'
import { type ReactNode, useState } from 'react'

import { countExerciseOccurrences, setCustomDuration } from '@/mobile/domain/editing/custom-duration'
import { listReplacements, replaceExercise } from '@/mobile/domain/editing/replace-exercise'
import { pickRerollExercise } from '@/mobile/domain/editing/reroll-exercise'
import type { Exercise } from '@/mobile/domain/exercise'
import { getStepDurationSec, type Routine, type Step } from '@/mobile/domain/routine'
import { useCandidateExercises, useExerciseMap, useSetExcluded } from '@/mobile/ui/data/use-exercises'
import { Notice } from '@/mobile/ui/ds/feedback/notice'
import { showSuccessToast } from '@/mobile/ui/ds/feedback/toast'
import { Sheet } from '@/mobile/ui/ds/modals/sheet'
import { RowCard } from '@/mobile/ui/ds/surfaces/card'
import { ActionRow } from '@/mobile/ui/ds/surfaces/list-row'
import { CustomTimeDialog } from '@/mobile/ui/preview/custom-time-dialog'
import { DemoSheet } from '@/mobile/ui/preview/demo-sheet'
import type { StepRowData } from '@/mobile/ui/preview/preview-rows'
import { ReplacementPicker } from '@/mobile/ui/preview/replacement-picker'
import { formatClock } from '@/mobile/ui/text/format'
import { REMOVED_EXERCISE_LABEL } from '@/mobile/ui/text/labels'

type StepEditorProps = {
  routine: Routine
  row: StepRowData
  recentRoutineExerciseIds: string[][]
  onChange: (steps: Step[]) => void
  onClose: () => void
}

/** The sheet of actions on one step, and the dialog or picker that an action opens in its place. */
export function StepEditor({ routine, row, recentRoutineExerciseIds, onChange, onClose }: StepEditorProps): ReactNode {
  const { steps, settings } = routine
  const { step, exercise, stepNumber } = row
  const [view, setView] = useState<'actions' | 'custom_time' | 'picker' | 'demo'>('actions')
  const setExcluded = useSetExcluded()
  const target = { steps, settings, stepOrder: step.order }
  const query = { ...target, exercises: useCandidateExercises(), exerciseMap: useExerciseMap() }
  const replacements = listReplacements(query)

  function applySteps(nextSteps: Step[]): void {
    onChange(nextSteps)
    onClose()
  }

  function applyReplacement(replacement: Exercise): void {
    applySteps(replaceExercise({ ...target, exercise: replacement }))
  }

  function rerollStep(): void {
    const replacement = pickRerollExercise({ ...query, recentRoutineExerciseIds, random: Math.random })
    if (replacement) applyReplacement(replacement)
    else onClose()
  }

  function excludeExercise({ id, name }: Exercise): void {
    void setExcluded({ exerciseId: id, isExcluded: true }).then(isStored => {
      if (isStored) showSuccessToast(`${name} won’t be in new workouts.`)
    })
    rerollStep()
  }

  if (view === 'picker') {
    return <ReplacementPicker replacements={replacements} onSelect={applyReplacement} onClose={onClose} />
  }
  if (exercise && view === 'demo') return <DemoSheet exercise={exercise} onClose={onClose} />
  if (exercise && view === 'custom_time') {
    return (
      <CustomTimeDialog
        step={step}
        exercise={exercise}
        occurrenceCount={countExerciseOccurrences(steps, step.order)}
        onSubmit={(customDurationSec, scope) => applySteps(setCustomDuration({ ...target, customDurationSec, scope }))}
        onClose={onClose}
      />
    )
  }

  const hasNoAlternative = replacements.length === 0
  return (
    <Sheet
      title={exercise ? exercise.name : REMOVED_EXERCISE_LABEL}
      subtitle={exercise ? `Step ${stepNumber} · ${formatClock(getStepDurationSec(step))}` : 'This step is skipped'}
      onClose={onClose}
    >
      {hasNoAlternative && <Notice tone="accent" message="No other exercise fits this step." />}
      <RowCard>
        {exercise && <ActionRow icon={CirclePlay} label="View demo" onPress={() => setView('demo')} />}
        {exercise && <ActionRow icon={Timer} label="Set a custom time" onPress={() => setView('custom_time')} />}
        <ActionRow icon={Shuffle} label="Reroll this exercise" disabled={hasNoAlternative} onPress={rerollStep} />
        <ActionRow
          icon={ListChecks}
          label="Choose a replacement"
          disabled={hasNoAlternative}
          onPress={() => setView('picker')}
        />
        {exercise && (
          <ActionRow
            icon={EyeOff}
            label="Don’t show this again"
            description="You can include it again in Settings"
            onPress={() => excludeExercise(exercise)}
          />
        )}
      </RowCard>
    </Sheet>
  )
}
