import { createApiErrorFault, createResponseFault } from '../../../dev/fakes/networkFaults';
import { createSignedInSession, launchSession } from '../../test/createTestSession';
import { NetworkError } from '../api';

const TOKEN_ROUTE = 'POST /oauth/token';

it('does not refresh again for a 401 that arrives after the token was replaced', async () => {
  const { api, network, server } = await createSignedInSession();
  server.accounts.expireAccessTokens();
  const slowResponse = network.holdRequest('GET /projects', 'response');
  const slowRequest = api.listProjects();
  await slowResponse.waitUntilHeld();

  await api.getCurrentUser();
  slowResponse.release();

  expect(await slowRequest).toEqual([]);
  expect(network.listRequests(TOKEN_ROUTE)).toHaveLength(1);
});

it.each([
  ['a lost response', 'lost_response'],
  ['a 500', 'server_error'],
  ['a 429', createApiErrorFault('rate_limited')],
  ['a captive portal page', 'captive_portal'],
  ["a proxy's 400", createResponseFault(400, '<h1>invalid_grant</h1>')],
  ["a proxy's 401", createResponseFault(401)],
  ['invalid_request', createResponseFault(400, { error: 'invalid_request' })],
] as const)('keeps the session when the refresh gets %s', async (_description, fault) => {
  const { api, network, server, session } = await createSignedInSession();
  server.accounts.expireAccessTokens();
  network.injectFault(fault, { route: TOKEN_ROUTE, count: 1 });

  await expect(api.listProjects()).rejects.toThrow(NetworkError);

  expect(session.getState().status).toBe('signed_in');
  expect(await api.listProjects()).toEqual([]);
});

it('never uses a refresh token that it could not store', async () => {
  const { api, device, network, server } = await createSignedInSession();
  device.keystore.isWritable = false;

  for (let refreshCount = 0; refreshCount < 3; refreshCount++) {
    server.accounts.expireAccessTokens();
    expect(await api.listProjects()).toEqual([]);
  }

  expect(new Set(network.listRequests(TOKEN_ROUTE).map(({ bodyText }) => bodyText)).size).toBe(1);
  expect(device.crashReporter.errors).toHaveLength(1);
  expect(await (await launchSession(device)).createApi().listProjects()).toEqual([]);
});

it('continues from the rotated refresh token after each restart', async () => {
  const { device, network, server } = await createSignedInSession();

  for (let launchCount = 0; launchCount < 3; launchCount++) {
    server.accounts.expireAccessTokens();
    expect(await (await launchSession(device)).createApi().listProjects()).toEqual([]);
  }

  expect(new Set(network.listRequests(TOKEN_ROUTE).map(({ bodyText }) => bodyText)).size).toBe(3);
});
