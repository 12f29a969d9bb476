import type { AuthorizationGrant, AuthorizationRequest } from '../../mobile/src/device';
import { createAuthorizationUrl } from './createAuthorizationUrl';
import { sendHttpRequest } from './sendHttpRequest';

export interface Login {
  email: string;
  password: string;
}

/** Loads and submits the hosted sign-in page. Resolves to null when the page rejects the login. */
export async function submitSignInForm(
  request: AuthorizationRequest,
  { email, password }: Login,
): Promise<AuthorizationGrant | null> {
  const { url, state, codeVerifier } = await createAuthorizationUrl(request);
  const page = await sendHttpRequest({ method: 'GET', url, headers: {} });
  if (page.status !== 200) {
    throw new Error(`GET ${request.authorizationEndpoint} returned status ${page.status}`);
  }
  const { headers } = await sendHttpRequest({
    method: 'POST',
    url,
    headers: { 'Content-Type': 'application/x-www-form-urlencoded' },
    body: new URLSearchParams({ email, password }).toString(),
  });
  if (!headers.location?.startsWith(request.redirectUri)) return null;
  const { searchParams } = new URL(headers.location);
  const code = searchParams.get('code');
  if (!code || searchParams.get('state') !== state) {
    throw new Error(`Redirect ${headers.location} lacks a code or the state ${state}`);
  }
  return { code, codeVerifier };
}
