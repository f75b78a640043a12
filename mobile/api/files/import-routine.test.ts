import fc from 'fast-check'
import { expect, it, vi } from 'vitest'

import { builtInExercises } from '@/mobile/catalog'
import { createExerciseMap, type Exercise } from '@/mobile/domain/exercise'
import { generateRoutine } from '@/mobile/domain/generator/generate-routine'
import { createWorkout } from '@/mobile/domain/playback/workout'
import { isWorkStep, type Routine, routineSchema } from '@/mobile/domain/routine'
import { createPoolArbitrary, settingsArbitrary } from '@/test/support/arbitraries'
import { createSteps } from '@/test/support/factories'
import { createPickedFile } from '@/test/support/fake-file-transfer'
import { createFileApi } from '@/test/support/file-api'
import {
  createBackupText,
  createCustomExerciseFixture,
  createRoutineFileText,
  createSavedRoutine,
} from '@/test/support/files'
import { createSeededRandom } from '@/test/support/random'
import { failWrites } from '@/test/support/test-api'

const MEGABYTE = 1024 * 1024
const ROUTINE_TEXT = createRoutineFileText(
  createSavedRoutine('Stairs', { steps: createSteps(['squat', 40], [null, 20], ['stair', 40]) }),
  [createCustomExerciseFixture('stair')],
)

function listPlayedSteps(routine: Routine, exercises: Exercise[]) {
  return createWorkout({ id: 'workout', title: '', routine, exercises: createExerciseMap(exercises) })?.steps
}

it('stores the routine and its custom exercises', async () => {
  const { importText, readBackup } = await createFileApi()
  await importText(ROUTINE_TEXT)
  expect(await readBackup()).toMatchObject({ routines: [{ name: 'Stairs' }], customExercises: [{ id: 'stair' }] })
})

it('does not treat a cancelled picker as an error', async () => {
  const { api } = await createFileApi()
  expect(await api.files.importFile()).toEqual({ status: 'cancelled' })
})

it('stores no exercise when the routine cannot be written', async () => {
  const { ports, importText, readBackup } = await createFileApi()
  failWrites(ports, 'routines')
  await expect(importText(ROUTINE_TEXT)).rejects.toThrow()
  expect((await readBackup()).customExercises).toEqual([])
})

it.each([
  ['a routine file over 2 MB', ROUTINE_TEXT, 2 * MEGABYTE + 1],
  ['a backup over 100 MB', createBackupText(), 100 * MEGABYTE + 1],
])('refuses %s without reading it', async (_description, text, byteCount) => {
  const { api, ports } = await createFileApi()
  const readText = vi.fn()
  ports.fileTransfer.queueFile({ ...createPickedFile(text), byteCount, readText })
  expect(await api.files.importFile()).toEqual({ status: 'rejected', reason: 'too_large' })
  expect(readText).not.toHaveBeenCalled()
})

it('rejects a file that the system cannot read', async () => {
  const { api, ports } = await createFileApi()
  ports.fileTransfer.queueFile({ ...createPickedFile(''), readText: () => Promise.reject(new Error('Not text.')) })
  expect(await api.files.importFile()).toEqual({ status: 'rejected', reason: 'unreadable' })
})

it('plays every generated routine identically after an export and an import on an empty database', async () => {
  const property = fc.asyncProperty(
    fc.record({
      settings: settingsArbitrary,
      pool: createPoolArbitrary({ minLength: 10, maxLength: 40 }),
      customTimes: fc.array(fc.option(fc.integer({ min: 5, max: 600 }), { freq: 2 })),
      seed: fc.nat(),
    }),
    async ({ settings, pool, customTimes, seed }) => {
      const customExercises = pool.map(exercise => ({ ...exercise, name: exercise.id, isCustom: true }))
      const exercises = [...builtInExercises, ...customExercises]
      const random = createSeededRandom(seed)
      const generated = generateRoutine({ settings, exercises, recentRoutineExerciseIds: [], random })
      fc.pre(generated.ok)
      const steps = generated.steps.map(step =>
        isWorkStep(step) ? { ...step, customDurationSec: customTimes[step.order] ?? null } : step,
      )
      const routine = createSavedRoutine('Generated', { settings, steps })

      // The sender lacks every third custom exercise, so those steps are removed steps.
      const sender = await createFileApi()
      await sender.importText(
        createBackupText({ customExercises: customExercises.filter((_, index) => index % 3 > 0) }),
      )
      fc.pre((await sender.api.files.exportRoutine(routine)) === 'shared')
      const receiver = await createFileApi()
      await receiver.importText(sender.ports.fileTransfer.getLastSharedText())

      const [importedRoutine] = (await receiver.api.routines.list({})).rows
      expect(listPlayedSteps(importedRoutine, await receiver.api.exercises.list())).toEqual(
        listPlayedSteps(routine, await sender.api.exercises.list()),
      )
    },
  )
  await fc.assert(property, { seed: 1, numRuns: 40 })
})

/** Replaces one scalar of `text` with any JSON value, or one run of characters with any text. */
function createMutationArbitrary(text: string) {
  const scalars = [...text.matchAll(/(?<=[:[,])("[^"]*"|[\w.]+)(?=[,\]}])/g)]
  const valueMutation = fc
    .tuple(fc.constantFrom(...scalars), fc.json({ maxDepth: 1 }))
    .map(([scalar, json]) => text.slice(0, scalar.index) + json + text.slice(scalar.index + scalar[0].length))
  const textMutation = fc
    .tuple(fc.nat(text.length), fc.nat(40), fc.string({ maxLength: 3 }))
    .map(([index, length, replacement]) => text.slice(0, index) + replacement + text.slice(index + length))
  return fc.oneof(valueMutation, textMutation)
}

it.each([
  ['routine file', ROUTINE_TEXT],
  [
    'backup',
    createBackupText({
      routines: [createSavedRoutine('Legs')],
      customExercises: [createCustomExerciseFixture('stair')],
    }),
  ],
])('either stores a valid routine or changes nothing for a mutated %s', async (_description, text) => {
  const { ports, importText, readBackup } = await createFileApi()
  const countChanges = () => ports.sqlite.exec('SELECT total_changes()')[0].values[0][0]
  const property = fc.asyncProperty(createMutationArbitrary(text), async mutatedText => {
    const changeCount = countChanges()
    const result = await importText(mutatedText)
    if (result.status === 'rejected') expect(countChanges()).toBe(changeCount)
  })
  await fc.assert(property, { seed: 1, numRuns: 300 })
  for (const routine of (await readBackup()).routines) expect(routineSchema.parse(routine)).toEqual(routine)
})
