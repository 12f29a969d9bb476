import { randomUUID } from 'node:crypto';
import { createApiErrorFault, createResponseFault } from '../../../dev/fakes/networkFaults';
import { createSignedInSession } from '../../test/createTestSession';
import { NetworkError } from './errors';

const HTML = '<!doctype html><title>Hotel Wi-Fi</title>';

describe('a JSON request', () => {
  it.each([
    [200, HTML],
    [200, ''],
    [200, 'null'],
    [200, '{"login":"required"}'],
    [204, ''],
    [302, ''],
    [400, HTML],
    [403, '{"message":"Forbidden"}'],
    [404, HTML],
    [429, HTML],
    [511, HTML],
  ])('is a network error after status %i with the foreign body %j', async (status, body) => {
    const { api, network } = await createSignedInSession();
    network.injectFault(createResponseFault(status, body));

    await expect(api.pushPoints([])).rejects.toThrow(NetworkError);
    await expect(api.deleteMedia(randomUUID(), {})).rejects.toThrow(NetworkError);
  });

  it.each([
    [413, 'payload_too_large'],
    [502, 'internal_error'],
    [503, 'service_unavailable'],
  ])("reports a reverse proxy's %i as %s", async (status, code) => {
    const { api, network } = await createSignedInSession();
    network.injectFault(createResponseFault(status, HTML));

    await expect(api.pushPins([])).rejects.toMatchObject({ name: 'HttpError', status, code });
  });

  it.each([
    ['120', 120_000],
    ['soon', undefined],
  ])('converts Retry-After %j to %p ms', async (header, retryAfterMs) => {
    const { api, network } = await createSignedInSession();
    network.injectFault(createApiErrorFault('rate_limited', { 'retry-after': header }));

    await expect(api.listProjects()).rejects.toMatchObject({ status: 429, retryAfterMs });
  });

  it('keeps an error code that this version does not know', async () => {
    const { api, network } = await createSignedInSession();
    const error = { code: 'project_locked', message: 'Locked', recordIds: ['first'] };
    network.injectFault(createResponseFault(409, { statusCode: 409, ...error }));

    await expect(api.pushProjects([])).rejects.toMatchObject({ status: 409, ...error });
  });
});

describe('a download', () => {
  it.each([
    [404, { name: 'HttpError', code: 'record_not_found' }],
    [429, { name: 'HttpError', code: 'rate_limited' }],
    [500, { name: 'HttpError', code: 'internal_error' }],
    [302, { name: 'NetworkError' }],
    [511, { name: 'NetworkError' }],
  ])('with status %i and no body rejects with %j', async (status, expectedError) => {
    const { api, device, network } = await createSignedInSession();
    network.injectFault(createResponseFault(status));
    const file = { filePath: `${device.fileSystem.cacheDirectory}/download`, byteCount: 1 };

    await expect(api.downloadMedia(randomUUID(), file)).rejects.toMatchObject(expectedError);
  });
});
