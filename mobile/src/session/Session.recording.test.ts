import { createSignedInPhone } from '../../test/createTestPhone';
import { createApiClient } from '../api';
import { createSignedOutState } from './sessionState';

const TOKEN_ROUTE = 'POST /oauth/token';

async function createRecordingPhone() {
  const phone = await createSignedInPhone();
  const { id: projectId } = await phone.createProject();
  await phone.user.recorder.start(projectId);
  await phone.device.emitFixes([{ lat: 43.57 }, { lat: 43.571 }]);
  await phone.user.sync.syncNow();
  await phone.device.waitUntilIdle();
  phone.device.network.requests.length = 0;
  return { phone, projectId, device: phone.device, server: phone.server };
}

it('regression 20: shares one refresh among concurrent 401s and survives two failed ones', async () => {
  const { phone, device, server } = await createRecordingPhone();
  const api = createApiClient({ ...phone.app.device, ...phone.app.session.getCredentials() });
  async function sendConcurrentRequests() {
    const results = Promise.allSettled([1, 2, 3].map(() => api.listProjects()));
    await device.waitUntilIdle();
    return { results };
  }
  server.accounts.expireAccessTokens();

  // The first refresh never reaches the server. The second does, and its response never arrives.
  for (const [index, phase] of (['request', 'response'] as const).entries()) {
    device.network.holdRequest(TOKEN_ROUTE, phase);
    const { results } = await sendConcurrentRequests();
    await device.advanceTime(30_000);

    expect(await results).toMatchObject(Array(3).fill({ reason: { name: 'NetworkError' } }));
    expect(device.network.listRequests(TOKEN_ROUTE)).toHaveLength(index + 1);
    expect(phone.app.session.getState().status).toBe('signed_in');
    expect(device.location.watcherCount).toBe(1);
  }

  const refresh = device.network.holdRequest(TOKEN_ROUTE);
  const { results } = await sendConcurrentRequests();
  refresh.release();
  expect(await results).toMatchObject(Array(3).fill({ value: [{ status: 'recording' }] }));
  expect(device.network.listRequests(TOKEN_ROUTE)).toHaveLength(3);
});

it("regression 23: a second user neither sees nor uploads the first user's unsynced pins", async () => {
  const { phone, projectId, device, server } = await createRecordingPhone();
  const secondAccount = server.accounts.createAccount();
  const pins = [await phone.createPin(projectId), await phone.createPin(projectId)];
  device.network.holdRequest('POST /sync/pins');
  await device.advanceTime(5_000);
  expect(phone.user.sync.getStatus().isSyncing).toBe(true);

  await phone.signOut();
  device.network.requests.length = 0;
  await phone.signIn(secondAccount);
  await device.advanceTime(3_600_000);

  expect(device.crashReporter.userId).toBe(secondAccount.id);
  expect(await phone.user.projects.listProjectNames()).toEqual([]);
  expect(await phone.user.pins.listPins({ limit: 10 })).toEqual([]);
  expect(phone.user.sync.getStatus().pendingCount).toBe(0);
  expect(device.network.listRequests(/sync/)).toEqual([]);
  expect(server.listPins(projectId)).toEqual([]);

  await phone.signOut();
  await phone.signIn(phone.account);

  expect(server.listPins(projectId)).toEqual(pins);
  expect(server.listProjects(phone.account.id)).toMatchObject([{ status: 'paused' }]);
  expect(device.location.watcherCount).toBe(0);
});

it('launches offline with an expired token, keeps recording and syncs on reconnection', async () => {
  const { phone, projectId, device, server } = await createRecordingPhone();
  await phone.setConnected(false);
  server.accounts.expireAccessTokens();

  await phone.restart();
  await device.emitFixes([{ lat: 43.572 }]);
  const pin = await phone.createPin(projectId);
  await device.advanceTime(60_000);
  expect(device.network.requests).toEqual([]);

  await phone.setConnected(true);
  expect(server.listPoints(projectId)).toHaveLength(3);
  expect(server.listPins(projectId)).toEqual([pin]);
});

it('stops location at a forced sign-out and syncs the kept records at the next sign-in', async () => {
  const { phone, projectId, device, server } = await createRecordingPhone();
  phone.account.isDisabled = true;
  const pin = await phone.createPin(projectId);
  device.setForeground(false);

  await device.advanceTime(5_000);

  expect(phone.app.session.getState()).toEqual(createSignedOutState('session_expired'));
  expect(device.location.watcherCount).toBe(0);
  expect(device.foregroundService.notification).toBeNull();
  expect([...device.notifications.displayed.keys()]).toEqual(['session-expired']);

  phone.account.isDisabled = false;
  device.setForeground(true);
  await phone.signIn(phone.account);

  expect(server.listPins(projectId)).toEqual([pin]);
  expect(await phone.user.projects.findProject(projectId)).toMatchObject({ status: 'paused' });
  expect(device.crashReporter.errors).toEqual([]);
});

it.each([0, 1, 2])(
  'never resumes a recording at sign-in after a kill %i writes into the sign-out',
  async writeCount => {
    const { phone, device } = await createRecordingPhone();
    device.killAfterWrites(writeCount);
    void phone.app.signOut();
    await device.waitUntilIdle();
    expect(device.process).toBeNull();

    await phone.restart();
    const isStillSignedIn = phone.app.session.getState().status === 'signed_in';
    await phone.signIn(phone.account);

    expect(device.location.watcherCount).toBeLessThanOrEqual(isStillSignedIn ? 1 : 0);
  },
);

test("sign-out dismisses the alerts that name the user's project", async () => {
  const phone = await createSignedInPhone();
  await phone.user.recorder.start((await phone.createProject()).id);
  await phone.device.advanceTime(30 * 60_000);
  expect(phone.device.notifications.displayed.size).toBe(1);

  await phone.signOut();
  expect(phone.device.notifications.displayed.size).toBe(0);
});
