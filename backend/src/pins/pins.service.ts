import { Injectable } from '@nestjs/common';
import { resolvePinConflict, type PinList, type PinVersion } from '@ovoo/core';
import { uniq } from 'es-toolkit';
import { addOwnerId, mergeVersions } from '../common/merge-versions';
import { assertAllWritten, assertOwnership } from '../common/record-access';
import { DatabaseService } from '../database/database.service';
import type { Transaction } from '../database/sql-executor';
import { FileCleanupService } from '../media/file-cleanup.service';
import { ProjectAccessService } from '../projects/project-access.service';
import { ProjectsRepository } from '../projects/projects.repository';
import { PinsRepository, type CategoryCount } from './pins.repository';

function listProjectIds(pins: PinVersion[]): string[] {
  return uniq(pins.map(pin => pin.projectId));
}

@Injectable()
export class PinsService {
  constructor(
    private readonly database: DatabaseService,
    private readonly access: ProjectAccessService,
    private readonly projects: ProjectsRepository,
    private readonly pins: PinsRepository,
    private readonly fileCleanup: FileCleanupService,
  ) {}

  async syncPins(ownerId: string, sentVersions: PinVersion[]): Promise<PinVersion[]> {
    const versions = await this.access.runOwnerTransaction(ownerId, transaction =>
      this.mergePins(transaction, ownerId, sentVersions),
    );
    if (sentVersions.some(version => version.deleted)) await this.fileCleanup.deletePendingFiles();
    return addOwnerId(versions, ownerId);
  }

  async listPins(userId: string, projectId: string): Promise<PinList> {
    await this.access.getOwnedProject(this.database, userId, projectId);
    // Photos are read first, so the pin of every listed photo is in the response.
    const photos = await this.pins.listPhotos(this.database, projectId);
    const pins = await this.pins.listPins(this.database, projectId);
    return { pins: addOwnerId(pins, userId), photos };
  }

  countByCategory(projectIds: string[]): Promise<CategoryCount[]> {
    return this.pins.countByCategory(this.database, projectIds);
  }

  private async mergePins(
    transaction: Transaction,
    ownerId: string,
    sentVersions: PinVersion[],
  ): Promise<PinVersion[]> {
    const storedVersions = await this.pins.findPins(
      transaction,
      sentVersions.map(({ id }) => id),
    );
    const allVersions = [...sentVersions, ...storedVersions];
    const projectIds = listProjectIds(allVersions);
    await this.projects.lockProjects(transaction, ownerId, projectIds);
    const projects = await this.projects.findProjects(transaction, projectIds);
    assertOwnership(
      ownerId,
      'projectId',
      allVersions.map(({ id, projectId }) => ({ id, ownerId: projects.get(projectId)?.ownerId })),
    );

    const parentIds = new Map(storedVersions.map(pin => [pin.id, pin.projectId]));
    const acceptedVersions = sentVersions.map((pin): PinVersion => {
      const projectId = parentIds.get(pin.id) ?? pin.projectId;
      parentIds.set(pin.id, projectId);
      if (pin.deleted || !projects.get(projectId)?.version.deleted) return { ...pin, projectId };
      const tombstone = storedVersions.find(({ id }) => id === pin.id);
      return tombstone ?? { id: pin.id, projectId, deleted: true, updatedAt: pin.updatedAt };
    });

    const { versions, changedVersions } = mergeVersions(
      storedVersions,
      acceptedVersions,
      resolvePinConflict,
    );
    if (changedVersions.length > 0) await this.writePins(transaction, changedVersions);
    return versions;
  }

  private async writePins(transaction: Transaction, versions: PinVersion[]): Promise<void> {
    const livePins = versions.filter(version => !version.deleted);
    const tombstones = versions.filter(version => version.deleted);
    assertAllWritten(versions, [
      ...(await this.pins.upsertPins(transaction, livePins)),
      ...(await this.pins.deletePins(transaction, tombstones)),
    ]);
    await this.projects.replaceContentRevisions(transaction, listProjectIds(versions));
  }
}
