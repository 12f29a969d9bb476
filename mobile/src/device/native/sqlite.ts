import { open } from '@op-engineering/op-sqlite';
import type { SqliteDriver, SqlRow } from '../sqlite';
import { fileSystem } from './fileSystem';

export const sqlite: SqliteDriver = {
  async openDatabase(fileName) {
    // iCloud backs up the library's default location; `createDirectory` excludes this one.
    await fileSystem.createDirectory(fileSystem.storageDirectory);
    const database = open({ name: fileName, location: `${fileSystem.storageDirectory}/databases` });
    return {
      execute: async (statement, parameters) =>
        (await database.execute(statement, [...parameters])).rows as SqlRow[],
      close: () => database.closeAsync(),
    };
  },
};
