import { Injectable } from '@nestjs/common';
import type { DocumentMimeType } from '@ovoo/core';
import type { SqlExecutor, Transaction } from '../database/sql-executor';

/** A photo has `pinId` and `projectId`, a document only `projectId`, and a tombstone may have neither. */
export interface MediaKey {
  id: string;
  ownerId: string;
  projectId: string | null;
  pinId: string | null;
}

export type MediaDetails =
  { width: number; height: number; takenAt: string } | { title: string; uploadedBy: string };

export interface MediaFile {
  filePath: string;
  mimeType: DocumentMimeType;
  bytes: number;
}

export interface LiveMedia extends MediaKey, MediaFile {
  deleted: false;
  kind: 'photo' | 'document';
  title: string | null;
  firstDownloadedAt: string | null;
}

export type StoredMedia =
  LiveMedia | (MediaKey & { deleted: true; kind: LiveMedia['kind'] | null });

@Injectable()
export class MediaRepository {
  findMedia(sql: SqlExecutor, id: string): Promise<StoredMedia | null> {
    const text = `
      SELECT id, owner_id AS "ownerId", project_id AS "projectId", pin_id AS "pinId", kind, deleted,
        file_path AS "filePath", mime_type AS "mimeType", bytes, title,
        first_downloaded_at AS "firstDownloadedAt"
      FROM media WHERE id = $1`;
    return sql.queryRow({ name: 'find-media', text }, [id]);
  }

  /** Returns no row when the id exists. */
  insertMedia(
    transaction: Transaction,
    media: MediaKey & MediaFile & MediaDetails,
  ): Promise<{ id: string }[]> {
    return transaction.queryRows(
      `INSERT INTO media (created_at, id, owner_id, project_id, pin_id, file_path, mime_type, bytes,
         width, height, taken_at, title, uploaded_by)
       SELECT now(), * FROM json_to_record($1) AS sent (
         id uuid, "ownerId" uuid, "projectId" uuid, "pinId" uuid,
         "filePath" text, "mimeType" text, bytes integer,
         width integer, height integer, "takenAt" timestamptz, title text, "uploadedBy" text)
       ON CONFLICT (id) DO NOTHING
       RETURNING id`,
      [JSON.stringify(media)],
    );
  }

  /** Stores a tombstone and queues the file. Returns no row when the id has another owner. */
  deleteMedia(transaction: Transaction, key: MediaKey): Promise<{ id: string }[]> {
    return transaction.queryRows(
      `WITH queued_file AS (
         INSERT INTO pending_file_deletions
         SELECT file_path FROM media WHERE id = $1 AND owner_id = $2 AND NOT deleted)
       INSERT INTO media (id, owner_id, project_id, pin_id, deleted) VALUES ($1, $2, $3, $4, true)
       ON CONFLICT (id) DO UPDATE SET
         project_id = $3, pin_id = $4, deleted = true, file_path = NULL, updated_at = now()
       WHERE media.owner_id = $2
       RETURNING id`,
      [key.id, key.ownerId, key.projectId, key.pinId],
    );
  }

  async recordDownload(sql: SqlExecutor, id: string): Promise<void> {
    await sql.execute(
      `UPDATE media SET first_downloaded_at = now()
       WHERE id = $1 AND first_downloaded_at IS NULL AND NOT deleted`,
      [id],
    );
  }
}
