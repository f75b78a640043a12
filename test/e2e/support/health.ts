import { expect, type Page } from '@playwright/test'

import { clickButton, getButton } from '@/test/e2e/support/app'
import { generateWorkout, SHORT_WORKOUT } from '@/test/e2e/support/generate'
import { selectSimulatorOption, withSimulator } from '@/test/e2e/support/simulator'

export function setHealthPermission(page: Page, label: 'Not asked' | 'Granted' | 'Denied' | 'No store'): Promise<void> {
  return selectSimulatorOption(page, 'Health permission', label)
}

export function setHealthWrites(page: Page, label: 'Writes succeed' | 'Fail' | 'Time out'): Promise<void> {
  return selectSimulatorOption(page, 'Health writes', label)
}

export function expectOneHealthEntry(page: Page): Promise<void> {
  return withSimulator(page, panel => expect(panel.getByText(/^1 workout written by the phone/)).toBeVisible())
}

/** From the Generate tab to the summary, playing both steps of the shortest workout. */
export async function completeShortWorkout(page: Page): Promise<void> {
  await generateWorkout(page, SHORT_WORKOUT)
  await clickButton(page, 'Start')
  await expect(getButton(page, 'Done')).toBeVisible({ timeout: 60_000 })
}
