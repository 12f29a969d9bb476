import type { SqlExecutor } from './Database';
import { IS_FAILED_SYNC_OP } from './recordSyncState';

export interface StoredSyncStatus {
  /** Queued SyncOps, failed ones included. One covers up to 500 points. */
  pendingCount: number;
  failedCount: number;
  /** Null until the user's first pull on this phone completes. */
  lastSyncedAt: string | null;
}

export async function readSyncStatus(sql: SqlExecutor): Promise<StoredSyncStatus> {
  const [status] = await sql.execute<StoredSyncStatus>(
    `SELECT count(*) AS pendingCount, count(*) FILTER (WHERE ${IS_FAILED_SYNC_OP}) AS failedCount,
       (SELECT last_synced_at FROM sync_status) AS lastSyncedAt
     FROM sync_ops`,
  );
  return status as StoredSyncStatus;
}

export async function setLastSyncedAt(sql: SqlExecutor, timeMs: number): Promise<void> {
  await sql.execute('REPLACE INTO sync_status (id, last_synced_at) VALUES (1, ?)', [
    new Date(timeMs).toISOString(),
  ]);
}
