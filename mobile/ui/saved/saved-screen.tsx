import Import from 'lucide-react-native/icons/import'
import { type ReactNode, useDeferredValue, useState } from 'react'
import { StyleSheet, View } from 'react-native'

import { theme } from '@/mobile/theme/theme'
import { TextButton } from '@/mobile/ui/ds/buttons/buttons'
import { SegmentedControl } from '@/mobile/ui/ds/controls/segmented-control'
import { TabHeader } from '@/mobile/ui/ds/layout/headers'
import { layoutStyles, TabScreen } from '@/mobile/ui/ds/layout/screen'
import { ImportResultDialog } from '@/mobile/ui/files/import-result-dialog'
import { useFileImport } from '@/mobile/ui/files/use-file-import'
import { HistoryList } from '@/mobile/ui/history/history-list'
import { useHistoryQueries } from '@/mobile/ui/history/use-history-queries'
import { RoutineList } from '@/mobile/ui/saved/routine-list'

const SEGMENTS = ['Routines', 'History'] as const

export function SavedScreen(): ReactNode {
  const [segment, setSegment] = useState<(typeof SEGMENTS)[number]>('Routines')
  const shownSegment = useDeferredValue(segment)
  const fileImport = useFileImport()
  // Loaded with the tab, so that History opens with no loading state.
  const historyQueries = useHistoryQueries()

  return (
    <TabScreen>
      <TabHeader title="Saved" subtitle="Yours to keep">
        <TextButton label="Import" icon={Import} isBusy={fileImport.isBusy} onPress={fileImport.pickFile} />
      </TabHeader>
      <View style={[layoutStyles.gutter, styles.segments]}>
        <SegmentedControl
          label="Show"
          options={SEGMENTS}
          getOptionLabel={option => option}
          value={segment}
          onChange={setSegment}
        />
      </View>
      {shownSegment === 'Routines' ? <RoutineList /> : <HistoryList {...historyQueries} />}
      <ImportResultDialog fileImport={fileImport} />
    </TabScreen>
  )
}

const styles = StyleSheet.create({
  segments: { paddingBottom: theme.spacing.md },
})
