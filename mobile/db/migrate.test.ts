import { expect, test } from 'vitest'

import { applyMigrations, NewerDatabaseError } from '@/mobile/db/migrate'
import { createSqlJsConnection, createSqlJsDatabase } from '@/test/support/sql-js-connection'

const CREATE_NOTES = 'CREATE TABLE notes (text TEXT)'
const INSERT_NOTE = "INSERT INTO notes VALUES ('first')"

test('only pending migrations run', async () => {
  const connection = createSqlJsConnection(await createSqlJsDatabase())
  await applyMigrations(connection, [CREATE_NOTES])
  await applyMigrations(connection, [CREATE_NOTES, INSERT_NOTE])
  await applyMigrations(connection, [CREATE_NOTES, INSERT_NOTE])
  expect(await connection.query('SELECT text FROM notes', [])).toEqual([['first']])
})

test('a failed migration leaves the previous version intact', async () => {
  const connection = createSqlJsConnection(await createSqlJsDatabase())
  await expect(applyMigrations(connection, [CREATE_NOTES, `${INSERT_NOTE}; INVALID`])).rejects.toThrow('syntax error')
  expect(await connection.query('SELECT text FROM notes', [])).toEqual([])
  expect(await connection.query('PRAGMA user_version', [])).toEqual([[1]])
})

test('a database from a newer version is refused untouched', async () => {
  const database = await createSqlJsDatabase()
  database.exec(`${CREATE_NOTES}; PRAGMA user_version = 999`)
  const originalBytes = database.export()
  await expect(applyMigrations(createSqlJsConnection(database))).rejects.toThrow(NewerDatabaseError)
  expect(database.export()).toEqual(originalBytes)
})
