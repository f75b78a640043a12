import {
  type InfiniteData,
  keepPreviousData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query'

import { getActivityStart, type SessionActivity } from '@/mobile/domain/history/activity'
import type { SessionSummary } from '@/mobile/domain/history/session-list'
import { useTRPC } from '@/mobile/ui/data/api'
import { useToday } from '@/mobile/ui/history/use-today'

export type HistoryQueries = {
  today: Date
  sessionsQuery: UseInfiniteQueryResult<InfiniteData<{ rows: SessionSummary[] }>, unknown>
  activityQuery: UseQueryResult<SessionActivity[], unknown>
}

export function useHistoryQueries(): HistoryQueries {
  const trpc = useTRPC()
  const today = useToday()
  const sessionsQuery = useInfiniteQuery(
    trpc.history.list.infiniteQueryOptions({}, { getNextPageParam: page => page.nextOffset }),
  )
  const activityQuery = useQuery(
    trpc.history.listActivity.queryOptions(
      { since: getActivityStart(today).toISOString() },
      { placeholderData: keepPreviousData },
    ),
  )
  return { today, sessionsQuery, activityQuery }
}
