import { expect, test } from '@jest/globals'
import { screen } from '@testing-library/react-native'

import { pressButton, renderApp } from '@/test/support/render-app'

test('the default settings give a workout in one tap', async () => {
  await renderApp()
  await pressButton('Generate')
  expect(await screen.findByLabelText('Total 14:40')).toBeOnTheScreen()
})
