import { Injectable } from '@nestjs/common';
import { DatabaseService } from '../../database/database.service';
import type { SqlExecutor } from '../../database/sql-executor';
import { queryPage, type Page } from '../paging';
import type { AuditAction, AuditFilterDto } from './audit.dto';

export interface NewAuditEntry {
  /** Null for the command line. */
  administratorId: string | null;
  action: AuditAction;
  /** Defaults to the owner of `projectId`. */
  accountId?: string;
  projectId?: string;
  documentId?: string;
  role?: string;
}

@Injectable()
export class AuditRepository {
  constructor(private readonly database: DatabaseService) {}

  /** `sql` must be the transaction of the action, so that neither commits without the other. */
  async insertEntry(sql: SqlExecutor, entry: NewAuditEntry): Promise<void> {
    const { administratorId, action, accountId, projectId, documentId, role } = entry;
    await sql.execute(
      `INSERT INTO audit_entries (administrator_id, action, account_id, project_id, document_id, role)
       VALUES ($1, $2, COALESCE($3, (SELECT owner_id FROM projects WHERE id = $4)), $4, $5, $6)`,
      [administratorId, action, accountId, projectId, documentId, role],
    );
  }

  listEntries(filter: AuditFilterDto): Promise<Page<object>> {
    return queryPage(
      this.database,
      `SELECT entry.created_at AS "createdAt", action, entry.role, actor.email AS "actorEmail",
              account_id AS "accountId", users.display_name AS "displayName",
              COALESCE(users.email, subject.email) AS email,
              entry.project_id AS "projectId", projects.name AS "projectName",
              media.title AS "documentTitle"
       FROM audit_entries AS entry
       LEFT JOIN administrators AS actor ON actor.id = administrator_id
       LEFT JOIN administrators AS subject ON subject.id = account_id
       LEFT JOIN users ON users.id = account_id
       LEFT JOIN projects ON projects.id = entry.project_id AND NOT projects.deleted
       LEFT JOIN media ON media.id = document_id AND NOT media.deleted
       WHERE $1::text IS NULL OR action = $1
       ORDER BY entry.id DESC`,
      [filter.action],
      filter.page,
    );
  }
}
