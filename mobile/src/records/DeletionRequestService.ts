import type { NewDeletionRequest } from '@ovoo/core';
import { v4 as generateUuid } from 'uuid';
import type { Database, Transaction } from '../database/Database';
import {
  type DeletionRequestItem,
  listDeletionRequests,
  upsertDeletionRequest,
} from '../database/deletionRequestRepository';
import { enqueueSyncOp } from '../database/syncOpRepository';
import type { Clock } from '../device';

export function enqueueDeletionRequest(
  transaction: Transaction,
  { id, requestedAt, projectIds }: NewDeletionRequest,
  nowMs: number,
): Promise<void> {
  const payload = { id, requestedAt, projectIds };
  return enqueueSyncOp(
    transaction,
    { entity: 'deletionRequest', entityId: id, projectId: null, pinId: null, payload },
    nowMs,
  );
}

export class DeletionRequestService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
  ) {}

  /** Newest first. A request has reached the server only when its `syncState` is `synced`. */
  listDeletionRequests(): Promise<DeletionRequestItem[]> {
    return listDeletionRequests(this.database);
  }

  /** `projectIds` are the projects that the confirmation dialog listed. */
  requestDeletion(projectIds: string[]): Promise<void> {
    return this.database.runTransaction(async transaction => {
      const nowMs = this.clock.getTimeMs();
      const request = {
        id: generateUuid(),
        requestedAt: new Date(nowMs).toISOString(),
        projectIds,
      };
      await upsertDeletionRequest(transaction, { ...request, status: 'sent' });
      await enqueueDeletionRequest(transaction, request, nowMs);
    });
  }
}
