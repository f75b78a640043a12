import { zodResolver } from '@hookform/resolvers/zod'
import type { ReactNode } from 'react'
import { useController, useForm } from 'react-hook-form'
import { z } from 'zod'

import { nameSchema } from '@/mobile/domain/name'
import { WRITE_ERROR_MESSAGE } from '@/mobile/ui/data/query-client'
import { PrimaryButton, TextButton } from '@/mobile/ui/ds/buttons/buttons'
import { TextField } from '@/mobile/ui/ds/inputs/text-field'
import { Dialog } from '@/mobile/ui/ds/modals/dialog'

const formSchema = z.object({ name: nameSchema })

type RoutineNameDialogProps = {
  title: string
  initialName: string
  /** Must be idempotent. When it rejects, the dialog shows the error and keeps the name. */
  onSubmit: (name: string) => Promise<unknown>
  onClose: () => void
}

/** Closes itself after `onSubmit` resolves. */
export function RoutineNameDialog({ title, initialName, onSubmit, onClose }: RoutineNameDialogProps): ReactNode {
  const form = useForm({ resolver: zodResolver(formSchema), defaultValues: { name: initialName } })
  const { field, fieldState } = useController({ control: form.control, name: 'name' })
  const submitForm = form.handleSubmit(({ name }) =>
    onSubmit(name).then(onClose, () => form.setError('name', { message: WRITE_ERROR_MESSAGE })),
  )

  return (
    <Dialog title={title} onClose={onClose}>
      <TextField
        label="Name"
        value={field.value}
        onChangeText={field.onChange}
        error={fieldState.error?.message}
        autoFocus
        selectTextOnFocus
        enterKeyHint="done"
        onSubmitEditing={() => void submitForm()}
      />
      <PrimaryButton label="Save" isBusy={form.formState.isSubmitting} onPress={() => void submitForm()} />
      <TextButton label="Cancel" onPress={onClose} />
    </Dialog>
  )
}
