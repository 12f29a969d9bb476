import { openAsync } from '@op-engineering/op-sqlite';
import type { SqliteDriver, SqlRow } from '../../../mobile/src/device';
import type { Simulator } from '../simulator/Simulator';

export function createSqliteDriver(simulator: Simulator): SqliteDriver {
  return {
    async openDatabase(fileName) {
      const database = await openAsync({ name: `/${fileName}` });
      // The browser has no shared memory for the WAL index, so WAL mode needs an exclusive lock.
      await database.execute('PRAGMA locking_mode = EXCLUSIVE');
      return {
        async execute(statement, parameters) {
          simulator.pendingStatementCount += 1;
          try {
            return (await database.execute(statement, [...parameters])).rows as SqlRow[];
          } finally {
            simulator.pendingStatementCount -= 1;
          }
        },
        close: () => database.closeAsync(),
      };
    },
  };
}
