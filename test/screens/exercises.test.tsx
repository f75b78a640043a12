import { beforeEach, expect, test } from '@jest/globals'
import { act, fireEvent, screen } from '@testing-library/react-native'

import { openTab, pressButton, pressControl, renderApp } from '@/test/support/render-app'

async function searchLibrary(query: string) {
  await act(async () => fireEvent.changeText(screen.getByLabelText('Search exercises'), query))
}

async function setFilter(filterLabel: string, optionLabel: string) {
  await pressButton(filterLabel)
  await pressControl('checkbox', optionLabel)
  await pressButton('Close')
}

beforeEach(async () => {
  await renderApp()
  await openTab('Exercises')
})

test('search and filters combine', async () => {
  await searchLibrary('squats')
  await setFilter('Focus', 'Legs')
  await setFilter('Equipment', 'Dumbbells')
  expect(await screen.findByText('1 match')).toBeOnTheScreen()
  expect(screen.getByRole('button', { name: 'Dumbbell Goblet Squat' })).toBeOnTheScreen()
})

test('clearing after no matches resets the search and the filters', async () => {
  await setFilter('Level', 'Advanced')
  await searchLibrary('zzz')
  await pressButton('No matches — clear filters')
  expect(screen.getByLabelText('Search exercises')).toHaveDisplayValue('')
  expect(await screen.findByRole('button', { name: 'Ankle Circles' })).toBeOnTheScreen()
})

test('the detail shows the level and the equipment', async () => {
  await searchLibrary('toes to bar')
  await pressButton('Toes-to-Bar')
  expect(await screen.findByText('Advanced')).toBeOnTheScreen()
  expect(screen.getByText('Pull-up bar')).toBeOnTheScreen()
})

test('a built-in exercise cannot be edited', async () => {
  await pressButton('Ankle Circles')
  await screen.findByRole('button', { name: 'Try it' })
  expect(screen.queryByRole('button', { name: 'Edit' })).not.toBeOnTheScreen()
})

test('an excluded exercise is marked in the library', async () => {
  await pressButton('Ankle Circles')
  await pressButton('Exclude from workouts')
  await pressButton('Back')
  expect(await screen.findByText('Excluded')).toBeOnTheScreen()
})

test('an excluded exercise can be included again', async () => {
  await pressButton('Ankle Circles')
  await pressButton('Exclude from workouts')
  await pressButton('Include again')
  expect(await screen.findByRole('button', { name: 'Exclude from workouts' })).toBeOnTheScreen()
})

test('Try it plays the exercise alone', async () => {
  await pressButton('Ankle Circles')
  await pressButton('Try it')
  expect(await screen.findByLabelText(/^Step 1 of 1,/)).toBeOnTheScreen()
})
