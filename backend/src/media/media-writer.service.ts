import { Injectable } from '@nestjs/common';
import { ApiError } from '@ovoo/core';
import { assertAllWritten, assertOwnedRecord } from '../common/record-access';
import type { Transaction } from '../database/sql-executor';
import { ProjectsRepository } from '../projects/projects.repository';
import type { TypedUpload } from './inspect-upload';
import { MediaStorageService } from './media-storage.service';
import { MediaRepository, type MediaDetails, type MediaKey } from './media.repository';

export interface NewMedia extends TypedUpload {
  key: MediaKey & { projectId: string };
  details: MediaDetails;
  isParentDeleted: boolean;
}

/** The writes that photos and documents share. The caller holds the owner lock. */
@Injectable()
export class MediaWriterService {
  constructor(
    private readonly projects: ProjectsRepository,
    private readonly media: MediaRepository,
    private readonly storage: MediaStorageService,
  ) {}

  /** Media is immutable, so a known id changes nothing. */
  async addMedia(transaction: Transaction, newMedia: NewMedia): Promise<void> {
    const { key, details, upload, mimeType, isParentDeleted } = newMedia;
    const stored = await this.media.findMedia(transaction, key.id);
    if (stored) assertOwnedRecord(key.ownerId, 'id', key.id, stored);
    if (stored?.kind) {
      if (stored.kind === (key.pinId ? 'photo' : 'document')) return;
      throw new ApiError('validation_failed', `id: Already identifies a ${stored.kind}`, [key.id]);
    }
    if (stored || isParentDeleted) return this.deleteMedia(transaction, key);

    const filePath = await this.storage.storeUpload(upload, key.projectId);
    const row = { ...key, ...details, filePath, mimeType, bytes: upload.size };
    assertAllWritten([key], await this.media.insertMedia(transaction, row));
    await this.projects.replaceContentRevisions(transaction, [key.projectId]);
  }

  async deleteMedia(transaction: Transaction, key: MediaKey): Promise<void> {
    assertAllWritten([key], await this.media.deleteMedia(transaction, key));
    if (key.projectId) await this.projects.replaceContentRevisions(transaction, [key.projectId]);
  }
}
