import { expect, type Locator, type Page } from '@playwright/test'

import { selectSimulatorOption, withSimulator } from '@/test/e2e/support/simulator'

export function setWatchConnection(
  page: Page,
  label: 'Absent' | 'Reachable' | 'Unreachable' | 'Silent',
): Promise<void> {
  return selectSimulatorOption(page, 'Watch connection', label)
}

export function getWatchFace(panel: Locator): Locator {
  return panel.getByRole('group', { name: 'Watch face' })
}

export function clickWatchButton(page: Page, name: string): Promise<void> {
  return withSimulator(page, panel => getWatchFace(panel).getByRole('button', { name, exact: true }).click())
}

export function waitForHandOver(page: Page): Promise<void> {
  return withSimulator(page, panel => expect(panel.getByText('Health writer: watch')).toBeVisible())
}

export function getHeartRate(page: Page): Locator {
  return page.getByRole('group', { name: /^Heart rate \d+ bpm$/ })
}

export function expectHealthEntries(page: Page, counts: { phone: number; watch: number }): Promise<void> {
  return withSimulator(page, async panel => {
    await expect(panel.getByText(new RegExp(`^${counts.phone} workouts? written by the phone`))).toBeVisible()
    await expect(panel.getByText(new RegExp(`^${counts.watch} workouts? written by the watch`))).toBeVisible()
  })
}
