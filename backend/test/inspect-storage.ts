import { readdir } from 'node:fs/promises';
import path from 'node:path';
import type { SqlExecutor } from '../src/database/sql-executor';

async function aggregateTables<Value>(
  sql: SqlExecutor,
  aggregate: string,
): Promise<Record<string, Value>> {
  const tables = await sql.queryRows<{ name: string }>(
    "SELECT tablename AS name FROM pg_tables WHERE schemaname = 'public'",
  );
  const columns = tables.map(
    ({ name }) => `(SELECT ${aggregate} FROM ${name} AS stored) AS ${name}`,
  );
  return (await sql.queryRow<Record<string, Value>>(`SELECT ${columns.join()}`)) ?? {};
}

/** Returns every row of every table, in a stable order. */
export function readAllTables(sql: SqlExecutor): Promise<Record<string, object[]>> {
  return aggregateTables(sql, "coalesce(jsonb_agg(stored ORDER BY stored::text), '[]')");
}

/** Returns a value per table that changes with each committed write to it. */
export function getTableVersions(sql: SqlExecutor): Promise<Record<string, string>> {
  return aggregateTables(sql, 'sum(xmin::text::bigint)');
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
