import { OAUTH_CLIENT_ID, oauthErrorSchema, tokenResponseSchema, type Locale } from '@ovoo/core';
import type { AuthorizationGrant, AuthorizationRequest } from '../device';
import { HttpError } from './errors';
import { createHttpClient, type HttpClientOptions } from './httpClient';
import { createResponseError, parseJson, parseResponse, type RawResponse } from './responses';

const TOKEN_PATH = '/oauth/token';

export interface TokenPair {
  accessToken: string;
  refreshToken: string;
}

/** An OAuth error is an `HttpError` whose `code` is the `error` field, such as `invalid_grant`. */
export interface OAuthApi {
  createAuthorizationRequest(locale: Locale): AuthorizationRequest;
  exchangeCode(grant: AuthorizationGrant): Promise<TokenPair>;
  refreshTokens(refreshToken: string): Promise<TokenPair>;
  revokeToken(refreshToken: string): Promise<void>;
}

export function createOAuthApi(options: HttpClientOptions, signal?: AbortSignal): OAuthApi {
  const { apiUrl, oauthRedirectUri } = options.configuration;
  const httpClient = createHttpClient(options);

  function postForm(path: string, fields: Record<string, string>): Promise<RawResponse> {
    return httpClient.sendRequest({
      method: 'POST',
      path,
      headers: { 'Content-Type': 'application/x-www-form-urlencoded' },
      body: new URLSearchParams({ client_id: OAUTH_CLIENT_ID, ...fields }).toString(),
      signal,
    });
  }

  async function requestTokens(fields: Record<string, string>): Promise<TokenPair> {
    const response = await postForm(TOKEN_PATH, fields);
    const oauthError = response.status === 400 && parseJson(response.body, oauthErrorSchema);
    if (oauthError) {
      const { error: code, error_description: message = code } = oauthError;
      throw new HttpError({ status: response.status, code, message });
    }
    const tokens = parseResponse(response, tokenResponseSchema);
    return { accessToken: tokens.access_token, refreshToken: tokens.refresh_token };
  }

  return {
    createAuthorizationRequest: locale => ({
      authorizationEndpoint: `${apiUrl}/oauth/authorize`,
      tokenEndpoint: apiUrl + TOKEN_PATH,
      clientId: OAUTH_CLIENT_ID,
      redirectUri: oauthRedirectUri,
      locale,
    }),
    exchangeCode: ({ code, codeVerifier }) =>
      requestTokens({
        grant_type: 'authorization_code',
        code,
        code_verifier: codeVerifier,
        redirect_uri: oauthRedirectUri,
      }),
    refreshTokens: refreshToken =>
      requestTokens({ grant_type: 'refresh_token', refresh_token: refreshToken }),
    async revokeToken(refreshToken) {
      const response = await postForm('/oauth/revoke', {
        token: refreshToken,
        token_type_hint: 'refresh_token',
      });
      if (response.status !== 200) throw createResponseError(response);
    },
  };
}
