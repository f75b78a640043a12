import { range } from 'es-toolkit'
import { expect, it } from 'vitest'

import { DEFAULT_APP_SETTINGS } from '@/mobile/domain/app-settings'
import { createSteps } from '@/test/support/factories'
import { createFileApi } from '@/test/support/file-api'
import {
  createBackup,
  createBackupText,
  createCustomExerciseFixture,
  createPastSession,
  createSavedRoutine,
} from '@/test/support/files'
import { failWrites } from '@/test/support/test-api'

const steps = createSteps(['stair', 40], [null, 20], ['deleted', 40])
const backup = createBackup({
  settings: { ...DEFAULT_APP_SETTINGS, sound: false, getReadySec: 10 },
  customExercises: [createCustomExerciseFixture('stair', { name: 'Stair Step-Up' })],
  excludedExerciseIds: ['squat', 'stair'],
  routines: [createSavedRoutine('Stairs', { steps })],
  sessions: [createPastSession('2027-01-04T07:00Z', { steps, avgHr: 131.5, kcal: 88 })],
})
const backupText = createBackupText(backup)

const OTHER_CREATED_AT = '2026-06-01T00:00:00.000Z'
const COLLISIONS = [
  ['nothing', []],
  ['a different exercise with the same name', [createCustomExerciseFixture('other', { name: 'stair step-up' })]],
  ['a different exercise with the same id', [createCustomExerciseFixture('stair', { createdAt: OTHER_CREATED_AT })]],
] as const

it('restores everything on an empty phone, removed steps included', async () => {
  const { importText, readBackup } = await createFileApi()
  await importText(backupText)
  expect(await readBackup()).toEqual(JSON.parse(backupText))
})

it('counts what it added', async () => {
  const { importText } = await createFileApi()
  const counts = { routineCount: 1, customExerciseCount: 1, sessionCount: 1 }
  expect(await importText(backupText)).toEqual({ status: 'restored', counts })
})

it.each(COLLISIONS)('changes nothing the second time on a phone that had %s', async (_description, exercises) => {
  const { importText, readBackup } = await createFileApi()
  await importText(createBackupText({ customExercises: [...exercises] }))
  await importText(backupText)
  const dataAfterFirstRestore = await readBackup()

  const counts = { routineCount: 0, customExerciseCount: 0, sessionCount: 0 }
  expect(await importText(backupText)).toEqual({ status: 'restored', counts })
  expect(await readBackup()).toEqual(dataAfterFirstRestore)
})

it('numbers a custom exercise whose name a different one has', async () => {
  const { importText, readBackup } = await createFileApi()
  await importText(
    createBackupText({ customExercises: [createCustomExerciseFixture('other', { name: 'stair step-up' })] }),
  )
  await importText(backupText)
  expect((await readBackup()).customExercises).toMatchObject([{ name: 'stair step-up' }, { name: 'Stair Step-Up (2)' }])
})

it('points every reference at the new id of an exercise whose id a different one has', async () => {
  const { importText, readBackup } = await createFileApi()
  await importText(
    createBackupText({ customExercises: [createCustomExerciseFixture('stair', { createdAt: OTHER_CREATED_AT })] }),
  )
  await importText(backupText)

  const { routines, sessions, excludedExerciseIds, customExercises } = await readBackup()
  const { id } = customExercises[1]
  expect(id).not.toBe('stair')
  expect([routines[0].steps[0].exerciseId, sessions[0].steps[0].exerciseId, excludedExerciseIds[1]]).toEqual([
    id,
    id,
    id,
  ])
})

it('keeps the routines and edits of the phone', async () => {
  const { api, importText, readBackup } = await createFileApi()
  await api.routines.save({ ...createSavedRoutine('Stairs'), name: 'Renamed' })
  await api.routines.save({ ...createSavedRoutine('Local'), name: 'Local' })
  await importText(backupText)
  expect((await readBackup()).routines).toMatchObject([{ name: 'Renamed' }, { name: 'Local' }])
})

it('keeps a setting that was changed on the phone and restores the others', async () => {
  const { api, importText } = await createFileApi()
  await api.settings.set({ ...DEFAULT_APP_SETTINGS, getReadySec: 15 })
  await importText(backupText)
  expect(await api.settings.get()).toEqual({ ...DEFAULT_APP_SETTINGS, sound: false, getReadySec: 15 })
})

it('drops the exclusion of an unknown exercise', async () => {
  const { api, importText } = await createFileApi()
  await importText(createBackupText({ excludedExerciseIds: ['unknown', 'squat'] }))
  expect(await api.exercises.listExcludedIds()).toEqual(['squat'])
})

it('lets the phone save a session that was still delegated to the watch', async () => {
  const { api, importText } = await createFileApi()
  const session = createPastSession('2027-01-04T07:00Z', { healthWriter: 'watch' })
  await importText(createBackupText({ sessions: [session] }))
  expect(await api.health.saveSession({ sessionId: session.id })).toEqual({ isSaved: true })
})

it('stores timestamps in UTC', async () => {
  const { importText, readBackup } = await createFileApi()
  await importText(createBackupText({ sessions: [{ ...backup.sessions[0], startedAt: '2027-01-04T09:00+02:00' }] }))
  expect((await readBackup()).sessions[0].startedAt).toBe('2027-01-04T07:00:00.000Z')
})

it('changes nothing when a write fails', async () => {
  const { ports, importText, readBackup } = await createFileApi()
  failWrites(ports, 'sessions')
  await expect(importText(backupText)).rejects.toThrow()
  expect(await readBackup()).toEqual(JSON.parse(createBackupText()))
})

it.each([
  ['newer_version', backupText.replace('"version":1', '"version":2')],
  ['damaged', backupText.slice(0, -20)],
  ['out_of_range', backupText.replace('"activeSec":600', '"activeSec":-1')],
])('rejects a backup with the reason %s', async (reason, text) => {
  const { importText } = await createFileApi()
  expect(await importText(text)).toEqual({ status: 'rejected', reason })
})

it('restores 1,000 routines, 500 custom exercises and 5,000 sessions', async () => {
  const longSteps = createSteps(...range(29).map((index): [string | null, number] => [index % 2 ? null : 'squat', 40]))
  const text = createBackupText({
    routines: range(1000).map(index => createSavedRoutine(`Routine ${index}`, { steps: longSteps })),
    customExercises: range(500).map(index => createCustomExerciseFixture(`Exercise ${index}`)),
    sessions: range(5000).map(index => createPastSession(new Date(2015, 0, index), { steps: longSteps })),
  })
  const { importText } = await createFileApi()
  const counts = { routineCount: 1000, customExerciseCount: 500, sessionCount: 5000 }
  expect(await importText(text)).toEqual({ status: 'restored', counts })
})
