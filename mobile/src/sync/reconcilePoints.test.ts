import { createSignedInPhone } from '../../test/createTestPhone';
import {
  createPhoneWithProject,
  HOUR_MS,
  listLocalPoints,
  MINUTE_MS,
  storePoints,
} from '../../test/syncScenarios';

const POINT_PAGE_ROUTE = /^GET .*\/points$/;

it('downloads a route only when it is opened, and resumes from the stored cursor after a kill', async () => {
  const { phone, projectId } = await createPhoneWithProject();
  const points = await storePoints(phone, projectId, 5_100);
  await phone.user.sync.syncNow();
  const secondPhone = await createSignedInPhone(phone);
  const { network } = secondPhone.device;
  expect(network.listRequests(POINT_PAGE_ROUTE)).toEqual([]);

  network.injectFault(({ sendRequest }) => sendRequest(), { route: POINT_PAGE_ROUTE, count: 1 });
  network.injectFault('lost_request', { route: POINT_PAGE_ROUTE, count: 1 });
  await secondPhone.user.sync.openProject(projectId);
  await secondPhone.restart();

  const cursors = network
    .listRequests(POINT_PAGE_ROUTE)
    .map(request => new URL(request.url).searchParams.get('cursor'));
  expect(cursors).toEqual([null, points[4_999].id, points[4_999].id]);
  expect(await listLocalPoints(secondPhone, projectId)).toEqual(points);
});

it('sends a new pin between the pages of a route download', async () => {
  const { phone, projectId } = await createPhoneWithProject();
  await storePoints(phone, projectId, 5_100);
  await phone.user.sync.syncNow();
  const secondPhone = await createSignedInPhone(phone);
  const { device } = secondPhone;
  const firstPage = device.network.holdRequest(POINT_PAGE_ROUTE);
  const download = secondPhone.user.sync.openProject(projectId);
  await firstPage.waitUntilHeld();
  await secondPhone.createPin(projectId);
  await device.advanceTime(2_000);
  firstPage.release();
  await download;

  const pageRoute = `GET /projects/${projectId}/points`;
  const routes = device.network.listRequests(/\/points$|sync\/pins/).map(request => request.route);
  expect(routes).toEqual([pageRoute, 'POST /sync/pins', pageRoute]);
});

it.each([
  ['5 minutes', 5 * MINUTE_MS, 2],
  ['3 days', 72 * HOUR_MS, 4],
])(
  'finds points that arrive %s behind the cursor',
  async (_description, ageMs, expectedScanCount) => {
    const { phone, device, projectId } = await createPhoneWithProject();
    const laterPoints = await storePoints(phone, projectId, 10);
    await phone.user.sync.syncNow();
    const secondPhone = await createSignedInPhone(phone);
    await secondPhone.user.sync.openProject(projectId);
    const earlierPoints = await storePoints(phone, projectId, 10, device.clock.getTimeMs() - ageMs);
    await phone.user.sync.syncNow();
    secondPhone.device.network.requests.length = 0;

    await secondPhone.user.sync.syncNow();

    expect(await listLocalPoints(secondPhone, projectId)).toEqual([
      ...earlierPoints,
      ...laterPoints,
    ]);
    expect(secondPhone.device.network.listRequests(POINT_PAGE_ROUTE)).toHaveLength(
      expectedScanCount,
    );
  },
);

it('uploads again what a restored server lacks, even when the point counts are equal', async () => {
  const { phone, device, server, projectId } = await createPhoneWithProject();
  const secondPhone = await createSignedInPhone(phone);
  const backup = server.createBackup();
  const lostPoints = await storePoints(phone, projectId, 700);
  await phone.user.sync.syncNow();
  server.restoreBackup(backup);
  const otherPoints = await storePoints(
    secondPhone,
    projectId,
    700,
    device.clock.getTimeMs() + HOUR_MS,
  );
  await secondPhone.user.sync.syncNow();

  await phone.user.sync.syncNow();

  expect(server.listPoints(projectId)).toEqual([...lostPoints, ...otherPoints]);
  expect(await listLocalPoints(phone, projectId)).toEqual([...lostPoints, ...otherPoints]);
});

it('keeps every fix that arrives during a backlog upload and during a restore', async () => {
  const { phone, projectId } = await createPhoneWithProject();

  async function recordDuringSync({ device, user }, startSync) {
    const { id } = await user.projects.createProject(await user.projects.findProject(projectId));
    await user.recorder.start(id);
    let fixCount = 0;
    user.sync.events.on('statusChange', () => {
      fixCount += 1;
      device.location.emitFix({
        lat: 43 + fixCount / 1_000,
        timeMs: device.clock.getTimeMs() + fixCount * 10_000,
      });
    });
    await startSync(user.sync);
    await device.waitUntilIdle();
    expect(fixCount).toBeGreaterThan(5);
    expect(await listLocalPoints({ user }, id)).toHaveLength(fixCount);
  }

  await storePoints(phone, projectId, 10_100);
  await recordDuringSync(phone, sync => sync.syncNow());
  const secondPhone = await createSignedInPhone(phone);
  await recordDuringSync(secondPhone, sync => sync.openProject(projectId));
  expect(await listLocalPoints(secondPhone, projectId)).toHaveLength(10_100);
});
