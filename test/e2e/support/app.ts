import { expect, type Locator, type Page } from '@playwright/test'

export async function openApp(page: Page): Promise<void> {
  await page.goto('/')
  await expect(page.getByText('New workout')).toBeVisible({ timeout: 60_000 })
}

export function getButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', { name, exact: true })
}

export function clickButton(page: Page, name: string | RegExp): Promise<void> {
  return getButton(page, name).click()
}

export function openTab(page: Page, name: string): Promise<void> {
  return page.getByRole('tab', { name, exact: true }).click()
}
