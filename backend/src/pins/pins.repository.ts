import { Injectable } from '@nestjs/common';
import {
  photoVersionSchema,
  type CategoryId,
  type PhotoVersion,
  type Pin,
  type PinVersion,
} from '@ovoo/core';
import { pick } from 'es-toolkit';
import type { SqlExecutor, Transaction } from '../database/sql-executor';

export interface CategoryCount {
  projectId: string;
  localDate: string;
  categoryId: CategoryId;
  pinCount: number;
}

const PIN_COLUMNS = `
  id, project_id AS "projectId", category_id AS "categoryId", lat, lng, memo,
  local_date AS "localDate", created_at AS "createdAt", updated_at AS "updatedAt", deleted`;

/** The row of a soft-deleted pin still has content, which must not leave the repository. */
function toVersion(row: PinVersion): PinVersion {
  return row.deleted ? pick(row, ['id', 'projectId', 'deleted', 'updatedAt']) : row;
}

@Injectable()
export class PinsRepository {
  async findPins(sql: SqlExecutor, ids: string[]): Promise<PinVersion[]> {
    const text = `SELECT ${PIN_COLUMNS} FROM pins WHERE id = ANY ($1)`;
    return (await sql.queryRows<PinVersion>(text, [ids])).map(toVersion);
  }

  findOwnership(
    sql: SqlExecutor,
    id: string,
  ): Promise<{ ownerId: string; projectId: string; deleted: boolean } | null> {
    const text = `
      SELECT owner_id AS "ownerId", project_id AS "projectId", pins.deleted
      FROM pins JOIN projects ON projects.id = project_id WHERE pins.id = $1`;
    return sql.queryRow({ name: 'find-pin-ownership', text }, [id]);
  }

  async listPins(sql: SqlExecutor, projectId: string): Promise<PinVersion[]> {
    const text = `SELECT ${PIN_COLUMNS} FROM pins WHERE project_id = $1 ORDER BY id`;
    return (await sql.queryRows<PinVersion>(text, [projectId])).map(toVersion);
  }

  async listPhotos(sql: SqlExecutor, projectId: string): Promise<PhotoVersion[]> {
    const rows = await sql.queryRows(
      `SELECT id, pin_id AS "pinId", id AS "remoteId", width, height, bytes,
         taken_at AS "takenAt", updated_at AS "updatedAt", deleted
       FROM media WHERE project_id = $1 AND kind = 'photo' ORDER BY id`,
      [projectId],
    );
    // Parsing a row drops the content of a soft-deleted photo.
    return rows.map(row => photoVersionSchema.parse(row));
  }

  /** Returns the written rows, which exclude those stored under another project. */
  upsertPins(transaction: Transaction, pins: Pin[]): Promise<{ id: string }[]> {
    return transaction.queryRows(
      `INSERT INTO pins (id, project_id, category_id, lat, lng, memo, local_date, created_at, updated_at)
       SELECT * FROM json_to_recordset($1) AS sent (
         id uuid, "projectId" uuid, "categoryId" text, lat float8, lng float8, memo text,
         "localDate" date, "createdAt" timestamptz, "updatedAt" timestamptz)
       ORDER BY id
       ON CONFLICT (id) DO UPDATE SET
         category_id = excluded.category_id, lat = excluded.lat, lng = excluded.lng,
         memo = excluded.memo, local_date = excluded.local_date,
         created_at = excluded.created_at, updated_at = excluded.updated_at
       WHERE pins.project_id = excluded.project_id
       RETURNING id`,
      [JSON.stringify(pins)],
    );
  }

  /** Stores the tombstones, soft-deletes their photos and queues the files. Returns as `upsertPins`. */
  async deletePins(transaction: Transaction, tombstones: PinVersion[]): Promise<{ id: string }[]> {
    if (tombstones.length === 0) return [];
    return transaction.queryRows(
      `WITH deleted_pins AS (
         INSERT INTO pins (deleted, id, project_id, updated_at)
         SELECT true, * FROM json_to_recordset($1)
           AS sent (id uuid, "projectId" uuid, "updatedAt" timestamptz)
         ORDER BY id
         ON CONFLICT (id) DO UPDATE SET deleted = true, updated_at = excluded.updated_at
         WHERE pins.project_id = excluded.project_id
         RETURNING id, updated_at),
       deleted_photos AS (
         UPDATE media SET deleted = true, file_path = NULL, updated_at = deleted_pins.updated_at
         FROM deleted_pins WHERE pin_id = deleted_pins.id AND NOT deleted),
       queued_files AS (
         INSERT INTO pending_file_deletions
         SELECT file_path FROM media JOIN deleted_pins ON pin_id = deleted_pins.id WHERE NOT deleted)
       SELECT id FROM deleted_pins`,
      [JSON.stringify(tombstones)],
    );
  }

  countByCategory(sql: SqlExecutor, projectIds: string[]): Promise<CategoryCount[]> {
    return sql.queryRows(
      `SELECT project_id AS "projectId", local_date AS "localDate", category_id AS "categoryId",
         count(*) AS "pinCount"
       FROM pins WHERE project_id = ANY ($1) AND NOT deleted
       GROUP BY project_id, local_date, category_id ORDER BY project_id, local_date, category_id`,
      [projectIds],
    );
  }
}
