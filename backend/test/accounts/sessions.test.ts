import { decode, sign } from 'jsonwebtoken';
import type { TestAccount } from '../start-test-backend';
import { useConsole } from './use-console';

const backend = useConsole();
let account: TestAccount;

beforeEach(async () => {
  account = await backend.createAccount();
});

async function rotateToken(refreshToken: string): Promise<string> {
  const { status, body } = await backend.oauth.refreshTokens(refreshToken);
  expect(status).toBe(200);
  expect((await backend.oauth.getUser(body.access_token)).body.id).toBe(account.id);
  return body.refresh_token;
}

async function expectRevoked(refreshToken = account.refreshToken): Promise<void> {
  expect((await backend.oauth.refreshTokens(refreshToken)).body.error).toBe('invalid_grant');
  expect((await backend.oauth.getUser(account.accessToken)).body.code).toBe('token_invalid');
}

describe('refresh', () => {
  test('returns the next generation, valid for 90 days', async () => {
    const claims = decode(await rotateToken(account.refreshToken), { json: true });
    expect(claims.generation).toBe(decode(account.refreshToken, { json: true }).generation + 1);
    expect(claims.exp - claims.iat).toBe(90 * 86_400);
  });

  test('accepts the same token again after lost responses', async () => {
    const successors = await Promise.all([1, 2, 3].map(() => rotateToken(account.refreshToken)));
    await rotateToken(successors[0]);
  });

  test('revokes only that session when a superseded token is used', async () => {
    const otherDevice = await backend.oauth.signIn(account);
    const latestToken = await rotateToken(await rotateToken(account.refreshToken));
    await expectRevoked(account.refreshToken);
    await expectRevoked(latestToken);
    await rotateToken(otherDevice.refresh_token);
  });

  test('and API calls do not accept each other’s token', async () => {
    expect((await backend.oauth.getUser(account.refreshToken)).status).toBe(401);
    expect((await backend.oauth.refreshTokens(account.accessToken)).body.error).toBe(
      'invalid_grant',
    );
  });
});

test('an access token is rejected when it is expired, unsigned or signed with another key', async () => {
  const claims = decode(account.accessToken, { json: true });
  const { jwtSecret } = backend.configuration;
  const tokens = [
    sign(claims, jwtSecret),
    sign({ ...claims, exp: claims.iat - 1 }, jwtSecret),
    sign(claims, null, { algorithm: 'none' }),
    sign(claims, 'another key'),
  ];
  const responses = await Promise.all(tokens.map(token => backend.oauth.getUser(token)));
  expect(responses.map(response => response.status)).toEqual([200, 401, 401, 401]);
});

describe('revocation', () => {
  test.each(['refreshToken', 'accessToken'] as const)(
    'of the %s ends the session at once',
    async name => {
      expect(
        (await backend.oauth.submitForm('/oauth/revoke', { token: account[name] })).status,
      ).toBe(200);
      await expectRevoked();
    },
  );

  test('of an invalid token succeeds', async () => {
    expect((await backend.oauth.submitForm('/oauth/revoke', { token: 'invalid' })).status).toBe(
      200,
    );
  });

  test('of all devices ends every session and allows a new sign-in', async () => {
    const otherDevice = await backend.oauth.signIn(account);
    await backend.office.submitForm(`/admin/accounts/${account.id}/sign-out`);
    await expectRevoked();
    await expectRevoked(otherDevice.refresh_token);
    await rotateToken((await backend.oauth.signIn(account)).refresh_token);
  });
});

describe('after a database restore', () => {
  function deleteSessionRows(): Promise<number> {
    return backend.database.execute('DELETE FROM sessions WHERE user_id = $1', [account.id]);
  }

  test('a session continues from a generation that the backup does not know', async () => {
    const latestToken = await rotateToken(await rotateToken(account.refreshToken));
    await backend.database.execute('UPDATE sessions SET highest_used_generation = 0');
    await rotateToken(latestToken);
  });

  test('a session that started after the backup continues, and still detects reuse', async () => {
    const latestToken = await rotateToken(account.refreshToken);
    await deleteSessionRows();
    await rotateToken(latestToken);
    await expectRevoked(account.refreshToken);
  });

  test('a sign-out revokes a session that has no row', async () => {
    await deleteSessionRows();
    await backend.oauth.submitForm('/oauth/revoke', { token: account.refreshToken });
    await expectRevoked();
  });

  test('signing out all devices revokes a session that has no row', async () => {
    await deleteSessionRows();
    await backend.office.submitForm(`/admin/accounts/${account.id}/sign-out`);
    await expectRevoked();
  });
});
