import { OAUTH_CLIENT_ID, OAUTH_REDIRECT_URI, tokenResponseSchema } from '@ovoo/core';
import { ApiClient, requireSuccess } from '../../../backend/test/api-client';
import { submitSignInForm } from '../../../dev/fakes/submitSignInForm';
import { expectError, type ContractContext } from '../contractContext';

const INVALID_GRANT = { status: 400, body: { error: 'invalid_grant' } };

export function describeSession(context: ContractContext) {
  const createClient = (accessToken = '') =>
    new ApiClient(context.server.url, { id: '', accessToken });
  const postForm = (path, fields) =>
    createClient().sendRequest(path, {
      method: 'POST',
      body: new URLSearchParams({ client_id: OAUTH_CLIENT_ID, ...fields }),
    });
  const refreshTokens = refreshToken =>
    postForm('/oauth/token', { grant_type: 'refresh_token', refresh_token: refreshToken });
  const exchangeCode = ({ code, codeVerifier }) =>
    postForm('/oauth/token', {
      grant_type: 'authorization_code',
      redirect_uri: OAUTH_REDIRECT_URI,
      code,
      code_verifier: codeVerifier,
    });
  const submitLogin = login =>
    submitSignInForm(
      {
        authorizationEndpoint: `${context.server.url}/oauth/authorize`,
        clientId: OAUTH_CLIENT_ID,
        redirectUri: OAUTH_REDIRECT_URI,
        locale: 'mn',
      },
      login,
    );

  test('the code from the hosted page gives tokens once', async () => {
    const account = await context.server.createAccount({ displayName: '김지우', role: 'staff' });
    const grant = await submitLogin(account);

    const tokens = tokenResponseSchema.parse(await requireSuccess(exchangeCode(grant)));

    expect(tokens.expires_in).toBe(900);
    expect((await createClient(tokens.access_token).get('/me')).body).toEqual({
      id: account.id,
      displayName: '김지우',
      role: 'staff',
      locale: 'ko',
      approved: true,
    });
    expect(await exchangeCode(grant)).toMatchObject(INVALID_GRANT);
  });

  test('a wrong password gives no code, and a wrong verifier gives no tokens', async () => {
    const account = await context.server.createAccount();
    expect(await submitLogin({ ...account, password: 'incorrect-password' })).toBeNull();

    const grant = await submitLogin(account);
    expect(await exchangeCode({ ...grant, codeVerifier: 'a'.repeat(43) })).toMatchObject(
      INVALID_GRANT,
    );
  });

  test('a refresh token works until its successor is used, and then revokes the session', async () => {
    const { refreshToken } = await context.server.createAccount();
    await requireSuccess(refreshTokens(refreshToken));
    const second = await requireSuccess(refreshTokens(refreshToken));
    const third = await requireSuccess(refreshTokens(second.refresh_token));

    expect(await refreshTokens(refreshToken)).toMatchObject(INVALID_GRANT);
    expect(await refreshTokens(third.refresh_token)).toMatchObject(INVALID_GRANT);
    expectError(await createClient(third.access_token).get('/me'), 'token_invalid');
  });

  test('sign-out invalidates both tokens', async () => {
    const { accessToken, refreshToken } = await context.server.createAccount();
    await requireSuccess(postForm('/oauth/revoke', { token: refreshToken }));

    expectError(await createClient(accessToken).get('/me'), 'token_invalid');
    expect(await refreshTokens(refreshToken)).toMatchObject(INVALID_GRANT);
  });

  test('a disabled account can neither call the API, refresh nor sign in', async () => {
    const account = await context.server.createAccount();
    await context.server.disableAccount(account.id);

    expectError(await createClient(account.accessToken).get('/projects'), 'token_invalid');
    expect(await refreshTokens(account.refreshToken)).toMatchObject(INVALID_GRANT);
    expect(await submitLogin(account)).toBeNull();
  });

  test('an unapproved account has tokens, and its API calls are rejected', async () => {
    const account = await context.server.createAccount({ approved: false });
    const tokens = await requireSuccess(exchangeCode(await submitLogin(account)));

    for (const path of ['/me', '/projects', '/deletion-requests']) {
      expectError(await createClient(tokens.access_token).get(path), 'account_not_approved');
    }
  });

  test('a missing token, a malformed token and a refresh token are rejected', async () => {
    const { refreshToken } = await context.server.createAccount();
    for (const token of ['', 'a.b.c', refreshToken]) {
      expectError(await createClient(token).get('/projects'), 'token_invalid');
    }
  });

  test('PATCH /me changes the locale and no other field', async () => {
    const { guide } = context;
    const patchUser = body => guide.sendJsonText('/me', JSON.stringify(body), { method: 'PATCH' });

    const { body } = await patchUser({ locale: 'mn', role: 'staff' });

    expect(body).toMatchObject({ locale: 'mn', role: 'guide' });
    expect((await guide.get('/me')).body).toEqual(body);
    expectError(await patchUser({ locale: 'en' }), 'validation_failed', { field: 'locale' });
  });

  test('GET /health needs no token', async () => {
    expect((await createClient().get('/health')).status).toBe(200);
  });
}
