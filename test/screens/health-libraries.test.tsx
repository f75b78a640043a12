import { expect, jest, test } from '@jest/globals'
import { Platform } from 'react-native'

const HEALTH_KIT = '@kingstinct/react-native-healthkit'
const HEALTH_CONNECT = 'react-native-health-connect'

test('the health library of the other platform can be imported without its native module', () => {
  const library = Platform.OS === 'ios' ? HEALTH_CONNECT : HEALTH_KIT
  expect(() => jest.requireActual(library)).not.toThrow()
})
