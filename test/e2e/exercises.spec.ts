import { expect, test } from '@playwright/test'

import { clickButton, getButton, openApp, openTab } from '@/test/e2e/support/app'
import { searchLibrary } from '@/test/e2e/support/exercises'

test.beforeEach(async ({ page }) => {
  await openApp(page)
  await openTab(page, 'Exercises')
})

test('a search after scrolling shows its best match at the top', async ({ page }) => {
  await getButton(page, 'Arm Circles').hover()
  await page.mouse.wheel(0, 3000)
  await expect(getButton(page, 'Arm Circles')).not.toBeInViewport()
  await searchLibrary(page, 'push-ups')
  await expect(getButton(page, 'Push-Up')).toBeInViewport()
})

test('leaving Try it returns to the exercise', async ({ page }) => {
  await clickButton(page, 'Arm Circles')
  await clickButton(page, 'Try it')
  await clickButton(page, 'Skip')
  await clickButton(page, 'Skip')
  await clickButton(page, 'Done')
  await expect(getButton(page, 'Try it')).toBeVisible()
})
