import type { SqlExecutor, Transaction } from './Database';
import { IS_FAILED_SYNC_OP } from './recordSyncState';
import type { SyncEntity, SyncFailure } from './syncOp';

export interface FailedRecord {
  id: number;
  entity: SyncEntity;
  /** The argument of `SyncEngine.retryRecord`. */
  recordId: string;
  /** Null for a deletion request and for a deleted project. */
  projectName: string | null;
  /** A document's title, or the memo of the pin that the record is or belongs to. */
  label: string | null;
  syncErrorCode: string;
  lastError: string;
}

export async function markSyncOpRejected(
  transaction: Transaction,
  syncOpId: number,
  failure: SyncFailure,
): Promise<void> {
  await transaction.execute(
    'UPDATE sync_ops SET attempts = attempts + 1, is_rejected = 1, error_code = ?, last_error = ? WHERE id = ?',
    [failure.errorCode, failure.lastError, syncOpId],
  );
  transaction.markChanged('syncOps');
}

export async function markSyncOpFailed(
  transaction: Transaction,
  syncOpId: number,
  failure: SyncFailure & { failedAtMs: number; retryDelayMs: number },
): Promise<void> {
  await transaction.execute(
    `UPDATE sync_ops
     SET attempts = attempts + 1, error_code = ?, last_error = ?, failed_at_ms = ?, retry_delay_ms = ?
     WHERE id = ?`,
    [failure.errorCode, failure.lastError, failure.failedAtMs, failure.retryDelayMs, syncOpId],
  );
  transaction.markChanged('syncOps');
}

export async function markFailureIsolated(
  sql: SqlExecutor,
  syncOpId: number,
  retryDelayMs: number,
): Promise<void> {
  await sql.execute(
    'UPDATE sync_ops SET isolated_failure_count = isolated_failure_count + 1, retry_delay_ms = ? WHERE id = ?',
    [retryDelayMs, syncOpId],
  );
}

export async function clearSyncOpFailures(
  transaction: Transaction,
  syncOpId: number,
): Promise<void> {
  await transaction.execute(
    `UPDATE sync_ops
     SET attempts = 0, isolated_failure_count = 0, failed_at_ms = NULL, retry_delay_ms = NULL,
       error_code = NULL, last_error = NULL
     WHERE id = ?`,
    [syncOpId],
  );
  transaction.markChanged('syncOps');
}

/** Makes due every SyncOp whose retry delay is at most `maxDelayMs`. */
export async function expireRetryDelays(sql: SqlExecutor, maxDelayMs: number): Promise<void> {
  await sql.execute('UPDATE sync_ops SET retry_delay_ms = 0 WHERE retry_delay_ms BETWEEN 1 AND ?', [
    maxDelayMs,
  ]);
}

/** Makes due the SyncOps of a record and its children, rejected ones included; all if null. */
export async function resetSyncOpsForRetry(
  transaction: Transaction,
  recordId: string | null,
): Promise<void> {
  await transaction.execute(
    `UPDATE sync_ops SET is_rejected = 0, retry_delay_ms = 0
     WHERE attempts > 0 AND coalesce(?, entity_id) IN (entity_id, project_id, pin_id)`,
    [recordId],
  );
  transaction.markChanged('syncOps');
}

export function listFailedRecords(sql: SqlExecutor): Promise<FailedRecord[]> {
  return sql.execute(
    `SELECT id, entity, entity_id AS recordId, error_code AS syncErrorCode, last_error AS lastError,
       (SELECT name FROM projects WHERE id = sync_ops.project_id) AS projectName,
       coalesce((SELECT title FROM documents WHERE id = sync_ops.entity_id),
         (SELECT memo FROM pins WHERE id = sync_ops.pin_id)) AS label
     FROM sync_ops WHERE ${IS_FAILED_SYNC_OP} ORDER BY id`,
  );
}
