import type { SqlValue } from '../device';
import type { SqlExecutor, Transaction } from './Database';
import type { NewSyncOp, SyncEntity, SyncOp, SyncPayloads } from './syncOp';

// A child waits only for a parent that the server lacks, not for a queued edit of that parent.
const IS_PARENT_UPLOADED = `CASE
  WHEN entity = 'photo' THEN (SELECT is_uploaded FROM pins WHERE id = sync_ops.pin_id)
  WHEN entity IN ('points', 'pin', 'document')
    THEN (SELECT is_uploaded FROM projects WHERE id = sync_ops.project_id)
  ELSE 1 END`;

/** `condition` is SQL text; values go in `parameters`. */
export async function selectSyncOps<Entity extends SyncEntity>(
  sql: SqlExecutor,
  condition: string,
  parameters: SqlValue[],
): Promise<SyncOp<Entity>[]> {
  const rows = await sql.execute<Omit<SyncOp<Entity>, 'payload'> & { payload: string }>(
    `SELECT id, entity, entity_id AS entityId, project_id AS projectId, pin_id AS pinId, payload,
       attempts, isolated_failure_count AS isolatedFailureCount, failed_at_ms AS failedAtMs,
       retry_delay_ms AS retryDelayMs, is_rejected AS isRejected
     FROM sync_ops WHERE ${condition}`,
    parameters,
  );
  return rows.map(row => ({ ...row, payload: JSON.parse(row.payload) as SyncPayloads[Entity] }));
}

/** Returns the new SyncOp's id. */
export async function insertSyncOp(
  sql: SqlExecutor,
  syncOp: NewSyncOp,
  nowMs: number,
): Promise<number> {
  const { entity, entityId, projectId, pinId, payload } = syncOp;
  const operation = 'deleted' in payload && payload.deleted ? 'delete' : 'upsert';
  await sql.execute(
    `INSERT INTO sync_ops (entity, entity_id, project_id, pin_id, op, payload, created_at)
     VALUES (?, ?, ?, ?, ?, ?, ?)`,
    [
      entity,
      entityId,
      projectId,
      pinId,
      operation,
      JSON.stringify(payload),
      new Date(nowMs).toISOString(),
    ],
  );
  return getLastSyncOpId(sql);
}

/** Replaces the record's queued SyncOp. The new id keeps it queued if the old one is in flight. */
export async function enqueueSyncOp(
  transaction: Transaction,
  syncOp: NewSyncOp,
  nowMs: number,
): Promise<void> {
  await deleteSyncOps(transaction, 'entity_id', syncOp.entityId);
  await insertSyncOp(transaction, syncOp, nowMs);
  transaction.markChanged('recordQueue');
}

export async function deleteSyncOps(
  transaction: Transaction,
  column: 'id' | 'entity_id' | 'project_id' | 'pin_id',
  value: string | number,
): Promise<void> {
  await transaction.execute(`DELETE FROM sync_ops WHERE ${column} = ?`, [value]);
  transaction.markChanged('syncOps');
}

export async function getLastSyncOpId(sql: SqlExecutor): Promise<number> {
  const [row] = await sql.execute<{ id: number | null }>('SELECT max(id) AS id FROM sync_ops');
  return row?.id ?? 0;
}

export async function findSyncOp<Entity extends SyncEntity>(
  sql: SqlExecutor,
  syncOpId: number,
): Promise<SyncOp<Entity> | null> {
  const [syncOp] = await selectSyncOps<Entity>(sql, 'id = ?', [syncOpId]);
  return syncOp ?? null;
}

/** Returns the SyncOps that are neither rejected nor waiting for a parent, fewest attempts first. */
export function listSendableSyncOps<Entity extends SyncEntity>(
  sql: SqlExecutor,
  entity?: Entity,
): Promise<SyncOp<Entity>[]> {
  return selectSyncOps(
    sql,
    `entity = coalesce(?, entity) AND NOT is_rejected AND ${IS_PARENT_UPLOADED} ORDER BY attempts, id`,
    [entity ?? null],
  );
}

export async function listQueuedEntityIds(
  sql: SqlExecutor,
  entity: SyncEntity,
): Promise<Set<string>> {
  const rows = await sql.execute<{ entityId: string }>(
    'SELECT entity_id AS entityId FROM sync_ops WHERE entity = ?',
    [entity],
  );
  return new Set(rows.map(row => row.entityId));
}
