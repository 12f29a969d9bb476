import { randomUUID } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { DeletionRequestsService } from '../src/deletion-requests/deletion-requests.service';
import { DocumentsService } from '../src/documents/documents.service';
import { FileCleanupService } from '../src/media/file-cleanup.service';
import { PinsService } from '../src/pins/pins.service';
import { ProjectsService } from '../src/projects/projects.service';
import { ApiClient, requireSuccess } from './api-client';
import { listMediaFiles, readAllTables } from './inspect-storage';
import { buildDeletionRequest, buildTombstone, createPdf } from './record-factories';
import { storePin, storeProject, storeTour } from './store-records';
import { useTestBackend } from './use-test-backend';

const TOMBSTONE_COLUMNS = [
  'content_revision',
  'deleted',
  'id',
  'kind',
  'owner_id',
  'pin_id',
  'project_id',
  'updated_at',
];
const PDF = createPdf();
const backend = useTestBackend();
const listFiles = () => listMediaFiles(backend.configuration.mediaDirectory);

async function callService(service, method, ...parameters) {
  const result = await backend.database.runTransaction(transaction =>
    backend.application.get(service)[method](transaction, ...parameters),
  );
  await backend.application.get(FileCleanupService).deletePendingFiles();
  return result;
}

async function assignDocument(projectId) {
  const upload = {
    path: path.join(backend.configuration.mediaDirectory, 'incoming/upload'),
    size: PDF.length,
  };
  await writeFile(upload.path, PDF);
  const assignment = { projectId, title: 'Voucher', uploadedBy: randomUUID() };
  return callService(DocumentsService, 'assignDocument', assignment, upload).finally(() =>
    backend.application.get(FileCleanupService).releaseUpload(upload),
  );
}

async function completeNewRequest(projectIds) {
  const request = await requireSuccess(
    backend.client.post('/deletion-requests', buildDeletionRequest(projectIds)),
  );
  await callService(DeletionRequestsService, 'completeRequest', request.id);
}

async function expectOnlyTombstones() {
  const { projects, track_points, route_days, pins, media } = await readAllTables(backend.database);
  const filledColumns = [projects, track_points, route_days, pins, media]
    .flat()
    .flatMap(row => Object.keys(row).filter(column => row[column] !== null));
  expect([...new Set(filledColumns)].sort()).toEqual(TOMBSTONE_COLUMNS);
  expect(await listFiles()).toEqual([]);
}

afterEach(async () => {
  for (const { id } of await backend.database.queryRows('SELECT id FROM users')) {
    await callService(DeletionRequestsService, 'eraseUserRecords', id);
  }
  await backend.database.execute('DELETE FROM users');
});

test('a guide downloads a document on a draft from the office, and only the office removes it', async () => {
  const guide = new ApiClient(backend.url, await backend.createAccount());
  const fields = { name: 'Говь', note: null, startDate: '2026-09-01', endDate: '2026-09-03' };

  const project = await callService(ProjectsService, 'createDraft', guide.account.id, fields);
  const { id } = await assignDocument(project.id);

  expect((await guide.get('/projects')).body.projects).toMatchObject([
    { ...project, status: 'draft' },
  ]);
  expect((await guide.delete(`/media/${id}`)).body.code).toBe('role_forbidden');
  expect((await guide.get(`/media/${id}`)).bytes).toEqual(PDF);

  await callService(DocumentsService, 'removeDocument', project.id, id);
  expect((await guide.get(`/media/${id}`)).status).toBe(404);
  expect(await listFiles()).toEqual([]);
});

test('a document is not assigned to an unknown or deleted project, and a photo is not removed', async () => {
  const notFound = { code: 'record_not_found' };
  const { project, photo } = await storeTour(backend.client);
  await expect(
    callService(DocumentsService, 'removeDocument', project.id, photo.id),
  ).rejects.toMatchObject(notFound);

  await backend.client.post('/sync/projects', { projects: [buildTombstone(project)] });
  await expect(assignDocument(project.id)).rejects.toMatchObject(notFound);
  await expect(assignDocument(randomUUID())).rejects.toMatchObject(notFound);
});

test('live pins are counted by project, date and category', async () => {
  const { client } = backend;
  const { id: projectId } = await storeProject(client);
  const overrides = [{}, {}, {}, { categoryId: 'hazard' }, { localDate: '2026-09-02' }];
  const [pin] = await Promise.all(overrides.map(fields => storePin(client, projectId, fields)));
  await client.post('/sync/pins', { pins: [buildTombstone(pin)] });

  expect(await backend.application.get(PinsService).countByCategory([projectId])).toEqual([
    { projectId, localDate: '2026-09-01', categoryId: 'hazard', pinCount: 1 },
    { projectId, localDate: '2026-09-01', categoryId: 'meal', pinCount: 2 },
    { projectId, localDate: '2026-09-02', categoryId: 'meal', pinCount: 1 },
  ]);
});

test("GET /projects records the user's last sync", async () => {
  const getSyncTime = async () => (await backend.database.queryRow('TABLE users')).last_sync_at;
  await storeProject(backend.client);
  expect(await getSyncTime()).toBeNull();

  await backend.client.get('/projects');
  expect(await getSyncTime()).toEqual(expect.any(String));
});

test('a completed request erases the covered and the already deleted content', async () => {
  const covered = await storeTour(backend.client);
  const deleted = await storeTour(backend.client);
  await backend.client.post('/sync/projects', { projects: [buildTombstone(deleted.project)] });

  await completeNewRequest([covered.project.id]);

  await expectOnlyTombstones();
});

test("a completed request keeps other projects, and another user's project with a listed id", async () => {
  const { client } = backend;
  const otherClient = new ApiClient(backend.url, await backend.createAccount());
  const request = await requireSuccess(
    client.post('/deletion-requests', buildDeletionRequest([randomUUID()])),
  );
  const otherProject = await storeProject(otherClient, { id: request.projectIds[0] });
  await otherClient.post('/sync/pins', {
    pins: [buildTombstone(await storePin(otherClient, otherProject.id))],
  });
  await storeTour(client);
  const { deletion_requests, ...expectedTables } = await readAllTables(backend.database);

  await callService(DeletionRequestsService, 'completeRequest', request.id);

  expect(await readAllTables(backend.database)).toMatchObject(expectedTables);
  expect(await listFiles()).toHaveLength(2);
});

test("erasing a user's records covers every project", async () => {
  await Promise.all([storeTour(backend.client), storeTour(backend.client)]);
  await callService(DeletionRequestsService, 'eraseUserRecords', backend.client.account.id);
  await expectOnlyTombstones();
});
