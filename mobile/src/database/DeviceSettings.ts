import type { SqlExecutor } from './Database';
import type { Migration } from './openDatabase';

export const DEVICE_MIGRATIONS: readonly Migration[] = [
  ['CREATE TABLE settings (key TEXT PRIMARY KEY NOT NULL, value TEXT NOT NULL)'],
];

/** Key-value settings that precede sign-in, in the device-level database. */
export class DeviceSettings {
  constructor(private readonly sql: SqlExecutor) {}

  async getValue(key: string): Promise<string | null> {
    const [row] = await this.sql.execute<{ value: string }>(
      'SELECT value FROM settings WHERE key = ?',
      [key],
    );
    return row?.value ?? null;
  }

  /** A null `value` deletes the key. */
  async setValue(key: string, value: string | null): Promise<void> {
    if (value === null) {
      await this.sql.execute('DELETE FROM settings WHERE key = ?', [key]);
    } else {
      await this.sql.execute('REPLACE INTO settings (key, value) VALUES (?, ?)', [key, value]);
    }
  }
}
