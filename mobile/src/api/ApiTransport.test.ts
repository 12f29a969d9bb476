import { MAX_FILE_BYTES } from '@ovoo/core';
import { AxiosError } from 'axios';
import { randomUUID } from 'node:crypto';
import { inspect } from 'node:util';
import { createFakeDeviceServices } from '../../../dev/fakes/createFakeDeviceServices';
import { createApiErrorFault } from '../../../dev/fakes/networkFaults';
import { createSignedInSession } from '../../test/createTestSession';
import { createTestDevice } from '../../test/testResources';
import { createApiClient, NetworkError, type ApiClientOptions } from '.';

const MINUTE_MS = 60_000;

function createApiWithAdapters(adapters: Partial<ApiClientOptions>) {
  const device = createTestDevice();
  const getAccessToken = async () => 'secret-token';
  const credentials = { getAccessToken, refreshAccessToken: getAccessToken };
  const api = createApiClient({ ...createFakeDeviceServices(device), ...credentials, ...adapters });
  return { api, device };
}

it('fails a small request after 30 s without a response', async () => {
  const { api, device, network } = await createSignedInSession();
  const handleError = jest.fn();
  network.injectFault('timeout');
  api.getCurrentUser().catch(handleError);

  await device.advanceTime(29_999);
  expect(handleError).not.toHaveBeenCalled();
  await device.advanceTime(1);
  expect(handleError).toHaveBeenCalledWith(expect.any(NetworkError));
});

it('lets a slow 20 MiB transfer run while it progresses and aborts it when it stalls', async () => {
  const downloadFile = jest.fn().mockReturnValue(new Promise(() => undefined));
  const { api, device } = createApiWithAdapters({
    fileTransfer: { downloadFile, uploadFile: jest.fn() },
  });
  void api.downloadMedia(randomUUID(), { filePath: 'unused', byteCount: MAX_FILE_BYTES });
  await device.waitUntilIdle();
  const [request] = downloadFile.mock.calls[0];

  for (let elapsedMinutes = 2; elapsedMinutes <= 60; elapsedMinutes += 2) {
    await device.advanceTime(2 * MINUTE_MS);
    request.onProgress(elapsedMinutes * 300_000);
  }
  expect(request.timeoutMs).toBeGreaterThan(60 * MINUTE_MS);
  expect(request.signal.aborted).toBe(false);

  await device.advanceTime(3 * MINUTE_MS);
  expect(request.signal.aborted).toBe(true);
});

it('repeats a request only once when the refreshed token is rejected too', async () => {
  const { api, network, session } = await createSignedInSession();
  network.injectFault(createApiErrorFault('token_invalid'), { route: 'GET /projects' });

  await expect(api.listProjects()).rejects.toMatchObject({ status: 401 });

  const routes = network.requests.map(request => request.route);
  expect(routes).toEqual(['GET /projects', 'POST /oauth/token', 'GET /projects']);
  expect(session.getState().status).toBe('signed_in');
});

it('aborts requests and transfers in flight and sends none afterwards', async () => {
  const { api, device, network } = await createSignedInSession();
  const controller = new AbortController();
  const file = { filePath: `${device.fileSystem.cacheDirectory}/download`, byteCount: 1 };
  network.injectFault('timeout');
  const startRequests = () =>
    Promise.allSettled([
      api.listProjects(controller.signal),
      api.downloadMedia(randomUUID(), file, controller.signal),
    ]);
  const failure = { status: 'rejected', reason: expect.any(NetworkError) };

  const results = startRequests();
  await device.waitUntilIdle();
  controller.abort();

  expect(await results).toEqual([failure, failure]);
  expect(await startRequests()).toEqual([failure, failure]);
  expect(network.requests).toHaveLength(2);
});

it('aborts a request that waits for a refresh without cancelling the refresh', async () => {
  const { api, device, network, server } = await createSignedInSession();
  const controller = new AbortController();
  server.accounts.expireAccessTokens();
  const refresh = network.holdRequest('POST /oauth/token');
  const abortedRequest = api.listProjects(controller.signal);
  const otherRequest = api.listProjects();
  await device.waitUntilIdle();

  controller.abort();
  await expect(abortedRequest).rejects.toThrow(NetworkError);
  refresh.release();

  expect(await otherRequest).toEqual([]);
});

it('keeps the token and the body out of a network error', async () => {
  const { api } = createApiWithAdapters({
    httpAdapter: config => Promise.reject(new AxiosError('Network Error', 'ERR_NETWORK', config)),
  });

  const error = await api.updateLocale('mn').catch(reason => reason);

  expect(error).toBeInstanceOf(NetworkError);
  expect(inspect(error, { depth: null, showHidden: true })).not.toMatch(/secret-token|"mn"/);
});
