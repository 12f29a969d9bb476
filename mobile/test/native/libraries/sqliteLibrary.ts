// op-sqlite over better-sqlite3.
import { mkdirSync } from 'node:fs';
import BetterSqlite from 'better-sqlite3';

export function open({ name, location }: { name: string; location: string }) {
  mkdirSync(location, { recursive: true });
  const database = new BetterSqlite(`${location}/${name}`);
  return {
    async execute(source: string, parameters: unknown[] = []) {
      const statement = database.prepare(source);
      if (statement.reader) return { rows: statement.all(parameters), rowsAffected: 0 };
      return { rows: [], rowsAffected: statement.run(parameters).changes };
    },
    closeAsync: async () => void database.close(),
  };
}
