import { createHash, randomBytes } from 'node:crypto';
import { OAUTH_CLIENT_ID, OAUTH_REDIRECT_URI, type TokenResponse } from '@ovoo/core';
import type { Response } from 'supertest';
import type { Credentials } from '../../src/security/credential.schemas';
import { PageClient } from './page-client';

/** Sends the requests of the app and of its sign-in browser. */
export class OAuthClient extends PageClient {
  private readonly codeVerifier = randomBytes(32).toString('base64url');

  /** An override of `undefined` omits the parameter. */
  getAuthorizationPath(overrides: Record<string, string | undefined> = {}): string {
    const parameters = Object.entries({
      client_id: OAUTH_CLIENT_ID,
      response_type: 'code',
      redirect_uri: OAUTH_REDIRECT_URI,
      state: 'state',
      code_challenge: createHash('sha256').update(this.codeVerifier).digest('base64url'),
      code_challenge_method: 'S256',
      ...overrides,
    });
    return `/oauth/authorize?${new URLSearchParams(parameters.filter(([, value]) => value))}`;
  }

  submitCredentials(
    { email, password }: Credentials,
    path = this.getAuthorizationPath(),
  ): Promise<Response> {
    return this.submitForm(path, { email, password });
  }

  async requestCode(credentials: Credentials): Promise<string | null> {
    const { status, headers } = await this.submitCredentials(credentials);
    if (status !== 303) throw new Error(`Expected status 303 from the sign-in form, got ${status}`);
    return new URL(headers.location).searchParams.get('code');
  }

  exchangeCode(code: string | null, overrides: object = {}): Promise<Response> {
    return this.submitForm('/oauth/token', {
      grant_type: 'authorization_code',
      client_id: OAUTH_CLIENT_ID,
      redirect_uri: OAUTH_REDIRECT_URI,
      code_verifier: this.codeVerifier,
      code,
      ...overrides,
    });
  }

  async signIn(credentials: Credentials): Promise<TokenResponse> {
    return (await this.exchangeCode(await this.requestCode(credentials))).body;
  }

  refreshTokens(refreshToken: string): Promise<Response> {
    return this.submitForm('/oauth/token', {
      grant_type: 'refresh_token',
      refresh_token: refreshToken,
    });
  }

  async getUser(accessToken: string): Promise<Response> {
    return this.agent.get('/me').auth(accessToken, { type: 'bearer' });
  }
}
