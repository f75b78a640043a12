import { expect, test } from '@playwright/test'

import { clickButton, getButton, openApp } from '@/test/e2e/support/app'
import { generateWorkout } from '@/test/e2e/support/generate'
import { openExercise, setServerFault, setVideoMode } from '@/test/e2e/support/video'
import { captureState } from '@/test/states/capture-state'

test.beforeEach(({ page }) => openApp(page))

test('the Player with video off', async ({ page }) => {
  await setVideoMode(page, 'Off')
  await openExercise(page, 'Squat')
  await clickButton(page, 'Try it')
  await clickButton(page, 'Pause')
  await captureState(page, 'player-video-off')
})

test('the Player without a connection', async ({ page }) => {
  await setServerFault(page, 'Hang')
  await openExercise(page, 'Push-Up')
  await clickButton(page, 'Try it')
  await clickButton(page, 'Pause')
  await expect(page.getByRole('status').filter({ hasText: 'Video unavailable offline' })).toBeVisible()
  await captureState(page, 'player-video-unavailable')
})

test('the download of one clip', async ({ page }) => {
  await setVideoMode(page, 'Downloaded only')
  await setServerFault(page, 'Login page')
  await openExercise(page, 'Squat')
  await captureState(page, 'detail-video-not-downloaded')
  await clickButton(page, 'Download video')
  await getButton(page, 'Retry').scrollIntoViewIfNeeded()
  await captureState(page, 'detail-download-failed')
  await setServerFault(page, 'Normal')
  await clickButton(page, 'Retry')
  await getButton(page, 'Delete download').scrollIntoViewIfNeeded()
  await captureState(page, 'detail-download-ready')
})

test('the download of a routine', async ({ page }) => {
  await setServerFault(page, 'Throttle')
  await generateWorkout(page, { choices: ['Repeating Blocks'], sliders: { Rounds: 1 } })
  await clickButton(page, 'Download for offline')
  await expect(page.getByText('3 of 4')).toBeVisible()
  await captureState(page, 'preview-downloading')
})
