export type SyncState = 'pending' | 'synced' | 'error';

export interface RecordSyncState {
  syncState: SyncState;
  /**
   * Set when `syncState` is `error`: an API error code, `network_error`, `server_error` or
   * `file_missing`.
   */
  syncErrorCode: string | null;
}

export const ERROR_ATTEMPT_COUNT = 8;

export const IS_FAILED_SYNC_OP = `(sync_ops.is_rejected OR sync_ops.attempts >= ${ERROR_ATTEMPT_COUNT})`;

/**
 * Returns a SELECT list for `RecordSyncState` over the SyncOps that match `condition`. The state is
 * derived from the queue, so the two cannot disagree.
 */
export function buildSyncStateColumns(condition: string): string {
  return `
    (SELECT CASE max(${IS_FAILED_SYNC_OP}) WHEN 1 THEN 'error' WHEN 0 THEN 'pending' ELSE 'synced' END
     FROM sync_ops WHERE ${condition}) AS syncState,
    (SELECT error_code FROM sync_ops WHERE ${condition} AND ${IS_FAILED_SYNC_OP} LIMIT 1) AS syncErrorCode`;
}
