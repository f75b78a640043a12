import { jest } from '@jest/globals'
import { configure } from '@testing-library/react-native'

jest.mock('expo-video', () => jest.requireActual('@/test/support/expo-video-mock'))
// Animations jump to their end value: under fake timers, their frames would dominate the run time.
jest.mock('react-native-reanimated', () => jest.requireActual('react-native-reanimated/mock'))
jest.mock('expo-keep-awake', () => ({ useKeepAwake: jest.fn() }))
jest.mock('react-native-safe-area-context', () => {
  return jest.requireActual<{ default: unknown }>('react-native-safe-area-context/jest/mock').default
})
// Jest has no layout engine: give FlashList a phone-sized viewport and rows of a fixed height.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual<object>('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 70 }),
}))

configure({ asyncUtilTimeout: 10_000 })
