import { ApiClient } from '../../backend/test/api-client';
import { buildProject } from '../../backend/test/record-factories';
import { startTestServer } from '../../mobile/test/testResources';
import { createDefaultSwitches } from './switches';

async function startServerWithClient() {
  const server = await startTestServer();
  const account = server.accounts.createAccount();
  const accessToken = server.accounts.startSession(account).access_token;
  const client = new ApiClient(server.url, { ...account, accessToken });
  const setSwitches = (changes: object) =>
    client.sendJsonText('/dev/switches', JSON.stringify(changes), { method: 'PATCH' });
  return { client, setSwitches, listProjects: () => server.listProjects(account.id) };
}

it('drops API connections while offline and still serves the switches', async () => {
  const { client, setSwitches } = await startServerWithClient();

  await setSwitches({ isOffline: true });
  await expect(client.get('/projects')).rejects.toThrow('fetch failed');

  await setSwitches({ isOffline: false });
  expect((await client.get('/projects')).status).toBe(200);
});

it('withholds a response for the configured delay', async () => {
  const { client, setSwitches } = await startServerWithClient();

  await setSwitches({ delayMs: 600_000 });
  const request = client.sendRequest('/projects', { signal: AbortSignal.timeout(200) });
  await expect(request).rejects.toMatchObject({ name: 'TimeoutError' });

  await setSwitches({ delayMs: 1 });
  expect((await client.get('/projects')).status).toBe(200);
});

it('rejects a batch for one record id, or for every record, and stores nothing', async () => {
  const { client, listProjects, setSwitches } = await startServerWithClient();
  const projects = [buildProject(), buildProject()];
  const projectIds = projects.map(project => project.id);
  const pushProjects = async () => (await client.post('/sync/projects', { projects })).body;

  await setSwitches({ rejectedRecordIds: [` ${projectIds[1].toUpperCase()} `] });
  expect(await pushProjects()).toMatchObject({ statusCode: 400, recordIds: [projectIds[1]] });

  await setSwitches({ isRejecting: true });
  expect(await pushProjects()).toMatchObject({ statusCode: 400, recordIds: projectIds });
  expect(listProjects()).toEqual([]);
});

it('names an invalid switch and changes none', async () => {
  const { client, setSwitches } = await startServerWithClient();

  const response = await setSwitches({ isOffline: true, delayMs: -1 });

  expect(response.body).toMatchObject({ message: expect.stringContaining('delayMs') });
  expect((await client.get('/dev/switches')).body).toEqual(createDefaultSwitches());
});
