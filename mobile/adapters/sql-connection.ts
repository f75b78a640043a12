import { openDatabaseAsync } from 'expo-sqlite'

import type { SqlConnection } from '@/mobile/ports/sql-connection'

export async function openSqlConnection(): Promise<SqlConnection> {
  const database = await openDatabaseAsync('freshreps.db')
  return {
    execute: statements => database.execAsync(statements),
    async query(statement, parameters) {
      const preparedStatement = await database.prepareAsync(statement)
      try {
        const result = await preparedStatement.executeForRawResultAsync<Record<string, unknown>>(parameters)
        return await result.getAllAsync()
      } finally {
        await preparedStatement.finalizeAsync()
      }
    },
    close: () => database.closeAsync(),
  }
}
