type SqlValue = string | number | null

/** One SQLite connection. */
export type SqlConnection = {
  /** Runs one or more statements that take no parameters. */
  execute(statements: string): Promise<void>
  /** Runs one statement and returns each row as an array of column values. */
  query(statement: string, parameters: SqlValue[]): Promise<unknown[][]>
  close(): Promise<void>
}
