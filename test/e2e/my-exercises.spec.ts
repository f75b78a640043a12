import { expect, test } from '@playwright/test'

import { clickButton, getButton, openApp, openTab } from '@/test/e2e/support/app'
import { addCustomExercise } from '@/test/e2e/support/exercises'
import { generateWorkout, SHORT_WORKOUT } from '@/test/e2e/support/generate'
import { openStep, readSteps, saveRoutine } from '@/test/e2e/support/preview'

test.beforeEach(({ page }) => openApp(page))

test('a custom Legs exercise appears in My Exercises and is drawn for a Legs workout', async ({ page }) => {
  await addCustomExercise(page, 'Wall Sit Hold', 'Legs')
  await expect(getButton(page, 'Wall Sit Hold')).toContainText('Legs')

  // 90 steps exceed the beginner Legs pool, so the generator draws every exercise in it.
  await openTab(page, 'Generate')
  await generateWorkout(page, { chips: ['Legs'], sliders: { Time: 15, Work: 10, Rest: 0 } })
  expect((await readSteps(page)).map(step => step.name)).toContain('Wall Sit Hold')
})

test('a deleted exercise becomes a removed step that the Player skips', async ({ page }) => {
  // The routine is generated first, so that the custom exercise is its first step and no other.
  await generateWorkout(page, SHORT_WORKOUT)
  const [, secondStep] = await readSteps(page)
  await saveRoutine(page, 'Leg day')
  await clickButton(page, 'Back')
  await addCustomExercise(page, 'Wall Sit Hold')
  await openTab(page, 'Saved')
  await clickButton(page, 'Leg day')
  await openStep(page, 1)
  await clickButton(page, 'Choose a replacement')
  await page.getByRole('dialog').getByRole('searchbox').fill('Wall Sit Hold')
  await clickButton(page, 'Wall Sit Hold')
  await clickButton(page, 'Save changes')
  await expect(getButton(page, 'Save changes')).toBeHidden()
  await clickButton(page, 'Back')

  await openTab(page, 'My Exercises')
  await clickButton(page, 'Options for Wall Sit Hold')
  await clickButton(page, 'Delete')
  await expect(page.getByRole('dialog')).toContainText('used in 1 saved routine')
  await clickButton(page, 'Delete')

  await openTab(page, 'Saved')
  await clickButton(page, 'Leg day')
  await expect(getButton(page, 'Removed exercise')).toBeVisible()
  await clickButton(page, 'Start')
  await expect(page.getByRole('group', { name: /^Step 1 of 1,/ })).toBeVisible()
  await expect(page.getByRole('heading', { name: secondStep?.name })).toBeVisible()
})

test('a double click on Save adds one exercise', async ({ page }) => {
  await openTab(page, 'My Exercises')
  await clickButton(page, 'Add exercise')
  await page.getByRole('textbox', { name: 'Name' }).fill('Wall Sit Hold')
  await page.getByRole('checkbox', { name: 'Legs' }).click()
  await getButton(page, 'Save').evaluate((button: HTMLElement) => {
    button.click()
    button.click()
  })
  await expect(page.getByText('1 exercise', { exact: true })).toBeVisible()
})

test('saving an invalid form scrolls to the first error', async ({ page }) => {
  await openTab(page, 'My Exercises')
  await clickButton(page, 'Add exercise')
  await page.getByRole('switch', { name: 'On the floor' }).click()
  await clickButton(page, 'Save')
  await expect(page.getByText('Enter a name.')).toBeInViewport()
})

test('the focused field stays visible when the keyboard shrinks the screen', async ({ page }) => {
  await openTab(page, 'My Exercises')
  await clickButton(page, 'Add exercise')
  await page.getByRole('textbox', { name: 'Notes' }).click()
  await page.setViewportSize({ width: 390, height: 400 })
  await expect(page.getByRole('textbox', { name: 'Notes' })).toBeInViewport({ ratio: 1 })
})
