import { expect, test } from '@playwright/test'

import { clickButton, getButton, openApp, openTab } from '@/test/e2e/support/app'
import { addCustomExercise } from '@/test/e2e/support/exercises'
import { captureState } from '@/test/states/capture-state'

const LONG_NAME = 'Single-leg wall sit with a slow overhead reach and heel lift'

test.beforeEach(async ({ page }) => {
  await openApp(page)
  await openTab(page, 'My Exercises')
})

test('the exercise form', async ({ page }) => {
  await captureState(page, 'my-exercises-empty')
  await clickButton(page, 'Add exercise')
  await captureState(page, 'exercise-form')
  await page.getByRole('textbox', { name: 'Default seconds' }).fill('900')
  await clickButton(page, 'Save')
  await captureState(page, 'exercise-form-errors')
  await page.getByRole('switch', { name: 'On the floor' }).click()
  await captureState(page, 'exercise-form-details')
  await clickButton(page, 'Back')
  await captureState(page, 'exercise-form-discard')
})

test('custom exercises', async ({ page }) => {
  await addCustomExercise(page, 'Wall Sit Hold')
  await addCustomExercise(page, LONG_NAME, 'Glutes')
  await captureState(page, 'my-exercises')
  await clickButton(page, `Options for ${LONG_NAME}`)
  await captureState(page, 'my-exercises-options')
  await clickButton(page, 'Delete')
  await expect(getButton(page, 'Cancel')).toBeVisible()
  await captureState(page, 'my-exercises-delete')
  await clickButton(page, 'Cancel')
  await clickButton(page, LONG_NAME)
  await captureState(page, 'exercise-detail-custom')
})
