import { expect, test } from '@playwright/test'

import { clickButton, openApp } from '@/test/e2e/support/app'
import { generateWorkout } from '@/test/e2e/support/generate'
import { withSimulator } from '@/test/e2e/support/simulator'
import { getHeartRate, getWatchFace, setWatchConnection } from '@/test/e2e/support/watch'
import { captureState } from '@/test/states/capture-state'

test('a workout with the watch', async ({ page }) => {
  await page.clock.install()
  await openApp(page)
  await setWatchConnection(page, 'Unreachable')
  await generateWorkout(page, { chips: ['Core', 'Legs'] })
  await clickButton(page, 'Start')
  await expect(page.getByText('Watch not connected')).toBeVisible()
  await captureState(page, 'player-watch-not-connected')

  await setWatchConnection(page, 'Reachable')
  await expect(getHeartRate(page)).toBeVisible()
  await captureState(page, 'player-watch')
  await withSimulator(page, async panel => {
    await getWatchFace(panel).scrollIntoViewIfNeeded()
    await captureState(page, 'simulator-watch')
  })

  await setWatchConnection(page, 'Unreachable')
  await expect(page.getByText('Watch out of reach')).toBeVisible()
  await captureState(page, 'player-watch-out-of-reach')
  // A workout that is ended early needs a minute to be saved.
  await page.clock.fastForward('01:00')
  await clickButton(page, 'Exit')
  await clickButton(page, 'End workout')
  await expect(page.getByText('Your watch saves this workout')).toBeVisible()
  await captureState(page, 'summary-watch-pending')

  await setWatchConnection(page, 'Reachable')
  await expect(page.getByText('Saved to health')).toBeVisible()
  await captureState(page, 'summary-watch')
})
