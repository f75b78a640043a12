import { expect, test } from '@playwright/test'

import { clickButton, getButton, openApp, openTab } from '@/test/e2e/support/app'
import { searchLibrary, setFilter } from '@/test/e2e/support/exercises'
import { captureState } from '@/test/states/capture-state'

test.beforeEach(async ({ page }) => {
  await openApp(page)
  await openTab(page, 'Exercises')
})

test('the library and its filters', async ({ page }) => {
  await captureState(page, 'exercises')
  await setFilter(page, 'Equipment', 'No equipment')
  await clickButton(page, 'Focus')
  await page.getByRole('checkbox', { name: 'Core' }).click()
  await page.getByRole('checkbox', { name: 'Legs' }).click()
  await captureState(page, 'exercises-filter-sheet')
  await clickButton(page, 'Close')
  await searchLibrary(page, 'zzz')
  await captureState(page, 'exercises-no-matches')
})

test('the detail of an exercise', async ({ page }) => {
  await searchLibrary(page, 'side plank')
  await clickButton(page, 'Side Plank')
  await captureState(page, 'exercise-detail')
  await clickButton(page, 'Exclude from workouts')
  await expect(getButton(page, 'Include again')).toBeVisible()
  await captureState(page, 'exercise-detail-excluded')
  await clickButton(page, 'Back')
  await captureState(page, 'exercises-search-excluded')
})
