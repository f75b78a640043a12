import { expect, test } from '@playwright/test'
import { range } from 'es-toolkit'

import { builtInExercises } from '@/mobile/catalog'
import { clickButton, getButton, openApp, openTab } from '@/test/e2e/support/app'
import { downloadFile, openHistory, pickFile, restoreBackup, swipeRoutine } from '@/test/e2e/support/files'
import { generateWorkout } from '@/test/e2e/support/generate'
import { saveRoutine, setCustomTime } from '@/test/e2e/support/preview'
import { createPastSession, createSavedRoutine } from '@/test/support/files'

test.beforeEach(({ page }) => openApp(page))

test('a fresh install has no saved routines and lists the built-in exercises', async ({ page }) => {
  await openTab(page, 'Saved')
  await expect(page.getByText('No saved routines yet')).toBeVisible()
  await openTab(page, 'Exercises')
  const firstName = builtInExercises.map(exercise => exercise.name.toLowerCase()).sort()[0]
  await expect(page.getByRole('button', { name: firstName }).first()).toBeVisible()
})

test('a custom time plays after an export and an import on a clean install', async ({ page, browser }) => {
  await generateWorkout(page)
  await setCustomTime(page, 2, 90)
  await saveRoutine(page, 'Hotel room')
  await clickButton(page, 'Back')
  await openTab(page, 'Saved')
  await clickButton(page, 'Options for Hotel room')
  const path = await downloadFile(page, 'Export')

  const cleanPage = await browser.newPage()
  await cleanPage.clock.install()
  await openApp(cleanPage)
  await openTab(cleanPage, 'Saved')
  await pickFile(cleanPage, 'Import', path)
  await clickButton(cleanPage, 'Start')
  await expect(cleanPage.getByRole('timer')).toBeVisible()
  // Ten seconds on, the get-ready countdown is over and step 1 is playing.
  await cleanPage.clock.pauseAt((await cleanPage.evaluate(() => Date.now())) + 10_000)
  await clickButton(cleanPage, 'Skip')

  const timer = cleanPage.getByRole('timer')
  await expect(cleanPage.getByRole('group', { name: /^Step 2 of/ })).toBeVisible()
  await expect(timer).toHaveAccessibleName('1 minute 30 seconds left')
  await cleanPage.clock.fastForward(89_000)
  await expect(timer).toHaveAccessibleName('1 second left')
  await cleanPage.clock.fastForward(1000)
  await expect(timer).toHaveAccessibleName('20 seconds left')
  await cleanPage.close()
})

test('a backup moves routines and history to a clean install', async ({ page, browser }) => {
  await restoreBackup(page, { routines: [createSavedRoutine('Legs')], sessions: [createPastSession(new Date())] })
  await openTab(page, 'Generate')
  await clickButton(page, 'Settings')
  const path = await downloadFile(page, 'Back up everything')

  const cleanPage = await browser.newPage()
  await openApp(cleanPage)
  await clickButton(cleanPage, 'Settings')
  await pickFile(cleanPage, 'Restore', path)
  await expect(cleanPage.getByText('Added 1 routine, 0 custom exercises and 1 past workout.')).toBeVisible()
  await cleanPage.close()
})

test('a swipe reveals the actions of a routine without opening it', async ({ page }) => {
  await restoreBackup(page, { routines: [createSavedRoutine('Legs')] })
  await swipeRoutine(page, 'Legs')
  await clickButton(page, 'Delete')
  await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click()
  await expect(page.getByText('No saved routines yet')).toBeVisible()
})

test('scrolling loads every page of routines', async ({ page }) => {
  await restoreBackup(page, { routines: range(70).map(index => createSavedRoutine(`Routine ${index}`)) })
  await getButton(page, 'Routine 69').hover()
  await expect(async () => {
    await page.mouse.wheel(0, 3000)
    await expect(getButton(page, 'Routine 0')).toBeVisible({ timeout: 500 })
  }).toPass()
})

test('history starts a new day and week at midnight while it is open', async ({ page }) => {
  await page.clock.install({ time: new Date('2027-01-10T23:00') })
  await openApp(page)
  await restoreBackup(page, { sessions: [createPastSession('2027-01-10T07:00')] })
  await openHistory(page)
  await expect(page.getByRole('group', { name: 'Minutes 10' })).toBeVisible()

  await page.clock.fastForward('01:00:00')
  await expect(page.getByRole('heading', { name: 'Yesterday' })).toBeVisible()
  await expect(page.getByRole('group', { name: 'Minutes 0' })).toBeVisible()
})
