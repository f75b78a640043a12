import { useMutation } from '@tanstack/react-query'
import ArchiveRestore from 'lucide-react-native/icons/archive-restore'
import Share from 'lucide-react-native/icons/share'
import type { ReactNode } from 'react'
import { ActivityIndicator, View } from 'react-native'

import { theme } from '@/mobile/theme/theme'
import { useTRPC } from '@/mobile/ui/data/api'
import { INLINE_ERROR_META } from '@/mobile/ui/data/query-client'
import { showErrorToast } from '@/mobile/ui/ds/feedback/toast'
import { Section } from '@/mobile/ui/ds/layout/section'
import { RowCard } from '@/mobile/ui/ds/surfaces/card'
import { ActionRow, rowStyles, RowText } from '@/mobile/ui/ds/surfaces/list-row'
import { Caption } from '@/mobile/ui/ds/typography/text'
import { BACKUP_TOO_LARGE_MESSAGE, SHARE_ERROR_MESSAGE } from '@/mobile/ui/files/file-messages'
import { ImportResultDialog } from '@/mobile/ui/files/import-result-dialog'
import { useFileImport } from '@/mobile/ui/files/use-file-import'

const BACKUP_DESCRIPTION = 'Routines, custom exercises, history and settings in one file'
const RESTORE_DESCRIPTION = 'Adds a backup and deletes nothing'

export function BackupSection(): ReactNode {
  const fileImport = useFileImport()
  const backupExport = useMutation(
    useTRPC().files.exportBackup.mutationOptions({
      meta: INLINE_ERROR_META,
      onSuccess: status => {
        if (status === 'too_large') showErrorToast(BACKUP_TOO_LARGE_MESSAGE)
      },
      onError: () => showErrorToast(SHARE_ERROR_MESSAGE),
    }),
  )

  return (
    <Section label="Backup">
      <RowCard>
        {backupExport.isPending ? (
          <BusyRow label="Backing up…" description={BACKUP_DESCRIPTION} />
        ) : (
          <ActionRow
            icon={Share}
            label="Back up everything"
            description={BACKUP_DESCRIPTION}
            disabled={fileImport.isBusy}
            onPress={() => backupExport.mutate()}
          />
        )}
        {fileImport.isBusy ? (
          <BusyRow label="Restoring…" description={RESTORE_DESCRIPTION} />
        ) : (
          <ActionRow
            icon={ArchiveRestore}
            label="Restore"
            description={RESTORE_DESCRIPTION}
            disabled={backupExport.isPending}
            onPress={fileImport.pickFile}
          />
        )}
      </RowCard>
      <Caption>Freshreps is not part of your phone’s cloud backup. Use a backup file to move to a new phone.</Caption>
      <ImportResultDialog fileImport={fileImport} />
    </Section>
  )
}

function BusyRow({ label, description }: { label: string; description: string }): ReactNode {
  return (
    <View role="status" aria-live="polite" style={rowStyles.row}>
      <ActivityIndicator aria-hidden color={theme.colors.accent} />
      <RowText label={label} description={description} />
    </View>
  )
}
