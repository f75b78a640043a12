import { expect, test } from '@playwright/test'

import { clickButton, getButton, openApp } from '@/test/e2e/support/app'
import { generateWorkout, SHORT_WORKOUT } from '@/test/e2e/support/generate'
import { recordTones } from '@/test/e2e/support/tones'

/** Stops the page's clock, so that only `page.clock.runFor` moves it. */
async function freezeClock(page) {
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 5000)
}

async function startFrozenWorkout(page, options) {
  await page.clock.install()
  await openApp(page)
  await generateWorkout(page, options)
  await clickButton(page, 'Start')
  await clickButton(page, 'Pause')
  await clickButton(page, 'Previous')
  await freezeClock(page)
}

test('a tone plays at 3 seconds remaining and a different tone at the transition', async ({ page }) => {
  const tones = await recordTones(page)
  await startFrozenWorkout(page, { ...SHORT_WORKOUT, sliders: { ...SHORT_WORKOUT.sliders, Rest: 10 } })
  await clickButton(page, 'Resume')
  await page.clock.runFor(5000)
  await expect(page.getByRole('timer')).toHaveText('10')

  await page.clock.runFor(6999)
  await expect(page.getByRole('timer')).toHaveText('4')
  const earlierToneCount = tones.length
  const getNewTones = () => tones.slice(earlierToneCount).map(tone => tone.name)
  await page.clock.runFor(1)
  await expect(page.getByRole('timer')).toHaveText('3')
  await expect.poll(getNewTones).toEqual(['countdown'])
  await page.clock.runFor(3000)
  await expect.poll(getNewTones).toEqual(['countdown', 'rest'])
})

test('the countdown continues from the same value after a 20-second pause', async ({ page }) => {
  await startFrozenWorkout(page)
  await clickButton(page, 'Resume')
  await page.clock.runFor(12_000)
  await expect(page.getByRole('timer')).toHaveText('33')

  await clickButton(page, 'Pause')
  await page.clock.runFor(20_000)
  await clickButton(page, 'Resume')
  await expect(page.getByRole('timer')).toHaveText('33')
  await page.clock.runFor(1000)
  await expect(page.getByRole('timer')).toHaveText('32')
})

test('a workout plays through to its summary', async ({ page }) => {
  await openApp(page)
  await generateWorkout(page, SHORT_WORKOUT)
  await clickButton(page, 'Start')
  await expect(page.getByText('Workout complete')).toBeVisible({ timeout: 60_000 })
  await expect(page.getByRole('group', { name: 'Time 0:20' })).toBeVisible()
  await expect(page.getByRole('group', { name: 'Completed 2' })).toBeVisible()
})

test('a reload in mid-workout resumes at the same step', async ({ page }) => {
  await openApp(page)
  await generateWorkout(page)
  await clickButton(page, 'Start')
  await expect(page.getByRole('timer')).toHaveText(/^\d\d$/)
  await clickButton(page, 'Skip')
  await clickButton(page, 'Skip')
  await expect(page.getByRole('timer')).toHaveText(/^3[0-8]$/)
  const exerciseName = await page.getByRole('heading').textContent()

  await page.reload()
  await getButton(page, 'Resume').click({ timeout: 60_000 })

  await expect(page.getByRole('group', { name: /^Step 3 of 15/ })).toBeVisible()
  await expect(page.getByRole('heading')).toHaveText(exerciseName)
})
