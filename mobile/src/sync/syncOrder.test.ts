import { createSignedInPhone } from '../../test/createTestPhone';
import {
  attachDocument,
  createPdf,
  createPhoneWithProject,
  HOUR_MS,
  storePoints,
} from '../../test/syncScenarios';
import { createJpeg } from '../../test/testFiles';

describe('order', () => {
  it('sends projects, points, pins and deletion requests, pulls, then sends photos and documents', async () => {
    const phone = await createSignedInPhone({ role: 'staff' });
    await phone.setConnected(false);
    await phone.user.deletionRequests.requestDeletion([]);
    const { id } = await phone.createProject();
    await attachDocument(phone, id, await createPdf());
    await phone.createPin(id, {}, [await createJpeg()]);
    await storePoints(phone, id, 3);
    phone.device.network.requests.length = 0;

    await phone.setConnected(true);

    expect(phone.device.network.requests.map(request => request.route)).toEqual([
      'POST /sync/projects',
      'POST /sync/points',
      'POST /sync/pins',
      'POST /deletion-requests',
      'GET /projects',
      `GET /projects/${id}/pins`,
      `GET /projects/${id}/documents`,
      'GET /deletion-requests',
      'POST /media',
      `POST /projects/${id}/documents`,
      'GET /me',
    ]);
    expect(phone.user.sync.getStatus()).toMatchObject({
      pendingCount: 0,
      problem: null,
      lastSyncedAt: '2026-09-01T02:00:00.000Z',
    });
  });

  it('keeps a child queued, without using an attempt, until its parent is uploaded', async () => {
    const { phone, device, network, server } = await createPhoneWithProject();
    network.injectFault('server_error', { route: 'POST /sync/projects' });
    const project = await phone.createProject();
    const pin = await phone.createPin(project.id);
    await device.advanceTime(HOUR_MS);
    expect(network.listRequests('POST /sync/pins')).toEqual([]);
    expect(await phone.user.pins.findPin(pin.id)).toMatchObject({ syncState: 'pending' });

    network.clearFaults();
    await phone.user.sync.syncNow();
    expect(server.listPins(project.id)).toHaveLength(1);
  });

  it('uploads the children of a project whose later edit is rejected', async () => {
    const { phone, server, projectId } = await createPhoneWithProject();
    server.switches.rejectedRecordIds = [projectId];
    await phone.user.projects.updateProject(projectId, {
      ...(await phone.user.projects.findProject(projectId)),
      name: 'Altai',
    });
    await storePoints(phone, projectId, 3);
    await phone.user.sync.syncNow();
    expect(server.listPoints(projectId)).toHaveLength(3);
  });

  it('sends a new pin before the rest of a photo backlog', async () => {
    const { phone, device, network, projectId } = await createPhoneWithProject();
    const jpeg = await createJpeg();
    await phone.createPin(projectId, {}, [jpeg, jpeg, jpeg]);
    const firstUpload = network.holdRequest('POST /media');
    await device.advanceTime(2_000);
    await phone.createPin(projectId);
    await device.advanceTime(2_000);
    firstUpload.release();
    await device.waitUntilIdle();
    expect(network.listRequests(/^POST/).map(request => request.route)).toEqual([
      'POST /sync/pins',
      'POST /media',
      'POST /sync/pins',
      'POST /media',
      'POST /media',
    ]);
  });
});

describe('triggers', () => {
  it.each([
    ['reconnection', ({ network }) => [false, true].forEach(value => network.setConnected(value))],
    [
      'return to the foreground',
      ({ device }) => [false, true].forEach(value => device.setForeground(value)),
    ],
    ['"Sync now"', ({ phone }) => phone.user.sync.syncNow()],
    ['launch', ({ phone }) => phone.restart()],
    [
      'a burst of edits',
      ({ phone, projectId }) =>
        Promise.all([phone.createPin(projectId), phone.createPin(projectId)]),
    ],
  ])('runs exactly one cycle after %s', async (_trigger, applyTrigger) => {
    const scenario = await createPhoneWithProject();
    await applyTrigger(scenario);
    await scenario.device.advanceTime(2_000);
    expect(scenario.network.listRequests('GET /projects')).toHaveLength(1);
    await scenario.device.advanceTime(HOUR_MS);
    expect(scenario.network.listRequests('GET /projects')).toHaveLength(1);
  });

  it('uploads a background recording every 2 minutes', async () => {
    const { phone, device, network, projectId } = await createPhoneWithProject();
    await phone.user.recorder.start(projectId);
    device.setForeground(false);
    await device.emitFixes(
      Array.from({ length: 62 }, (_, index) => ({ lat: 43.57 + index / 1_000 })),
      10_000,
    );
    expect(network.listRequests('POST /sync/points')).toHaveLength(5);
  });

  it('uploads the last points of a recording that receives no further fix', async () => {
    const { phone, device, server, projectId } = await createPhoneWithProject();
    await phone.user.recorder.start(projectId);
    await device.emitFixes([{ lat: 43.57 }, { lat: 43.571 }]);
    await device.advanceTime(120_000);
    expect(server.listPoints(projectId)).toHaveLength(2);
  });

  it('uploads an edit when the screen is locked right after it', async () => {
    const { phone, device, server, projectId } = await createPhoneWithProject();
    await phone.createPin(projectId);
    device.setForeground(false);
    await device.waitUntilIdle();
    expect(server.listPins(projectId)).toHaveLength(1);
  });

  it('uploads a pause from the notification, after which no timer fires', async () => {
    const { phone, device, server, projectId } = await createPhoneWithProject();
    await phone.user.recorder.start(projectId);
    device.setForeground(false);
    await device.emitFixes([{ lat: 43.57 }, { lat: 43.571 }]);
    await device.foregroundService.pressPauseAction();
    await device.waitUntilIdle();
    expect(server.listProjects(phone.account.id)).toMatchObject([
      { status: 'paused', pointCount: 2 },
    ]);
  });

  it('attempts nothing while offline, except for "Sync now"', async () => {
    const { phone, device, network, projectId } = await createPhoneWithProject();
    await phone.setConnected(false);
    await phone.createPin(projectId);
    await phone.restart();
    await device.advanceTime(HOUR_MS);
    expect(network.requests).toEqual([]);

    await phone.user.sync.syncNow();
    expect(network.requests).toHaveLength(1);
    expect(phone.user.sync.getStatus()).toMatchObject({
      pendingCount: 1,
      problem: 'network_error',
    });
  });
});
