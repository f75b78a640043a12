import { Mutex } from 'async-mutex'
import type { BaseSQLiteDatabase } from 'drizzle-orm/sqlite-core'
import { drizzle, type SqliteRemoteResult } from 'drizzle-orm/sqlite-proxy'

import { applyMigrations } from '@/mobile/db/migrate'
import type { SqlConnection } from '@/mobile/ports/sql-connection'

/** What a DAO function runs its statements on. */
export type Queryable = BaseSQLiteDatabase<'async', SqliteRemoteResult>

/**
 * Serializes access to the one connection: a statement that overlapped a transaction would join it.
 * A callback must not call `read` or `write`, and must not wait for anything but its statements.
 */
export type Database = {
  read<Result>(callback: (db: Queryable) => Promise<Result>): Promise<Result>
  /** Runs `callback` in one transaction. */
  write<Result>(callback: (db: Queryable) => Promise<Result>): Promise<Result>
}

export async function openDatabase(connection: SqlConnection): Promise<Database> {
  await applyMigrations(connection)
  await connection.execute('PRAGMA journal_mode = WAL; PRAGMA foreign_keys = ON')

  const db = drizzle(async (statement, parameters, method) => {
    const rows = await connection.query(statement, parameters)
    // For `get`, the proxy driver expects the first row itself, or undefined.
    return { rows: method === 'get' ? (rows[0] as unknown[]) : rows }
  })
  const mutex = new Mutex()
  return {
    read: callback => mutex.runExclusive(() => callback(db)),
    write: callback => mutex.runExclusive(() => db.transaction(callback)),
  }
}
