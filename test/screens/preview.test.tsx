import { expect, test } from '@jest/globals'
import { fireEvent, screen } from '@testing-library/react-native'

import { builtInExercises } from '@/mobile/catalog'
import { upsertExercises } from '@/mobile/db/exercise.dao'
import { createExercise, createRoutine, createSettings, createSteps } from '@/test/support/factories'
import { pressButton, pressControl, renderApp } from '@/test/support/render-app'
import { createTestApi, failWrites } from '@/test/support/test-api'

/** Two rounds of a block of Squat and Glute Bridge. */
const blocksDraft = createRoutine({
  settings: createSettings({
    focusAreas: ['legs', 'glutes'],
    timerStyle: 'blocks',
    blockSize: 2,
    rounds: 2,
    restSec: 0,
  }),
  steps: createSteps(['squat', 40], ['glute-bridge', 40], ['squat', 40], ['glute-bridge', 40]).map(step => ({
    ...step,
    round: step.order < 2 ? 1 : 2,
  })),
})

async function openDraft(draft = blocksDraft, excludedIds = []) {
  const { api, ports } = await createTestApi()
  await api.generator.storeDraft(draft)
  for (const exerciseId of excludedIds) await api.exercises.setExcluded({ exerciseId, isExcluded: true })
  await renderApp(ports)
  await pressButton('Open last workout')
  return { api, ports }
}

function listStepLabels() {
  return screen.getAllByLabelText(/^Step \d+,/).map(row => row.props.accessibilityLabel.replace(/^Step \d+, /, ''))
}

async function typeCustomTime(text) {
  await pressButton(/^Step 1,/)
  await pressButton('Set a custom time')
  fireEvent.changeText(screen.getByLabelText('Seconds'), text)
}

async function setCustomTime(text) {
  await typeCustomTime(text)
  await pressButton('Set time')
}

async function saveAs(name) {
  await pressButton('Save')
  fireEvent.changeText(screen.getByLabelText('Name'), name)
  fireEvent(screen.getByLabelText('Name'), 'submitEditing')
}

test('a custom time changes one step and the total', async () => {
  await openDraft()
  await setCustomTime('90')
  expect(listStepLabels().filter(label => label.startsWith('Squat'))).toEqual([
    'Squat, 1 minute 30 seconds',
    'Squat, 40 seconds',
  ])
  expect(screen.getByLabelText('Total 3:30')).toBeOnTheScreen()
})

test('a custom time can apply to every round', async () => {
  await openDraft()
  await typeCustomTime('60')
  await pressControl('switch', 'Every round')
  await pressButton('Set time')
  expect(screen.getByLabelText('Total 3:20')).toBeOnTheScreen()
})

test('the default seconds of a custom exercise preset its custom time', async () => {
  const { api, database, ports } = await createTestApi()
  await database.write(db => upsertExercises(db, [createExercise({ id: 'custom', isCustom: true, defaultSec: 75 })]))
  await api.generator.storeDraft(createRoutine({ steps: createSteps(['custom', 40]) }))
  await renderApp(ports)
  await pressButton('Open last workout')
  await pressButton(/^Step 1,/)
  await pressButton('Set a custom time')
  expect(screen.getByLabelText('Seconds')).toHaveDisplayValue('75')
})

test('a custom time can be reset', async () => {
  await openDraft()
  await setCustomTime('90')
  await typeCustomTime('90')
  await pressButton('Reset to 0:40')
  expect(screen.getByLabelText('Total 2:40')).toBeOnTheScreen()
})

test.each(['4', '601', '1.5', ''])('the custom time "%s" is refused with the valid range', async text => {
  await openDraft()
  await setCustomTime(text)
  expect(await screen.findByText('Enter a whole number of seconds from 5 to 600.')).toBeOnTheScreen()
})

test('a reroll replaces the exercise in every round and keeps its custom time', async () => {
  await openDraft()
  await setCustomTime('90')
  await pressButton(/^Step 1,/)
  await pressButton('Reroll this exercise')
  const [first, , third] = listStepLabels()
  expect(first).toMatch(/^(?!Squat,).+, 1 minute 30 seconds$/)
  expect(third).toBe(first.replace('1 minute 30 seconds', '40 seconds'))
})

test('the sheet says when there is no alternative', async () => {
  const otherIds = builtInExercises.map(({ id }) => id).filter(id => !['squat', 'glute-bridge'].includes(id))
  await openDraft(blocksDraft, otherIds)
  await pressButton(/^Step 1,/)
  expect(screen.getByText('No other exercise fits this step.')).toBeOnTheScreen()
})

test('a replacement can be chosen from a list', async () => {
  await openDraft()
  await pressButton(/^Step 1,/)
  await pressButton('Choose a replacement')
  fireEvent.changeText(screen.getByLabelText('Search replacements'), 'sumo squat')
  await pressButton('Sumo Squat')
  expect(listStepLabels()[0]).toBe('Sumo Squat, 40 seconds')
})

test('"Don’t show this again" excludes the exercise and replaces it', async () => {
  const { api } = await openDraft()
  await pressButton(/^Step 1,/)
  await pressButton('Don’t show this again')
  expect(await api.exercises.listExcludedIds()).toEqual(['squat'])
  expect(listStepLabels()).not.toContain('Squat, 40 seconds')
})

test('Regenerate clears custom times', async () => {
  await openDraft()
  await setCustomTime('90')
  await pressButton('Regenerate')
  expect(screen.getByLabelText('Total 2:40')).toBeOnTheScreen()
})

test('Regenerate leaves a saved routine as it was', async () => {
  const { ports } = await openDraft()
  await saveAs('Legs day')
  await screen.findByText('Legs day')
  await pressButton('Regenerate')
  const [[steps]] = ports.sqlite.exec('SELECT steps FROM routines WHERE saved')[0].values
  expect(JSON.parse(steps)).toEqual(blocksDraft.steps)
})

test('leaving a saved routine with unsaved edits asks first', async () => {
  await openDraft()
  await saveAs('Legs day')
  await screen.findByText('Legs day')
  await setCustomTime('90')
  await pressButton('Back')
  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen()
})

test('edits to a saved routine are stored on Save', async () => {
  const { ports } = await openDraft()
  const readTotalSec = () => ports.sqlite.exec('SELECT total_sec FROM routines WHERE saved')[0].values[0][0]
  await saveAs('Legs day')
  await screen.findByText('Legs day')
  await setCustomTime('90')
  expect(readTotalSec()).toBe(160)
  await pressButton('Save changes')
  await screen.findByText('Changes saved.')
  expect(readTotalSec()).toBe(210)
})

test('a failed save shows an error and keeps the typed name', async () => {
  const { ports } = await openDraft()
  failWrites(ports, 'routines')
  await saveAs('Legs day')
  expect(await screen.findByText(/could not be saved/)).toBeOnTheScreen()
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Legs day')
})

test('a routine with no playable step cannot start and says why', async () => {
  await openDraft(createRoutine({ steps: createSteps(['deleted', 40]) }))
  expect(screen.getByRole('button', { name: 'Start' })).toBeDisabled()
  expect(screen.getByText(/nothing to play/)).toBeOnTheScreen()
})

test('an old draft is saved with the date of the save', async () => {
  const { api } = await openDraft({ ...blocksDraft, createdAt: '2020-01-01T00:00:00.000Z' })
  const beforeSaveMs = Date.now()
  await saveAs('Leg day')
  await screen.findByText('Saved')
  const [savedRoutine] = (await api.routines.list({})).rows
  expect(Date.parse(savedRoutine.createdAt)).toBeGreaterThanOrEqual(beforeSaveMs)
})
