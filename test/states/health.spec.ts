import { type Page, test } from '@playwright/test'

import { clickButton, openApp, openTab } from '@/test/e2e/support/app'
import { openHistory } from '@/test/e2e/support/files'
import { generateWorkout, SHORT_WORKOUT } from '@/test/e2e/support/generate'
import { completeShortWorkout, setHealthPermission, setHealthWrites } from '@/test/e2e/support/health'
import { openSimulator } from '@/test/e2e/support/simulator'
import { captureState } from '@/test/states/capture-state'

/** Waits for the health card with `title`, scrolls to it and captures the state. */
async function captureHealthCard(page: Page, title: string, name: string): Promise<void> {
  await page.getByText(title).evaluate(element => element.scrollIntoView({ block: 'center' }))
  await captureState(page, name)
}

test.beforeEach(({ page }) => openApp(page))

test('health states of the summary', async ({ page }) => {
  await setHealthPermission(page, 'Denied')
  await completeShortWorkout(page)
  await captureHealthCard(page, 'Not saved — enable in Settings', 'summary-health-denied')
  await setHealthPermission(page, 'No store')
  await captureHealthCard(page, 'Health is not available on this device', 'summary-health-unavailable')
  await setHealthWrites(page, 'Time out')
  await setHealthPermission(page, 'Granted')
  await captureHealthCard(page, 'Saving to health…', 'summary-health-saving')
  await captureHealthCard(page, 'Couldn’t save to health', 'summary-health-failed')
  await setHealthWrites(page, 'Writes succeed')
  await clickButton(page, 'Retry')
  await captureHealthCard(page, 'Saved to health', 'summary-health-saved')
})

test('a workout that is too short for health', async ({ page }) => {
  await generateWorkout(page, SHORT_WORKOUT)
  await clickButton(page, 'Start')
  await clickButton(page, 'Skip')
  await clickButton(page, 'Skip')
  await clickButton(page, 'Skip')
  await captureHealthCard(page, 'Too short to save to health', 'summary-health-too-short')
})

test('an unsaved session in History', async ({ page }) => {
  await setHealthWrites(page, 'Fail')
  await completeShortWorkout(page)
  await page.getByText('Couldn’t save to health').waitFor()
  await openApp(page)
  await openTab(page, 'Saved')
  await openHistory(page)
  await clickButton(page, /, 20 seconds$/)
  await captureHealthCard(page, 'Not in Apple Health yet', 'session-detail-health-unsaved')
})

test('health states of Settings', async ({ page }) => {
  await clickButton(page, 'Settings')
  await captureHealthCard(page, 'Not connected', 'settings-health-undetermined')
  await clickButton(page, 'Allow access')
  await captureHealthCard(page, 'Permission granted', 'settings-health-granted')
  await setHealthPermission(page, 'Denied')
  await captureHealthCard(page, 'Permission denied', 'settings-health-denied')
  await setHealthPermission(page, 'No store')
  await captureHealthCard(page, 'Not available on this device', 'settings-health-unavailable')
})

test('the device simulator', async ({ page }) => {
  await openSimulator(page)
  await captureState(page, 'simulator')
})
