import type { ReactNode } from 'react'
import { ScrollView, StyleSheet } from 'react-native'

import { DIFFICULTIES, FOCUS_AREAS } from '@/mobile/domain/exercise'
import { EQUIPMENT_FILTER_OPTIONS, type ExerciseFilters } from '@/mobile/domain/exercise-filters'
import { theme } from '@/mobile/theme/theme'
import { FilterChip } from '@/mobile/ui/exercises/filter-chip'
import { DIFFICULTY_LABELS, EQUIPMENT_LABELS, FOCUS_AREA_LABELS } from '@/mobile/ui/text/labels'

type FilterBarProps = { filters: ExerciseFilters; onChange: (filters: ExerciseFilters) => void; resultCount: number }

export function FilterBar({ filters, onChange, resultCount }: FilterBarProps): ReactNode {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.bar}
    >
      <FilterChip
        label="Focus"
        hint="The areas you want to train."
        options={FOCUS_AREAS}
        getOptionLabel={area => FOCUS_AREA_LABELS[area]}
        value={filters.focusAreas}
        onChange={focusAreas => onChange({ ...filters, focusAreas })}
        resultCount={resultCount}
      />
      <FilterChip
        label="Level"
        hint="Choose one or more."
        options={DIFFICULTIES}
        getOptionLabel={difficulty => DIFFICULTY_LABELS[difficulty]}
        value={filters.difficulties}
        onChange={difficulties => onChange({ ...filters, difficulties })}
        resultCount={resultCount}
      />
      <FilterChip
        label="Equipment"
        hint="What you want to train with."
        options={EQUIPMENT_FILTER_OPTIONS}
        getOptionLabel={item => (item === 'none' ? 'No equipment' : EQUIPMENT_LABELS[item])}
        value={filters.equipment}
        onChange={equipment => onChange({ ...filters, equipment })}
        resultCount={resultCount}
      />
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  bar: { gap: theme.spacing.sm, paddingHorizontal: theme.spacing.xl },
})
