import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { listStepExercises, type Routine } from '@/mobile/domain/routine'
import { theme } from '@/mobile/theme/theme'
import { useExerciseMap } from '@/mobile/ui/data/use-exercises'
import { layoutStyles } from '@/mobile/ui/ds/layout/screen'
import { VirtualList } from '@/mobile/ui/ds/layout/virtual-list'
import { Label } from '@/mobile/ui/ds/typography/text'
import { PreviewHeader } from '@/mobile/ui/preview/preview-header'
import { createPreviewRows, type StepRowData } from '@/mobile/ui/preview/preview-rows'
import { StepRow } from '@/mobile/ui/preview/step-row'
import { OfflineDownloadCard } from '@/mobile/ui/video/download-cards'

type StepListProps = { routine: Routine; onStepPress: (row: StepRowData) => void }

export function StepList({ routine, onStepPress }: StepListProps): ReactNode {
  const exerciseMap = useExerciseMap()
  const rows = createPreviewRows(routine.steps, exerciseMap)
  const exercises = listStepExercises(routine.steps, exerciseMap)
  const header = <PreviewHeader routine={routine} />

  return (
    <VirtualList
      data={rows}
      getItemType={row => row.type}
      contentContainerStyle={layoutStyles.listContent}
      placeholder={header}
      ListHeaderComponent={header}
      ListFooterComponent={
        <View style={styles.footer}>
          <OfflineDownloadCard exercises={exercises} />
        </View>
      }
      renderItem={({ item: row }) =>
        row.type === 'step' ? (
          <StepRow row={row} onPress={onStepPress} />
        ) : (
          <Label role="heading" style={styles.heading}>
            {row.label}
          </Label>
        )
      }
    />
  )
}

const styles = StyleSheet.create({
  heading: { paddingTop: theme.spacing.lg, paddingBottom: theme.spacing.sm },
  footer: { paddingTop: theme.spacing.lg },
})
