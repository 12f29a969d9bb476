import { Injectable } from '@nestjs/common';
import type { Locale, User } from '@ovoo/core';
import { DatabaseService } from '../database/database.service';
import type { CredentialsRepository, StoredCredentials } from '../security/credentials.service';

export const USER_COLUMNS =
  'users.id, users.display_name AS "displayName", users.role, users.locale, users.approved';

@Injectable()
export class UsersRepository implements CredentialsRepository {
  constructor(private readonly database: DatabaseService) {}

  /** Returns null when `email` is registered. */
  insertUser(user: User & { email: string; passwordHash: string }): Promise<User | null> {
    return this.database.queryRow(
      `INSERT INTO users (id, email, password_hash, display_name, role, locale, approved)
       VALUES ($1, $2, $3, $4, $5, $6, $7)
       ON CONFLICT DO NOTHING
       RETURNING ${USER_COLUMNS}`,
      [
        user.id,
        user.email,
        user.passwordHash,
        user.displayName,
        user.role,
        user.locale,
        user.approved,
      ],
    );
  }

  findCredentials(email: string): Promise<StoredCredentials | null> {
    return this.database.queryRow(
      'SELECT id, password_hash AS "passwordHash", disabled FROM users WHERE email = $1',
      [email],
    );
  }

  async updateLocale(userId: string, locale: Locale): Promise<void> {
    await this.database.execute('UPDATE users SET locale = $2 WHERE id = $1', [userId, locale]);
  }
}
