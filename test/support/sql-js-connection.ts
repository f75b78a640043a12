import initSqlJs, { type Database } from 'sql.js'

import type { SqlConnection } from '@/mobile/ports/sql-connection'

/** Opens an in-memory SQLite database, empty or from the bytes of a database file. */
export async function createSqlJsDatabase(bytes?: Uint8Array): Promise<Database> {
  const { Database } = await initSqlJs()
  return new Database(bytes)
}

/** Closing the connection keeps `database`, as closing a connection keeps its file. */
export function createSqlJsConnection(database: Database): SqlConnection {
  return {
    execute: async statements => void database.exec(statements),
    query: async (statement, parameters) => database.exec(statement, parameters)[0]?.values ?? [],
    close: async () => undefined,
  }
}
