import { MAX_BATCH_SIZE, type TrackPoint } from '@ovoo/core';
import { difference } from 'es-toolkit';
import type { Transaction } from '../database/Database';
import { insertPointRange, updatePointRange } from '../database/pointQueueRepository';
import { clearSyncOpFailures, markSyncOpRejected } from '../database/syncFailureRepository';
import type { SyncFailure, SyncOp } from '../database/syncOp';
import { deleteSyncOps, findSyncOp } from '../database/syncOpRepository';
import { listTrackPoints } from '../database/trackPointRepository';
import { classifyFailure, describeFailure, selectFailedRecords } from './failureClassification';
import { handlePushFailure } from './handlePushFailure';
import { runStage, SMALL_REQUEST_CONCURRENCY } from './runStage';
import { listDueSyncOps, sendRequest, type SyncCycle } from './syncCycle';

interface RejectedPoint {
  pointId: string;
  failure: SyncFailure;
}

/** Sends the batch again without the points that the server names, and resolves to those points. */
async function sendPoints(cycle: SyncCycle, points: TrackPoint[]): Promise<RejectedPoint[]> {
  try {
    await sendRequest(cycle, (api, signal) => api.pushPoints(points, signal));
    return [];
  } catch (error) {
    const rejectedPoints = selectFailedRecords(error, points, point => point.id);
    if (classifyFailure(error) !== 'rejection' || rejectedPoints.length === points.length)
      throw error;
    return [
      ...rejectedPoints.map(point => ({ pointId: point.id, failure: describeFailure(error) })),
      ...(await sendPoints(cycle, difference(points, rejectedPoints))),
    ];
  }
}

/** Removes the sent points from the range, which the recorder may have extended meanwhile. */
async function acknowledgePoints(
  transaction: Transaction,
  { id, payload: range }: SyncOp<'points'>,
  sentPoints: TrackPoint[],
): Promise<void> {
  const [nextPoint] = await listTrackPoints(transaction, range.projectId, {
    ...range,
    afterId: sentPoints.at(-1)?.id,
    limit: 1,
  });
  if (!nextPoint) return deleteSyncOps(transaction, 'id', id);
  const pointCount = Math.max(1, range.pointCount - sentPoints.length);
  await updatePointRange(transaction, id, { ...range, firstId: nextPoint.id, pointCount });
  await clearSyncOpFailures(transaction, id);
}

/** Resolves to `[queuedSyncOp]` if downloaded points have made its range larger than one batch. */
async function pushPointRange(
  cycle: SyncCycle,
  queuedSyncOp: SyncOp<'points'>,
): Promise<SyncOp<'points'>[]> {
  const { database, device } = cycle;
  const syncOp = await findSyncOp<'points'>(database, queuedSyncOp.id);
  if (!syncOp) return [];
  const { projectId } = syncOp.payload;
  const points = await listTrackPoints(database, projectId, {
    ...syncOp.payload,
    limit: MAX_BATCH_SIZE,
  });

  let rejectedPoints: RejectedPoint[];
  try {
    rejectedPoints = await sendPoints(cycle, points);
  } catch (error) {
    await handlePushFailure(cycle, [syncOp], error);
    return [];
  }

  await database.runTransaction(async transaction => {
    const currentSyncOp = await findSyncOp<'points'>(transaction, syncOp.id);
    if (!currentSyncOp) return;
    await acknowledgePoints(transaction, currentSyncOp, points);
    for (const { pointId, failure } of rejectedPoints) {
      const range = { projectId, firstId: pointId, lastId: pointId, pointCount: 1 };
      await markSyncOpRejected(
        transaction,
        await insertPointRange(transaction, range, device.clock.getTimeMs()),
        failure,
      );
    }
  });
  const lastSentId = points[MAX_BATCH_SIZE - 1]?.id;
  return lastSentId !== undefined && lastSentId < queuedSyncOp.payload.lastId ? [queuedSyncOp] : [];
}

export async function pushPoints(cycle: SyncCycle): Promise<void> {
  await runStage(cycle, {
    stage: 'points',
    items: await listDueSyncOps(cycle, 'points'),
    getWeight: syncOp => syncOp.payload.pointCount,
    concurrency: SMALL_REQUEST_CONCURRENCY,
    processItem: syncOp => pushPointRange(cycle, syncOp),
  });
}
