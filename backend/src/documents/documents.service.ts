import { randomUUID } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import {
  ApiError,
  DOCUMENT_MIME_TYPES,
  type ConfirmationDocument,
  type DocumentUpload,
  type DocumentVersion,
} from '@ovoo/core';
import { DatabaseService } from '../database/database.service';
import type { Transaction } from '../database/sql-executor';
import { checkUploadType, type TypedUpload } from '../media/inspect-upload';
import type { Upload } from '../media/media-storage.service';
import { MediaWriterService } from '../media/media-writer.service';
import { MediaRepository } from '../media/media.repository';
import { ProjectAccessService } from '../projects/project-access.service';
import { ProjectsRepository } from '../projects/projects.repository';
import { DocumentsRepository } from './documents.repository';

export interface DocumentAssignment {
  projectId: string;
  title: string;
  uploadedBy: string;
}

function createMissingProjectError(projectId: string): ApiError {
  return new ApiError('record_not_found', `Project ${projectId} does not exist or is deleted`);
}

@Injectable()
export class DocumentsService {
  constructor(
    private readonly database: DatabaseService,
    private readonly access: ProjectAccessService,
    private readonly projects: ProjectsRepository,
    private readonly documents: DocumentsRepository,
    private readonly media: MediaRepository,
    private readonly writer: MediaWriterService,
  ) {}

  async listDocuments(userId: string, projectId: string): Promise<DocumentVersion[]> {
    await this.access.getOwnedProject(this.database, userId, projectId);
    return this.documents.listDocuments(this.database, projectId);
  }

  /** A staff member attaches a document to their own project. */
  async attachDocument(
    ownerId: string,
    projectId: string,
    fields: DocumentUpload,
    file: Upload | undefined,
  ): Promise<DocumentVersion> {
    const typedUpload = await checkUploadType(file, DOCUMENT_MIME_TYPES);
    const document = { ...fields, projectId, uploadedBy: ownerId };
    return this.access.runOwnerTransaction(ownerId, transaction =>
      this.addDocument(transaction, ownerId, document, typedUpload),
    );
  }

  /** An administrator assigns a document to any user's project. */
  async assignDocument(
    transaction: Transaction,
    assignment: DocumentAssignment,
    file: Upload | undefined,
  ): Promise<ConfirmationDocument> {
    const { projectId } = assignment;
    const typedUpload = await checkUploadType(file, DOCUMENT_MIME_TYPES);
    const project = (await this.projects.findProjects(transaction, [projectId])).get(projectId);
    if (!project) throw createMissingProjectError(projectId);
    await this.access.lockOwner(transaction, project.ownerId);
    const fields = { ...assignment, id: randomUUID() };
    const document = await this.addDocument(transaction, project.ownerId, fields, typedUpload);
    if (document.deleted) throw createMissingProjectError(projectId);
    return document;
  }

  /** An administrator removes a document. The caller deletes the pending files after the commit. */
  async removeDocument(transaction: Transaction, projectId: string, id: string): Promise<void> {
    const stored = await this.media.findMedia(transaction, id);
    if (stored?.kind !== 'document' || stored.projectId !== projectId || stored.deleted) {
      throw new ApiError('record_not_found', `Project ${projectId} has no document ${id}`);
    }
    await this.access.lockOwner(transaction, stored.ownerId);
    await this.writer.deleteMedia(transaction, stored);
  }

  private async addDocument(
    transaction: Transaction,
    ownerId: string,
    { id, projectId, title, uploadedBy }: DocumentAssignment & { id: string },
    typedUpload: TypedUpload,
  ): Promise<DocumentVersion> {
    const project = await this.access.getOwnedProject(transaction, ownerId, projectId, id);
    await this.writer.addMedia(transaction, {
      ...typedUpload,
      key: { id, ownerId, projectId, pinId: null },
      details: { title, uploadedBy },
      isParentDeleted: project.deleted,
    });
    return this.documents.getDocument(transaction, id);
  }
}
