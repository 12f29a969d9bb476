import { Mutex } from 'async-mutex';
import { EventEmitter } from 'eventemitter3';
import type { SqliteConnection, SqlRow, SqlValue } from '../device';

/** What a transaction changed. */
export type ChangeTopic =
  | 'projects'
  | 'track'
  | 'pins'
  | 'photos'
  | 'documents'
  | 'deletionRequests'
  /** The sync state of a record. */
  | 'syncOps'
  /** The number of queued point ranges. Lists do not depend on it. */
  | 'pointQueue'
  /** A record other than a point was queued for upload. */
  | 'recordQueue'
  | 'fileDeletionQueue';

export interface SqlExecutor {
  execute<Row = SqlRow>(statement: string, parameters?: readonly SqlValue[]): Promise<Row[]>;
}

export interface Transaction extends SqlExecutor {
  markChanged(...topics: ChangeTopic[]): void;
  /** `callback` runs after a successful commit, before the next statement of any other caller. */
  onCommit(callback: () => void): void;
}

interface DatabaseEvents {
  change: [topics: ReadonlySet<ChangeTopic>];
}

/**
 * Serializes all access to one connection, so a statement never joins another caller's transaction.
 * The mutex is not reentrant: code inside `runTransaction` must use its `Transaction`.
 */
export class Database implements SqlExecutor {
  readonly events = new EventEmitter<DatabaseEvents>();
  private readonly mutex = new Mutex();
  private isClosed = false;

  constructor(private readonly connection: SqliteConnection) {}

  execute<Row = SqlRow>(statement: string, parameters?: readonly SqlValue[]): Promise<Row[]> {
    return this.mutex.runExclusive(() => this.executeUnlocked<Row>(statement, parameters));
  }

  /** `operation` must not wait for the network: it blocks the recorder's writes. */
  runTransaction<Result>(
    operation: (transaction: Transaction) => Promise<Result>,
  ): Promise<Result> {
    return this.mutex.runExclusive(async () => {
      const changedTopics = new Set<ChangeTopic>();
      const commitCallbacks: (() => void)[] = [];
      let result: Result;
      await this.executeUnlocked('BEGIN IMMEDIATE');
      try {
        result = await operation({
          execute: (statement, parameters) => this.executeUnlocked(statement, parameters),
          markChanged: (...topics) => topics.forEach(topic => changedTopics.add(topic)),
          onCommit: callback => commitCallbacks.push(callback),
        });
        await this.executeUnlocked('COMMIT');
      } catch (error) {
        // After SQLITE_FULL or SQLITE_IOERR, SQLite may have rolled back already and ROLLBACK fails.
        await this.executeUnlocked('ROLLBACK').catch(() => undefined);
        throw error;
      }
      commitCallbacks.forEach(callback => callback());
      if (changedTopics.size > 0) this.events.emit('change', changedTopics);
      return result;
    });
  }

  /** Waits for queued statements. Later statements reject with `DatabaseClosedError`. */
  close(): Promise<void> {
    return this.mutex.runExclusive(async () => {
      if (this.isClosed) return;
      this.isClosed = true;
      await this.connection.close();
    });
  }

  private executeUnlocked<Row>(
    statement: string,
    parameters: readonly SqlValue[] = [],
  ): Promise<Row[]> {
    if (this.isClosed) return Promise.reject(new DatabaseClosedError());
    return this.connection.execute(statement, parameters) as Promise<Row[]>;
  }
}

export class DatabaseClosedError extends Error {
  constructor() {
    super('The SQLite connection is closed');
    this.name = 'DatabaseClosedError';
  }
}
