// Paths are relative to the user's media directory. No file is deleted unless it is queued here.
import type { SqlExecutor, Transaction } from './Database';

export async function enqueueFileDeletions(
  transaction: Transaction,
  paths: readonly string[],
): Promise<void> {
  if (paths.length === 0) return;
  await transaction.execute(
    'REPLACE INTO pending_file_deletions (path) SELECT value FROM json_each(?)',
    [JSON.stringify(paths)],
  );
  transaction.markChanged('fileDeletionQueue');
}

export async function dequeueFileDeletions(
  sql: SqlExecutor,
  paths: readonly string[],
): Promise<void> {
  await sql.execute(
    'DELETE FROM pending_file_deletions WHERE path IN (SELECT value FROM json_each(?))',
    [JSON.stringify(paths)],
  );
}

export async function listFileDeletions(sql: SqlExecutor): Promise<string[]> {
  const rows = await sql.execute<{ path: string }>('SELECT path FROM pending_file_deletions');
  return rows.map(row => row.path);
}
