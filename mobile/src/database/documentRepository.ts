import type { ConfirmationDocument, DocumentVersion } from '@ovoo/core';
import type { SqlExecutor } from './Database';
import { buildFilter } from './filters';
import { MediaTable } from './mediaTable';
import { buildSyncStateColumns, type RecordSyncState } from './recordSyncState';

/** `remoteId` always equals `id`, so it is not stored. */
export type StoredDocument = Omit<ConfirmationDocument, 'remoteId'>;
export type StoredDocumentVersion = StoredDocument | Extract<DocumentVersion, { deleted: true }>;

export const documentTable = new MediaTable<StoredDocumentVersion>(
  'documents',
  ['projectId'],
  ['title', 'mimeType', 'bytes', 'uploadedBy', 'createdAt'],
);

export interface DocumentRow extends Omit<StoredDocument, 'deleted'>, RecordSyncState {
  hasFile: 0 | 1;
}

export function listDocumentVersions(
  sql: SqlExecutor,
  projectId: string,
): Promise<StoredDocumentVersion[]> {
  return documentTable.listVersions(sql, 'project_id = ?', [projectId]);
}

/** Returns the documents that are not deleted, newest first. */
export function listDocumentRows(
  sql: SqlExecutor,
  query: { projectId?: string; documentId?: string },
): Promise<DocumentRow[]> {
  const { condition, parameters } = buildFilter({
    'project_id = ?': query.projectId,
    'id = ?': query.documentId,
  });
  return sql.execute(
    `SELECT ${documentTable.selectList}, has_file AS hasFile,
       ${buildSyncStateColumns('sync_ops.entity_id = documents.id')}
     FROM documents WHERE deleted = 0 AND ${condition} ORDER BY created_at DESC, id`,
    parameters,
  );
}

/** Returns the documents of opened or unfinished projects whose file is on the server only. */
export async function listDownloadableDocuments(sql: SqlExecutor): Promise<StoredDocument[]> {
  const condition = `deleted = 0 AND has_file = 0 AND is_uploaded
    AND project_id IN (SELECT id FROM projects WHERE is_opened OR status <> 'ended')
    ORDER BY bytes`;
  return (await documentTable.listVersions(sql, condition)) as StoredDocument[];
}
