import { Injectable } from '@nestjs/common';
import { DatabaseService } from '../database/database.service';
import { hashToken } from '../security/hash-token';

export interface AuthorizationCodeRecord {
  userId: string;
  redirectUri: string;
  codeChallenge: string | undefined;
  expiresAt: string;
}

@Injectable()
export class AuthorizationCodesRepository {
  constructor(private readonly database: DatabaseService) {}

  async insertCode(code: string, record: AuthorizationCodeRecord): Promise<void> {
    await this.database.execute(
      `WITH expired AS (DELETE FROM authorization_codes WHERE expires_at < now())
       INSERT INTO authorization_codes (code_hash, user_id, redirect_uri, code_challenge, expires_at)
       VALUES ($1, $2, $3, $4, $5)`,
      [hashToken(code), record.userId, record.redirectUri, record.codeChallenge, record.expiresAt],
    );
  }

  /** Deletes and returns the code. Revoking all of a user's sessions also revokes earlier codes. */
  consumeCode(code: string): Promise<AuthorizationCodeRecord | null> {
    return this.database.queryRow(
      `DELETE FROM authorization_codes USING users
       WHERE code_hash = $1 AND users.id = user_id AND authenticated_at >= sessions_valid_from
       RETURNING user_id AS "userId", redirect_uri AS "redirectUri",
                 code_challenge AS "codeChallenge", expires_at AS "expiresAt"`,
      [hashToken(code)],
    );
  }
}
