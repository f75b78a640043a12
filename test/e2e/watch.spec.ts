import { expect, test } from '@playwright/test'

import { clickButton, getButton, openApp, openTab } from '@/test/e2e/support/app'
import { openHistory } from '@/test/e2e/support/files'
import { generateWorkout, SHORT_WORKOUT } from '@/test/e2e/support/generate'
import { setCustomTime } from '@/test/e2e/support/preview'
import { withSimulator } from '@/test/e2e/support/simulator'
import {
  clickWatchButton,
  expectHealthEntries,
  getHeartRate,
  getWatchFace,
  setWatchConnection,
  waitForHandOver,
} from '@/test/e2e/support/watch'

const WORKOUT_TIMEOUT = { timeout: 60_000 }

test.beforeEach(async ({ page }) => {
  await openApp(page)
  await setWatchConnection(page, 'Reachable')
  await generateWorkout(page, SHORT_WORKOUT)
})

test('a workout started on the watch opens the Player and is saved once, by the watch', async ({ page }) => {
  await clickWatchButton(page, 'Start')
  await expect(getHeartRate(page)).toBeVisible()

  await expect(page.getByText('Saved to health')).toBeVisible(WORKOUT_TIMEOUT)
  await expect(page.getByRole('group', { name: /^Average bpm \d+$/ })).toBeVisible()
  await expectHealthEntries(page, { phone: 0, watch: 1 })
})

test('with an unreachable watch the phone runs alone and saves the workout', async ({ page }) => {
  await setWatchConnection(page, 'Unreachable')
  await clickButton(page, 'Start')
  await expect(page.getByText('Watch not connected')).toBeVisible()

  await expect(page.getByText('Saved to health')).toBeVisible(WORKOUT_TIMEOUT)
  await setWatchConnection(page, 'Reachable')
  await expectHealthEntries(page, { phone: 1, watch: 0 })
})

test('after a mid-workout disconnect the watch’s result reaches the summary and History once', async ({ page }) => {
  await setCustomTime(page, 1, 20)
  await clickButton(page, 'Start')
  await waitForHandOver(page)
  await setWatchConnection(page, 'Unreachable')
  await expect(page.getByText('Watch out of reach')).toBeVisible()
  await expect(page.getByText('Your watch saves this workout')).toBeVisible(WORKOUT_TIMEOUT)

  await setWatchConnection(page, 'Reachable')
  await expect(page.getByText('Saved to health')).toBeVisible()
  await expectHealthEntries(page, { phone: 0, watch: 1 })

  await openApp(page)
  await openTab(page, 'Saved')
  await openHistory(page)
  await expect(page.getByText(/\d+ bpm/)).toHaveCount(1)
})

test('a custom time carries over to the watch', async ({ page }) => {
  await setCustomTime(page, 2, 90)
  await clickButton(page, 'Start')
  await clickButton(page, 'Pause')
  await expect(getButton(page, 'Resume')).toBeVisible()
  while (await page.getByRole('group', { name: /^Step 1 of 2/ }).isVisible()) await clickButton(page, 'Skip')

  await withSimulator(page, panel => expect(getWatchFace(panel).getByTestId('watch-countdown')).toHaveText('90'))
})
