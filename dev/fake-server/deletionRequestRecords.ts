import type { DeletionRequest, NewDeletionRequest } from '@ovoo/core';
import { storeProjects } from './projectRecords';
import { assertAccess, listVersions, type Tables } from './tables';

export function listDeletionRequests(tables: Tables, userId: string): DeletionRequest[] {
  return listVersions(tables.deletionRequests).filter(request => request.userId === userId);
}

/** Returns the stored request, which a repeated id does not change. */
export function storeDeletionRequest(
  tables: Tables,
  userId: string,
  request: NewDeletionRequest,
): DeletionRequest {
  const row = tables.deletionRequests.get(request.id);
  const projectRows = request.projectIds.map(projectId => tables.projects.get(projectId));
  assertAccess(userId, [{ id: request.id, rows: [row, ...projectRows] }]);
  const version = row?.version ?? { ...request, userId, status: 'sent' };
  tables.deletionRequests.set(request.id, { ownerId: userId, version });
  return version;
}

/** Has the effect of an administrator completing every open request of `userId`. */
export function completeDeletionRequests(tables: Tables, userId: string): void {
  const updatedAt = new Date().toISOString();
  for (const request of listDeletionRequests(tables, userId)) {
    const tombstones = request.projectIds.map(id => ({ id, deleted: true as const, updatedAt }));
    storeProjects(tables, userId, tombstones);
    request.status = 'done';
  }
}
