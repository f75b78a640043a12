import type { SqlConnection } from '@/mobile/ports/sql-connection'

import initialSchema from '../../drizzle/0000_initial_schema.sql'

/** The migration at index `n` takes `user_version` from `n` to `n + 1`. A released migration never changes. */
const MIGRATIONS = [initialSchema]

export class NewerDatabaseError extends Error {
  constructor(databaseVersion: number, supportedVersion: number) {
    super(`The database has user_version ${databaseVersion}; this build supports up to ${supportedVersion}.`)
  }
}

/** Applies each pending migration in its own transaction. Writes nothing to a database from a newer version. */
export async function applyMigrations(connection: SqlConnection, migrations = MIGRATIONS): Promise<void> {
  const [versionRow] = await connection.query('PRAGMA user_version', [])
  const databaseVersion = Number(versionRow?.[0])
  if (databaseVersion > migrations.length) throw new NewerDatabaseError(databaseVersion, migrations.length)

  for (const [index, migration] of migrations.entries()) {
    if (index < databaseVersion) continue
    await connection.execute('BEGIN')
    try {
      await connection.execute(migration)
      await connection.execute(`PRAGMA user_version = ${index + 1}; COMMIT`)
    } catch (error) {
      await connection.execute('ROLLBACK')
      throw error
    }
  }
}
