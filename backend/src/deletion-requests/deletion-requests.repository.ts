import { Injectable } from '@nestjs/common';
import type { DeletionRequest, NewDeletionRequest } from '@ovoo/core';
import type { SqlExecutor, Transaction } from '../database/sql-executor';

const REQUEST_COLUMNS = `
  id, user_id AS "userId", project_ids AS "projectIds", requested_at AS "requestedAt", status`;

@Injectable()
export class DeletionRequestsRepository {
  /** A known id changes nothing. */
  async insertRequest(
    transaction: Transaction,
    userId: string,
    request: NewDeletionRequest,
  ): Promise<void> {
    await transaction.execute(
      `INSERT INTO deletion_requests (id, user_id, project_ids, requested_at)
       VALUES ($1, $2, $3, $4) ON CONFLICT (id) DO NOTHING`,
      [request.id, userId, request.projectIds, request.requestedAt],
    );
  }

  findRequest(sql: SqlExecutor, id: string): Promise<DeletionRequest | null> {
    return sql.queryRow(`SELECT ${REQUEST_COLUMNS} FROM deletion_requests WHERE id = $1`, [id]);
  }

  listRequests(sql: SqlExecutor, userId: string): Promise<DeletionRequest[]> {
    return sql.queryRows(
      `SELECT ${REQUEST_COLUMNS} FROM deletion_requests WHERE user_id = $1
       ORDER BY received_at DESC, id`,
      [userId],
    );
  }

  async markDone(transaction: Transaction, id: string): Promise<void> {
    await transaction.execute(
      'UPDATE deletion_requests SET completed_at = now() WHERE id = $1 AND completed_at IS NULL',
      [id],
    );
  }

  /** Reduces each of the user's soft-deleted rows to its id, parent and `updated_at`. */
  async eraseDeletedContent(transaction: Transaction, userId: string): Promise<void> {
    await transaction.execute(
      `WITH erased_projects AS (
         UPDATE projects SET name = NULL, note = NULL, start_date = NULL, end_date = NULL,
           status = NULL, recording_started_at = NULL, ended_at = NULL, created_at = NULL
         WHERE owner_id = $1 AND deleted),
       erased_pins AS (
         UPDATE pins SET category_id = NULL, lat = NULL, lng = NULL, memo = NULL,
           local_date = NULL, created_at = NULL
         WHERE project_id IN (SELECT id FROM projects WHERE owner_id = $1) AND deleted)
       UPDATE media SET mime_type = NULL, bytes = NULL, width = NULL, height = NULL,
         taken_at = NULL, title = NULL, uploaded_by = NULL, first_downloaded_at = NULL,
         created_at = NULL
       WHERE owner_id = $1 AND deleted`,
      [userId],
    );
  }
}
