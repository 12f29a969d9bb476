import { readdirSync } from 'node:fs';
import * as fs from '@dr.pogodin/react-native-fs';
import type { Database } from '../../database/Database';
import { USER_MIGRATIONS } from '../../database/migrations';
import { openDatabase } from '../../database/openDatabase';
import { fileSystem } from './fileSystem';
import { sqlite } from './sqlite';

const TEMP_STORE_MEMORY = 2;

let database: Database;
beforeEach(async () => {
  database = await openDatabase(sqlite, 'user.sqlite', USER_MIGRATIONS);
});
afterEach(() => database.close());

test('binds parameters and returns rows as objects', async () => {
  expect(await database.execute('SELECT ? AS memo', ['점심'])).toEqual([{ memo: '점심' }]);
});

test('stores the database in a directory that iCloud does not back up', () => {
  expect(fs.mkdir).toHaveBeenCalledWith(
    fileSystem.storageDirectory,
    expect.objectContaining({ NSURLIsExcludedFromBackupKey: true }),
  );
});

test('needs neither a shared-memory file nor a temporary file', async () => {
  expect(readdirSync(`${fileSystem.storageDirectory}/databases`)).toEqual([
    'user.sqlite',
    'user.sqlite-wal',
  ]);
  expect(await database.execute('PRAGMA temp_store')).toEqual([{ temp_store: TEMP_STORE_MEMORY }]);
});

test("flushes the drive's cache at each commit", async () => {
  expect(await database.execute('PRAGMA fullfsync')).toEqual([{ fullfsync: 1 }]);
});
