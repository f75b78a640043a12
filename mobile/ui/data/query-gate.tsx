import type { UseQueryResult } from '@tanstack/react-query'
import type { ReactNode } from 'react'

import { ErrorState, LoadingState } from '@/mobile/ui/ds/feedback/states'

type QueryGateProps<Data> = {
  query: Pick<UseQueryResult<Data, unknown>, 'data' | 'isError'> & { refetch: () => unknown }
  children: (data: Data) => ReactNode
}

/** Shows the loading or error state until `query` has data, so that `children` never handle its absence. */
export function QueryGate<Data>({ query, children }: QueryGateProps<Data>): ReactNode {
  if (query.data !== undefined) return children(query.data)
  if (!query.isError) return <LoadingState />
  return (
    <ErrorState
      title="Couldn’t load this"
      message="Your data is still on this phone."
      onRetry={() => void query.refetch()}
    />
  )
}
