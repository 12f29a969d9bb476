import type { SqliteDriver } from '../device';
import { Database } from './Database';

/** The statements of one schema version. A released migration is never edited. */
export type Migration = readonly string[];

/** Applies all pending migrations in one transaction, so a failure leaves the file unchanged. */
async function migrateDatabase(
  database: Database,
  migrations: readonly Migration[],
): Promise<void> {
  const [row] = await database.execute<{ user_version: number }>('PRAGMA user_version');
  const storedVersion = row?.user_version ?? 0;
  if (storedVersion === migrations.length) return;
  if (storedVersion > migrations.length) {
    throw new Error(
      `Database user_version ${storedVersion} exceeds the supported version ${migrations.length}`,
    );
  }
  await database.runTransaction(async transaction => {
    for (const statement of migrations.slice(storedVersion).flat()) {
      await transaction.execute(statement);
    }
    await transaction.execute(`PRAGMA user_version = ${migrations.length}`);
  });
}

export async function openDatabase(
  driver: SqliteDriver,
  fileName: string,
  migrations: readonly Migration[],
): Promise<Database> {
  const database = new Database(await driver.openDatabase(fileName));
  try {
    await database.execute('PRAGMA journal_mode = WAL');
    // FULL flushes the WAL at every commit, so a committed row survives a power loss.
    await database.execute('PRAGMA synchronous = FULL');
    await database.execute('PRAGMA foreign_keys = ON');
    await migrateDatabase(database, migrations);
    return database;
  } catch (error) {
    await database.close();
    throw error;
  }
}
