import { deriveDocumentTitle, type DocumentMimeType, FILE_EXTENSIONS, type User } from '@ovoo/core';
import { v4 as generateUuid } from 'uuid';
import type { Database } from '../database/Database';
import {
  type DocumentRow,
  documentTable,
  listDocumentRows,
  type StoredDocument,
} from '../database/documentRepository';
import type { DeviceServices } from '../device';
import { getLocalDate } from '../records/localDate';
import { getDocumentPath } from '../records/mediaPaths';
import { requireProject } from '../records/projectWrites';
import { RecordError } from '../records/RecordError';
import { DOCUMENT_ENTITY, writeLocalVersion } from '../records/syncedEntities';
import { validateDocumentFile } from './documentValidation';
import type { MediaStore } from './MediaStore';
import { type ConversionDevice, convertImageToPdf, convertPdfToImage } from './pdfConversion';
import { createSharedFilePath } from './sharedFiles';

export interface DocumentItem extends Omit<DocumentRow, 'hasFile'> {
  /** `path` is for `PdfView` and `uri` for `Image`. Null until the document is downloaded. */
  file: { path: string; uri: string } | null;
}

type DocumentDevice = ConversionDevice &
  Pick<DeviceServices, 'clock' | 'documentPicker' | 'shareSheet'>;

export class DocumentService {
  constructor(
    private readonly database: Database,
    private readonly device: DocumentDevice,
    private readonly mediaStore: MediaStore,
    private readonly getUser: () => User,
  ) {}

  async listDocuments(projectId: string): Promise<DocumentItem[]> {
    const rows = await listDocumentRows(this.database, { projectId });
    return Promise.all(rows.map(row => this.createItem(row)));
  }

  /** Resolves to null for an unknown or deleted document. */
  async findDocument(documentId: string): Promise<DocumentItem | null> {
    const [row] = await listDocumentRows(this.database, { documentId });
    return row ? this.createItem(row) : null;
  }

  /** Opens the file picker. Resolves to the new document's id, or to null on cancellation. */
  async attachDocument(projectId: string): Promise<string | null> {
    const { clock, documentPicker, fileSystem } = this.device;
    const uploadedBy = this.requireStaffId();
    const pickedFile = await documentPicker.pickDocument(Object.keys(FILE_EXTENSIONS));
    if (!pickedFile) return null;
    try {
      const nowMs = clock.getTimeMs();
      const document: StoredDocument = {
        ...(await validateDocumentFile(this.device, pickedFile.path)),
        id: generateUuid(),
        projectId,
        title: deriveDocumentTitle(pickedFile.fileName ?? '') || getLocalDate(clock, nowMs),
        uploadedBy,
        createdAt: new Date(nowMs).toISOString(),
        deleted: false,
      };
      await this.mediaStore.storeFiles(
        { [getDocumentPath(document.id, document.mimeType)]: pickedFile.path },
        async transaction => {
          await requireProject(transaction, projectId);
          await writeLocalVersion(transaction, DOCUMENT_ENTITY, document, nowMs);
          return documentTable.markFileStored(transaction, document.id);
        },
      );
      return document.id;
    } finally {
      await fileSystem.deletePath(pickedFile.path);
    }
  }

  removeDocument(documentId: string): Promise<void> {
    return this.database.runTransaction(async transaction => {
      this.requireStaffId();
      const [document] = await listDocumentRows(transaction, { documentId });
      if (!document) return;
      const nowMs = this.device.clock.getTimeMs();
      const updatedAt = new Date(nowMs).toISOString();
      await writeLocalVersion(
        transaction,
        DOCUMENT_ENTITY,
        { id: documentId, projectId: document.projectId, deleted: true, updatedAt },
        nowMs,
      );
    });
  }

  /** Opens the share sheet with the document, converted if it is not already in `format`. */
  async shareDocument(documentId: string, format: 'pdf' | 'image'): Promise<void> {
    const { fileSystem, shareSheet } = this.device;
    const document = await this.findDocument(documentId);
    if (!document)
      throw new RecordError('record_deleted', `Document ${documentId} is unknown or deleted`);
    const { file, title } = document;
    if (!file)
      throw new RecordError('file_not_downloaded', `Document ${documentId} has no local file`);

    const needsConversion = (format === 'pdf') !== (document.mimeType === 'application/pdf');
    const convertedType: DocumentMimeType = format === 'pdf' ? 'application/pdf' : 'image/png';
    const mimeType = needsConversion ? convertedType : document.mimeType;
    const sharedPath = await createSharedFilePath(fileSystem, title, FILE_EXTENSIONS[mimeType]);
    if (!needsConversion) {
      await fileSystem.copyFile(file.path, sharedPath);
    } else if (format === 'pdf') {
      await fileSystem.writeBytes(
        sharedPath,
        await convertImageToPdf(this.device, file.path, title),
      );
    } else {
      await fileSystem.moveFile(await convertPdfToImage(this.device, file.path), sharedPath);
    }
    await shareSheet.shareFile(sharedPath, mimeType);
  }

  private requireStaffId(): string {
    const { id, role } = this.getUser();
    if (role !== 'staff')
      throw new RecordError('role_forbidden', `Role ${role} cannot change documents`);
    return id;
  }

  private async createItem({ hasFile, ...document }: DocumentRow): Promise<DocumentItem> {
    const path = getDocumentPath(document.id, document.mimeType);
    return {
      ...document,
      file: hasFile
        ? {
            path: this.mediaStore.getAbsolutePath(path),
            uri: await this.mediaStore.getFileUri(path),
          }
        : null,
    };
  }
}
