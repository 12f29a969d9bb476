import { Injectable } from '@nestjs/common';
import type { DeletionRequest } from '@ovoo/core';
import { DatabaseService } from '../../database/database.service';
import type { SqlExecutor } from '../../database/sql-executor';
import { queryPage, type Page } from '../paging';

export interface DeletionRequestSummary extends Omit<DeletionRequest, 'requestedAt'> {
  displayName: string;
  email: string;
  isUserDisabled: boolean;
  /** The server's time; `requestedAt` comes from a phone's clock. */
  receivedAt: string;
  completedAt: string | null;
  lastSyncAt: string | null;
  hasSyncedSinceCompletion: boolean | null;
}

const SELECT_REQUESTS = `
  SELECT deletion_requests.id, user_id AS "userId", project_ids AS "projectIds", status,
    received_at AS "receivedAt", completed_at AS "completedAt", display_name AS "displayName", email,
    disabled AS "isUserDisabled", last_sync_at AS "lastSyncAt",
    last_sync_at > completed_at AS "hasSyncedSinceCompletion"
  FROM deletion_requests JOIN users ON users.id = user_id`;

@Injectable()
export class DeletionReviewsRepository {
  constructor(private readonly database: DatabaseService) {}

  /** Open requests come first, oldest first. */
  listRequests(pageNumber: number): Promise<Page<DeletionRequestSummary>> {
    return queryPage(
      this.database,
      `${SELECT_REQUESTS} ORDER BY completed_at DESC NULLS FIRST, received_at, deletion_requests.id`,
      [],
      pageNumber,
    );
  }

  findRequest(sql: SqlExecutor, id: string): Promise<DeletionRequestSummary | null> {
    return sql.queryRow(`${SELECT_REQUESTS} WHERE deletion_requests.id = $1`, [id]);
  }

  /** Counts the soft-deleted rows that still hold content. */
  countSoftDeletedRecords(
    userId: string,
  ): Promise<{ projectCount: number; pinCount: number } | null> {
    return this.database.queryRow(
      `SELECT (SELECT count(*) FROM projects
               WHERE owner_id = $1 AND deleted AND name IS NOT NULL) AS "projectCount",
              (SELECT count(*) FROM pins JOIN projects ON projects.id = project_id
               WHERE owner_id = $1 AND pins.deleted AND memo IS NOT NULL) AS "pinCount"`,
      [userId],
    );
  }
}
