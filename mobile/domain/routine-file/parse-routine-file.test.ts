import { readFileSync } from 'node:fs'

import { range } from 'es-toolkit'
import { set } from 'es-toolkit/compat'
import { describe, expect, it } from 'vitest'

import { builtInExercises } from '@/mobile/catalog'
import type { Exercise } from '@/mobile/domain/exercise'
import { parseRoutineFile } from '@/mobile/domain/routine-file/parse-routine-file'
import { createCustomExerciseFixture } from '@/test/support/files'

const EXAMPLE = /```json\n(.*?)```/s.exec(readFileSync('docs/file-formats.md', 'utf8'))![1]

/** The documented example, with a new value at each path. `undefined` removes the key. */
function editExample(changes: Record<string, unknown>) {
  const document = JSON.parse(EXAMPLE)
  for (const [path, value] of Object.entries(changes)) set(document, path, value)
  return JSON.stringify(document)
}

function parseText(text: string, storedExercises: Exercise[] = []) {
  let idCount = 0
  const exercises = [...builtInExercises, ...storedExercises]
  return parseRoutineFile({ text, exercises, createId: () => `new-${++idCount}` })
}

function parseOrThrow(text: string, storedExercises?: Exercise[]) {
  const result = parseText(text, storedExercises)
  if (!result.ok) throw new Error(`parseRoutineFile failed with reason=${result.reason}`)
  return result
}

const { routine: exampleRoutine, customExercises: exampleExercises } = JSON.parse(EXAMPLE)

describe('the documented example', () => {
  it('imports as a saved routine with a new id', () => {
    const settings = { ...exampleRoutine.settings, noJumping: false }
    expect(parseOrThrow(EXAMPLE).routine).toEqual({ ...exampleRoutine, id: 'new-1', settings })
  })

  it('gives the omitted exercise fields their documented defaults', () => {
    expect(parseOrThrow(EXAMPLE).customExercises).toEqual([
      {
        ...exampleExercises[0],
        defaultSec: 30,
        isCardio: false,
        isHighImpact: false,
        isPerSide: false,
        movementPattern: 'other',
        posture: 'standing',
        maxRecommendedSec: 600,
      },
    ])
  })
})

describe('a file from another writer or editor', () => {
  it.each([
    ['a byte order mark and CRLF', `\uFEFF${EXAMPLE.replaceAll('\n', '\r\n')}`],
    ['tabs', JSON.stringify(JSON.parse(EXAMPLE), null, '\t')],
    ['reversed keys', JSON.stringify(Object.fromEntries(Object.entries(JSON.parse(EXAMPLE)).reverse()))],
    ['unknown keys', editExample({ app: { name: 'Other' }, 'routine.steps[0].note': 'slow' })],
    ['an omitted custom time', editExample({ 'routine.steps[0].customDurationSec': undefined })],
    ['an omitted stretch style', editExample({ 'customExercises[0].stretchStyle': undefined })],
    ['an unknown stretch category', editExample({ 'customExercises[0].stretchCategory': 'Desk' })],
    ['no exerciseId on a rest', editExample({ 'routine.steps[1].exerciseId': undefined })],
    ['an empty exerciseId on a rest', editExample({ 'routine.steps[1].exerciseId': '' })],
    ['an unknown exerciseId on a rest', editExample({ 'routine.steps[1].exerciseId': 'rest' })],
    ['a stale total', editExample({ 'routine.totalSec': -1 })],
    ['an unsaved routine', editExample({ 'routine.saved': false })],
    ['steps in reverse', editExample({ 'routine.steps': exampleRoutine.steps.toReversed() })],
    ['gaps in the order', editExample({ 'routine.steps[1].order': 9, 'routine.steps[2].order': 10 })],
    ['a video key', editExample({ 'customExercises[0].videoKey': '../x', 'customExercises[0].isCustom': false })],
    ['a date with an offset', editExample({ 'routine.createdAt': '2027-01-04T09:30+02:00' })],
    ['a date with microseconds', editExample({ 'routine.createdAt': '2027-01-04T07:30:00.000000+0000' })],
    ['a date in basic form', editExample({ 'routine.createdAt': '20270104T073000Z' })],
  ])('imports the same with %s', (_description, text) => {
    expect(parseText(text)).toEqual(parseOrThrow(EXAMPLE))
  })

  it('makes a stretch without a style a hold', () => {
    const text = editExample({ 'customExercises[0].kind': 'stretch' })
    expect(parseOrThrow(text).customExercises[0].stretchStyle).toBe('hold')
  })

  it('reads a date without an offset as local time', () => {
    const { routine } = parseOrThrow(editExample({ 'routine.createdAt': '2027-01-04' }))
    expect(routine.createdAt).toBe(new Date(2027, 0, 4).toISOString())
  })

  it.each([null, undefined])('names a routine whose name is %s', name => {
    expect(parseOrThrow(editExample({ 'routine.name': name })).routine.name).toBe('Imported routine')
  })
})

