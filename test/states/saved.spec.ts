import { expect, test } from '@playwright/test'
import { range } from 'es-toolkit'

import { builtInExercises } from '@/mobile/catalog'
import type { GeneratorSettings } from '@/mobile/domain/generator-settings'
import { clickButton, getButton, openApp, openTab } from '@/test/e2e/support/app'
import { openHistory, pickFile, restoreBackup, swipeRoutine } from '@/test/e2e/support/files'
import { captureState } from '@/test/states/capture-state'
import { createSteps } from '@/test/support/factories'
import { createBackupText, createPastSession, createSavedRoutine } from '@/test/support/files'
import { generateOrThrow } from '@/test/support/generator'

const LONG_NAME = 'Wednesday hotel-room workout before the long conference days'
const NOW = new Date('2027-01-14T19:00')

function generateSteps(settings: Partial<GeneratorSettings>) {
  return generateOrThrow(settings, { exercises: builtInExercises }).steps
}

const routines = [
  createSavedRoutine('Old stair drill', { steps: createSteps(['deleted', 40]), createdAt: '2026-11-20T12:00Z' }),
  createSavedRoutine('朝の運動', { steps: generateSteps({ totalMinutes: 7 }), createdAt: '2026-12-12T12:00Z' }),
  createSavedRoutine(LONG_NAME, { steps: generateSteps({ totalMinutes: 45, warmup: true, cooldown: true }) }),
  createSavedRoutine('Leg pyramid', {
    steps: generateSteps({ timerStyle: 'pyramid', totalMinutes: 20 }),
    createdAt: '2027-01-09T12:00Z',
  }),
]

const steps = generateSteps({ totalMinutes: 15 })
const sessions = [
  createPastSession('2027-01-14T18:05', { steps, activeSec: 880, completedSteps: 15, avgHr: 132, kcal: 118 }),
  createPastSession('2027-01-14T07:10', { title: 'Desk Break', mode: 'stretch', activeSec: 270, completedSteps: 7 }),
  createPastSession('2027-01-13T07:30', {
    title: LONG_NAME,
    steps: createSteps(['squat', 40], [null, 20], ['deleted', 40], [null, 20], ['push-up', 40]),
    activeSec: 75,
    skippedSteps: 1,
    isFinished: false,
  }),
  ...range(3, 100)
    .filter(daysAgo => daysAgo % 7 === 3 || daysAgo % 3 === 0)
    .map(daysAgo =>
      createPastSession(new Date(2027, 0, 14 - daysAgo, 7), {
        activeSec: 400 + (daysAgo % 5) * 300,
        completedSteps: 12,
      }),
    ),
]

test.beforeEach(async ({ page }) => {
  await page.clock.install({ time: NOW })
  await openApp(page)
})

test('Saved and History when empty', async ({ page }) => {
  await openTab(page, 'Saved')
  await expect(page.getByText('No saved routines yet')).toBeVisible()
  await captureState(page, 'saved-empty')
  await openHistory(page)
  await expect(page.getByText('No workouts yet')).toBeVisible()
  await captureState(page, 'history-empty')
})

test('saved routines and their actions', async ({ page }) => {
  await restoreBackup(page, { routines })
  await captureState(page, 'saved')
  await swipeRoutine(page, 'Leg pyramid')
  await expect(getButton(page, 'Rename')).toBeVisible()
  await captureState(page, 'saved-swipe')
  await clickButton(page, 'Rename')
  await captureState(page, 'saved-rename')
  await clickButton(page, 'Cancel')
  await clickButton(page, `Options for ${LONG_NAME}`)
  await captureState(page, 'saved-menu')
  await clickButton(page, 'Delete')
  await captureState(page, 'saved-delete')
})

test('import results', async ({ page }) => {
  await openTab(page, 'Saved')
  await pickFile(page, 'Import', { text: ' '.repeat(3_000_000) })
  await expect(page.getByText('File not recognized')).toBeVisible()
  await captureState(page, 'import-rejected')
  await clickButton(page, 'OK')
  await pickFile(page, 'Import', { text: createBackupText({ routines, sessions }) })
  await expect(page.getByText('Backup restored')).toBeVisible()
  await captureState(page, 'backup-restored')
})

test('the backup section while it restores', async ({ page }) => {
  await clickButton(page, 'Settings')
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), clickButton(page, 'Restore')])
  // The picker is never answered. Its input is the browser's, not part of the screen.
  await chooser.element().evaluate(input => input.parentNode?.removeChild(input))
  await page.getByText('Restoring…').scrollIntoViewIfNeeded()
  await captureState(page, 'backup-restoring')
})

test('history and a past workout', async ({ page }) => {
  await restoreBackup(page, { sessions })
  await openHistory(page)
  await expect(page.getByText('This week')).toBeVisible()
  await captureState(page, 'history')
  await clickButton(page, /^Core \+ Legs, Today/)
  await expect(getButton(page, 'Do it again')).toBeVisible()
  await captureState(page, 'history-session')
  await clickButton(page, 'Back')
  await getButton(page, new RegExp(`^${LONG_NAME}`)).scrollIntoViewIfNeeded()
  await captureState(page, 'history-scrolled')
  await clickButton(page, new RegExp(`^${LONG_NAME}`))
  await expect(page.getByText('Removed exercise')).toBeVisible()
  await captureState(page, 'history-session-ended-early')
  await clickButton(page, 'Save as routine')
  await captureState(page, 'history-save-dialog')
  await clickButton(page, 'Cancel')
  await clickButton(page, 'Delete workout')
  await captureState(page, 'history-delete')
})
