import { expect, type Page } from '@playwright/test'

import { clickButton } from '@/test/e2e/support/app'

export function openStep(page: Page, stepNumber: number): Promise<void> {
  return clickButton(page, new RegExp(`^Step ${stepNumber},`))
}

export async function setCustomTime(page: Page, stepNumber: number, seconds: number): Promise<void> {
  await openStep(page, stepNumber)
  await clickButton(page, 'Set a custom time')
  await page.getByRole('textbox', { name: 'Seconds' }).fill(String(seconds))
  await clickButton(page, 'Set time')
}

export async function saveRoutine(page: Page, name: string): Promise<void> {
  await clickButton(page, 'Save')
  await page.getByRole('textbox', { name: 'Name' }).fill(name)
  await page.getByRole('dialog').getByRole('button', { name: 'Save' }).click()
  await expect(page.getByRole('dialog')).toBeHidden()
}

/** Reads every step of the routine. The list is virtualized, so the window is made tall enough to show them all. */
export async function readSteps(page: Page): Promise<{ name: string; duration: string }[]> {
  const viewport = page.viewportSize()!
  const countLabel = await page.getByRole('group', { name: /^Exercises \d+$/ }).getAttribute('aria-label')
  const stepCount = Number(countLabel!.split(' ')[1])
  await page.setViewportSize({ ...viewport, height: 600 + stepCount * 140 })
  const rows = page.getByRole('button', { name: /^Step \d+,/ })
  await expect(rows).toHaveCount(stepCount)
  const labels = await rows.evaluateAll(elements => elements.map(element => element.ariaLabel!))
  await page.setViewportSize(viewport)
  return labels
    .sort((first, second) => first.localeCompare(second, 'en', { numeric: true }))
    .map(label => ({ name: label.split(', ').slice(1, -1).join(', '), duration: label.split(', ').at(-1)! }))
}
