import { expect, type Page, test } from '@playwright/test'

import { clickButton, openApp, openTab } from '@/test/e2e/support/app'
import { addCustomExercise } from '@/test/e2e/support/exercises'
import { withSimulator } from '@/test/e2e/support/simulator'
import { openExercise, setServerFault } from '@/test/e2e/support/video'
import { captureState } from '@/test/states/capture-state'

const LONG_NAME = 'Single-leg towel hamstring curl with a slow five-second hold'

function scrollToHeading(page: Page, name: string): Promise<void> {
  return page.getByRole('heading', { name, exact: true }).evaluate(heading => heading.scrollIntoView())
}

test.beforeEach(({ page }) => openApp(page))

test('Settings and its downloads', async ({ page }) => {
  await setServerFault(page, 'Throttle')
  await clickButton(page, 'Settings')
  await captureState(page, 'settings')
  await clickButton(page, 'Download all')
  await expect(page.getByText(/^3 of \d+$/)).toBeVisible()
  await scrollToHeading(page, 'Video')
  await captureState(page, 'settings-downloading')
  await withSimulator(page, panel => panel.getByRole('switch', { name: 'Low storage' }).click())
  await expect(page.getByText('Not enough storage')).toBeVisible()
  await captureState(page, 'settings-low-storage')
  await clickButton(page, 'Delete all downloads')
  await captureState(page, 'settings-delete-downloads')
})

test('excluded exercises', async ({ page }) => {
  await clickButton(page, 'Settings')
  await clickButton(page, 'Excluded exercises')
  await captureState(page, 'excluded-empty')
  await clickButton(page, 'Browse exercises')
  await addCustomExercise(page, LONG_NAME)
  for (const name of ['Push-Up', 'Squat', LONG_NAME]) {
    await openExercise(page, name)
    await clickButton(page, 'Exclude from workouts')
    await clickButton(page, 'Back')
  }
  await openTab(page, 'Generate')
  await clickButton(page, 'Settings')
  await clickButton(page, 'Excluded exercises')
  await captureState(page, 'excluded')
})

test('privacy and licences', async ({ page }) => {
  await clickButton(page, 'Settings')
  await clickButton(page, 'Privacy and licences')
  await captureState(page, 'privacy')
  await clickButton(page, 'MIT License')
  await scrollToHeading(page, 'Not medical advice')
  await captureState(page, 'privacy-licences')
})
