import SearchX from 'lucide-react-native/icons/search-x'
import { type ReactNode, useDeferredValue, useMemo, useState } from 'react'
import { StyleSheet, View } from 'react-native'

import { EMPTY_EXERCISE_FILTERS, filterExercises } from '@/mobile/domain/exercise-filters'
import { searchExercises } from '@/mobile/domain/exercise-search'
import { theme } from '@/mobile/theme/theme'
import { useExercises } from '@/mobile/ui/data/use-exercises'
import { OutlineButton } from '@/mobile/ui/ds/buttons/buttons'
import { EmptyState } from '@/mobile/ui/ds/feedback/states'
import { SearchField } from '@/mobile/ui/ds/inputs/search-field'
import { TabHeader } from '@/mobile/ui/ds/layout/headers'
import { layoutStyles, TabScreen } from '@/mobile/ui/ds/layout/screen'
import { ExerciseGrid } from '@/mobile/ui/exercises/exercise-grid'
import { FilterBar } from '@/mobile/ui/exercises/filter-bar'
import { formatCount } from '@/mobile/ui/text/format'

const EMPTY_CRITERIA = { query: '', filters: EMPTY_EXERCISE_FILTERS }

export function ExercisesScreen(): ReactNode {
  const exercises = useExercises()
  const [criteria, setCriteria] = useState(EMPTY_CRITERIA)
  // The results follow in a background render, so that the grid never delays a keystroke or a tap.
  const appliedCriteria = useDeferredValue(criteria)
  const results = useMemo(
    () => searchExercises(filterExercises(exercises, appliedCriteria.filters), appliedCriteria.query),
    [exercises, appliedCriteria],
  )

  return (
    <TabScreen>
      <TabHeader
        title="Exercises"
        subtitle={
          results.length === exercises.length ? 'Learn the form' : formatCount(results.length, 'match', 'matches')
        }
      />
      <View style={styles.controls}>
        <View style={layoutStyles.gutter}>
          <SearchField
            label="Search exercises"
            value={criteria.query}
            onChange={query => setCriteria({ ...criteria, query })}
          />
        </View>
        <FilterBar
          filters={criteria.filters}
          onChange={filters => setCriteria({ ...criteria, filters })}
          resultCount={results.length}
        />
      </View>
      {results.length === 0 ? (
        <EmptyState icon={SearchX} title="Nothing found" message="Try another name, or fewer filters.">
          <OutlineButton label="No matches — clear filters" onPress={() => setCriteria(EMPTY_CRITERIA)} />
        </EmptyState>
      ) : (
        <ExerciseGrid exercises={results} criteria={appliedCriteria} />
      )}
    </TabScreen>
  )
}

const styles = StyleSheet.create({
  controls: { gap: theme.spacing.sm, paddingBottom: theme.spacing.sm },
})
