import { Injectable } from '@nestjs/common';
import { ApiError, type DeletionRequest, type NewDeletionRequest } from '@ovoo/core';
import { difference, uniq } from 'es-toolkit';
import { assertOwnership } from '../common/record-access';
import { DatabaseService } from '../database/database.service';
import type { Transaction } from '../database/sql-executor';
import { ProjectAccessService } from '../projects/project-access.service';
import { ProjectDeletionsRepository } from '../projects/project-deletions.repository';
import { ProjectsRepository } from '../projects/projects.repository';
import { DeletionRequestsRepository } from './deletion-requests.repository';

@Injectable()
export class DeletionRequestsService {
  constructor(
    private readonly database: DatabaseService,
    private readonly access: ProjectAccessService,
    private readonly projects: ProjectsRepository,
    private readonly deletions: ProjectDeletionsRepository,
    private readonly requests: DeletionRequestsRepository,
  ) {}

  /** `projectIds` may include projects that the phone has not uploaded yet. */
  createRequest(userId: string, request: NewDeletionRequest): Promise<DeletionRequest> {
    const { id } = request;
    const projectIds = uniq(request.projectIds);
    return this.access.runOwnerTransaction(userId, async transaction => {
      const projects = await this.projects.findProjects(transaction, projectIds);
      assertOwnership(
        userId,
        'projectIds',
        Array.from(projects.values(), ({ ownerId }) => ({ id, ownerId })),
      );
      await this.requests.insertRequest(transaction, userId, { ...request, projectIds });
      const stored = await this.getRequest(transaction, id);
      assertOwnership(userId, 'id', [{ id, ownerId: stored.userId }]);
      return stored;
    });
  }

  listRequests(userId: string): Promise<DeletionRequest[]> {
    return this.requests.listRequests(this.database, userId);
  }

  /**
   * Erases the listed projects and everything that the user has deleted; tombstones remain. The
   * caller deletes the pending files after the commit.
   */
  async completeRequest(transaction: Transaction, id: string): Promise<void> {
    const request = await this.getRequest(transaction, id);
    if (request.status === 'done') return;
    await this.eraseRecords(transaction, request.userId, request.projectIds);
    await this.requests.markDone(transaction, id);
  }

  /** Like `completeRequest`, for every project of the user. */
  eraseUserRecords(transaction: Transaction, userId: string): Promise<void> {
    return this.eraseRecords(transaction, userId, 'all');
  }

  private async eraseRecords(
    transaction: Transaction,
    userId: string,
    coveredIds: string[] | 'all',
  ): Promise<void> {
    await this.access.lockOwner(transaction, userId);
    const projects = await this.projects.listProjects(transaction, userId);
    const ownedIds = projects.map(({ id }) => id);
    const deletedIds = projects.filter(project => project.deleted).map(({ id }) => id);
    await this.projects.lockProjects(transaction, userId, ownedIds);

    // An id that was never uploaded gets a tombstone too, which blocks its upload.
    const updatedAt = new Date().toISOString();
    const ids = difference(coveredIds === 'all' ? ownedIds : coveredIds, deletedIds);
    await this.deletions.deleteProjects(
      transaction,
      userId,
      ids.map(id => ({ id, deleted: true, updatedAt })),
    );
    await this.requests.eraseDeletedContent(transaction, userId);
  }

  private async getRequest(transaction: Transaction, id: string): Promise<DeletionRequest> {
    const request = await this.requests.findRequest(transaction, id);
    if (!request) throw new ApiError('record_not_found', `Deletion request ${id} does not exist`);
    return request;
  }
}
