import { type Context, use } from 'react'

/** Reads a context whose default is null. `providerName` is for the error when no provider is above the caller. */
export function useRequiredContext<Value>(context: Context<Value | null>, providerName: string): Value {
  const value = use(context)
  if (value === null) throw new Error(`A hook that needs ${providerName} was called outside it.`)
  return value
}
