import { expect, test } from '@playwright/test'

import { clickButton, openApp } from '@/test/e2e/support/app'
import { generateWorkout, SHORT_WORKOUT } from '@/test/e2e/support/generate'
import {
  expectVideoToAdvance,
  getVisibleVideo,
  openExercise,
  recordRequests,
  setServerFault,
  setVideoMode,
} from '@/test/e2e/support/video'

const UNAVAILABLE_MESSAGE = 'Video unavailable offline'

test('the clip plays, and changes at a transition', async ({ page }) => {
  await openApp(page)
  await generateWorkout(page, SHORT_WORKOUT)
  await clickButton(page, 'Start')
  await expectVideoToAdvance(page)
  const firstUrl = await getVisibleVideo(page).getAttribute('src')

  await expect(page.getByRole('group', { name: /^Step 2 of/ })).toBeVisible({ timeout: 30_000 })
  await expect(getVisibleVideo(page)).not.toHaveAttribute('src', firstUrl!)
  await expectVideoToAdvance(page)
})

test('streaming in airplane mode says that video is unavailable, and the timer runs', async ({ page, context }) => {
  await openApp(page)
  await generateWorkout(page)
  await context.setOffline(true)
  await clickButton(page, 'Start')

  await expect(page.getByText(UNAVAILABLE_MESSAGE)).toBeVisible()
  const countdown = await page.getByRole('timer').innerText()
  await expect(page.getByRole('timer')).not.toHaveText(countdown)
})

test('video is unavailable while the server hangs, and returns on the next step', async ({ page }) => {
  await openApp(page)
  await setServerFault(page, 'Hang')
  await generateWorkout(page)
  await clickButton(page, 'Start')
  await expect(page.getByText(UNAVAILABLE_MESSAGE)).toBeVisible()

  await setServerFault(page, 'Normal')
  await expect(page.getByRole('timer')).toHaveText(/^\d\d$/)
  await clickButton(page, 'Skip')
  await expectVideoToAdvance(page)
})

test('a per-side clip is mirrored for the second side', async ({ page }) => {
  await openApp(page)
  await openExercise(page, 'Side Plank')
  await clickButton(page, 'Try it')
  const demonstration = page.getByRole('img', { name: 'Side Plank demonstration' })
  await expect(demonstration).toHaveCSS('transform', 'none')
  await expect(demonstration).toHaveCSS('transform', 'matrix(-1, 0, 0, 1, 0, 0)', { timeout: 40_000 })
})

test('with video off, a workout and a detail request no video', async ({ page }) => {
  await openApp(page)
  await setVideoMode(page, 'Off')
  const urls = recordRequests(page)
  await openExercise(page, 'Squat')
  await clickButton(page, 'Try it')
  await expect(page.getByRole('timer')).toHaveText(/^\d\d$/)

  expect(urls.filter(url => url.endsWith('.mp4'))).toEqual([])
})

test('the app requests nothing but videos', async ({ page, baseURL }) => {
  const urls = recordRequests(page)
  await openApp(page)
  for (const tab of await page.getByRole('tab').all()) await tab.click()
  await page.getByRole('tab', { name: 'Generate' }).click()
  await clickButton(page, 'Settings')
  await clickButton(page, 'Back')
  await generateWorkout(page, SHORT_WORKOUT)
  await clickButton(page, 'Download for offline')
  await clickButton(page, 'Start')
  await expect(page.getByText('Workout complete')).toBeVisible({ timeout: 45_000 })

  // The page's own origin serves what a phone has in the app bundle.
  const externalUrls = urls.filter(url => url.startsWith('http') && !url.startsWith(`${baseURL}/`))
  expect(externalUrls).not.toEqual([])
  expect(externalUrls.filter(url => !/\/[a-z0-9-]+\.mp4$/.test(url))).toEqual([])
})
