import type { Transaction } from '../database/Database';
import { markSyncOpFailed, markSyncOpRejected } from '../database/syncFailureRepository';
import type { SyncOp } from '../database/syncOp';
import {
  enqueueVersion,
  PIN_ENTITY,
  PROJECT_ENTITY,
  type RecordVersion,
  type SyncedEntity,
} from '../records/syncedEntities';
import { classifyFailure, describeFailure } from './failureClassification';
import { getRetryDelayMs } from './retryPolicy';
import type { SyncCycle } from './syncCycle';

async function enqueueMissingParent<Version extends RecordVersion>(
  transaction: Transaction,
  entity: SyncedEntity<Version>,
  parentId: string | null,
  nowMs: number,
): Promise<void> {
  const parent = parentId === null ? null : await entity.table.findVersion(transaction, parentId);
  // A parent deleted during the request has no children left to upload.
  if (!parent || parent.deleted) return;
  await entity.table.setUploaded(transaction, [parent.id], false);
  await enqueueVersion(transaction, entity, parent, nowMs);
}

/** Stores the failure of `syncOps`. Rethrows `error` if it ends the cycle. */
export async function handlePushFailure(
  cycle: SyncCycle,
  syncOps: readonly SyncOp[],
  error: unknown,
): Promise<void> {
  const failureKind = classifyFailure(error);
  if (cycle.signal.aborted || failureKind === 'interruption') throw error;

  const failure = describeFailure(error);
  const failedAtMs = cycle.device.clock.getTimeMs();
  await cycle.database.runTransaction(async transaction => {
    for (const syncOp of syncOps) {
      if (failureKind === 'rejection') {
        await markSyncOpRejected(transaction, syncOp.id, failure);
        continue;
      }
      await markSyncOpFailed(transaction, syncOp.id, {
        ...failure,
        failedAtMs,
        retryDelayMs: getRetryDelayMs(syncOp.attempts + 1),
      });
      cycle.failedSyncOps.push(syncOp);
      if (failureKind === 'parent_missing') {
        await (syncOp.entity === 'photo'
          ? enqueueMissingParent(transaction, PIN_ENTITY, syncOp.pinId, failedAtMs)
          : enqueueMissingParent(transaction, PROJECT_ENTITY, syncOp.projectId, failedAtMs));
      }
    }
  });
  if (failureKind === 'connection') throw error;
}
