import { expect, jest, test } from '@jest/globals'
import Slider from '@react-native-community/slider'
import { fireEvent, screen } from '@testing-library/react-native'
import { AccessibilityInfo } from 'react-native'

import { getControl, openTab, pressButton, pressControl, renderApp } from '@/test/support/render-app'

function setSlider(label, value) {
  fireEvent(screen.getByLabelText(label).findByType(Slider), 'valueChange', value)
}

function listCheckedAreas() {
  return screen
    .getAllByRole('checkbox', { checked: true })
    .map(chip => chip.props.accessibilityLabel)
    .filter(label => label !== 'None')
}

test('the default settings give a workout in one tap', async () => {
  await renderApp()
  await pressButton('Generate')
  expect(await screen.findByLabelText('Total 14:40')).toBeOnTheScreen()
})

test('tapping an area while Full body is on selects that area alone', async () => {
  await renderApp()
  await pressControl('checkbox', 'Core')
  expect(listCheckedAreas()).toEqual(['Core'])
})

test('clearing the last area returns to Full body', async () => {
  await renderApp()
  await pressControl('checkbox', 'Core')
  await pressControl('checkbox', 'Core')
  expect(listCheckedAreas()).toEqual(['Full body'])
})

test('the length and exercise count follow the inputs', async () => {
  await renderApp()
  setSlider('Time', 10)
  await pressControl('radio', 'Fat Burn')
  expect(screen.getByLabelText('Length 9:40, 11 exercises')).toBeOnTheScreen()
})

test('a screen reader can adjust a slider', async () => {
  await renderApp()
  const slider = screen.getByRole('adjustable', { name: 'Time' })
  fireEvent(slider, 'accessibilityAction', { nativeEvent: { actionName: 'increment' } })
  expect(slider).toHaveAccessibilityValue({ text: '16 min' })
})

test('Repeating Blocks disables the time control and shows the computed length', async () => {
  await renderApp()
  await pressControl('radio', 'Repeating Blocks')
  expect(screen.getByRole('button', { name: 'Increase time' })).toBeDisabled()
  expect(screen.getByLabelText('Length 11:40, 12 exercises')).toBeOnTheScreen()
})

test('a block too small to cover the areas disables Generate and names the setting', async () => {
  await renderApp()
  await pressControl('radio', 'Repeating Blocks')
  setSlider('Block size', 2)
  expect(screen.getByText(/Raise the block size/)).toBeOnTheScreen()
  expect(getControl('button', 'Generate')).toBeDisabled()
})

test('a short Add-On offers a work time that fills the target, in one tap', async () => {
  await renderApp()
  await pressControl('radio', 'Add-On')
  setSlider('Time', 20)
  await pressButton(/^Use \d+ sec work$/)
  expect(screen.getByLabelText(/^Length (1[89]:\d\d|20:00),/)).toBeOnTheScreen()
})

test('a long pyramid offers a work time that lowers its peak, in one tap', async () => {
  await renderApp()
  await pressControl('radio', 'Pyramid')
  setSlider('Time', 30)
  expect(screen.getByText(/The longest step is 3:04/)).toBeOnTheScreen()
  await pressButton('Use 15 sec work')
  expect(screen.queryByText(/The longest step/)).toBeNull()
})

test('a small pool shows a warning before the tap', async () => {
  await renderApp()
  await pressControl('checkbox', 'Chest')
  setSlider('Time', 90)
  expect(screen.getByText(/Few exercises match, so some repeat/)).toBeOnTheScreen()
})

test('a warning is not announced again after a visit to another screen', async () => {
  await renderApp()
  await pressControl('checkbox', 'Chest')
  setSlider('Time', 90)
  const announce = jest.mocked(AccessibilityInfo.announceForAccessibilityWithOptions).mockClear()
  await openTab('Stretch')
  await openTab('Generate')
  expect(announce).not.toHaveBeenCalled()
})

test('the last used settings are restored after a restart', async () => {
  const ports = await renderApp()
  await pressControl('radio', 'Advanced')
  await pressButton('Generate')
  await screen.findByLabelText('Open last workout', { includeHiddenElements: true })
  screen.unmount()
  await renderApp(ports)
  expect(screen.getByRole('radio', { name: 'Advanced' })).toBeChecked()
})
