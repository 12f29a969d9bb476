import { Injectable } from '@nestjs/common';
import { JwtService } from '@nestjs/jwt';
import { InvalidGrantError } from '@node-oauth/oauth2-server';
import type { TokenResponse, User } from '@ovoo/core';
import { SessionsRepository, type SessionClaims } from './sessions.repository';

const ACCESS_TOKEN_LIFETIME_SECONDS = 15 * 60;
export const REFRESH_TOKEN_LIFETIME_SECONDS = 90 * 24 * 60 * 60;

const ACCESS_AUDIENCE = 'ovoo-api';
const REFRESH_AUDIENCE = 'ovoo-refresh';

@Injectable()
export class SessionsService {
  constructor(
    private readonly jwt: JwtService,
    private readonly sessions: SessionsRepository,
  ) {}

  /** Starts a session for a user whom the caller has authenticated. */
  async issueTokens(userId: string): Promise<TokenResponse> {
    return this.rotateTokens(await this.sessions.createClaims(userId));
  }

  async rotateTokens(claims: SessionClaims | null): Promise<TokenResponse> {
    const user = claims && (await this.sessions.upsertSession(claims, { revoked: false }));
    if (!user) throw new InvalidGrantError('The session is revoked or the account is disabled');
    const { userId, sessionId, authenticatedAt, generation } = claims;
    return {
      token_type: 'Bearer',
      expires_in: ACCESS_TOKEN_LIFETIME_SECONDS,
      access_token: this.jwt.sign(
        { sub: userId, role: user.role, approved: user.approved, sessionId },
        { audience: ACCESS_AUDIENCE, expiresIn: ACCESS_TOKEN_LIFETIME_SECONDS },
      ),
      refresh_token: this.jwt.sign(
        { userId, sessionId, authenticatedAt, generation: generation + 1 } satisfies SessionClaims,
        { audience: REFRESH_AUDIENCE, expiresIn: REFRESH_TOKEN_LIFETIME_SECONDS },
      ),
    };
  }

  /** The role and approval come from the database, so a change applies to the next request. */
  async findAccessTokenUser(accessToken: string): Promise<User | null> {
    const claims = this.verifyToken<{ sessionId: string }>(accessToken, ACCESS_AUDIENCE);
    return claims && this.sessions.findSessionUser(claims.sessionId);
  }

  verifyRefreshToken(refreshToken: string): SessionClaims | null {
    return this.verifyToken(refreshToken, REFRESH_AUDIENCE);
  }

  /** Takes either token of a session. An invalid token is not an error (RFC 7009, section 2.2). */
  async revokeSession(token: string): Promise<void> {
    const refreshClaims = this.verifyRefreshToken(token);
    if (refreshClaims) await this.sessions.upsertSession(refreshClaims, { revoked: true });
    const accessClaims = this.verifyToken<{ sessionId: string }>(token, ACCESS_AUDIENCE);
    if (accessClaims) await this.sessions.markRevoked(accessClaims.sessionId);
  }

  private verifyToken<Claims extends object>(token: string, audience: string): Claims | null {
    try {
      return this.jwt.verify<Claims>(token, { audience });
    } catch {
      return null;
    }
  }
}
