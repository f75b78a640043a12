import { expect, jest, test } from '@jest/globals'
import { fireEvent, screen, waitFor } from '@testing-library/react-native'
import { AccessibilityInfo, Platform } from 'react-native'

import { createRoutine, createSettings, createSteps } from '@/test/support/factories'
import { openTab, pressButton, pressControl, renderApp } from '@/test/support/render-app'
import { createTestApi } from '@/test/support/test-api'

const FIRST_STEP = /^Step 1,/

/** Resolves with the label of the preloaded draft's first step. */
async function waitForPreloadedDraft() {
  const firstStep = await screen.findByLabelText(FIRST_STEP, { includeHiddenElements: true })
  return firstStep.props.accessibilityLabel
}

async function renderAppWithPreloadedDraft() {
  const { api, ports } = await createTestApi()
  await renderApp(ports)
  return { api, firstStepLabel: await waitForPreloadedDraft() }
}

test('a preloaded draft is hidden from screen readers', async () => {
  await renderAppWithPreloadedDraft()
  expect(screen.queryByLabelText(FIRST_STEP)).toBeNull()
})

test('a preloaded draft does not repeat the announcement of a warning', async () => {
  const { api, ports } = await createTestApi()
  await api.generator.storeDraft(
    createRoutine({ settings: createSettings({ focusAreas: ['chest'], totalMinutes: 90 }) }),
  )
  const announce = jest.mocked(AccessibilityInfo.announceForAccessibilityWithOptions).mockClear()
  await renderApp(ports)
  await waitForPreloadedDraft()
  expect(screen.getAllByText(/Few exercises match/, { includeHiddenElements: true })).toHaveLength(2)
  expect(announce).toHaveBeenCalledTimes(Platform.OS === 'ios' ? 1 : 0)
})

test('a preloaded draft is neither stored nor in the variety history', async () => {
  const { api } = await renderAppWithPreloadedDraft()
  expect(await api.generator.getState()).toMatchObject({ draft: null, recentRoutineExerciseIds: [] })
})

test('a preloaded draft is not sent to the watch', async () => {
  const { ports } = await createTestApi()
  const setRoutine = jest.spyOn(ports.watch, 'setRoutine')
  await renderApp(ports)
  await waitForPreloadedDraft()
  expect(setRoutine).toHaveBeenLastCalledWith(null)
})

test('Generate opens the preloaded draft', async () => {
  const { firstStepLabel } = await renderAppWithPreloadedDraft()
  await pressButton('Generate')
  expect(screen.getByLabelText(firstStepLabel)).toBeOnTheScreen()
})

test('Generate stores the preloaded draft', async () => {
  const { api } = await renderAppWithPreloadedDraft()
  await pressButton('Generate')
  await waitFor(async () => expect((await api.generator.getState()).draft).toMatchObject({ totalSec: 880 }))
})

test('a change of the settings discards the preloaded draft', async () => {
  await renderAppWithPreloadedDraft()
  await pressControl('radio', 'Pyramid')
  await pressButton('Generate')
  expect(await screen.findByLabelText('Total 15:00')).toBeOnTheScreen()
})

test('a saved routine opens in place of the preloaded draft', async () => {
  const { api, ports } = await createTestApi()
  await api.routines.save(createRoutine({ name: 'Leg day', steps: createSteps(['squat', 25]) }))
  await renderApp(ports)
  await waitForPreloadedDraft()
  await openTab('Saved')
  await pressButton('Leg day')
  expect(await screen.findByLabelText(FIRST_STEP)).toHaveAccessibleName('Step 1, Squat, 25 seconds')
})

test('a Preview that was preloaded asks before it discards edits', async () => {
  await renderAppWithPreloadedDraft()
  await pressButton('Generate')
  await pressButton('Save')
  fireEvent(screen.getByLabelText('Name'), 'submitEditing')
  await screen.findByText('Saved')
  await pressButton(FIRST_STEP)
  await pressButton('Reroll this exercise')
  await pressButton('Back')
  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen()
})
