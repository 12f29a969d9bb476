import { Injectable } from '@nestjs/common';
import {
  POINT_CHECKSUM_MODULUS,
  type ListedProject,
  type Project,
  type ProjectVersion,
} from '@ovoo/core';
import { pick } from 'es-toolkit';
import type { SqlExecutor, Transaction } from '../database/sql-executor';

export interface StoredProject {
  ownerId: string;
  version: ProjectVersion;
}

const PROJECT_COLUMNS = `
  id, name, note, start_date AS "startDate", end_date AS "endDate", status,
  recording_started_at AS "recordingStartedAt", ended_at AS "endedAt",
  created_at AS "createdAt", updated_at AS "updatedAt", deleted`;

/** The row of a soft-deleted project still has content, which must not leave the repository. */
function toVersion(row: ProjectVersion): ProjectVersion {
  return row.deleted ? pick(row, ['id', 'deleted', 'updatedAt']) : row;
}

@Injectable()
export class ProjectsRepository {
  /** Returns false when the user does not exist. */
  async lockOwner(transaction: Transaction, ownerId: string): Promise<boolean> {
    const text = 'SELECT FROM users WHERE id = $1 FOR NO KEY UPDATE';
    return (await transaction.execute({ name: 'lock-owner', text }, [ownerId])) > 0;
  }

  async lockProjects(transaction: Transaction, ownerId: string, ids: string[]): Promise<void> {
    await transaction.execute(
      'SELECT FROM projects WHERE owner_id = $1 AND id = ANY ($2) ORDER BY id FOR NO KEY UPDATE',
      [ownerId, ids],
    );
  }

  async findProjects(sql: SqlExecutor, ids: string[]): Promise<Map<string, StoredProject>> {
    const rows = await sql.queryRows<ProjectVersion & { ownerId: string }>(
      `SELECT owner_id AS "ownerId", ${PROJECT_COLUMNS} FROM projects WHERE id = ANY ($1)`,
      [ids],
    );
    return new Map(
      rows.map(({ ownerId, ...row }) => [row.id, { ownerId, version: toVersion(row) }]),
    );
  }

  async listProjects(sql: SqlExecutor, ownerId: string): Promise<ListedProject[]> {
    const rows = await sql.queryRows<ListedProject>(
      `SELECT ${PROJECT_COLUMNS}, content_revision AS "contentRevision", totals.*
       FROM projects, LATERAL (
         SELECT coalesce(sum(point_count), 0) AS "pointCount",
           (coalesce(sum(point_id_sum), 0) % $2)::bigint AS "pointChecksum"
         FROM route_days WHERE project_id = projects.id
       ) AS totals
       WHERE owner_id = $1
       ORDER BY CASE WHEN NOT deleted THEN created_at END DESC NULLS LAST, id`,
      [ownerId, POINT_CHECKSUM_MODULUS],
    );
    return rows.map(row => ({
      ...toVersion(row),
      ...pick(row, ['pointCount', 'pointChecksum', 'contentRevision']),
    }));
  }

  /** Returns the written rows, which exclude those of another owner. */
  upsertProjects(
    transaction: Transaction,
    ownerId: string,
    projects: Project[],
  ): Promise<{ id: string }[]> {
    return transaction.queryRows(
      `INSERT INTO projects (owner_id, id, name, note, start_date, end_date, status,
         recording_started_at, ended_at, created_at, updated_at)
       SELECT $1::uuid, * FROM json_to_recordset($2) AS sent (
         id uuid, name text, note text, "startDate" date, "endDate" date, status text,
         "recordingStartedAt" timestamptz, "endedAt" timestamptz,
         "createdAt" timestamptz, "updatedAt" timestamptz)
       ORDER BY id
       ON CONFLICT (id) DO UPDATE SET
         name = excluded.name, note = excluded.note, status = excluded.status,
         start_date = excluded.start_date, end_date = excluded.end_date,
         recording_started_at = excluded.recording_started_at, ended_at = excluded.ended_at,
         created_at = excluded.created_at, updated_at = excluded.updated_at
       WHERE projects.owner_id = $1
       RETURNING id`,
      [ownerId, JSON.stringify(projects)],
    );
  }

  async replaceContentRevisions(transaction: Transaction, ids: string[]): Promise<void> {
    await transaction.execute(
      'UPDATE projects SET content_revision = DEFAULT WHERE id = ANY ($1)',
      [ids],
    );
  }

  async recordSync(sql: SqlExecutor, userId: string): Promise<void> {
    await sql.execute('UPDATE users SET last_sync_at = now() WHERE id = $1', [userId]);
  }
}
