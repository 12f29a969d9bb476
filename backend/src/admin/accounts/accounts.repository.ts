import { Injectable } from '@nestjs/common';
import type { User, UserRole } from '@ovoo/core';
import { REFRESH_TOKEN_LIFETIME_SECONDS } from '../../auth/sessions.service';
import { DatabaseService } from '../../database/database.service';
import type { Transaction } from '../../database/sql-executor';
import { USER_COLUMNS } from '../../users/users.repository';
import { createSearchPattern } from '../create-search-pattern';
import { queryPage, type Page } from '../paging';
import type { AccountFilterDto, AccountStatus } from './accounts.dto';

export interface Account extends User {
  email: string;
  status: AccountStatus;
  lastSyncAt: string | null;
  createdAt: string;
  sessionCount: number;
}

const STATUS = "CASE WHEN disabled THEN 'disabled' WHEN approved THEN 'active' ELSE 'pending' END";

const SELECT_ACCOUNTS = `
  SELECT ${USER_COLUMNS}, email, ${STATUS} AS status, last_sync_at AS "lastSyncAt",
    created_at AS "createdAt",
    (SELECT count(*) FROM sessions
     WHERE user_id = users.id AND NOT revoked AND authenticated_at >= sessions_valid_from
       AND updated_at > now() - interval '${REFRESH_TOKEN_LIFETIME_SECONDS} seconds') AS "sessionCount"
  FROM users`;

@Injectable()
export class AccountsRepository {
  constructor(private readonly database: DatabaseService) {}

  /** Pending accounts come first, newest first; then active and disabled ones, by name. */
  listAccounts(filter: AccountFilterDto): Promise<Page<Account>> {
    return queryPage(
      this.database,
      `${SELECT_ACCOUNTS}
       WHERE (display_name ~ $1 OR email ~ $1) AND ($2::text IS NULL OR ${STATUS} = $2)
       ORDER BY disabled, approved, CASE WHEN NOT approved THEN created_at END DESC, display_name, id`,
      [createSearchPattern(filter.search), filter.status],
      filter.page,
    );
  }

  listApprovedAccounts(): Promise<Account[]> {
    return this.database.queryRows(
      `${SELECT_ACCOUNTS} WHERE approved ORDER BY display_name, email`,
    );
  }

  findAccount(id: string): Promise<Account | null> {
    return this.database.queryRow(`${SELECT_ACCOUNTS} WHERE id = $1`, [id]);
  }

  lockAccount(transaction: Transaction, id: string): Promise<Account | null> {
    return transaction.queryRow(`${SELECT_ACCOUNTS} WHERE id = $1 FOR NO KEY UPDATE`, [id]);
  }

  countPendingTasks(): Promise<{ accounts: number; deletionRequests: number } | null> {
    return this.database.queryRow(
      `SELECT (SELECT count(*) FROM users WHERE ${STATUS} = 'pending') AS accounts,
              (SELECT count(*) FROM deletion_requests WHERE status = 'sent') AS "deletionRequests"`,
    );
  }

  /** Also approves the account. */
  async grantRole(transaction: Transaction, id: string, role: UserRole): Promise<void> {
    await transaction.execute('UPDATE users SET role = $2, approved = true WHERE id = $1', [
      id,
      role,
    ]);
  }

  async updateDisabled(transaction: Transaction, id: string, disabled: boolean): Promise<void> {
    await transaction.execute('UPDATE users SET disabled = $2 WHERE id = $1', [id, disabled]);
  }

  /** Also deletes the password link, which would otherwise still give access. */
  async revokeSessions(transaction: Transaction, id: string): Promise<void> {
    await transaction.execute(
      `WITH link AS (DELETE FROM password_links WHERE user_id = $1)
       UPDATE users SET sessions_valid_from = clock_timestamp() WHERE id = $1`,
      [id],
    );
  }

  async deleteAccount(transaction: Transaction, id: string): Promise<void> {
    await transaction.execute('DELETE FROM users WHERE id = $1', [id]);
  }
}
