import { expect, type Page } from '@playwright/test'

import { clickButton, getButton, openTab } from '@/test/e2e/support/app'

export function searchLibrary(page: Page, query: string): Promise<void> {
  return page.getByRole('searchbox', { name: 'Search exercises' }).fill(query)
}

/** Opens the sheet of an unset filter, selects `optionLabel` and closes the sheet. */
export async function setFilter(page: Page, filterLabel: string, optionLabel: string): Promise<void> {
  await clickButton(page, filterLabel)
  await page.getByRole('dialog').getByRole('checkbox', { name: optionLabel, exact: true }).click()
  await clickButton(page, 'Close')
}

/** From any tab to the list of My Exercises. */
export async function addCustomExercise(page: Page, name: string, focusArea = 'Legs'): Promise<void> {
  await openTab(page, 'My Exercises')
  await clickButton(page, 'Add exercise')
  await page.getByRole('textbox', { name: 'Name' }).fill(name)
  await page.getByRole('checkbox', { name: focusArea, exact: true }).click()
  await clickButton(page, 'Save')
  await expect(getButton(page, name)).toBeVisible()
}
