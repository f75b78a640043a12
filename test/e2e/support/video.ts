import { expect, type Locator, type Page } from '@playwright/test'

import { clickButton, openTab } from '@/test/e2e/support/app'
import { searchLibrary } from '@/test/e2e/support/exercises'
import { selectSimulatorOption } from '@/test/e2e/support/simulator'

/** From any tab to the detail of an exercise. */
export async function openExercise(page: Page, name: string): Promise<void> {
  await openTab(page, 'Exercises')
  await searchLibrary(page, name)
  await clickButton(page, name)
}

/** From the Generate tab, and back to it. */
export async function setVideoMode(page: Page, label: 'Stream' | 'Downloaded only' | 'Off'): Promise<void> {
  await clickButton(page, 'Settings')
  await page.getByRole('radio', { name: label, exact: true }).click()
  await clickButton(page, 'Back')
}

export async function setServerFault(page: Page, label: string): Promise<void> {
  const response = page.waitForResponse(/\/fault\//)
  await selectSimulatorOption(page, 'Video server', label)
  await response
}

/** The clip that the user sees. A preloading or loading clip is hidden from the accessibility tree. */
export function getVisibleVideo(page: Page): Locator {
  return page.getByRole('img', { name: /demonstration$/ }).locator('video')
}

export async function expectVideoToAdvance(page: Page): Promise<void> {
  const readCurrentTime = () => getVisibleVideo(page).evaluate((video: HTMLVideoElement) => video.currentTime)
  const startTime = await readCurrentTime()
  await expect.poll(readCurrentTime).not.toBe(startTime)
}

/** Returns a list that receives the URL of every later request. */
export function recordRequests(page: Page): string[] {
  const urls: string[] = []
  page.on('request', request => urls.push(request.url()))
  return urls
}
