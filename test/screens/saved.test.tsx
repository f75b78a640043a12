import { describe, expect, test } from '@jest/globals'
import { fireEvent, screen } from '@testing-library/react-native'

import type { Backup } from '@/mobile/domain/backup/backup-file'
import { createSteps } from '@/test/support/factories'
import { createFileApi } from '@/test/support/file-api'
import { createBackupText, createPastSession, createRoutineFileText, createSavedRoutine } from '@/test/support/files'
import { openTab, pressButton, pressControl, renderApp } from '@/test/support/render-app'
import { failWrites } from '@/test/support/test-api'

async function openSavedTab(backup: Partial<Backup> = {}) {
  const fileApi = await createFileApi()
  await fileApi.importText(createBackupText(backup))
  await renderApp(fileApi.ports)
  await openTab('Saved')
  return fileApi
}

describe('saved routines', () => {
  async function chooseAction(label: string) {
    const fileApi = await openSavedTab({ routines: [createSavedRoutine('Legs')] })
    await pressButton('Options for Legs')
    await pressButton(label)
    return fileApi
  }

  test('the length of a routine leaves out its removed steps', async () => {
    const steps = createSteps(['deleted', 600], [null, 60], ['squat', 120])
    await openSavedTab({ routines: [createSavedRoutine('Legs', { steps })] })
    expect(await screen.findByHintText(/^2 minutes, .* 1 exercise$/)).toBeOnTheScreen()
  })

  test('a routine opens in Preview', async () => {
    await openSavedTab({ routines: [createSavedRoutine('Legs')] })
    await pressButton('Legs')
    expect(await screen.findByRole('button', { name: /^Step 1, Squat/ })).toBeOnTheScreen()
  })

  test('the list shows a new name', async () => {
    await chooseAction('Rename')
    fireEvent.changeText(screen.getByLabelText('Name'), 'Leg day')
    await pressButton('Save')
    expect(await screen.findByRole('button', { name: 'Leg day' })).toBeOnTheScreen()
  })

  test('a failed rename shows an error and keeps the typed name', async () => {
    const { ports } = await chooseAction('Rename')
    failWrites(ports, 'routines')
    fireEvent.changeText(screen.getByLabelText('Name'), 'Leg day')
    await pressButton('Save')
    expect(await screen.findByText(/could not be saved/)).toBeOnTheScreen()
    expect(screen.getByDisplayValue('Leg day')).toBeOnTheScreen()
  })

  test('a routine is kept when its deletion is cancelled', async () => {
    const { readBackup } = await chooseAction('Delete')
    await pressButton('Keep it')
    expect((await readBackup()).routines).toHaveLength(1)
  })

  test('a routine is deleted after the confirmation', async () => {
    await chooseAction('Delete')
    await pressButton('Delete')
    expect(await screen.findByText('No saved routines yet')).toBeOnTheScreen()
  })

  test('an export shares a file named after the routine', async () => {
    const { ports } = await chooseAction('Export')
    expect(ports.fileTransfer.sharedFiles.map(file => file.name)).toEqual(['freshreps-legs.json'])
  })

  test('a routine with nothing to play says why it is not exported', async () => {
    await openSavedTab({ routines: [createSavedRoutine('Legs', { steps: createSteps(['deleted', 40]) })] })
    await pressButton('Options for Legs')
    await pressButton('Export')
    expect(await screen.findByText(/nothing to export/)).toBeOnTheScreen()
  })
})

describe('import', () => {
  test('a rejected file shows its cause', async () => {
    const { ports } = await openSavedTab()
    ports.fileTransfer.queueText('{"format":"routine","version":2}')
    await pressButton('Import')
    expect(await screen.findByText('File not recognized')).toBeOnTheScreen()
    expect(screen.getByText(/made by a newer version/)).toBeOnTheScreen()
  })

  test('a backup picked in Import is restored', async () => {
    const { ports } = await openSavedTab()
    ports.fileTransfer.queueText(createBackupText({ routines: [createSavedRoutine('Legs')] }))
    await pressButton('Import')
    await pressButton('OK')
    expect(await screen.findByRole('button', { name: 'Legs' })).toBeOnTheScreen()
  })

  test('a routine file picked in Restore opens', async () => {
    const ports = await renderApp()
    ports.fileTransfer.queueText(createRoutineFileText(createSavedRoutine('Legs')))
    await pressButton('Settings')
    await pressButton('Restore')
    expect(await screen.findByRole('button', { name: /^Step 1, Squat/ })).toBeOnTheScreen()
  })
})

describe('history', () => {
  const session = createPastSession(new Date(), { completedSteps: 8, skippedSteps: 2, avgHr: 131.6, kcal: 88.2 })

  async function openHistory(backup: Partial<Backup> = {}) {
    const fileApi = await openSavedTab({ sessions: [session], ...backup })
    await pressControl('radio', 'History')
    return fileApi
  }

  async function openSession(backup?: Partial<Backup>) {
    const fileApi = await openHistory(backup)
    await pressButton(/^Core \+ Legs,/)
    await screen.findByRole('button', { name: 'Do it again' })
    return fileApi
  }

  test('a workout shows its counts, heart rate and calories', async () => {
    await openHistory()
    expect(await screen.findByText('8 completed · 2 skipped')).toBeOnTheScreen()
    expect(screen.getByText(/132 bpm · 88 kcal$/)).toBeOnTheScreen()
  })

  test('opening a restored workout does not write it to the health store', async () => {
    const { ports } = await openHistory()
    ports.health.status = 'granted'
    await pressButton(/^Core \+ Legs,/)
    await screen.findByRole('button', { name: 'Do it again' })
    expect(ports.health.writeCount).toBe(0)
  })

  test('"Do it again" plays the steps of the workout, not those of its edited routine', async () => {
    const steps = createSteps(['push-up', 30])
    await openSession({ routines: [createSavedRoutine('Edited', { id: session.routineId, steps })] })
    await pressButton('Do it again')
    await screen.findByRole('timer')
    expect(screen.getByText('Squat')).toBeOnTheScreen()
  })

  test('saving a workout adds a routine and keeps the one that was played', async () => {
    const playedRoutine = createSavedRoutine('Played', { id: session.routineId })
    const { readBackup } = await openSession({ routines: [playedRoutine] })
    await pressButton('Save as routine')
    await pressButton('Save')
    await screen.findByText('Routine saved')
    expect((await readBackup()).routines).toEqual(
      expect.arrayContaining([playedRoutine, expect.objectContaining({ name: 'Core + Legs', steps: session.steps })]),
    )
  })

  test('a deleted workout leaves the history', async () => {
    await openSession()
    await pressButton('Delete workout')
    await pressButton('Delete')
    expect(await screen.findByText('No workouts yet')).toBeOnTheScreen()
  })
})
