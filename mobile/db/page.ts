import { sql } from 'drizzle-orm'

const PAGE_SIZE = 30

/** `nextOffset` is null on the last page. */
export type Page<Row> = { rows: Row[]; nextOffset: number | null }

/** The tie-breaker that makes an order total. Every index ends with the rowid, so it needs no sort. */
export const NEWEST_ROW_FIRST = sql`rowid DESC`

/** `selectRows` returns up to `limit` rows, starting at `offset`. */
export async function selectPage<Row>(
  offset: number,
  selectRows: (limit: number) => Promise<Row[]>,
): Promise<Page<Row>> {
  const rows = await selectRows(PAGE_SIZE + 1)
  return { rows: rows.slice(0, PAGE_SIZE), nextOffset: rows.length > PAGE_SIZE ? offset + PAGE_SIZE : null }
}
