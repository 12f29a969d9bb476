import { rename } from 'node:fs/promises';
import { ApiClient } from '../test/api-client';
import { buildPhotoFields, buildPin, createJpeg } from '../test/record-factories';
import { storeProject, storeTour } from '../test/store-records';
import { useTestBackend } from '../test/use-test-backend';
import { createApplication } from './create-application';

const backend = useTestBackend();
const UNAVAILABLE = { status: 503, body: { statusCode: 503, code: 'service_unavailable' } };

test('startup names DATABASE_URL or MEDIA_DIRECTORY when it cannot be used', async () => {
  const { configuration } = backend;
  const databaseUrl = configuration.databaseUrl.replace('ovoo_test_', 'ovoo_missing_');

  await expect(createApplication({ ...configuration, databaseUrl })).rejects.toThrow(
    'DATABASE_URL: cannot connect',
  );
  const application = await createApplication({ ...configuration, mediaDirectory: __filename });
  await expect(application.init()).rejects.toThrow('MEDIA_DIRECTORY: must be a writable directory');
});

test('the OpenAPI document describes the request, response and token of each record route', async () => {
  const { paths, components } = (await backend.client.get('/api-json')).body;

  const recordPaths = Object.keys(paths).filter(path =>
    /^\/(sync|projects|media|deletion)/.test(path),
  );
  const operations = recordPaths.flatMap(path => Object.values(paths[path]));
  expect(operations).toHaveLength(13);
  for (const operation of operations) {
    expect(operation).toMatchObject({
      summary: expect.any(String),
      security: [{ bearer: [] }],
      responses: { 200: { content: {} }, default: { content: {} } },
    });
  }
  expect(components.schemas.PointBatchDto.properties.points).toMatchObject({
    maxItems: 500,
    items: { properties: { lat: { maximum: 90 } } },
  });
  expect(paths['/media'].post.requestBody.content['multipart/form-data'].schema.required).toEqual([
    'id',
    'pinId',
    'takenAt',
    'file',
  ]);
  expect((await backend.client.get('/api')).bytes.toString()).toContain('<title>Ovoo API</title>');
});

test('records and files are not cacheable', async () => {
  const { project, photo } = await storeTour(backend.client);
  for (const path of ['/me', '/projects', `/projects/${project.id}/points`, `/media/${photo.id}`]) {
    expect((await backend.client.get(path)).headers.get('Cache-Control')).toBe('no-store');
  }
});

test('a large JSON body is not parsed without a valid token', async () => {
  const client = new ApiClient(backend.url, { id: '', accessToken: 'invalid' });
  const body = '['.repeat(100_000);

  expect((await client.sendJsonText('/sync/points', body)).status).toBe(401);
  expect((await client.sendJsonText('/account/register', body)).status).toBe(413);
});

test('requests are a 503 while PostgreSQL refuses connections, and succeed afterwards', async () => {
  const { client, testDatabase } = backend;
  const pins = [buildPin((await storeProject(client)).id)];
  const sendRequests = () =>
    Promise.all([
      client.get('/health'),
      client.get('/projects'),
      client.post('/sync/pins', { pins }),
    ]);

  await testDatabase.setConnectionsAllowed(false);
  await testDatabase.terminateConnections();
  const responses = await sendRequests();
  await testDatabase.setConnectionsAllowed(true);

  expect(responses).toMatchObject(Array(3).fill(UNAVAILABLE));
  expect(await sendRequests()).toMatchObject(Array(3).fill({ status: 200 }));
});

test('a transaction whose connection is lost between statements rolls back', async () => {
  const { client, database, testDatabase } = backend;
  const project = await storeProject(client);

  const result = database.runTransaction(async transaction => {
    await transaction.execute("UPDATE projects SET name = 'Uncommitted'");
    await testDatabase.terminateConnections();
  });

  await expect(result).rejects.toMatchObject({ code: 'service_unavailable' });
  expect((await client.get('/projects')).body.projects).toMatchObject([project]);
});

test('file routes are a 503 while the media directory is missing, and succeed afterwards', async () => {
  const { client } = backend;
  const { mediaDirectory } = backend.configuration;
  const { pin, photo } = await storeTour(client);
  const jpeg = await createJpeg();
  const sendRequests = () =>
    Promise.all([
      client.get('/health'),
      client.get(`/media/${photo.id}`),
      client.uploadFile('/media', buildPhotoFields(pin.id), jpeg),
    ]);

  await rename(mediaDirectory, `${mediaDirectory}-unmounted`);
  const responses = await sendRequests();
  const projectResponse = await client.get('/projects');
  await rename(`${mediaDirectory}-unmounted`, mediaDirectory);

  expect(responses).toMatchObject(Array(3).fill(UNAVAILABLE));
  expect(responses.map(({ body }) => body.message).join()).not.toContain(mediaDirectory);
  expect(projectResponse.status).toBe(200);
  expect(await sendRequests()).toMatchObject(Array(3).fill({ status: 200 }));
});
