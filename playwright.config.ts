import { defineConfig } from '@playwright/test'

import { getChromiumLaunchOptions } from './test/e2e/support/chromium'

const APP_PORT = 8181

/** Set E2E_BASE_URL to test an app that is already running, such as `npm run dev`, instead of a new build. */
const runningAppUrl = process.env.E2E_BASE_URL

export default defineConfig({
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL: runningAppUrl ?? `http://127.0.0.1:${APP_PORT}`,
    viewport: { width: 390, height: 844 },
    actionTimeout: 20_000,
    launchOptions: getChromiumLaunchOptions(),
  },
  projects: [
    { name: 'flows', testDir: 'test/e2e' },
    { name: 'accessibility', testDir: 'test/states' },
    { name: 'screenshots', testDir: 'test/states', timeout: 300_000, use: { deviceScaleFactor: 2 } },
    { name: 'bench', testDir: 'test/bench', testMatch: '*.bench.ts', timeout: 1_200_000 },
  ],
  webServer: runningAppUrl
    ? undefined
    : { command: `tsx test/e2e/support/serve-web-build.ts ${APP_PORT}`, port: APP_PORT, timeout: 900_000 },
})
