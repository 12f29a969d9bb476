import type { DeletionRequest } from '@ovoo/core';
import type { SqlExecutor, Transaction } from './Database';
import { buildSyncStateColumns, type RecordSyncState } from './recordSyncState';

export type StoredDeletionRequest = Omit<DeletionRequest, 'userId'>;
export type DeletionRequestItem = StoredDeletionRequest & RecordSyncState;

export async function upsertDeletionRequest(
  transaction: Transaction,
  request: StoredDeletionRequest,
): Promise<void> {
  await transaction.execute(
    'REPLACE INTO deletion_requests (id, requested_at, project_ids, status) VALUES (?, ?, ?, ?)',
    [request.id, request.requestedAt, JSON.stringify(request.projectIds), request.status],
  );
  transaction.markChanged('deletionRequests');
}

/** Newest first. */
export async function listDeletionRequests(sql: SqlExecutor): Promise<DeletionRequestItem[]> {
  const rows = await sql.execute<Omit<DeletionRequestItem, 'projectIds'> & { projectIds: string }>(
    `SELECT id, requested_at AS requestedAt, project_ids AS projectIds, status,
       ${buildSyncStateColumns('sync_ops.entity_id = deletion_requests.id')}
     FROM deletion_requests ORDER BY requested_at DESC`,
  );
  return rows.map(row => ({ ...row, projectIds: JSON.parse(row.projectIds) as string[] }));
}
