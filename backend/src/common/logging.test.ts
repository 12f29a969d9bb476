import { Logger } from '@nestjs/common';
import { buildPin } from '../../test/record-factories';
import { storeProject, storeTour } from '../../test/store-records';
import { useTestBackend } from '../../test/use-test-backend';
import { waitUntil } from '../../test/wait-until';
import { PinsService } from '../pins/pins.service';

const lines = [];
const backend = useTestBackend({
  configuration: { logLevel: 'trace' },
  logDestination: { write: line => lines.push(line) },
});
const { memo, lat, lng } = buildPin('');

async function waitForEntry(isMatch) {
  const findEntry = () => lines.map(line => JSON.parse(line)).find(isMatch);
  await waitUntil(findEntry);
  return findEntry();
}

function expectNoPrivateValue() {
  const { accessToken, refreshToken, password, email } = backend.client.account;
  for (const value of [accessToken, refreshToken, password, email, memo, lat, lng]) {
    expect(lines.join('')).not.toContain(String(value));
  }
}

beforeEach(() => void lines.splice(0));

test('a request is logged as JSON with its route, user, status and duration', async () => {
  await storeTour(backend.client);

  expect(await waitForEntry(entry => entry.route === '/projects/:id/documents')).toMatchObject({
    method: 'POST',
    userId: backend.client.account.id,
    statusCode: 200,
    responseTime: expect.any(Number),
  });
  expectNoPrivateValue();
});

test('credentials in a path, query, cookie or form are not logged', async () => {
  const { client } = backend;
  const { accessToken, refreshToken, password, email } = client.account;
  const body = new URLSearchParams({ email, password, refresh_token: refreshToken });

  await client.get(`/account/password?token=${refreshToken}`, { Cookie: `id=${accessToken}` });
  await client.sendRequest('/oauth/authorize', { method: 'POST', body });
  await client.sendRequest('/oauth/token', { method: 'POST', body });
  await client.get(`/${refreshToken}`);

  await waitForEntry(entry => entry.errorCode === 'record_not_found' && !entry.route);
  expectNoPrivateValue();
});

test('a body that cannot be parsed is logged by its error code only', async () => {
  await backend.client.sendJsonText('/sync/pins', `{"lat":${lat},"memo":${memo}}`);

  expect(await waitForEntry(entry => entry.statusCode === 400)).toMatchObject({
    errorCode: 'validation_failed',
  });
  expectNoPrivateValue();
});

test('a database error is logged with its constraint and without the failing row', async () => {
  const { client, database } = backend;
  const pin = buildPin((await storeProject(client)).id);
  await database.execute('ALTER TABLE pins ADD CONSTRAINT reject_all CHECK (false) NOT VALID');

  const response = await client.post('/sync/pins', { pins: [pin] });
  await database.execute('ALTER TABLE pins DROP CONSTRAINT reject_all');

  expect(response.body).toEqual({
    statusCode: 500,
    code: 'internal_error',
    message: 'Internal server error',
  });
  expect(await waitForEntry(entry => entry.statusCode === 500)).toMatchObject({
    level: 50,
    err: { type: 'DatabaseError', code: '23514', constraint: 'reject_all' },
  });
  expectNoPrivateValue();
});

test('an error is logged with its stack and without its message or properties', async () => {
  const error = new RangeError(`${lat}\n    at ${memo}`, { cause: new Error(memo) });
  Object.assign(error, { lng });
  jest.spyOn(backend.application.get(PinsService), 'syncPins').mockRejectedValueOnce(error);

  new Logger('Test').error(error);
  new Logger('Test').warn({ err: error });
  await backend.client.post('/sync/pins', { pins: [] });

  const { err } = await waitForEntry(entry => entry.statusCode === 500);
  expect(err).toMatchObject({ type: 'RangeError', cause: { type: 'Error' } });
  expect(err.stack[0]).toContain('logging.test.ts');
  expect(lines.filter(line => line.includes('RangeError'))).toHaveLength(3);
  expectNoPrivateValue();
});
