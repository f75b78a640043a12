import { defineConfig, globalIgnores } from 'eslint/config'
import expoConfig from 'eslint-config-expo/flat.js'
import typescriptEslint from 'typescript-eslint'

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**']

/** For each directory of mobile/, the sibling directories that it must not import. */
const FORBIDDEN_LAYERS = {
  domain: ['catalog', 'ports', 'adapters', 'db', 'api', 'theme', 'ui'],
  catalog: ['ports', 'adapters', 'db', 'api', 'theme', 'ui'],
  ports: ['catalog', 'adapters', 'db', 'api', 'theme', 'ui'],
  adapters: ['catalog', 'db', 'api', 'ui'],
  db: ['adapters', 'api', 'theme', 'ui'],
  api: ['adapters', 'theme', 'ui'],
  ui: ['adapters', 'db'],
}

const layerZones = Object.entries(FORBIDDEN_LAYERS).map(([layer, forbiddenLayers]) => ({
  target: `./mobile/${layer}`,
  from: forbiddenLayers.map(forbiddenLayer => `./mobile/${forbiddenLayer}`),
}))

const barrelImports = [
  { name: 'lucide-react-native', allowTypeImports: true, message: 'Import lucide-react-native/icons/<name>.' },
  { name: 'date-fns', message: 'Import date-fns/<name>.' },
]

const primitiveImports = {
  name: 'react-native',
  importNames: ['Text', 'TextInput', 'Pressable', 'TouchableOpacity', 'Switch', 'Modal', 'Alert'],
  message: 'Use the component from @/mobile/ui/ds.',
}

export default defineConfig([
  globalIgnores(['**/dist', '**/.expo', '**/.build', 'ios', 'android', 'test-results']),
  expoConfig,
  { files: ['**/*.{ts,tsx}'], extends: [typescriptEslint.configs.recommended] },
  { files: ['**/*.cjs'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    settings: { 'import/resolver': { typescript: true }, 'import/ignore': ['node_modules'] },
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/order': [
        'error',
        {
          pathGroups: [{ pattern: '@/**', group: 'internal' }],
          groups: ['builtin', 'external', 'internal', 'parent', 'sibling'],
          'newlines-between': 'always',
          alphabetize: { order: 'asc' },
        },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['mobile/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': ['error', { paths: barrelImports }],
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...layerZones,
            { target: './mobile/app.tsx', from: './mobile/adapters' },
            { target: './mobile', from: ['./dev', './test', './media'] },
          ],
        },
      ],
    },
  },
  {
    files: ['mobile/ui/**'],
    ignores: ['mobile/ui/ds/**'],
    rules: { 'no-restricted-imports': ['error', { paths: [...barrelImports, primitiveImports] }] },
  },
  {
    files: ['**/*.tsx'],
    rules: {
      // A phone throws on a string outside a text component. The browser and the test renderer do not.
      'no-restricted-syntax': [
        'error',
        { selector: "JSXElement > JSXExpressionContainer > Literal[value=' ']", message: 'Remove the stray space.' },
        {
          selector: "JSXElement[openingElement.name.name='View'] > JSXText[value=/\\S/]",
          message: 'Put text in a text component.',
        },
      ],
    },
  },
  {
    files: ['mobile/domain/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': ['error', { paths: barrelImports, patterns: ['react', 'react-native*', 'expo*'] }],
      'no-restricted-properties': [
        'error',
        { object: 'Math', property: 'random', message: 'Take the random source as a parameter.' },
        { object: 'Date', property: 'now', message: 'Take the current time as a parameter.' },
      ],
    },
  },
])
