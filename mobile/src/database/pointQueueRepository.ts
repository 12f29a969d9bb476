import { MAX_BATCH_SIZE } from '@ovoo/core';
import { chunk } from 'es-toolkit';
import type { SqlExecutor, Transaction } from './Database';
import type { PointRange, SyncOp } from './syncOp';
import { insertSyncOp, selectSyncOps } from './syncOpRepository';

const IS_PROJECT_POINT_OP = "project_id = ? AND entity = 'points'";

export function listPointSyncOps(sql: SqlExecutor, projectId: string): Promise<SyncOp<'points'>[]> {
  return selectSyncOps(sql, IS_PROJECT_POINT_OP, [projectId]);
}

/** Returns the new SyncOp's id. */
export function insertPointRange(
  sql: SqlExecutor,
  range: PointRange,
  nowMs: number,
): Promise<number> {
  return insertSyncOp(
    sql,
    {
      entity: 'points',
      entityId: range.firstId,
      projectId: range.projectId,
      pinId: null,
      payload: range,
    },
    nowMs,
  );
}

export async function updatePointRange(
  sql: SqlExecutor,
  syncOpId: number,
  range: PointRange,
): Promise<void> {
  await sql.execute('UPDATE sync_ops SET payload = ? WHERE id = ?', [
    JSON.stringify(range),
    syncOpId,
  ]);
}

/** Fills the project's last range to 500 points, then adds ranges. `pointIds` must be ascending. */
export async function enqueuePoints(
  transaction: Transaction,
  projectId: string,
  pointIds: readonly string[],
  nowMs: number,
): Promise<void> {
  const [firstPointId] = pointIds;
  if (firstPointId === undefined) return;
  const [lastOp] = await selectSyncOps<'points'>(
    transaction,
    `${IS_PROJECT_POINT_OP} ORDER BY id DESC LIMIT 1`,
    [projectId],
  );

  let appendedCount = 0;
  if (lastOp && !lastOp.isRejected && lastOp.payload.lastId < firstPointId) {
    const range = lastOp.payload;
    appendedCount = Math.min(pointIds.length, MAX_BATCH_SIZE - range.pointCount);
    const lastId = pointIds[appendedCount - 1];
    if (lastId !== undefined) {
      await updatePointRange(transaction, lastOp.id, {
        ...range,
        lastId,
        pointCount: range.pointCount + appendedCount,
      });
    }
  }
  for (const batchIds of chunk(pointIds.slice(appendedCount), MAX_BATCH_SIZE)) {
    const [firstId = firstPointId] = batchIds;
    await insertPointRange(
      transaction,
      { projectId, firstId, lastId: batchIds.at(-1) ?? firstId, pointCount: batchIds.length },
      nowMs,
    );
    transaction.markChanged('pointQueue');
  }

  // The project's sync state can change only with its first queued range.
  if (!lastOp) transaction.markChanged('syncOps');
}
