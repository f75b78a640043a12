import { act, fireEvent, render, screen } from '@testing-library/react-native'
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

/** Presses a control and lets the resulting promises settle. */
export async function pressControl(role: string, name: string | RegExp): Promise<void> {
  const control = await screen.findByRole(role, { name })
  await act(async () => fireEvent.press(control))
}

export function openTab(name: string): Promise<void> {
  return pressControl(Platform.OS === 'ios' ? 'button' : 'tab', name)
}

export function pressButton(name: string | RegExp): Promise<void> {
  return pressControl('button', name)
}
