import {
  documentListSchema,
  documentVersionSchema,
  type ConfirmationDocument,
  type DocumentVersion,
} from '@ovoo/core';
import type { ApiTransport, TransferFile } from './ApiTransport';

export interface DocumentsApi {
  listDocuments(projectId: string, signal?: AbortSignal): Promise<DocumentVersion[]>;
  /** Resolves to a tombstone if the document or its project is deleted on the server. */
  uploadDocument(
    document: Pick<ConfirmationDocument, 'id' | 'projectId' | 'title' | 'mimeType'>,
    file: TransferFile,
    signal?: AbortSignal,
  ): Promise<DocumentVersion>;
}

export function createDocumentsApi(transport: ApiTransport): DocumentsApi {
  return {
    async listDocuments(projectId, signal) {
      const response = await transport.requestJson(
        { method: 'GET', path: `/projects/${projectId}/documents`, signal },
        documentListSchema,
      );
      return response.documents;
    },
    uploadDocument: ({ id, projectId, title, mimeType }, file, signal) =>
      transport.uploadFile(
        { path: `/projects/${projectId}/documents`, fields: { id, title }, mimeType },
        file,
        documentVersionSchema,
        signal,
      ),
  };
}
