import { Injectable } from '@nestjs/common';
import type { Tombstone } from '@ovoo/core';
import type { Transaction } from '../database/sql-executor';

@Injectable()
export class ProjectDeletionsRepository {
  /**
   * Stores the tombstones, soft-deletes pins and media, deletes points and queues each project's
   * media directory. Returns the written rows, which exclude those of another owner.
   */
  async deleteProjects(
    transaction: Transaction,
    ownerId: string,
    tombstones: Tombstone[],
  ): Promise<{ id: string }[]> {
    if (tombstones.length === 0) return [];
    const rows = await transaction.queryRows<{ id: string }>(
      `INSERT INTO projects (owner_id, deleted, id, updated_at)
       SELECT $1::uuid, true, * FROM json_to_recordset($2) AS sent (id uuid, "updatedAt" timestamptz)
       ORDER BY id
       ON CONFLICT (id) DO UPDATE SET
         deleted = true, updated_at = excluded.updated_at, content_revision = DEFAULT
       WHERE projects.owner_id = $1
       RETURNING id`,
      [ownerId, JSON.stringify(tombstones)],
    );
    // A separate statement: its snapshot includes every child committed before the rows were locked.
    await transaction.execute(
      `WITH deleted_points AS (DELETE FROM track_points WHERE project_id = ANY ($1)),
       deleted_days AS (DELETE FROM route_days WHERE project_id = ANY ($1)),
       deleted_pins AS (
         UPDATE pins SET deleted = true, updated_at = projects.updated_at FROM projects
         WHERE project_id = ANY ($1) AND projects.id = project_id AND NOT pins.deleted),
       deleted_media AS (
         UPDATE media SET deleted = true, file_path = NULL, updated_at = projects.updated_at
         FROM projects
         WHERE project_id = ANY ($1) AND projects.id = project_id AND NOT media.deleted)
       INSERT INTO pending_file_deletions SELECT 'projects/' || unnest($1::uuid[])
       ON CONFLICT DO NOTHING`,
      [rows.map(({ id }) => id)],
    );
    return rows;
  }
}
