import { expect, jest, test } from '@jest/globals'
import { render, screen } from '@testing-library/react-native'

import { App } from '@/mobile/app'
import { createRoutine } from '@/test/support/factories'
import { pressButton } from '@/test/support/render-app'
import { createTestApi } from '@/test/support/test-api'

test('a failed start can be retried and keeps the stored data', async () => {
  const { api, ports } = await createTestApi()
  await api.generator.storeDraft(createRoutine())
  jest.spyOn(ports, 'openSqlConnection').mockRejectedValueOnce(new Error('The database is locked.'))

  render(<App ports={ports} />)
  await screen.findByText('Freshreps couldn’t start')
  await pressButton('Try again')

  expect(await screen.findByRole('button', { name: 'Open last workout' })).toBeOnTheScreen()
})

test('a database from a newer version asks for an update', async () => {
  const { ports } = await createTestApi()
  ports.sqlite.exec('PRAGMA user_version = 999')
  render(<App ports={ports} />)
  expect(await screen.findByText(/Update the app to open it/)).toBeOnTheScreen()
})
