import { open } from '@op-engineering/op-sqlite';
import type { SqliteDriver, SqlRow } from '../sqlite';
import { fileSystem } from './fileSystem';

const CONNECTION_PRAGMAS = [
  // The bundled SQLite can have no writable temporary directory on Android. Deleting a long route
  // needs temporary storage.
  'temp_store = MEMORY',
  // On iOS, a plain fsync leaves the data in the drive's cache, which a power loss discards.
  'fullfsync = ON',
  // WAL then needs no shared-memory file, which cannot be allocated while storage is full.
  'locking_mode = EXCLUSIVE',
];

export const sqlite: SqliteDriver = {
  async openDatabase(fileName) {
    // iCloud backs up the library's default location; `createDirectory` excludes this one.
    await fileSystem.createDirectory(fileSystem.storageDirectory);
    const database = open({ name: fileName, location: `${fileSystem.storageDirectory}/databases` });
    for (const pragma of CONNECTION_PRAGMAS) await database.execute(`PRAGMA ${pragma}`);
    return {
      execute: async (statement, parameters) =>
        (await database.execute(statement, [...parameters])).rows as SqlRow[],
      close: () => database.closeAsync(),
    };
  },
};
