import BookmarkCheck from 'lucide-react-native/icons/bookmark-check'
import { type ReactNode, useState } from 'react'

import type { Routine } from '@/mobile/domain/routine'
import { theme } from '@/mobile/theme/theme'
import { RoutineNameDialog } from '@/mobile/ui/components/routine-name-dialog'
import { WRITE_ERROR_MESSAGE } from '@/mobile/ui/data/query-client'
import { TextButton } from '@/mobile/ui/ds/buttons/buttons'
import { showErrorToast, showSuccessToast } from '@/mobile/ui/ds/feedback/toast'
import { Label } from '@/mobile/ui/ds/typography/text'
import { getRoutineTitle } from '@/mobile/ui/text/labels'

type SaveButtonProps = { routine: Routine; hasUnsavedEdits: boolean; onSave: (name: string) => Promise<void> }

/** Asks for a name the first time, and saves later edits in one tap. */
export function SaveButton({ routine, hasUnsavedEdits, onSave }: SaveButtonProps): ReactNode {
  const [isNaming, setIsNaming] = useState(false)
  const title = getRoutineTitle(routine)

  function saveEdits(): void {
    onSave(title).then(
      () => showSuccessToast('Changes saved.'),
      () => showErrorToast(WRITE_ERROR_MESSAGE),
    )
  }

  if (hasUnsavedEdits) return <TextButton label="Save changes" onPress={saveEdits} />
  if (routine.saved) {
    return (
      <>
        <BookmarkCheck size={18} color={theme.colors.success} />
        <Label tone="success">Saved</Label>
      </>
    )
  }
  return (
    <>
      <TextButton label="Save" onPress={() => setIsNaming(true)} />
      {isNaming && (
        <RoutineNameDialog
          title="Save routine"
          initialName={title}
          onSubmit={onSave}
          onClose={() => setIsNaming(false)}
        />
      )}
    </>
  )
}
