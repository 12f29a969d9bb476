import { Injectable } from '@nestjs/common';
import type { User } from '@ovoo/core';
import { DatabaseService } from '../database/database.service';
import { USER_COLUMNS } from '../users/users.repository';

/** The claims of a refresh token. They suffice to rebuild the session's row. */
export interface SessionClaims {
  userId: string;
  sessionId: string;
  /** A PostgreSQL timestamp as text: it is compared with that server's clock, to the microsecond. */
  authenticatedAt: string;
  generation: number;
}

const FIND_SESSION_USER = {
  name: 'find_session_user',
  text: `SELECT ${USER_COLUMNS} FROM sessions JOIN users ON users.id = user_id
         WHERE sessions.id = $1 AND NOT revoked AND NOT disabled
           AND authenticated_at >= sessions_valid_from`,
};

@Injectable()
export class SessionsRepository {
  constructor(private readonly database: DatabaseService) {}

  findSessionUser(sessionId: string): Promise<User | null> {
    return this.database.queryRow(FIND_SESSION_USER, [sessionId]);
  }

  /** Returns the claims of a session that starts now, or null for an unknown user. */
  createClaims(userId: string): Promise<SessionClaims | null> {
    return this.database.queryRow(
      `SELECT id AS "userId", gen_random_uuid() AS "sessionId", now()::text AS "authenticatedAt",
              0 AS generation
       FROM users WHERE id = $1`,
      [userId],
    );
  }

  /**
   * Records the use of `claims.generation` and returns the user while the session stays valid. A
   * generation below the highest used one revokes the session. A missing row is inserted, because a
   * database restore loses the sessions that started after the backup.
   */
  upsertSession(claims: SessionClaims, { revoked }: { revoked: boolean }): Promise<User | null> {
    return this.database.queryRow(
      `WITH account AS (
         SELECT ${USER_COLUMNS} FROM users
         WHERE id = $2 AND NOT disabled AND sessions_valid_from <= $3
         FOR KEY SHARE
       ), session AS (
         INSERT INTO sessions (id, user_id, authenticated_at, highest_used_generation, revoked)
         SELECT $1, id, $3, $4, $5 FROM account
         ON CONFLICT (id) DO UPDATE SET
           revoked = $5 OR sessions.revoked OR $4 < sessions.highest_used_generation,
           highest_used_generation = GREATEST($4, sessions.highest_used_generation),
           updated_at = now()
         RETURNING revoked
       )
       SELECT account.* FROM account, session WHERE NOT session.revoked`,
      [claims.sessionId, claims.userId, claims.authenticatedAt, claims.generation, revoked],
    );
  }

  async markRevoked(sessionId: string): Promise<void> {
    await this.database.execute('UPDATE sessions SET revoked = true WHERE id = $1', [sessionId]);
  }
}
