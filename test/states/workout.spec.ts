import { expect, test } from '@playwright/test'

import { clickButton, getButton, openApp, openTab } from '@/test/e2e/support/app'
import { generateWorkout, setWorkoutOptions, SHORT_WORKOUT } from '@/test/e2e/support/generate'
import { openStep, saveRoutine, setCustomTime } from '@/test/e2e/support/preview'
import { captureState } from '@/test/states/capture-state'

const LONG_NAME = 'Wednesday hotel-room workout before the long conference days'

test.beforeEach(({ page }) => openApp(page))

test('Generate', async ({ page }) => {
  await captureState(page, 'generate')
  await setWorkoutOptions(page, { choices: ['Add-On'], sliders: { Time: 20 } })
  await captureState(page, 'generate-suggestion')
  await setWorkoutOptions(page, { choices: ['Pyramid'], sliders: { Time: 45 } })
  await captureState(page, 'generate-long-pyramid')
  await setWorkoutOptions(page, { choices: ['Fat Burn', 'Repeating Blocks'], sliders: { 'Block size': 2, Rest: 30 } })
  await captureState(page, 'generate-no-routine')
  await setWorkoutOptions(page, { chips: ['Dumbbells', 'Arms'], switches: ['Warm-up', 'No jumping'] })
  await captureState(page, 'generate-options')
})

test('Preview and its step actions', async ({ page }) => {
  await generateWorkout(page, { chips: ['Core', 'Legs'], sliders: { Time: 10 } })
  await setCustomTime(page, 2, 90)
  await captureState(page, 'preview')
  await openStep(page, 2)
  await captureState(page, 'preview-step-sheet')
  await clickButton(page, 'Set a custom time')
  await page.getByRole('textbox', { name: 'Seconds' }).fill('900')
  await clickButton(page, 'Set time')
  await captureState(page, 'preview-custom-time-error')
  await clickButton(page, 'Cancel')
  await openStep(page, 1)
  await clickButton(page, 'View demo')
  await captureState(page, 'preview-demo')
  await clickButton(page, 'Close')
  await openStep(page, 1)
  await clickButton(page, 'Choose a replacement')
  await captureState(page, 'preview-replacements')
  await page.getByRole('searchbox').fill('zzz')
  await captureState(page, 'preview-replacements-empty')
})

test('Preview of a saved routine', async ({ page }) => {
  await generateWorkout(page, { choices: ['Pyramid'], switches: ['Warm-up', 'Cool-down'] })
  await clickButton(page, 'Save')
  await captureState(page, 'preview-save-dialog')
  await clickButton(page, 'Cancel')
  await saveRoutine(page, LONG_NAME)
  await captureState(page, 'preview-saved-long-name')
  await setCustomTime(page, 1, 45)
  await clickButton(page, 'Back')
  await captureState(page, 'preview-discard-edits')
})

test('a 540-step routine', async ({ page }) => {
  await generateWorkout(page, { sliders: { Time: 90, Work: 10, Rest: 0 } })
  await captureState(page, 'preview-540-steps')
  await setCustomTime(page, 1, 600)
  await clickButton(page, 'Start')
  await expect(page.getByRole('timer')).toHaveText(/^\d{3}$/)
  await captureState(page, 'player-three-digits')
})

test('Player', async ({ page }) => {
  await generateWorkout(page, { chips: ['Core', 'Legs'], sliders: { Time: 20, Work: 90, Rest: 60 } })
  await setCustomTime(page, 3, 5)
  await clickButton(page, 'Start')
  await clickButton(page, 'Pause')
  await captureState(page, 'player-get-ready-paused')
  await clickButton(page, 'Skip')
  await clickButton(page, 'Skip')
  await clickButton(page, 'Resume')
  await captureState(page, 'player-work')
  await clickButton(page, 'Pause')
  await clickButton(page, 'Skip')
  await clickButton(page, 'Resume')
  await expect(page.getByText('Rest · Get ready for')).toBeVisible()
  await captureState(page, 'player-rest')
  await clickButton(page, 'Exit')
  await captureState(page, 'player-exit')
  await page.reload()
  await expect(getButton(page, 'End')).toBeVisible()
  await captureState(page, 'resume-prompt')
  await clickButton(page, 'End')
  await captureState(page, 'summary-ended')
})

test('Player at a side switch', async ({ page }) => {
  await openTab(page, 'Exercises')
  await page.getByRole('searchbox').fill('side plank')
  await clickButton(page, 'Side Plank')
  await clickButton(page, 'Try it')
  await expect(page.getByText('Switch sides')).toBeVisible({ timeout: 60_000 })
  await clickButton(page, 'Pause')
  await captureState(page, 'player-switch-sides')
})

test('Summary', async ({ page }) => {
  await generateWorkout(page, SHORT_WORKOUT)
  await clickButton(page, 'Start')
  await expect(page.getByText('Workout complete')).toBeVisible({ timeout: 45_000 })
  await captureState(page, 'summary')
})
