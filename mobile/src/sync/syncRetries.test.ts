import { createApiErrorFault } from '../../../dev/fakes/networkFaults';
import {
  attachDocument,
  createPdf,
  createPhoneWithProject,
  HOUR_MS,
  MINUTE_MS,
  storePoints,
} from '../../test/syncScenarios';
import { createJpeg } from '../../test/testFiles';

const PIN_ROUTE = 'POST /sync/pins';

function getIntervalsSeconds(requests) {
  return requests
    .slice(1)
    .map((request, index) => (request.monotonicTimeMs - requests[index].monotonicTimeMs) / 1_000);
}

it.each(['server_error', 'lost_request'])(
  'doubles the delay from 5 s and marks the eighth %s as an error',
  async fault => {
    const { phone, device, network, projectId } = await createPhoneWithProject();
    network.injectFault(fault, { route: PIN_ROUTE });
    const pin = await phone.createPin(projectId);

    await device.advanceTime(636_000);
    expect(await phone.user.pins.findPin(pin.id)).toMatchObject({ syncState: 'pending' });
    await device.advanceTime(1_000);

    expect(getIntervalsSeconds(network.listRequests(PIN_ROUTE))).toEqual([
      5, 10, 20, 40, 80, 160, 320,
    ]);
    expect(await phone.user.pins.findPin(pin.id)).toMatchObject({ syncState: 'error' });
    expect(await phone.user.projects.findProject(projectId)).toMatchObject({ syncState: 'error' });
    expect(phone.user.sync.getStatus()).toMatchObject({ pendingCount: 1, failedCount: 1 });
  },
);

it('retries a failed record every 10 minutes while nothing succeeds, and at once on reconnection', async () => {
  const { phone, device, network, projectId } = await createPhoneWithProject();
  network.injectFault('lost_request');
  await phone.createPin(projectId);
  await device.advanceTime(45 * MINUTE_MS);
  expect(getIntervalsSeconds(network.requests).slice(7)).toEqual([600, 600, 600]);

  network.clearFaults();
  await phone.setConnected(false);
  await phone.setConnected(true);
  expect(phone.user.sync.getStatus()).toMatchObject({ pendingCount: 0, failedCount: 0 });
});

it.each(['timeout', 'captive_portal'])(
  'regression 19: syncs without a tap after 2 h of %s responses',
  async fault => {
    const { phone, device, network, server, projectId } = await createPhoneWithProject();
    network.injectFault(fault);
    await storePoints(phone, projectId, 600);
    await phone.createPin(projectId, {}, [await createJpeg()]);
    await device.advanceTime(2 * HOUR_MS);
    expect(phone.user.sync.getStatus()).toMatchObject({
      pendingCount: 4,
      problem: 'network_error',
    });

    network.clearFaults();
    await device.advanceTime(12 * MINUTE_MS);
    expect(phone.user.sync.getStatus()).toMatchObject({ pendingCount: 0, problem: null });
    expect(server.listPoints(projectId)).toHaveLength(600);
    expect(server.listPhotos(projectId)).toHaveLength(1);
  },
);

it('regression 31: a document that always gets a 500 uses under 20 attempts in 12 h and blocks nothing', async () => {
  const { phone, device, network, server, projectId } = await createPhoneWithProject({
    role: 'staff',
  });
  const route = `POST /projects/${projectId}/documents`;
  network.injectFault('server_error', { route });
  await attachDocument(
    phone,
    projectId,
    Buffer.concat([await createJpeg()], 20 * 1024 * 1024),
    'scan.jpg',
  );
  await phone.user.recorder.start(projectId);
  await device.emitFixes(
    Array.from({ length: 360 }, (_, index) => ({ lat: 43 + index / 1_000 })),
    2 * MINUTE_MS,
  );
  await phone.createPin(projectId, {}, [await createJpeg()]);
  await phone.setConnected(false);
  await phone.setConnected(true);

  expect(network.listRequests(route)).toHaveLength(14);
  expect(server.listPoints(projectId)).toHaveLength(360);
  expect(server.listPhotos(projectId)).toHaveLength(1);
  expect(phone.user.sync.getStatus()).toMatchObject({
    pendingCount: 1,
    lastSyncedAt: '2026-09-01T14:00:00.000Z',
  });

  network.clearFaults();
  await phone.user.sync.syncNow();
  expect(server.listDocuments(projectId)).toHaveLength(1);
});

