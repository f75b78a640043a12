import CalendarCheck from 'lucide-react-native/icons/calendar-check'
import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'

import { createSessionListItems } from '@/mobile/domain/history/session-list'
import { theme } from '@/mobile/theme/theme'
import { QueryGate } from '@/mobile/ui/data/query-gate'
import { PrimaryButton } from '@/mobile/ui/ds/buttons/buttons'
import { EmptyState } from '@/mobile/ui/ds/feedback/states'
import { layoutStyles } from '@/mobile/ui/ds/layout/screen'
import { VirtualList } from '@/mobile/ui/ds/layout/virtual-list'
import { ActivityCard } from '@/mobile/ui/history/activity-card'
import { SessionRow } from '@/mobile/ui/history/session-row'
import type { HistoryQueries } from '@/mobile/ui/history/use-history-queries'
import { useStackNavigation } from '@/mobile/ui/root/routes'

export function HistoryList({ today, sessionsQuery, activityQuery }: HistoryQueries): ReactNode {
  return (
    <QueryGate query={sessionsQuery}>
      {({ pages }) =>
        pages[0]?.rows.length === 0 ? (
          <EmptyHistory />
        ) : (
          <QueryGate query={activityQuery}>
            {activity => (
              <VirtualList
                data={createSessionListItems(pages.flatMap(page => page.rows))}
                keyExtractor={item => item.session.id}
                getItemType={item => (item.isFirstOfDay ? 'dated' : 'undated')}
                renderItem={({ item }) => <SessionRow {...item} today={today} />}
                ListHeaderComponent={<ActivityCard sessions={activity} today={today} />}
                ListHeaderComponentStyle={styles.header}
                onEndReached={() => void sessionsQuery.fetchNextPage({ cancelRefetch: false })}
                contentContainerStyle={layoutStyles.listContent}
              />
            )}
          </QueryGate>
        )
      }
    </QueryGate>
  )
}

function EmptyHistory(): ReactNode {
  const navigation = useStackNavigation()
  return (
    <EmptyState
      icon={CalendarCheck}
      title="No workouts yet"
      message="Every workout and stretch that you do is logged here, on this phone only."
    >
      <PrimaryButton label="Generate a workout" onPress={() => navigation.navigate('Tabs', { screen: 'Generate' })} />
    </EmptyState>
  )
}

const styles = StyleSheet.create({
  header: { paddingBottom: theme.spacing.md },
})
