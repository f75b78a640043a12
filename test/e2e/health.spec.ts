import { expect, test } from '@playwright/test'

import { clickButton, openApp, openTab } from '@/test/e2e/support/app'
import { openHistory } from '@/test/e2e/support/files'
import {
  completeShortWorkout,
  expectOneHealthEntry,
  setHealthPermission,
  setHealthWrites,
} from '@/test/e2e/support/health'

test.beforeEach(({ page }) => openApp(page))

test('with the health permission denied, the summary of a completed workout says to enable it', async ({ page }) => {
  await setHealthPermission(page, 'Denied')
  await completeShortWorkout(page)
  await expect(page.getByText('Not saved — enable in Settings')).toBeVisible()
})

test('a completed workout is saved to health', async ({ page }) => {
  await completeShortWorkout(page)
  await expect(page.getByText('Saved to health')).toBeVisible()
  await expectOneHealthEntry(page)
})

test('a workout survives a hung health store and a restart, and is saved from History', async ({ page }) => {
  await setHealthWrites(page, 'Time out')
  await completeShortWorkout(page)
  await expect(page.getByText('Couldn’t save to health')).toBeVisible()

  await openApp(page)
  await setHealthWrites(page, 'Writes succeed')
  await openTab(page, 'Saved')
  await openHistory(page)
  await clickButton(page, /, 20 seconds$/)
  await clickButton(page, 'Save to health')
  await expect(page.getByText('Saved to health')).toBeVisible()
  await expectOneHealthEntry(page)
})

test('the simulator keeps its choices across a reload', async ({ page }) => {
  await setHealthPermission(page, 'Denied')
  await openApp(page)
  await clickButton(page, 'Settings')
  await expect(page.getByText('Permission denied')).toBeVisible()
})
