import { Injectable } from '@nestjs/common';
import { DatabaseService } from '../database/database.service';
import type { Transaction } from '../database/sql-executor';
import { hashToken } from '../security/hash-token';

@Injectable()
export class PasswordLinksRepository {
  constructor(private readonly database: DatabaseService) {}

  /** Replaces the user's previous link. */
  async upsertLink(
    transaction: Transaction,
    userId: string,
    token: string,
    expiresAt: string,
  ): Promise<void> {
    await transaction.execute(
      `INSERT INTO password_links (user_id, token_hash, expires_at) VALUES ($1, $2, $3)
       ON CONFLICT (user_id) DO UPDATE SET token_hash = $2, expires_at = $3`,
      [userId, hashToken(token), expiresAt],
    );
  }

  findAccount(token: string): Promise<{ email: string } | null> {
    return this.database.queryRow(
      `SELECT email FROM password_links JOIN users ON users.id = user_id
       WHERE token_hash = $1 AND expires_at > now() AND NOT disabled`,
      [hashToken(token)],
    );
  }

  /** Deletes the link, sets the password and revokes the user's sessions in one statement. */
  consumeLink(token: string, passwordHash: string): Promise<{ userId: string } | null> {
    return this.database.queryRow(
      `WITH link AS (
         DELETE FROM password_links WHERE token_hash = $1 AND expires_at > now() RETURNING user_id
       )
       UPDATE users SET password_hash = $2, sessions_valid_from = clock_timestamp()
       FROM link WHERE users.id = link.user_id AND NOT disabled
       RETURNING users.id AS "userId"`,
      [hashToken(token), passwordHash],
    );
  }
}
