import { Injectable } from '@nestjs/common';
import { ApiError, type MediaParent, type PhotoUpload, type User } from '@ovoo/core';
import { assertOwnedRecord } from '../common/record-access';
import type { Transaction } from '../database/sql-executor';
import { PinsRepository } from '../pins/pins.repository';
import { ProjectAccessService } from '../projects/project-access.service';
import { FileCleanupService } from './file-cleanup.service';
import { checkUploadType, readPhotoSize } from './inspect-upload';
import type { Upload } from './media-storage.service';
import { MediaWriterService } from './media-writer.service';
import { MediaRepository, type MediaKey } from './media.repository';

@Injectable()
export class MediaService {
  constructor(
    private readonly access: ProjectAccessService,
    private readonly pins: PinsRepository,
    private readonly media: MediaRepository,
    private readonly writer: MediaWriterService,
    private readonly fileCleanup: FileCleanupService,
  ) {}

  async addPhoto(ownerId: string, fields: PhotoUpload, file: Upload | undefined): Promise<void> {
    const { id, pinId, takenAt } = fields;
    const typedUpload = await checkUploadType(file, ['image/jpeg']);
    const size = await readPhotoSize(typedUpload.upload);
    await this.access.runOwnerTransaction(ownerId, async transaction => {
      const pin = await this.pins.findOwnership(transaction, pinId);
      assertOwnedRecord(ownerId, 'pinId', id, pin);
      await this.writer.addMedia(transaction, {
        ...typedUpload,
        key: { id, ownerId, projectId: pin.projectId, pinId },
        details: { ...size, takenAt },
        isParentDeleted: pin.deleted,
      });
    });
  }

  async deleteMedia(user: User, id: string, parent: MediaParent): Promise<void> {
    if (parent.pinId && parent.projectId) {
      throw new ApiError('validation_failed', 'pinId: Must not be combined with projectId');
    }
    await this.access.runOwnerTransaction(user.id, async transaction => {
      const stored = await this.media.findMedia(transaction, id);
      if (stored) assertOwnedRecord(user.id, 'remoteId', id, stored);
      const key = stored?.kind ? stored : await this.createKey(transaction, user.id, id, parent);
      if (stored?.deleted && stored.projectId === key.projectId) return;
      if (key.projectId && !key.pinId && user.role !== 'staff') {
        throw new ApiError('role_forbidden', 'Deleting a document requires the role staff', [id]);
      }
      await this.writer.deleteMedia(transaction, key);
    });
    await this.fileCleanup.deletePendingFiles();
  }

  private async createKey(
    transaction: Transaction,
    ownerId: string,
    id: string,
    { pinId, projectId }: MediaParent,
  ): Promise<MediaKey> {
    if (pinId) {
      const pin = await this.pins.findOwnership(transaction, pinId);
      assertOwnedRecord(ownerId, 'pinId', id, pin);
      return { id, ownerId, projectId: pin.projectId, pinId };
    }
    if (projectId) await this.access.getOwnedProject(transaction, ownerId, projectId, id);
    return { id, ownerId, projectId: projectId ?? null, pinId: null };
  }
}
