import { Injectable } from '@nestjs/common';
import type {
  AuthorizationCode,
  AuthorizationCodeModel,
  Client,
  RefreshToken,
  RefreshTokenModel,
  Token,
} from '@node-oauth/oauth2-server';
import { OAUTH_CLIENT_ID, type TokenResponse } from '@ovoo/core';
import { Configuration } from '../config/configuration';
import { AuthorizationCodesRepository } from './authorization-codes.repository';
import type { SessionClaims } from './sessions.repository';
import { SessionsService } from './sessions.service';

/** oauth2-server passes this value between the model's methods as `user`. */
export type GrantSubject = { userId: string } | SessionClaims;

export type IssuedToken = Token & { tokenResponse: TokenResponse };

/** The storage behind oauth2-server, which implements the protocol and verifies PKCE. */
@Injectable()
export class OAuthModel implements AuthorizationCodeModel, RefreshTokenModel {
  private readonly client: Client;

  constructor(
    configuration: Configuration,
    private readonly codes: AuthorizationCodesRepository,
    private readonly sessions: SessionsService,
  ) {
    this.client = {
      id: OAUTH_CLIENT_ID,
      grants: ['authorization_code', 'refresh_token'],
      redirectUris: [...configuration.oauthRedirectUris],
    };
  }

  getClient(clientId: string): Promise<Client | null> {
    return Promise.resolve(clientId === this.client.id ? this.client : null);
  }

  async saveAuthorizationCode(
    code: AuthorizationCode,
    client: Client,
    user: GrantSubject,
  ): Promise<AuthorizationCode> {
    await this.codes.insertCode(code.authorizationCode, {
      userId: user.userId,
      redirectUri: code.redirectUri,
      codeChallenge: code.codeChallenge,
      expiresAt: code.expiresAt.toISOString(),
    });
    return { ...code, client, user };
  }

  async getAuthorizationCode(authorizationCode: string): Promise<AuthorizationCode | null> {
    const record = await this.codes.consumeCode(authorizationCode);
    return (
      record && {
        ...record,
        authorizationCode,
        codeChallengeMethod: 'S256',
        expiresAt: new Date(record.expiresAt),
        client: this.client,
        user: { userId: record.userId } satisfies GrantSubject,
      }
    );
  }

  /** `getAuthorizationCode` has deleted the code in the statement that read it. */
  revokeAuthorizationCode(): Promise<boolean> {
    return Promise.resolve(true);
  }

  getRefreshToken(refreshToken: string): Promise<RefreshToken | null> {
    const claims = this.sessions.verifyRefreshToken(refreshToken);
    return Promise.resolve(claims && { refreshToken, client: this.client, user: claims });
  }

  /** A refresh token stays valid until its successor is used, because a response can be lost. */
  revokeToken(): Promise<boolean> {
    return Promise.resolve(true);
  }

  /** Replaces the library's random tokens with signed ones. */
  async saveToken(_token: Token, client: Client, user: GrantSubject): Promise<IssuedToken> {
    const tokenResponse = await ('sessionId' in user
      ? this.sessions.rotateTokens(user)
      : this.sessions.issueTokens(user.userId));
    return { accessToken: tokenResponse.access_token, client, user, tokenResponse };
  }

  /** Required by the model's type only: `AccessTokenGuard` authenticates requests. */
  getAccessToken(): Promise<null> {
    return Promise.resolve(null);
  }
}
