import { expect, type Locator, type Page } from '@playwright/test'

function getSimulatorPanel(page: Page): Locator {
  return page.getByRole('dialog', { name: 'Device simulator' })
}

export async function openSimulator(page: Page): Promise<Locator> {
  await page.getByTestId('simulator-handle').click()
  return getSimulatorPanel(page)
}

async function closeSimulator(page: Page): Promise<void> {
  await getSimulatorPanel(page).getByRole('button', { name: 'Close', exact: true }).click()
  await expect(getSimulatorPanel(page)).toBeHidden()
}

/** Opens the panel, runs `action` in it and closes it. */
export async function withSimulator(page: Page, action: (panel: Locator) => Promise<unknown>): Promise<void> {
  await action(await openSimulator(page))
  await closeSimulator(page)
}

/** Selects `optionLabel` in the panel's segmented control labelled `groupLabel`. */
export function selectSimulatorOption(page: Page, groupLabel: string, optionLabel: string): Promise<void> {
  return withSimulator(page, panel =>
    panel.getByRole('radiogroup', { name: groupLabel }).getByRole('radio', { name: optionLabel, exact: true }).click(),
  )
}
