import type { AuthorizationRequest } from '../../mobile/src/device';

export interface AuthorizationUrl {
  url: string;
  state: string;
  codeVerifier: string;
}

function encodeBase64Url(bytes: Uint8Array): string {
  return btoa(String.fromCharCode(...bytes))
    .replaceAll('+', '-')
    .replaceAll('/', '_')
    .replaceAll('=', '');
}

/** Adds `state` and an S256 challenge. It uses only web APIs, so it runs in Node and in a browser. */
export async function createAuthorizationUrl(
  request: AuthorizationRequest,
): Promise<AuthorizationUrl> {
  const state = crypto.randomUUID();
  const codeVerifier = encodeBase64Url(crypto.getRandomValues(new Uint8Array(32)));
  const digest = await crypto.subtle.digest('SHA-256', new TextEncoder().encode(codeVerifier));
  const query = new URLSearchParams({
    client_id: request.clientId,
    response_type: 'code',
    redirect_uri: request.redirectUri,
    state,
    code_challenge: encodeBase64Url(new Uint8Array(digest)),
    code_challenge_method: 'S256',
    ui_locales: request.locale,
  });
  return { url: `${request.authorizationEndpoint}?${query.toString()}`, state, codeVerifier };
}
