import { beforeEach, describe, expect, test } from '@jest/globals'
import { act, fireEvent, screen } from '@testing-library/react-native'

import { openTab, pressButton, pressControl, renderApp } from '@/test/support/render-app'
import { failWrites } from '@/test/support/test-api'
import type { TestPorts } from '@/test/support/test-ports'

let ports: TestPorts

async function enterText(label: string, text: string) {
  await act(async () => fireEvent.changeText(screen.getByLabelText(label), text))
}

async function fillNewExercise(name: string) {
  await pressButton('Add exercise')
  await enterText('Name', name)
  await pressControl('checkbox', 'Legs')
}

async function addExercise(name: string) {
  await fillNewExercise(name)
  await pressButton('Save')
  await screen.findByRole('button', { name: `Options for ${name}` })
}

beforeEach(async () => {
  ports = await renderApp()
  await openTab('My Exercises')
})

test('an empty list invites the first exercise', () => {
  expect(screen.getByText('Add your first exercise')).toBeOnTheScreen()
})

describe('the form', () => {
  test('shows an error beside each invalid field', async () => {
    await pressButton('Add exercise')
    await enterText('Default seconds', '4')
    await pressButton('Save')
    expect(screen.getAllByRole('alert').map(alert => alert.props.children)).toEqual([
      'Enter a name.',
      'Choose at least one focus area.',
      'Enter a whole number of seconds from 5 to 600.',
    ])
  })

  test('refuses a name that differs only in case', async () => {
    await addExercise('Wall Sit Hold')
    await fillNewExercise('wall sit hold')
    await pressButton('Save')
    expect(await screen.findByText('You already have an exercise with this name.')).toBeOnTheScreen()
  })

  test('keeps what was typed after a failed write, and saves it on the next try', async () => {
    await fillNewExercise('Wall Sit Hold')
    const restoreWrites = failWrites(ports, 'exercises')
    await pressButton('Save')
    await screen.findByText(/could not be saved/)
    restoreWrites()
    await pressButton('Save')
    expect(await screen.findByRole('button', { name: 'Options for Wall Sit Hold' })).toBeOnTheScreen()
  })

  test('asks before discarding typed text', async () => {
    await fillNewExercise('Wall Sit Hold')
    await pressButton('Back')
    await pressButton('Keep editing')
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Wall Sit Hold')
  })

  test('closes without asking when nothing was entered', async () => {
    await pressButton('Add exercise')
    await pressButton('Back')
    expect(await screen.findByText('Add your first exercise')).toBeOnTheScreen()
  })
})

describe('an existing exercise', () => {
  beforeEach(() => addExercise('Wall Sit Hold'))

  test('shows its edits in the detail', async () => {
    await pressButton('Wall Sit Hold')
    await pressButton('Edit')
    await pressControl('radio', 'Hold stretch')
    await enterText('Notes', 'Knees over ankles.')
    await pressButton('Save')
    await screen.findByRole('button', { name: 'Try it' })
    expect(screen.getByText('Hold stretch')).toBeOnTheScreen()
    expect(screen.getByText('Knees over ankles.')).toBeOnTheScreen()
  })

  test('is deleted from its detail, which then closes', async () => {
    await pressButton('Wall Sit Hold')
    await pressButton('Delete exercise')
    await screen.findByText(/No saved routine uses it/)
    await pressButton('Delete')
    expect(await screen.findByText('Add your first exercise')).toBeOnTheScreen()
  })

  test('stays in the list when its deletion fails', async () => {
    failWrites(ports, 'exercises')
    await pressButton('Options for Wall Sit Hold')
    await pressButton('Delete')
    await screen.findByText(/No saved routine uses it/)
    await pressButton('Delete')
    await screen.findByText(/could not be deleted/)
    await pressButton('Cancel')
    expect(screen.getByRole('button', { name: 'Options for Wall Sit Hold' })).toBeOnTheScreen()
  })
})
