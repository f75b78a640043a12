import { readFileSync } from 'node:fs'
import { join } from 'node:path'

import { sortBy } from 'es-toolkit'
import { describe, expect, it } from 'vitest'

import { activeWorkoutSchema } from '@/mobile/domain/playback/playback-state'
import { routineSchema } from '@/mobile/domain/routine'
import { FAKE_CLIP } from '@/test/support/fake-video-storage'
import { createFileApi } from '@/test/support/file-api'
import { createTestPorts } from '@/test/support/test-ports'

// Version 1 wrote these files from one set of data, and users have files like them. Never regenerate or edit them.

function readFixture(fileName: string) {
  return readFileSync(join(import.meta.dirname, 'fixtures/version-1', fileName))
}

const backupText = readFixture('backup.json').toString()
const { settings, customExercises, excludedExerciseIds, routines, sessions } = JSON.parse(backupText)
const expectedData = { customExercises, excludedExerciseIds, routines, sessions }

describe('the version 1 database', () => {
  async function openFixtureDatabase() {
    const ports = await createTestPorts(readFixture('freshreps.db'))
    ports.videoStorage.files.set('squat.mp4', FAKE_CLIP)
    return createFileApi(ports)
  }

  it('keeps its custom exercises, exclusions, routines and sessions', async () => {
    const { readBackup } = await openFixtureDatabase()
    expect(await readBackup()).toMatchObject(expectedData)
  })

  it('keeps its draft, last settings and variety history', async () => {
    const { api } = await openFixtureDatabase()
    const { draft, lastSettings, recentRoutineExerciseIds } = await api.generator.getState()
    expect(routineSchema.parse(draft).id).toBe('draft')
    expect(lastSettings.totalMinutes).toBe(25)
    expect(recentRoutineExerciseIds).toEqual([['squat', 'push-up']])
  })

  it('keeps its interrupted workout', async () => {
    const { api } = await openFixtureDatabase()
    const { position } = activeWorkoutSchema.parse(await api.playback.getActiveWorkout())
    expect(position).toMatchObject({ stepIndex: 3, stepElapsedMs: 12_000 })
  })

  it('keeps its downloaded video', async () => {
    const { api } = await openFixtureDatabase()
    expect((await api.downloads.getLocalVideo({ exerciseId: 'squat' })).uri).toBe('file:///videos/squat.mp4')
  })

  it('keeps the record of the workout that the watch saves', async () => {
    const { ports } = await openFixtureDatabase()
    expect(ports.sqlite.exec('SELECT id FROM watch_workouts')[0].values).toEqual([['finished-session']])
  })
})

it('reads the version 1 settings value', async () => {
  const { api, ports } = await createFileApi()
  await ports.settingsStorage.setItem('app-settings', readFixture('app-settings.json').toString())
  expect(await api.settings.get()).toMatchObject(settings)
})

it('imports the version 1 routine file', async () => {
  const text = readFixture('routine.json').toString()
  const file = JSON.parse(text)
  const { importText, readBackup } = await createFileApi()
  await importText(text)
  expect(await readBackup()).toMatchObject({
    routines: [{ ...file.routine, id: expect.any(String) }],
    customExercises: sortBy<{ name: string }>(file.customExercises, ['name']),
  })
})

it('restores the version 1 backup', async () => {
  const { importText, readBackup } = await createFileApi()
  await importText(backupText)
  expect(await readBackup()).toMatchObject({ ...expectedData, settings })
})
