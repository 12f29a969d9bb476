import type { TrackPoint } from '@ovoo/core';
import type { Transaction } from '../database/Database';
import { enqueuePoints } from '../database/pointQueueRepository';
import { appendTrackPoints } from '../track/trackStorage';

/** Stores recorded points together with their SyncOps. `points` must be in id order. */
export async function writeLocalPoints(
  transaction: Transaction,
  projectId: string,
  points: readonly TrackPoint[],
  nowMs: number,
): Promise<void> {
  const pointIds = points.map(point => point.id);
  await appendTrackPoints(transaction, projectId, points);
  await enqueuePoints(transaction, projectId, pointIds, nowMs);
}