describe('collisions', () => {
  it('gives an exercise whose id exists a new id, which its step follows', () => {
    const { routine, customExercises } = parseOrThrow(EXAMPLE, [createCustomExerciseFixture('stair-1')])
    expect([customExercises[0].id, routine.steps[2].exerciseId]).toEqual(['new-1', 'new-1'])
  })

  it('never replaces a built-in exercise', () => {
    const text = editExample({ 'customExercises[0].id': 'push-up', 'routine.steps[2].exerciseId': 'push-up' })
    const { routine, customExercises } = parseOrThrow(text)
    expect([customExercises[0].id, routine.steps[2].exerciseId]).toEqual(['new-1', 'new-1'])
  })

  it('separates two exercises of the file that have the same id and name', () => {
    const { customExercises } = parseOrThrow(editExample({ 'customExercises[1]': exampleExercises[0] }))
    expect(customExercises).toMatchObject([
      { id: 'stair-1', name: 'Stair Step-Up' },
      { id: 'new-1', name: 'Stair Step-Up (2)' },
    ])
  })

  it.each([
    ['Stair Step-Up', ['STAIR step-up'], 'Stair Step-Up (2)'],
    ['Stair Step-Up', ['Stair Step-Up', 'Stair Step-Up (2)'], 'Stair Step-Up (3)'],
    ['Plie\u0301', ['Pli\u00e9'], 'Plie\u0301 (2)'],
    ['💪'.repeat(60), ['💪'.repeat(60)], `${'💪'.repeat(56)} (2)`],
    ['Squat', [], 'Squat'],
  ])('imports the name %s beside the custom names %j as %s', (name, storedNames, expectedName) => {
    const storedExercises = storedNames.map(storedName => createCustomExerciseFixture(storedName))
    const { customExercises } = parseOrThrow(editExample({ 'customExercises[0].name': name }), storedExercises)
    expect(customExercises[0].name).toBe(expectedName)
  })
})

describe('rejections', () => {
  const createStepList = (count: number) => range(count).map(order => ({ ...exampleRoutine.steps[0], order }))
  const createExerciseList = (count: number) => range(count).map(index => createCustomExerciseFixture(`stair-${index}`))
  const deepArray = '['.repeat(100_000) + ']'.repeat(100_000)

  it.each([
    ['an empty file', '', 'not_routine_file'],
    ['plain text', 'squats, 3 sets', 'not_routine_file'],
    ['other JSON', '{"name":"freshreps"}', 'not_routine_file'],
    ['null', 'null', 'not_routine_file'],
    ['deeply nested arrays', deepArray, 'not_routine_file'],
    ['a newer version with other content', '{"format":"routine","version":2}', 'newer_version'],
    ['a truncated file', EXAMPLE.slice(0, 400), 'damaged'],
    ['deep nesting in an unknown key', EXAMPLE.replace('{', `{"extra":${deepArray},`), 'damaged'],
    ['a version that is text', editExample({ version: '1' }), 'damaged'],
    ['a missing phase', editExample({ 'routine.steps[0].phase': undefined }), 'damaged'],
    ['a work step without an exercise', editExample({ 'routine.steps[0].exerciseId': null }), 'damaged'],
    ['a duration that is text', editExample({ 'routine.steps[0].durationSec': '40' }), 'damaged'],
    ['an impossible date', editExample({ 'routine.createdAt': '2027-02-30' }), 'damaged'],
    ['rests alone', editExample({ 'routine.steps': [exampleRoutine.steps[1]] }), 'damaged'],
    ['a missing custom exercise', editExample({ customExercises: [] }), 'unknown_exercise'],
    ['a duration of 0', editExample({ 'routine.steps[0].durationSec': 0 }), 'out_of_range'],
    ['a duration over 90 minutes', editExample({ 'routine.steps[0].durationSec': 5401 }), 'out_of_range'],
    ['a custom time of 601', editExample({ 'routine.steps[2].customDurationSec': 601 }), 'out_of_range'],
    ['difficulty 4', editExample({ 'routine.settings.difficulty': 4 }), 'out_of_range'],
    ['a name of 61 characters', editExample({ 'routine.name': 'a'.repeat(61) }), 'out_of_range'],
    ['2,001 steps', editExample({ 'routine.steps': createStepList(2001) }), 'too_large'],
    ['601 custom exercises', editExample({ customExercises: createExerciseList(601) }), 'too_large'],
    ['over 2 MB of spaces', EXAMPLE + ' '.repeat(2 * 1024 * 1024), 'too_large'],
    ['over 2 MB in multi-byte characters', editExample({ note: '脚'.repeat(700_000) }), 'too_large'],
  ])('rejects %s', (_description, text, reason) => {
    expect(parseText(text)).toEqual({ ok: false, reason })
  })

  it('accepts a file at the step and exercise limits', () => {
    const text = editExample({ 'routine.steps': createStepList(2000), customExercises: createExerciseList(600) })
    expect(parseText(text).ok).toBe(true)
  })
})
