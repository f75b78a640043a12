import { jest } from '@jest/globals'
import { act } from '@testing-library/react-native'
import { AppState, type AppStateStatus } from 'react-native'

/** Calls each `change` listener that is still subscribed to the AppState mock. */
export function setAppState(appState: AppStateStatus): Promise<void> {
  const { calls, results } = jest.mocked(AppState.addEventListener).mock
  return act(async () => {
    calls.forEach(([eventName, listener], index) => {
      const subscription = results[index].value as { remove: jest.Mock }
      if (eventName === 'change' && subscription.remove.mock.calls.length === 0) listener(appState)
    })
  })
}
