import { beforeEach, expect, test } from '@jest/globals'
import { screen } from '@testing-library/react-native'

import { openTab, pressButton, renderApp } from '@/test/support/render-app'

beforeEach(async () => {
  await renderApp()
  await openTab('Stretch')
  await pressButton('Quick Cool-down')
})

test('a session starts from the list of its category', async () => {
  await pressButton('Start Floor Cool-down')
  expect(await screen.findByLabelText(/^Step 1 of 5,/)).toBeOnTheScreen()
})

test('a step of a session opens its detail', async () => {
  await pressButton('Floor Cool-down')
  await pressButton('Cobra Stretch')
  expect(await screen.findByText('Hold stretch')).toBeOnTheScreen()
})

test('a session keeps a stretch that is excluded from workouts', async () => {
  await pressButton('Floor Cool-down')
  await pressButton('Cobra Stretch')
  await pressButton('Exclude from workouts')
  await pressButton('Back')
  await pressButton(/^Start$/)
  expect(await screen.findByLabelText(/^Step 1 of 5,/)).toBeOnTheScreen()
})
