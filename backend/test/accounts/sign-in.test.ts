import { OAUTH_REDIRECT_URI } from '@ovoo/core';
import { decode } from 'jsonwebtoken';
import { getPageText, t } from './page-client';
import { useConsole } from './use-console';

const backend = useConsole({
  configuration: { oauthRedirectUris: [OAUTH_REDIRECT_URI, 'http://localhost:3000/callback'] },
});

describe('hosted page', () => {
  test('redirects to the app with a code and the unchanged state, and sets no cookie', async () => {
    const state = 'a b&c=d+"%';
    const path = backend.oauth.getAuthorizationPath({ state });
    const { status, headers } = await backend.oauth.submitCredentials(
      await backend.createAccount(),
      path,
    );

    expect(status).toBe(303);
    expect(headers.location.split('?')[0]).toBe(OAUTH_REDIRECT_URI);
    expect(new URL(headers.location).searchParams.get('state')).toBe(state);
    expect(headers['set-cookie']).toBeUndefined();
  });

  test('allows the form to redirect to each configured URI, the custom scheme included', async () => {
    const { headers } = await backend.oauth.openPage(backend.oauth.getAuthorizationPath());
    expect(headers['content-security-policy']).toContain(
      "form-action 'self' com.ovoo.recorder: http://localhost:3000;",
    );
    expect(headers['cache-control']).toBe('no-store');
  });

  test.each([
    ['mn', 'ko', 'mn'],
    ['en mn-MN', 'ko', 'mn'],
    [undefined, 'en-US,mn;q=0.8', 'mn'],
    ['en', 'en-US', 'ko'],
  ])(
    'for ui_locales %s and Accept-Language %s is in %s',
    async (uiLocales, languages, expectedLocale) => {
      const path = backend.oauth.getAuthorizationPath({ ui_locales: uiLocales });
      const { text } = await backend.oauth.agent.get(path).set('Accept-Language', languages);
      expect(text).toContain(`<html lang="${expectedLocale}">`);
      expect(text).toContain(t('signIn.forgotPassword', { lng: expectedLocale }));
    },
  );

  test.each([
    { redirect_uri: `${OAUTH_REDIRECT_URI}/` },
    { redirect_uri: undefined },
    { client_id: 'other' },
    { response_type: 'token' },
    { code_challenge: undefined },
    { code_challenge_method: 'plain' },
  ])('issues no code and does not redirect for %p', async overrides => {
    const path = backend.oauth.getAuthorizationPath(overrides);
    const response = await backend.oauth.submitCredentials(await backend.createAccount(), path);
    expect([(await backend.oauth.openPage(path)).status, response.status]).toEqual([400, 400]);
    expect(getPageText(response)).toContain(t('errors.invalidAuthorizationRequest'));
  });

  test('matches an address in any letter case and with surrounding spaces', async () => {
    const { id, email, password } = await backend.createAccount();
    const tokens = await backend.oauth.signIn({
      email: ` ${email.toUpperCase()}\u00a0\u200b`,
      password,
    });
    expect((await backend.oauth.getUser(tokens.access_token)).body.id).toBe(id);
  });

  test.each([
    ['email', 'bold@example,test'],
    ['password', ''],
  ])('names the field when %s is %p', async (fieldName, value) => {
    const account = await backend.createAccount();
    const response = await backend.oauth.submitCredentials({ ...account, [fieldName]: value });
    expect(getPageText(response)).toContain(t(`fieldErrors.${fieldName}`));
  });

  test('answers a wrong password and an unknown address alike, and keeps only the address', async () => {
    const { email } = await backend.createAccount();
    const password = 'incorrect-password';
    const known = await backend.oauth.submitCredentials({ email, password });
    const unknown = await backend.oauth.submitCredentials({ email: `x${email}`, password });

    expect([known.status, unknown.status]).toEqual([401, 401]);
    expect(getPageText(known)).toContain(t('errors.invalidCredentials'));
    expect(getPageText(unknown)).toBe(getPageText(known));
    expect(known.text).toContain(`value="${email}"`);
    expect(known.text).not.toContain(password);
  });
});

describe('code exchange', () => {
  test('gives an unapproved account a 15-minute access token that the API answers with 403', async () => {
    const account = await backend.createAccount({ approved: false });
    const tokens = await backend.oauth.signIn(account);
    const claims = decode(tokens.access_token, { json: true });

    expect(claims).toMatchObject({
      sub: account.id,
      role: 'guide',
      approved: false,
      sessionId: expect.any(String),
    });
    expect([claims.exp - claims.iat, tokens.expires_in]).toEqual([900, 900]);
    expect((await backend.oauth.getUser(tokens.access_token)).body.code).toBe(
      'account_not_approved',
    );
  });

  test('accepts a code once, even when it is sent twice at the same time', async () => {
    const code = await backend.oauth.requestCode(await backend.createAccount());
    const responses = await Promise.all([
      backend.oauth.exchangeCode(code),
      backend.oauth.exchangeCode(code),
    ]);
    expect(responses.map(response => response.status).sort()).toEqual([200, 400]);
  });

  test.each([
    [{ code_verifier: 'x'.repeat(43) }, 'invalid_grant'],
    [{ code_verifier: undefined }, 'invalid_grant'],
    [{ code: 'unknown' }, 'invalid_grant'],
    [{ code: '\0' }, 'invalid_request'],
    [{ redirect_uri: 'http://localhost:3000/callback' }, 'invalid_request'],
    [{ client_id: 'other' }, 'invalid_client'],
    [{ grant_type: 'implicit' }, 'unsupported_grant_type'],
    [{ grant_type: undefined }, 'invalid_request'],
  ])('rejects %j with %s', async (overrides, expectedError) => {
    const code = await backend.oauth.requestCode(await backend.createAccount());
    const { status, body } = await backend.oauth.exchangeCode(code, overrides);
    expect([status, body.error]).toEqual([400, expectedError]);
  });

  test('rejects an expired code', async () => {
    const code = await backend.oauth.requestCode(await backend.createAccount());
    await backend.database.execute("UPDATE authorization_codes SET expires_at = '2020-01-01'");
    expect((await backend.oauth.exchangeCode(code)).body.error).toBe('invalid_grant');
  });

  test('rejects a code that was issued before all devices were signed out', async () => {
    const account = await backend.createAccount();
    const code = await backend.oauth.requestCode(account);
    await backend.office.submitForm(`/admin/accounts/${account.id}/sign-out`);
    expect((await backend.oauth.exchangeCode(code)).body.error).toBe('invalid_grant');
  });
});
