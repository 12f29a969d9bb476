import { range } from 'es-toolkit';
import { PAGE_SIZE } from '../../src/admin/paging';
import { storeProject } from '../store-records';
import { getPageText, t } from './page-client';
import { useConsole } from './use-console';

const backend = useConsole();

async function listAccountIds(query: Record<string, string>): Promise<string[]> {
  const { text } = await backend.office.openPage(`/admin/accounts?${new URLSearchParams(query)}`);
  return [...new Set(text.match(/(?<=href="\/admin\/accounts\/)[\w-]+/g))];
}

function submitAction(accountId: string, action: string, fields?: object) {
  return backend.office.submitForm(`/admin/accounts/${accountId}/${action}`, fields);
}

describe('list', () => {
  test('shows pending, then active, then disabled accounts, and filters by status', async () => {
    const disabled = await backend.createAccount({ displayName: 'Order A' });
    const pending = await backend.createAccount({ displayName: 'Order C', approved: false });
    const active = await backend.createAccount({ displayName: 'Order B' });
    await submitAction(disabled.id, 'disable');

    expect(await listAccountIds({ search: 'Order' })).toEqual([pending.id, active.id, disabled.id]);
    expect(await listAccountIds({ search: 'Order', status: 'disabled' })).toEqual([disabled.id]);
  });

  test('searches names and addresses literally, in any letter case and Unicode form', async () => {
    const { id, email } = await backend.createAccount({ displayName: 'Өлзий 김민수 (100%)' });
    for (const search of ['өЛЗИЙ', ' 민수 '.normalize('NFD'), '(100%', email.toUpperCase()]) {
      expect(await listAccountIds({ search })).toEqual([id]);
    }
    for (const search of ['_', '.*', '\\', "'", '[']) {
      const path = `/admin/accounts?${new URLSearchParams({ search })}`;
      expect(await backend.office.readPageText(path)).toContain(t('console.noMatches'));
    }
  });

  test('shows each account on exactly one page, and the last page for a number past the end', async () => {
    const accounts = await Promise.all(
      range(PAGE_SIZE + 2).map(() => backend.createAccount({ displayName: 'Paged' })),
    );
    const [firstPage, secondPage, pastEnd] = await Promise.all(
      ['1', '2', '99'].map(page => listAccountIds({ search: 'Paged', page })),
    );

    expect([...firstPage, ...secondPage].sort()).toEqual(accounts.map(({ id }) => id).sort());
    expect(secondPage).toHaveLength(2);
    expect(pastEnd).toEqual(secondPage);
  });
});

test('approval and a role change apply to an existing access token at once', async () => {
  const { id, accessToken } = await backend.createAccount({ approved: false });
  await submitAction(id, 'approve', { role: 'staff' });
  expect((await backend.oauth.getUser(accessToken)).body).toMatchObject({
    approved: true,
    role: 'staff',
  });
  expect(await backend.office.readPageText('/admin/accounts')).toContain(
    t('flash.accountApproved'),
  );
  expect(await backend.office.readPageText('/admin/accounts')).not.toContain(
    t('flash.accountApproved'),
  );

  await submitAction(id, 'role', { role: 'guide' });
  expect((await backend.oauth.getUser(accessToken)).body.role).toBe('guide');
  expect((await submitAction(id, 'role', { role: 'administrator' })).status).toBe(400);
});

test('rejection deletes a pending account, but not one that has been approved meanwhile', async () => {
  const pending = await backend.createAccount({ approved: false });
  await submitAction(pending.id, 'reject');
  expect((await backend.office.openPage(`/admin/accounts/${pending.id}`)).status).toBe(404);

  const response = await submitAction(backend.client.account.id, 'reject');
  expect(getPageText(response)).toContain(t('errors.accountStateChanged'));
  expect((await backend.client.get('/me')).status).toBe(200);
});

test('the page before disabling shows the last sync in the stated time zone, and open projects', async () => {
  const { id } = backend.client.account;
  await storeProject(backend.client, { name: 'Open tour', status: 'recording' });
  await storeProject(backend.client, { name: 'Ended tour', status: 'ended' });
  await backend.database.execute(
    "UPDATE users SET last_sync_at = '2026-09-01T16:30Z' WHERE id = $1",
    [id],
  );

  const text = await backend.office.readPageText(`/admin/accounts/${id}/disable`);

  expect(text).toContain(`${t('console.lastSync')} 2026-09-02 00:30`);
  expect(text).toContain('Asia/Ulaanbaatar');
  expect(text).toContain('Open tour');
  expect(text).not.toContain('Ended tour');
  expect((await backend.client.get('/me')).status).toBe(200);
});

test('a disabled account cannot sign in or refresh; once enabled, it has to sign in again', async () => {
  const account = await backend.createAccount();
  await submitAction(account.id, 'disable');
  expect(getPageText(await backend.oauth.submitCredentials(account))).toContain(
    t('errors.accountDisabled'),
  );
  expect((await backend.oauth.refreshTokens(account.refreshToken)).body.error).toBe(
    'invalid_grant',
  );

  await submitAction(account.id, 'enable');
  expect((await backend.oauth.getUser(account.accessToken)).status).toBe(401);
  const tokens = await backend.oauth.signIn(account);
  expect((await backend.oauth.getUser(tokens.access_token)).status).toBe(200);
});
