import { expect, type Page, test } from '@playwright/test'

import { clickButton, getButton, openApp } from '@/test/e2e/support/app'
import { generateWorkout, SHORT_WORKOUT } from '@/test/e2e/support/generate'
import { withSimulator } from '@/test/e2e/support/simulator'
import { expectVideoToAdvance, openExercise, recordRequests, setServerFault } from '@/test/e2e/support/video'

/** The files of the browser's stand-in for the video directory. */
function listStoredFiles(page: Page): Promise<string[]> {
  return page.evaluate(async () => {
    const requests = await (await caches.open('videos')).keys()
    return requests.map(request => new URL(request.url).pathname.slice(1))
  })
}

test.beforeEach(({ page }) => openApp(page))

test('a downloaded video plays offline in its detail, after a restart', async ({ page, context }) => {
  await openExercise(page, 'Squat')
  await clickButton(page, 'Download video')
  await expect(page.getByText('Available offline')).toBeVisible()

  await openApp(page)
  await context.setOffline(true)
  await openExercise(page, 'Squat')
  await expectVideoToAdvance(page)
})

test('Download for offline fetches only the clips of the routine', async ({ page }) => {
  await generateWorkout(page, { ...SHORT_WORKOUT, sliders: { ...SHORT_WORKOUT.sliders, Rounds: 3 } })
  const urls = recordRequests(page)
  await clickButton(page, 'Download for offline')
  await expect(page.getByText('Available offline')).toBeVisible()

  expect(urls.filter(url => url.endsWith('.mp4'))).toHaveLength(2)
})

test('a slow download shows progress until it completes', async ({ page }) => {
  await setServerFault(page, 'Throttle')
  await openExercise(page, 'Squat')
  await clickButton(page, 'Download video')

  await expect(page.getByRole('progressbar', { name: 'Download progress' })).toHaveAttribute(
    'aria-valuenow',
    /^[1-9]\d$/,
  )
  await expect(page.getByText('Available offline')).toBeVisible()
})

for (const [fault, expectedMessage] of [
  ['404', 'Not available right now'],
  ['Drop connection', 'Check your connection'],
  ['Hang', 'Check your connection'],
  ['Login page', 'This Wi-Fi may need you to sign in'],
]) {
  test(`the server fault "${fault}" fails a download and leaves no file`, async ({ page }) => {
    await setServerFault(page, fault)
    await openExercise(page, 'Squat')
    await clickButton(page, 'Download video')

    await expect(page.getByText(expectedMessage)).toBeVisible({ timeout: 30_000 })
    expect(await listStoredFiles(page)).toEqual([])
  })
}

test('low storage shows an error', async ({ page }) => {
  await withSimulator(page, panel => panel.getByRole('switch', { name: 'Low storage' }).click())
  await openExercise(page, 'Squat')
  await clickButton(page, 'Download video')

  await expect(page.getByText('Not enough storage')).toBeVisible()
})

test('a download that an app kill interrupted can be retried', async ({ page }) => {
  await setServerFault(page, 'Hang')
  await openExercise(page, 'Squat')
  await clickButton(page, 'Download video')
  await expect(getButton(page, 'Cancel download')).toBeVisible()

  await openApp(page)
  await openExercise(page, 'Squat')
  await clickButton(page, 'Retry')
  await expect(page.getByText('Available offline')).toBeVisible()
})

test('Download all stores every clip', async ({ page }) => {
  await clickButton(page, 'Settings')
  const videoCount = Number.parseInt(
    (await getButton(page, 'Download all')
      .getByText(/videos/)
      .textContent())!,
  )
  await clickButton(page, 'Download all')

  await expect(page.getByText('Available offline')).toBeVisible({ timeout: 90_000 })
  expect(await listStoredFiles(page)).toHaveLength(videoCount)
})
