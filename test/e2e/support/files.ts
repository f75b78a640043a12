import { expect, type Page } from '@playwright/test'

import type { Backup } from '@/mobile/domain/backup/backup-file'
import { clickButton, openTab } from '@/test/e2e/support/app'
import { createBackupText } from '@/test/support/files'

/** Clicks `buttonName` and answers the file chooser with the file at a path, or with a file that holds `text`. */
export async function pickFile(page: Page, buttonName: string, file: string | { text: string }): Promise<void> {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), clickButton(page, buttonName)])
  await chooser.setFiles(
    typeof file === 'string' ? file : { name: 'file.txt', mimeType: 'text/plain', buffer: Buffer.from(file.text) },
  )
}

/** Clicks `buttonName` and returns the path of the file that it shares. */
export async function downloadFile(page: Page, buttonName: string): Promise<string> {
  const [download] = await Promise.all([page.waitForEvent('download'), clickButton(page, buttonName)])
  return download.path()
}

/** Fills the app with data by restoring it. Ends on the Saved tab. */
export async function restoreBackup(page: Page, backup: Partial<Backup>): Promise<void> {
  await openTab(page, 'Saved')
  await pickFile(page, 'Import', { text: createBackupText(backup) })
  await expect(page.getByText('Backup restored')).toBeVisible({ timeout: 60_000 })
  await clickButton(page, 'OK')
}

export function openHistory(page: Page): Promise<void> {
  return page.getByRole('radio', { name: 'History' }).click()
}

/** Drags the saved routine called `name` to the left. */
export async function swipeRoutine(page: Page, name: string): Promise<void> {
  const { x, y, width, height } = (await page.getByRole('button', { name, exact: true }).boundingBox())!
  await page.mouse.move(x + width - 60, y + height / 2)
  await page.mouse.down()
  await page.mouse.move(x + 20, y + height / 2, { steps: 10 })
  await page.mouse.up()
}
