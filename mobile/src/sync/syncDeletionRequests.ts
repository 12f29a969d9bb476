import { listDeletionRequests, upsertDeletionRequest } from '../database/deletionRequestRepository';
import { deleteSyncOps } from '../database/syncOpRepository';
import { enqueueDeletionRequest } from '../records/DeletionRequestService';
import { handlePushFailure } from './handlePushFailure';
import { runStage } from './runStage';
import { listDueSyncOps, sendRequest, type SyncCycle } from './syncCycle';

export async function pushDeletionRequests(cycle: SyncCycle): Promise<void> {
  await runStage(cycle, {
    stage: 'deletionRequests',
    items: await listDueSyncOps(cycle, 'deletionRequest'),
    async processItem(syncOp) {
      try {
        await sendRequest(cycle, (api, signal) =>
          api.createDeletionRequest(syncOp.payload, signal),
        );
      } catch (error) {
        return handlePushFailure(cycle, [syncOp], error);
      }
      await cycle.database.runTransaction(transaction =>
        deleteSyncOps(transaction, 'id', syncOp.id),
      );
    },
  });
}

export async function pullDeletionRequests(cycle: SyncCycle): Promise<void> {
  const remoteRequests = await sendRequest(cycle, (api, signal) =>
    api.listDeletionRequests(signal),
  );
  await cycle.database.runTransaction(async transaction => {
    const unlistedRequests = new Map(
      (await listDeletionRequests(transaction)).map(request => [request.id, request]),
    );
    for (const request of remoteRequests) {
      if (unlistedRequests.get(request.id)?.status !== request.status)
        await upsertDeletionRequest(transaction, request);
      unlistedRequests.delete(request.id);
    }
    for (const request of unlistedRequests.values()) {
      if (request.syncState === 'synced')
        await enqueueDeletionRequest(transaction, request, cycle.device.clock.getTimeMs());
    }
  });
}
