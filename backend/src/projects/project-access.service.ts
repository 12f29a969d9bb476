import { Injectable } from '@nestjs/common';
import { ApiError, type ProjectVersion } from '@ovoo/core';
import { assertOwnedRecord } from '../common/record-access';
import { DatabaseService } from '../database/database.service';
import type { SqlExecutor, Transaction } from '../database/sql-executor';
import { ProjectsRepository } from './projects.repository';

/**
 * Lock order: the owner's `users` row, then `projects` rows by id, then any child. Every write of a
 * record takes the owner lock, so what it has read stays current until it commits. Point ingest is
 * the exception: it locks only its `projects` rows.
 */
@Injectable()
export class ProjectAccessService {
  constructor(
    private readonly database: DatabaseService,
    private readonly projects: ProjectsRepository,
  ) {}

  runOwnerTransaction<Result>(
    ownerId: string,
    work: (transaction: Transaction) => Promise<Result>,
  ): Promise<Result> {
    return this.database.runTransaction(async transaction => {
      if (!(await this.projects.lockOwner(transaction, ownerId))) {
        throw new ApiError('token_invalid', 'The account was erased');
      }
      return work(transaction);
    });
  }

  /** Takes the owner lock on behalf of an administrator. */
  async lockOwner(transaction: Transaction, ownerId: string): Promise<void> {
    if (!(await this.projects.lockOwner(transaction, ownerId))) {
      throw new ApiError('record_not_found', `User ${ownerId} does not exist`);
    }
  }

  /** A rejection lists `recordId`. */
  async getOwnedProject(
    sql: SqlExecutor,
    userId: string,
    projectId: string,
    recordId = projectId,
  ): Promise<ProjectVersion> {
    const stored = (await this.projects.findProjects(sql, [projectId])).get(projectId);
    assertOwnedRecord(userId, 'projectId', recordId, stored);
    return stored.version;
  }
}
