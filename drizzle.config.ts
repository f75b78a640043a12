import { defineConfig } from 'drizzle-kit'

export default defineConfig({ dialect: 'sqlite', schema: './mobile/db/schema.ts', out: './drizzle' })
