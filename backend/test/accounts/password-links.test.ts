import type { TestAccount } from '../start-test-backend';
import { readAllTables } from '../inspect-storage';
import { generateCredentials, getPageText, t } from './page-client';
import { useConsole } from './use-console';
import { MAX_FAILURES_PER_CLIENT } from '../../src/security/throttle.service';

const backend = useConsole();
const { password } = generateCredentials();
let account: TestAccount;
let token: string;

async function issueToken(): Promise<string> {
  const { text } = await backend.office.submitForm(`/admin/accounts/${account.id}/password-link`);
  return /\/account\/password\?[^"]*(\w{64})"/.exec(text)[1];
}

function submitPassword(newPassword = password) {
  const form = { password: newPassword, passwordConfirmation: newPassword };
  return backend.oauth.submitForm(`/account/password?token=${token}`, form);
}

async function expectInvalidLink(): Promise<void> {
  const response = await submitPassword();
  expect(response.status).toBe(410);
  expect(getPageText(response)).toContain(t('errors.invalidPasswordLink'));
}

beforeEach(async () => {
  account = await backend.createAccount();
  token = await issueToken();
});

test('a link sets the password once and ends the existing sessions', async () => {
  expect((await submitPassword()).status).toBe(303);

  await expectInvalidLink();
  expect((await backend.oauth.getUser(account.accessToken)).status).toBe(401);
  expect((await backend.oauth.submitCredentials(account)).status).toBe(401);
  expect((await backend.oauth.submitCredentials({ ...account, password })).status).toBe(303);
});

test('opening a link or submitting an invalid password does not consume it', async () => {
  expect((await backend.oauth.openPage(`/account/password?token=${token}`)).text).toContain(
    account.email,
  );
  expect(getPageText(await submitPassword('short'))).toContain(t('fieldErrors.password'));
  expect((await submitPassword()).status).toBe(303);
});

test('the database does not contain the token', async () => {
  expect(JSON.stringify(await readAllTables(backend.database))).not.toContain(token);
});

test('a newer link invalidates a link', async () => {
  await issueToken();
  await expectInvalidLink();
});

test('a link expires after 72 hours', async () => {
  await backend.database.execute(
    "UPDATE password_links SET expires_at = expires_at - interval '72:01'",
  );
  await expectInvalidLink();
});

test('disabling the account invalidates its link permanently', async () => {
  await backend.office.submitForm(`/admin/accounts/${account.id}/disable`);
  await backend.office.submitForm(`/admin/accounts/${account.id}/enable`);
  await expectInvalidLink();
});

test('a new password works at once for someone who had reached the attempt limit', async () => {
  for (let index = 0; index < MAX_FAILURES_PER_CLIENT; index++) {
    await backend.oauth.submitCredentials({ ...account, password });
  }
  expect((await backend.oauth.submitCredentials({ ...account, password })).status).toBe(429);
  await submitPassword();
  expect((await backend.oauth.submitCredentials({ ...account, password })).status).toBe(303);
});
