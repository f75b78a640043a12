import { readFileSync } from 'node:fs'

import { defineConfig } from 'vitest/config'

export default defineConfig({
  plugins: [
    {
      // Equivalent of babel-plugin-inline-import, which loads the migrations in the app bundle.
      name: 'inline-sql',
      load: id => (id.endsWith('.sql') ? `export default ${JSON.stringify(readFileSync(id, 'utf8'))}` : null),
    },
  ],
  resolve: { alias: { '@': import.meta.dirname } },
  test: { include: ['**/*.test.ts'], testTimeout: 60_000 },
})
