import androidPreset from 'jest-expo/android/jest-preset.js'
import iosPreset from 'jest-expo/ios/jest-preset.js'

/** Packages that publish only ES modules or uncompiled source. */
const TRANSFORMED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@shopify/flash-list',
  '@?expo',
  'lucide-react-native',
  'p-queue',
  'p-timeout',
  'standard-navigation',
  'uuid',
]

function createProject(displayName, { watchPlugins: _watchPlugins, ...preset }) {
  const babelTransform = preset.transform['\\.[jt]sx?$']
  return {
    ...preset,
    displayName,
    roots: ['<rootDir>/test/screens'],
    testMatch: ['**/*.test.tsx'],
    resolver: 'react-native-worklets/jest/resolver.js',
    moduleNameMapper: {
      ...preset.moduleNameMapper,
      '^react-native-gesture-handler/ReanimatedSwipeable$':
        'react-native-gesture-handler/src/components/ReanimatedSwipeable',
      '^@/(.*)$': '<rootDir>/$1',
    },
    transform: { ...preset.transform, '\\.mjs$': babelTransform },
    transformIgnorePatterns: [`/node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')}))`],
    setupFiles: [...preset.setupFiles, 'react-native-gesture-handler/jestSetup.js'],
    setupFilesAfterEnv: ['<rootDir>/test/support/jest-setup.ts'],
  }
}

export default {
  projects: [createProject('ios', iosPreset), createProject('android', androidPreset)],
  testTimeout: 120_000,
}
