import { Injectable } from '@nestjs/common';
import { documentVersionSchema, type DocumentVersion } from '@ovoo/core';
import type { SqlExecutor } from '../database/sql-executor';

const SELECT_DOCUMENTS = `
  SELECT id, project_id AS "projectId", title, mime_type AS "mimeType", id AS "remoteId", bytes,
    uploaded_by AS "uploadedBy", created_at AS "createdAt", updated_at AS "updatedAt", deleted
  FROM media WHERE kind = 'document'`;

/** Parsing a row drops the content of a soft-deleted document. */
@Injectable()
export class DocumentsRepository {
  async getDocument(sql: SqlExecutor, id: string): Promise<DocumentVersion> {
    return documentVersionSchema.parse(await sql.queryRow(`${SELECT_DOCUMENTS} AND id = $1`, [id]));
  }

  async listDocuments(sql: SqlExecutor, projectId: string): Promise<DocumentVersion[]> {
    const rows = await sql.queryRows(
      `${SELECT_DOCUMENTS} AND project_id = $1 ORDER BY updated_at, id`,
      [projectId],
    );
    return rows.map(row => documentVersionSchema.parse(row));
  }
}
