import { sql } from 'drizzle-orm'
import type { SQLiteInsertValue, SQLiteTable } from 'drizzle-orm/sqlite-core'
import { chunk } from 'es-toolkit'

import type { Queryable } from '@/mobile/db/database'

/** Keeps a statement far below SQLite's limit of 32,766 parameters. */
export const ROWS_PER_INSERT = 100

/** Skips each row whose primary key exists. Returns the number of rows inserted. */
export async function insertMissingRows<Table extends SQLiteTable>(
  db: Queryable,
  table: Table,
  rows: readonly SQLiteInsertValue<Table>[],
): Promise<number> {
  let insertedCount = 0
  for (const rowChunk of chunk(rows, ROWS_PER_INSERT)) {
    const insertedRows = await db
      .insert(table)
      .values(rowChunk)
      .onConflictDoNothing()
      .returning({ rowId: sql`rowid` })
    insertedCount += insertedRows.length
  }
  return insertedCount
}
