import BetterSqlite from 'better-sqlite3';
import path from 'node:path';
import type { SqliteConnection, SqlRow, SqlValue } from '../../mobile/src/device';
import type { FakeDisk } from './FakeDisk';
import type { Synchronous } from './FakeProcess';

const SQLITE_FULL_MESSAGE = 'database or disk is full';

/** op-sqlite binds a 32-bit integer as INTEGER; better-sqlite3 binds every `number` as REAL. */
function convertParameter(value: SqlValue): SqlValue | bigint {
  return typeof value === 'number' && value === (value | 0) ? BigInt(value) : value;
}

/** Real SQLite files through better-sqlite3. */
export class FakeSqlite {
  readonly databaseDirectory: string;
  private failure: { pattern: RegExp; message: string } | null = null;

  constructor(
    private readonly disk: FakeDisk,
    private readonly isFsyncEnabled = true,
  ) {
    this.databaseDirectory = disk.createDirectory('databases');
  }

  /** The next statement that matches `pattern` fails, by default with SQLITE_FULL. */
  failNextStatement(pattern: RegExp, message = SQLITE_FULL_MESSAGE): void {
    this.failure = { pattern, message };
  }

  openDatabase(fileName: string): Synchronous<SqliteConnection> {
    const database = new BetterSqlite(path.join(this.databaseDirectory, fileName));
    if (!this.isFsyncEnabled) database.pragma('synchronous = OFF');
    const statements = new Map<string, BetterSqlite.Statement>();

    const executeStatement = (source: string, parameters: readonly SqlValue[]): SqlRow[] => {
      if (!this.isFsyncEnabled && source.startsWith('PRAGMA synchronous =')) return [];
      const statement = statements.get(source) ?? database.prepare(source);
      // Some pragmas take effect when they are prepared.
      if (!source.startsWith('PRAGMA')) statements.set(source, statement);
      this.injectFaults(statement);
      const values = parameters.map(convertParameter);
      if (statement.reader) return statement.all(values) as SqlRow[];
      statement.run(values);
      return [];
    };

    return {
      execute(source, parameters) {
        try {
          return executeStatement(source, parameters);
        } catch (error) {
          // op-sqlite reports a message and no error code.
          throw new Error((error as Error).message);
        }
      },
      close: () => void database.close(),
    };
  }

  private injectFaults({ source, readonly, database }: BetterSqlite.Statement): void {
    const { failure } = this;
    if (failure?.pattern.test(source)) {
      this.failure = null;
      throw new Error(failure.message);
    }
    const isWrite = !readonly && !/^(BEGIN|PRAGMA)/.test(source);
    if (isWrite && this.disk.freeSpaceBytes === 0) throw new Error(SQLITE_FULL_MESSAGE);
    if (database.inTransaction ? source === 'COMMIT' : isWrite) this.disk.countWrite();
  }
}
