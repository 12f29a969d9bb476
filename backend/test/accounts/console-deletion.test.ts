import { randomUUID } from 'node:crypto';
import { UsersService } from '../../src/users/users.service';
import { ApiClient } from '../api-client';
import { listMediaFiles, readAllTables } from '../inspect-storage';
import { buildDeletionRequest, buildPoints, buildTombstone, createPdf } from '../record-factories';
import { storePhoto, storePin, storePoints, storeProject } from '../store-records';
import { generateCredentials, getPageText, t } from './page-client';
import { useConsole } from './use-console';

const backend = useConsole();

/** Returns the project and the values that must not survive its erasure. */
async function storeTraceableProject(client: ApiClient) {
  const [name, memo, title] = [randomUUID(), randomUUID(), randomUUID()];
  const { id } = await storeProject(client, { name, status: 'recording' });
  const [point] = await storePoints(client, buildPoints(id, 2));
  await storePhoto(client, (await storePin(client, id, { memo })).id);
  await backend.office.submitFile(`/admin/projects/${id}`, createPdf(), 'scan.pdf', title);
  return { id, name, contents: [name, memo, title, point.id, `projects/${id}`] };
}

async function sendRequest(client: ApiClient, projectIds: string[]): Promise<string> {
  const request = buildDeletionRequest(projectIds);
  await client.post('/deletion-requests', request);
  return `/admin/deletion-requests/${request.id}`;
}

async function findStoredValues(values: string[]): Promise<string[]> {
  const storage = JSON.stringify([
    await readAllTables(backend.database),
    await listMediaFiles(backend.configuration.mediaDirectory),
  ]);
  return values.filter(value => storage.includes(value));
}

test('the review shows what a request covers, and warns of a project that is recording', async () => {
  const covered = await storeTraceableProject(backend.client);
  const other = await storeTraceableProject(backend.client);
  await backend.client.post('/sync/projects', {
    projects: [buildTombstone(await storeTraceableProject(backend.client))],
  });

  const text = await backend.office.readPageText(await sendRequest(backend.client, [covered.id]));
  const [coverage, remainder] = text.split(t('deletionRequests.otherProjects'));

  expect(coverage).toContain(t('deletionRequests.recordingWarning', { name: covered.name }));
  expect(coverage).toContain(t('deletionRequests.softDeleted', { projectCount: 1, pinCount: 1 }));
  expect(coverage).not.toContain(other.name);
  expect(remainder).toContain(other.name);
  expect(remainder).toContain(t('deletionRequests.eraseAccountWarning'));
});

test('completion needs the confirmation, and then erases the covered content only', async () => {
  const covered = await storeTraceableProject(backend.client);
  const other = await storeTraceableProject(backend.client);
  const path = await sendRequest(backend.client, [covered.id]);

  expect(getPageText(await backend.office.submitForm(path))).toContain(t('fieldErrors.confirmed'));
  expect(await findStoredValues(covered.contents)).toEqual(covered.contents);

  await backend.office.submitForm(path, { confirmed: 'on' });
  expect(await findStoredValues([...covered.contents, ...other.contents])).toEqual(other.contents);
  expect((await backend.client.get('/deletion-requests')).body.deletionRequests).toMatchObject([
    { status: 'done' },
  ]);
});

test('the review warns that the phone of a disabled account keeps its copy', async () => {
  const path = await sendRequest(backend.client, []);
  expect(await backend.office.readPageText(path)).not.toContain(t('accounts.disabledNotice'));
  await backend.office.submitForm(`/admin/accounts/${backend.client.account.id}/disable`);
  expect(await backend.office.readPageText(path)).toContain(t('accounts.disabledNotice'));
});

test('concurrent submissions complete a request once', async () => {
  const path = await sendRequest(backend.client, []);
  await Promise.all([1, 2, 3].map(() => backend.office.submitForm(path, { confirmed: 'on' })));
  expect(
    await backend.database.queryRows('SELECT action FROM audit_entries WHERE account_id = $1', [
      backend.client.account.id,
    ]),
  ).toEqual([{ action: 'deletion_completed' }]);
});

test('a completed request shows whether the phone has synced, and can still erase the account', async () => {
  const path = await sendRequest(backend.client, []);
  await backend.office.submitForm(path, { confirmed: 'on' });
  expect(await backend.office.readPageText(path)).toContain(t('deletionRequests.phoneNotSynced'));
  await backend.client.get('/projects');
  expect(await backend.office.readPageText(path)).toContain(t('deletionRequests.phoneSynced'));

  await backend.office.submitForm(path, { confirmed: 'on', eraseAccount: 'on' });
  expect((await backend.client.get('/me')).status).toBe(401);
});

test('erasing the account leaves no name, address or content, and its id is not assigned again', async () => {
  const newUser = { ...generateCredentials(), displayName: randomUUID(), approved: true };
  const users = backend.application.get(UsersService);
  const { id } = await users.createUser(newUser);
  const client = new ApiClient(backend.url, {
    id,
    accessToken: (await backend.oauth.signIn(newUser)).access_token,
  });
  const { contents } = await storeTraceableProject(client);

  await backend.office.submitForm(await sendRequest(client, []), {
    confirmed: 'on',
    eraseAccount: 'on',
  });

  expect(await findStoredValues([...contents, newUser.email, newUser.displayName])).toEqual([]);
  expect(await backend.office.readPageText('/admin/audit-log?action=account_erased')).toContain(
    `${t('audit.erasedAccount')} ${id}`,
  );
  expect((await users.createUser(newUser)).id).not.toBe(id);
});
