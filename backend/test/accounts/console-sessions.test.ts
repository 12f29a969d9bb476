import { AdministratorsService } from '../../src/admin/administrators/administrators.service';
import type { Credentials } from '../../src/security/credential.schemas';
import { waitUntil } from '../wait-until';
import { createAdministrator, getPageText, openConsole, PageClient, t } from './page-client';
import { useConsole } from './use-console';

const backend = useConsole();
let client: PageClient;
let credentials: Credentials;

beforeEach(async () => {
  client = new PageClient(backend);
  credentials = await createAdministrator(backend);
});

async function getStatusWithCookie([setCookie]: string[]): Promise<number> {
  const request = new PageClient(backend).agent.get('/admin/accounts');
  return (await request.set('Cookie', setCookie.split(';')[0])).status;
}

test('console accounts and app accounts cannot sign in to each other’s side', async () => {
  const { email, password } = await backend.createAccount({ role: 'staff' });
  expect((await client.signInToConsole({ email, password })).status).toBe(401);
  expect((await backend.oauth.submitCredentials(credentials)).status).toBe(401);
});

test('a cookie is valid only from its sign-in to its sign-out', async () => {
  const anonymousCookies = (await client.openPage('/admin/sign-in')).headers['set-cookie'];
  const cookies = (await client.signInToConsole(credentials)).headers['set-cookie'];
  expect(await getStatusWithCookie(anonymousCookies)).toBe(303);
  expect(await getStatusWithCookie(cookies)).toBe(200);

  await client.submitForm('/admin/sign-out');
  expect(await getStatusWithCookie(cookies)).toBe(303);
});

test('an action that ends after the sign-out does not restore the session', async () => {
  await client.signInToConsole(credentials);
  const { id } = backend.client.account;

  const { pendingResponse } = await backend.database.runTransaction(async transaction => {
    await transaction.execute('SELECT FROM users WHERE id = $1 FOR UPDATE', [id]);
    const pendingResponse = client.submitForm(`/admin/accounts/${id}/role`, { role: 'guide' });
    const blockedQueries =
      "SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'";
    await waitUntil(async () => (await backend.database.execute(blockedQueries)) > 0);
    await client.submitForm('/admin/sign-out');
    return { pendingResponse };
  });

  expect((await pendingResponse).headers.location).toBe('/admin/sign-in');
  expect((await client.openPage('/admin/accounts')).status).toBe(303);
});

test('a password reset ends the administrator’s sessions', async () => {
  await client.signInToConsole(credentials);
  await backend.application.get(AdministratorsService).saveAdministrator(credentials);
  expect((await client.openPage('/admin/accounts')).status).toBe(303);
});

test('a session ends after 8 idle hours, and its row is deleted', async () => {
  await client.signInToConsole(credentials);
  const condition = `sess->>'csrfToken' = '${client.csrfToken}'`;
  await backend.database.execute(
    `UPDATE console_sessions SET expire = expire - interval '8:01' WHERE ${condition}`,
  );

  expect((await client.openPage('/admin/accounts')).status).toBe(303);
  await client.openPage('/admin/sign-in');
  expect(
    await backend.database.queryRows(`SELECT FROM console_sessions WHERE ${condition}`),
  ).toEqual([]);
});

test('the sign-in form rejects the CSRF token of another session', async () => {
  await client.openPage('/admin/sign-in');
  const response = await client.submitForm('/admin/sign-in', {
    ...credentials,
    csrfToken: backend.office.csrfToken,
  });
  expect(response.status).toBe(403);
  expect(getPageText(response)).toContain(t('errors.invalidCsrfToken'));
});

test('sign-in returns to the requested console page, and never to another origin', async () => {
  const { location } = (await client.openPage('/admin/projects?status=ended')).headers;
  const response = await client.signInToConsole(credentials, new URL(location, backend.url).search);
  expect(response.headers.location).toBe('/admin/projects?status=ended');
  expect(
    (await client.signInToConsole(credentials, '?returnPath=//example.test')).headers.location,
  ).toBe('/admin');
});

test('the session remembers the selected language', async () => {
  await client.signInToConsole(credentials);
  await client.openPage('/admin/accounts?ui_locales=mn');
  expect((await client.openPage('/admin/projects')).text).toContain('<html lang="mn">');
});

test('a document manager starts at Projects and gets no link to another section', async () => {
  const manager = await openConsole(backend, 'document_manager');
  expect((await manager.openPage('/admin')).headers.location).toBe('/admin/projects');
  expect((await manager.openPage('/admin/projects')).text).not.toMatch(
    /href="\/admin\/(?!projects)/,
  );
});

test('the content security policy allows only this origin, and no inline code', async () => {
  const policy = (await backend.office.openPage('/admin/accounts')).headers[
    'content-security-policy'
  ];
  expect(policy).toContain("default-src 'none'");
  expect(policy).toMatch(/^([a-z-]+ '(self|none)';?)+$/);
});
