import { expect, test } from '@playwright/test'

import { clickButton, getButton, openApp, openTab } from '@/test/e2e/support/app'
import { generateWorkout, SHORT_WORKOUT } from '@/test/e2e/support/generate'
import { captureState } from '@/test/states/capture-state'

/** Runs in the page. From then on, each SQL statement that names `table` fails, or never answers. */
function injectDatabaseFault({ table, fault }: { table: string; fault: 'fail' | 'hang' }) {
  const { postMessage } = Worker.prototype
  Worker.prototype.postMessage = function (message) {
    if (!message.data?.source?.includes(`"${table}"`)) return postMessage.call(this, message)
    if (fault === 'fail') postMessage.call(this, { ...message, data: { ...message.data, source: 'INVALID' } })
  }
}

test('starting', async ({ page }) => {
  await page.context().route('**/*.wasm', () => undefined)
  await page.goto('/')
  await expect(page.getByRole('progressbar')).toBeVisible()
  await captureState(page, 'startup-loading')
})

test('a failed start', async ({ page }) => {
  await openApp(page)
  // The first tab holds the database's lock.
  const secondTab = await page.context().newPage()
  await secondTab.goto('/')
  await expect(getButton(secondTab, 'Try again')).toBeVisible({ timeout: 60_000 })
  await captureState(secondTab, 'startup-error')
})

test('a list that is loading', async ({ page }) => {
  await page.addInitScript(injectDatabaseFault, { table: 'sessions', fault: 'hang' })
  await openApp(page)
  await openTab(page, 'Saved')
  await page.getByRole('radio', { name: 'History' }).click()
  await expect(page.getByRole('progressbar')).toBeVisible()
  await captureState(page, 'history-loading')
})

test('a list that failed to load', async ({ page }) => {
  await page.addInitScript(injectDatabaseFault, { table: 'sessions', fault: 'fail' })
  await openApp(page)
  await openTab(page, 'Saved')
  await page.getByRole('radio', { name: 'History' }).click()
  await expect(getButton(page, 'Try again')).toBeVisible()
  await captureState(page, 'history-error')
})

test('failed writes', async ({ page }) => {
  await openApp(page)
  await page.evaluate(injectDatabaseFault, { table: 'routines', fault: 'fail' })
  await page.evaluate(injectDatabaseFault, { table: 'sessions', fault: 'fail' })
  await generateWorkout(page, SHORT_WORKOUT)
  await captureState(page, 'write-error-toast')
  await clickButton(page, 'Save')
  await page.getByRole('textbox', { name: 'Name' }).press('Enter')
  await expect(page.getByRole('dialog').getByRole('alert')).toBeVisible()
  await captureState(page, 'preview-save-error')
  await clickButton(page, 'Cancel')
  await clickButton(page, 'Start')
  await expect(getButton(page, 'Try again')).toBeVisible({ timeout: 60_000 })
  await captureState(page, 'summary-store-error')
})
