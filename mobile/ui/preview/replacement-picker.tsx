import SearchX from 'lucide-react-native/icons/search-x'
import { type ReactNode, useState } from 'react'
import { StyleSheet, View } from 'react-native'

import type { Exercise } from '@/mobile/domain/exercise'
import { searchExercises } from '@/mobile/domain/exercise-search'
import { theme } from '@/mobile/theme/theme'
import { ExerciseRow } from '@/mobile/ui/components/exercise-row'
import { OutlineButton } from '@/mobile/ui/ds/buttons/buttons'
import { EmptyState } from '@/mobile/ui/ds/feedback/states'
import { SearchField } from '@/mobile/ui/ds/inputs/search-field'
import { ScreenHeader } from '@/mobile/ui/ds/layout/headers'
import { layoutStyles } from '@/mobile/ui/ds/layout/screen'
import { VirtualList } from '@/mobile/ui/ds/layout/virtual-list'
import { FullScreenModal } from '@/mobile/ui/ds/modals/full-screen-modal'
import { Divider } from '@/mobile/ui/ds/surfaces/card'
import { formatCount } from '@/mobile/ui/text/format'

type ReplacementPickerProps = {
  replacements: Exercise[]
  onSelect: (exercise: Exercise) => void
  onClose: () => void
}

export function ReplacementPicker({ replacements, onSelect, onClose }: ReplacementPickerProps): ReactNode {
  const [query, setQuery] = useState('')
  const matches = searchExercises(replacements, query)
  return (
    <FullScreenModal label="Choose a replacement" onClose={onClose}>
      <View style={[layoutStyles.gutter, styles.header]}>
        <ScreenHeader title="Replace" subtitle={`${formatCount(replacements.length, 'option')} for this step`} />
        <SearchField label="Search replacements" value={query} onChange={setQuery} />
      </View>
      {matches.length === 0 ? (
        <EmptyState icon={SearchX} title="No matches" message="Only exercises that fit this workout are listed.">
          <OutlineButton label="Show all" onPress={() => setQuery('')} />
        </EmptyState>
      ) : (
        <VirtualList
          data={matches}
          keyExtractor={exercise => exercise.id}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          contentContainerStyle={layoutStyles.listContent}
          ItemSeparatorComponent={Divider}
          renderItem={({ item }) => <ExerciseRow exercise={item} onPress={() => onSelect(item)} />}
        />
      )}
    </FullScreenModal>
  )
}

const styles = StyleSheet.create({
  header: { gap: theme.spacing.md, paddingBottom: theme.spacing.sm },
})
