import { expect } from '@jest/globals'
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native'
import { Platform } from 'react-native'

import { App } from '@/mobile/app'
import { createTestPorts, type TestPorts } from '@/test/support/test-ports'

/** Starts the whole app and waits for its first screen. Pass the ports of an earlier call to simulate a restart. */
export async function renderApp(existingPorts?: TestPorts): Promise<TestPorts> {
  const ports = existingPorts ?? (await createTestPorts())
  render(<App ports={ports} />)
  await screen.findByText('New workout', { includeHiddenElements: true })
  return ports
}

/** Unlike `getByRole`, this matches the accessibility label alone and not the text. */
export function getControl(role: string, name: string | RegExp) {
  const controls = screen.getAllByLabelText(name).filter(element => element.props.role === role)
  expect(controls).toHaveLength(1)
  return controls[0]
}

/** Presses a control and lets the resulting promises settle. */
export async function pressControl(role: string, name: string | RegExp): Promise<void> {
  const control = await waitFor(() => getControl(role, name))
  await act(async () => fireEvent.press(control))
}

export function openTab(name: string): Promise<void> {
  return Platform.OS === 'ios' ? pressButton(`${name}, tab`) : pressControl('tab', name)
}

export function pressButton(name: string | RegExp): Promise<void> {
  return pressControl('button', name)
}
