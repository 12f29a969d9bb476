import { randomUUID } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import {
  projectSchema,
  resolveProjectConflict,
  type ListedProject,
  type Project,
  type ProjectFields,
  type ProjectVersion,
} from '@ovoo/core';
import { addOwnerId, mergeVersions } from '../common/merge-versions';
import { assertAllWritten, assertOwnership } from '../common/record-access';
import { DatabaseService } from '../database/database.service';
import type { Transaction } from '../database/sql-executor';
import { FileCleanupService } from '../media/file-cleanup.service';
import { ProjectAccessService } from './project-access.service';
import { ProjectDeletionsRepository } from './project-deletions.repository';
import { ProjectsRepository } from './projects.repository';

@Injectable()
export class ProjectsService {
  constructor(
    private readonly database: DatabaseService,
    private readonly access: ProjectAccessService,
    private readonly projects: ProjectsRepository,
    private readonly deletions: ProjectDeletionsRepository,
    private readonly fileCleanup: FileCleanupService,
  ) {}

  async syncProjects(ownerId: string, sentVersions: ProjectVersion[]): Promise<ProjectVersion[]> {
    const versions = await this.access.runOwnerTransaction(ownerId, transaction =>
      this.mergeProjects(transaction, ownerId, sentVersions),
    );
    if (sentVersions.some(version => version.deleted)) await this.fileCleanup.deletePendingFiles();
    return addOwnerId(versions, ownerId);
  }

  async listProjects(ownerId: string): Promise<ListedProject[]> {
    const projects = await this.projects.listProjects(this.database, ownerId);
    await this.projects.recordSync(this.database, ownerId);
    return addOwnerId(projects, ownerId);
  }

  async createDraft(
    transaction: Transaction,
    ownerId: string,
    fields: ProjectFields,
  ): Promise<Project> {
    const now = new Date().toISOString();
    const project = projectSchema.parse({
      ...fields,
      id: randomUUID(),
      status: 'draft',
      createdAt: now,
      updatedAt: now,
    });
    await this.access.lockOwner(transaction, ownerId);
    await this.mergeProjects(transaction, ownerId, [project]);
    return project;
  }

  private async mergeProjects(
    transaction: Transaction,
    ownerId: string,
    sentVersions: ProjectVersion[],
  ): Promise<ProjectVersion[]> {
    const ids = sentVersions.map(({ id }) => id);
    await this.projects.lockProjects(transaction, ownerId, ids);
    const storedProjects = [...(await this.projects.findProjects(transaction, ids)).values()];
    assertOwnership(
      ownerId,
      'id',
      storedProjects.map(stored => ({ id: stored.version.id, ownerId: stored.ownerId })),
    );

    const { versions, changedVersions } = mergeVersions(
      storedProjects.map(stored => stored.version),
      sentVersions,
      resolveProjectConflict,
    );
    const liveProjects = changedVersions.filter(version => !version.deleted);
    const tombstones = changedVersions.filter(version => version.deleted);
    assertAllWritten(changedVersions, [
      ...(await this.projects.upsertProjects(transaction, ownerId, liveProjects)),
      ...(await this.deletions.deleteProjects(transaction, ownerId, tombstones)),
    ]);
    return versions;
  }
}
