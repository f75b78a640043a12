import { test } from '@playwright/test'

import { clickButton, openApp, openTab } from '@/test/e2e/support/app'
import { captureState } from '@/test/states/capture-state'

test('Stretch', async ({ page }) => {
  await openApp(page)
  await openTab(page, 'Stretch')
  await captureState(page, 'stretch')
  await clickButton(page, 'Quick Cool-down')
  await captureState(page, 'stretch-category')
  await clickButton(page, 'After Cardio')
  await captureState(page, 'stretch-session')
  await clickButton(page, 'Start')
  await clickButton(page, 'Skip')
  await clickButton(page, 'Skip')
  await captureState(page, 'player-stretch')
})
