export type SqlValue = string | number | null;
export type SqlRow = Record<string, SqlValue>;

export interface SqliteConnection {
  /** Runs one statement with positional `?` parameters. Rejects with SQLite's error message. */
  execute(statement: string, parameters: readonly SqlValue[]): Promise<SqlRow[]>;
  close(): Promise<void>;
}

export interface SqliteDriver {
  /** Creates the database file if it does not exist. */
  openDatabase(fileName: string): Promise<SqliteConnection>;
}
