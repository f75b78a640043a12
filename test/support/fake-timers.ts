import { jest } from '@jest/globals'
import { act } from '@testing-library/react-native'

/** Immediates stay real: React's scheduler stalls for all later tests when one is left on the fake clock. */
export function installFakeTimers(): void {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] })
}

/** Renders after each second. */
export async function advanceSeconds(seconds: number): Promise<void> {
  for (let second = 0; second < seconds; second++) await act(async () => jest.advanceTimersByTime(1000))
}
