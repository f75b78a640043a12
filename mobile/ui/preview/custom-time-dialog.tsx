import { zodResolver } from '@hookform/resolvers/zod'
import type { ReactNode } from 'react'
import { useController, useForm } from 'react-hook-form'
import { z } from 'zod'

import { customDurationInputSchema, type Exercise } from '@/mobile/domain/exercise'
import type { Step } from '@/mobile/domain/routine'
import { OutlineButton, PrimaryButton, TextButton } from '@/mobile/ui/ds/buttons/buttons'
import { SwitchRow } from '@/mobile/ui/ds/controls/switch-row'
import { TextField } from '@/mobile/ui/ds/inputs/text-field'
import { Dialog } from '@/mobile/ui/ds/modals/dialog'
import { formatClock } from '@/mobile/ui/text/format'

const formSchema = z.object({ seconds: customDurationInputSchema, isEveryRound: z.boolean() })

type CustomTimeDialogProps = {
  step: Step
  exercise: Exercise
  occurrenceCount: number
  /** A null `customDurationSec` resets the time. */
  onSubmit: (customDurationSec: number | null, scope: 'step' | 'every_round') => void
  onClose: () => void
}

export function CustomTimeDialog({
  step,
  exercise,
  occurrenceCount,
  onSubmit,
  onClose,
}: CustomTimeDialogProps): ReactNode {
  const presetSec = step.customDurationSec ?? (exercise.isCustom ? exercise.defaultSec : step.durationSec)
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { seconds: String(presetSec), isEveryRound: false },
  })
  const seconds = useController({ control, name: 'seconds' })
  const everyRound = useController({ control, name: 'isEveryRound' })
  const scope = everyRound.field.value ? 'every_round' : 'step'
  const submitForm = handleSubmit(values => onSubmit(values.seconds, scope))

  return (
    <Dialog title="Custom time" message={exercise.name} onClose={onClose}>
      <TextField
        label="Seconds"
        value={String(seconds.field.value)}
        onChangeText={seconds.field.onChange}
        error={seconds.fieldState.error?.message}
        inputMode="numeric"
        autoFocus
        selectTextOnFocus
        onSubmitEditing={() => void submitForm()}
      />
      {occurrenceCount > 1 && (
        <SwitchRow
          label="Every round"
          description={`This exercise comes up ${occurrenceCount} times`}
          value={everyRound.field.value}
          onChange={everyRound.field.onChange}
        />
      )}
      <PrimaryButton label="Set time" onPress={() => void submitForm()} />
      {step.customDurationSec !== null && (
        <OutlineButton label={`Reset to ${formatClock(step.durationSec)}`} onPress={() => onSubmit(null, scope)} />
      )}
      <TextButton label="Cancel" onPress={onClose} />
    </Dialog>
  )
}
