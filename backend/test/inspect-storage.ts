import { readdir } from 'node:fs/promises';
import path from 'node:path';
import type { SqlExecutor } from '../src/database/sql-executor';

/** Returns every row of every table, in a stable order. */
export async function readAllTables(sql: SqlExecutor): Promise<Record<string, object[]>> {
  const tables = await sql.queryRows<{ name: string }>(
    "SELECT tablename AS name FROM pg_tables WHERE schemaname = 'public' ORDER BY tablename",
  );
  const columns = tables.map(
    ({ name }) => `ARRAY(SELECT to_jsonb(stored) FROM ${name} AS stored ORDER BY 1) AS ${name}`,
  );
  return (await sql.queryRow<Record<string, object[]>>(`SELECT ${columns.join()}`)) ?? {};
}

/** Returns the sorted paths of all files, relative to `mediaDirectory`. */
export async function listMediaFiles(mediaDirectory: string): Promise<string[]> {
  const entries = await readdir(mediaDirectory, { recursive: true, withFileTypes: true });
  return entries
    .filter(entry => entry.isFile())
    .map(entry => path.relative(mediaDirectory, path.join(entry.parentPath, entry.name)))
    .sort();
}

/** Returns the sorted paths that rows refer to. */
export async function listReferencedFiles(sql: SqlExecutor): Promise<string[]> {
  const rows = await sql.queryRows<{ path: string }>(
    'SELECT file_path AS path FROM media WHERE NOT deleted',
  );
  return rows.map(row => row.path).sort();
}
