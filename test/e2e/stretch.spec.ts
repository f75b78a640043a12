import { expect, test } from '@playwright/test'

import { clickButton, openApp, openTab } from '@/test/e2e/support/app'

test('a stretch session plays a move, a position change and then a hold', async ({ page }) => {
  await page.clock.install()
  await openApp(page)
  await openTab(page, 'Stretch')
  await clickButton(page, 'Quick Cool-down')
  await clickButton(page, 'Floor Cool-down')
  await clickButton(page, 'Start')

  await clickButton(page, 'Skip')
  await expect(page.getByText('Move', { exact: true })).toBeVisible()
  const remainingSec = Number(await page.getByRole('timer').textContent())
  await page.clock.fastForward(remainingSec * 1000)
  await expect(page.getByText('Change position', { exact: true })).toBeVisible()
  await expect(page.getByText('Hold', { exact: true })).toBeVisible()
})
