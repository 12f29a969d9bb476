import { createPhoneWithProject, HOUR_MS, MINUTE_MS, storePoints } from '../../test/syncScenarios';
import { createJpeg } from '../../test/testFiles';

it('regression 17: a rejected pin is marked at once and the rest of its batch syncs', async () => {
  const { phone, device, network, server, projectId } = await createPhoneWithProject();
  const pins = [];
  for (const memo of ['A', 'B', 'C']) pins.push(await phone.createPin(projectId, { memo }));
  server.switches.rejectedRecordIds = [pins[1].id];
  await device.advanceTime(HOUR_MS);

  const storedPins = await Promise.all(pins.map(pin => phone.user.pins.findPin(pin.id)));
  expect(storedPins.map(pin => pin.syncState)).toEqual(['synced', 'error', 'synced']);
  expect(await phone.user.sync.listFailedRecords()).toMatchObject([
    {
      entity: 'pin',
      label: 'B',
      projectName: 'Gobi Day Tour',
      syncErrorCode: 'validation_failed',
      lastError: expect.any(String),
    },
  ]);
  expect(network.listRequests('POST /sync/pins')).toHaveLength(2);
});

it.each([
  ['an edit', (phone, pin) => phone.editPin(pin.id, { memo: 'edited' })],
  ['its retry icon', (phone, pin) => phone.user.sync.retryRecord(pin.id)],
  ["its project's retry icon", (phone, pin) => phone.user.sync.retryRecord(pin.projectId)],
  ['"Sync now"', phone => phone.user.sync.syncNow()],
])('sends a rejected pin again after %s', async (_action, applyAction) => {
  const { phone, device, server, projectId } = await createPhoneWithProject();
  server.switches.isRejecting = true;
  const pin = await phone.createPin(projectId);
  await phone.user.sync.syncNow();
  server.switches.isRejecting = false;
  await phone.restart();
  expect(server.listPins(projectId)).toEqual([]);

  await applyAction(phone, pin);
  await device.advanceTime(2_000);
  expect(server.listPins(projectId)).toHaveLength(1);
});

it('regression 18: 1,001 points go in batches of 500, 500 and 1, and a repeated batch adds none', async () => {
  const { phone, network, server, projectId } = await createPhoneWithProject();
  const points = await storePoints(phone, projectId, 1_001);
  network.injectFault('duplicate', { count: 1 });
  await phone.user.sync.syncNow();
  const batches = network
    .listRequests('POST /sync/points')
    .map(request => JSON.parse(request.bodyText).points);
  expect(batches.map(batch => batch.length)).toEqual([500, 500, 1]);
  expect(server.listPoints(projectId)).toEqual(points);
});

it('uploads the rest of a batch in which one point is rejected', async () => {
  const { phone, server, projectId } = await createPhoneWithProject();
  const [first, second, third] = await storePoints(phone, projectId, 3);
  server.switches.rejectedRecordIds = [second.id];
  await phone.user.sync.syncNow();
  expect(server.listPoints(projectId)).toEqual([first, third]);
  expect(phone.user.sync.getStatus()).toMatchObject({ pendingCount: 1, failedCount: 1 });
});

it('keeps queued the points recorded while their range is in flight, and downloads none', async () => {
  const { phone, device, network, server, projectId } = await createPhoneWithProject();
  await storePoints(phone, projectId, 3);
  const upload = network.holdRequest('POST /sync/points', 'response');
  const cycle = phone.user.sync.syncNow();
  await upload.waitUntilHeld();
  await storePoints(phone, projectId, 2, device.clock.getTimeMs() + 10_000);
  upload.release();
  await cycle;
  expect(phone.user.sync.getStatus().pendingCount).toBe(1);

  await device.advanceTime(2 * MINUTE_MS);
  expect(server.listPoints(projectId)).toHaveLength(5);
  expect(network.listRequests(/^GET .*points/)).toEqual([]);
});

it('regression 22: a memo edited while its earlier version is in flight reaches the server', async () => {
  const { phone, device, network, server, projectId } = await createPhoneWithProject();
  const pin = await phone.createPin(projectId, { memo: 'earlier' });
  const upload = network.holdRequest('POST /sync/pins', 'response');
  await device.advanceTime(2_000);
  await phone.editPin(pin.id, { memo: 'later' });
  upload.release();
  await device.advanceTime(2_000);
  expect(server.listPins(projectId)).toMatchObject([{ memo: 'later' }]);
  expect(await phone.user.pins.findPin(pin.id)).toMatchObject({
    memo: 'later',
    syncState: 'synced',
  });
});

it('queues the parents again when the server answers record_not_found', async () => {
  const { phone, device, network, server } = await createPhoneWithProject();
  const backup = server.createBackup();
  const project = await phone.createProject();
  await phone.createPin(project.id, {}, [await createJpeg()]);
  const upload = network.holdRequest('POST /media');
  await device.advanceTime(2_000);
  server.restoreBackup(backup);
  // Without a pull, only the 404 responses can reveal the missing parents.
  network.injectFault('server_error', { route: 'GET /projects' });
  upload.release();
  await device.advanceTime(5 * MINUTE_MS);
  expect(server.listPhotos(project.id)).toHaveLength(1);
});
