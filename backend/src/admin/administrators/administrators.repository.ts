import { Injectable } from '@nestjs/common';
import { DatabaseService } from '../../database/database.service';
import type { Transaction } from '../../database/sql-executor';
import type { CredentialsRepository, StoredCredentials } from '../../security/credentials.service';

export const ADMINISTRATOR_ROLES = ['administrator', 'document_manager'] as const;
export type AdministratorRole = (typeof ADMINISTRATOR_ROLES)[number];

export interface Administrator {
  id: string;
  email: string;
  role: AdministratorRole;
  sessionVersion: string;
}

export type SavedAdministrator = Administrator & { isNew: boolean };

const ADMINISTRATOR_COLUMNS = 'id, email, role, session_version AS "sessionVersion"';

@Injectable()
export class AdministratorsRepository implements CredentialsRepository {
  constructor(private readonly database: DatabaseService) {}

  findCredentials(email: string): Promise<StoredCredentials | null> {
    return this.database.queryRow(
      'SELECT id, password_hash AS "passwordHash", disabled FROM administrators WHERE email = $1',
      [email],
    );
  }

  findEnabledAdministrator(id: string): Promise<Administrator | null> {
    return this.database.queryRow(
      `SELECT ${ADMINISTRATOR_COLUMNS} FROM administrators WHERE id = $1 AND NOT disabled`,
      [id],
    );
  }

  /** An existing account is enabled, loses its sessions, and keeps its role when `role` is absent. */
  async upsertAdministrator(
    transaction: Transaction,
    email: string,
    passwordHash: string,
    role: AdministratorRole | undefined,
  ): Promise<SavedAdministrator> {
    const administrator = await transaction.queryRow<SavedAdministrator>(
      `INSERT INTO administrators (email, password_hash, role)
       VALUES ($1, $2, COALESCE($3, 'administrator'))
       ON CONFLICT (email) DO UPDATE SET password_hash = $2, role = COALESCE($3, administrators.role),
         disabled = false, session_version = DEFAULT
       RETURNING ${ADMINISTRATOR_COLUMNS}, created_at = now() AS "isNew"`,
      [email, passwordHash, role],
    );
    return administrator as SavedAdministrator;
  }

  markDisabled(transaction: Transaction, email: string): Promise<Administrator | null> {
    return transaction.queryRow(
      `UPDATE administrators SET disabled = true WHERE email = $1 RETURNING ${ADMINISTRATOR_COLUMNS}`,
      [email],
    );
  }

  async deleteExpiredSessions(): Promise<void> {
    await this.database.execute('DELETE FROM console_sessions WHERE expire < now()');
  }
}