it('sends a batch singly after a 5xx, so that failing records block no other', async () => {
  const { phone, device, network, server, projectId } = await createPhoneWithProject();
  network.injectFault(
    context =>
      network.requests.at(-1).bodyText.includes('failing')
        ? createApiErrorFault('internal_error')(context)
        : context.sendRequest(),
    { route: PIN_ROUTE },
  );
  for (const memo of [...Array(7).fill('failing'), 'valid'])
    await phone.createPin(projectId, { memo });
  await device.advanceTime(MINUTE_MS);
  expect(server.listPins(projectId)).toMatchObject([{ memo: 'valid' }]);
});

it('sends a failing server at most 5 requests of a file backlog per cycle', async () => {
  const { phone, network, projectId } = await createPhoneWithProject();
  network.injectFault('server_error', { route: 'POST /media' });
  await phone.createPin(projectId, {}, Array(10).fill(await createJpeg()));
  await phone.user.sync.syncNow();
  expect(network.listRequests('POST /media')).toHaveLength(5);
});

it('waits for Retry-After following a 429, even if the user edits meanwhile', async () => {
  const { phone, device, network, projectId } = await createPhoneWithProject();
  network.injectFault(createApiErrorFault('rate_limited', { 'retry-after': '90' }), { count: 1 });
  await phone.createPin(projectId);
  await device.advanceTime(10_000);
  await phone.createPin(projectId);
  await device.advanceTime(2 * MINUTE_MS);
  expect(getIntervalsSeconds(network.listRequests(PIN_ROUTE))).toEqual([90]);
  expect(phone.user.sync.getStatus().pendingCount).toBe(0);
});

it('marks no record as failed while the account is not approved', async () => {
  const { phone, device, network, projectId } = await createPhoneWithProject();
  network.injectFault(createApiErrorFault('account_not_approved'), { route: PIN_ROUTE });
  await phone.createPin(projectId);
  await device.advanceTime(HOUR_MS);
  expect(phone.user.sync.getStatus()).toMatchObject({
    pendingCount: 1,
    failedCount: 0,
    problem: 'account_not_approved',
  });
});

it('retries on schedule after the clock is set back a year', async () => {
  const { phone, device, network, projectId } = await createPhoneWithProject({ role: 'staff' });
  network.injectFault('server_error', { route: /^POST .*documents/, count: 1 });
  await attachDocument(phone, projectId, await createPdf());
  await device.advanceTime(2_000);
  device.clock.setTime(Date.UTC(2025, 8, 1));
  await device.advanceTime(5_000);
  expect(phone.user.sync.getStatus().pendingCount).toBe(0);
});

it('sends a record that is in backoff as soon as another request succeeds again', async () => {
  const { phone, device, network, server, projectId } = await createPhoneWithProject();
  network.injectFault('lost_request');
  await phone.createPin(projectId);
  await device.advanceTime(12 * MINUTE_MS);
  network.clearFaults();
  await phone.createProject();
  await device.advanceTime(2_000);
  expect(server.listPins(projectId)).toHaveLength(1);
});

it('reports no problem when every record of a failed batch then succeeds singly', async () => {
  const { phone, network, projectId } = await createPhoneWithProject();
  network.injectFault('server_error', { route: PIN_ROUTE, count: 1 });
  await Promise.all([phone.createPin(projectId), phone.createPin(projectId)]);
  await phone.user.sync.syncNow();
  expect(phone.user.sync.getStatus()).toMatchObject({ pendingCount: 0, problem: null });
});
