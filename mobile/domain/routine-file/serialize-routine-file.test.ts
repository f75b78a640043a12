import fc from 'fast-check'
import { describe, expect, it } from 'vitest'

import { createExerciseMap } from '@/mobile/domain/exercise'
import { parseRoutineFile } from '@/mobile/domain/routine-file/parse-routine-file'
import { getRoutineFileName, serializeRoutineFile } from '@/mobile/domain/routine-file/serialize-routine-file'
import { createExercise, createRoutine, createSteps } from '@/test/support/factories'
import { createCustomExerciseFixture } from '@/test/support/files'
import { createLegSettings, createPool, generateOrThrow } from '@/test/support/generator'

const exercises = createExerciseMap([
  createExercise({ id: 'squat' }),
  createCustomExerciseFixture('used'),
  createCustomExerciseFixture('unused'),
])

function exportSteps(...entries: [string | null, number][]) {
  const file = serializeRoutineFile(createRoutine({ steps: createSteps(...entries) }), exercises)
  return file.ok ? JSON.parse(file.text) : file
}

describe('serializeRoutineFile', () => {
  it('includes only the custom exercises that the routine uses, once each', () => {
    expect(exportSteps(['squat', 40], ['used', 40], ['used', 40]).customExercises).toEqual([
      createCustomExerciseFixture('used'),
    ])
  })

  it('omits a removed step and the rest after it', () => {
    const { routine } = exportSteps(['deleted', 40], [null, 20], ['squat', 30])
    expect(routine).toMatchObject({ steps: createSteps(['squat', 30]), totalSec: 30 })
  })

  it('fails when every step is removed', () => {
    expect(exportSteps(['deleted', 40])).toEqual({ ok: false, reason: 'no_playable_step' })
  })

  it('fails instead of writing a file that is too large to import', () => {
    const largeExercises = createExerciseMap([createCustomExerciseFixture('squat', { cues: 'a'.repeat(3_000_000) })])
    expect(serializeRoutineFile(createRoutine(), largeExercises)).toEqual({ ok: false, reason: 'too_large' })
  })

  it.each([
    ['the most steps', { totalMinutes: 90, exerciseSec: 10, restSec: 1 }],
    ['the most exercises', { totalMinutes: 90, exerciseSec: 10, restSec: 0 }],
    ['the longest steps', { totalMinutes: 90, exerciseSec: 180, restSec: 0, timerStyle: 'pyramid' as const }],
  ])('writes an importable file for the generated routine with %s', (_description, settings) => {
    const pool = createPool('custom', 600, { isCustom: true, cues: 'a'.repeat(2000) })
    const { steps } = generateOrThrow(settings, { exercises: pool })
    const routine = createRoutine({ steps, settings: createLegSettings(settings) })
    const file = serializeRoutineFile(routine, createExerciseMap(pool))
    const result = file.ok && parseRoutineFile({ text: file.text, exercises: [], createId: () => 'new' })
    expect(result).toMatchObject({ routine: { steps } })
  })
})

describe('getRoutineFileName', () => {
  it.each([
    ['Core + Legs', 'freshreps-core-legs.json'],
    ['../../etc/passwd', 'freshreps-etc-passwd.json'],
    ['CON', 'freshreps-con.json'],
    ['朝の運動', 'freshreps-朝の運動.json'],
    ['सुबह की कसरत', 'freshreps-सुबह-की-कसरत.json'],
    ['💪❤️', 'freshreps-routine.json'],
  ])('derives a file name from %s', (name, expectedFileName) => {
    expect(getRoutineFileName(name)).toBe(expectedFileName)
  })

  it('never gives a reserved character or more than 255 bytes', () => {
    const property = fc.property(fc.string({ unit: 'binary', maxLength: 60, size: 'max' }), name => {
      const fileName = getRoutineFileName(name)
      expect(fileName).not.toMatch(/[\p{C}\s/\\:*?"<>|%#]/u)
      expect(Buffer.byteLength(fileName)).toBeLessThanOrEqual(255)
    })
    fc.assert(property, { seed: 1, examples: [['𠀀'.repeat(60)]] })
  })
})
